// A message becomes plain words, with shorthand spelled out and places recognised.
import { foldText } from "../../../core/text.js";
import { isTypoOf } from "../../brief/text/lexicon.js";
import { placeIndex } from "../../brief/text/placeNames.js";
import { NUMBER_WORDS, SHORTHAND } from "../vocabulary/index.js";
import { isChatter, isKnown, KNOWN_WORDS } from "./tags.js";

const MOST_WORDS_IN_PLACE = 5;
const SHORTEST_TYPO = 5;
const SHORTEST_SKELETON = 3;

const SPELLED_OUT = new Map(
  Object.entries(SHORTHAND).flatMap(([full, shorts]) =>
    shorts.split(" ").map((short) => [short, full.split(" ")]),
  ),
);

const NUMBER = `(?:${[...NUMBER_WORDS.keys()].join("|")})\\b`;
const UNIT = `(?:${[...NUMBER_WORDS.keys()].slice(0, 9).join("|")})\\b(?![ -](?:star|day|night))`;
const UNDER_HUNDRED = `(?:(?=\\w+ty)${NUMBER}[ -]${UNIT}|${NUMBER})`;
const SPELLED_NUMBER = new RegExp(
  `\\b(?:(?:(?:a|${UNIT}) )?hundred(?: (?:and )?${UNDER_HUNDRED})?|(?!one\\b)${UNDER_HUNDRED})`,
  "g",
);

/** "forty five" or "a hundred and twenty". "One" alone is more often a pronoun, and stays. */
const valueOf = (spelled) =>
  spelled
    .split(/[ -]/)
    .reduce(
      (sum, word) => (word === "hundred" ? (sum || 1) * 100 : sum + (NUMBER_WORDS.get(word) ?? 0)),
      0,
    );

export const splitWords = (text) =>
  foldText(text)
    .replace(/\b(what|where|when|who|how|there|it|that)['’]s\b/g, "$1 is")
    .replace(/(?<!\blet)['’](s|d|ve|re|ll|m)\b/g, "")
    .replace(/['’]|(?<=\b[ow])\/(?=[so]\b)/g, "")
    .replace(SPELLED_NUMBER, valueOf)
    .replace(/(?<=\d)(,(?=\d{3}\b)|\.\d\d?\b)/g, "")
    .replace(/(?<=\d)(st|nd|rd|th)\b/g, " th")
    .replace(/(?<=\d):\d\d\b/g, " am")
    .replace(/\+(?= ?\d)/g, " plus ")
    .replace(/(?<=\d) ?\*/g, " star ")
    .replaceAll("%", " percent ")
    .replaceAll("$", " usd ")
    .replaceAll("&", " and ")
    .replace(/[.,;:!?\n]+|\s[-–—]\s/g, " . ")
    .match(/[a-z]+|\d+|\./g)
    ?.flatMap((word) => SPELLED_OUT.get(word) ?? word) ?? [];

/** Whether a text has the word or phrase, in any of its forms. */
export function mentions(text, word) {
  const stem = word.replace(/(?<=\w{4})(?:ing|ed|ers?|es|e)$|(?<=\w{3})s$/, "");
  return new RegExp(`\\b${stem}(?:s|e|es|ed|ing|ers?)?\\b`).test(splitWords(text).join(" "));
}

function placeAt(words, first, { names, longNames }) {
  for (let count = MOST_WORDS_IN_PLACE; count > 0; count -= 1) {
    const entry =
      first + count <= words.length && names.get(words.slice(first, first + count).join(""));
    if (entry) return { place: entry.name, count };
  }
  for (const count of isKnown(words[first]) ? [] : [1, 2]) {
    const typed = words.slice(first, first + count).join("");
    const near = longNames.get(typed[0])?.find(([name]) => isTypoOf(typed, name));
    if (near) return { place: near[1].name, count };
  }
  return null;
}

/** Tokens are `{ word, place?, typed? }`. A place is one token, whose word is its name in the catalogue. */
export function readTokens(text, places) {
  const words = splitWords(text);
  const index = placeIndex(places);
  const tokens = [];
  for (let at = 0; at < words.length;) {
    const code = words[at].toUpperCase();
    const byAirport = text.includes(code) && index.airports.get(code);
    const { place = byAirport, count = 1 } = placeAt(words, at, index) || {};
    const typed = words.slice(at, at + count).join(" ");
    tokens.push(place ? { word: place, place, typed } : { word: words[at] });
    at += count;
  }
  return tokens;
}

const withoutVowels = (word) => word[0] + word.slice(1).replace(/[aeiou]/g, "");

/** What an unfamiliar word was meant as: a slip, a word without its vowels, or two run together. */
function wordsMeant(word, names) {
  const candidates = [...names, ...KNOWN_WORDS];
  const first = [...names].find(
    (name) => word.startsWith(name) && names.has(word.slice(name.length)),
  );
  if (first) return [first, word.slice(first.length)];
  const meant =
    (word.length >= SHORTEST_TYPO && candidates.find((other) => isTypoOf(word, other))) ||
    (word.length >= SHORTEST_SKELETON && candidates.find((other) => withoutVowels(other) === word));
  return [meant || word];
}

/** `names` are the words in the names of records and packages, and `spelt` other real words. */
export const correctTypos = (tokens, names, spelt) =>
  tokens.flatMap((token) =>
    isKnown(token.word) || names.has(token.word) || spelt.has(token.word) || isChatter(token.word)
      ? token
      : wordsMeant(token.word, names).map((word) => ({ word })),
  );
