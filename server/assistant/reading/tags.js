import { CHATTER, PLAIN_WORDS, TAGS } from "../vocabulary/index.js";

const phrasesOf = (list) => list.split(",").map((phrase) => phrase.trim().split(/\s+/));

function slotPattern(slot) {
  if (slot === "_") return "(?:[^ .]+ ){0,3}";
  if (slot.startsWith("!")) return `(?!${slotPattern(slot.slice(1))})`;
  const choices = slot
    .replace(/\?$/, "")
    .replaceAll(".", "\\.")
    .replaceAll("*", "[a-z]*")
    .replaceAll("#", "\\d+");
  return `(?:(?:${choices}) )${slot.endsWith("?") ? "?" : ""}`;
}

const PATTERNS = Object.entries(TAGS).map(([tag, list]) => {
  const phrases = phrasesOf(list).map((slots) => slots.map(slotPattern).join(""));
  return [tag, new RegExp(` (?:${phrases.join("|")})`)];
});

const entries = Object.values(TAGS).flatMap((list) => list.match(/[a-z]+\*?/g));
const stems = entries.filter((entry) => entry.endsWith("*")).map((stem) => stem.slice(0, -1));
const STEM = new RegExp(`^(?:${stems.join("|")})`);

export const KNOWN_WORDS = new Set([...PLAIN_WORDS, ...entries.map((one) => one.replace("*", ""))]);

export const isKnown = (word) =>
  KNOWN_WORDS.has(word) || STEM.test(word) || !/^[a-z]{2}/.test(word);

const IDLE_WORDS = new Set([...CHATTER, ...PLAIN_WORDS]);

/** A word that colours a question, and is not what it asks for. */
export function isChatter(word) {
  const stem = word.replace(/(?<=\w{3})(?:s|es|ed|ing|er|ers|est)$/, "");
  const forms = [word, stem, `${stem}e`, stem.replace(/(.)\1$/, "$1"), stem.replace(/i$/, "y")];
  return /\w{4}ly$/.test(word) || forms.some((form) => IDLE_WORDS.has(form));
}

const IDIOM = new RegExp(new Map(PATTERNS).get("idiom"), "g");

/** The tags whose phrases occur among the words. */
export function tagsOf(words) {
  const text = ` . ${words.join(" ")} . `;
  const textFor = (tag) => (tag === "deed" ? text.replace(IDIOM, " idiom ") : text);
  const found = PATTERNS.filter(([tag, pattern]) => pattern.test(textFor(tag)));
  return new Set(found.map(([tag]) => tag));
}
