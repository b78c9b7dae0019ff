import { readdir, readFile } from "node:fs/promises";
import { rowSchema } from "../../core/schemas/catalogueRows.js";
import { CATALOGUE_TABLES, TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { invalid } from "../platform/errors.js";
import { readTable } from "../platform/tableFiles/index.js";
import { readColumns } from "./cells.js";

const FOLDER = new URL("../../destinations/", import.meta.url);

async function readShipped(name, table) {
  const { columns } = CATALOGUE_TABLES[table];
  const bytes = await readFile(new URL(`${name}/${table}.csv`, FOLDER));
  const headers = Object.fromEntries(columns.map(({ key }) => [key, [key]]));
  const { titles, rows } = await readTable(bytes, { headers, maxRows: 5000 });
  const readings = Object.entries(
    readColumns(
      columns.filter(({ key }) => key in titles),
      rows,
    ),
  );
  return rows.map(({ number }, at) => {
    const row = Object.fromEntries(
      readings.map(([key, all]) => [key, all[at].error ?? all[at].value]),
    );
    const { data, error } = rowSchema(table).safeParse(row);
    if (error)
      throw invalid(
        `${table}.csv, row ${number}, ${error.issues[0].path}: ${error.issues[0].message}`,
      );
    return data;
  });
}

/** The catalogue in `destinations/NAME`, without a database. */
export async function readDestination(name) {
  const files = await readdir(new URL(name, FOLDER));
  const catalogue = {};
  for (const table of TABLE_NAMES) {
    catalogue[table] = files.includes(`${table}.csv`) ? await readShipped(name, table) : [];
  }
  return catalogue;
}
