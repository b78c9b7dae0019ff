import { isPlaceholder } from "./phrases.js";

const TITLES = `mr mrs ms miss mstr master mx dr prof sir rev herr frau mme mlle monsieur madame
  sr sra srta sig sig.ra dott dhr mevr ông bà`.split(/\s+/);

// "Sr" after a name means senior, and several of the others are also surnames.
const CLOSING_TITLES = ["mr", "mrs", "ms", "miss", "mstr", "dr", "chd", "inf"];

const isOneOf = (titles, word) => titles.includes(word.toLowerCase().replace(/\.$/, ""));

function withoutTitles(name) {
  const words = name.split(/\s+/).filter(Boolean);
  while (words.length > 1 && (isOneOf(TITLES, words[0]) || words[0] === "M.")) words.shift();
  while (words.length > 1 && isOneOf(CLOSING_TITLES, words.at(-1))) words.pop();
  return words.join(" ");
}

function readPart(text) {
  // "s/o" and "a/l" ("son of") are part of many Singaporean and Malaysian names.
  const slash = text.search(/(?<!\s[sda])\//i);
  if (slash < 0) return withoutTitles(text);
  const [surname, given] = [text.slice(0, slash), text.slice(slash + 1)].map(withoutTitles);
  return `${given} ${surname}`.trim();
}

/** Given names, then the surname, from a row's name cells. Airlines write SURNAME/GIVEN MR. */
export function readName(cells) {
  // "Na" is a name, though elsewhere it means "not available".
  const written = cells.filter((text) => /^na$/i.test(text) || !isPlaceholder(text));
  return written.map(readPart).join(" ");
}
