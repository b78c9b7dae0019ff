// Picks the party that is the group, and applies the changes that come after it.
import {
  after,
  anyIs,
  before,
  between,
  clauseBefore,
  holds,
  is,
  isName,
  quote,
} from "../text/nearby.js";
import { isNamed } from "./headCounts.js";
import { findParties, isWholeOf } from "./parties.js";
import { findScaling, personsChanging, revisesPax } from "./paxChanges.js";

const COMPANIONS = ["leader", "child"];
const OF_TRIP = ["place", "month", "pair", "numericDate", "tripWord", "ofUs", "only", "present"];

/** "Our club has 300 members", "a firm with 250 staff". */
const describesBody = ({ first, announced, kind }) =>
  !announced &&
  anyIs(before(first, 3), "possesses") &&
  (kind === "member" || anyIs(before(first, 8), "organisation"));

/** A whole body gives way to a smaller party that is said to travel. */
const isWholeBody = (party, parties) =>
  describesBody(party) &&
  parties.some(({ size, announced, kind, first, travels, change }) => {
    if (size < 10 || size >= party.size || change) return false;
    const isOwned = anyIs(before(party.first, 8), "organisation");
    const isSure = announced || kind === "people" || (isOwned && holds(first.sentence, ...OF_TRIP));
    return (isSure && size < party.size * 0.6) || (travels && !holds(first.clause, "maybe"));
  });

/** In a reply, "12 of them want golf" and "2 guests need a cot" are about part of the group. */
function isPartOf(known, { size, isFinal, first, last, travels }) {
  if (isFinal || size >= known.value) return false;
  if (size < known.value / 3) return true;
  if (holds(first.clause, "correction", "change", "weAre", "sizeWord", "leaves")) return false;
  return (
    (is(last.next, "including") && !travels) ||
    holds(first.clause, "interest", "event", "diet", "mobility", "dayTrip", "room", "flight")
  );
}

function couldBeGroup({ strength, size, first, kind }, isReply) {
  if (strength > 1 && kind !== "unsure") return !is(first, "one") || size > 5;
  const isAnswer = first.sentence.tokens.length < 5 && size > 9;
  const restated = isReply && (isAnswer || anyIs(clauseBefore(first, 6), "correction", "change"));
  return size > 5 && (strength > 0 || restated || first.corrects);
}

/** With no count of people, one figure that counts nothing else, said of the travellers, is theirs. */
function onlyFigureLeft(parties) {
  const loose = parties.filter(
    ({ size, isFormer, change, kind }) => size > 9 && !isFormer && !change && kind === "bare",
  );
  if (loose.length !== 1) return undefined;
  const { clause, sentence, previous } = loose[0].first;
  const isOfGroup = holds(
    sentence,
    "us",
    "self",
    "ofUs",
    "sold",
    "groupOf",
    "member",
    "leader",
    "people",
    "tripWord",
  );
  const isOfOther =
    holds(
      clause,
      "relative",
      "occasion",
      "age",
      "money",
      "perHead",
      "thing",
      "hotel",
      "roomWord",
      "company",
    ) ||
    is(previous, "ageGroup") ||
    isName(previous) ||
    isName(loose[0].first.next);
  return isOfGroup && !isOfOther ? loose[0] : undefined;
}

