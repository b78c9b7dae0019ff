import { isDeepStrictEqual } from "node:util";
import { rowTitle } from "../../core/schemas/catalogueRows.js";
import { CATALOGUE_TABLES } from "../../core/schemas/catalogueTables.js";
import { conflict, invalid } from "../platform/errors.js";
import { toCell } from "./cells.js";
import { describeError, planImport } from "./importPlan.js";
import { readUploadedTables } from "./importTables.js";
import { changeCatalogue, readSnapshot } from "./store.js";

const MOST_LISTED = 100;

const kindOf = ({ before, values }) => (before ? (values ? "changed" : "removed") : "added");

function describeChange(change) {
  const { table, row, before, values } = change;
  const show = (source, column) =>
    String(
      (column.type === "amount" ? source[column.key] : toCell(source[column.key], column)) ?? "",
    );
  const differs = ({ key }) => before && values && !isDeepStrictEqual(before[key], values[key]);
  return {
    table,
    row,
    kind: kindOf(change),
    title: rowTitle(table, values ?? before),
    fields: CATALOGUE_TABLES[table].columns
      .filter(differs)
      .map((it) => ({ label: it.label, from: show(before, it), to: show(values, it) })),
  };
}

function summarise({ table, changes, unchanged, ignoredColumns }) {
  const count = (kind) => changes.filter((change) => kindOf(change) === kind).length;
  const counts = { added: count("added"), changed: count("changed"), removed: count("removed") };
  return { table, ...counts, unchanged, ignoredColumns };
}

function review(snapshot, { found, ignoredSheets }, { mode, dateOrder }) {
  const { plans } = planImport(snapshot, found, { replace: mode === "replace", dateOrder });
  const changes = plans.flatMap((plan) => plan.changes);
  const errors = plans.flatMap((plan) => plan.errors);
  // Removals lead, so that a long list never hides them.
  const listed = changes.toSorted((a, b) => Boolean(a.values) - Boolean(b.values));
  const report = {
    revision: snapshot.revision,
    tables: plans.map(summarise),
    ignoredSheets,
    changeCount: changes.length,
    changes: listed.slice(0, MOST_LISTED).map(describeChange),
    errorCount: errors.length,
    errors: errors.slice(0, MOST_LISTED),
  };
  return { changes, report };
}

export async function previewImport(ctx, file, options) {
  const tables = await readUploadedTables(ctx, file, options.table);
  return review(await readSnapshot(ctx), tables, options).report;
}

/** Saves every change or none. With a preview's `revision`, only what that preview showed. */
export async function commitImport(ctx, file, options) {
  const tables = await readUploadedTables(ctx, file, options.table);
  let outcome;
  await changeCatalogue(ctx, (snapshot) => {
    outcome = review(snapshot, tables, options);
    const { errors, errorCount, changeCount } = outcome.report;
    if (changeCount > 0 && options.revision && options.revision !== snapshot.revision) {
      throw conflict("stale_preview", "The rates have changed since this preview. Check it again.");
    }
    if (errorCount > 0) {
      const more = errorCount > 1 ? ` There are ${errorCount} errors; see the preview.` : "";
      throw invalid(`Nothing was imported. ${describeError(errors[0])}${more}`);
    }
    return outcome.changes;
  });
  return outcome.report;
}
