// Rooms whose guests are spelt out: "13 rooms, all twin", "2 family rooms (2 adults 2 kids each)".
import { after, anyIs, firstBut, is, SPANS } from "../../text/nearby.js";

const LARGEST_ROOM = 8;
const BEFORE_GUESTS = ["open", "comma", "of", "forWhom", "with", "each", "capacity", "times"];
const AMONG_GUESTS = ["people", "member", "child", "and", "plus"];

/** `{ last, guests }` for the figures that follow a word for rooms. */
function guestsAfter(rooms) {
  const words = after(rooms, 10);
  const alike = words.slice(0, 4).find((word) => is(word, "room") && is(word.previous, "everyone"));
  if (alike) return { last: alike, guests: alike.tags.room };
  const start = words.findIndex((word) => !is(word, ...BEFORE_GUESTS));
  if (start < 0 || !is(words[start], "number")) return null;
  let [last, guests] = [words[start], words[start].tags.number];
  for (const word of words.slice(start + 1)) {
    if (is(word, "number") && is(word.next, "child")) guests += word.tags.number;
    else if (!is(word, ...AMONG_GUESTS)) break;
    if (!is(word, "and", "plus")) last = word;
  }
  const isForEach =
    (start === 0 && is(last, "people") && guests < 5) ||
    anyIs([...words.slice(0, start), ...after(last, 1)], "each", "per", "sharing") ||
    (is(words[0], "of", "forWhom", "capacity", "times") &&
      !is(last.next, ...SPANS, "thing", "star", "month", "room", "to"));
  return isForEach && guests <= LARGEST_ROOM && !is(words[start].next, "room")
    ? { last, guests }
    : null;
}

/** The head count of the rooms that this figure counts, or null. */
export function roomsAt(first, figure, size) {
  const rooms = firstBut(after(figure, 2), "describing", "unknown");
  const { last, guests } = (is(rooms, "roomWord") && guestsAfter(rooms)) || {};
  return last ? { first, last, size: size * guests, kind: "room" } : null;
}
