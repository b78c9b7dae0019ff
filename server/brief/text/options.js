// Where one message lays out options and a later one chooses, the others are not the trip.
import { after, anyIs, clauseBefore, holds, is } from "./nearby.js";

const MOST_OPTIONS = 9;

const letterRank = ({ raw }) =>
  /^[A-Db-d]$/.test(raw) ? raw.toLowerCase().charCodeAt(0) - 96 : undefined;
const rankOf = (token) => token && (token.tags.number ?? letterRank(token));
const ordinalOf = (token) =>
  token?.tags.rank ?? (token?.shape === "word" ? token.tags.ordinal : undefined);

const namedRank = (token) =>
  is(token, "option") ? (rankOf(token.next) ?? ordinalOf(token.previous)) : undefined;

/** "Option B", or a line that starts "2)", "2." or "B:". */
function offeredRank(token) {
  const isListed = token.opensLine && (!token.next || is(token.next, "close", "colon"));
  return namedRank(token) ?? (isListed ? rankOf(token) : undefined);
}

function findOffers(sentences) {
  const offers = [];
  let open = null;
  for (const sentence of sentences) {
    if (sentence.paragraph !== sentence.previous?.paragraph) open = null;
    for (const token of sentence.tokens) {
      const rank = (token.opensLine || is(token, "option")) && offeredRank(token);
      if (rank) open = rank === offers.length + 1 && rank <= MOST_OPTIONS ? { tokens: [] } : null;
      if (rank && open) offers.push(open);
      open?.tokens.push(token);
    }
  }
  const isTrip = ({ tokens }) => anyIs(tokens, "place", "month", "pair", "numericDate", "star");
  return offers.length > 1 && offers.every(isTrip) ? offers : [];
}

/** "Option B", "the second one", "B please", or "the October one". */
function offerMeantBy(token, offers) {
  const chooses = holds(token.clause, "choose", "acceptable");
  const standsAlone = !is(token.next, "month", "of", "night", "day", "week", "unknown");
  const byLetter =
    token.raw !== "A" || is(token.next, "acceptable") ? letterRank(token) : undefined;
  const rank =
    namedRank(token) ?? (chooses && standsAlone ? (ordinalOf(token) ?? byLetter) : undefined);
  if (rank) return offers[rank - 1];
  const tag = ["place", "month"].find((kind) => is(token, kind));
  if (!tag || !(chooses || anyIs(after(token, 2), "option", "numeral"))) return undefined;
  const having = offers.filter(({ tokens }) =>
    tokens.some(({ tags }) => tags[tag] === token.tags[tag]),
  );
  return having.length === 1 ? having[0] : undefined;
}

const isTurnedDown = (token) =>
  anyIs(clauseBefore(token, 4), "not", "drop", "insteadOf") ||
  holds(token.clause, "dropped", "tooMuch");

/** Takes each message's sentences, oldest message first. */
export function markOptionsNotChosen(messages) {
  let offers = [];
  for (const sentences of messages) {
    const fresh = findOffers(sentences);
    const inFresh = new Set(fresh.flatMap(({ tokens }) => tokens));
    if (fresh.length > 0) offers = fresh;
    if (offers.length === 0) continue;
    const choices = sentences
      .flatMap(({ tokens }) => tokens)
      .filter((token) => !inFresh.has(token) && (fresh.length === 0 || is(token, "option")))
      .filter((token) => offerMeantBy(token, offers) && !isTurnedDown(token));
    const choice = choices.find(({ clause }) => holds(clause, "choose")) ?? choices[0];
    if (!choice) continue;
    const chosen = offerMeantBy(choice, offers);
    for (const { tokens } of offers.filter((offer) => offer !== chosen)) {
      tokens.forEach((token) => (token.aside = "option"));
    }
    offers = [];
  }
}
