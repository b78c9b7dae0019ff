// Who is in a list's rows, as against totals, notes, section titles and places still to be named.
import { readCountry } from "./countries.js";
import { FIT, readHeading } from "./headings.js";
import { NAME_ROLES } from "./nameColumns.js";
import {
  bearerOf,
  holdsRemark,
  lacksPart,
  looksLikeName,
  mentionsOneOf,
  namesSeveral,
  readName,
} from "./names.js";
import { anyOf, isPlaceholder, NO, NOT_TRAVELLING, textIn, TICK, wordsOf } from "./phrases.js";
import { readRoom, roomCells } from "./rooms.js";

const TOTAL = anyOf(
  "total, totals, totale, totalt, subtotal, summe, gesamt*, totaal, tổng cộng, tổng số, 合计, 合計",
);
const NOTE = anyOf(`please, note, notes, nb, rooms, coach, bus, group, extension, prepared, updated,
  regards, thanks, thank you, ltd, gmbh, bitte, merci, lưu ý, ghi chú`);

// Outside a traveller's row, a longer text about cancelling is a note on the terms.
const LONGEST_SECTION_TITLE = 40;

const SKIPS_AN_EVENT = /not (coming|going|attending) .+/;

const BEDS = { single: 1, twin: 2, double: 2 };

const hasNumbers = (cells, guest) =>
  [guest.dob, guest.passportNo].some((columns) => /(\d\D*){5}/.test(textIn(cells, columns)));

const hasNationality = (cells, guest) => Boolean(readCountry(textIn(cells, guest.nationality)));

function isPerson({ cells, guest, name }) {
  if (hasNumbers(cells, guest)) return true;
  if (!looksLikeName(name)) return false;
  if (hasNationality(cells, guest)) return true;
  const isAlone = cells.filter(Boolean).length === 1;
  const isNote = isAlone && (/[\d:*#]/.test(name) || NOTE.test(wordsOf(name)));
  return !isNote && !TOTAL.test(wordsOf(`${cells.find(Boolean)} ${name}`));
}

/** "same" or "new" for a row of headings, by whether they put things where the list's own do. */
function headingsIn({ cells, repeatsHeadings }, { columns, guests }) {
  if (repeatsHeadings) return "same";
  if (hasNumbers(cells, guests[0]) || hasNationality(cells, guests[0])) return undefined;
  const found = cells
    .map((cell, index) => ({ ...readHeading(cell), index }))
    .filter(({ fit, guest, index }) => fit > FIT.loose && !guest && !readRoom(cells[index]));
  if (found.length < 2 || !found.some(({ role }) => NAME_ROLES.includes(role))) return undefined;
  const isInPlace = ({ role, index }) =>
    columns.some((it) => it.index === index && it.role === role);
  return found.every(isInPlace) ? "same" : "new";
}

function nameFaultIn(name, written, salutation) {
  const several = [salutation, ...written].find(namesSeveral);
  if (several) return { code: "several_names", text: several };
  if (name && lacksPart(written)) return { code: "half_name", text: name };
  return holdsRemark(name) ? { code: "remark_in_name", text: name } : undefined;
}

function personIn({ number, cells }, guest, options) {
  const ways = guest.names.map((columns) => columns.map((column) => cells[column] ?? ""));
  const written = ways.find((texts) => !texts.every(isPlaceholder)) ?? ways[0];
  const { name, title } = readName(written, options);
  const salutation = textIn(cells, guest.title);
  return {
    row: number,
    cells,
    guest,
    name,
    title: [title, salutation].find(bearerOf),
    nameFault: nameFaultIn(name, written, salutation),
  };
}

const isInFrench = ({ columns }) =>
  columns.some(
    ({ words = "", texts }) =>
      /\b(nom|prenom|chambre)\b/.test(words) || texts.some((text) => /^(mme|mlle)\b/i.test(text)),
  );

/** The words in a row that say that its traveller has dropped out. */
function cancellationIn(cells, columns) {
  const column = columns.find(({ role, index }) =>
    role === "cancelled"
      ? (textIn(cells, [index]) || TICK.test(cells[index])) && !NO.test(cells[index])
      : role === "attending" && NO.test(cells[index]),
  );
  if (column) return `${column.heading} ${cells[column.index]}`;
  return cells.find((cell) => NOT_TRAVELLING.test(wordsOf(cell).replace(SKIPS_AN_EVENT, "")));
}

/** A "Sharing with" column mostly points to other rows. If it does not, it holds more travellers. */
function unlistedCompanions(people, { index }) {
  const isListed = mentionsOneOf(people.map(({ name }) => name));
  const named = people
    .map(({ row, cells, room }) => ({ row, room, text: textIn(cells, [index]) }))
    .filter(
      ({ text, room }) => looksLikeName(text) && !/[\d@]/.test(text) && readRoom(room) !== "single",
    );
  const unlisted = named.filter(({ text }) => !isListed(text));
  if (unlisted.length * 2 <= named.length) return [];
  return unlisted.map(({ row, text }) => ({ code: "unlisted_companion", row, text }));
}

/**
 * The `people`, each as `{ row, cells, guest, name, title, room }` where `guest` has their columns,
 * and the `faults` that leave open who is travelling.
 */
export function findPeople(list) {
  const faults = [];
  const rows = list.rows.filter((row) => {
    const headings = headingsIn(row, list);
    if (headings === "new") faults.push({ code: "new_headings", row: row.number });
    return !headings;
  });
  const options = { isFrench: isInFrench(list) };
  const isRoomPerRow = list.guests.length > 1 && list.guests[0].room[0] === list.guests[1].room[0];
  const people = list.guests
    .flatMap((guest) => {
      const found = rows.map((row) => personIn(row, guest, options));
      // A place that is still to be named takes its bed, and may carry the room of the next row.
      const rooms = roomCells(
        found.map(({ cells }) => cells),
        guest.room,
        { isRoomPerRow },
      );
      return found.map((person, index) => ({ ...person, room: rooms[index] })).filter(isPerson);
    })
    .sort((one, other) => one.row - other.row);

  for (const { number: row, cells } of rows) {
    const guests = people.filter((person) => person.row === row);
    const text = cancellationIn(cells, list.columns);
    if (text && (guests.length > 0 || text.length <= LONGEST_SECTION_TITLE))
      faults.push({ code: "not_travelling", row, text });
    if (isRoomPerRow && guests.length > BEDS[readRoom(guests[0]?.room ?? "")])
      faults.push({ code: "room_overfull", row, text: guests[0].room });
    for (const { nameFault } of guests) if (nameFault) faults.push({ ...nameFault, row });
  }
  for (const column of list.columns.filter(({ role }) => role === "companion"))
    faults.push(...unlistedCompanions(people, column));
  return { people, faults };
}
