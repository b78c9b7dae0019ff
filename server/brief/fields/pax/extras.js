// Those who join or leave the main count in words of their own, whether counted or named.
import { after, anyIs, before, clauseBefore, holds, is, tokensWith } from "../../text/nearby.js";
import { isNamed } from "./headCounts.js";
import { headsOf, personsAfter, personsBefore, personsFrom } from "./persons.js";

const COMING = ["writerJoins", "alsoComing", "plus"];
const CHANGING = [...COMING, "joined", "dropOut", "adds", "uncounted"];
const MOST_CUES = 40;

/** "In addition, 4 partners will follow", "and there will be five of us from the agency". */
function isSaidToJoin({ first, last }, base) {
  const { sentence, clause, previous } = first;
  return (
    holds(clause, "alsoComing") ||
    is(previous, "plus") ||
    anyIs(after(last, 2), "escorts") ||
    (is(sentence.tokens[0], "alsoComing", "adds") && sentence !== base.first?.sentence) ||
    (base.kind === "member" && is(last.next, "ofUs") && is(last.next.next, "from"))
  );
}

/** Teachers and children come on top of "students" or "adults", but are among "people". */
function isOtherSort({ first, kind }, base) {
  if (!["leader", "child"].includes(kind) || !is(first, "number")) return false;
  if (holds(first.clause, "roomWord", "room")) return false;
  const isOwnLeader =
    kind === "leader" && holds(first.clause, "own") && anyIs(clauseBefore(first, 4), "add");
  return isOwnLeader || !base.counts.some((count) => [kind, "people"].includes(count.kind));
}

function comesOnTop(party, base) {
  const { first, last, kind, size } = party;
  if (base.isFinal || party.isFormer || size >= base.size || kind === "room") return false;
  const isPeople = isNamed(party) || (kind === "unsure" && anyIs(after(last, 3), "alsoComing"));
  if (!isPeople || holds(first.sentence, "including", "included", "maybe")) return false;
  if (is(first, "one") && holds(first.clause, "someone", "or")) return false;
  return isSaidToJoin(party, base) || isOtherSort(party, base);
}

const isSure = (persons) => persons.some(({ isBareName }) => !isBareName);

/** The people of whom a cue speaks: after it in "plus me", before it in "my brother is joining". */
function personsMeantBy(cue) {
  const opens = before(cue, 4).length < (is(cue, "plus") ? 1 : 4);
  const listed = is(cue, "plus", "alsoComing") && opens ? personsFrom(cue.next) : [];
  if (listed.length > 0 || is(cue, "plus")) return listed;
  const starts = is(cue, "adds", "uncounted")
    ? [cue.next]
    : [...clauseBefore(cue, 12).toReversed().slice(0, 4), cue.sentence.tokens[0]];
  return starts.map((start) => personsFrom(start)).find(isSure) ?? [];
}

/** "I'll be travelling with them", "Professor Lim and I will go with them". */
function writerAt(cue) {
  const others = [
    ...(is(cue.previous, "and") ? personsBefore(cue.previous) : []),
    ...(is(cue.next, "and") ? personsAfter([cue.next]) : []),
  ];
  return { first: cue, last: cue, size: 1 + headsOf(others), isWriter: true };
}

/** "Our tour leader comes along", "my brother has pulled out". */
function namedAt(cue, isReply) {
  if (is(cue, "writerJoins")) return writerAt(cue);
  const persons = personsMeantBy(cue);
  const isDenied = anyIs(clauseBefore(cue, 3), "not", "cannot");
  if (!isSure(persons) || holds(cue.clause, "number") || (isDenied && !isReply)) return null;
  const [{ first }, { last }] = [persons[0], persons.at(-1)];
  const change = is(cue, "dropOut") || isDenied ? -1 : 1;
  return { first, last, size: headsOf(persons), change, isWriter: is(first, "self") };
}

/** At most one list of people a sentence, and the writer only once. */
function findNamed(sentences, isReply) {
  const found = [];
  for (const cue of tokensWith(sentences, ...(isReply ? CHANGING : COMING)).slice(0, MOST_CUES)) {
    const { sentence, clause, aside } = cue;
    if (aside || is(cue, "everyday") || holds(clause, "someone", "or")) continue;
    if (holds(sentence, "maybe", "including", "included")) continue;
    const named = found.at(-1)?.first.sentence !== sentence && namedAt(cue, isReply);
    if (named && !(named.isWriter && found.some(({ isWriter }) => isWriter))) found.push(named);
  }
  return found;
}

/** Whoever is named before the main count, or within a count's own words, is taken to be in it. */
function isAlreadyCounted({ first, isWriter }, base, counted, sentences) {
  const ownParties = [base, ...counted].filter((party) => party.first?.sentence === first.sentence);
  const covers = (party) =>
    party.hasPersons ||
    (party === base
      ? first.start <= party.counts.at(-1).last.start
      : !isWriter && party.first.clause === first.clause);
  const comesFirst = sentences.indexOf(first.sentence) < sentences.indexOf(base.first?.sentence);
  return ownParties.some(covers) || (comesFirst && !isWriter);
}

/**
 * Each has a `size`, and a `change` of -1 if they leave. The `base` is the message's main party,
 * or the count from older messages, which has no `first` token.
 */
export function findExtras(sentences, parties, base) {
  const isCertain = ({ first, last }) =>
    !holds(first.clause, "maybe") && !anyIs(after(last, 2), "maybe");
  const counted = parties.filter((party, index) =>
    party.change
      ? index > parties.indexOf(base) && (party.size < base.size || !base.first) && isCertain(party)
      : party !== base && comesOnTop(party, base),
  );
  if (base.isFinal) return counted.filter(({ first }) => first.sentence !== base.first.sentence);
  if (holds(base.first?.sentence, "including", "included")) return counted;
  const named = findNamed(sentences, !base.first);
  return [...counted, ...named.filter((one) => !isAlreadyCounted(one, base, counted, sentences))];
}
