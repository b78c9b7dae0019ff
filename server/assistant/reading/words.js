// Stage 1: a message becomes plain words, with shorthand spelled out and places recognised.
import { foldText } from "../../../core/text.js";
import { isTypoOf } from "../../brief/text/lexicon.js";
import { placeIndex } from "../../brief/text/placeNames.js";
import { NUMBER_WORDS, SHORTHAND } from "../vocabulary/index.js";
import { isKnown, KNOWN_WORDS } from "./tags.js";

const MOST_WORDS_IN_PLACE = 5;
const SHORTEST_TYPO = 5;

const SPELLED_OUT = new Map([
  ...Object.entries(SHORTHAND).flatMap(([full, shorts]) =>
    shorts.split(" ").map((short) => [short, full.split(" ")]),
  ),
  ...Object.entries(NUMBER_WORDS).map(([word, number]) => [word, [String(number)]]),
]);

export const splitWords = (text) =>
  foldText(text)
    .replace(/\b(what|where|when|who|how|there|it|that)['’]s\b/g, "$1 is")
    .replace(/(?<!\blet)['’](s|d|ve|re|ll|m)\b/g, "")
    .replace(/['’]/g, "")
    .replace(/(?<=\d)(,(?=\d{3}\b)|(st|nd|rd|th)\b)/g, "")
    .replace(/(?<=\d) ?\*/g, " star ")
    .replaceAll("%", " percent ")
    .replaceAll("$", " usd ")
    .replaceAll("&", " and ")
    .replace(/[.,;:!?\n]+|\s[-–—]\s/g, " . ")
    .match(/[a-z]+|\d+|\./g)
    ?.flatMap((word) => SPELLED_OUT.get(word) ?? word) ?? [];

function placeAt(words, first, { names, longNames }) {
  for (let count = MOST_WORDS_IN_PLACE; count > 0; count -= 1) {
    const entry =
      first + count <= words.length && names.get(words.slice(first, first + count).join(""));
    if (entry) return { place: entry.name, count };
  }
  const word = words[first];
  const near = !isKnown(word) && longNames.find(([name]) => isTypoOf(word, name));
  return near && { place: near[1].name, count: 1 };
}

/** Tokens are `{ word, place? }`. A place is one token, whose word is its name in the catalogue. */
export function readTokens(text, places) {
  const words = splitWords(text);
  const index = placeIndex(places);
  const tokens = [];
  for (let at = 0; at < words.length;) {
    const code = words[at].toUpperCase();
    const byAirport = text.includes(code) && index.airports.get(code);
    const { place = byAirport, count = 1 } = placeAt(words, at, index) || {};
    tokens.push(place ? { word: place, place } : { word: words[at] });
    at += count;
  }
  return tokens;
}

/** Puts one slip right in a word that is neither known nor among `names`. */
export function correctTypos(tokens, names) {
  return tokens.map((token) => {
    const { word } = token;
    if (word.length < SHORTEST_TYPO || isKnown(word) || names.has(word)) return token;
    const meant = [...names, ...KNOWN_WORDS].find((other) => isTypoOf(word, other));
    return meant ? { word: meant } : token;
  });
}
