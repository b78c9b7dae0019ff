import { z } from "zod";
import { MAX_PAGE_SIZE } from "../../core/limits.js";
import { compiled } from "./compiled.js";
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

function selectPage(query, { keys, direction = "asc" }, rowCount, after) {
  const sorted = keys.reduce((sorted, key) => sorted.orderBy(key, direction), query);
  const beyond = direction === "asc" ? ">" : "<";
  // SQLite plans a query afresh whenever a bare parameter in its limit is bound.
  const page = sorted.limit((eb) => eb.cast(eb.val(rowCount), "integer"));
  return after ? page.where((eb) => eb(eb.refTuple(...keys), beyond, eb.tuple(...after))) : page;
}

// One row more than the page holds tells whether another page follows.
async function fetchPage({ limit = DEFAULT_PAGE_SIZE, cursor }, order, fetchRows) {
  const { keys, present = (row) => row } = order;
  const rows = await fetchRows(limit + 1, cursor && readCursor(cursor, keys));
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: rows.length > limit ? writeCursor(rows[limit - 1], keys) : null,
  };
}

/**
 * One page of a select, by keyset. In `order`, the `keys` columns are selected, never null and
 * unique together, and all run in one `direction`. `present` turns a row into an item.
 */
export const readPage = (query, page, order) =>
  fetchPage(page, order, (rowCount, after) => selectPage(query, order, rowCount, after).execute());

/**
 * `readPage` for an order that no index has. Only `keyQuery` is sorted, and `selectRows(ids)` then
 * reads the page's rows. The last key is the `id`.
 */
export async function readSortedPage(keyQuery, selectRows, page, { present, ...order }) {
  const sorted = await readPage(keyQuery, page, order);
  const ids = sorted.items.map(({ id }) => id);
  const rows = ids.length > 0 ? await selectRows(ids).execute() : [];
  const byId = new Map(rows.map((row) => [row.id, present(row)]));
  return { ...sorted, items: ids.flatMap((id) => byId.get(id) ?? []) };
}

/** `readPage` for a busy list: `build(db, viewer)` runs once for each role, as in `compiled`. */
export function compiledPage(build, order) {
  const select = compiled((db, values, role, isLater) => {
    const query = build(db, { role, id: values.id, partnerId: values.partnerId });
    const after = isLater && order.keys.map((_, index) => values[index]);
    return selectPage(query, order, values.rowCount, after);
  });
  return (ctx, { role, id, partnerId }, page) =>
    fetchPage(page, order, (rowCount, after) =>
      select(ctx, { id, partnerId, rowCount, ...after }, role, Boolean(after)),
    );
}
