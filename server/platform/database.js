import { join } from "node:path";
import { Kysely, PostgresDialect } from "kysely";
import { v7 } from "uuid";

export const sqliteFile = (dataDir) => join(dataDir, "tour-partner.sqlite");

/** Time-ordered, so that `id` also sorts rows by age. */
export const newId = () => v7();

/** `pool` is set only on PostgreSQL. */
export async function openDatabase({ databaseUrl, dataDir, inMemory }, log) {
  if (databaseUrl) {
    const { postgresPool } = await import("./postgres.js");
    const pool = postgresPool(databaseUrl, log);
    return { pool, db: new Kysely({ dialect: new PostgresDialect({ pool }) }) };
  }
  const { sqliteDialect } = await import("./sqlite.js");
  const dialect = sqliteDialect(inMemory ? ":memory:" : sqliteFile(dataDir));
  return { db: new Kysely({ dialect }) };
}
