import { readFile, writeFile } from "node:fs/promises";
import { basename, extname } from "node:path";
import { CATALOGUE_TABLES, TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { invalid, parseOrRefuse } from "../platform/errors.js";
import { loadDestination } from "./destinationFiles.js";
import { exportTables } from "./exporting.js";
import { commitImport, previewImport } from "./importing.js";
import { describeError } from "./importPlan.js";
import { exportOptions, importOptions } from "./options.js";

const TABLE_OPTION = ["--table <name>", `one of ${TABLE_NAMES.join(", ")}`];

function* describeReport({ tables, ignoredSheets, changes, changeCount }) {
  for (const { kind, title, fields } of changes) {
    const edits = fields.map(({ label, from, to }) => `; ${label} "${from}" to "${to}"`);
    yield `  ${kind} ${title}${edits.join("")}`;
  }
  if (changeCount > changes.length) yield `  and ${changeCount - changes.length} more`;
  for (const { table, added, changed, removed, unchanged, ignoredColumns } of tables) {
    const { label } = CATALOGUE_TABLES[table];
    yield `${label}: ${added} added, ${changed} changed, ${removed} removed, ${unchanged} unchanged`;
    if (ignoredColumns.length > 0) yield `Columns left out: ${ignoredColumns.join(", ")}`;
  }
  if (ignoredSheets.length > 0) yield `Sheets left out: ${ignoredSheets.join(", ")}`;
}

async function importFile(ctx, path, { save, replace, ...flags }, print) {
  const options = parseOrRefuse(importOptions, { ...flags, mode: replace ? "replace" : "merge" });
  const file = { name: basename(path), bytes: await readFile(path) };
  const report = await previewImport(ctx, file, options);
  if (report.errorCount > 0) {
    const errors = report.errors.map(describeError).join("\n");
    throw invalid(`Nothing was imported. Errors found: ${report.errorCount}\n${errors}`);
  }
  if (save) await commitImport(ctx, file, { ...options, revision: report.revision });
  print([...describeReport(report)].join("\n"));
  print(save ? "Saved." : "This is a preview. Add --save to import it.");
}

async function exportFile(ctx, path, { table }, print) {
  const format = extname(path).slice(1).toLowerCase();
  const { bytes } = await exportTables(ctx, parseOrRefuse(exportOptions, { table, format }));
  await writeFile(path, bytes, { flag: "wx" }).catch((error) => {
    throw error.code === "EEXIST" ? invalid(`${path} already exists. Choose a new name.`) : error;
  });
  print(`Exported to ${path}`);
}

export function addCatalogueCommands(program, { withContext, print }) {
  const rates = program.command("rates").description("load, import or export places and rates");

  rates
    .command("load <destination>")
    .description("add a sample destination as a starting point; your own rows are kept")
    .action((destination) =>
      withContext(async (ctx) => {
        const { added } = await loadDestination(ctx, destination.toLowerCase());
        print(`Added ${added} rows. Their rates are samples, so replace them with your own.`);
      }),
    );

  rates
    .command("import <file>")
    .description("preview a CSV or xlsx file, and with --save import all of it or nothing")
    .option("--save", "make the changes")
    .option(...TABLE_OPTION)
    .option("--replace", "also remove the rows that the file lacks")
    .option("--date-order <order>", "dayFirst or monthFirst, for dates such as 03/04/2027")
    .action((path, flags) => withContext((ctx) => importFile(ctx, path, flags, print)));

  rates
    .command("export <file>")
    .description("write every table to a new .xlsx file, or one table to .xlsx or .csv")
    .option(...TABLE_OPTION)
    .action((path, flags) => withContext((ctx) => exportFile(ctx, path, flags, print)));
}
