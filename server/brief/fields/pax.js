// Picks the party that is the group, and applies the changes that come after it.
import {
  after,
  anyIs,
  before,
  between,
  clauseBefore,
  holds,
  is,
  quote,
  tokensWith,
} from "../text/nearby.js";
import { findParties, isNamed } from "./parties.js";

const COMPANIONS = ["leader", "child"];

/** "Our club has 300 members" gives way to a much smaller party that is said to travel. */
const isWholeBody = (party, parties) =>
  party.kind === "member" &&
  !party.announced &&
  anyIs(before(party.first, 3), "possesses") &&
  parties.some(
    ({ size, announced, kind }) =>
      size > 9 && size < party.size * 0.6 && (announced || kind === "people"),
  );

function couldBeGroup({ strength, size, first, kind }, isReply) {
  if (strength > 1 && kind !== "unsure") return !is(first, "one") || size > 5;
  const isAnswer = first.sentence.tokens.length < 5 && size > 9;
  const restated = isReply && (isAnswer || anyIs(clauseBefore(first, 6), "correction", "change"));
  return size > 5 && (strength > 0 || restated || first.corrects);
}

/** The surest party, and of equals the largest, since the others are usually parts of it. */
function pickMain(parties, isReply) {
  const usable = parties.filter(
    (party) => couldBeGroup(party, isReply) && !isWholeBody(party, parties),
  );
  const rank = ({ strength, size, isFinal }) => (size > 7 ? strength + (isFinal ? 1 : 0) : 0);
  const [best] = usable.toSorted((a, b) => rank(b) - rank(a) || b.size - a.size);
  const corrected = usable.findLast(
    ({ first, size, strength }) =>
      first.corrects &&
      size > best.size / 2 &&
      (strength > 2 || anyIs(before(first, 3), "correction")),
  );
  return corrected ?? best;
}

/** A separate sentence about people who come on top of the main count. */
function comesOnTop(party, main) {
  const { sentence, clause } = party.first;
  if (main.isFinal || party.size >= main.size || party.kind === "room") return false;
  if (!isNamed(party) || holds(sentence, "including", "included", "maybe")) return false;
  if (holds(clause, "alsoComing", "escorts") || is(party.first.previous, "plus")) return true;
  const alreadyCounted = main.counts.some(({ kind }) => kind === party.kind || kind === "people");
  const isCounted = is(party.first, "number") && !holds(clause, "roomWord", "room");
  return COMPANIONS.includes(party.kind) && !alreadyCounted && isCounted;
}

const isCertain = ({ first, last }) =>
  !holds(first.clause, "maybe") && !anyIs(after(last, 2), "maybe");

/** "I'll be travelling with them as well". */
function writerJoining(sentences) {
  const isAfterthought = (token) =>
    is(token, "self", "leader") &&
    !is(token, "hired") &&
    before(token, 3).length < 3 &&
    is(before(token, 2).at(-1), "plus") &&
    !anyIs(before(token, 2), "number", "one");
  const joins = tokensWith(sentences, "writerJoins", "self", "leader").filter(
    (token) =>
      (is(token, "writerJoins") || isAfterthought(token)) &&
      !holds(token.sentence, "maybe", "including", "included"),
  );
  return joins.slice(0, 1).map((token) => ({ first: token, last: token, size: 1 }));
}

/** A count that fits nowhere may well belong in the total, and a blank is better than a wrong one. */
function castsDoubt(party, main, known) {
  const { first, size, kind, strength, change } = party;
  if (change || holds(first.sentence, "including", "included", "maybe")) return false;
  if (!main) return size > known.value * 0.6 && size < known.value * 1.6 && size !== known.value;
  if (main.isFinal || main.first.corrects || size === main.size) return false;
  const followsMain =
    kind === "bare" && is(first.previous, "and", "plus") && between(main.last, first, 2);
  if (followsMain && is(first.next, "unknown")) return true;
  const isUncounted =
    COMPANIONS.includes(kind) &&
    !is(first, "one") &&
    holds(first.sentence, "alsoComing", "add", "room");
  return (
    isUncounted || (strength === 3 && size > main.size * 0.75 && !holds(first.clause, "of", "ofUs"))
  );
}

const wordsOf = ({ first, last }) => quote(first, last);

function guessOf({ kind, counts }) {
  if (kind === "room") return "fromRooms";
  return counts.some(({ isRange }) => isRange) && "upperEnd";
}

/** The group's size after this message, given what older messages said. */
export function readPax(sentences, known) {
  const parties = findParties(sentences);
  const picked = pickMain(
    parties.filter(({ change }) => !change),
    Boolean(known),
  );
  // In a reply, "2 guests need a cot" is about part of the group.
  const main = picked?.size < known?.value / 3 && !picked.isFinal ? undefined : picked;
  if (!main && (!known || sentences.some((sentence) => holds(sentence, "paxOpen")))) return null;

  const base = main ?? { size: known.value, counts: [{ kind: "people" }] };
  const applies = (party, index) =>
    party.change
      ? index > parties.indexOf(main) && party.size < base.size && isCertain(party)
      : party !== main && comesOnTop(party, base);
  const extras = [
    ...parties.filter(applies),
    ...(base.isFinal ? [] : writerJoining(sentences)),
  ].filter(({ first }) => !base.isFinal || first.sentence !== base.first.sentence);
  const unused = parties.filter(
    (party) => party !== main && !extras.includes(party) && party.kind !== "room",
  );
  if (unused.some((party) => castsDoubt(party, main, known))) return null;
  if (!main && extras.length === 0) return known;
  const value = extras.reduce((size, extra) => size + (extra.change || 1) * extra.size, base.size);
  const evidence = [...(main ? [wordsOf(main)] : known.evidence), ...extras.map(wordsOf)].slice(-5);
  return value > 0
    ? { value, evidence, guess: main && guessOf(main), counts: main?.counts }
    : known;
}
