// Reads what the client wants beyond the five fields, as the values of core's wishes schema.
import { wishesSchema } from "../../../core/schemas/wishes.js";
import {
  after,
  anyIs,
  before,
  clauseAfter,
  clauseBefore,
  firstBut,
  holds,
  is,
  quoteAll,
  until,
} from "../text/nearby.js";
import { dayFrom } from "./calendar.js";

const UNDERSTOOD = [
  "event",
  "diet",
  "mobility",
  "pace",
  "interest",
  "guideLanguage",
  "programType",
];
const CORE_FACTS = ["place", "star", "people", "month", "paperwork", "pair", "numericDate"];

const isWanted = (token) =>
  !token.aside && !anyIs(until(clauseBefore(token, 5), "with"), "not", "drop", "insteadOf");

const lastByKey = (items, key) => [...new Map(items.map((item) => [item[key], item])).values()];

function eventAt(token, { durations, mentions }, startDate) {
  const { event: kind } = token.tags;
  const inClause = ({ first }) => first.clause === token.clause;
  const near = [...before(token, 5), ...clauseAfter(token, 5)];
  const length = durations.find((duration) => duration.inDays && near.includes(duration.last));
  const days = length?.count ?? (anyIs(near, "half") ? 0.5 : undefined);
  const written = mentions.find((mention) => inClause(mention) && !mention.to && mention.from.day);
  const place = firstBut(clauseAfter(token, 4), "at", "filler", "dayWord");
  return {
    kind,
    days: kind === "gala" || days > 10 ? undefined : days,
    date: (written && startDate && dayFrom(written.from, startDate)) || undefined,
    place: place?.tags.place,
  };
}

function dietAt(token) {
  const { diet: kind } = token.tags;
  const figure = until(before(token, 6), "diet", "comma", "and").find((word) => is(word, "number"));
  const note =
    kind === "allergy"
      ? quoteAll(token.clause)
          .replace(/^\P{L}+/u, "")
          .slice(0, 200)
      : undefined;
  return { kind, count: figure?.inDate ? undefined : figure?.tags.number, note };
}

/** Prices are in dollars, so a budget in another currency is left in the client's own words. */
function budgetOf(tokens) {
  const amount = tokens.findLast(
    (token) =>
      is(token, "money") &&
      !token.aside &&
      anyIs([token.previous, token.next], "dollar") &&
      anyIs([...after(token, 4), ...before(token, 6)], "perHead") &&
      !anyIs(after(token, 6), "night", "day"),
  );
  return amount && String(amount.tags.money);
}

function gateway(places, ...cues) {
  const named = places.filter(({ token }) => {
    const lead = firstBut(
      clauseBefore(token, 4),
      "filler",
      "at",
      "from",
      "to",
      "dayWord",
      "airport",
    );
    return !token.aside && is(lead, ...cues);
  });
  return (cues.includes("arrive") ? named[0] : named.at(-1))?.name;
}

function staysOf({ durations, tiers }, { hotelTier, places, totalNights }) {
  const stays = new Map();
  const set = (place, wish) => stays.set(place, { ...stays.get(place), place, ...wish });
  for (const { name, isDayTrip } of places.wanted) if (isDayTrip) set(name, { nights: 0 });
  for (const { place, nights, isWhole, inDays, count, isVague } of durations) {
    const coversList = is(place?.next, "and", "slash", "dash") && is(place.next.next, "place");
    if (!place || isWhole || isVague || coversList || nights >= totalNights) continue;
    set(place.tags.place, { nights: inDays && count > 1 ? count : nights });
  }
  for (const { place, tier } of tiers)
    if (place && tier !== hotelTier) set(place, { hotelTier: tier });
  return [...stays.values()].filter(
    ({ place }) => !places.refused.some(({ name }) => name === place),
  );
}

