// Counts that multiply: "2 coaches x 27 pax", "three classes of 24", "5 families, four people each".
import { amend } from "../../records.js";
import { after, anyIs, before, holds, is } from "../../text/nearby.js";

const MOST_SETS = 20;

/** A word such as "classes", or any plural in "two squads of 15". */
const namesSet = (token) =>
  is(token, "party", "vehicle") ||
  (is(token, "unknown") &&
    /s$/.test(token.key) &&
    is(token.previous, "number") &&
    is(token.next, "of"));

/** The count as it is, or times the number of sets before it, which is then its `factor`. */
export function multiplied(count) {
  if (!holds(count.first.sentence, "times", "each", "per", "of", "groupOf")) return count;
  const number = after(count.first, 3).find((token) => is(token, "number"));
  const figure = is(count.first, "number") ? count.first : (number ?? count.first);
  const earlier = before(figure, 8);
  const at = earlier.findIndex((token) => is(token, "number"));
  if (at < 1 || count.kind === "room" || earlier[at].inDate) return count;
  const factor = earlier[at].tags.number;
  const link = earlier.slice(0, at);
  const each = anyIs([...after(count.last, 2), ...link], "each") || is(count.last.next, "per");

  const isProduct =
    (at < 5 && anyIs(link, "times") && !anyIs(link, "comma", "room", "night")) ||
    (link.slice(-3).some(namesSet) &&
      (each ||
        (anyIs(link.slice(0, 2), "of", "groupOf") && !anyIs(link, "total", "forWhom", "comma"))));
  if (!isProduct || factor > MOST_SETS) return count;
  const kind = count.kind === "member" || count.kind === "child" ? count.kind : "people";
  return amend(count, {
    first: earlier[at],
    size: count.size * factor,
    kind,
    announced: true,
    factor,
  });
}
