// Stage 2e: however a form lays out a question and its answer, they become "label: answer".
import { anyIs, FACTS, is } from "./nearby.js";
import { reread } from "./tagSets.js";

const LABELS = ["arrive", "depart", "goHome", "countLabel", "night", "day", "tierLabel", "drop"];
const LONGEST_LABEL = 5;
const LONGEST_QUESTION = 18;
const LONGEST_ANSWER = 12;

function toColon(token) {
  token.key = ":";
  return reread(token, { colon: true, pause: true });
}

function splitLines(tokens) {
  const lines = [{ words: [], end: undefined }];
  for (const token of tokens) {
    if (token.key !== "\n") lines.at(-1).words.push(token);
    else {
      lines.at(-1).end = token;
      lines.push({ words: [], end: undefined });
    }
  }
  return lines;
}

/** Drops the "?" or "*" before a label's colon, and the "Q:" or "A:" before it. */
function withoutDecoration(words, isInterview) {
  const hasPrefix = isInterview && /^[QAR]$/.test(words[0]?.raw) && words[1]?.key === ":";
  const isMark = (token, index) =>
    words[index + 1]?.key === ":" && "?*".includes(token.key) && !is(words[index - 1], "number");
  return words.filter((token, index) => !(hasPrefix && index < 2) && !isMark(token, index));
}

/** The brackets in "Number of guests (aged 12 and over): 28" help the client, and say nothing. */
function withoutHint(words) {
  const open = words.findIndex(({ key }) => key === "(");
  if (open < 1 || open > LONGEST_LABEL * 2) return words;
  const close = words.findIndex(({ key }) => key === ")");
  const label = words.slice(0, open);
  const isHint =
    close > open &&
    is(words[close + 1], "colon", "dash") &&
    anyIs(words.slice(close + 2, close + 4), "number") &&
    anyIs(label, "countLabel", "people", "member", "child", "tierLabel") &&
    !anyIs(label, ...FACTS);
  return isHint ? [...label, ...words.slice(close + 1)] : words;
}

const isAnswer = (words) =>
  words.length <= LONGEST_ANSWER &&
  anyIs(words.slice(0, 3), ...FACTS, "ordinal") &&
  !words.some(({ key }) => key === ":" || key === "?");

const isQuestion = (words) =>
  words.length <= LONGEST_QUESTION && anyIs(words, "question") && !anyIs(words, "place");

const isLabel = (words) =>
  words.length <= LONGEST_LABEL &&
  anyIs(words, ...LABELS) &&
  !anyIs(words, ...FACTS, "ordinal", "one", "stop", "colon", "comma") &&
  !is(words[0], "bullet");

/** Whether an empty box stands before the token. */
export const isUnticked = ({ previous }) =>
  is(previous, "emptyBox") || (is(previous, "close") && is(previous.previous, "open"));

/** A table's row, "| In | 4 Sep |", is a label and its answer. */
function readTables(lines) {
  for (const line of lines.filter(({ words }) => words[0]?.key === "|")) {
    const bars = line.words.filter(({ key }) => key === "|");
    if (bars.length !== 3 || bars[2] !== line.words.at(-1)) continue;
    line.words = line.words.slice(1, -1);
    toColon(bars[1]);
  }
}

/** Lines that start "2.1", "2.2" are numbered, and not dated. */
function dropSectionNumbers(lines) {
  const numbered = lines.filter(({ words }) => is(words[0], "pair") && words[0].raw.includes("."));
  const figures = numbered.map(({ words }) => words[0].raw.split(".").map(Number));
  const follows = (a, b) => a && b && a[0] === b[0] && b[1] === a[1] + 1;
  numbered.forEach(({ words }, index) => {
    if (follows(figures[index - 1], figures[index]) || follows(figures[index], figures[index + 1]))
      words.shift();
  });
}

export function joinAnswers(tokens) {
  if (!tokens.some(({ shape, key }) => shape === "mark" && "\n?:(|".includes(key))) return tokens;
  const lines = splitLines(tokens);
  readTables(lines);
  dropSectionNumbers(lines);
  const isInterview = lines.some(({ words }) => words[0]?.raw === "Q");
  const tidied = lines.map(({ words }) => withoutHint(withoutDecoration(words, isInterview)));
  const joined = [];
  tidied.forEach((words, index) => {
    const { end } = lines[index];
    const mark = words.findIndex(({ key }) => key === "?");
    const endsLine = mark === words.length - 1;
    const answer = mark < 0 || endsLine ? (tidied[index + 1] ?? []) : words.slice(mark + 1);
    const joins =
      isAnswer(answer) && (mark < 0 ? isLabel(words) : isQuestion(words.slice(0, mark)));
    if (joins) toColon(words[mark] ?? end);
    for (const word of words) joined.push(word);
    if (end && !(joins && endsLine)) joined.push(end);
  });
  return joined;
}
