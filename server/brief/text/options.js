// Where options are laid out, only the one chosen is the trip. Until then, only what they share is.
import { after, anyIs, clauseBefore, hasTag, holds, is, until } from "./nearby.js";

const MOST_OPTIONS = 9;

const isOption = hasTag("option");
const letterRank = ({ raw, next }) =>
  /^[A-Db-d]$/.test(raw) || (raw === "a" && is(next, "colon", "close"))
    ? raw.toLowerCase().charCodeAt(0) - 96
    : undefined;
const rankOf = (token) => token && (token.tags.number ?? letterRank(token));
const ordinalOf = (token) =>
  token?.tags.rank ?? (token?.shape === "word" ? token.tags.ordinal : undefined);

const namedRank = (token) =>
  is(token, "option") ? (rankOf(token.next) ?? ordinalOf(token.previous)) : undefined;

/** "Option B", or a line that starts "2)", "2." or "B:". */
function offeredRank(token) {
  const isListed = token.opensLine && (!token.next || is(token.next, "close", "colon", "dash"));
  return namedRank(token) ?? (isListed ? rankOf(token) : undefined);
}

/** Nothing marks where the last option ends, so it has as many sentences as the one before. */
function trimLast(offers) {
  const sentencesOf = ({ tokens }) => [...new Set(tokens.map(({ sentence }) => sentence))];
  const own = sentencesOf(offers.at(-1));
  const earlier = sentencesOf(offers.at(-2));
  const isOneLine = offers.at(-1).tokens[0].opensLine;
  const end = own.findIndex(
    (sentence, index) => index >= earlier.length && (!isOneLine || sentence.startsLine),
  );
  const kept = new Set(end < 0 ? own : own.slice(0, end));
  offers.at(-1).tokens = offers.at(-1).tokens.filter(({ sentence }) => kept.has(sentence));
}

function findOffers(sentences) {
  const offers = [];
  const mayOffer = (sentence) => holds(sentence, "option") || offeredRank(sentence.tokens[0]);
  if (!sentences.some(mayOffer)) return offers;
  let open = null;
  for (const sentence of sentences) {
    if (sentence.paragraph !== sentence.previous?.paragraph) open = null;
    for (const token of sentence.tokens) {
      const rank = (token.opensLine || isOption(token)) && offeredRank(token);
      if (rank) open = rank === offers.length + 1 && rank <= MOST_OPTIONS ? { tokens: [] } : null;
      if (rank && open) offers.push(open);
      open?.tokens.push(token);
    }
  }
  const isTrip = ({ tokens }) => anyIs(tokens, "place", "month", "pair", "numericDate", "star");
  if (offers.length < 2 || !offers.every(isTrip)) return [];
  trimLast(offers);
  return offers;
}

/** "Option B", "the second one", "B please", or "the October one". */
function offerMeantBy(token, offers) {
  const chooses = holds(token.clause, "choose", "acceptable", "drop", "dropped");
  const standsAlone = !is(token.next, "month", "of", "night", "day", "week", "unknown");
  const isLetter =
    token.raw !== "A" || token.previous || is(token.next, "acceptable", "choose", "dropped");
  const byLetter = isLetter ? letterRank(token) : undefined;
  const rank =
    namedRank(token) ?? (chooses ? (standsAlone && ordinalOf(token)) || byLetter : undefined);
  if (rank) return offers[rank - 1];
  const tag = ["place", "month"].find((kind) => is(token, kind));
  if (
    !tag ||
    !(holds(token.clause, "choose", "acceptable") || anyIs(after(token, 2), "option", "numeral"))
  )
    return undefined;
  const having = offers.filter(({ tokens }) =>
    tokens.some(({ tags }) => tags[tag] === token.tags[tag]),
  );
  return having.length === 1 ? having[0] : undefined;
}

const isTurnedDown = (token) =>
  anyIs(until(clauseBefore(token, 4), "choose"), "not", "drop", "insteadOf") ||
  holds(token.clause, "dropped", "tooMuch");

/** The offers still in the running, after what these tokens say of them. */
function narrowed(offers, tokens) {
  const named = tokens.filter((token) => offerMeantBy(token, offers));
  const meant = (list) => new Set(list.map((token) => offerMeantBy(token, offers)));
  const refused = meant(named.filter(isTurnedDown));
  const liked = named.filter((token) => !refused.has(offerMeantBy(token, offers)));
  const choice = liked.find(
    ({ clause }) => holds(clause, "choose") && !holds(clause, "undecided", "or", "between"),
  );
  const picked = meant(choice ? [choice] : liked);
  return picked.size === 1 ? [...picked] : offers.filter((offer) => !refused.has(offer));
}

function setAside(offers, running) {
  const factsOf = ({ tokens }, tag) =>
    tokens
      .filter(({ next }) => is(next, tag))
      .map(({ raw }) => raw)
      .join();
  const isShared = (token) =>
    running.every((offer) =>
      is(token, "place")
        ? offer.tokens.some(({ tags }) => tags.place === token.tags.place)
        : ["star", "people"].some(
            (tag) => is(token.next, tag) && factsOf(offer, tag) === token.raw,
          ),
    );
  for (const offer of offers) {
    const isRunning = running.includes(offer);
    for (const token of offer.tokens) {
      if (isRunning && running.length === 1)
        token.aside = token.aside === "fallback" ? undefined : token.aside;
      else if (!isRunning || !isShared(token)) token.aside = "option";
    }
  }
}

/** Takes each message's sentences, oldest message first. */
export function markOptionsNotChosen(messages) {
  let [offers, running] = [[], []];
  for (const sentences of messages) {
    const fresh = findOffers(sentences);
    if (fresh.length > 0) [offers, running] = [fresh, fresh];
    if (offers.length === 0) continue;
    const inFresh = new Set(fresh.flatMap(({ tokens }) => tokens));
    const isNamed = is(offers[0].tokens[0], "option") || letterRank(offers[0].tokens[0]);
    const remarks = sentences
      .flatMap(({ tokens }) => tokens)
      .filter(
        (token) => !inFresh.has(token) && (fresh.length === 0 || isNamed || is(token, "option")),
      );
    running = narrowed(offers, remarks);
    if (running.length > 1 && isNamed) {
      const live = running.filter(
        ({ tokens }) => !anyIs(tokens, "dropped", "tooMuch", "droppedIt"),
      );
      const marked = live.filter(({ tokens }) => anyIs(tokens, "choose"));
      running = marked.length === 1 ? marked : live;
    }
    if (running.length === 1) setAside(offers.splice(0), running);
  }
  // A numbered list may be a route, so only what is called an option is left open.
  if (is(offers[0]?.tokens[0], "option") && !offers.some(({ tokens }) => tokens[0].aside))
    setAside(offers, running);
}
