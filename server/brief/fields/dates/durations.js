// How long the trip lasts: "7D6N", "ten days", "a week", or nights listed place by place.
import { amend } from "../../records.js";
import { isGivenUp } from "../../text/context.js";
import {
  after,
  anyIs,
  before,
  between,
  clauseAfter,
  clauseBefore,
  firstBut,
  holds,
  is,
  quote,
  SPANS,
  tokensWith,
  until,
} from "../../text/nearby.js";
import { amountAt } from "../../text/numbers.js";
import { moveOf } from "./moves.js";

const NOT_THE_STAY = ["event", "paperwork", "spare", "dayTrip", "notice"];
const BEFORE_PLACE = ["filler", "at", "one", "of", "boat", "hotel", "describing", "unknown"];

function placeOf(first, last, placeComesFirst) {
  const following = firstBut(clauseAfter(last, 5), ...BEFORE_PLACE);
  const leading = firstBut(before(first, 3), "filler", "colon", "open", "times", "dash", "boat");
  const order = placeComesFirst ? [leading, following] : [following, leading];
  return order.find((token) => is(token, "place"));
}

/** After the figure as a rule; before it in "Nights: 5" and in "2 nights in Hue and 3 in Hoi An". */
function unitOf(first, figure) {
  const next = firstBut(after(figure, 2), "describing", "more");
  if (is(next, ...SPANS) || !is(first, "number")) return next;
  const earlier = before(first, 30);
  const label = firstBut(earlier.slice(0, 3), "colon", "close");
  if (is(earlier[0], "colon") && is(label, ...SPANS) && !is(label.previous, "number")) return label;
  const isLeg = is(next, "at")
    ? anyIs(after(next, 3), "place", "boat", "placeWord") &&
      is(
        firstBut(earlier, "more", "one", "lastOne", "dayWord", "theRest"),
        "and",
        "comma",
        "then",
        "dash",
        "plus",
        "colon",
      )
    : is(earlier[0], "place") &&
      is(earlier[1], "comma", "and", "slash") &&
      (!next || is(next, "comma", "and", "slash"));
  return isLeg
    ? earlier.find((token) => is(token, "night") && is(token.previous, "number"))
    : undefined;
}

function durationAt(first, placeComesFirst) {
  if (is(first, "daysLong")) {
    const count = first.tags.daysLong;
    return { first, last: first, nights: count - 1, count, inDays: true };
  }
  const isCounted = is(first, "number");
  const {
    low,
    high,
    last: figure,
  } = isCounted ? amountAt(first) : { low: 1, high: 1, last: first };
  const unit = unitOf(first, figure);
  if (
    !is(unit, ...SPANS) ||
    (is(unit, "dayTrip") && high === 1) ||
    is(first.previous, "half", "per")
  )
    return null;
  const inDays = is(unit, "day") && !is(unit.next, "later");
  const nights = is(unit, "week") ? high * 7 * unit.tags.week : high - (inDays ? 1 : 0);
  const last = unit.start > first.start ? unit : figure;
  const duration = {
    first,
    last,
    nights,
    count: high,
    isVague: low !== high || (is(last.next, "and") && anyIs(after(last, 3), "half")),
  };
  // "7D6N" says the same thing twice; its nights are the surer half.
  const second = firstBut(after(last, 2), "slash", "comma", "and", "dash", "open");
  const paired = is(second, "number") && is(second.next, "night", "day");
  if (
    paired &&
    Math.abs(second.tags.number - high) <= 3 &&
    is(unit, "day") !== is(second.next, "day")
  ) {
    const both = { last: second.next, nights: Math.min(high, second.tags.number), isWhole: true };
    return amend(duration, { place: placeOf(first, second.next, placeComesFirst), ...both });
  }
  return amend(duration, { inDays, place: placeOf(first, last, placeComesFirst) });
}

/** Each is `{ first, last, nights, place? }`, where `place` is the token that it is spent in. */
export function findDurations(sentence) {
  const durations = [];
  if (!holds(sentence, ...SPANS, "daysLong")) return durations;
  for (const token of tokensWith(sentence, "number", "one", "daysLong")) {
    if (token.aside || token.inDate) continue;
    if (token.start < durations.at(-1)?.last.end) continue;
    const previous = durations.at(-1);
    const placeComesFirst = previous
      ? previous.place?.start < previous.first.start
      : is(token.previous, "place", "open", "colon");
    const duration = durationAt(token, placeComesFirst);
    if (duration && (duration.isVague || !isGivenUp(token))) durations.push(duration);
  }
  return durations;
}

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
      (is(word, "atLeast", "ordinal", "lastOne") ||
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
