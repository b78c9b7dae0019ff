import { sql } from "kysely";
import { closeContext, openContext } from "../platform/context.js";
import { loadMigrations, migrate } from "../platform/migrate.js";
import { openExistingSqlite } from "./backup.js";

const ROWS_AT_ONCE = 500;

// A server that went on writing to SQLite would lose that work at the switch.
async function lockOthersOut(source) {
  await sql`pragma locking_mode = exclusive`.execute(source);
  await source
    .transaction()
    .execute(async () => {})
    .catch((error) => {
      throw error.code === "SQLITE_BUSY" ? new Error("Stop the server first.") : error;
    });
}

// In order of creation, so that a row never arrives before the one it refers to.
const tablesOf = (source) =>
  source
    .selectFrom("sqlite_master")
    .select("name")
    .where("type", "=", "table")
    .where("name", "not like", "sqlite%")
    .where("name", "not like", "kysely%")
    .orderBy("rowid")
    .execute();

async function copyTable(source, target, table) {
  const batchSize = table === "files" ? 1 : ROWS_AT_ONCE;
  const batch = [];
  const flush = () => target.insertInto(table).values(batch.splice(0)).execute();
  let copied = 0;
  // A migration may have put a starting row here.
  await target.deleteFrom(table).execute();
  for await (const row of source.selectFrom(table).selectAll().stream()) {
    copied += 1;
    if (batch.push(row) === batchSize) await flush();
  }
  if (batch.length > 0) await flush();
  return copied;
}

async function copyAll(source, target) {
  if (await target.selectFrom("users").select("id").limit(1).executeTakeFirst()) {
    throw new Error("The PostgreSQL database already has accounts. Move into an empty one.");
  }
  let copied = 0;
  for (const { name } of await tablesOf(source)) copied += await copyTable(source, target, name);
  return copied;
}

/** Copies DATA_DIR into DATABASE_URL, all or nothing, and gives the number of rows. */
export async function moveToPostgres(config) {
  if (!config.databaseUrl) throw new Error("Set DATABASE_URL to the database to move into.");
  const source = await openExistingSqlite(config);
  let ctx;
  try {
    await lockOthersOut(source);
    await migrate(source, await loadMigrations());
    ctx = await openContext(config);
    return await ctx.db.transaction().execute((target) => copyAll(source, target));
  } finally {
    await source.destroy();
    if (ctx) await closeContext(ctx);
  }
}
