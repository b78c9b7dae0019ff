import { addDays } from "../../../core/days.js";
import { foldText } from "../../../core/text.js";

// English, French, German, Spanish, Italian and Dutch, by how each month begins.
const MONTH_STARTS = [
  /^(jan|ene|gen)/,
  /^(feb|fev)/,
  /^(mar|mrz|mrt|maa)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];
const CLOCK = /[t ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)? ?([ap]m|z|utc|[+-]\d{2}:?\d{2})?$/;
const SPREADSHEET_DAY_ZERO = "1899-12-30";

function toDay(year, month, day) {
  const iso = `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
  const real = new Date(`${iso}T00:00:00Z`).toJSON()?.startsWith(iso);
  return real && iso >= "1900" && iso < "2100" ? iso : null;
}

/** What a cell means if days come first, and if months do. Both agree unless it is all digits. */
function readBothWays(cell, latestYear) {
  const text = foldText(String(cell)).replace(CLOCK, "");
  const either = (day) => ({ dayFirst: day, monthFirst: day });
  const fullYear = (year) =>
    year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : year;

  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return either(toDay(...addDays(SPREADSHEET_DAY_ZERO, Math.floor(text)).split("-")));
  }
  const numbers = text.match(/^(\d{4})(\d{2})(\d{2})$/)?.slice(1) ?? text.match(/\d+/g) ?? [];
  // The last month-like word, since a weekday such as "mardi" may come before it.
  const month = (text.match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTH_STARTS.findIndex((start) => start.test(word)) + 1)
    .findLast(Boolean);
  if (month && numbers.length === 2) {
    const [day, year] = numbers[0].length === 4 ? numbers.toReversed() : numbers;
    return either(toDay(fullYear(year), month, day));
  }
  if (month || numbers.length !== 3) return either(null);
  if (numbers[0].length === 4) return either(toDay(...numbers));
  const [first, second, year] = numbers;
  return {
    dayFirst: toDay(fullYear(year), second, first),
    monthFirst: toDay(fullYear(year), first, second),
  };
}

/**
 * Reads a column of dates in one order of day and month, which its own cells decide unless
 * `order` ("dayFirst" or "monthFirst") is given. Two-digit years end at `latestYear`.
 * `days[i]` is null for an empty or unreadable cell. With a `question`, the order is not known.
 */
export function readDayColumn(cells, { order, latestYear }) {
  const readings = cells.map((cell) => (cell === null ? {} : readBothWays(cell, latestYear)));
  const provesDayFirst = readings.findIndex((it) => it.dayFirst && !it.monthFirst);
  const provesMonthFirst = readings.findIndex((it) => it.monthFirst && !it.dayFirst);
  const inDoubt = readings.findIndex((it) => it.dayFirst !== it.monthFirst);

  let question = null;
  if (!order && provesDayFirst >= 0 && provesMonthFirst >= 0) {
    question = {
      code: "mixed_date_order",
      index: Math.max(provesDayFirst, provesMonthFirst),
      message: `"${cells[provesDayFirst]}" has the day first, but "${cells[provesMonthFirst]}" has the month first. Write every date the same way.`,
    };
  } else if (!order && provesDayFirst < 0 && provesMonthFirst < 0 && inDoubt >= 0) {
    question = {
      code: "date_order",
      index: inDoubt,
      message: `The day/month order is ambiguous: "${cells[inDoubt]}" can be read either way. Say which comes first, or write dates as YYYY-MM-DD.`,
    };
  }
  const chosen = order ?? (provesMonthFirst >= 0 ? "monthFirst" : "dayFirst");
  const days = readings.map((it) =>
    question && it.dayFirst !== it.monthFirst ? null : (it[chosen] ?? null),
  );
  const unreadable = readings.flatMap((it, index) => {
    const readable = question ? it.dayFirst || it.monthFirst : it[chosen];
    return cells[index] !== null && !readable ? [index] : [];
  });
  return { days, unreadable, question };
}
