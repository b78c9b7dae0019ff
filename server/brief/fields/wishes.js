// Reads what the client wants beyond the five fields, as the values of core's wishes schema.
import { wishesSchema } from "../../../core/schemas/wishes.js";
import { amend } from "../records.js";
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
  tokensWith,
  until,
} from "../text/nearby.js";
import { dayFrom } from "./dates/calendar.js";

const TYPED = ["event", "diet", "mobility", "pace", "guideLanguage"];
const MAIN_FIELDS = ["place", "star", "people", "month", "paperwork", "pair", "numericDate"];
const MOST_MENTIONS = 40;
const MOST_NOTES = 18;

const isWanted = (token) =>
  !anyIs(until(clauseBefore(token, 5), "with", "and"), "not", "drop", "insteadOf");

const withoutUnset = (wish) =>
  Object.fromEntries(Object.entries(wish).filter(([, value]) => value != null));

/** One wish for each `key`, in which later mentions fill in or replace the details. */
function merged(wishes, key) {
  const byKey = new Map();
  for (const wish of wishes) byKey.set(wish[key], amend(byKey.get(wish[key]), withoutUnset(wish)));
  return [...byKey.values()];
}

function eventAt(token, { durations, mentions }, startDate) {
  const { event: kind } = token.tags;
  const near = [
    ...until(clauseBefore(token, 5), "event", "and"),
    ...until(clauseAfter(token, 5), "event", "and"),
  ];
  const length = durations.find(({ inDays, last }) => inDays && near.includes(last));
  const days = length?.count ?? (anyIs(near, "half") ? 0.5 : null);
  const written = mentions.find(({ first, from, to }) => near.includes(first) && !to && from.day);
  return {
    kind,
    days: kind === "gala" || days > 10 ? null : days,
    date: written && startDate && dayFrom(written.from, startDate),
    place: firstBut(clauseAfter(token, 4), "at", "filler", "dayWord")?.tags.place,
  };
}

function eventsOf(tokens, found, startDate) {
  const isDropped = (kind) => !isWanted(tokens.findLast(({ tags }) => tags.event === kind));
  const events = tokens.filter(isWanted).map((token) => eventAt(token, found, startDate));
  return merged(events, "kind").filter(({ kind }) => !isDropped(kind));
}

function dietAt(token) {
  const { diet: kind } = token.tags;
  const figure = until(before(token, 6), "diet", "comma", "and").find(
    (word) => is(word, "number") && !word.inDate,
  );
  const words = quoteAll(token.clause).replace(/^\P{L}+/u, "");
  return {
    kind,
    count: figure?.tags.number,
    note: kind === "allergy" ? words.slice(0, 200) : null,
  };
}

/** Prices are in dollars, so a budget in another currency is left in the client's own words. */
function budgetOf(amounts) {
  const amount = amounts.findLast(
    (token) =>
      anyIs([token.previous, token.next, token.next?.next], "dollar") &&
      anyIs([...after(token, 4), ...before(token, 6)], "perHead") &&
      !anyIs(clauseAfter(token, 6), "night", "day"),
  );
  return amount && String(amount.tags.money);
}

/** The places that follow a word such as "arriving" or "fly home". */
const placesAfter = (places, ...cues) =>
  places
    .filter(({ token }) => {
      if (token.aside || !holds(token.clause, ...cues)) return false;
      const words = clauseBefore(token, 8).filter(({ inDate }) => !inDate);
      return is(
        words.find(
          (word) =>
            is(word, ...cues) || !is(word, "filler", "at", "from", "to", "dayWord", "airport"),
        ),
        ...cues,
      );
    })
    .map(({ name }) => name);

