// How one head count relates to the one before it.
import {
  after,
  anyIs,
  before,
  between,
  clauseAfter,
  clauseBefore,
  holds,
  is,
  isName,
  until,
} from "../../text/nearby.js";
import { isNamed } from "./headCounts.js";

export const saysTotal = ({ first, last, isTotal, kind }) =>
  isTotal ||
  (kind !== "unsure" &&
    (anyIs(until(before(first, 4), "number", "comma"), "total") ||
      anyIs(until(clauseAfter(last, 2), "number"), "total")));

/** "Of our 120 members, …" */
function isTakenFrom({ first }) {
  const [article, lead] = before(first, 3).filter((word) => !is(word, "total", "about"));
  return is(article, "our", "dayWord") && is(lead, "of", "outOfWhole") && !lead.previous;
}

/** "One of our clients", "two of the teachers". */
export const isFewOfMany = ({ figure, size }) => size < 5 && is(figure.next, "of", "someone");

/** "Our club has 300 members", "a firm with 250 staff". */
export function describesBody({ first, announced, kind }) {
  if (isTakenFrom({ first })) return true;
  return (
    !announced &&
    anyIs(before(first, 3), "possesses") &&
    (kind === "member" || anyIs(before(first, 8), "organisation"))
  );
}

export const isOwnedBody = (count) =>
  describesBody(count) && anyIs(before(count.first, 8), "organisation");

/** "12 of them play golf", "5 are vegan", "8 arrive a day early". */
export const describesPart = ({ last }) =>
  anyIs(
    until(clauseAfter(last, 10), "and", "number"),
    ...["interest", "diet", "mobility", "event", "dayTrip", "room", "roomWord", "sharing"],
    ...["extend", "earlier", "later", "age", "wish", "then"],
  );

/** The second count is those of the first who travel: "58 qualified, but only 46 have accepted". */
export function narrows(left, right) {
  if (right.size < 10 || right.size >= left.size) return false;

  if (
    isTakenFrom(left) &&
    holds(right.first.clause, "ofUs", "sold", "tripWord") &&
    !holds(right.first.clause, "room", "roomWord")
  )
    return true;
  if (describesPart(right)) return false;
  if (holds(right.first.clause, "maybe") || [left, right].some(({ kind }) => kind === "room"))
    return false;
  const lead = until(clauseBefore(right.figure, 5), "number");
  const isSameSort = !right.noun || right.kind === "people" || right.noun.key === left.noun?.key;
  if (anyIs(lead, "more", "plus", "alsoComing") || is(right.last.next?.next, "from")) return false;
  // "Your price is for 20, but we are 14."
  if (is(right.first, "weAre") && is(right.first.previous, "but")) return true;
  if (right.travels) return isSameSort || anyIs(lead, "including");
  if (isOwnedBody(left)) {
    return isSameSort && holds(right.first.clause, "tripWord", "ofUs", "only", "present", "place");
  }
  return isSameSort && anyIs(lead, "only", "expects", "sold");
}

/** A form lists adults and children on lines of their own. */
function areListed(left, right) {
  const { sentence } = right.first;
  const onNextLine =
    sentence.startsLine &&
    sentence.previous === left.last.sentence &&
    before(right.first, 3).length < 3;
  const addsLeaders = right.kind === "leader" && !saysTotal(left) && !holds(sentence, "including");
  const differs = left.noun?.key !== right.noun?.key && (left.kind !== "people" || addsLeaders);
  const alike = (left.kind === "room") === (right.kind === "room");
  return onNextLine && differs && alike && isNamed(left) && isNamed(right);
}

/** "8 couples and 4 singles", "10 twins plus a leader". */
function addsToRooms(left, right, isPlus) {
  if (left.kind === "room") return isPlus || ["child", "leader"].includes(right.kind);
  return left.kind === "couple" && right.noun?.tags.room === 1 && !is(right.last.next, "roomWord");
}

