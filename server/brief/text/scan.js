// Stage 2a: cut text into words, figures and marks, each with its position.
import { foldText } from "../../../core/text.js";

const FIGURES = [
  // A phone number in dotted pairs.
  ["digits", /\d\d(?:\.\d\d){4}/y],
  ["numericDate", /20\d\d\. (?:1[0-2]|0?\d)\. [0-3]?\d(?!\d)/y],
  ["numericDate", /[0-3]?\d(\. | \/ )(?:1[0-2]|0?\d)\1(?:20\d\d)(?!\d)/y],
  ["numericDate", /\d{4}[-/.]\d\d?[-/.]\d\d?(?!\d)/y],
  ["numericDate", /\d\d?(?:\/\d\d?\/|\.\d\d?\.|-\d\d?-)(?:20\d\d|\d\d)(?!\d)/y],
  ["time", /\d\d?[:h]\d\d(?!\d)/y],
  ["amount", /\d{1,3}(?:[,.\u00a0\u202f]\d{3}){1,3}(?!\d)/y],
  // In "08JAN28/15JAN28" the slash parts two dates.
  ["digits", /(?<=\d[A-Za-z]{3})\d\d(?=\/\d\d?[A-Za-z]{3})/y],
  ["pair", /\d\d?[./]\d\d?(?!\d)/y],
  // "14. 11." is a date only at either end of a range, since a list's items start that way too.
  ["pair", /[0-3]?\d\. (?:1[0-2]|0?\d)(?=\. ?(?:[-–~]|\p{Ll}{2,5}) ?\d\d?\.)/uy],
  ["pair", /(?<=\d\. ?(?:[-–~]|\p{Ll}{2,5}) ?)[0-3]?\d\. (?:1[0-2]|0?\d)(?=\.)/uy],
  ["digits", /\d+/y],
];
const MARKS = [["mark", /->|=>|(?<=\d)\.{3}(?=\d)|\.{4,}|_{3,}|-{3,}|\n|[^\s\ufe0f\u20e3]/uy]];
const WORDS = [
  ["word", /[a-zA-Z]+(?![a-zA-Z\u00aa-\u1fff])/y],
  ["word", /[\p{L}\p{M}]+/uy],
  ...MARKS,
];
const MOST_WORDS_KEPT = 30_000;
// A longer slice of a string would keep the whole email in memory.
const LONGEST_WORD_KEPT = 12;
const words = new Map();
const SAME_MARK = new Map(
  Object.entries({ "’": "'", "‘": "'", "´": "'", "–": "-", "—": "-", "‑": "-", "−": "-" }),
);

function plainMark(raw) {
  // A form may lead from a label to its value with a row of dots.
  if (raw.length > 2) return raw[0] === "-" || raw === "..." ? "-" : ":";
  return SAME_MARK.get(raw) ?? raw;
}

/** Common words recur, so each is folded once, and carries what the lexicons make of it. */
function wordFor(raw, shape) {
  let word = words.get(raw);
  if (word === undefined) {
    const lower = shape === "mark" ? plainMark(raw) : raw.toLowerCase();
    const isPlain = shape !== "word" || /^[a-z]+$/.test(lower);
    const key = isPlain ? lower : foldText(lower).replaceAll("ß", "ss");
    word = { raw, lower, key, languages: null, entries: [], placeIndex: null, beginsPlace: false };
    if (words.size >= MOST_WORDS_KEPT) words.clear();
    if (raw.length <= LONGEST_WORD_KEPT) words.set(raw, word);
  }
  return word;
}

// Later stages fill in the rest. Making every field here keeps all tokens one shape, and quick.
const newToken = (shape, word, start, glued) => ({
  shape,
  word,
  raw: word.raw,
  lower: word.lower,
  key: word.key,
  start,
  end: start + word.raw.length,
  glued,
  tags: null,
  meaning: null,
  bits: null,
  sentence: null,
  clause: null,
  placeInClause: 0,
  previous: undefined,
  next: undefined,
  opensLine: false,
  aside: undefined,
  corrects: false,
  inDate: false,
});

function pieceAt(text, start, glued) {
  const code = text.charCodeAt(start);
  const forms = code >= 48 && code <= 57 ? FIGURES : code >= 65 ? WORDS : MARKS;
  for (const [shape, pattern] of forms) {
    pattern.lastIndex = start;
    if (!pattern.test(text)) continue;
    return newToken(shape, wordFor(text.slice(start, pattern.lastIndex), shape), start, glued);
  }
  return null;
}

/** `key` is the piece without case or accents; `glued` means that no space comes before it. */
export function scan(text) {
  const pieces = [];
  let end = -1;
  for (let at = 0; at < text.length; at = Math.max(at + 1, end)) {
    const piece = text[at] !== " " && pieceAt(text, at, at === end);
    if (piece) {
      pieces.push(piece);
      end = piece.end;
    }
  }
  return pieces;
}

/** The index of the piece after this one, passing over the hyphen in "check-in". */
export function nextPiece(pieces, index) {
  if (pieces[index + 1]?.raw !== "-") return index + 1;
  const more = pieces[index + 2];
  const joins = pieces[index + 1].glued && more?.glued && more.shape === "word";
  return joins && pieces[index].shape === "word" ? index + 2 : index + 1;
}

const BULLET = /^(?:[-*•–·>|]|\d\d?[.)] (?!\p{L}+ (?:bis|\d)))/u;
const LIST_ITEM = new RegExp(`${BULLET.source}|^[^:.]{1,25}:(?!\\d)`, "u");
const DATED_LINE = /^(?:\S{1,9} |\p{L})?\d/u;
const ENDS_MID_PHRASE = /(?:,|(?:^| )\p{Ll}{1,4})$/u;

/** Joins lines that a mail program broke at a fixed width. A chat's lines start with a space. */
export function unwrap(paragraph) {
  if (!paragraph.includes("\n")) return paragraph;
  const lines = paragraph.split("\n");
  const width = lines.reduce((widest, line) => Math.max(widest, line.length), 0);
  const isProse = width >= (/[.?!:)]$/.test(paragraph.trimEnd()) ? 45 : 60) && width <= 82;
  if (!isProse) return paragraph;
  const isList = (pattern) => lines.filter((line) => pattern.test(line)).length > lines.length / 2;
  const isTimetable = lines.length > 3 && isList(DATED_LINE);
  // One bullet makes no list: it is the rest of "19 to\n24. Thanks" or "8 Nov\n- 19 Nov".
  const hasOneBullet = lines.filter((line) => BULLET.test(line)).length === 1;
  const isItem = (line, next) =>
    LIST_ITEM.test(next) && !(hasOneBullet && BULLET.test(next) && /[\p{L}\d]$/u.test(line));
  const runsOn = (line, next) =>
    !next.startsWith(" ") &&
    line.length + next.split(" ", 1)[0].length + 6 > width &&
    (isItem(line, next)
      ? !isList(LIST_ITEM) && (/^\p{Ll}/u.test(next) || ENDS_MID_PHRASE.test(line))
      : !isTimetable || !DATED_LINE.test(next));
  return lines.reduce(
    (text, line, index) => text + (line && runsOn(lines[index - 1], line) ? " " : "\n") + line,
  );
}
