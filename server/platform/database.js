import { join } from "node:path";
import { Kysely, PostgresDialect } from "kysely";
import { v7 } from "uuid";
import { groupCommits } from "./groupCommit.js";

export const sqliteFile = (dataDir) => join(dataDir, "tour-partner.sqlite");

/** Time-ordered, so that `id` also sorts rows by age. */
export const newId = () => v7();

/** Sorts after every id that was made before that millisecond. */
export const idAt = (msecs) => v7({ msecs });

/** `atomically(work)` runs `work(db)` in a transaction. `pool` is set only on PostgreSQL. */
export async function openDatabase({ databaseUrl, dataDir, inMemory }, log) {
  if (databaseUrl) {
    const { postgresPool } = await import("./postgres.js");
    const pool = postgresPool(databaseUrl, log);
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    return { db, pool, atomically: (work) => db.transaction().execute(work) };
  }
  const { sqliteDialect } = await import("./sqlite.js");
  const dialect = sqliteDialect(inMemory ? ":memory:" : sqliteFile(dataDir));
  const db = new Kysely({ dialect });
  return { db, atomically: groupCommits(db) };
}
