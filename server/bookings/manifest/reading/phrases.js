import { foldText } from "../../../../core/text.js";

/** "D.O.B." gives "dob", "roomType" gives "room type" and "Reisepass-Nr." gives "reisepass nr". */
export const wordsOf = (text) =>
  foldText(text.normalize("NFKC").replace(/(?<=\p{Ll})(?=\p{Lu})/gu, " "))
    .replace(/(?<=(?:^|[^\p{L}])\p{L})\.(?=\p{L}(?!\p{L}))/gu, "")
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, " ")
    .trim();

/**
 * A pattern that finds any of the comma-separated phrases, as whole words, in what `wordsOf`
 * gives. A * stands for the rest of a word.
 */
export function anyOf(phrases) {
  const choices = foldText(phrases)
    .trim()
    .split(/\s*,\s*/)
    .join("|");
  return new RegExp(`(?<!\\p{L})(?:${choices.replaceAll("*", "\\p{L}*")})(?!\\p{L})`, "u");
}

const NOT_KNOWN_YET =
  /^(|tb[acd]|n ?a|none|null|nil|unknown|pending|to follow|to be \w+|folgt|unbekannt|k ?a|inconnue?|a venir|a confirmer|pendiente|chua co)$/;

/** Empty, a dash, "TBA", "N/A" and the like. */
export const isPlaceholder = (text) => NOT_KNOWN_YET.test(wordsOf(text));
