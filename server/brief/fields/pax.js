// Adds head counts up into parties, picks the one that is the group, and applies later changes.
import {
  after,
  anyIs,
  before,
  between,
  clauseAfter,
  clauseBefore,
  holds,
  is,
  quote,
  until,
} from "../text/nearby.js";
import { findHeadCounts } from "./headCounts.js";

const COMPANIONS = ["leader", "child"];
const sum = (counts) => counts.reduce((total, { size }) => total + size, 0);
const isNamed = ({ kind }) => kind !== "bare" && kind !== "unsure";

/** How a count relates to the one before it: "adds", "within" (a breakdown) or null. */
function linkBetween(left, right) {
  const gap = between(left.last, right.first, 14);
  if (!gap) {
    const onNextLine = right.first.sentence.startsLine && before(right.first, 3).length < 3;
    const isList = onNextLine && left.last.sentence === right.first.sentence.previous;
    const differs = left.noun?.key !== right.noun?.key && left.kind !== "people";
    const bothRooms = (left.kind === "room") === (right.kind === "room");
    return isList && differs && bothRooms && isNamed(left) && isNamed(right) ? "adds" : null;
  }
  const opened = gap.findLastIndex((token) => is(token, "open"));
  const inBrackets = opened > gap.findLastIndex((token) => is(token, "close"));
  const isPlus = anyIs(gap.slice(-3), "plus", "alsoComing");
  if (anyIs(gap, "including") || anyIs(clauseAfter(right.last, 2), "included")) return "within";
  if (!isPlus && (inBrackets || is(gap[0], "colon", "dash") || anyIs(gap, "thatIs")))
    return "within";
  if ((left.kind === "room") !== (right.kind === "room")) {
    const guestsAlone = left.kind === "couple" && right.noun?.tags.room === 1;
    const addsPeople = left.kind === "room" && isPlus;
    return addsPeople || (guestsAlone && !is(right.last.next, "roomWord")) ? "adds" : null;
  }
  if (isPlus) return isNamed(right) || gap.length < 3 ? "adds" : null;
  if (right.kind === "bare" || left.kind === "bare" || is(right.first, "weAre")) return null;
  if (right.kind === "unsure" && (gap.length > 2 || left.kind === "people")) return null;
  if (left.kind === "people" && right.kind === "people" && gap.length < 2) return null;
  return anyIs(gap, "and", "with", "comma", "slash") || gap.length === 0 ? "adds" : null;
}

/** "Me plus 19 clients", "30 students and their teacher": one more, with no number of its own. */
function unnumbered(counts) {
  const { first } = counts[0];
  const { last } = counts.at(-1);
  const lead = before(first, 4);
  const selfFirst = anyIs(lead, "self") && anyIs(until(lead, "self"), "plus", "and", "with");
  let extra = selfFirst ? lead.find((token) => is(token, "self")).tags.self : 0;
  const tail = until(after(last, 12), "including", "number");
  tail.forEach((token, index) => {
    const link = tail.slice(Math.max(index - 3, 0), index);
    const joined = is(
      link.findLast((word) => !is(word, "our", "dayWord", "unknown")),
      "plus",
      "and",
    );
    const isSubject = is(token.next, "linkVerb", "included", "present") && !anyIs(link, "plus");
    const isOne = is(token, "leader") && !is(token, "hired") && !token.key.endsWith("s");
    const brings = is(token, "spouses") && (joined || anyIs(link, "with", "alsoComing", "each"));
    if (brings && index < 6 && !anyIs(link, "maybe")) extra += counts.at(-1).size;
    if (!joined || isSubject || anyIs(after(token, 2), "included")) return;
    if (is(token, "self") || isOne) extra += token.tags.self ?? 1;
  });
  return extra;
}

const saysTotal = ({ first, last, isTotal }) =>
  isTotal ||
  anyIs(until(before(first, 4), "number", "comma"), "total") ||
  anyIs(until(clauseAfter(last, 2), "number"), "total");

