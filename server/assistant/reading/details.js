// The numbers and dates in a question.
import { addDays, formatDay } from "../../../core/days.js";
import { MONTHS } from "../../../core/schemas/catalogueTables.js";
import { MONTH, PEOPLE, UNITS } from "../vocabulary/index.js";
import { readSizes } from "./sizes.js";

const AT_MOST = "under|below|within|max|maximum|up to|less than|no more than|budget(?: of| is)?";
const ORDINALS = ["first", "second", "third", "fourth", "fifth", "sixth", "seventh"];
const YEARS_AHEAD = { last: -1, this: 0, next: 1 };
const WEEK = Array.from({ length: 7 }, (_, index) => index);

const monthNumber = (name) => MONTHS.findIndex((month) => name.startsWith(month.toLowerCase())) + 1;

/** `words` are the question's, and `today` the destination's day. What is not stated is undefined. */
export function readDetails(words, today) {
  const text = ` ${words.join(" ")} `;
  const find = (pattern) => text.match(new RegExp(` ${pattern} `))?.slice(1);
  const number = (pattern) => find(pattern)?.map(Number)[0];
  const nights = number("(\\d+) nights?");
  const weeks =
    number("(?<!next )(\\d) weeks?") ?? (find("a fortnight") && 2) ?? (find("(?:a|one) week") && 1);
  const fewerThan = number("(?:under|below|less than|shorter than) (\\d+) days");
  const [monthName] = find(`(${MONTH})`) ?? [];
  const month = monthName && monthNumber(monthName);
  const dayOfMonth =
    number(`(\\d\\d?) (?:th )?(?:of )?${MONTH}`) ??
    number(`${MONTH} (\\d\\d?)(?! (?:${PEOPLE}))`) ??
    number("(\\d\\d?) th(?! day| night)");
  const weekday = WEEK.map((ahead) => addDays(today, ahead)).find((day) =>
    find(`${formatDay(day, "dddd").toLowerCase()}s?`),
  );
  const tomorrow = find("tomorrow") && addDays(today, 1);
  const nextMonth = find("next month") && (Number(today.slice(5, 7)) % 12) + 1;
  const thisMonth = find("this month") && Number(today.slice(5, 7));
  const [yearWord] = find("(last|this|next) year") ?? [];
  const [ordinal] = find(`(${ORDINALS.join("|")}) (?:day|night|evening)`) ?? [];

  return {
    ...readSizes(text),
    days: number("(\\d+) days?") ?? (nights && nights + 1) ?? (weeks && weeks * 7),
    maxDays:
      (fewerThan && fewerThan - 1) ??
      number(`(?:${AT_MOST}) (\\d+) days`) ??
      number("(\\d+) days or (?:less|fewer|under)"),
    minDays: number("(?:over|least|more than|longer than) (\\d+) days"),
    budget: number(`(?:${AT_MOST}) (?:usd )?(\\d{3,})(?! (?:${PEOPLE}) )`),
    stars: number("(?:to|in|with) ([345]) stars?") ?? number("([345]) stars?"),
    year:
      number("(?<!usd )(20[2-9]\\d)(?! usd| dollars)") ??
      (yearWord && Number(today.slice(0, 4)) + YEARS_AHEAD[yearWord]),
    month: month ?? nextMonth ?? thisMonth,
    dayOfMonth: dayOfMonth ?? number(`on the (\\d\\d?)(?! (?:${UNITS}|${PEOPLE}) )`),
    dayNumber:
      number("day (\\d\\d?)") ??
      number("(\\d\\d?) th (?:day|night)") ??
      (ordinal && ORDINALS.indexOf(ordinal) + 1),
    date: tomorrow ?? (find("(?:today|tonight|now|this night|this evening)") && today) ?? weekday,
  };
}
