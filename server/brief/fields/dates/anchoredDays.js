// Days counted from another date: "the day before", "two days after", "on the Tuesday after".
import { amend } from "../../records.js";
import { anyIs, before, clauseBefore, is, SPANS, tokensWith, until } from "../../text/nearby.js";

/** `{ first, days }` or `{ first, weekday, days }`, where a weekday is sought in that direction. */
function offsetAt(cue) {
  if (is(cue, "dayBefore", "dayAfter")) return { first: cue, days: is(cue, "dayAfter") ? 1 : -1 };
  const sign = is(cue, "afterThat") ? 1 : -1;
  const unit = cue.previous;
  if (is(unit, "weekday")) return { first: unit, days: sign, weekday: unit.tags.weekday };
  const count = is(unit, "day") && unit.previous;
  return is(count, "number", "one")
    ? { first: count, days: sign * (count.tags.number ?? 1) }
    : null;
}

/** The group travels then, and not the writer or a leader who goes ahead of it. */
function isGroupTravelling(first) {
  const earlier = clauseBefore(first, 12);
  return (
    anyIs(until(earlier.slice(0, 5), "and"), "arrive", "depart", "goHome") &&
    !anyIs(earlier, "self", "leader", "someone", "maybe", "paperwork")
  );
}

/** "4 nights in Hue, and home the morning after" counts from the stay, and not from a date. */
function followsStay(first) {
  const nearest = before(first).find(
    (token) => token.inDate || (is(token, ...SPANS) && token.previous?.tags.number > 1),
  );
  return is(first, "dayAfter") && !!nearest && !nearest.inDate;
}

/** The mentions, in order, with those that count from the last full date before them. */
export function withAnchoredDays(sentences, mentions) {
  let all = mentions;
  for (const cue of tokensWith(sentences, "dayBefore", "dayAfter", "beforeThat", "afterThat").slice(
    0,
    20,
  )) {
    const offset = offsetAt(cue);
    if (!offset || cue.next?.inDate || !isGroupTravelling(offset.first)) continue;
    const precedes = ({ last }) =>
      last.sentence === cue.sentence
        ? last.end <= offset.first.start
        : last.sentence === cue.sentence.previous;
    const anchor = mentions.findLast(
      (mention) => precedes(mention) && (mention.from.month || mention.to?.month),
    );
    if (!anchor || followsStay(offset.first)) continue;
    const edge = offset.days > 0 ? amend(anchor.from, anchor.to) : amend(anchor.to, anchor.from);
    const { first } = offset;
    [first, first.next, cue].forEach((token) => token?.start <= cue.start && (token.inDate = true));
    all = all.filter((mention) => mention.first !== first);
    all = all.toSpliced(all.findLastIndex(precedes) + 1, 0, {
      first,
      last: cue,
      from: amend(edge, { offset }),
    });
  }
  return all;
}
