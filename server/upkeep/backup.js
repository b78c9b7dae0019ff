import { existsSync } from "node:fs";
import { rename, rm, writeFile } from "node:fs/promises";
import { sql } from "kysely";
import { openDatabase, sqliteFile } from "../platform/database.js";

/** Opens the SQLite database as it is: a wrong DATA_DIR must not pass for an empty one. */
export async function openExistingSqlite({ dataDir }) {
  if (!existsSync(sqliteFile(dataDir))) throw new Error(`There is no database in ${dataDir}.`);
  return (await openDatabase({ dataDir })).db;
}

/** A consistent copy, taken while the server runs. `file` appears only once it is whole. */
export async function backUp(config, file) {
  if (config.databaseUrl) throw new Error("This database is on PostgreSQL: use pg_dump.");
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const db = await openExistingSqlite(config);
  const partial = `${file}.partial`;
  try {
    await writeFile(partial, "", { mode: 0o600 });
    await sql`vacuum into ${partial}`.execute(db);
    await rename(partial, file);
  } finally {
    await db.destroy();
    await rm(partial, { force: true });
  }
}