function staysOf({ durations, tiers }, { hotelTier, places, totalNights }) {
  const isOwnStay = ({ place, nights, isWhole, isVague }) =>
    place &&
    !isWhole &&
    !isVague &&
    !(nights >= totalNights) &&
    !(is(place.next, "and", "slash", "dash") && is(place.next.next, "place"));
  const stays = [
    ...places.wanted
      .filter(({ isDayTrip }) => isDayTrip)
      .map(({ name }) => ({ place: name, nights: 0 })),
    ...durations.filter(isOwnStay).map(({ place, nights, inDays, count }) => ({
      place: place.tags.place,
      nights: inDays && count > 1 ? count : nights,
    })),
    ...tiers
      .filter(({ place, tier }) => place && tier !== hotelTier)
      .map(({ place, tier }) => ({ place, hotelTier: tier })),
  ];
  return merged(stays, "place").filter(
    ({ place }) => !places.refused.some(({ name }) => name === place),
  );
}

/** Whether a sentence asks for something that no typed wish holds. */
function isNotUnderstood(sentence, hasBudget) {
  const { tokens, isBullet } = sentence;
  if (tokens[0].aside || tokens.length < 3) return false;
  if (holds(sentence, "money") && holds(sentence, "perHead")) return !hasBudget;
  const isRefusal = is(tokens[0], "not") && !holds(sentence, "datesOpen");
  const asks = holds(sentence, "wish") || (isBullet && !holds(sentence, "number")) || isRefusal;
  const understood = asks && tokens.some((token) => is(token, ...TYPED) && isWanted(token));
  return asks && !understood && !holds(sentence, ...MAIN_FIELDS);
}

/** Keeps what the schema accepts, so that one odd figure does not cost the other wishes. */
function validWishes(wishes) {
  const valid = {};
  for (const name of Object.keys(wishes)) {
    const value = wishes[name];
    if (value == null || value.length === 0) continue;
    const parse = (input) => wishesSchema.shape[name].safeParse(input).data;
    const data =
      parse(value) ??
      (Array.isArray(value) ? parse(value.filter((item) => parse([item]))) : undefined);
    if (data !== undefined && data.length !== 0) valid[name] = data;
  }
  return valid;
}

/** `{ wishes, notes }` from all that the thread's messages hold; later mentions win. */
export function collectWishes(found, trip) {
  const mentionsOf = (tag) =>
    tokensWith(found.sentences, tag)
      .filter((token) => !token.aside)
      .slice(-MOST_MENTIONS);
  const valuesOf = (tag, test = isWanted) => [
    ...new Set(
      mentionsOf(tag)
        .filter(test)
        .map(({ tags }) => tags[tag]),
    ),
  ];

  const budgetPerPax = budgetOf(mentionsOf("money"));
  const other = found.sentences
    .filter((sentence) => isNotUnderstood(sentence, budgetPerPax))
    .slice(0, MOST_NOTES);
  const programTypes = valuesOf("programType");
  const wishes = validWishes({
    programType: programTypes.includes("incentive") ? "incentive" : programTypes[0],
    budgetPerPax,
    events: eventsOf(mentionsOf("event"), found, trip.startDate),
    diets: merged(
      mentionsOf("diet")
        .filter(({ previous }) => !is(previous, "not"))
        .map(dietAt),
      "kind",
    ),
    limitedMobility: valuesOf("mobility", ({ previous }) => !is(previous, "not"))[0],
    pace: valuesOf("pace").at(-1),
    interests: valuesOf("interest"),
    stays: staysOf(found, trip),
    arrivalPlace: placesAfter(found.places, "arrive")[0],
    departurePlace: placesAfter(found.places, "goHome", "depart").at(-1),
    avoidPlaces: trip.places.refused.map(({ name }) => name),
    guideLanguage: valuesOf("guideLanguage", ({ clause }) => holds(clause, "hired", "speaking")).at(
      -1,
    ),
    other: [...new Set(other.map(quoteAll))],
  });

  const telling = new Set([
    ...other,
    ...[...TYPED, "interest"].flatMap(mentionsOf).map(({ sentence }) => sentence),
  ]);
  const notes = new Set(found.sentences.filter((sentence) => telling.has(sentence)).map(quoteAll));
  return { wishes, notes: [...notes].slice(0, MOST_NOTES).join("\n") };
}
