// The head count: the party that is the group, and those who join or leave it.
import { quote } from "../../text/nearby.js";
import { isInDoubt } from "./doubts.js";
import { findExtras } from "./extras.js";
import { pickMain, withNarrowing } from "./main.js";
import { findParties } from "./parties.js";
import { findScaling, withRecounts } from "./replies.js";

const wordsOf = ({ first, last }) => quote(first, last);

function guessOf({ kind, counts }) {
  if (kind === "room") return "fromRooms";
  return counts.some(({ isRange }) => isRange) && "upperEnd";
}

const applied = (size, extras) =>
  extras.reduce((total, extra) => total + (extra.change || 1) * extra.size, size);

function scaled(known, scaling) {
  const value = (known.value * scaling.tags.scaled) / 100;
  return Number.isInteger(value) ? { value, evidence: [...known.evidence, quote(scaling)] } : null;
}

/** "We are now 27, as three pulled out" explains the new figure, and does not change it again. */
function withoutExplanations(extras, main, known) {
  if (!main.first.corrects && applied(known?.value, extras) !== main.size) return extras;
  const isAfterthought = ({ first }) =>
    !known && first.corrects && first.sentence !== main.first.sentence;
  return extras.filter((extra) => !extra.change || isAfterthought(extra));
}

/** The group's size after this message, given what older messages said. Null when in doubt. */
export function readPax(sentences, known) {
  const stated = withNarrowing(findParties(sentences));
  const parties = known ? withRecounts(stated, sentences, known) : stated;
  const main = pickMain(parties, known);
  if (!main && !known) return null;
  const scaling = !main && findScaling(sentences);
  if (scaling) return scaled(known, scaling);

  const base = main ?? { size: known.value, counts: [{ kind: "people" }] };
  const found = findExtras(sentences, parties, base);
  const extras = main ? withoutExplanations(found, main, known) : found;
  const value = applied(base.size, extras);
  if (isInDoubt({ value, main, extras, parties, sentences }, known)) return null;
  if (!main && extras.length === 0) return known;
  const evidence = [...(main ? [wordsOf(main)] : known.evidence), ...extras.map(wordsOf)].slice(-5);
  return value > 0 ? { value, evidence, guess: main && guessOf(main), counts: main?.counts } : null;
}
