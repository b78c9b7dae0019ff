// "Next Friday", "in two weeks": chrono-node reads these, a few words at a time.
import { createRequire } from "node:module";
import { addDays } from "../../../core/days.js";
import { after, before, firstBut, is, quote } from "../text/nearby.js";

// A locale is loaded when first needed, since most briefs have no such words.
const load = createRequire(import.meta.url);

function parseDay(first, last, today) {
  const [year, month, day] = today.split("-").map(Number);
  const chrono = load(`chrono-node/${first.sentence.language}`);
  const noon = new Date(year, month - 1, day, 12);
  const [result] = chrono.casual.parse(quote(first, last), noon, { forwardDate: true });
  if (!result) return null;
  const parts = ["year", "month", "day"].map((unit) => [unit, result.start.get(unit)]);
  return { first, last, isRelative: true, ...Object.fromEntries(parts) };
}

/** The day that relative words at this token mean. A weekday alone is left for the caller. */
export function relativeDayAt(token, today) {
  if (is(token, "relativeDay")) {
    const [year, month, day] = addDays(today, token.tags.relativeDay).split("-").map(Number);
    return { first: token, last: token, isRelative: true, year, month, day };
  }
  if (is(token, "fromToday") && is(token.next, "number") && is(token.next.next, "day", "week")) {
    return is(token.previous, "arrive", "depart") ? parseDay(token, token.next.next, today) : null;
  }
  if (!is(token, "weekday") || token.raw.length < 4) return null;
  const follower = firstBut(after(token, 3), "comma", "dayWord", "open");
  const namesDate = is(follower, "ordinal", "month", "pair", "numericDate");
  if (namesDate || (is(follower, "number") && !is(follower.next, "night", "day", "people")))
    return null;
  if (
    is(
      before(token, 2).find((word) => !is(word, "open")),
      "month",
      "year",
      "pair",
    )
  )
    return null;
  const point = { first: token, last: token, weekday: token.tags.weekday };
  const [first, last] = is(token.next, "coming") ? [token, token.next] : [token.previous, token];
  if (!is(first, "coming") && !is(last, "coming")) return point;
  return { ...point, ...parseDay(first, last, today) };
}
