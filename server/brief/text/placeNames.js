// Stage 2c: recognise the catalogue's places, whatever their accents, spacing or small typos.
import { isTypoOf } from "./lexicon.js";
import { nextPiece, scan } from "./scan.js";

const MOST_WORDS = 6;
const SHORTEST_TYPO = 5;
const LONG_NAME = 8;
const indexes = new WeakMap();

function buildIndex(places) {
  const names = new Map();
  const airports = new Map();
  const beginnings = new Set();
  for (const place of places) {
    for (const spelling of [place.name, place.localName ?? "", ...(place.aliases ?? [])]) {
      const words = scan(spelling).filter(({ shape }) => shape !== "mark");
      const key = words.map((word) => word.key).join("");
      if (!key || (names.has(key) && spelling !== place.name)) continue;
      names.set(key, { name: place.name, words: words.length });
      for (let length = 1; length <= key.length; length += 1) beginnings.add(key.slice(0, length));
    }
    // Places that share an airport list it too; the first row is the one it is named after.
    for (const code of String(place.airport ?? "").match(/[A-Z]{3}/g) ?? []) {
      if (!airports.has(code)) airports.set(code, place.name);
    }
  }
  const longNames = new Map();
  for (const entry of [...names].filter(([key]) => key.length >= SHORTEST_TYPO - 1)) {
    const initial = entry[0][0];
    longNames.set(initial, [...(longNames.get(initial) ?? []), entry]);
  }
  return { names, airports, beginnings, longNames };
}

export function placeIndex(places) {
  if (!indexes.has(places)) indexes.set(places, buildIndex(places));
  return indexes.get(places);
}

/** Whether a name or an airport code begins with this word, which remembers the answer. */
export function beginsPlace(index, { word }) {
  if (word.placeIndex !== index) {
    word.placeIndex = index;
    word.beginsPlace = index.beginnings.has(word.key) || index.airports.has(word.raw.toUpperCase());
  }
  return word.beginsPlace;
}

/** The next word of a name, passing over a hyphen, an apostrophe or the dot in "St.Malo". */
function nextWord(pieces, index) {
  const next = nextPiece(pieces, index);
  return /^['.]$/.test(pieces[next]?.key) && pieces[next + 1]?.glued ? next + 1 : next;
}

/** The longest name or airport code that starts at a piece, as `{ last, tags }`, or null. */
export function findPlace({ names, airports, beginnings }, pieces, first) {
  let found = null;
  let key = "";
  for (let index = first; pieces[index]?.shape === "word"; index = nextWord(pieces, index)) {
    key += pieces[index].key;
    if (!beginnings.has(key)) break;
    if (names.has(key)) found = { last: index, tags: { place: names.get(key).name } };
  }
  if (found) return found;
  // "my dad" is no airport, so a code in lower case counts only inside a route such as han-dad.
  const { raw } = pieces[first];
  if (raw.length !== 3 || !airports.has(raw.toUpperCase())) return null;
  const inRoute = [first - 1, first + 1].some((at) => /^[-/>]$/.test(pieces[at]?.key));
  const code = inRoute || !/[aeiou]/.test(raw) ? raw.toUpperCase() : raw;
  const place = airports.get(code);
  if (place) return { last: first, tags: { place, airportCode: true } };
  return null;
}

/** A name with one slip in it. `isKnown` keeps ordinary words from being read as names. */
export function findMistypedPlace({ longNames, beginnings }, pieces, first, isKnown) {
  const candidates = longNames.get(pieces[first].key[0]);
  if (!candidates) return null;
  let key = "";
  let index = first;
  for (let words = 1; words <= MOST_WORDS && pieces[index]?.shape === "word"; words += 1) {
    key += pieces[index].key;
    const mayBeName = (words > 1 || key.length <= 3) && beginnings.has(key);
    if (!mayBeName && isKnown(index)) return null;
    // A small word typed with its accents is meant as it stands: "con đã" is not Con Dao.
    const isMeant =
      pieces[index].raw === pieces[index].lower && pieces[index].key !== pieces[index].raw;
    const match =
      !isMeant &&
      key.length >= SHORTEST_TYPO &&
      candidates.find(
        ([name, entry]) =>
          isTypoOf(key, name) &&
          words <= entry.words &&
          (name.length >= LONG_NAME || !isKnown(first)) &&
          isTelling(key, name, pieces[first], pieces[first - 1]),
      );
    if (match) return { last: index, tags: { place: match[1].name, typo: true } };
    // A name may have only one slip, so its first word cannot be far from a name's beginning.
    if (words > 1 && !beginnings.has(key) && !beginnings.has(pieces[first].key)) return null;
    index = nextPiece(pieces, index);
  }
  return null;
}

/** Short names are one letter away from many words, so they need a capital or the same letters. */
function isTelling(typed, name, piece, previous) {
  const letters = (word) => [...new Set(word)].sort().join("");
  if (piece.key !== piece.lower) return false;
  if (name.length >= LONG_NAME || letters(typed) === letters(name)) return true;
  const isSurname = previous?.shape === "word" && previous.raw !== previous.lower;
  return name.length >= 6 && piece.raw !== piece.lower && !isSurname;
}
