// Finds which catalogue tables a file holds.
import { CATALOGUE_TABLES, TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { foldText } from "../../core/text.js";
import { invalid, tooLarge } from "../platform/errors.js";
import { offloaded } from "../platform/offload.js";
import { findTable, isSmallFile, readSheets } from "../platform/tableFiles/index.js";
import { MAX_TABLE_ROWS } from "./store.js";

const OTHER_TITLES = {
  name: ["Hotel", "Hotel name", "Restaurant", "Venue", "Sight", "Ship", "Supplier"],
  place: ["City", "Destination", "Location"],
  tier: ["Star", "Star rating", "Category"],
  rate: ["Price", "Net rate", "Twin rate"],
  cost: ["Buy rate", "Contract rate"],
};

const headersOf = (table) =>
  Object.fromEntries(
    CATALOGUE_TABLES[table].columns.map(({ key, label }) => [
      key,
      [label, key, ...(OTHER_TITLES[key] ?? [])],
    ]),
  );

function tableNamedIn(name) {
  const words = foldText(name ?? "").match(/[a-z]+/g) ?? [];
  const named = TABLE_NAMES.filter(
    (table) => words.includes(table) || CATALOGUE_TABLES[table].label === name,
  );
  return named.length === 1 ? named[0] : undefined;
}

/** The table with the most of a sheet's titles. Of equals, the one that it has all it needs for. */
function tableFitting(sheet) {
  const [best, next] = TABLE_NAMES.map((table) => {
    const titles = findTable(sheet, headersOf(table))?.titles ?? {};
    const complete = CATALOGUE_TABLES[table].columns.every((it) => !it.required || titles[it.key]);
    return { table, fit: 2 * Object.keys(titles).length + complete };
  }).sort((a, b) => b.fit - a.fit);
  return best.fit > next.fit ? best.table : undefined;
}

function refuseUnplaced(table) {
  if (!table) {
    return invalid("It is not clear which table this file holds. Choose the table and try again.");
  }
  const { label, columns } = CATALOGUE_TABLES[table];
  const titles = columns.filter(({ required }) => required).map((it) => `"${it.label}"`);
  return invalid(`No header row for ${label} was found. It needs ${titles.join(", ")}.`);
}

/**
 * `{ found, ignoredSheets }`, with what was found in import order. A sheet's table is the one
 * that was chosen, that the sheet's or the file's name gives, or that its titles fit.
 */
export async function readImportTables({ name, bytes }, chosen) {
  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
  const found = [];
  const ignoredSheets = [];
  for (const sheet of sheets) {
    const ownName = tableNamedIn(sheet.name);
    const table =
      sheets.length > 1
        ? (ownName ?? chosen ?? tableFitting(sheet))
        : (chosen ?? ownName ?? tableNamedIn(name) ?? tableFitting(sheet));
    const content = table && table === (chosen ?? table) && findTable(sheet, headersOf(table));
    if (content) found.push({ table, ...content });
    else ignoredSheets.push(sheet.name);
  }
  if (found.length === 0) throw refuseUnplaced(chosen ?? tableNamedIn(name));

  for (const { table, sheet, rows } of found) {
    const first = found.find((it) => it.table === table);
    if (first.sheet !== sheet) {
      throw invalid(`The sheets "${first.sheet}" and "${sheet}" hold the same table. Join them.`);
    }
    if (rows.length > MAX_TABLE_ROWS) {
      throw tooLarge(`A table can have at most ${MAX_TABLE_ROWS} rows; this has ${rows.length}.`);
    }
  }
  found.sort((a, b) => TABLE_NAMES.indexOf(a.table) - TABLE_NAMES.indexOf(b.table));
  return { found, ignoredSheets };
}

export const readUploadedTables = offloaded(import.meta.url, readImportTables, ({ bytes }) =>
  isSmallFile(bytes),
);
