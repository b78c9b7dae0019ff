// Stage 2: which of the partner's records, packages and catalogue entries a question names.
import { foldText } from "../../../core/text.js";
import { GROUP_SYNONYMS } from "../vocabulary/index.js";
import { isKnown } from "./tags.js";
import { readTokens, splitWords } from "./words.js";

const JOINING = new Set(["and", "the", "of", "a", "in", "on", "to", "from", "with", "."]);
const REFERENCE = /\b[br]-(?=[a-z]*\d)[a-z0-9]{6}\b/i;

const stemOf = (word) =>
  GROUP_SYNONYMS.find((group) => group.includes(word))?.[0] ?? word.replace(/(?<=\w{3})s$/, "");

/** A name's words, without those that only join the others. */
export const nameWords = (name, places) =>
  readTokens(name, places)
    .map(({ word }) => word)
    .filter((word) => !JOINING.has(word) && !/^\d/.test(word));

/**
 * How far the tokens spell a name. A rare word names it alone; everyday words and places do so
 * only side by side, as in "the food tour". `used` are the tokens that were part of the name.
 */
export function matchName(tokens, words) {
  const stems = new Set(words.map(stemOf));
  const said = tokens.filter(({ word }) => word === "." || !JOINING.has(word));
  const hits = said.map(({ word }) => stems.has(stemOf(word)));
  const isRare = ({ word, place }) => !place && !isKnown(word);
  const used = said.filter(
    (token, at) => hits[at] && (isRare(token) || hits[at - 1] || hits[at + 1]),
  );
  const found = new Set(said.filter((_, at) => hits[at]).map(({ word }) => stemOf(word)));
  const rare = used.filter(isRare).length;
  return {
    used,
    rare,
    isWhole: found.size === stems.size,
    score: used.length > 0 ? found.size + rare + found.size / stems.size / 2 : 0,
  };
}

/** The matches that share the highest score, if any scores at all. */
export function bestOf(matches) {
  const top = Math.max(0, ...matches.map(({ score }) => score));
  return matches.filter(({ score }) => score > 0 && score === top);
}

/** The records whose reference is quoted, and the text without them. */
export function findReferences(text, records) {
  const quoted = records.filter(({ reference }) =>
    foldText(text).includes(foldText(reference.slice(2))),
  );
  const rest = quoted.reduce(
    (left, { reference }) =>
      left.replace(new RegExp(`([br]\\W?)?${reference.slice(2)}`, "gi"), " "),
    text,
  );
  return { quoted, rest, unknownReference: rest.match(REFERENCE)?.[0] };
}

/** Catalogue rows named in full, or by a rare word with another. `loosely`, a rare word will do. */
export function findEntries(text, { entries, placeWords }, loosely) {
  const tokens = splitWords(text).map((word) => ({ word }));
  const isNamed = ({ used, rare, isWhole }) =>
    (isWhole && (used.length > 1 || rare > 0)) ||
    (rare > 0 && (used.length > 1 || loosely) && used.some(({ word }) => !placeWords.has(word)));
  const matches = entries.map((entry) => ({ entry, ...matchName(tokens, entry.words) }));
  return bestOf(matches.filter(isNamed)).map(({ entry }) => entry);
}
