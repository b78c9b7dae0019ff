// Stage 3: the numbers and dates in a question.
import { addDays, formatDay } from "../../../core/days.js";
import { MONTHS } from "../../../core/schemas/catalogueTables.js";

const MONTH = `(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may(?! (?:i|we) )|june?|july?|aug(?:ust)?|\
sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
const PEOPLE =
  "pax|people|persons?|guests|travell?ers|passengers|adults|of them|of us|delegates|heads|staff|students";
const UNITS = `days?|nights?|star|percent|weeks?|hours?|usd|dollars|seat\\w*|${MONTH}`;
const AT_MOST = "under|below|within|max|maximum|up to|less than|no more than|budget(?: of| is)?";
const WEEK = Array.from({ length: 7 }, (_, index) => index);

const monthNumber = (name) => MONTHS.findIndex((month) => name.startsWith(month.toLowerCase())) + 1;

/** `words` are the question's, and `today` the destination's day. What is not stated is undefined. */
export function readDetails(words, today) {
  const text = ` ${words.join(" ")} `;
  const find = (pattern) => text.match(new RegExp(` ${pattern} `))?.slice(1);
  const number = (pattern) => find(pattern)?.map(Number)[0];
  const nights = number("(\\d+) nights?");
  const fewerThan = number("(?:under|below|less than|shorter than) (\\d+) days");
  const [monthName] = find(MONTH) ?? [];
  const month = monthName && monthNumber(monthName);
  const dayOfMonth =
    number(`(\\d\\d?) (?:of )?${MONTH}`) ??
    find(`${MONTH} (\\d\\d?)(?! (?:${PEOPLE}))`)?.map(Number)[1];
  const weekday = WEEK.map((ahead) => addDays(today, ahead)).find((day) =>
    find(`${formatDay(day, "dddd").toLowerCase()}s?`),
  );
  const tomorrow = find("tomorrow") && addDays(today, 1);
  const nextMonth = find("next month") && (Number(today.slice(5, 7)) % 12) + 1;
  const thisMonth = find("this month") && Number(today.slice(5, 7));

  return {
    pax:
      number(`(\\d+) (?:${PEOPLE})`) ??
      number(
        `(?:for|of|x|with|about|pax|are|were|say|and|they|it|that|now|actually|group|party|us|to) (\\d{1,3})(?! (?:of )?(?:${UNITS}) )`,
      ),
    days: number("(\\d+) days?") ?? (nights && nights + 1) ?? (find("(?:a|one) week") && 7),
    maxDays:
      (fewerThan && fewerThan - 1) ??
      number(`(?:${AT_MOST}) (\\d+) days`) ??
      number("(\\d+) days or (?:less|fewer|under)"),
    minDays: number("(?:over|least|more than|longer than) (\\d+) days"),
    budget: number(`(?:${AT_MOST}) (?:usd )?(\\d{3,})(?! (?:${PEOPLE}) )`),
    stars: number("([345]) stars?"),
    month: month ?? nextMonth ?? thisMonth,
    dayOfMonth: dayOfMonth ?? number(`on the (\\d\\d?)(?! (?:${UNITS}|${PEOPLE}) )`),
    dayNumber: number("day (\\d\\d?)") ?? (find("first (?:day|night)") && 1),
    date: tomorrow ?? (find("(?:today|tonight|now|this night|this evening)") && today) ?? weekday,
  };
}
