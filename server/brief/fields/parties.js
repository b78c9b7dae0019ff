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
import { findHeadCounts } from "./headCounts.js";

const MOST_COUNTS = 400;

const sum = (counts) => counts.reduce((total, { size }) => total + size, 0);

export const isNamed = ({ kind }) => kind !== "bare" && kind !== "unsure";

const saysTotal = ({ first, last, isTotal }) =>
  isTotal ||
  anyIs(until(before(first, 4), "number", "comma"), "total") ||
  anyIs(until(clauseAfter(last, 2), "number"), "total");

/** 1 for "2 more signed up", -1 for "3 have dropped out", 0 for a plain count. */
function changeOf(count) {
  const { first, last, isRange, kind } = count;
  const isPlain = isRange || kind === "room" || !is(first, "number", "one") || saysTotal(count);
  if (isPlain || is(first.previous, "to")) return 0;
  const earlier = until(before(first, 2), "number", "comma");
  const later = until(clauseAfter(first, 8), "number");
  if (anyIs(later, "dropOut") || anyIs(earlier, "lose")) return -1;
  const countsPeople =
    isNamed(count) || (kind === "bare" && !is(last.next, "unknown", "interest", "event", "spare"));
  // Where one word means both "more" and "plus", what follows it tells which.
  const isMore = (token) =>
    is(token, "more") &&
    !(is(token, "plus") && is(token.next, "number", "dayWord", "one", "our", "self", "leader"));
  const isAdded = anyIs(earlier, "more", "add") && !anyIs(earlier, "plus");
  const hasJoined = anyIs(later, "joined") && count.size < 10;
  return later.slice(0, 3).some(isMore) || (countsPeople && isAdded) || hasJoined ? 1 : 0;
}

/** A form lists adults and children on lines of their own. */
function areListed(left, right) {
  const { sentence } = right.first;
  const onNextLine =
    sentence.startsLine &&
    sentence.previous === left.last.sentence &&
    before(right.first, 3).length < 3;
  const differs = left.noun?.key !== right.noun?.key && left.kind !== "people";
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
  if (right.kind === "bare" || left.kind === "bare" || is(right.first, "weAre")) return false;
  if (right.kind === "unsure" && (gap.length > 2 || left.kind === "people")) return false;
  if (left.kind === "people" && right.kind === "people" && gap.length < 2) return false;
  return gap.length === 0 || anyIs(gap, "and", "with", "comma", "slash");
}

/** How a count relates to the one before it: "adds", "each", "within" (a breakdown) or null. */
function linkBetween(left, right) {
  const gap = between(left.last, right.first, 14);
  if (!gap) return areListed(left, right) ? "adds" : null;
  if (anyIs(gap, "including") || anyIs(clauseAfter(right.last, 2), "included")) return "within";
  const eachBrings = anyIs([...gap, ...after(right.last, 1), ...before(left.first, 3)], "each");
  if (eachBrings && right.size === 1 && right.kind !== "room" && left.kind !== "room")
    return "each";
  const lastIndex = (tag) => gap.findLastIndex((token) => is(token, tag));
  const explains =
    lastIndex("open") > lastIndex("close") || is(gap[0], "colon", "dash") || anyIs(gap, "thatIs");
  if (explains && !anyIs(gap.slice(-3), "plus", "alsoComing")) return "within";
  return addsUp(left, right, gap) ? "adds" : null;
}

const isOnePerson = (token) =>
  is(token, "self") || (is(token, "leader") && !is(token, "hired") && !token.key.endsWith("s"));
const headsIn = (tokens) => tokens.reduce((heads, token) => heads + (token.tags.self ?? 1), 0);

/** "Me plus 19 clients", "the bride, the groom and 21 guests", "Ann and Jo will escort 14". */
function namedBefore({ first }) {
  const earlier = before(first, 10);
  if (is(earlier[0], "escorts")) {
    const subject = until(earlier, "comma", "pause");
    return anyIs(subject, "number") ? 0 : anyIs(subject, "and") ? 2 : 1;
  }
  if (!is(firstBut(earlier, "our"), "plus", "and", "with")) return 0;
  const isLink = (token) => is(token, "plus", "and", "with", "comma", "dayWord", "our", "spouse");
  const stop = earlier.findIndex((token) => !isLink(token) && !isOnePerson(token));
  const list = stop < 0 ? earlier : earlier.slice(0, stop);
  return headsIn(list.filter((token) => isOnePerson(token) || is(token, "spouse")));
}

/** In "30 guests and I am sure of it" the person begins a statement, and is not one more. */
function isAddedBy(link, { next }) {
  if (is(link, "plus", "alsoComing")) return true;
  if (is(link, "comma")) return is(next, "and");
  return (
    is(link, "and") &&
    (is(next, "of") || !is(next, "linkVerb", "present", "verb", "not", "apostrophe", "unknown"))
  );
}

/** "30 students and their teacher", "20 staff with partners". */
function namedAfter({ last, size }) {
  const tail = until(after(last, 14), "including", "number");
  return tail.reduce((heads, token, index) => {
    const lead = tail.slice(Math.max(index - 3, 0), index);
    const link = lead.findLast(
      (word) => !is(word, "our", "dayWord", "unknown", "one", "describing"),
    );
    const brought = is(link, "plus", "and", "with", "alsoComing", "each");
    const bringsOne = is(token, "bringsOne") || (brought && is(token, "spouses"));
    if (bringsOne && index < 7 && !anyIs(lead, "maybe")) return heads + size;
    const isOne = isOnePerson(token) || is(token, "spouse");
    const counts = isOne && isAddedBy(link, token) && !anyIs(after(token, 2), "included");
    return counts ? heads + headsIn([token]) : heads;
  }, 0);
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
  const whole = sum(counts);
  // "42 people, 36 students and 6 teachers" says the same thing twice.
  const repeats = rest.length > 1 && [head, rest.at(-1)].some(({ size }) => size * 2 === whole);
  const stated = counts.findLast(saysTotal);
  const isFinal = stated && (stated !== head || rest.length === 0 || stated.size === sum(rest));
  const isClosed = repeats || (isFinal && rest.length > 0);
  const others =
    isClosed || head.change ? 0 : namedBefore(head) + (inBreakdown ? 0 : namedAfter(counts.at(-1)));
  const size = (isFinal ? stated.size : repeats ? whole / 2 : whole) + others;
  const { last } = counts.findLast(
    (count) => count.last.sentence.source === head.first.sentence.source,
  );
  return { ...head, last, counts, size, isFinal, strength: strengthOf(counts) };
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
  if (link === "each") return group.counts.push({ ...count, size: previous.size });
  // "400 employees, of whom 60 will travel".
  if (link === "within" && count.travels && count.size > 9)
    return groups.splice(-1, 1, { counts: [count], parts: [] });
  const gap = between(previous.last, count.first) ?? [];
  const fits = sum(group.parts) + count.size <= sum(group.counts);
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
    const count = { ...found, change: changeOf(found) };
    place(count, previous, groups);
    previous = count;
  }
  return groups.map(toParty);
}
