// Tour dates are plain YYYY-MM-DD days with no time zone, so they compare as strings.
import moment from "moment";

const DAY_MS = 86_400_000;

const dayToMs = (day) => Date.parse(`${day}T00:00:00Z`);

export const addDays = (day, count) =>
  new Date(dayToMs(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Nights from one day to another; negative when `to` is earlier. */
export const nightsBetween = (from, to) => (dayToMs(to) - dayToMs(from)) / DAY_MS;

/** Both the first and the last day count. */
export const tourLength = (startDate, endDate) => nightsBetween(startDate, endDate) + 1;

export const tourEnd = (startDate, days) => addDays(startDate, days - 1);

/** 0 is Sunday. */
export const weekdayOf = (day) => new Date(dayToMs(day)).getUTCDay();

export const formatDay = (day, pattern = "D MMM YYYY") => moment.utc(day).format(pattern);

/** "3–9 Mar 2027", naming a month or year twice only when it changes. */
export function formatDayRange(from, to) {
  if (from === to) return formatDay(from);
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatDay(from, "D")}–${formatDay(to)}`;
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, sameYear ? "D MMM" : undefined)} – ${formatDay(to)}`;
}

const zoneFormats = new Map();

/** The calendar day that an instant falls on in an IANA time zone. */
export function dayInZone(instant, timeZone) {
  if (!zoneFormats.has(timeZone)) {
    const fields = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
    zoneFormats.set(timeZone, new Intl.DateTimeFormat("en-US", fields));
  }
  // Hermes lacks formatToParts on some iOS versions, so read the fixed en-US order.
  const [month, day, year] = zoneFormats.get(timeZone).format(instant).match(/\d+/g);
  return `${year}-${month}-${day}`;
}
