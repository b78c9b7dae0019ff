// What the catalogue says about a date.
import { weekdayOf } from "../../core/days.js";
import { MONTHS, WEEKDAYS } from "../../core/schemas/catalogueTables.js";
import { at, DUSK, EVENING } from "./clock.js";

function inYearlySpan(date, from, to) {
  if (!from || !to) return false;
  const monthDay = date.slice(5);
  return from <= to ? from <= monthDay && monthDay <= to : monthDay >= from || monthDay <= to;
}

export const inClosedSeason = (entry, date) => inYearlySpan(date, entry.closedFrom, entry.closedTo);

export const isShutdown = (atlas, date) =>
  atlas.holidays.some(({ shutFrom, shutTo }) => shutFrom && shutFrom <= date && date <= shutTo);

export const shutForHoliday = (atlas, entry, date) =>
  Boolean(entry.closedOnHolidays) && isShutdown(atlas, date);

export const shutOnWeekday = (sight, date) =>
  sight.weekdays.length > 0 && !sight.weekdays.includes(WEEKDAYS[weekdayOf(date)]);

export const sightOpensOn = (atlas, sight, date) =>
  !shutOnWeekday(sight, date) &&
  !inClosedSeason(sight, date) &&
  !shutForHoliday(atlas, sight, date);

export function openingHours(sight) {
  const opens = at(sight.opens ?? "07:00");
  const evening = opens >= EVENING;
  const dark = evening ? at("22:00") : DUSK;
  return { opens, closes: sight.closes ? at(sight.closes) : dark, evening };
}

export const hasBadWeather = (place, date) =>
  place.badWeather.includes(MONTHS[Number(date.slice(5, 7)) - 1]);

/** The seasons and holidays in force at a place on a date. */
export const periodsOn = (atlas, place, date) => [
  ...atlas.seasons.filter(
    (season) => (season.place ?? place) === place && inYearlySpan(date, season.from, season.to),
  ),
  ...atlas.holidays.filter((holiday) => holiday.from <= date && date <= holiday.to),
];

/** The row of an entry that prices a date: of those valid then, the one that starts latest. */
export const rateRowOn = (entry, date) =>
  entry.rates
    .filter((row) => (row.validFrom ?? "") <= date && date <= (row.validTo ?? date))
    .sort((a, b) => (a.validFrom ?? "").localeCompare(b.validFrom ?? ""))
    .at(-1);

export const hasRateOn = (entry, date) => rateRowOn(entry, date)?.rate != null;