/** A word for everyone, such as "people", already counts most of those named after it. */
const isCountedIn = (left, right, gap) =>
  left.kind === "people" &&
  (right.kind === "unsure" ||
    (right.kind === "people" && gap.length < 2 && !is(gap[0], "and")) ||
    (anyIs(gap, "with") && (is(gap.at(-1), "dayWord") || right.isGuessed)));

/** "22 from London", "Thailand 60". */
const isFromSomewhere = ({ figure, last, noun }) =>
  is(last.next, "from") ||
  after(last, 2).some((word) => is(word, "inward") && isName(word.next)) ||
  (!noun && isName(figure.previous) && holds(figure.sentence, "people", "member"));

function addsUp(left, right, gap) {
  const isPlus = anyIs(gap.slice(-3), "plus", "alsoComing") && !anyIs(gap.slice(-2), "place");
  if ((left.kind === "room") !== (right.kind === "room")) return addsToRooms(left, right, isPlus);
  if (isPlus) return right.kind !== "bare" || gap.length < 3;
  if (anyIs(until(clauseAfter(right.last, 3), "including"), "alsoComing")) return true;
  const [link, owner] = after(right.last, 2);
  const isSent = is(link, "from")
    ? is(owner, "own", "dayWord") && !owner.next?.inDate
    : is(link, "of") && is(owner, "own");
  if (isSent && is(gap.at(-1), "and")) return true;
  if (isFromSomewhere(left) && isFromSomewhere(right)) return anyIs(gap, "and", "comma");
  if (gap.length === 1 && is(gap[0], "and") && left.size > 9 && right.kind === "leader")
    return true;
  if (right.kind === "bare" || left.kind === "bare" || is(right.first, "weAre")) return false;
  if (
    isCountedIn(left, right, gap) ||
    (left.kind === "unsure" && (right.kind === "people" || left.size * 3 < right.size))
  )
    return false;
  const endsList = gap.length < 7 && is(gap.at(-1), "and") && !anyIs(gap, "wish", "present");
  if (right.kind === "unsure" && gap.length > 2 && !endsList) return false;
  // "Three staff will take 23 pupils."
  const leads = gap.length < 3 && left.size * 2 < right.size && anyIs(gap, "escorts", "routeWord");
  return gap.length === 0 || leads || anyIs(gap, "and", "with", "comma", "slash");
}

/** "15 winners, each with a guest", "3 classes of 24, each with two teachers". */
function isForEach(left, right, gap) {
  if (left.kind === "room" || right.kind === "room") return false;
  if (left.factor) return anyIs([...gap.slice(1), ...after(right.last, 3)], "each", "per");
  const around = [...gap, ...after(right.last, 1), ...before(left.first, 3)];
  return right.size === 1 && anyIs(around, "each") && !anyIs(around, "maybe");
}

/** One of "adds", "each" and "within" (a breakdown), or null when the two stand apart. */
export function linkBetween(left, right) {
  if (
    left.isFormer !== right.isFormer ||
    narrows(left, right) ||
    is(right.first.previous, "leaves")
  )
    return null;
  const gap = between(left.last, right.first, 14);
  const isOfThem = is(right.figure.next, "including") && is(right.figure.next, "someone");
  if (!gap)
    return !isOfThem && ![left, right].some(isFewOfMany) && areListed(left, right) ? "adds" : null;
  const isIncluded = anyIs([gap.at(-1), ...clauseAfter(right.last, 2)], "included");
  if (isOfThem || isIncluded || anyIs(gap, "including")) return "within";
  if (isForEach(left, right, gap)) return "each";
  const lastIndex = (tag) => gap.findLastIndex((token) => is(token, tag));
  const explains =
    lastIndex("open") > lastIndex("close") || is(gap[0], "colon", "dash") || anyIs(gap, "thatIs");
  if (explains && !anyIs(gap.slice(-3), "plus", "alsoComing")) return "within";
  return addsUp(left, right, gap) ? "adds" : null;
}
