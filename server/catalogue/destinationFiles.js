import { readdir, readFile } from "node:fs/promises";
import { rowKey } from "../../core/schemas/catalogueRows.js";
import { TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { invalid, invalidField } from "../platform/errors.js";
import { describeError, planImport } from "./importPlan.js";
import { readImportTables } from "./importTables.js";
import { createPlaceFinder, settlePlaces } from "./places.js";
import { byTable, changeCatalogue } from "./store.js";

const FOLDER = new URL("../../destinations/", import.meta.url);

export async function listDestinations() {
  const entries = await readdir(FOLDER, { withFileTypes: true });
  return entries.filter((entry) => entry.isDirectory()).map(({ name }) => name);
}

async function readFolder(name) {
  const files = await readdir(new URL(name, FOLDER));
  const found = [];
  for (const table of TABLE_NAMES.filter((table) => files.includes(`${table}.csv`))) {
    const bytes = await readFile(new URL(`${name}/${table}.csv`, FOLDER));
    found.push(...(await readImportTables({ bytes }, table)).found);
  }
  const nothing = { stored: byTable(() => new Map()), catalogue: byTable(() => []) };
  const { plans, catalogue } = planImport(nothing, found);
  const [error] = plans.flatMap(({ errors }) => errors);
  if (error) throw invalid(`The destination ${name} has an error. ${describeError(error)}`);
  return catalogue;
}

const readOnce = new Map();

/** The catalogue in `destinations/NAME`, without a database. */
export async function readDestination(name) {
  const names = await listDestinations();
  if (!names.includes(name)) {
    throw invalidField("destination", `Choose a sample destination: ${names.join(", ")}.`);
  }
  if (!readOnce.has(name)) readOnce.set(name, await readFolder(name));
  return JSON.parse(JSON.stringify(readOnce.get(name)));
}

/** Adds the destination's rows that the catalogue lacks, and never overwrites one. */
export async function loadDestination(ctx, name) {
  const destination = await readDestination(name);
  let missing;
  await changeCatalogue(ctx, ({ stored }) => {
    // A place that is already stored keeps its spelling, which the new rows must use.
    const findPlace = createPlaceFinder(
      destination.places.map((it) => stored.places.get(rowKey("places", it))?.values ?? it),
    );
    missing = TABLE_NAMES.flatMap((table) =>
      destination[table]
        .filter((row) => !stored[table].has(rowKey(table, row)))
        .map((row) => ({ table, values: settlePlaces(table, row, findPlace).values })),
    );
    return missing;
  });
  return { added: missing.length };
}
