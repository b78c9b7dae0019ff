// Finds every count of people: "24 guests", "party of 12", "Adults: 18", "9 couples", "5 twins".
import { isGivenUp } from "../../text/context.js";
import {
  after,
  anyIs,
  before,
  clauseAfter,
  firstBut,
  holds,
  is,
  tokensWith,
  until,
} from "../../text/nearby.js";
import { amountAt, SPANS } from "../../text/numbers.js";
import { multiplied } from "./products.js";
import { roomsAt } from "./rooms.js";

const KINDS = ["couple", "leader", "child", "people", "member", "room"];
const NOT_PEOPLE = ["thing", "month", "star", "roomWord", "currency", "vehicle", ...SPANS];
const PADDING = `slash about linkVerb colon open change correction total between`.split(/\s+/);

const ENDS_NOUN = `deadline coming verb number place and or to with at from filler linkVerb
  contrast because plus times ofUs total dayWord not maybe present including
  insteadOf arrive depart dropOut joined per each hotel weekday correction
  alsoComing`.split(/\s+/);

const kindOf = (token) => KINDS.find((kind) => is(token, kind));

export const isNamed = ({ kind }) => kind !== "bare" && kind !== "unsure";

/** The noun after a number, passing over a few describing words: "24 very keen retired golfers". */
function nounAfter(last) {
  let noun = null;
  let guess = null;
  for (const token of after(last, 5)) {
    if (kindOf(token)) noun = token;
    else if (noun) break;
    else if (is(token, "roomWord") && is(token.next, "room")) continue;
    else if (is(token, ...NOT_PEOPLE)) return guess ? { noun: guess } : { isThing: true };
    else if (is(token, "diet")) return { isThing: true };
    else if (token.key === "+" && token.glued && !is(token.next, "number")) continue;
    else if (
      token.shape === "word" &&
      (is(token, "of", "our", "more") || !is(token, ...ENDS_NOUN))
    ) {
      const isPlural = is(token, "likelyPeople") || (is(token, "unknown") && /s$/.test(token.key));
      const isOne = is(token, "likelyPerson") && last.tags.number === 1;
      if ((isPlural || isOne) && !is(guess, "likelyPeople")) guess = token;
      if (guess && is(token, "of")) break;
    } else if (token.key !== "-" || !token.glued) break;
    if (noun && (noun.key.endsWith("s") || is(noun, "room"))) break;
  }
  return { noun: noun ?? guess };
}

