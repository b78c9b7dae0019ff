// Stage 2a: cut text into words, figures and marks, each with its position.
import { foldText } from "../../../core/text.js";

const SHAPES = [
  ["numericDate", /\d{4}[-/.]\d\d?[-/.]\d\d?(?!\d)/],
  ["numericDate", /\d\d?(?:\/\d\d?\/|\.\d\d?\.|-\d\d?-)(?:20\d\d|\d\d)(?!\d)/],
  ["time", /\d\d?[:h]\d\d(?!\d)/],
  ["amount", /\d{1,3}(?:[,.\u00a0\u202f]\d{3}){1,3}(?!\d)/],
  ["pair", /\d\d?[./]\d\d?(?!\d)/],
  ["digits", /\d+/],
  ["word", /[\p{L}\p{M}]+/u],
  ["mark", /->|=>|\.{4,}|_{3,}|\n|[^\s\ufe0f\u20e3]/u],
];
const PIECE = new RegExp(SHAPES.map(([, shape]) => `(${shape.source})`).join("|"), "gu");
const SAME_MARK = { "’": "'", "‘": "'", "´": "'", "–": "-", "—": "-", "‑": "-", "−": "-" };
const PLAIN = /^[ -~]*$/;

/** `key` is the piece without case or accents; `glued` means that no space comes before it. */
export function scan(text) {
  const pieces = [];
  for (const match of text.matchAll(PIECE)) {
    const raw = match[0];
    // A form may lead from a label to its value with a row of dots.
    const lower = SAME_MARK[raw] ?? (/^[._]{3}/.test(raw) ? ":" : raw.toLowerCase());
    pieces.push({
      shape: SHAPES[match.indexOf(raw, 1) - 1][0],
      raw,
      lower,
      key: PLAIN.test(lower) ? lower : foldText(lower).replaceAll("ß", "ss"),
      start: match.index,
      end: match.index + raw.length,
      glued: pieces.at(-1)?.end === match.index,
    });
  }
  return pieces;
}

/** The index of the piece after this one, passing over the hyphen in "check-in". */
export function nextPiece(pieces, index) {
  const [word, hyphen, more] = [pieces[index], pieces[index + 1], pieces[index + 2]];
  const joins = hyphen?.raw === "-" && hyphen.glued && more?.glued && more.shape === "word";
  return joins && word.shape === "word" ? index + 2 : index + 1;
}

const STARTS_ITEM = /^(?:[-*•–·>]|\d\d?[.)] |[^:.]{1,25}:|\S{1,9} \d)/;

/** Joins lines that a mail program broke at a fixed width. */
export function unwrap(paragraph) {
  const lines = paragraph.split("\n");
  const width = lines.reduce((widest, line) => Math.max(widest, line.length), 0);
  const isProse = width >= 45 && width <= 82 && /[.?!:)]$/.test(paragraph.trimEnd());
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      if (next === undefined) return line;
      const isFull = line.length + next.split(" ", 1)[0].length + 6 > width;
      const continues = /^\p{Ll}/u.test(next) || !STARTS_ITEM.test(next);
      return line + (isProse && isFull && continues ? " " : "\n");
    })
    .join("");
}
