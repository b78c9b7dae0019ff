// Adds head counts up into parties: "18 adults, 7 children and their teacher" is one party of 26.
import {
  after,
  anyIs,
  before,
  between,
  clauseAfter,
  firstBut,
  holds,
  is,
  until,
} from "../text/nearby.js";
import { findHeadCounts, isNamed } from "./headCounts.js";
import { changeOf } from "./paxChanges.js";
import { endsWithStranger, headsOf, personsAfter, personsBefore, personsFrom } from "./persons.js";

const MOST_COUNTS = 400;

const saysTotal = ({ first, last, isTotal }) =>
  isTotal ||
  anyIs(until(before(first, 4), "number", "comma"), "total") ||
  anyIs(until(clauseAfter(last, 2), "number"), "total");

/** A form lists adults and children on lines of their own. */
function areListed(left, right) {
  const { sentence } = right.first;
  const onNextLine =
    sentence.startsLine &&
    sentence.previous === left.last.sentence &&
    before(right.first, 3).length < 3;
  const differs =
    left.noun?.key !== right.noun?.key &&
    (left.kind !== "people" ||
      (right.kind === "leader" && !saysTotal(left) && !holds(sentence, "including")));
  const alike = (left.kind === "room") === (right.kind === "room");
  return onNextLine && differs && alike && isNamed(left) && isNamed(right);
}

function addsUp(left, right, gap) {
  const isPlus = anyIs(gap.slice(-3), "plus", "alsoComing");
  if ((left.kind === "room") !== (right.kind === "room")) {
    const guestsAlone =
      left.kind === "couple" && right.noun?.tags.room === 1 && !is(right.last.next, "roomWord");
    return (
      guestsAlone || (left.kind === "room" && (isPlus || ["child", "leader"].includes(right.kind)))
    );
  }
  if (isPlus) return isNamed(right) || gap.length < 3;
  if (is(left.last.next, "from") && is(right.last.next, "from")) return anyIs(gap, "and", "comma");
  // "We are 41 with the teachers" and "41 people with 3 wheelchair users" count them already.
  if (
    left.kind === "people" &&
    anyIs(gap, "with") &&
    (is(gap.at(-1), "dayWord") || right.isGuessed || right.kind === "unsure")
  )
    return false;
  if (left.kind === "unsure" && left.size < 6 && right.kind === "people") return false;
  if (right.kind === "bare" || left.kind === "bare" || is(right.first, "weAre")) return false;
  const endsList = gap.length < 7 && is(gap.at(-1), "and") && !anyIs(gap, "wish", "present");
  if (right.kind === "unsure" && ((gap.length > 2 && !endsList) || left.kind === "people"))
    return false;
  if (left.kind === "people" && right.kind === "people" && gap.length < 2) return false;
  // "We have 140 members, 32 are signed up" goes from the whole to its part.
  const narrows = right.travels || anyIs(gap, "present", "only");
  if (narrows && right.kind === "people" && anyIs(before(left.first, 3), "possesses")) return false;
  return gap.length === 0 || anyIs(gap, "and", "with", "comma", "slash");
}

/** "Of our 120 members, 34 have signed up". */
export const isWholeOf = ({ first }) =>
  is(first.previous, "our", "dayWord") &&
  is(first.previous.previous, "of", "outOfWhole") &&
  first.previous.previous.placeInClause < 2 &&
  !is(first.previous.previous.previous, "unknown", "number");

/** How a count relates to the one before it: "adds", "each", "within" (a breakdown) or null. */
function linkBetween(left, right) {
  const gap = between(left.last, right.first, 14);
  if (left.isFormer !== right.isFormer) return null;
  if (!gap) return areListed(left, right) ? "adds" : null;
  if (anyIs(gap, "including") || anyIs(clauseAfter(right.last, 2), "included")) return "within";
  if (isWholeOf(left)) return null;
  const eachBrings = anyIs([...gap, ...after(right.last, 1), ...before(left.first, 3)], "each");
  if (left.factor && anyIs([...gap.slice(1), right.last.next], "each", "per")) return "each";
  if (
    eachBrings &&
    right.size === 1 &&
    !left.factor &&
    right.kind !== "room" &&
    left.kind !== "room"
  )
    return "each";
  const lastIndex = (tag) => gap.findLastIndex((token) => is(token, tag));
  const explains =
    lastIndex("open") > lastIndex("close") || is(gap[0], "colon", "dash") || anyIs(gap, "thatIs");
  if (explains && !anyIs(gap.slice(-3), "plus", "alsoComing")) return "within";
  return addsUp(left, right, gap) ? "adds" : null;
}

/** "Me plus 19 clients", "the bride, the groom and 21 guests", "Ann and Jo will escort 14". */
function namedBefore({ first }) {
  const earlier = before(first, 10);
  if (is(earlier[0], "escorts")) {
    const subject = until(earlier, "comma", "pause");
    return anyIs(subject, "number") ? 0 : anyIs(subject, "and") ? 2 : 1;
  }
  const besides = earlier.find((token) => is(token, "besides"));
  if (besides) return headsOf(personsFrom(besides.next, first));
  const link = firstBut(earlier, "our", "about");
  const isListed =
    is(link, "plus", "and", "with") || (is(link, "comma") && is(link.previous, "self", "spouse"));
  return isListed ? headsOf(personsBefore(link)) : 0;
}

