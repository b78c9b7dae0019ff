import { placeColumns, rowKey, rowSchema } from "../../core/schemas/catalogueRows.js";
import { CATALOGUE_TABLES, TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { conflict, invalid, notFound, parseOrRefuse, tooLarge } from "../platform/errors.js";
import { readPage } from "../platform/paging.js";
import { hasWords } from "../platform/search.js";
import { createOnce } from "../platform/transact.js";
import { createPlaceFinder, describePlaceUse, namesPlace, settlePlaces } from "./places.js";
import { changeCatalogue, loadCatalogue, MAX_TABLE_ROWS } from "./store.js";

const present = ({ id, tableName, version, content }) => ({
  id,
  table: tableName,
  version,
  values: JSON.parse(content),
});

const selectRows = (ctx) => ctx.db.selectFrom("catalogueRows").selectAll();

export async function countRows(ctx) {
  const catalogue = await loadCatalogue(ctx);
  return TABLE_NAMES.map((table) => ({
    table,
    rows: catalogue[table].length,
    samples: catalogue[table].filter(({ sample }) => sample).length,
  }));
}

export function listRows(ctx, { table, search, ...page }) {
  const query = selectRows(ctx).where("tableName", "=", table);
  return readPage(query.where(hasWords("searchText", search)), page, { keys: ["rowKey"], present });
}

export async function getRow(ctx, id) {
  const row = await selectRows(ctx).where("id", "=", id).executeTakeFirst();
  if (!row) throw notFound("row");
  return present(row);
}

function checkRow({ stored, catalogue }, { id, table, values: sent }) {
  const { values: settled, unknown } = settlePlaces(
    table,
    sent,
    createPlaceFinder(catalogue.places),
  );
  const values = parseOrRefuse(rowSchema(table), settled);
  const [firstUnknown] = Object.values(unknown);
  if (firstUnknown) throw invalid(firstUnknown, unknown);

  const twin = stored[table].get(rowKey(table, values));
  if (twin && twin.id !== id) {
    const { columns, key } = CATALOGUE_TABLES[table];
    const labels = columns.filter((it) => key.includes(it.key)).map(({ label }) => `"${label}"`);
    throw conflict("duplicate_row", `Another row has the same ${labels.join(", ")}.`);
  }
  return { id, table, values };
}

export async function addRow(ctx, viewer, input, key) {
  const id = await createOnce(ctx, viewer, { key, action: "addRate", input }, (ctx, id) =>
    changeCatalogue(ctx, (snapshot) => {
      if (snapshot.stored[input.table].size >= MAX_TABLE_ROWS) {
        throw tooLarge(`A table can have at most ${MAX_TABLE_ROWS} rows.`);
      }
      return [checkRow(snapshot, { ...input, id })];
    }),
  );
  return getRow(ctx, id);
}

/** The changes that carry a place's new name into every row that names it. */
function followRename(stored, oldName, newName) {
  return TABLE_NAMES.flatMap((table) =>
    [...stored[table].values()]
      .filter(({ values }) => namesPlace(table, values, oldName))
      .map(({ id, values }) => {
        const named = placeColumns(table).filter(({ key }) => values[key] === oldName);
        const renamed = Object.fromEntries(named.map(({ key }) => [key, newName]));
        return { id, table, values: { ...values, ...renamed } };
      }),
  );
}

export async function editRow(ctx, id, { version, values }) {
  await changeCatalogue(ctx, async (snapshot, ctx) => {
    const { table, ...before } = await getRow(ctx, id);
    if (before.version !== version) {
      throw conflict("stale_version", "Someone has changed this row. Open it again to see how.");
    }
    const change = checkRow(snapshot, { id, table, values });
    const names = [before.values.name, change.values.name];
    const renamed = table === "places" && names[0] !== names[1];
    return [change, ...(renamed ? followRename(snapshot.stored, ...names) : [])];
  });
  return getRow(ctx, id);
}

export const removeRow = (ctx, id) =>
  changeCatalogue(ctx, async ({ catalogue }, ctx) => {
    const { table, values } = await getRow(ctx, id);
    const inUse = table === "places" && describePlaceUse(catalogue, values.name);
    if (inUse) throw conflict("place_in_use", inUse);
    return [{ id }];
  });