/** The surest party, and of equals the largest, since the others are usually parts of it. */
function pickMain(parties, known) {
  const usable = parties.filter(
    (party) =>
      !party.change &&
      couldBeGroup(party, Boolean(known)) &&
      !isWholeBody(party, parties) &&
      !(
        isWholeOf(party) &&
        parties.some(
          (part) =>
            part.size > 9 &&
            part.size < party.size &&
            part.first.sentence === party.first.sentence &&
            holds(part.first.clause, "ofUs", "joined", "add", "sold"),
        )
      ) &&
      !(known && isPartOf(known, party)),
  );
  const current = usable.filter(({ isFormer }) => !isFormer);
  // "We started with 25 and two have dropped out" counts from the old figure.
  if (current.length === 0) {
    const isChanged = (party, index) =>
      !party.change &&
      party.size > 9 &&
      parties[index + 1]?.change &&
      (party.strength > 0 || party.first.sentence === parties[index + 1].first.sentence);
    return parties.find(isChanged) ?? (known ? undefined : onlyFigureLeft(parties));
  }
  const rank = ({ strength, size, isFinal }) => (size > 7 ? strength + (isFinal ? 1 : 0) : 0);
  const [best] = current.toSorted((a, b) => rank(b) - rank(a) || b.size - a.size);
  const corrected = current.findLast(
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
  const opensAdding = is(sentence.tokens[0], "alsoComing") && sentence !== main.first?.sentence;
  if (holds(clause, "alsoComing", "escorts") || is(party.first.previous, "plus") || opensAdding)
    return true;
  const alreadyCounted = main.counts.some(({ kind }) => kind === party.kind || kind === "people");
  const isCounted = is(party.first, "number") && !holds(clause, "roomWord", "room");
  return COMPANIONS.includes(party.kind) && !alreadyCounted && isCounted;
}

const isCertain = ({ first, last }) =>
  !holds(first.clause, "maybe") && !anyIs(after(last, 2), "maybe");

/** A count that fits nowhere may well belong in the total, and a blank is better than a wrong one. */
function castsDoubt(party, main, known) {
  const { first, size, kind, strength, change } = party;
  if (change || party.isFormer || holds(first.sentence, "including", "included", "maybe"))
    return false;
  if (!main) {
    const isNear = size > known.value * 0.6 && size < known.value * 1.6;
    const isOfThings = kind === "unsure" && is(party.last, "unknown") && !first.corrects;
    return isNear && size !== known.value && !isOfThings && !isPartOf(known, party);
  }
  if (main.isFinal || main.first.corrects || size === main.size) return false;
  // "3 teachers" is not the group when a larger figure went unread.
  if (main.size < 8 && size > 9) return true;
  // A figure just above the count, in the same breath, may be its total.
  const mayBeTotal =
    kind === "bare" &&
    first.sentence === main.first.sentence &&
    first.start > main.first.start &&
    size > main.size &&
    size < main.size * 1.2 &&
    !is(party.last.next, "unknown");
  if (mayBeTotal) return true;
  const followsMain =
    kind === "bare" && is(first.previous, "and", "plus") && between(main.last, first, 2);
  if (followsMain && is(first.next, "unknown")) return true;
  const isUncounted =
    COMPANIONS.includes(kind) &&
    !is(first, "one") &&
    holds(first.sentence, "alsoComing", "add", "room");
  const isRival =
    strength === 3 &&
    size > main.size * 0.75 &&
    !holds(first.clause, "of", "ofUs") &&
    !(size > main.size && describesBody(party));
  return isUncounted || isRival;
}

const wordsOf = ({ first, last }) => quote(first, last);

function guessOf({ kind, counts }) {
  if (kind === "room") return "fromRooms";
  return counts.some(({ isRange }) => isRange) && "upperEnd";
}

/** Those who join or leave the base count, each with a `size` and perhaps a `change` of -1. */
function findExtras(sentences, parties, base, isReply) {
  const counted = parties.filter((party, index) =>
    party.change
      ? index > parties.indexOf(base) && party.size < base.size && isCertain(party)
      : party !== base && !party.isFormer && comesOnTop(party, base),
  );
  const isCounted = ({ first }) =>
    [base, ...counted].some(
      (party) =>
        party.first?.sentence === first.sentence &&
        (party !== base || party.hasPersons || first.start <= party.counts.at(-1).last.start),
    );
  const isInclusive = base.isFinal || holds(base.first?.sentence, "including", "included");
  const named = isInclusive ? [] : personsChanging(sentences, isReply);
  // Whoever is mentioned before the count is taken to be in it.
  const follows = ({ first, isWriter }) =>
    !base.first ||
    isWriter ||
    sentences.indexOf(first.sentence) >= sentences.indexOf(base.first.sentence);
  return [...counted, ...named.filter((persons) => !isCounted(persons) && follows(persons))].filter(
    ({ first }) => !base.isFinal || first.sentence !== base.first.sentence,
  );
}

const applied = (size, extras) =>
  extras.reduce((total, extra) => total + (extra.change || 1) * extra.size, size);

/** The group's size after this message, given what older messages said. Null when in doubt. */
export function readPax(sentences, known) {
  const parties = findParties(sentences);
  const main = pickMain(parties, known);
  if (!main && !known) return null;
  const scaling = !main && findScaling(sentences);
  if (scaling) {
    const value = (known.value * scaling.tags.scaled) / 100;
    return Number.isInteger(value)
      ? { value, evidence: [...known.evidence, quote(scaling)] }
      : null;
  }

  const base = main ?? { size: known.value, counts: [{ kind: "people" }] };
  const found = findExtras(sentences, parties, base, !main);
  // "We are now 27, as three pulled out" explains the new figure, and does not change it again.
  const explains = main && (main.first.corrects || applied(known?.value, found) === main.size);
  const extras = explains
    ? found.filter(
        ({ change, first }) =>
          !change || (!known && first.corrects && first.sentence !== main.first.sentence),
      )
    : found;
  const value = applied(base.size, extras);
  const unused = parties.filter(
    (party) =>
      party !== main && !extras.includes(party) && party.kind !== "room" && party.size !== value,
  );
  const isUnread = (sentence) =>
    revisesPax(sentence) &&
    !extras.some(({ first }) => first.sentence.paragraph === sentence.paragraph);
  if (unused.some((party) => castsDoubt(party, main, known))) return null;
  if (!main && sentences.some(isUnread)) return null;
  if (!main && extras.length === 0) return known;
  const evidence = [...(main ? [wordsOf(main)] : known.evidence), ...extras.map(wordsOf)].slice(-5);
  return value > 0 ? { value, evidence, guess: main && guessOf(main), counts: main?.counts } : null;
}
