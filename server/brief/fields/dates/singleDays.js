// Picks the tour's first and last day among days that are given one by one.
import { holds } from "../../text/nearby.js";
import { isTourLength } from "./calendar.js";
import { daysApart, earliestOf, isCorrection, latestOf, tripWeight } from "./weights.js";

const SHORT_SENTENCE = 9;

const sentenceOf = (day) => day?.first.sentence;

/** The days of each role. Where some are corrections, only those. */
function byRole(days, length) {
  const current = (role) => {
    const all = days.filter((day) => day.role === role);
    return all.some(isCorrection) ? all.filter(isCorrection) : all;
  };
  const hasOther = (day, test) => days.some((other) => other !== day && test(other));
  const isListed = (day) =>
    day.role === "listed" && hasOther(day, ({ start }) => daysApart(day.start, start) < 15);
  const isFullDate = (day) =>
    !day.from.isRelative &&
    (day.from.month || hasOther(day, (other) => sentenceOf(other) === sentenceOf(day)));
  return {
    arrive: current("arrive"),
    depart: current("depart"),
    goHome: current("goHome"),
    event: current("event"),
    until: current("until"),
    listed: days.filter(isListed),
    plain: current("plain").filter((day) => day.from.day && (length || isFullDate(day))),
  };
}

/** A cruise may start elsewhere long before its guests arrive at one of the tour's places. */
function arrivalDay({ arrive, listed }, length) {
  const here = earliestOf(arrive.filter(({ first }) => holds(first.sentence, "place")));
  const isOwn = ({ first, start }) =>
    !here ||
    holds(first.sentence, "place", "ourPart") ||
    length?.sentence === first.sentence ||
    daysApart(start, here.start) < 7;
  return earliestOf([...arrive.filter(isOwn), ...listed]);
}

/** "Departure" opens a tour when it is from home, and closes one that already has a start. */
function dayOfSettingOut({ depart, goHome, plain }, length, known) {
  const [day] = depart;
  if (!day || (goHome.length === 0 && isTourLength(plain[0]?.start, day.start))) return undefined;
  const { sentence, clause } = day.first;
  const movesEnd = known?.start < day.start && !holds(sentence, "change");
  const leavesPlace = holds(clause, "place") && holds(clause, "from");
  const closes = !length && depart.length + goHome.length === 1 && (movesEnd || leavesPlace);
  return closes ? undefined : day;
}

/** "Everyone gathers on Saturday 20 February and scatters on Sunday 28th." */
const isOneStay = (day, next) =>
  sentenceOf(next) === sentenceOf(day) &&
  holds(sentenceOf(day), "and") &&
  !holds(sentenceOf(day), "paperwork", "or", "self") &&
  isTourLength(day.start, next.start);

/** A day that no word calls an arrival needs something else to tie it to the trip. */
function unmarkedStart({ plain, event, depart, goHome }, length) {
  const partners = [length?.sentence, sentenceOf(depart[0]), sentenceOf(goHome[0])].filter(Boolean);
  const isOfTrip = ({ first: { sentence, clause } }) =>
    holds(sentence, "place", "people", "tripWord", "change") ||
    partners.includes(sentence) ||
    (partners.length > 0 &&
      (sentence.tokens.length < SHORT_SENTENCE || holds(clause, "us", "flight")));
  return (
    plain.findLast(isCorrection) ??
    plain.find(isOfTrip) ??
    plain.find((day, index) => isOneStay(day, plain[index + 1])) ??
    event.find(({ first }) => length || holds(first.sentence, "sameDay", "dayTrip"))
  );
}

function openingDay(days, length, known) {
  const arrival = arrivalDay(days, length);
  if (arrival || (length?.endsOnDate && !known)) return arrival;
  return dayOfSettingOut(days, length, known) ?? unmarkedStart(days, length);
}

function closingDay({ goHome, depart, listed, until, plain, event }, opening, length, known) {
  const follows = ({ start }) =>
    !opening || (start > opening.start && isTourLength(opening.start, start));
  const sure = [...goHome, ...depart, ...listed].filter(follows);
  if (sure.length > 0) return latestOf(sure);
  if (length?.endsOnDate && !opening) return plain[0] ?? event[0];
  if (!opening && !known?.start) return undefined;
  const isWithOpening = (day) => sentenceOf(day) === sentenceOf(opening);
  const endsStay = (day) =>
    isWithOpening(day) || holds(sentenceOf(day), "place", "tripWord", "extend", "correction");
  const isPaired = (day) =>
    isWithOpening(day) && length?.sentence !== sentenceOf(day) && !holds(sentenceOf(day), "or");
  return latestOf([...until.filter(endsStay), ...plain.filter(isPaired)].filter(follows));
}

/** A stated length outweighs a flight to the next city, and a far day that is about something else. */
function yieldsToLength(opening, closing, length) {
  const nights = daysApart(opening.start, closing.start);
  if (closing.role === "depart" && length.nights > nights + 1) return true;
  const isUnrelated = sentenceOf(closing) !== sentenceOf(opening) && tripWeight(closing) === 0;
  return isUnrelated && !length.isSum && !isCorrection(closing) && nights > length.nights + 2;
}

export function spanOfDays(all, length, known) {
  if (all.length === 0) return {};
  const days = byRole(all, length);
  const opening = openingDay(days, length, known);
  const closing = closingDay(days, opening, length, known);
  const yields = opening && closing && length && yieldsToLength(opening, closing, length);
  return { opening, closing: yields ? undefined : closing };
}
