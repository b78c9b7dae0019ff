// A traveller list as an agent saved it, read without guessing: what is unclear becomes a fault.
import { birthProblem, fullNameField } from "../../../../core/schemas/traveller.js";
import { invalidField } from "../../../platform/errors.js";
import { readDayColumn } from "../../../platform/tableFiles/index.js";
import { readCountry } from "./countries.js";
import { findList } from "./list.js";
import { bearerOf } from "./names.js";
import { readPassport } from "./passports.js";
import { findPeople } from "./people.js";
import { isPlaceholder, remembering, textIn } from "./phrases.js";
import { readRoom } from "./rooms.js";

// Lost letters, a failed formula, and markup or an email address pasted along with the name.
const NOT_OF_A_NAME = /[?\ufffd<>@]|&#?\w+;|#[A-Z]+!/;

const SAUDI_OR_SOUTH_AFRICAN = /^s\.?a\.?$/i;

/** A title stays where nothing else would tell Mr J Brown from Mrs J Brown. */
function needsTitle({ name, title }, people) {
  if (!title) return false;
  const lacksGivenName = (name.match(/[^\s.]{2,}/g) ?? []).length < 2;
  const isNamesake = (other) => other.name === name && bearerOf(other.title) !== bearerOf(title);
  return lacksGivenName || people.some(isNamesake);
}

function readTraveller(person, { dob, people, readers, fault }) {
  const { cells, guest, name, title, room } = person;
  const readKnown = (text, read, code) =>
    isPlaceholder(text) ? null : (read(text) ?? fault(code, text));

  if (!name) fault("missing_name");
  else if (NOT_OF_A_NAME.test(name) || !fullNameField.safeParse(name).success)
    fault("bad_name", name);
  const nationality = textIn(cells, guest.nationality);
  if (SAUDI_OR_SOUTH_AFRICAN.test(nationality)) fault("unclear_nationality", nationality);
  const passportText = textIn(cells, guest.passportNo);
  const passport = readPassport(passportText);
  const passportNo = passport.fault ? fault(passport.fault, passportText) : passport.number;
  return {
    fullName: !passportNo && !dob && needsTitle(person, people) ? `${title} ${name}` : name,
    passportNo,
    nationality: readKnown(nationality, readers.country, "unknown_nationality"),
    dob,
    roomType: readKnown(room, readers.room, "unknown_room"),
  };
}

/**
 * Gives `entries` (`{ row, title, traveller }`, with null for what is missing), `faults`,
 * `skippedRows`, `skippedSheets` and, if the dates can be read two ways, a `dateQuestion`.
 */
export function readManifest(sheets, { today, dateOrder }) {
  const list = findList(sheets);
  const { people, faults } = findPeople(list);
  if (people.length === 0) throw invalidField("file", "This file has headings, but no travellers.");

  const births = people.map(({ cells, guest }) => textIn(cells, guest.dob) || null);
  const dates = readDayColumn(births, { order: dateOrder, latestYear: Number(today.slice(0, 4)) });

  const readers = { country: remembering(readCountry), room: remembering(readRoom) };
  const entries = people.map((person, index) => {
    const { row, cells, title } = person;
    const fault = (code, text) => {
      faults.push({ code, row, text });
      return null;
    };
    const dob = dates.days[index];
    if (cells.slice(list.width).some(Boolean)) fault("shifted_cells");
    if (dates.unreadable.includes(index) || birthProblem(dob, today))
      fault("bad_date", births[index]);
    return { row, title, traveller: readTraveller(person, { dob, people, readers, fault }) };
  });

  const rowsRead = new Set(people.map(({ row }) => row));
  const skippedRows = list.rows.map(({ number }) => number).filter((row) => !rowsRead.has(row));
  const dateQuestion = dates.question && {
    code: dates.question.code,
    message: dates.question.message,
    rows: [people[dates.question.index].row],
    answer: dates.question.code === "date_order" ? "dateOrder" : undefined,
  };
  return { entries, faults, skippedRows, skippedSheets: list.skippedSheets, dateQuestion };
}
