// Where in a file the list is: which sheet, and under which row of headings.
import { invalidField } from "../../../platform/errors.js";
import { findGuests } from "./columns.js";
import { FIT, isSubheading, readHeading } from "./headings.js";
import { holdWholeName, NAME_ROLES } from "./nameColumns.js";
import { looksLikeName, mentionsOneOf } from "./names.js";
import { isPlaceholder } from "./phrases.js";

const MAX_ROWS = 1000;
const HEADER_SEARCH_ROWS = 40;
// Longer than any field allows, so a cut cell is still refused, and quickly.
const LONGEST_CELL = 500;

const CHILD = /\bchild/i;
const FIELDS = [NAME_ROLES, ["passportNo"], ["nationality", "country"], ["dob"], ["room"]];

const NO_NAMES =
  'No column of names was found. Head the columns, such as "Name", "Passport", "Nationality", "Date of birth" and "Room".';

const asText = ({ number, cells }) => ({
  number,
  cells: cells.map((cell) => String(cell ?? "").slice(0, LONGEST_CELL)),
});

/** A child is a companion in a list of adults, and the traveller in a school's list. */
function readHeadings(headings) {
  const meanings = headings.map(readHeading);
  if (meanings.some(({ role }) => NAME_ROLES.includes(role))) return meanings;
  return meanings.map((meaning, index) =>
    CHILD.test(headings[index]) ? readHeading(headings[index].replace(CHILD, "pupil")) : meaning,
  );
}

function headerOf(headings, lastRow) {
  const columns = readHeadings(headings).map((meaning, index) => ({
    ...meaning,
    heading: headings[index],
    index,
  }));
  const fits = FIELDS.map((roles) =>
    Math.max(0, ...columns.filter(({ role }) => roles.includes(role)).map(({ fit }) => fit)),
  );
  const points = fits.reduce((sum, fit) => sum + Math.min(fit, FIT.exact), 0);
  const score = fits[0] && points + Number(holdWholeName(columns));
  return { columns, lastRow, score, fieldCount: fits.filter(Boolean).length };
}

/** "Passport" merged over "Number" and "Expiry" gives "Passport Number" and "Passport Expiry". */
function stack(upper, lower) {
  let band = "";
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    band = upper[index] || (lower[index] && lower[index - 1] ? band : "");
    return `${band} ${lower[index] ?? ""}`.trim();
  });
}

function* possibleHeaders(rows) {
  for (const [index, { number, cells }] of rows.entries()) {
    const single = headerOf(cells, index);
    const above = rows[index - 1];
    const subheadings = single.columns.filter(isSubheading);
    const isUnderMergedCell =
      above?.number === number - 1 && subheadings.some((it) => !above.cells[it.index]);
    if (isUnderMergedCell && subheadings.length > 1) {
      const stacked = headerOf(stack(above.cells, cells), index);
      // Two rows say more than either does alone, so they win a tie.
      yield { ...stacked, score: stacked.score && stacked.score + 0.5 };
    }
    yield single;
  }
}

const byScore = (one, other) => other.score - one.score;

/** The table under the headings that name the most of what a manifest needs. */
function tableIn(sheet) {
  const top = sheet.rows.slice(0, HEADER_SEARCH_ROWS).map(asText);
  const [header] = [...possibleHeaders(top)].sort(byScore);
  if (!header?.score) return [];
  const below = sheet.rows.slice(header.lastRow + 1);
  const headingRows = top.slice(0, header.lastRow + 1).map(({ cells }) => cells.join(""));
  const rows = below
    .slice(0, MAX_ROWS)
    .map(asText)
    .map((row) => ({ ...row, repeatsHeadings: headingRows.includes(row.cells.join("")) }));
  const textsAt = (index) =>
    rows.map(({ cells: { [index]: text = "" }, repeatsHeadings }) =>
      repeatsHeadings || isPlaceholder(text) ? "" : text,
    );
  const columns = header.columns
    .filter(({ role, heading }, index, all) => role || (!heading && all[index - 1]?.role))
    .map((column) => ({ ...column, texts: textsAt(column.index) }));
  const size = { width: header.columns.length, rowCount: below.length };
  return [{ ...header, ...size, sheet: sheet.name, columns, rows }];
}

const nameColumnsOf = ({ columns }) => columns.filter(({ role }) => NAME_ROLES.includes(role));

const namesIn = (table) =>
  table.rows
    .map((_, row) =>
      nameColumnsOf(table)
        .map(({ texts }) => texts[row])
        .filter(looksLikeName)
        .join(" "),
    )
    .filter(Boolean);

/** Another version of the list, or more travellers, as against hotels or the same people's flights. */
function rivals(other, list) {
  const names = namesIn(other);
  if (names.length > 0 && other.fieldCount >= list.fieldCount) return true;
  const saysWhose = ({ words, fit }) => fit > FIT.loose && words !== "name";
  const listsPeople = other.fieldCount > 1 || nameColumnsOf(other).some(saysWhose);
  return listsPeople && !names.every(mentionsOneOf(namesIn(list)));
}

/**
 * The file's one list: its `rows` as text, its `width` in headings, the `columns` that mean
 * something, the columns of each of a row's `guests`, and the names of the `skippedSheets`.
 */
export function findList(sheets) {
  const tables = sheets.flatMap(tableIn).sort(byScore);
  const list = tables.find(({ rowCount }) => rowCount > 0) ?? tables[0];
  if (!list) throw invalidField("file", NO_NAMES);
  if (list.rowCount > MAX_ROWS)
    throw invalidField(
      "file",
      `This file has ${list.rowCount} rows; at most ${MAX_ROWS} are read.`,
    );
  const rival = tables.find((other) => other !== list && rivals(other, list));
  if (rival) {
    throw invalidField(
      "file",
      `The sheets "${list.sheet}" and "${rival.sheet}" both hold a list. Put everyone on one sheet, or save each as its own file.`,
    );
  }
  const guests = findGuests(list.columns);
  if (guests[0].names[0].length === 0)
    throw invalidField("file", `The column "${nameColumnsOf(list)[0].heading}" holds no names.`);
  const skipped = sheets.filter(({ name, rows }) => name !== list.sheet && rows.length > 0);
  return { ...list, guests, skippedSheets: skipped.map(({ name }) => name) };
}
