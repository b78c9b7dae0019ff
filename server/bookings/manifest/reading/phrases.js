import { foldText } from "../../../../core/text.js";

/** "D.O.B." gives "dob", "roomType" gives "room type" and "Reisepass-Nr." gives "reisepass nr". */
export const wordsOf = (text) =>
  text &&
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

export const NOT_TRAVELLING =
  anyOf(`cancelled, canceled, cxl, cxld, withdrawn, withdrew, dropped out,
  no show, not travel*, not coming, not going, not attending, waitlist*, wait list*, waiting list,
  storniert, storno, abgesagt, warteliste, annulé, annulée, liste d attente, cancelado, cancelada,
  lista de espera, annullato, geannuleerd`);

export const TICK = /^(x|y|yes|ja|oui|1|true|[✓✔√])$/i;
export const NO = /^(n|no|nein|non|0|false|declined)$/i;

const NOTHING = /^(|n ?a|none|null|nil|k ?a|x{3,}|0{5,})$/;

const NOT_KNOWN_YET = new RegExp(
  `^${
    anyOf(`tba, tbc, tbd, unknown, pending, to follow, to come, to be advised, to be confirmed, to be announced, to be named, to be provided, to be sent,
  not known, not available,
  not yet, missing, awaited, awaiting, folgt, unbekannt, inconnu, inconnue, à venir, à confirmer,
  pendiente, chưa có`).source
  }( \\d{1,2})?$`,
  "u",
);

/** Empty, a dash, "TBA", "N/A" and the like. */
export function isPlaceholder(text) {
  const words = wordsOf(text);
  return NOTHING.test(words) || NOT_KNOWN_YET.test(words);
}

/** A list repeats a few rooms and countries many times, so each is read once. */
export function remembering(read) {
  const known = new Map();
  return (text) => (known.has(text) ? known : known.set(text, read(text))).get(text);
}

/** The text in the first of these columns that has any. */
export const textIn = (cells, columns) =>
  columns.map((column) => cells[column] ?? "").find((text) => !isPlaceholder(text)) ?? "";
