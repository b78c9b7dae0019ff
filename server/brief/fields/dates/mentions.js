// Finds days and ranges of days as written, before any year or order of day and month is decided.
import { amend } from "../../records.js";
import {
  after,
  anyIs,
  before,
  between,
  clauseBefore,
  firstBut,
  hasTag,
  holds,
  is,
  SPANS,
  UNITS,
  until,
} from "../../text/nearby.js";
import { relativeDayAt } from "./relativeDays.js";

const mayOpenDate = hasTag(
  ..."number ordinal one pair numericDate month weekday feast relativeDay fromToday".split(" "),
);
const COUNTED = [...UNITS, ...SPANS, "thing", "likelyPeople", "vehicle", "diet"];
const AROUND_LINK = ["weekday", "dayWord", "comma", "open", "close", "time", "filler"];

const isArticle = hasTag("one");

const dayOf = (token) => {
  const day = token?.tags.ordinal ?? token?.tags.number;
  return day >= 1 && day <= 31 ? day : undefined;
};

const countsSomething = (token) => is(token, "number") && is(token.next, ...COUNTED);

/** "29 in total", "16+5", "24 to 29 pax". */
function opensCount(token) {
  const { next } = token;
  const isRange = is(next, "to") && (next.glued || !is(next, "dash")) && countsSomething(next.next);
  return (
    is(token, "number") &&
    (isRange ||
      is(next, "total") ||
      (is(next, "ofUs") && is(next, "us")) ||
      (is(next, "plus") && next.glued))
  );
}

/** A slash with spaces around it parts two fields, and one without them parts of a date. */
const partsFields = (token) => is(token, "slash") && !token.glued;

/** "May" is a month unless a verb follows it. */
const isMonth = (token) =>
  is(token, "month") &&
  !(is(token, "maybe") && is(token.next, "verb", "dropOut", "joined", "alsoComing", "not"));

function withYear(point, thisYear) {
  const token = firstBut(after(point.last, 3), "comma", "of", "yearWord", "slash", "apostrophe");
  const dashed = is(token, "dash") && token.glued && point.last.glued ? token.next : token;
  if (is(dashed, "year")) return amend(point, { year: dashed.tags.year, last: dashed });
  const short = 2000 + dashed?.tags.number;
  const isShortYear =
    short >= thisYear - 3 &&
    short <= thisYear + 2 &&
    !is(dashed.previous, "comma") &&
    !partsFields(dashed.previous) &&
    !opensCount(dashed) &&
    !countsSomething(dashed) &&
    !is(dashed.next, "month", "unknown", "plus", "ofUs");
  const canTakeIt = isShortYear && (is(point.last, "month") || is(dashed.previous, "apostrophe"));
  return canTakeIt ? amend(point, { year: short, last: dashed }) : point;
}

/** "Support 24/7", but not "from 24/7". */
const isAllHours = ({ raw, previous, next }) =>
  raw === "24/7" &&
  !is(previous, "from", "to", "arrive", "depart", "goHome", "dayWord", "weekday") &&
  !(is(next, "to") && is(next.next, "pair", "numericDate"));

function numericPoint(token, earlier) {
  const parts = token.raw.split(/\D+/).map(Number);
  const point = { first: token, last: token };
  if (parts[0] > 1900) return amend(point, { year: parts[0], month: parts[1], day: parts[2] });
  // "2027.09.14~09.21" keeps its order to the end.
  if (parts.length === 2 && /^\d{4}/.test(earlier?.first.raw))
    return amend(point, { month: parts[0], day: parts[1] });
  if (holds(token.sentence, "monthFirst")) [parts[0], parts[1]] = [parts[1], parts[0]];
  const [day, month, year] = parts;
  if (Math.min(day, month) > 12 || Math.min(day, month) < 1 || isAllHours(token)) return null;
  if (!year && month > 12 && token.raw.includes(".")) return null;
  return amend(point, { day, month, year: year < 100 ? 2000 + year : year, swappable: true });
}

function pointAt(token, { today, thisYear }, earlier) {
  if (is(token, "numericDate", "pair")) return numericPoint(token, earlier);
  const relative = relativeDayAt(token, today);
  if (relative) return relative;
  const day = dayOf(token);
  if (day) {
    const month = firstBut(after(token, 2), "of", "slash");
    const numbersDay =
      is(token.previous, "dayNumber") &&
      !is(token.previous, "dayWord") &&
      !is(token.previous.previous, "inward");
    const isAdded = token.previous?.key === "+" && is(token.previous.previous, "number");
    if (!isMonth(month) || partsFields(token.next))
      return countsSomething(token) || numbersDay || isAdded
        ? null
        : { first: token, last: token, day };
    // In "pax 24 March 3-9" the month goes with the days after it.
    const [next, link, end, more] = after(month, 4);
    const ownDays = dayOf(next) && is(link, "to") && dayOf(end) && !is(more, "month", ...COUNTED);
    if (ownDays) return null;
    return withYear({ first: token, last: month, day, month: month.tags.month }, thisYear);
  }
  if (isMonth(token)) {
    const last = firstBut(after(token, 2), "dayWord");
    if (!dayOf(last) || countsSomething(last) || isMonth(last.next)) return null;
    return withYear({ first: token, last, day: dayOf(last), month: token.tags.month }, thisYear);
  }
  if (is(token, "feast")) {
    const [month, feastDay] = token.tags.feast.split("-").map(Number);
    return withYear({ first: token, last: token, day: feastDay, month }, thisYear);
  }
  return null;
}

