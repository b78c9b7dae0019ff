import { z } from "zod";

const text = z.string();
const count = z.number();

export const placeAnswer = z.object({
  name: text,
  localName: text.nullable(),
  aliases: z.array(text),
  region: text,
  scene: text,
  airport: z.array(text),
  gateway: text.nullable(),
});

export const rowValues = z.record(text, z.unknown(), "Send the row's values by column.");

export const rowAnswer = z.object({ id: text, table: text, version: count, values: rowValues });

export const tablesAnswer = z.object({
  tables: z.array(z.object({ table: text, rows: count, samples: count })),
  destinations: z.array(text),
});

const inFile = z.object({ table: text, row: count.optional() });

export const importAnswer = z.object({
  revision: text,
  tables: z.array(
    z.object({
      table: text,
      added: count,
      changed: count,
      removed: count,
      unchanged: count,
      ignoredColumns: z.array(text),
    }),
  ),
  ignoredSheets: z.array(text),
  changeCount: count,
  changes: z.array(
    inFile.extend({
      kind: z.enum(["added", "changed", "removed"]),
      title: text,
      fields: z.array(z.object({ label: text, from: text, to: text })),
    }),
  ),
  errorCount: count,
  errors: z.array(inFile.extend({ column: text.optional(), code: text.optional(), message: text })),
});
