// Whether a count is of people who join or leave: "three pulled out", "up by six", "two more".
import {
  after,
  anyIs,
  before,
  clauseAfter,
  clauseBefore,
  firstBut,
  hasTag,
  holds,
  is,
  until,
} from "../../text/nearby.js";
import { isNamed } from "./headCounts.js";

/** Below this, a count is more likely a change than the whole group. */
const FEW = 10;

const mayTellOfChange = hasTag(
  ..."dropOut lose grown shrunk more add adds joined uncounted bringsOne outward off".split(" "),
);

/** What is said of a count: the rest of its clause, and of the one that its brackets interrupt. */
function predicateOf({ first, last }) {
  const own = until(clauseAfter(last, 12), "number");
  const closing = (own.at(-1) ?? last).next;
  const resumed = is(closing, "close", "since") ? until(clauseAfter(closing, 8), "number") : [];
  return [...after(first, 6).filter((word) => word.start <= last.start), ...own, ...resumed];
}

/** The word that gives the direction in "up by six", "four down" and "um fünf gewachsen". */
function directionOf({ figure, last, size }) {
  const lead = firstBut(before(figure, 3), "about", "more");
  const isDirection = (word) => is(word, "grown", "shrunk");
  if (is(lead, "by")) return [...clauseBefore(lead, 6), ...clauseAfter(last, 3)].find(isDirection);
  const { next } = last;
  const trails =
    is(next, "higher", "lower") && !is(next.next, "to", "from", "number") && size <= 15;
  return trails && isDirection(next) ? next : undefined;
}

/** Where one word means both "more" and "plus", what follows it tells which. */
const isMore = (token) =>
  is(token, "more") &&
  !(is(token, "plus") && is(token.next, "number", "dayWord", "one", "our", "self", "leader"));

/** Not "de moins de 6 ans", nor "less excited". */
const isLeaving = (token) =>
  is(token, "dropOut") &&
  !(is(token.next, "of") && is(token.next.next, "number")) &&
  !(is(token, "everyday") && is(token.next, "unknown"));

function isAddition(count, earlier, later) {
  const { first, figure, last, kind, size } = count;
  const own = until(later, "and");
  const noun = firstBut(after(last, 2), "more", "dropOut");
  const countsPeople =
    isNamed(count) || (kind === "bare" && !is(noun, "unknown", "interest", "event", "spare"));
  const adding = size < FEW && is(figure, "number") ? ["more", "adds", "add"] : ["more", "adds"];
  // "30 guests, which include 4 children" adds nobody.
  const isAmong = is(first.previous, "including", "included") && anyIs(before(first, 6), "number");
  const isAdded =
    !isAmong && countsPeople && anyIs(earlier.slice(0, 2), ...adding) && !anyIs(earlier, "plus");
  const saysMore =
    (is(first, "more") || later.slice(0, 3).some(isMore)) &&
    (countsPeople || size > 1) &&
    !(kind === "bare" && is(noun, "hotel", "interest", "event"));
  const hasJoined =
    anyIs([...own, ...earlier], "joined") &&
    (size < FEW || (first.sentence.isReply && !first.corrects));
  const wasLeftOut = holds(first.clause, "uncounted") && isNamed(count) && size < FEW;
  // "10 of them are bringing a spouse" adds as many again.
  const isPart = anyIs([last.next, first.previous], "including") || kind === "bare";
  return isAdded || saysMore || hasJoined || wasLeftOut || (isPart && anyIs(own, "bringsOne"));
}

/** 1 for "2 more signed up", -1 for "3 have dropped out", 0 for a plain count. */
export function changeOf(count) {
  const { first, figure, last, isRange, kind, size } = count;
  if (!mayTellOfChange(figure.sentence)) return 0;
  if (isRange || kind === "room" || is(figure.previous, "to", "leaves")) return 0;
  // "Six out, two in", "take four off".
  const isTerse =
    first.sentence.isReply && size > 1 && size < FEW && clauseAfter(last, 2).length === 1;
  if (isTerse && is(last.next, "inward", "outward", "off") && !is(last.next, "verb"))
    return is(last.next, "inward") ? 1 : -1;
  const direction = directionOf(count);
  if (direction) return is(direction, "grown") ? 1 : -1;
  if (is(first, "weAre", "countLabel") && !is(first, "groupOf")) {
    return is(last.next, "dropOut") ? -1 : isMore(last.next) ? 1 : 0;
  }
  const earlier = until(before(first, 3), "number", "comma", "and");
  const later = predicateOf(count);
  const said = size < FEW ? later : until(later, "and");
  if (said.some(isLeaving) || anyIs(isNamed(count) ? earlier : earlier.slice(0, 2), "lose"))
    return -1;
  return isAddition(count, earlier, later) ? 1 : 0;
}
