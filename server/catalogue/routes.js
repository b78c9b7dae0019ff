import { z } from "zod";
import { tableField } from "../../core/schemas/catalogueRows.js";
import { requiredText } from "../../core/schemas/fields.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import { searchField } from "../platform/search.js";
import { importAnswer, placeAnswer, rowAnswer, rowValues, tablesAnswer } from "./answers.js";
import { listDestinations, loadDestination } from "./destinationFiles.js";
import { exportTables } from "./exporting.js";
import { commitImport, previewImport } from "./importing.js";
import { exportOptions, importOptions } from "./options.js";
import { listPlaces } from "./places.js";
import { addRow, countRows, editRow, getRow, listRows, removeRow } from "./rows.js";

const rateRoutes = [
  {
    route: "GET /rates/tables",
    summary: "The catalogue's tables with their sizes, and the sample destinations",
    answer: tablesAnswer,
    handle: async (ctx) => ({
      tables: await countRows(ctx),
      destinations: await listDestinations(),
    }),
  },
  {
    route: "GET /rates",
    summary: "Search one table",
    query: pageQuery.extend({ table: tableField, search: searchField }),
    answer: pageOf(rowAnswer),
    handle: (ctx, { query }) => listRows(ctx, query),
  },
  {
    route: "GET /rates/:id",
    summary: "One row",
    answer: rowAnswer,
    handle: (ctx, { params }) => getRow(ctx, params.id),
  },
  {
    route: "POST /rates",
    summary: "Add a row to a table",
    body: z.object({ table: tableField, values: rowValues }),
    status: 201,
    answer: rowAnswer,
    handle: (ctx, { viewer, body, key }) => addRow(ctx, viewer, body, key),
  },
  {
    route: "PUT /rates/:id",
    summary: "Replace the values of the version that was seen",
    body: z.object({ version: z.int("Name the version that you saw."), values: rowValues }),
    answer: rowAnswer,
    handle: (ctx, { params, body }) => editRow(ctx, params.id, body),
  },
  {
    route: "DELETE /rates/:id",
    summary: "Remove a row",
    handle: (ctx, { params }) => removeRow(ctx, params.id),
  },
  {
    route: "POST /rates/import/preview",
    summary: "What a CSV or xlsx file would change, and its errors; stores nothing",
    upload: true,
    body: importOptions,
    answer: importAnswer,
    handle: (ctx, { file, body }) => previewImport(ctx, file, body),
  },
  {
    route: "POST /rates/import",
    summary: "Import a CSV or xlsx file, all or nothing",
    upload: true,
    body: importOptions,
    answer: importAnswer,
    handle: (ctx, { file, body }) => commitImport(ctx, file, body),
  },
  {
    route: "GET /rates/export",
    summary: "One table as CSV or xlsx, or all of them as a workbook",
    query: exportOptions,
    download: true,
    handle: (ctx, { query }) => exportTables(ctx, query),
  },
  {
    route: "POST /rates/samples",
    summary: "Add the rows of a sample destination that the catalogue lacks",
    body: z.object({ destination: requiredText("a destination") }),
    answer: z.object({ added: z.number() }),
    handle: (ctx, { body }) => loadDestination(ctx, body.destination),
  },
];

export const catalogueRoutes = [
  {
    route: "GET /places",
    access: "any",
    summary: "The places that the operator sells, in order along the country",
    answer: pageOf(placeAnswer),
    handle: listPlaces,
  },
  // Rows hold supplier costs.
  ...rateRoutes.map((route) => ({ ...route, access: "ops" })),
];
