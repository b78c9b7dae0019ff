// Picks, among a message's dates, the one that opens the tour and the one that closes it.
import { nightsBetween } from "../../../../core/days.js";
import { after, anyIs, before, clauseBefore, holds, is, isName, SPANS } from "../../text/nearby.js";
import { isTourLength } from "./calendar.js";

const DAYS_AROUND = 20;
const CLUSTER_DAYS = 35;
const LEAVING = ["goHome", "depart"];

export const lastDay = ({ start, end }) => end ?? start;

const daysApart = (one, other) => Math.abs(nightsBetween(one, other));
const isCorrection = ({ first }) => first.corrects;
const earliestOf = (list) => list.reduce((a, b) => (b.start < a.start ? b : a), list[0]);
const latestOf = (list) => list.reduce((a, b) => (lastDay(b) > lastDay(a) ? b : a), list[0]);

/** How much of what surrounds a date is about a group's trip. */
export const tripWeight = ({ first: { clause, sentence } }) =>
  [
    holds(clause, "place"),
    holds(clause, "tripWord", "arrive") && !holds(clause, "paperwork", "occasion"),
    holds(sentence, "place"),
    holds(clause, "ourPart"),
    holds(sentence, "people", "member", "ofUs", "groupOf"),
  ].filter(Boolean).length;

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
  for (const leg of [...legs, ...legs.toReversed()]) {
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

/** "Everyone gathers on Saturday 20 February and scatters on Sunday 28th." */
const isOneStay = (day, next) =>
  next?.first.sentence === day.first.sentence &&
  holds(day.first.sentence, "and") &&
  !holds(day.first.sentence, "paperwork", "or", "self") &&
  isTourLength(day.start, next.start);

/** "Departure" opens a tour when it is from home, and closes one that already has a start. */
function openingDay({ arrive, listed, depart, goHome, plain, event }, length, known) {
  // A cruise may start elsewhere long before its guests arrive at one of the tour's places.
  const here = earliestOf(arrive.filter(({ first }) => holds(first.sentence, "place")));
  const isOwn = ({ first, start }) =>
    !here ||
    holds(first.sentence, "place", "ourPart") ||
    length?.sentence === first.sentence ||
    daysApart(start, here.start) < 7;
  const arrival = earliestOf([...arrive.filter(isOwn), ...listed]);
  if (arrival || (length?.endsOnDate && !known)) return arrival;
  const [setsOut] = depart;
  const isAlone = depart.length + goHome.length === 1;
  const movesEnd =
    isAlone && known?.start < setsOut?.start && !holds(setsOut.first.sentence, "change");
  const followsPlain =
    plain.length > 0 && goHome.length === 0 && isTourLength(plain[0].start, setsOut?.start);
  const leavesPlace =
    isAlone &&
    setsOut &&
    holds(setsOut.first.clause, "place") &&
    holds(setsOut.first.clause, "from");
  if (setsOut && (length || !(movesEnd || leavesPlace)) && !followsPlain) return setsOut;
  const isOfTrip = ({ first }) =>
    ((length || setsOut || goHome[0]) &&
      (first.sentence.tokens.length < 9 ||
        [length?.sentence, setsOut?.first.sentence, goHome[0]?.first.sentence].includes(
          first.sentence,
        ) ||
        holds(first.clause, "us", "flight"))) ||
    holds(first.sentence, "place", "people", "tripWord", "change");
  return (
    plain.findLast(isCorrection) ??
    plain.find(isOfTrip) ??
    plain.find((day, index) => isOneStay(day, plain[index + 1])) ??
    event.find(({ first }) => length || holds(first.sentence, "sameDay", "dayTrip"))
  );
}

function spanOfDays(days, length, known) {
  const current = (role) => {
    const all = days.filter((day) => day.role === role);
    return all.some(isCorrection) ? all.filter(isCorrection) : all;
  };
  const hasNeighbour = (day) =>
    days.some((other) => other !== day && daysApart(day.start, other.start) < 15);
  const byRole = {
    arrive: current("arrive"),
    depart: current("depart"),
    goHome: current("goHome"),
    event: current("event"),
    listed: days.filter((day) => day.role === "listed" && hasNeighbour(day)),
    plain: current("plain")
      .filter(
        ({ from, first }) =>
          (length ||
            from.month ||
            days.some(
              ({ first: other }) => other !== first && other.sentence === first.sentence,
            )) &&
          (length || !from.isRelative),
      )
      .filter(({ from }) => from.day),
  };
  const opening = openingDay(byRole, length, known);
  const follows = (day) =>
    !opening || (day.start > opening.start && isTourLength(opening.start, day.start));
  const inSameBreath = ({ first }) =>
    length?.sentence !== first.sentence &&
    first.sentence === opening?.first.sentence &&
    !holds(first.sentence, "or");
  const anchors =
    length?.endsOnDate && !opening ? [...byRole.plain, ...byRole.event].slice(0, 1) : [];
  const sure = [...anchors, ...byRole.goHome, ...byRole.depart, ...byRole.listed].filter(follows);
  const unsure =
    opening || known?.start
      ? [
          ...current("until").filter(
            ({ first }) =>
              first.sentence === opening?.first.sentence ||
              holds(first.sentence, "place", "tripWord", "extend", "correction"),
          ),
          ...byRole.plain.filter(inSameBreath),
        ]
      : [];
  const closing = latestOf(sure.length > 0 ? sure : unsure.filter(follows));
  // A flight to the next city also "departs", so a stated length outweighs a nearer departure.
  const isInternal =
    opening &&
    closing &&
    closing.role === "depart" &&
    length?.nights > daysApart(opening.start, closing.start) + 1;
  const isUnrelated =
    length &&
    !length.isSum &&
    closing?.first.sentence !== opening?.first.sentence &&
    opening &&
    closing &&
    tripWeight(closing) === 0 &&
    !isCorrection(closing) &&
    daysApart(opening.start, closing.start) > length.nights + 2;
  return { opening, closing: isInternal || isUnrelated ? undefined : closing };
}

/** Other things "start" too. The tour's days lie close together, and among words about the trip. */
function likeliestCluster(days) {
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

/** `{ opening, closing }`, each one of the `placed` mentions or undefined. */
export function findSpan(placed, length, known) {
  const ranges = placed.filter((mention) => mention.to && !isWindow(mention, length));
  const days = likeliestCluster(
    placed.filter((day) => !day.to && !isLandingAtHome(day, placed) && !isLeavingHome(day, placed)),
  );
  const byDays = days.length > 0 ? spanOfDays(days, length, known) : {};
  const outranks = (range) =>
    range.role === "tour" &&
    (isCorrection(range) ||
      tripWeight(range) > tripWeight(byDays.opening) ||
      daysApart(range.start, byDays.opening.start) < DAYS_AROUND);
  const daysWin = byDays.opening && byDays.closing && !ranges.some(outranks);
  return ranges.length === 0 || daysWin ? byDays : spanOfRanges(ranges, days);
}
