// Finds every count of people: "24 guests", "party of 12", "Adults: 18", "9 couples", "5 twins".
import { amend } from "../../records.js";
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
import { amountAt } from "../../text/numbers.js";
import {
  includesPeople,
  isTotalled,
  labelBefore,
  labelsSomethingElse,
  mayBeGroup,
  standsForPeople,
  sumsUp,
} from "./labels.js";
import { kindOf, nounAfter } from "./nouns.js";
import { multiplied } from "./products.js";
import { roomsAt } from "./rooms.js";

export const isNamed = ({ kind }) => kind !== "bare" && kind !== "unsure";

/** The 30 in "six of the 30", which is passed over. */
function wholeAfter(part) {
  if (!is(part.next, "of", "outOfWhole")) return undefined;
  const whole = firstBut(after(part.next, 3), "dayWord", "our", "formerly");
  return whole?.tags.number > part.tags.number ? whole : undefined;
}

/** "A nurse" is one traveller, but "a guest" only in a list of them or when joining or leaving. */
function isCountedByArticle(article, noun) {
  if (is(noun, "leader", "couple", "child")) return true;
  const isListed = is(article.previous, "and", "plus");
  if (is(noun, "room")) return isListed && anyIs(before(article, 3), "room");
  if (noun !== article.next) return false;
  const isChanging =
    is(noun, "people") && holds(article.clause, "more", "dropOut", "joined", "lose");
  return isChanging || (isListed && kindOf(noun) && kindOf(article.previous.previous));
}

function countAt(first) {
  const isArticle = !is(first, "number");
  if (isArticle && !after(first, 4).some(kindOf)) return null;
  const { low, high, last: end } = isArticle ? { low: 1, high: 1, last: first } : amountAt(first);
  const last = (high < 10 && wholeAfter(end)) || end;
  if (high > 7 && standsForPeople(first, last)) {
    return { first, last: last.next, size: high, kind: "people", isTotal: true };
  }
  const rooms = roomsAt(first, last, high);
  if (rooms) return rooms;
  const { noun, isThing } = nounAfter(last);
  // With no punctuation, "group of 29 hotels 4*" runs on into the next field.
  const runsOn = is(last.next, "hotel") && anyIs(after(last, 6), "star") && labelBefore(first);
  if ((isThing && !runsOn) || labelsSomethingElse(first, noun)) return null;
  const figure = { first, last: noun ?? last, size: high, isRange: low !== high };
  if (isArticle) return noun && isCountedByArticle(first, noun) ? sized(figure, noun) : null;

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
  const isTotal =
    high > 9 &&
    sumsUp(first) &&
    (!noun ||
      (is(noun, "people") && !is(first.previous, "madeOf") && !anyIs(after(noun, 3), "number")));
  const announced =
    isTotal ||
    label ||
    is(trailer, "ofUs", "total") ||
    isTotalled(first) ||
    includesPeople(trailer);
  const count = amend(figure, { announced, isTotal, travels: is(verb, "ofUs") });
  // In "ADT 20 CHD 4" each noun comes before its figure.
  const ownsLabel =
    kindOf(label) && label === first.previous && !label.glued && is(noun?.next, "number");
  if (ownsLabel) return sized(amend(count, { first: label, last }), label);
  if (kindOf(noun)) return sized(count, noun);
  if (announced) {
    const whole = amend(count, { first: label?.sentence === first.sentence ? label : first });
    // "Eight company visits in all" is a total, but nothing says that it is one of people.
    if (noun && !label && !is(noun, "likelyPeople") && !count.travels)
      return amend(figure, { kind: "unsure" });
    return noun ? amend(whole, { kind: "member" }) : sized(whole, label);
  }
  if (is(noun, "likelyPeople")) return amend(count, { kind: "member", isGuessed: true });
  return amend(count, { kind: noun || (high > 9 && mayBeGroup(first, last)) ? "unsure" : "bare" });
}

function sized(count, noun) {
  const kind = kindOf(noun) ?? "people";
  const each = kind === "couple" ? (noun.tags.setOf ?? 2) : (noun?.tags.room ?? 1);
  return amend(count, { kind, noun, size: count.size * each });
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
    const isChange =
      holds(token.clause, "uncounted") ||
      (is(token.previous, "lose") && isNamed(count) && count.size < 10);
    // "From 30 to 38 people" reads as a range, whose upper end is the new number.
    const givenUp = !count.isRange && !isChange && isGivenUp(count.first);
    const figure = count.factor ? count.first : token;
    counts.push(amend(count, { figure, givenUp, isFormer: token.aside === "formerly" }));
  }
  return counts;
}
