// Finds every length of time: "7D6N", "ten days", "a week", "two nights in Hue".
import { amend } from "../../records.js";
import { isGivenUp } from "../../text/context.js";
import {
  after,
  anyIs,
  before,
  clauseAfter,
  firstBut,
  holds,
  is,
  SPANS,
  tokensWith,
} from "../../text/nearby.js";
import { amountAt } from "../../text/numbers.js";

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