function toParty(counts, breakdown) {
  const [head, ...rest] = counts;
  const repeats =
    rest.length > 1 && (head.size === sum(rest) || rest.at(-1).size * 2 === sum(counts));
  const stated = counts.findLast(saysTotal);
  const isFinal = stated && (stated !== head || rest.length === 0 || stated.size === sum(rest));
  const total = isFinal ? stated.size : repeats ? sum(counts) / 2 : sum(counts);
  const closed = repeats || breakdown || (isFinal && rest.length > 0);
  const size = total + (closed ? 0 : unnumbered(counts));
  const sure = counts.some((count) => count.announced || count.kind === "people");
  const named = counts.some(isNamed) || (rest.length > 0 && head.size > 5);
  const isWeaker = head.kind === "room" || (!sure && head.isGuessed && rest.length === 0);
  const strength = isWeaker ? 2 : sure || named ? 3 : head.kind === "unsure" ? 1 : 0;
  const last = counts.findLast(
    ({ last }) => last.sentence.source === head.first.sentence.source,
  ).last;
  return { ...head, last, counts, size, isFinal, strength };
}

function findParties(sentences) {
  const groups = [];
  let previous = null;
  for (const count of sentences.flatMap(findHeadCounts)) {
    if (count.givenUp) continue;
    const group = groups.at(-1);
    // Guides, drivers and coaches are ours to hire, unless they are listed among the travellers.
    const isListed =
      previous?.kind !== "people" && previous && between(previous.last, count.first, 1);
    if (is(count.noun, "hired") && !isListed && !anyIs(before(count.first, 2), "plus")) continue;
    const link = previous && !changeOf(count) && linkBetween(previous, count);
    const gap = previous && (between(previous.last, count.first) ?? []);
    const leavesBreakdown = link === "adds" && anyIs(gap, "close", "plus") && group.breakdown;
    const fits = group && sum(group.parts ?? []) + count.size <= sum(group.counts);
    if (link === "within" && count.travels && count.size > 9)
      groups.splice(-1, 1, { counts: [count] });
    else if (link === "within" && fits) group.parts = [...(group.parts ?? []), count];
    else if (link === "adds" && group.breakdown && fits && !anyIs(gap, "close"))
      group.parts.push(count);
    else if (link === "adds" && (!group.breakdown || leavesBreakdown)) group.counts.push(count);
    else groups.push({ counts: [count] });
    groups.at(-1).breakdown = groups.at(-1).parts?.at(-1) === count;
    if (groups.at(-1).counts.length > 20) break;
    previous = count;
  }
  return groups.map(({ counts, breakdown }) => toParty(counts, breakdown));
}

/** 1 for "2 more signed up", -1 for "3 have dropped out", 0 for a plain count. */
function changeOf({ first, last, isRange, kind }) {
  const earlier = until(clauseBefore(first, 4), "number");
  const later = until(clauseAfter(first, 8), "number");
  if (
    isRange ||
    kind === "unsure" ||
    !is(first, "number", "one") ||
    is(earlier[0], "to") ||
    kind === "room" ||
    saysTotal({ first, last })
  )
    return 0;
  if (anyIs(later, "dropOut") || anyIs(earlier.slice(0, 2), "lose")) return -1;
  const isMore =
    later
      .slice(0, 3)
      .some(
        (token) =>
          is(token, "more") &&
          !(
            is(token, "plus") && is(token.next, "number", "dayWord", "one", "our", "self", "leader")
          ),
      ) ||
    (anyIs(earlier.slice(0, 2), "more", "add") &&
      !anyIs(earlier, "plus") &&
      (kind !== "bare" || !is(last.next, "unknown", "interest", "event", "spare")));
  return isMore || (anyIs(later, "joined") && first.tags.number < 10) ? 1 : 0;
}

