// What shows that a figure counts the group, when no noun says so.
import {
  after,
  anyIs,
  before,
  clauseAfter,
  firstBut,
  holds,
  is,
  until,
} from "../../text/nearby.js";
import { kindOf, KINDS } from "./nouns.js";

const PADDING = `slash about linkVerb colon open change correction total between`.split(/\s+/);

/** What announces a count: "Pax:", "group of", "we are", or the question on the line above. */
export function labelBefore(first) {
  const earlier = before(first, 8);
  const lead = earlier.find(
    (token) => is(token, "weAre") || !is(token, ...PADDING, "to", "times", "filler"),
  );
  if (is(lead, "groupOf", "countLabel", "weAre")) return lead;
  // The "/ pax" of "4* / pax 55" follows no price.
  if (is(lead, "perHead") && lead.key === "/" && !holds(first.clause, "money")) return lead;
  const labelled = anyIs(
    earlier.slice(0, 2),
    "colon",
    "times",
    "open",
    "dash",
    "linkVerb",
    "slash",
  );
  const isTaken = is(lead?.previous, "number") && !kindOf(lead.previous.previous);
  if (is(lead, "organisation") && is(earlier[0], "presentTense") && !is(earlier[0], "possesses"))
    return lead;
  if (kindOf(lead) && (labelled || lead === earlier[0]) && !isTaken) return lead;
  const colon = earlier.findIndex((token) => is(token, "colon"));
  if (colon >= 0 && earlier.slice(0, colon).every((token) => is(token, ...PADDING))) {
    return earlier.slice(colon).find((token) => is(token, "countLabel") || kindOf(token));
  }
  if (holds(first.clause, "change")) return earlier.find((token) => is(token, "countLabel"));
  const above = first.sentence.previous;
  if (lead || !above || holds(above, "number") || above.tokens.length > 9) return null;
  return above.tokens.find((token) => is(token, "countLabel", "people"));
}

/** "Aged 70", "day 12", "Nights: 14". */
export function labelsSomethingElse(figure, noun) {
  const [mark, label, earlier] = before(figure, 3);
  if (is(mark, "age", "dayNumber", "option", "roomWord")) return !is(label, "each");
  if (is(mark, "starSign", "tierLabel") && figure.tags.number <= 5 && !is(label, "number"))
    return !noun;
  const isOther =
    is(label, "roomWord", "night", "day", "age", "thing") && !is(earlier, "number", "room", "star");
  return !noun && is(mark, "colon", "dash") && isOther;
}

/** "39 seats sold" and "so 23 beds" count people, and "a coach with 45 seats" does not. */
export const standsForPeople = (first, last) =>
  is(last.next, "berth") &&
  (is(first.previous, "thatIs", "total", "sold", "ofUs") ||
    is(firstBut(after(last.next, 3), "linkVerb"), "sold", "ofUs"));

/** "24 quilters, so 25 with me". */
export const sumsUp = (first) =>
  (is(first.previous, "leaves") ||
    (is(first.previous, "open") &&
      is(first.next, "with") &&
      !is(first.next.next, "number", "unknown", "member", "spouses", "child")) ||
    (is(first.previous, "everyone") &&
      is(first.next, "arrive", "depart", "goHome", "verb", "ofUs")) ||
    (is(first.previous, "thatIs") &&
      (anyIs(before(first, 12), "number") || holds(first.sentence, "dropOut", "joined")))) &&
  !holds(first.clause, "money");

/** "An offsite for 36, …" has no noun, and little else that it could be counting. */
export function mayBeGroup(first, last) {
  const { sentence, clause } = first;
  const lead = firstBut(before(first, 3), "about");
  if (holds(clause, "countLabel") || (last.next?.key === "+" && is(last.next.next, "number")))
    return true;
  if (is(lead, "forWhom", "possesses") && !is(lead, "of") && !is(last.next, "unknown", "to"))
    return true;
  if (!holds(sentence, "place")) return false;
  const endsClause =
    clauseAfter(last, 3).length < 2 && !is(first.previous, "unknown", "to", "dayWord");
  return (
    (!lead && is(last.next, "forWhom", "to", "comma", "at")) ||
    (endsClause && holds(sentence, "month", "pair", "numericDate"))
  );
}

/** "41 including the conductor" counts what the conductor is one of. */
export const includesPeople = (trailer) =>
  is(trailer, "including") &&
  trailer.previous.tags.number > 9 &&
  anyIs(after(trailer, 4), ...KINDS, "self", "spouse");

export const isTotalled = (first) =>
  anyIs(until(before(first, 4), "number", "comma"), "total") &&
  !holds(first.clause, "money", "roomWord", "thing");
