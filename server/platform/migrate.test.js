import assert from "node:assert/strict";
import { test } from "node:test";
import { scratchPostgresUrl } from "../testing/scratchDatabase.js";
import { openDatabase } from "./database.js";
import { loadMigrations, migrate } from "./migrate.js";

async function openMigrated(t) {
  const { db } = await openDatabase({ databaseUrl: await scratchPostgresUrl(), inMemory: true });
  t.after(() => db.destroy());
  const migrations = await loadMigrations();
  await migrate(db, migrations);
  const tables = async () => (await db.introspection.getTables()).map(({ name }) => name);
  return { db, migrations, tables };
}

const addTable = (db) => db.schema.createTable("later").addColumn("id", "text").execute();

test("a failed migration leaves nothing half done", async (t) => {
  const { db, migrations, tables } = await openMigrated(t);
  const broken = { up: (db) => addTable(db).then(() => addTable(db)) };
  await assert.rejects(migrate(db, { ...migrations, 999: broken }), /unchanged.*already exists/);
  assert.ok(!(await tables()).includes("later"));
  await migrate(db, { ...migrations, 999: { up: addTable } });
  assert.ok((await tables()).includes("later"));
});

test("a database from a newer release is refused untouched", async (t) => {
  const { db, migrations, tables } = await openMigrated(t);
  await migrate(db, { ...migrations, 999: { up: addTable } });
  const before = await tables();
  await assert.rejects(migrate(db, migrations), /newer release/);
  assert.deepEqual(await tables(), before);
});
