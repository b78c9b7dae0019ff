import assert from "node:assert/strict";
import { test } from "node:test";
import { openDatabase } from "./database.js";

test("work that shares a commit succeeds or is undone on its own", async (t) => {
  const { db, atomically } = await openDatabase({ inMemory: true });
  t.after(() => db.destroy());
  await db.schema.createTable("numbers").addColumn("value", "integer").execute();

  const values = Array.from({ length: 100 }, (_, value) => value);
  const store = (value) =>
    atomically(async (db) => {
      await db.insertInto("numbers").values({ value }).execute();
      if (value % 2) throw new Error(`odd ${value}`);
      return value;
    }).catch((error) => error.message);

  assert.deepEqual(
    await Promise.all(values.map(store)),
    values.map((value) => (value % 2 ? `odd ${value}` : value)),
  );
  const stored = await db.selectFrom("numbers").select("value").execute();
  assert.deepEqual(
    stored.map(({ value }) => value),
    values.filter((value) => value % 2 === 0),
  );
});
