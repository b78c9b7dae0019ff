// Places a day as written on the calendar: its year, its month, and the order of the two figures.
import { addDays, nightsBetween, weekdayOf } from "../../../../core/days.js";
import { MAX_TOUR_DAYS } from "../../../../core/limits.js";
import { amend } from "../../records.js";

const twoDigits = (figure) => (figure < 10 ? `0${figure}` : figure);

function toDay(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCDate() !== day || year >= 2100 || year < 1900) return null;
  return `${date.getUTCFullYear()}-${twoDigits(date.getUTCMonth() + 1)}-${twoDigits(day)}`;
}

/** The same day of a later or earlier month, or null when that month is too short. */
export function monthsLater(date, months) {
  const [year, month, day] = date.split("-").map(Number);
  return toDay(year, month + months, day);
}

function inOrder(point, monthFirst) {
  const swaps = point.swappable && (point.month > 12 || (monthFirst && point.day <= 12));
  return swaps ? amend(point, { day: point.month, month: point.day }) : point;
}

function offsetFrom(anchor, { days, weekday }) {
  if (weekday === undefined) return addDays(anchor, days);
  return addDays(anchor, days * (((weekday - weekdayOf(anchor)) * days + 7) % 7 || 7));
}

/** The first day, from `earliest` on, that fits what was written. */
export function dayFrom(written, earliest, monthFirst) {
  if (written.offset) {
    const anchor = dayFrom(amend(written, { offset: null }), earliest, monthFirst);
    return anchor && offsetFrom(anchor, written.offset);
  }
  const { year, month, day, weekday } = inOrder(written, monthFirst);
  if (month > 12) return null;
  if (year && month) return toDay(year, month, day);
  if (!day) return addDays(earliest, (weekday - weekdayOf(earliest) + 7) % 7 || 7);
  const [fromYear, fromMonth] = [Number(earliest.slice(0, 4)), Number(earliest.slice(5, 7))];
  for (let step = 0; step < 3; step += 1) {
    const tried = month
      ? toDay(fromYear + step, month, day)
      : toDay(fromYear, fromMonth + step, day);
    if (tried && tried >= earliest) return tried;
  }
  return null;
}

export const isTourLength = (start, end) =>
  !!start && !!end && end >= start && nightsBetween(start, end) <= MAX_TOUR_DAYS;

/** A range takes its missing month and year from whichever end has them. */
function rangeFrom({ from, to }, earliest, monthFirst) {
  const endLeads = (!from.month && to.month) || (!from.year && to.year);
  if (!endLeads) {
    const start = dayFrom(from, earliest, monthFirst);
    return { start, end: start && dayFrom(to, start, monthFirst) };
  }
  const { month } = inOrder(from, monthFirst);
  const end = dayFrom(to.month ? to : amend(to, { month }), earliest, monthFirst);
  if (!end) return { start: null, end };
  for (const back of from.day ? [27, 30, 300] : [7]) {
    const start = dayFrom(from, addDays(end, -back), monthFirst);
    if (start && start <= end) return { start, end };
  }
  return { start: null, end };
}

const hasMonth = ({ from, to }) => from.month || to?.month;

/**
 * Gives each mention a `start`, and a range its `end`. A day with no year is the next to come, and
 * one with no month lies near the dates around it. Past and impossible dates are left out.
 */
export function placeOnCalendar(
  mentions,
  { today, earliest, monthStart, knownStart, monthFirst, occasion },
) {
  const resolve = (mention, from) =>
    mention.to
      ? rangeFrom(mention, from, monthFirst)
      : { start: dayFrom(mention.from, from, monthFirst) };
  const startOf = (mention) => mention && resolve(mention, earliest).start;
  const withYear = startOf(
    mentions.find(({ from, to }) => (from.year || to?.year) && !from.isRelative),
  );
  const withMonth = mentions.every(hasMonth) ? null : startOf(mentions.find(hasMonth));
  let anchor = null;

  const nearAnchor = (mention) => {
    const near = anchor ?? withYear ?? knownStart;
    const close = near && resolve(mention, addDays(near, -60));
    const fits = close?.start >= earliest && nightsBetween(near, close.start) < 120;
    return fits ? close : resolve(mention, earliest);
  };
  const inSameMonth = (mention) => {
    const near = anchor ?? knownStart;
    if (!near && !mention.from.day)
      return resolve(mention, withMonth ?? (occasion ? addDays(occasion, -7) : today));
    if (!near) return resolve(mention, withMonth ? addDays(withMonth, -27) : monthStart);
    const isLeaving =
      ["goHome", "depart", "until"].includes(mention.role) && !mention.first.corrects;
    return resolve(mention, mention.from.day ? addDays(near, isLeaving ? -2 : -10) : near);
  };

  const placed = mentions.map((mention) => {
    const days = hasMonth(mention) ? nearAnchor(mention) : inSameMonth(mention);
    if (hasMonth(mention) || mention.role === "listed" || !anchor) anchor = days.start ?? anchor;
    return amend(mention, days);
  });
  // Today's date, written out, is the letter's own.
  const isLetterDate = ({ from, to, start }) =>
    !to &&
    !from.isRelative &&
    start?.slice(5) === today.slice(5) &&
    !(from.year > Number(today.slice(0, 4)));
  return placed
    .filter((mention) => mention.role !== "plain" || !isLetterDate(mention))
    .filter(({ start, end, to }) => start >= today && (to ? isTourLength(start, end) : start));
}