/** What announces a count: "Pax:", "group of", "we are", or the question on the line above. */
function labelBefore(first) {
  const earlier = before(first, 8);
  const lead = earlier.find(
    (token) => is(token, "weAre") || !is(token, ...PADDING, "to", "times", "filler"),
  );
  if (is(lead, "groupOf", "countLabel", "weAre")) return lead;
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

/** "39 seats sold" and "so 23 beds" count people, and "a coach with 45 seats" does not. */
const standsForPeople = (first, last) =>
  is(last.next, "berth") &&
  (is(first.previous, "thatIs", "total", "sold", "ofUs") ||
    is(firstBut(after(last.next, 3), "linkVerb"), "sold", "ofUs"));

/** "24 quilters, so 25 with me". */
const sumsUp = (first) =>
  (is(first.previous, "leaves") ||
    (is(first.previous, "everyone") &&
      is(first.next, "arrive", "depart", "goHome", "verb", "ofUs")) ||
    (is(first.previous, "thatIs") &&
      (anyIs(before(first, 12), "number") || holds(first.sentence, "dropOut", "joined")))) &&
  !holds(first.clause, "money");

/** "An offsite for 36, …" has no noun, and little else that it could be counting. */
function mayBeGroup(first, last) {
  const { sentence, clause } = first;
  const lead = firstBut(before(first, 3), "about");
  if (holds(clause, "countLabel")) return true;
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
const includesPeople = (trailer) =>
  is(trailer, "including") &&
  trailer.previous.tags.number > 9 &&
  anyIs(after(trailer, 4), ...KINDS, "self", "spouse");

/** The 30 in "six of the 30", which is passed over. */
function wholeAfter(part) {
  if (!is(part.next, "of", "outOfWhole")) return undefined;
  const whole = firstBut(after(part.next, 3), "dayWord", "our", "formerly");
  return whole?.tags.number > part.tags.number ? whole : undefined;
}

function countAt(first) {
  const isArticle = !is(first, "number");
  const { low, high, last: end } = isArticle ? { low: 1, high: 1, last: first } : amountAt(first);
  const last = (high < 10 && wholeAfter(end)) || end;
  if (high > 7 && standsForPeople(first, last)) {
    return { first, last: last.next, size: high, kind: "people", isTotal: true };
  }
  const rooms = roomsAt(first, last, high);
  if (rooms) return rooms;
  const { noun, isThing } = nounAfter(last);
  const isLabelled = is(first.previous, "age", "dayNumber", "option", "roomWord");
  if (isThing || (isLabelled && !is(first.previous.previous, "each"))) return null;
  const figure = { first, last: noun ?? last, size: high, isRange: low !== high };
  if (isArticle) {
    const isChanging =
      holds(first.clause, "more", "dropOut", "joined", "lose") && noun === first.next;
    const isListed =
      is(first.previous, "and", "plus") && noun === first.next && kindOf(first.previous.previous);
    const isRooming = is(first.previous, "and", "plus") && anyIs(before(first, 3), "room");
    const kinds = [
      "leader",
      "couple",
      "child",
      (isChanging || isListed) && "people",
      isListed && "member",
      isRooming && "room",
    ];
    return is(noun, ...kinds) ? sized(figure, noun) : null;
  }

  const label = labelBefore(first);
  const trailer = firstBut(
    after(figure.last, 3),
    "comma",
    "linkVerb",
    "correction",
    "firmly",
    "orSo",
    "wish",
  );
  const verb = is(trailer, "including") ? firstBut(after(trailer, 2), "linkVerb") : trailer;
  const isTotal = !noun && high > 9 && sumsUp(first);
  const announced =
    isTotal ||
    label ||
    is(trailer, "ofUs", "total") ||
    isTotalled(first) ||
    includesPeople(trailer);
  const count = { ...figure, announced, isTotal, travels: is(verb, "ofUs") };
  // In "ADT 20 CHD 4" each noun comes before its figure.
  const ownsLabel =
    kindOf(label) && label === first.previous && !label.glued && is(noun?.next, "number");
  if (ownsLabel) return sized({ ...count, first: label, last }, label);
  if (kindOf(noun)) return sized(count, noun);
  if (announced) {
    const whole = { ...count, first: label?.sentence === first.sentence ? label : first };
    // "Eight company visits in all" is a total, but nothing says that it is one of people.
    if (noun && !label && !is(noun, "likelyPeople") && !count.travels)
      return { ...figure, kind: "unsure" };
    return noun ? { ...whole, kind: "member" } : sized(whole, label);
  }
  if (is(noun, "likelyPeople")) return { ...count, kind: "member", isGuessed: true };
  return { ...count, kind: noun || (high > 9 && mayBeGroup(first, last)) ? "unsure" : "bare" };
}

const isTotalled = (first) =>
  anyIs(until(before(first, 4), "number", "comma"), "total") &&
  !holds(first.clause, "money", "roomWord", "thing");

function sized(count, noun) {
  const kind = kindOf(noun) ?? "people";
  const each = kind === "couple" ? (noun.tags.setOf ?? 2) : (noun?.tags.room ?? 1);
  return { ...count, kind, noun, size: count.size * each };
}

/** A room for 200, 2 guests per room, the 5 of them who are vegan: not the size of the group. */
function isSomethingElse({ first, last, kind, announced, factor }) {
  if (factor) return false;
  const earlier = until(before(first, 5), "comma", "number", "pause");
  const later = until(clauseAfter(last, 6), "number", "and", "plus");
  if (anyIs(after(first, 2), "local") && first !== last) return true;
  if (
    anyIs(until(earlier, "contrast"), "capacity") ||
    anyIs(until(earlier, "contrast", "forWhom"), "per") ||
    is(last.next, "per", "orMore")
  )
    return true;
  if (kind === "room") return false;
  const perRoom =
    first.tags.number <= 4 &&
    (anyIs(later, "sharing") ||
      (kind === "people" && anyIs(before(first, 4), "each", "room", "roomWord")));
  if (perRoom) return true;
  return !announced && anyIs(later.slice(0, 4), "diet", "mobility", "staysHome");
}

/** Each is `{ first, last, size, kind, announced }`; `kind` is "bare" when no noun says what. */
export function findHeadCounts(sentence) {
  const counts = [];
  for (const token of tokensWith(sentence, "number", "one", "another")) {
    if (
      token.start < counts.at(-1)?.last.end ||
      (token.aside && token.aside !== "absence" && token.aside !== "formerly") ||
      token.inDate
    )
      continue;
    const found = countAt(token);
    const count = found && multiplied(found);
    if (!count || isSomethingElse(count)) continue;
    if (count.first === counts.at(-1)?.figure) counts.pop();
    // "From 30 to 38 people" reads as a range, whose upper end is the new number.
    const givenUp = !count.isRange && !holds(token.clause, "uncounted") && isGivenUp(count.first);
    const figure = count.factor ? count.first : token;
    counts.push({ ...count, figure, givenUp, isFormer: token.aside === "formerly" });
  }
  return counts;
}
