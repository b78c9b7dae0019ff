// How long the whole trip lasts: as stated, or from its nights place by place.
import { amend } from "../../records.js";
import {
  after,
  anyIs,
  before,
  between,
  clauseAfter,
  clauseBefore,
  holds,
  is,
  quote,
  tokensWith,
  until,
} from "../../text/nearby.js";
import { amountAt } from "../../text/numbers.js";
import { moveOf } from "./moves.js";

const NOT_THE_STAY = ["event", "paperwork", "spare", "dayTrip", "notice"];

const isAboutStay = ({ first, last, isWhole }) =>
  isWhole ||
  !(
    anyIs(until(clauseAfter(last, 2), "place", "with", "and"), ...NOT_THE_STAY) ||
    anyIs(clauseAfter(last, 2), "tooMuch") ||
    anyIs(clauseBefore(first, 2), ...NOT_THE_STAY)
  );

/** "Arriving 14 May and leaving a week later". */
const countsFromArrival = ({ first, last }) =>
  is(last.next, "later") && before(first, 8).some((token) => token.inDate);

const touchesDate = ({ first, last }) =>
  [...until(after(last, 4), "place"), ...until(before(first, 3), "place")].some(
    (token) => token.inDate,
  );

const toLength = (durations, nights) => ({
  nights,
  evidence: durations.slice(0, 6).map(({ first, last }) => quote(first, last)),
  endsOnDate:
    anyIs(after(durations[0].last, 2), "beforeThat") ||
    (is(durations[0].first.previous, "afterThat") && touchesDate(durations[0])),
  sentence: durations[0].first.sentence,
});

/** "At least two nights in Hue", "it should include a three-day trek", "the first two nights". */
const isOnlyPart = ({ first }) =>
  before(first, 2).some(
    (word) =>
      !word.inDate &&
      (is(word, "atLeast", "ordinal") ||
        (is(word, "lastOne") &&
          (word.previous?.shape !== "word" || is(word.previous, "dayWord", "our", "and"))) ||
        (is(word, "including") && is(word, "add", "filler"))),
  );

/** Nights place by place are the whole trip only when no overnight place is left without any. */
function sumOfLegs(durations, wanted) {
  const placed = durations.filter(({ place }) => place);
  const sentences = new Set(placed.map(({ first }) => first.sentence));
  const legs = durations.filter(
    ({ place, first, last }) =>
      place ||
      (sentences.has(first.sentence) &&
        (anyIs(until(after(last, 4), "number"), "boat", "at", "then") ||
          (first.start > placed[0].first.start &&
            is(first.previous, "unknown") &&
            /^\p{Lu}/u.test(first.previous.raw)))),
  );
  if (placed.length === 0 || legs.some(({ isVague }) => isVague)) return null;
  if (legs.length === 1 && isOnlyPart(legs[0])) return null;
  const stays = wanted.filter(({ isDayTrip }) => !isDayTrip).length;
  const hasList = placed.some(({ place }) =>
    is(place.next, "and", "comma", "slash", "dash", "plus"),
  );
  if (legs.length < stays && !(hasList && legs.length === 1 && legs[0].nights >= stays))
    return null;
  const nights = legs.reduce((total, leg) => total + (leg.inDays ? leg.count : leg.nights), 0);
  return amend(toLength(legs, nights - (legs.every(({ inDays }) => inDays) ? 1 : 0)), {
    isSum: true,
  });
}

const isNotALeg = (duration) =>
  duration.isWhole ||
  (touchesDate(duration) &&
    !anyIs(before(duration.first, 2), "including", "with") &&
    !anyIs(after(duration.place, 3), "then"));

/** Not "the first three days", nor days in a sentence that is about something else. */
function mayBeWhole(duration) {
  const { first, last, isWhole } = duration;
  if (is(first.previous, "afterThat") && !first.sentence.tokens.some(({ inDate }) => inDate))
    return false;
  if (isOnlyPart(duration)) return false;
  if (
    isWhole ||
    is(last, "night") ||
    first.sentence.tokens.length < 7 ||
    first.sentence.tokens.some(({ inDate }) => inDate)
  )
    return true;
  return holds(
    first.sentence,
    "tripWord",
    "place",
    "lengthWord",
    "total",
    "people",
    "wish",
    "ourPart",
    "programType",
    "star",
  );
}

/** The 3 in "a week touring and then 3 nights on the beach". */
function extensionOf(stated, durations) {
  const next = durations[durations.indexOf(stated) + 1];
  const gap = next && !next.isVague && between(stated.last, next.first, 6);
  const follows =
    gap && anyIs(gap, "then", "plus") && !anyIs(gap, "colon", "open", "place", "including", "dash");
  return follows && is(next.last, "night") ? next : null;
}

/** "Day 1 … Day 8". */
function numberedDays(sentences) {
  const days = tokensWith(sentences, "dayNumber").filter(
    (token) => (token.opensLine || !token.previous) && is(token.next, "number") && !token.aside,
  );
  if (days.length < 3 || days[0].next.tags.number > 1) return null;
  const first = days.at(-1);
  const { high, last } = amountAt(first.next);
  return toLength([{ first, last }], high - 1);
}

/** `{ nights, evidence }` for the whole trip, or null when the message does not tell. */
export function readLength(sentences, allDurations, wanted) {
  const durations = allDurations.filter(
    (duration) => isAboutStay(duration) && (!moveOf(duration) || countsFromArrival(duration)),
  );
  const each = durations.find(({ last }) => anyIs(after(last, 2), "each"));
  const legs = each
    ? toLength([each], each.count * wanted.length - (each.inDays ? 1 : 0))
    : sumOfLegs(durations, wanted);
  const placed = durations.filter(({ place }) => place);
  const whole = durations.filter(
    (duration) =>
      duration !== each &&
      !duration.isVague &&
      mayBeWhole(duration) &&
      duration.nights >
        (duration.isWhole ||
        touchesDate(duration) ||
        (durations.length === 1 && anyIs(before(duration.first, 2), "only"))
          ? 0
          : 1) &&
      (!duration.place || (placed.length === 1 && isNotALeg(duration))),
  );
  const longest = whole.reduce((a, b) => (b.nights > a.nights ? b : a), whole[0]);
  const stated =
    whole.findLast(({ first }) => first.corrects) ??
    whole.find(({ isWhole }) => isWhole) ??
    whole.find(({ first, last }) => is(last, "night") && holds(first.clause, "ourPart")) ??
    whole.find(touchesDate) ??
    whole.find(({ first }) => anyIs(before(first, 2), "only")) ??
    longest;
  const extension = stated && extensionOf(stated, durations);
  if (extension) return toLength([stated, extension], stated.nights + extension.nights);
  if (stated && !(legs?.nights > stated.nights + 1)) return toLength([stated], stated.nights);
  return legs ?? numberedDays(sentences);
}