/** A separate sentence about people who come on top of the main count. */
function comesOnTop(party, main) {
  const { sentence, clause } = party.first;
  if (main.isFinal || party.size >= main.size || party.kind === "room") return false;
  if (!isNamed(party) || holds(sentence, "including", "included", "maybe")) return false;
  if (holds(clause, "alsoComing") || is(party.first.previous, "plus")) return true;
  const alreadyCounted = main.counts.some(({ kind }) => kind === party.kind || kind === "people");
  const isCounted = is(party.first, "number") && !holds(clause, "roomWord", "room");
  return COMPANIONS.includes(party.kind) && !alreadyCounted && isCounted;
}

function pickMain(parties, isReply) {
  // "Our club has 300 members" gives way to a much smaller party that is said to travel.
  const isWholeBody = (party) =>
    party.kind === "member" &&
    !party.announced &&
    anyIs(before(party.first, 3), "possesses") &&
    parties.some(
      (other) =>
        other.size > 9 &&
        other.size < party.size * 0.6 &&
        (other.announced || other.kind === "people"),
    );
  const usable = parties
    .filter((party) => !isWholeBody(party))
    .filter(({ strength, size, first }) => {
      const restated = isReply && anyIs(clauseBefore(first, 6), "correction", "change");
      return (
        (strength > 1 && !is(first, "one")) ||
        (size > 5 && (strength === 1 || restated || first.corrects))
      );
    });
  const rank = ({ strength, size, isFinal }) => (size > 7 ? strength + (isFinal ? 1 : 0) : 0);
  const best = usable.reduce(
    (a, b) => ((rank(b) - rank(a) || b.size - a.size) > 0 ? b : a),
    usable[0],
  );
  const corrected = usable.findLast(
    (party) =>
      party.first.corrects &&
      party.size > best.size / 2 &&
      (party.strength > 1 || anyIs(before(party.first, 3), "correction")),
  );
  return corrected ?? best;
}

const isIffy = ({ first, last }) => holds(first.clause, "maybe") || anyIs(after(last, 2), "maybe");

/** "I'll be travelling with them as well", in a sentence of its own. */
const writerJoins = (sentences) =>
  sentences.find(
    (sentence) =>
      holds(sentence, "writerJoins") &&
      !holds(sentence, "number", "not", "maybe", "including", "included"),
  );

const evidenceOf = ({ first, last }) => quote(first, last);

/** The group's size after this message, given what older messages said. */
export function readPax(sentences, known) {
  const parties = findParties(sentences);
  const changes = parties.filter(changeOf);
  const candidates = parties.filter((party) => !changes.includes(party));
  let main = pickMain(candidates, !!known);
  // In a reply, "2 guests need a cot" is about part of the group.
  if (known && main && main.size < known.value / 3 && !main.isFinal) main = null;
  if (!main && !known) return null;
  const base = main ?? { size: known.value, counts: [{ kind: "people" }] };
  const isLater = (party) => !main || parties.indexOf(party) > parties.indexOf(main);
  const applied = [
    ...changes.filter((party) => isLater(party) && party.size < base.size && !isIffy(party)),
    ...candidates.filter((party) => party !== main && comesOnTop(party, base)),
  ].filter((party) => !(main?.isFinal && party.first.sentence === main.first.sentence));
  const writer = !main?.isFinal && writerJoins(sentences);
  if (writer) applied.push({ first: writer.tokens[0], last: writer.tokens.at(-1), size: 1 });
  if (!main && applied.length === 0) return known;
  const value = applied.reduce(
    (size, party) => size + (changeOf(party) || 1) * party.size,
    base.size,
  );
  const guess =
    (main?.kind === "room" && "fromRooms") || (main?.counts.some((c) => c.isRange) && "upperEnd");
  const evidence = [...(main ? [evidenceOf(main)] : known.evidence), ...applied.map(evidenceOf)];
  return value > 0 ? { value, evidence: evidence.slice(-5), guess, counts: main?.counts } : known;
}
