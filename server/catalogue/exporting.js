import { CATALOGUE_TABLES, TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { invalidField } from "../platform/errors.js";
import { TABLE_FORMATS, writeTableFile } from "../platform/tableFiles/index.js";
import { toCell } from "./cells.js";
import { loadCatalogue } from "./store.js";

function toSheet(table, rows) {
  const { label, columns } = CATALOGUE_TABLES[table];
  return {
    name: label,
    header: columns.map((column) => column.label),
    rows: rows.map((row) => columns.map((column) => toCell(row[column.key], column))),
  };
}

/** One table, or without `table` a workbook of them all. The file can be imported again. */
export async function exportTables(ctx, { table, format }) {
  if (!table && format === "csv") {
    throw invalidField("table", "A CSV file holds one table. Choose it, or export as xlsx.");
  }
  const catalogue = await loadCatalogue(ctx);
  const sheets = (table ? [table] : TABLE_NAMES).map((name) => toSheet(name, catalogue[name]));
  return {
    name: `${table ?? "rates"}.${format}`,
    mimeType: TABLE_FORMATS[format],
    bytes: await writeTableFile(format, sheets),
  };
}