/** "12-16 Aug. Sorry, 13-17." */
const amendsDays = ({ first }) =>
  anyIs(before(first, 3), "correction") &&
  [...before(first, 5), first.sentence.previous?.tokens.at(-1)].some((token) => token?.inDate);

/** A lone figure beside a date may be anything, as in "pax 24 - 3 March" or "3 March / 24". */
function isStrayFigure(from, to, link) {
  const [{ first: lone }, dated] = from.month ? [to, from] : [from, to];
  if (from.month && opensCount(lone)) return true;
  if (is(lone, "ordinal") || link.glued || !is(link, "dash", "slash")) return false;
  // The two days of a range stand side by side, with the month on the outside.
  const isMonthBetween =
    is(from.month ? dated.last : dated.first, "month") && !is(to.first.previous, "weekday");
  const label = firstBut(before(lone, 2), "colon", "dash");
  const isLabelled =
    is(label, "people", "countLabel", "groupOf", "weAre", "tierLabel", "starSign") &&
    !is(label.previous, "number");
  return is(link, "slash") || from.day >= to.day || isMonthBetween || isLabelled;
}

function areLinked(from, to) {
  const gap = between(from.last, to.first, 7);
  const isDated =
    from.month || to.month || isMarkedDay(from) || isMarkedDay(to) || amendsDays(from);
  if (!gap || !isDated) return false;
  const noteEnd = is(gap[0], "open") ? gap.findIndex((token) => is(token, "close")) : -1;
  const links = gap
    .slice(noteEnd + 1)
    .filter(
      (token) =>
        is(token, "to", "and") ||
        !(is(token, ...AROUND_LINK) || anyIs([token, token.next], "stop")),
    );
  if (links.length === 0 || !links.every((token) => is(token, "to", "and", "slash"))) return false;
  const opensBetween = is(
    firstBut([from.first.previous, from.first.previous?.previous], "dayWord"),
    "between",
  );
  const isNextDay = !from.month && to.day === from.day + 1;
  if (links[0].key === "|" && !(from.month && to.month)) return false;
  if (is(links[0], "and") && !opensBetween && !isNextDay) return false;

  return (from.month && to.month) || !isStrayFigure(from, to, links[0]);
}

/** "Moved from 9 July to 16 July" gives an old start and a new one. */
const isMove = (from, to, third) =>
  !third &&
  from.month &&
  is(firstBut(before(from.first, 3), "dayWord", "weekday"), "from") &&
  anyIs(until(clauseBefore(from.first, 5), "to", "tripWord"), "later", "earlier", "moved");

/** The 10 in "10, 11 and 12 May". */
function firstOfRun(points, index) {
  const [earlier, point] = [points[index - 1], points[index]];
  const runs =
    earlier &&
    !earlier.month &&
    !point.month &&
    is(earlier.last.next, "comma", "dash", "slash") &&
    earlier.day === point.day - 1 &&
    earlier.last.next?.next === point.first;
  return runs ? firstOfRun(points, index - 1) : point;
}

const isMarkedDay = ({ first }) =>
  (is(first, "ordinal") &&
    (first.shape === "digits" || first.tags.ordinal > 9) &&
    !is(first.next, "unknown", "occasion", "thing", ...SPANS)) ||
  ((is(first.previous, "dayWord", "weekday", "fromDay") ||
    (is(first.previous, "dayNumber") && holds(first.clause, "depart", "goHome")) ||
    (is(first.previous, "toDay") &&
      holds(first.clause, "arrive", "depart", "goHome", "tripWord", "extend"))) &&
    first.shape === "digits" &&
    !is(first.next, "unknown", "someone", "dropOut", "more") &&
    // English says "the 25th" of a day, so "the 25" needs "on" or "until" before it.
    (first.previous.key !== "the" ||
      is(first.previous.previous, "at", "to", "from", "arrive", "depart", "goHome")) &&
    !anyIs(
      until(after(first, 3), "and", "with", "comma", "number", "filler", "dayWord", "at"),
      ...COUNTED,
    ));

/**
 * Each is `{ first, last, from, to? }`. A point has a `day`, and perhaps a `month` and a `year`;
 * or it has only a `weekday`, to be placed after the start.
 */
export function findDateMentions(sentence, today) {
  if (!mayOpenDate(sentence)) return [];
  const clock = { today, thisYear: Number(today.slice(0, 4)) };
  const points = [];
  for (const token of sentence.tokens.filter(mayOpenDate)) {
    if (token.start < points.at(-1)?.last.end) continue;
    if (isArticle(token) && !holds(sentence, "fromNow")) continue;
    const point = pointAt(token, clock, points.at(-1));
    if (point) points.push(point);
  }
  const mentions = [];
  for (let index = 0; index < points.length; index += 1) {
    const [from, to, third] = points.slice(index, index + 3);
    const yields = !from.month && third && to.first.next?.glued && areLinked(to, third);
    if (to && !yields && areLinked(from, to) && !isMove(from, to, third)) {
      const end = to.month ? to : withYear(to, clock.thisYear);
      const start = firstOfRun(points, index);
      mentions.push({ first: start.first, last: end.last, from: start, to: end });
      index += 1;
    } else if (from.month && from.day - from.first.tags.low > 1) {
      // "14/27 May" is one figure to the earlier stages.
      const { first, last } = from;
      mentions.push({ first, last, from: { first, last: first, day: first.tags.low }, to: from });
    } else if (from.month || from.weekday !== undefined || isMarkedDay(from)) {
      mentions.push({ first: from.first, last: from.last, from });
    }
  }
  for (const { first, last } of mentions) {
    for (const token of [first, last, ...(between(first, last) ?? [])]) token.inDate = true;
  }
  return mentions;
}
