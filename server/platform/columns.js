// Column options for migrations: `.addColumn("partnerId", "text", refersTo("partners"))`.
import { PostgresAdapter } from "kysely";

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const primary = (column) => column.notNull().primaryKey();

export const required = (column) => column.notNull();

export const startsAs = (value) => (column) => column.notNull().defaultTo(value);

export const mayReferTo = (table) => (column) => column.references(`${table}.id`);

export const refersTo = (table) => (column) => mayReferTo(table)(column).notNull();

export const indexOn = (db, table, ...columns) =>
  db.schema
    .createIndex([table, ...columns].join("_"))
    .on(table)
    .columns(columns);
