// What an import would change, and what is wrong with it. Nothing here writes.
import { isDeepStrictEqual } from "node:util";
import { CURRENCY } from "../../core/money.js";
import { rowKey, rowSchema } from "../../core/schemas/catalogueRows.js";
import { CATALOGUE_TABLES } from "../../core/schemas/catalogueTables.js";
import { namesOtherCurrency } from "../platform/tableFiles/index.js";
import { readColumns } from "./cells.js";
import { createPlaceFinder, describePlaceUse, settlePlaces } from "./places.js";
import { MAX_TABLE_ROWS } from "./store.js";

const TOTAL = /^(grand |sub-?)?total\b[\s:]*(\d.*)?$/i;
const isTotalRow = ({ cells }) => TOTAL.test(Object.values(cells).find((cell) => cell !== null));

function checkHeader({ table, titles, repeated, rows }, stored, replace) {
  const { columns, key } = CATALOGUE_TABLES[table];
  // Rows that are already stored can be updated from their key columns alone.
  const needed = columns.filter((it) => it.required && (key.includes(it.key) || !stored.size));
  return [
    ...needed.filter((it) => !titles[it.key]).map((it) => `The column "${it.label}" is missing.`),
    ...columns
      .filter((it) => it.type === "amount" && namesOtherCurrency(titles[it.key] ?? ""))
      .map((it) => `"${titles[it.key]}" is not in ${CURRENCY}. Convert it first.`),
    ...repeated.map((title) => `"${title}" repeats another column. Keep only one of them.`),
    ...(replace && stored.size && !rows.length
      ? ["There are no rows to replace the table with."]
      : []),
  ];
}

/** The row that the cells make with what is stored under their key, and its problems by column. */
function mergeRow(table, readings, stored, findPlace) {
  const read = Object.fromEntries(readings.map(([key, { value }]) => [key, value]));
  const { values: given, unknown } = settlePlaces(table, read, findPlace);
  const key = rowKey(table, given);
  const before = stored.get(key);
  const merged = { ...before?.values, ...given };
  // Other tables name a place by its stored spelling.
  if (before && table === "places") merged.name = before.values.name;
  const { data: values, error } = rowSchema(table).safeParse(merged);

  const problems = {};
  for (const { path, message } of error?.issues ?? []) {
    const value = path.reduce((inner, step) => inner?.[step], merged) ?? null;
    const cause = value === null ? "This is empty." : `"${value}" does not fit.`;
    problems[path[0]] ??= { message: `${cause} ${message}` };
  }
  for (const [column, message] of Object.entries(unknown)) problems[column] = { message };
  for (const [column, { error: message, code }] of readings) {
    if (message) problems[column] = { message, code };
  }
  // A rate typed over a sample is the operator's own, and stays so when the file is sent again.
  if (values?.sample && before) {
    values.sample = before.values.sample === (values.rate === before.values.rate);
  }
  return { key, before, values, problems };
}

function planTable(content, stored, findPlace, { replace, dateOrder }) {
  const { table, titles, ignored } = content;
  const plan = { table, ignoredColumns: ignored, changes: [], errors: [], unchanged: 0 };
  const refuse = (message, more) => plan.errors.push({ table, message, ...more });
  checkHeader(content, stored, replace).forEach((message) => refuse(message));
  if (plan.errors.length > 0) return { ...plan, rows: [...stored.values()].map((it) => it.values) };

  const { columns } = CATALOGUE_TABLES[table];
  const rows = content.rows.filter((row) => !isTotalRow(row));
  const present = columns.filter(({ key }) => titles[key]);
  const byColumn = Object.entries(readColumns(present, rows, dateOrder));
  const after = new Map(replace ? [] : [...stored].map(([key, { values }]) => [key, values]));
  const seenAt = new Map();

  rows.forEach(({ number: row, overflows }, at) => {
    if (overflows) {
      return refuse("There are more cells than columns. Quote any cell with a comma.", { row });
    }
    const readings = byColumn.map(([column, all]) => [column, all[at]]);
    const { key, before, values, problems } = mergeRow(table, readings, stored, findPlace);
    for (const [column, { message, code }] of Object.entries(problems)) {
      const title = titles[column] ?? columns.find((it) => it.key === column).label;
      refuse(message, { row, column: title, code });
    }
    if (Object.keys(problems).length > 0) return;
    // While the order of the dates is in question, so is every key that has one.
    if (seenAt.has(key) && !plan.errors.some(({ code }) => code)) {
      return refuse(`This repeats row ${seenAt.get(key)}.`, { row });
    }
    seenAt.set(key, row);
    after.set(key, values);
    if (isDeepStrictEqual(values, before?.values)) plan.unchanged += 1;
    else plan.changes.push({ table, row, id: before?.id, before: before?.values, values });
  });

  for (const [key, { id, values }] of stored) {
    if (after.has(key)) continue;
    if (plan.errors.length > 0) after.set(key, values);
    else plan.changes.push({ table, id, before: values });
  }
  if (after.size > MAX_TABLE_ROWS) refuse(`A table can have at most ${MAX_TABLE_ROWS} rows.`);
  return { ...plan, rows: [...after.values()] };
}

/**
 * A plan for each table found, with its `changes` (as `changeCatalogue` takes them) and `errors`,
 * and the `catalogue` that would result. With `replace`, rows that the file lacks are removed.
 */
export function planImport({ stored, catalogue: current }, found, options = {}) {
  const catalogue = { ...current };
  const plans = found.map((content) => {
    const findPlace = createPlaceFinder(catalogue.places);
    const plan = planTable(content, stored[content.table], findPlace, options);
    catalogue[content.table] = plan.rows;
    return plan;
  });
  const places = plans.find(({ table }) => table === "places");
  for (const { before, values } of places?.changes ?? []) {
    const message = !values && describePlaceUse(catalogue, before.name);
    if (message) places.errors.push({ table: "places", message });
  }
  return { plans, catalogue };
}

export function describeError({ table, row, column, message }) {
  const where = [CATALOGUE_TABLES[table].label, row && `row ${row}`, column].filter(Boolean);
  return `${where.join(", ")}: ${message}`;
}
