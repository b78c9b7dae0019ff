import { placeColumns } from "../../core/schemas/catalogueRows.js";
import { CATALOGUE_TABLES, TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { foldText } from "../../core/text.js";
import { loadCatalogue } from "./store.js";

const squash = (name) => foldText(name).replace(/[\s.'-]/g, "");

export async function listPlaces(ctx) {
  const { places } = await loadCatalogue(ctx);
  return { items: places.toSorted((a, b) => a.position - b.position), nextCursor: null };
}

/** Returns a function from any of a place's names to its own, or to undefined. */
export function createPlaceFinder(places) {
  const names = new Map();
  for (const { name, localName, aliases } of places) {
    for (const other of [localName ?? name, ...aliases]) names.set(squash(other), name);
  }
  // Last, so that a place's own name beats another's alias.
  for (const { name } of places) names.set(squash(name), name);
  return (name) => names.get(squash(name));
}

/** The row with its places under their own names, and a message for each unknown one by column. */
export function settlePlaces(table, row, findPlace) {
  const values = { ...row };
  const unknown = {};
  for (const { key } of placeColumns(table).filter(({ key }) => typeof row[key] === "string")) {
    values[key] = findPlace(row[key]) ?? row[key];
    if (!findPlace(row[key])) unknown[key] = `"${row[key]}" is not in the places table.`;
  }
  return { values, unknown };
}

export const namesPlace = (table, row, name) =>
  placeColumns(table).some(({ key }) => row[key] === name);

/** Why a place cannot be removed, or null when nothing names it. */
export function describePlaceUse(catalogue, name) {
  const uses = TABLE_NAMES.flatMap((table) => {
    const { length } = catalogue[table].filter((row) => namesPlace(table, row, name));
    return length ? [`${CATALOGUE_TABLES[table].label} (${length})`] : [];
  });
  return uses.length ? `${name} cannot be removed while rows name it: ${uses.join(", ")}.` : null;
}
