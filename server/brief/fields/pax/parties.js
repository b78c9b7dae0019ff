// Adds head counts up into parties: "18 adults, 7 children and their teacher" is one party of 26.
import { amend } from "../../records.js";
import { after, anyIs, before, between, firstBut, holds, is, until } from "../../text/nearby.js";
import { findHeadCounts, isNamed } from "./headCounts.js";
import { changeOf } from "./changes.js";
import { linkBetween, saysTotal } from "./links.js";
import { endsWithStranger, headsOf, personsAfter, personsBefore, personsFrom } from "./persons.js";

const MOST_COUNTS = 400;

/** "Me plus 19 clients", "the bride, the groom and 21 guests", "Ann and Jo will escort 14". */
function namedBefore({ first }) {
  const earlier = before(first, 10);
  if (anyIs(until(earlier, "number"), "including") && is(first, "weAre", "countLabel")) return 0;
  const isHosted =
    is(earlier[0], "alsoComing") &&
    !is(earlier[0], "weAre") &&
    is(earlier.at(-1), "someoneElse", "self") &&
    is(earlier[1], "auxiliary");
  if (is(earlier[0], "escorts") || isHosted) {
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
    if (!is(token, "bringsOne", "spouses")) return false;
    const lead = tail.slice(Math.max(index - 3, 0), index);
    const link = lead.findLast(
      (word) => !is(word, "our", "dayWord", "unknown", "one", "describing", "reaches", "verb"),
    );
    const brought = is(link, "plus", "and", "with", "alsoComing", "each");
    return (brought || is(token, "bringsOne")) && !anyIs(lead, "maybe", "not");
  });
  const rest = bringsOne
    ? tail.slice(tail.findLastIndex((token) => is(token, "bringsOne", "spouses")) + 1)
    : tail;
  if (["member", "couple", "child", "leader"].includes(kind) && endsWithStranger(tail)) return 1;
  return (bringsOne ? size : 0) + headsOf(personsAfter(rest, next?.first));
}

/** The people named beside a party's counts. Those who leave, and parts of a group, bring none. */
function namedAround(counts, inBreakdown) {
  const [head] = counts;
  const isPart = is(head.last.next, "including") || is(head.first.previous, "including");
  if (isPart || head.change < 0 || (head.change && holds(head.first.clause, "bringsOne"))) return 0;
  const open = inBreakdown ? counts.slice(0, -1) : counts;
  return open.reduce((heads, count) => heads + namedAfter(count), namedBefore(head));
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
  const isAnswer =
    head.first.sentence.tokens.length < 8 && !holds(head.first.sentence, "self", "pastTense");
  return isOfTrip ? 2 : head.first === head.last || isAnswer ? 1 : 0;
}

/** "42 people, 36 students and 6 teachers" says the same thing twice. */
function repeatsItself(counts) {
  if (counts.length < 3) return false;
  const [head, ...rest] = counts;
  const isHalf = ({ size }) => size * 2 === headsOf(counts);
  // "8 adults, 6 children and 2 nannies" adds up only by chance, as does a list's last item.
  const areOthers = is(head.noun, "grownUp") && rest.some(({ kind }) => kind === "child");
  const closing = rest.at(-1);
  const isLastItem = closing.kind !== "people" && is(closing.first.previous, "and", "plus");
  return (isHalf(head) && !areOthers) || (isHalf(closing) && !isLastItem);
}

function toParty({ counts, inBreakdown }) {
  const [head, ...rest] = counts;
  const whole = headsOf(counts);
  const repeats = repeatsItself(counts);
  const stated = counts.findLast(({ isTotal }) => isTotal);
  const isFinal = stated && (stated !== head || rest.length === 0 || stated.size === headsOf(rest));
  const isClosed =
    repeats || (isFinal && (rest.length > 0 || !anyIs(after(head.last, 4), "plus", "alsoComing")));
  const others = isClosed ? 0 : namedAround(counts, inBreakdown);
  const size = (isFinal ? stated.size : repeats ? whole / 2 : whole) + others;
  const { last } = counts.findLast(
    (count) => count.last.sentence.source === head.first.sentence.source,
  );
  return amend(head, {
    last,
    counts,
    size,
    isFinal,
    hasPersons: others > 0,
    strength: strengthOf(counts),
  });
}

/** Guides, drivers and coaches are ours to hire, unless they are listed among the travellers. */
function isHired(count, previous) {
  const isListed =
    previous &&
    (previous.kind !== "people" ||
      (is(count.first, "number") &&
        !is(count.noun, "vehicle") &&
        !is(count.first.previous, "with", "comma"))) &&
    (between(previous.last, count.first, 1) ||
      (previous.kind !== "people" && is(count.first.previous?.previous, "close")));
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
    return group.counts.push(
      amend(count, { size: count.size * (previous.factor ?? previous.size) }),
    );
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
  for (const count of firstCounts(sentences)) {
    if (count.givenUp || isHired(count, previous)) continue;
    count.isTotal = saysTotal(count);
    count.change = count.isTotal ? 0 : changeOf(count);
    if (previous) previous.next = count;
    place(count, previous, groups);
    previous = count;
  }
  return groups.map(toParty);
}
