// A traveller list as an agent saved it, read without guessing: what is unclear becomes a fault.
import { birthProblem, fullNameField, passportField } from "../../../../core/schemas/traveller.js";
import { invalidField } from "../../../platform/errors.js";
import { readDayColumn } from "../../../platform/tableFiles/index.js";
import { findList } from "./columns.js";
import { readCountry } from "./countries.js";
import { readName } from "./names.js";
import { anyOf, isPlaceholder, wordsOf } from "./phrases.js";
import { readRoom, roomCells } from "./rooms.js";

const MAX_ROWS = 1000;
const SCIENTIFIC = /^\d([.,]\d+)?e[+]\d+$|^\d[.,]\d+e\d+$/i;
const GROUPED_DIGITS = /^\d{1,3}([,.'’]\d{3})+$/;
// Lost letters, and markup or an email address pasted along with the name.
const NOT_OF_A_NAME = /[?\ufffd<>@]|&#?\w+;/;
const TOTAL = anyOf(
  "total, totals, totale, totalt, subtotal, summe, gesamt*, totaal, tổng cộng, tổng số, 合计, 合計",
);

/** The text in the first of these columns that has any. */
const textIn = (cells, columns) =>
  columns.map((column) => cells[column] ?? "").find((text) => !isPlaceholder(text)) ?? "";

const nameIn = (cells, columns) => readName(columns.name.map((column) => cells[column] ?? ""));

/** False for totals, notes, repeated headings and places that are still to be named. */
function isPerson({ cells }, { columns, headings }) {
  const name = nameIn(cells, columns);
  if (columns.name.every((column) => cells[column] === headings[column])) return false;
  const details = [columns.dob, columns.passportNo].map((indexes) => textIn(cells, indexes));
  if (details.some((text) => /\d.*\d.*\d.*\d.*\d/.test(text))) return true;
  const isNote = cells.filter(Boolean).length === 1 && /[\d:*#]/.test(name);
  return Boolean(name) && !isNote && !TOTAL.test(wordsOf(`${cells.find(Boolean)} ${name}`));
}

function readPassport(text, fault) {
  if (SCIENTIFIC.test(text)) return fault("passport_scientific", text);
  const digits = GROUPED_DIGITS.test(text) ? text.replace(/\D/g, "") : text.replace(/[.,]0+$/, "");
  const { success, data } = passportField.safeParse(digits);
  return success ? data : fault("bad_passport", text);
}

function checkName(name, fault) {
  if (!name) fault("missing_name");
  else if (NOT_OF_A_NAME.test(name) || !fullNameField.safeParse(name).success)
    fault("bad_name", name);
  return name;
}

/**
 * Gives `entries` (`{ row, traveller }`, with null for what is missing), `faults`, `skippedRows`
 * and, if the dates can be read two ways, a `dateQuestion`.
 */
export function readManifest(sheets, { today, dateOrder }) {
  const list = findList(sheets);
  if (!list) {
    throw invalidField(
      "file",
      'No column of names was found. Head the columns, such as "Name", "Passport", "Nationality", "Date of birth" and "Room".',
    );
  }
  if (list.rival) {
    throw invalidField(
      "file",
      `The sheets "${list.sheet}" and "${list.rival}" both hold a list. Put everyone on one sheet, or save each as its own file.`,
    );
  }
  if (list.rows.length > MAX_ROWS) {
    throw invalidField(
      "file",
      `This file has ${list.rows.length} rows; at most ${MAX_ROWS} are read.`,
    );
  }
  const { columns, headings } = list;
  const people = list.rows.filter((row) => isPerson(row, list));
  if (people.length === 0) throw invalidField("file", "This file has headings, but no travellers.");

  const grid = people.map(({ cells }) => cells);
  const rooms = roomCells(grid, columns.room);
  const births = grid.map((cells) => textIn(cells, columns.dob) || null);
  const dates = readDayColumn(births, { order: dateOrder, latestYear: Number(today.slice(0, 4)) });

  const faults = [];
  const entries = people.map(({ number: row, cells }, index) => {
    const fault = (code, text) => {
      faults.push({ code, row, text });
      return null;
    };
    const readKnown = (text, read, code) =>
      isPlaceholder(text) ? null : (read(text) ?? fault(code, text));
    const dob = dates.days[index];
    if (cells.slice(headings.length).some(Boolean)) fault("shifted_cells");
    if (dates.unreadable.includes(index) || birthProblem(dob, today))
      fault("bad_date", births[index]);
    const traveller = {
      fullName: checkName(nameIn(cells, columns), fault),
      passportNo: readPassport(textIn(cells, columns.passportNo), fault),
      nationality: readKnown(
        textIn(cells, columns.nationality),
        readCountry,
        "unknown_nationality",
      ),
      dob,
      roomType: readKnown(rooms[index], readRoom, "unknown_room"),
    };
    return { row, traveller };
  });

  const skippedRows = list.rows.filter((row) => !people.includes(row)).map(({ number }) => number);
  const dateQuestion = dates.question && {
    code: dates.question.code,
    message: dates.question.message,
    rows: [people[dates.question.index].number],
    answer: dates.question.code === "date_order" ? "dateOrder" : undefined,
  };
  return { entries, faults, skippedRows, dateQuestion };
}