/** "30 students and their teacher", "20 staff with partners". */
function namedAfter({ last, size, kind, next }) {
  const tail = until(after(last, 14), "including", "number").filter(
    (token) => token.sentence !== next?.first.sentence || token.start < next.first.start,
  );
  const bringsOne = tail.slice(0, 8).some((token, index) => {
    const lead = tail.slice(Math.max(index - 3, 0), index);
    const link = lead.findLast(
      (word) => !is(word, "our", "dayWord", "unknown", "one", "describing"),
    );
    const brought = is(link, "plus", "and", "with", "alsoComing", "each");
    return (
      (is(token, "bringsOne") || (brought && is(token, "spouses"))) && !anyIs(lead, "maybe", "not")
    );
  });
  const rest = bringsOne
    ? tail.slice(tail.findLastIndex((token) => is(token, "bringsOne", "spouses")) + 1)
    : tail;
  if (["member", "couple", "child", "leader"].includes(kind) && endsWithStranger(tail)) return 1;
  return (bringsOne ? size : 0) + headsOf(personsAfter(rest, next?.first));
}

/** From 3, a sure count of people, down to 0, a figure that nothing ties to the trip. */
function strengthOf([head, ...rest]) {
  const isOfTrip = holds(
    head.first.sentence,
    "place",
    "month",
    "pair",
    "numericDate",
    "tripWord",
    "countLabel",
  );
  const isSure = [head, ...rest].some(({ announced, kind }) => announced || kind === "people");
  if (head.kind === "room" || (!isSure && head.isGuessed && rest.length === 0))
    return isOfTrip ? 2.5 : 1.5;
  if (isSure || isNamed(head) || (rest.length > 0 && head.size > 5)) return 3;
  if (head.kind !== "unsure") return 0;
  return isOfTrip ? 2 : head.first === head.last || head.first.sentence.tokens.length < 8 ? 1 : 0;
}

function toParty({ counts, inBreakdown }) {
  const [head, ...rest] = counts;
  const whole = headsOf(counts);
  // "42 people, 36 students and 6 teachers" says the same thing twice.
  const repeats = rest.length > 1 && [head, rest.at(-1)].some(({ size }) => size * 2 === whole);
  const stated = counts.findLast(saysTotal);
  const isFinal = stated && (stated !== head || rest.length === 0 || stated.size === headsOf(rest));
  const isClosed = repeats || (isFinal && rest.length > 0);
  const followers = counts
    .slice(0, inBreakdown ? -1 : undefined)
    .reduce((heads, count) => heads + namedAfter(count), 0);
  const others = isClosed || head.change ? 0 : namedBefore(head) + followers;
  const size = (isFinal ? stated.size : repeats ? whole / 2 : whole) + others;
  const { last } = counts.findLast(
    (count) => count.last.sentence.source === head.first.sentence.source,
  );
  return {
    ...head,
    last,
    counts,
    size,
    isFinal,
    hasPersons: others > 0,
    strength: strengthOf(counts),
  };
}

/** Guides, drivers and coaches are ours to hire, unless they are listed among the travellers. */
function isHired(count, previous) {
  const isListed =
    previous &&
    (previous.kind !== "people" ||
      (is(count.first, "number") &&
        !is(count.noun, "vehicle") &&
        !is(count.first.previous, "with", "comma"))) &&
    between(previous.last, count.first, 1);
  return is(count.noun, "hired") && !isListed && !anyIs(before(count.first, 2), "plus");
}

/** No brief holds more, and a pasted table of figures should not cost more to read. */
function firstCounts(sentences) {
  const counts = [];
  for (const sentence of sentences) {
    if (counts.length < MOST_COUNTS) counts.push(...findHeadCounts(sentence));
  }
  return counts;
}

function place(count, previous, groups) {
  const group = groups.at(-1);
  const isRooming =
    count.kind === "room" &&
    groups.findLast(
      ({ counts: [head] }) => head.kind === "room" && head.first.sentence === count.first.sentence,
    );
  if (isRooming && !anyIs(before(count.first, 3), "or", "including"))
    return isRooming.counts.push(count);
  const link = previous && !count.change && linkBetween(previous, count);
  if (!link) return groups.push({ counts: [count], parts: [] });
  if (link === "each")
    return group.counts.push({ ...count, size: count.size * (previous.factor ?? previous.size) });
  // "400 employees, of whom 60 will travel".
  const isOfBody =
    link === "within" &&
    anyIs(before(previous.first, 5), "organisation") &&
    is(count.first.previous, "including") &&
    !isNamed(count) &&
    holds(count.first.clause, "forWhom", "tripWord");
  if (isOfBody) return groups.splice(-1, 1, { counts: [{ ...count, kind: "people" }], parts: [] });
  if (link === "within" && count.travels && count.size > 9)
    return groups.splice(-1, 1, { counts: [count], parts: [] });
  const gap = between(previous.last, count.first) ?? [];
  const fits = headsOf(group.parts) + count.size <= headsOf(group.counts);
  const isPart = fits && (link === "within" || (group.inBreakdown && !anyIs(gap, "close")));
  const isAdded = link === "adds" && (!group.inBreakdown || anyIs(gap, "close", "plus"));
  group.inBreakdown = isPart;
  if (isPart) return group.parts.push(count);
  return isAdded ? group.counts.push(count) : groups.push({ counts: [count], parts: [] });
}

/** Each is a head count with the `size` of all its `counts`, a `strength` and perhaps a `change`. */
export function findParties(sentences) {
  const groups = [];
  let previous = null;
  for (const found of firstCounts(sentences)) {
    if (found.givenUp || isHired(found, previous)) continue;
    const count = { ...found, change: saysTotal(found) ? 0 : changeOf(found) };
    if (previous) previous.next = count;
    place(count, previous, groups);
    previous = count;
  }
  return groups.map(toParty);
}
