// Picks, among a message's dates, the one that opens the tour and the one that closes it.
import { nightsBetween } from "../../../../core/days.js";
import { after, anyIs, before, clauseBefore, holds, is, isName, SPANS } from "../../text/nearby.js";
import { spanOfDays } from "./singleDays.js";
import { daysApart, earliestOf, isCorrection, lastDay, latestOf, tripWeight } from "./weights.js";

const DAYS_AROUND = 20;
const CLUSTER_DAYS = 35;
const LEAVING = ["goHome", "depart"];

/** Null when the client has not yet chosen between several. */
function mainRange(ranges) {
  const tours = ranges.filter(({ role }) => role === "tour");
  const pool = tours.length > 0 ? tours : ranges;
  const chosen =
    pool.findLast(isCorrection) ??
    pool.find(({ first }) => holds(first.clause, "choose", "leaves"));
  const isOpen = pool.some(
    ({ first }) => holds(first.sentence, "undecided") || holds(first.sentence.next, "undecided"),
  );
  if (chosen || (isOpen && pool.length > 1)) return chosen ?? null;
  return pool.reduce((best, range) => (tripWeight(range) > tripWeight(best) ? range : best));
}

/** Ranges that follow one another are legs of one tour; arrival and departure may widen it. */
function spanOfRanges(ranges, days) {
  const main = mainRange(ranges);
  if (!main) return {};
  const legs = ranges.filter(
    ({ first }) =>
      (first.corrects || !main.first.corrects) &&
      !anyIs(before(first, 4), "or") &&
      (holds(first.sentence, "place", "event") || first.opensLine) &&
      (holds(first.clause, "place", "event") || !holds(main.first.clause, "place")),
  );
  let [opening, closing] = [main, main];
  for (const leg of ranges.length > 1 ? [...legs, ...legs.toReversed()] : []) {
    if (daysApart(leg.start, closing.end) <= 1 && leg.end > closing.end) closing = leg;
    if (daysApart(leg.end, opening.start) <= 1 && leg.start < opening.start) opening = leg;
  }
  const listed = days.filter(
    ({ role, start }) => role === "listed" && daysApart(start, main.start) <= DAYS_AROUND,
  );
  if (listed.length > 0)
    [opening, closing] = [earliestOf([opening, ...listed]), latestOf([closing, ...listed])];
  const arrival = days.findLast(
    (day) =>
      day.role === "arrive" &&
      daysApart(day.start, opening.start) <= DAYS_AROUND &&
      ((day.start < opening.start && holds(day.first.sentence, "arrive", "place")) ||
        isCorrection(day) ||
        holds(day.first.sentence, "ourPart")),
  );
  const leaving = days.findLast(
    (day) =>
      (LEAVING.includes(day.role) || (day.role === "until" && holds(day.first.clause, "place"))) &&
      daysApart(day.start, lastDay(closing)) <= DAYS_AROUND &&
      day.start >
        (isCorrection(day) || holds(day.first.clause, "ourPart")
          ? opening.start
          : lastDay(closing)),
  );
  return { opening: arrival ?? opening, closing: leaving ?? closing };
}

/** Other things "start" too. The tour's days lie close together, and among words about the trip. */
function likeliestCluster(days) {
  if (days.length < 2) return days;
  const weightOf = ({ role, first, last }) =>
    (role === "plain" || role === "event" ? 0 : 2) +
    tripWeight({ first }) +
    (anyIs(after(last, 4), ...SPANS) ? 3 : 0) +
    (first.corrects ? 3 : 0);
  const weights = days.map(weightOf);
  const around = (centre) => days.map((day) => daysApart(day.start, centre.start) <= CLUSTER_DAYS);
  const scores = days.map((day) =>
    around(day).reduce((total, near, index) => total + (near ? weights[index] : 0), 0),
  );
  const centre = days[scores.indexOf(Math.max(...scores))];
  return days.filter((day) => daysApart(day.start, centre.start) <= CLUSTER_DAYS);
}

/** "Seven nights, some time between 1 and 30 June" gives a window and not the dates. */
function isWindow({ start, end, first }, length) {
  const isLoose = holds(first.sentence, "window") || is(first.previous, "between");
  const spare = length && !length.isSum ? daysApart(start, end) - length.nights : 0;
  return isLoose && (spare > 2 || holds(first.clause, "window"));
}

/** "From Frankfurt on 17 October, in Hanoi on the 18th": the tour starts on landing. */
const isLeavingHome = ({ first, start, role }, placed) =>
  (role === "plain" || role === "depart") &&
  clauseBefore(first, 4).some((word) => is(word, "from", "depart") && isName(word.next)) &&
  placed.some(
    (other) =>
      [1, 2].includes(nightsBetween(start, other.start)) && anyIs(before(other.first, 4), "place"),
  );

/** The tour ends when the group leaves, and not when its night flight lands. */
const isLandingAtHome = (day, placed) =>
  day.role === "goHome" &&
  anyIs(clauseBefore(day.first, 6), "home") &&
  anyIs(clauseBefore(day.first, 7), "arrive", "reaches") &&
  placed.some(
    (other) =>
      (other.to || LEAVING.includes(other.role)) && nightsBetween(lastDay(other), day.start) === 1,
  );

/** "The tour runs 2-16 November. They come in from Laos on the 6th and leave on the 12th." */
export const isWiderJourney = (range, opening, end) =>
  opening.role === "arrive" &&
  opening.start > range.start &&
  end <= range.end &&
  !holds(range.first.sentence, "place") &&
  clauseBefore(opening.first, 6).some((word) => is(word, "from") && isName(word.next));

/** `{ opening, closing }`, each one of the `placed` mentions or undefined. */
export function findSpan(placed, length, known) {
  const ranges = placed.filter((mention) => mention.to && !isWindow(mention, length));
  const days = likeliestCluster(
    placed.filter((day) => !day.to && !isLandingAtHome(day, placed) && !isLeavingHome(day, placed)),
  );
  const byDays = spanOfDays(days, length, known);
  const outranks = (range) =>
    range.role === "tour" &&
    !isWiderJourney(range, byDays.opening, byDays.closing?.start) &&
    (isCorrection(range) ||
      tripWeight(range) > tripWeight(byDays.opening) ||
      daysApart(range.start, byDays.opening.start) < DAYS_AROUND);
  const lastsItsLength =
    byDays.opening?.role === "arrive" &&
    length?.sentence === byDays.opening.first.sentence &&
    ranges.every((range) => tripWeight(range) === 0);
  const daysWin = byDays.opening && (byDays.closing || lastsItsLength) && !ranges.some(outranks);
  return ranges.length === 0 || daysWin ? byDays : spanOfRanges(ranges, days);
}
