// Between the cells of a spreadsheet and the values of catalogue rows.
import { splitList } from "../../core/schemas/catalogueRows.js";
import { MONTHS, WEEKDAYS } from "../../core/schemas/catalogueTables.js";
import { foldText } from "../../core/text.js";
import { readDayColumn, readNumberColumn } from "../platform/tableFiles/index.js";

const YES = /^(yes|y|true|1|x|✓|ja|wahr|oui|vrai|si|co)$/;
const NO = /^(no|n|false|0|nein|falsch|non|faux|khong)$/;
const LEFT_OPEN = /^([-–—]|n\/?a|null|none|tba|tbc|on request)$/i;
const FAILED_FORMULA = /^#(N\/A|NV|\p{Lu}[\p{Lu}/0]+[!?])$/u;
const LATEST_YEAR = 2099;

const twoDigits = (number) => String(number).padStart(2, "0");
const squash = (text) => foldText(String(text)).replace(/[^a-z0-9]/g, "");

/** "Team building", "4-star" and "Monday" find teamBuilding, 4 and Mon. */
function toChoice(cell, choices) {
  const word = squash(cell);
  const stars = String(cell).match(/^(\d)([.,]0+|[ -]?(stars?|\*|★))$/i)?.[1];
  const begins = (choice) =>
    /^[A-Z]/.test(choice) && /^[a-z]+\.?$/i.test(cell) && word.startsWith(squash(choice));
  return choices.find((choice) => squash(choice) === (stars ?? word) || begins(choice)) ?? cell;
}

/** Weekdays and months may be given as a run, such as "Mon-Fri" or "Nov to Feb". */
function toChoices(item, choices) {
  const ends = item.split(/ ?[-–] ?| to /).map((end) => choices.indexOf(toChoice(end, choices)));
  if (![MONTHS, WEEKDAYS].includes(choices) || ends.length !== 2 || ends.includes(-1)) {
    return [toChoice(item, choices)];
  }
  const [first, last] = ends;
  return [...choices, ...choices].slice(first, last + 1 + (last < first ? choices.length : 0));
}

function toYesNo(cell) {
  const word = foldText(String(cell));
  return YES.test(word) || (NO.test(word) ? false : cell);
}

/** Spreadsheets turn "10-31" into a date of this year, and save that as "31-Oct". */
function toMonthDay(cell) {
  const text = String(cell).replace(/^\d{4}-/, "");
  const month = MONTHS.findIndex((name) => squash(text).includes(squash(name))) + 1;
  const day = text.match(/^\D*(\d{1,2})\D*$/)?.[1];
  return month && day ? `${twoDigits(month)}-${twoDigits(day)}` : text;
}

function toTime(cell) {
  const clock = String(cell).match(/^(\d{1,2})[:.h](\d{2})(?::00)? ?(?:([ap])\.?m\.?)?$/i);
  if (!clock || typeof cell === "number") return cell;
  const [, hour, minute, half] = clock;
  return `${twoDigits(half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour)}:${minute}`;
}

const eachCell = (convert) => (cells, column) =>
  cells.map((cell) => ({ value: cell === null ? null : convert(cell, column) }));

const numbers = (convert) => (cells) =>
  readNumberColumn(cells).map((it) => (it.value ? convert(it.value) : it));

function toAmount(value) {
  if (value.startsWith("-")) return { error: `${value} is negative; a rate cannot be.` };
  return /\.\d{3}/.test(value) ? { error: `${value} has more than two decimals.` } : { value };
}

/** A workbook stores a cell that shows 10% as 0.1. */
function readPlainNumbers(cells, { key }) {
  const isFraction = (cell) => typeof cell === "number" && cell !== 0 && Math.abs(cell) < 1;
  return numbers((value) => ({ value: Number(value) }))(cells).map((reading, at) =>
    key.endsWith("Pct") && isFraction(cells[at])
      ? { error: `${cells[at]} may be a cell formatted as a percentage. Enter 10 for 10%.` }
      : reading,
  );
}

const READERS = {
  text: eachCell(String),
  place: eachCell(String),
  whole: readPlainNumbers,
  number: readPlainNumbers,
  amount: numbers(toAmount),
  monthDay: eachCell(toMonthDay),
  time: eachCell(toTime),
  yesNo: eachCell(toYesNo),
  choice: eachCell((cell, { choices }) => toChoice(cell, choices)),
  list: eachCell((cell, { choices }) =>
    splitList(String(cell)).flatMap((item) => (choices ? toChoices(item, choices) : item)),
  ),
};

/** A table's date columns are read together, since one person typed them all one way. */
function readDays(cellsByColumn, order) {
  const cells = cellsByColumn.flat();
  const { days, unreadable, question } = readDayColumn(cells, { order, latestYear: LATEST_YEAR });
  const readings = days.map((value) => ({ value }));
  for (const at of unreadable) readings[at] = { error: `"${cells[at]}" is not a date.` };
  if (question) readings[question.index] = { error: question.message, code: question.code };
  return cellsByColumn.map(({ length }, at) => readings.slice(at * length, (at + 1) * length));
}

/** For each column's key, a `{ value }` or `{ error }` for each row. */
export function readColumns(columns, rows, dateOrder) {
  const cellsOf = ({ key, type }) =>
    rows.map(({ cells }) => (type !== "text" && LEFT_OPEN.test(cells[key]) ? null : cells[key]));
  const dayColumns = columns.filter(({ type }) => type === "day");
  const days = readDays(dayColumns.map(cellsOf), dateOrder);
  const read = (column) => {
    const cells = cellsOf(column);
    const readings = days[dayColumns.indexOf(column)] ?? READERS[column.type](cells, column);
    return readings.map((reading, at) =>
      FAILED_FORMULA.test(cells[at])
        ? { error: `${cells[at]} is a formula that failed. Correct it, or empty the cell.` }
        : reading,
    );
  };
  return Object.fromEntries(columns.map((column) => [column.key, read(column)]));
}

export function toCell(value, { type }) {
  if (value === null) return null;
  if (type === "yesNo") return value ? "yes" : "no";
  if (type === "list") return value.join("; ") || null;
  // With the month in letters, no spreadsheet can swap it with the day.
  if (type === "monthDay") return `${Number(value.slice(3))} ${MONTHS[value.slice(0, 2) - 1]}`;
  return type === "amount" ? Number(value) : value;
}
