// The year and month in which a message's days are to be read.
import { addDays, weekdayOf } from "../../../../core/days.js";
import { after, before, firstBut, holds, is, tokensWith } from "../../text/nearby.js";
import { dayFrom } from "./calendar.js";

/** "This is for 2028", but not "if it goes well we will be back next year". */
const datesTheTrip = ({ sentence, clause, previous, next }) =>
  !holds(sentence, "maybe") &&
  !is(next, "linkVerb") &&
  (is(previous, "forWhom") ||
    sentence.tokens.length < 9 ||
    holds(clause, "tripWord", "journey", "month") ||
    sentence.tokens.some(({ inDate }) => inDate));

/** "Tuesday 20 April" names its own year, whatever other year the message speaks of. */
function isThisYearByWeekday({ first, from, to }, today) {
  const weekday = firstBut(before(first, 3), "comma", "dayWord")?.tags.weekday;
  const month = from.month ?? to?.month;
  if (weekday === undefined || !month || first.aside || holds(first.clause, "paperwork"))
    return false;
  const day = dayFrom({ day: from.day, month, year: Number(today.slice(0, 4)) }, today);
  return (!!to || holds(first.clause, "arrive")) && day > today && weekdayOf(day) === weekday;
}

/** "In March, from the 3rd to the 9th" and "for 2028" say apart what the days leave out. */
export function findSetting({ sentences, mentions, today }) {
  const loose = tokensWith(sentences, "year", "nextYear", "month", "nextMonth").filter(
    (token) => !token.aside && !token.inDate,
  );
  const nextYear = Number(today.slice(0, 4)) + 1;
  const years = loose.map(
    (token) => datesTheTrip(token) && (is(token, "nextYear") ? nextYear : token.tags.year),
  );
  const isNextYear =
    years.includes(nextYear) &&
    !years.includes(nextYear - 1) &&
    !mentions.some((mention) => isThisYearByWeekday(mention, today));
  const earliest = isNextYear ? `${nextYear}-01-01` : addDays(today, 1);
  const months = loose.filter(
    (token) =>
      is(token, "month", "nextMonth") &&
      token.raw !== "may" &&
      !is(token.previous, "title", "greeting"),
  );
  const monthToken =
    months.find((token) => after(token, 4).some(({ inDate }) => inDate)) ?? months[0];
  const yearToken = isNextYear ? loose[years.indexOf(nextYear)] : undefined;
  if (!monthToken) {
    // "Her birthday is on 12 March, so we arrive on the 9th."
    const { from } =
      mentions.find(({ first }) => !first.aside && holds(first.clause, "occasion")) ?? {};
    const occasion = from?.month && dayFrom(from, earliest);
    return {
      today,
      earliest,
      yearToken,
      occasion,
      monthStart: occasion ? addDays(occasion, -20) : earliest,
    };
  }
  const from = is(monthToken, "month") ? `${earliest.slice(0, 7)}-01` : earliest;
  return {
    today,
    earliest,
    monthToken,
    monthStart: dayFrom({ day: 1, month: monthToken.tags.month }, from),
  };
}
