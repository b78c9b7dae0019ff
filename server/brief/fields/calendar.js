// Places a day as written on the calendar: its year, its month, and the order of the two figures.
import { addDays, nightsBetween, weekdayOf } from "../../../core/days.js";
import { MAX_TOUR_DAYS } from "../../../core/limits.js";

function toDay(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day && year < 2100 ? date.toISOString().slice(0, 10) : null;
}

function inOrder(point, monthFirst) {
  const swaps = point.swappable && (point.month > 12 || (monthFirst && point.day <= 12));
  return swaps ? { ...point, day: point.month, month: point.day } : point;
}

/** The first day, from `earliest` on, that fits what was written. */
export function dayFrom(written, earliest, monthFirst) {
  const { year, month, day, weekday } = inOrder(written, monthFirst);
  if (month > 12) return null;
  if (year && month) return toDay(year, month, day);
  if (!day) return addDays(earliest, (weekday - weekdayOf(earliest) + 7) % 7 || 7);
  const [fromYear, fromMonth] = earliest.split("-").map(Number);
  const tries = [0, 1, 2].map((step) =>
    month ? toDay(fromYear + step, month, day) : toDay(fromYear, fromMonth + step, day),
  );
  return tries.find((tried) => tried && tried >= earliest) ?? null;
}

export const isTourLength = (start, end) =>
  !!start && !!end && end >= start && nightsBetween(start, end) <= MAX_TOUR_DAYS;

/** A range takes its missing month and year from whichever end has them. */
export function rangeFrom({ from, to }, earliest, monthFirst) {
  const endLeads = (!from.month && to.month) || (!from.year && to.year);
  if (!endLeads) {
    const start = dayFrom(from, earliest, monthFirst);
    return { start, end: start && dayFrom(to, start, monthFirst) };
  }
  const { month } = inOrder(from, monthFirst);
  const end = dayFrom(to.month ? to : { ...to, month }, earliest, monthFirst);
  if (!end) return { start: null, end };
  const starts = [27, 30, 300].map((back) => dayFrom(from, addDays(end, -back), monthFirst));
  return { start: starts.find((start) => start && start <= end) ?? null, end };
}
