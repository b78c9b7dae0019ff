// Which of the partner's records, packages and catalogue entries a question names.
import { foldText } from "../../../core/text.js";
import { GROUP_SYNONYMS } from "../vocabulary/index.js";
import { isChatter, isKnown } from "./tags.js";
import { readTokens, splitWords } from "./words.js";

const JOINING = new Set(["and", "the", "of", "a", "in", "on", "to", "from", "with", "."]);
const REFERENCE = /\b[br]-(?=[a-z]*\d)[a-z0-9]{6}\b/i;

const SYNONYM_OF = new Map(
  GROUP_SYNONYMS.flatMap((group) => group.map((word) => [word, group[0]])),
);

const stemOf = (word) => SYNONYM_OF.get(word) ?? word.replace(/(?<=\w{3})s$/, "");

/** A name's words, without those that only join the others. */
export const nameWords = (name, places) =>
  readTokens(name, places)
    .map(({ word }) => word)
    .filter((word) => !JOINING.has(word) && !/^\d/.test(word));

/**
 * How far the tokens spell a name. A rare word names it alone; everyday words and places do so
 * only side by side, as in "the food tour", or as in "the food one". `used` are the name's tokens.
 */
function matchName(tokens, words) {
  const stems = new Set(words.map(stemOf));
  const said = tokens.filter(({ word }) => word === "." || !JOINING.has(word));
  const hits = said.map(({ word }) => stems.has(stemOf(word)));
  const isRare = ({ word, place }) => !place && !isKnown(word);
  const isNickname = (token) => {
    const at = tokens.indexOf(token);
    return (
      !token.place && tokens[at - 1]?.word === "the" && /^(one|lot)$/.test(tokens[at + 1]?.word)
    );
  };
  const used = said.filter(
    (token, at) => hits[at] && (isRare(token) || isNickname(token) || hits[at - 1] || hits[at + 1]),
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
function bestOf(matches) {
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

/** Catalogue rows named in full, or by a rare word with another. `loosely`, one will do for a sight. */
export function findEntries(text, { entries, placeWords }, loosely) {
  const tokens = splitWords(text).map((word) => ({ word }));
  const isNamed = ({ entry: { table, words }, used, rare, isWhole }) => {
    // Restaurants are named after everyday things, so a part of a name says nothing.
    if (table === "restaurants") return isWhole && used.length > 1;
    if (isWhole) return used.length > 1 || rare > 0;
    const positions = used.map(({ word }) => words.map(stemOf).indexOf(stemOf(word)));
    const isEnough = positions[0] < positions[1] || (loosely && table === "sights");
    return (
      isEnough && rare > 0 && used.some(({ word }) => !placeWords.has(word) && !isChatter(word))
    );
  };
  const said = new Set(tokens.map(({ word }) => stemOf(word)));
  const matches = entries
    .filter(({ words }) => words.some((word) => said.has(stemOf(word))))
    .map((entry) => ({ entry, ...matchName(tokens, entry.words) }));
  return bestOf(matches.filter(isNamed)).map(({ entry }) => entry);
}

const matchAll = (tokens, named) => named.map((one) => ({ one, ...matchName(tokens, one.words) }));

/** A match is dropped when a better one explains the same words. */
function distinctMatches(matches) {
  const isOutdone = (match) =>
    matches.some(
      (other) => other.score > match.score && match.used.every((t) => other.used.includes(t)),
    );
  return matches.filter((match) => match.score > 0 && !isOutdone(match));
}

export const isByName = ({ used }) => used.some(({ place }) => !place);

/** The packages that fit best, and any other that is named apart from them. */
export function findOffers(tokens, packages) {
  const matches = distinctMatches(matchAll(tokens, packages)).sort((a, b) => b.score - a.score);
  const isAnother = ({ isWhole, used }) =>
    (isWhole || isByName({ used })) &&
    used.length > 1 &&
    !used.some((t) => matches[0].used.includes(t));
  return matches.filter((match) => match.score === matches[0].score || isAnother(match));
}

/** The partner's records that are named better than the best package, and not as an entry. */
export function findOwn(tokens, records, [offer], entryWords) {
  return distinctMatches(matchAll(tokens, records).filter(isByName)).filter(
    ({ used, score, rare }) =>
      !used.every(({ word }) => entryWords.has(word)) &&
      (score > (offer?.score ?? 0) || (rare > 0 && !used.every((t) => offer.used.includes(t)))),
  );
}
