import { EVENTS } from "../../core/events.js";
import { rowKey } from "../../core/schemas/catalogueRows.js";
import { TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { foldText } from "../../core/text.js";
import { newId } from "../platform/database.js";
import { transact } from "../platform/transact.js";

export const MAX_TABLE_ROWS = 5000;
const ROWS_AT_ONCE = 500;

export const byTable = (make) =>
  Object.fromEntries(TABLE_NAMES.map((table) => [table, make(table)]));

// Keyed by the bus, which a context shares with its transactions.
const snapshots = new WeakMap();

/** `{ revision, stored, catalogue }`, where `stored[table]` maps a row's key to `{ id, values }`. */
export async function readSnapshot(ctx) {
  const { revision } = await ctx.db.selectFrom("catalogueState").selectAll().executeTakeFirst();
  const cached = snapshots.get(ctx.bus);
  if (cached?.revision === revision) return cached;

  const stored = byTable(() => new Map());
  const catalogue = byTable(() => []);
  const rows = ctx.db.selectFrom("catalogueRows").select(["id", "tableName", "rowKey", "content"]);
  for (const { id, tableName, rowKey, content } of await rows.orderBy("id").execute()) {
    const values = JSON.parse(content);
    stored[tableName].set(rowKey, { id, values });
    catalogue[tableName].push(values);
  }
  const snapshot = { revision, stored, catalogue };
  snapshots.set(ctx.bus, snapshot);
  return snapshot;
}

/** The same object until any process changes the catalogue, so it must not be modified. */
export const loadCatalogue = async (ctx) => (await readSnapshot(ctx)).catalogue;

function toColumns({ table, values }) {
  const words = Object.entries(values).map(([key, value]) => (value === true ? key : value || ""));
  return {
    tableName: table,
    rowKey: rowKey(table, values),
    searchText: foldText(words.flat().join(" ")),
    content: JSON.stringify(values),
  };
}

async function inBatches(items, write) {
  for (let at = 0; at < items.length; at += ROWS_AT_ONCE) {
    await write(items.slice(at, at + ROWS_AT_ONCE)).execute();
  }
}

/**
 * The only way to write. With other writers locked out, `decide(snapshot, ctx)` returns the
 * changes: `{ table, id?, values }` saves a row, and `{ id }` alone removes it.
 */
export const changeCatalogue = (ctx, decide) =>
  transact(ctx, async (ctx) => {
    const state = ctx.db.updateTable("catalogueState");
    await state.set((eb) => ({ revision: eb.ref("revision") })).execute();
    const changes = await decide(await readSnapshot(ctx), ctx);
    if (changes.length === 0) return;

    const removedIds = changes.filter(({ values }) => !values).map(({ id }) => id);
    await inBatches(removedIds, (ids) => ctx.db.deleteFrom("catalogueRows").where("id", "in", ids));
    const saved = changes
      .filter(({ values }) => values)
      .map((change) => ({ id: change.id ?? newId(), ...toColumns(change) }));
    const replace = (eb) => ({
      rowKey: eb.ref("excluded.rowKey"),
      searchText: eb.ref("excluded.searchText"),
      content: eb.ref("excluded.content"),
      version: eb("catalogueRows.version", "+", 1),
    });
    await inBatches(saved, (rows) =>
      ctx.db
        .insertInto("catalogueRows")
        .values(rows)
        .onConflict((clash) => clash.column("id").doUpdateSet(replace)),
    );
    await state.set({ revision: newId() }).execute();
    ctx.announce(EVENTS.catalogueUpdate, {}, { everyone: true });
  });
