// What the routes and the command line both accept.
import { z } from "zod";
import { tableField } from "../../core/schemas/catalogueRows.js";
import { idField } from "../../core/schemas/fields.js";
import { DATE_ORDERS } from "../../core/tableFormats.js";
import { TABLE_FORMATS } from "../platform/tableFiles/index.js";

export const importOptions = z.object({
  table: tableField.optional(),
  mode: z.enum(["merge", "replace"], "The mode is merge or replace.").default("merge"),
  dateOrder: z.enum(DATE_ORDERS, "The order is dayFirst or monthFirst.").optional(),
  revision: idField.optional(),
});

export const exportOptions = z.object({
  table: tableField.optional(),
  format: z.enum(Object.keys(TABLE_FORMATS), "The format is csv or xlsx.").default("xlsx"),
});