/** Sentences that ask for something which no typed wish holds. */
function notUnderstood(sentences, hasBudget) {
  return sentences.filter((sentence) => {
    if (sentence.tokens[0].aside || sentence.tokens.length < 3) return false;
    if (holds(sentence, "money") && holds(sentence, "perHead")) return !hasBudget;
    const isListed = sentence.isBullet && !holds(sentence, "number");
    const isRefusal = is(sentence.tokens[0], "not") && !holds(sentence, "datesOpen");
    const asks = holds(sentence, "wish") || isListed || isRefusal;
    const understood = sentence.tokens.some(
      (token) => is(token, ...UNDERSTOOD) && !is(token, "interest") && isWanted(token),
    );
    return asks && !understood && !holds(sentence, ...CORE_FACTS);
  });
}

/** Keeps what the schema accepts, so that one odd figure does not cost the other wishes. */
function validWishes(found) {
  const entries = Object.entries(JSON.parse(JSON.stringify(found))).flatMap(([name, value]) => {
    const field = wishesSchema.shape[name];
    const kept = Array.isArray(value)
      ? value.filter((item) => field.safeParse([item]).success)
      : value;
    const { success, data } = field.safeParse(kept);
    return success && data.length !== 0 ? [[name, data]] : [];
  });
  return Object.fromEntries(entries);
}

/** `{ wishes, notes }` from all that the thread's messages hold; later mentions win. */
export function collectWishes(found, trip) {
  const tokens = found.sentences.flatMap((sentence) => sentence.tokens);
  const tagged = (tag) => tokens.filter((token) => is(token, tag) && isWanted(token)).slice(-40);
  const values = (tag) => [...new Set(tagged(tag).map(({ tags }) => tags[tag]))];
  const lastEvents = lastByKey(
    tokens
      .filter((token) => is(token, "event") && !token.aside)
      .map((token) => ({ kind: token.tags.event, token })),
    "kind",
  );
  const refusedEvents = lastEvents.filter(({ token }) => !isWanted(token)).map(({ kind }) => kind);
  const events = new Map();
  for (const event of tagged("event").map((token) => eventAt(token, found, trip.startDate))) {
    if (!refusedEvents.includes(event.kind))
      events.set(event.kind, { ...events.get(event.kind), ...JSON.parse(JSON.stringify(event)) });
  }
  const budgetPerPax = budgetOf(tokens);
  const other = notUnderstood(found.sentences, !!budgetPerPax).slice(0, 30);
  const programTypes = values("programType");
  const languages = tagged("guideLanguage").filter(({ clause }) =>
    holds(clause, "hired", "speaking"),
  );
  const wishes = validWishes({
    programType: programTypes.includes("incentive") ? "incentive" : programTypes[0],
    budgetPerPax,
    events: [...events.values()],
    diets: lastByKey(
      tokens
        .filter((token) => is(token, "diet") && !token.aside)
        .slice(-40)
        .map(dietAt),
      "kind",
    ),
    limitedMobility:
      tokens.some((token) => is(token, "mobility") && !token.aside && !is(token.previous, "not")) ||
      undefined,
    pace: values("pace").at(-1),
    interests: values("interest"),
    stays: staysOf(found, trip),
    arrivalPlace: gateway(found.places, "arrive"),
    departurePlace: gateway(found.places, "goHome", "depart"),
    avoidPlaces: trip.places.refused.map(({ name }) => name),
    guideLanguage: languages.at(-1)?.tags.guideLanguage,
    other: [...new Set(other.map(quoteAll))],
  });
  const telling = new Set([
    ...other,
    ...UNDERSTOOD.filter((tag) => tag !== "programType" && tag !== "guideLanguage")
      .flatMap(tagged)
      .map(({ sentence }) => sentence),
  ]);
  const notes = [
    ...new Set(found.sentences.filter((sentence) => telling.has(sentence)).map(quoteAll)),
  ].slice(0, 18);
  return { wishes, notes: notes.join("\n") };
}

/** The number before a word such as "singles" or "FOC", in the newest mention. */
export function countOf(sentences, test) {
  const noun = sentences
    .flatMap(({ tokens }) => tokens)
    .findLast(
      (token) =>
        test(token) && !token.aside && anyIs([token.previous, token.previous?.previous], "number"),
    );
  const figure = noun && firstBut(before(noun, 2), "roomWord", "times", "leader");
  return figure?.tags.number ?? null;
}
