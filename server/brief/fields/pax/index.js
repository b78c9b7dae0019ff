// Picks the party that is the group, and applies the changes that come after it.
import { after, anyIs, clauseBefore, holds, is, quote } from "../../text/nearby.js";
import { findScaling, personsChanging, recounts } from "./changes.js";
import { isInDoubt } from "./doubts.js";
import { isNamed } from "./headCounts.js";
import { pickMain, withNarrowing } from "./main.js";
import { findParties } from "./parties.js";

const COMPANIONS = ["leader", "child"];

/** A separate sentence about people who come on top of the main count. */
function comesOnTop(party, main) {
  const { sentence, clause } = party.first;
  if (main.isFinal || party.size >= main.size || party.kind === "room") return false;
  const isPeople =
    isNamed(party) || (party.kind === "unsure" && anyIs(after(party.last, 3), "alsoComing"));
  if (!isPeople || holds(sentence, "including", "included", "maybe")) return false;
  if (is(party.first, "one") && holds(clause, "someone", "or")) return false;
  const opensAdding =
    is(sentence.tokens[0], "alsoComing", "adds") && sentence !== main.first?.sentence;
  if (
    holds(clause, "alsoComing") ||
    anyIs(after(party.last, 2), "escorts") ||
    is(party.first.previous, "plus") ||
    opensAdding
  )
    return true;
  // "70 winners, and there will be five of us from the agency".
  if (main.kind === "member" && is(party.last.next, "ofUs") && is(party.last.next.next, "from"))
    return true;
  const isAlso =
    anyIs(clauseBefore(party.first, 4), "add") && party.kind === "leader" && holds(clause, "own");
  const alreadyCounted =
    !isAlso && main.counts.some(({ kind }) => kind === party.kind || kind === "people");
  const isCounted = is(party.first, "number") && !holds(clause, "roomWord", "room");
  return COMPANIONS.includes(party.kind) && !alreadyCounted && isCounted;
}

const isCertain = ({ first, last }) =>
  !holds(first.clause, "maybe") && !anyIs(after(last, 2), "maybe");

const wordsOf = ({ first, last }) => quote(first, last);

function guessOf({ kind, counts }) {
  if (kind === "room") return "fromRooms";
  return counts.some(({ isRange }) => isRange) && "upperEnd";
}

/** Those who join or leave the base count, each with a `size` and perhaps a `change` of -1. */
function findExtras(sentences, parties, base, isReply) {
  const counted = parties.filter((party, index) =>
    party.change
      ? index > parties.indexOf(base) && (party.size < base.size || !base.first) && isCertain(party)
      : party !== base && !party.isFormer && comesOnTop(party, base),
  );
  const isCounted = ({ first, isWriter }) =>
    [base, ...counted].some(
      (party) =>
        party.first?.sentence === first.sentence &&
        ((party !== base && !isWriter && party.first.clause === first.clause) ||
          party.hasPersons ||
          (party === base && first.start <= party.counts.at(-1).last.start)),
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
  const all = withNarrowing(findParties(sentences));
  const recounted = known ? recounts(known, all, sentences) : [];
  const parties = [
    ...all.filter((party) => !recounted.some(({ first }) => first === party.first)),
    ...recounted,
  ];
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
  if (isInDoubt({ value, main, extras, parties, sentences }, known)) return null;
  if (!main && extras.length === 0) return known;
  const evidence = [...(main ? [wordsOf(main)] : known.evidence), ...extras.map(wordsOf)].slice(-5);
  return value > 0 ? { value, evidence, guess: main && guessOf(main), counts: main?.counts } : null;
}
