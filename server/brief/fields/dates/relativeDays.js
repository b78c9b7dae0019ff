// "Next Friday", "in two weeks": chrono-node reads these, a few words at a time.
import { createRequire } from "node:module";
import { addDays } from "../../../../core/days.js";
import { after, anyIs, before, firstBut, hasTag, is, quote } from "../../text/nearby.js";
import { dayFrom, monthsLater } from "./calendar.js";

// A locale is loaded when first needed, since most briefs have no such words.
const load = createRequire(import.meta.url);

const mayBeRelative = hasTag("relativeDay", "fromNow", "fromToday", "weekday");

function pointOn(date, first, last) {
  const [year, month, day] = date.split("-").map(Number);
  return { first, last, isRelative: true, year, month, day };
}

function parseDay(first, last, today) {
  const [year, month, day] = today.split("-").map(Number);
  const chrono = load(`chrono-node/${first.sentence.language}`);
  const noon = new Date(year, month - 1, day, 12);
  const [result] = chrono.casual.parse(quote(first, last), noon, { forwardDate: true });
  if (!result) return null;
  return pointOn(
    ["year", "month", "day"].map((unit) => result.start.get(unit)).join("-"),
    first,
    last,
  );
}

/** "The first Monday in March", "the last Saturday of October". */
function weekdayOfMonth(token, today) {
  const { previous: first, tags } = token;
  const last = firstBut(after(token, 2), "of", "at");
  const rank = first?.tags.ordinal ?? first?.tags.rank;
  if (!is(last, "month") || !(rank <= 4 || is(first, "lastOne"))) return null;
  const monthStart = dayFrom({ day: 1, month: last.tags.month, year: last.next?.tags.year }, today);
  const from = monthStart && (rank ? monthStart : monthsLater(monthStart, 1));
  if (!from) return null;
  const weekBefore = addDays(from, (rank ? rank - 1 : -1) * 7 - 1);
  return pointOn(dayFrom({ weekday: tags.weekday }, weekBefore), first, last);
}

/** "22 April, Thursday to …", but not "22 April, Thursday departure". */
function followsItsDate(weekday) {
  const isOwnClause = is(weekday.previous, "comma") && is(weekday.next, "depart", "goHome");
  const last = firstBut(before(weekday, 2), "open", "comma");
  return (
    !isOwnClause &&
    (is(last, "month", "year", "pair", "numericDate") ||
      (is(last, "number", "ordinal") && is(last.previous, "month")))
  );
}

/** The day that relative words at this token mean. A weekday alone is left for the caller. */
export function relativeDayAt(token, today) {
  if (!mayBeRelative(token.sentence)) return null;
  if (is(token, "relativeDay"))
    return pointOn(addDays(today, token.tags.relativeDay), token, token);
  const [unit, since] = after(token, 2);
  if (is(token, "number", "one") && is(unit, "day", "week") && is(since, "fromNow")) {
    const days = (token.tags.number ?? 1) * (is(unit, "week") ? 7 : 1);
    return days < 100 ? pointOn(addDays(today, days), token, since) : null;
  }
  if (is(token, "fromToday") && is(token.next, "number") && is(token.next.next, "day", "week")) {
    return is(token.previous, "arrive", "depart") ? parseDay(token, token.next.next, today) : null;
  }
  if (
    !is(token, "weekday") ||
    (token.end - token.start < 4 && !is(token.previous, "following", "weekAfter"))
  )
    return null;
  const ofMonth = weekdayOfMonth(token, today);
  if (ofMonth || anyIs(after(token, 2), "nextWeek")) return ofMonth;
  const follower = firstBut(after(token, 3), "comma", "dayWord", "open");
  const namesDate = is(follower, "ordinal", "month", "pair", "numericDate");
  if (namesDate || (is(follower, "number") && !is(follower.next, "night", "day", "people")))
    return null;
  if (followsItsDate(token)) return null;
  const point = { first: token, last: token, weekday: token.tags.weekday };
  const cue = [token.previous, token.next].find((word) => is(word, "coming", "weekAfter"));
  if (!cue) return point;
  const [first, last] = cue === token.next ? [token, cue] : [cue, token];
  const sunday = dayFrom({ weekday: 0 }, addDays(today, -1));
  const coming = dayFrom(point, is(cue, "weekAfter") ? sunday : today);
  // chrono-node takes the figure in "thứ 6 tuần sau" for a number of weeks.
  const parsed =
    is(cue, "weekAfter") && token.sentence.language !== "vi" && parseDay(first, last, today);
  return parsed || pointOn(coming, first, last);
}
