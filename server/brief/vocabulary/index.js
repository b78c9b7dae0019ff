// A vocabulary maps each tag to its phrases, separated by commas. The longest phrase wins.
// A tag with values maps each value to its phrases. "stem*" and "*ending" match parts of words.
import { foldText } from "../../../core/text.js";
import de from "./de/index.js";
import en from "./en/index.js";
import es from "./es/index.js";
import fr from "./fr/index.js";
import vi from "./vi/index.js";

export { default as COMMON } from "./common.js";

export const LANGUAGES = { en, fr, de, es, vi };

const split = (list) =>
  Array.isArray(list) ? list : list.split(",").map((phrase) => phrase.trim());

/** One tag's entry as `[phrase, value]` pairs. */
export function phrasesOf(entry = []) {
  if (typeof entry === "string" || Array.isArray(entry)) {
    return split(entry).map((phrase) => [phrase, true]);
  }
  return Object.entries(entry).flatMap(([value, list]) =>
    split(list).map((phrase) => [phrase, /^\d+$/.test(value) ? Number(value) : value]),
  );
}

/** A pattern for a tag's phrases in every language, for the stage that runs before tagging. */
export const anyOf = (tag) =>
  Object.values(LANGUAGES)
    .flatMap((vocabulary) => phrasesOf(vocabulary[tag]))
    .map(([phrase]) => foldText(phrase).replaceAll("ß", "(?:ß|ss)"))
    .join("|");
