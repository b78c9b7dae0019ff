import { z } from "zod";
import { MAX_PAGE_SIZE } from "../../core/limits.js";
import { invalidField } from "./errors.js";

const DEFAULT_PAGE_SIZE = 50;
const LIMIT_HINT = `The limit must be a whole number from 1 to ${MAX_PAGE_SIZE}.`;

export const pageQuery = z.object({
  limit: z.coerce
    .number(LIMIT_HINT)
    .int(LIMIT_HINT)
    .min(1, LIMIT_HINT)
    .max(MAX_PAGE_SIZE, LIMIT_HINT)
    .optional(),
  cursor: z.string().max(1000).optional(),
});

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

const cursorValues = z.array(z.union([z.string(), z.number()]));

function readCursor(cursor, keys) {
  try {
    return cursorValues.length(keys.length).parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw invalidField("cursor", "This cursor is not from this list.");
  }
}

function writeCursor(row, keys) {
  const values = keys.map((key) => row[key.split(".").at(-1)]);
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

/**
 * One page of a select, by keyset. The `keys` columns are selected, never null and unique
 * together, and all run in one direction. `present` turns a row into an item.
 */
export async function readPage(query, { limit = DEFAULT_PAGE_SIZE, cursor }, order) {
  const { keys, direction = "asc", present = (row) => row } = order;
  let page = keys.reduce((sorted, key) => sorted.orderBy(key, direction), query).limit(limit + 1);
  if (cursor) {
    const after = direction === "asc" ? ">" : "<";
    const values = readCursor(cursor, keys);
    page = page.where((eb) => eb(eb.refTuple(...keys), after, eb.tuple(...values)));
  }
  const rows = await page.execute();
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: rows.length > limit ? writeCursor(rows[limit - 1], keys) : null,
  };
}
