import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { sampleOrder } from "../../server/testing/bookingSteps.js";
import { scratchFolder } from "../../server/testing/childServer.js";
import { readAll } from "../../server/testing/client.js";
import { startTestServer } from "../../server/testing/testServer.js";

test("a full disk is named, leaves reading alone, and recovers", async (t) => {
  const env = { DATA_DIR: scratchFolder(), DATABASE_URL: "" };
  const server = await startTestServer(t, { env, quiet: true });
  const partner = await server.as("none");
  const order = await sampleOrder(server, partner);
  const limitPages = (pages) =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.ctx.db);

  // SQLite raises a limit below the present size to that size.
  await limitPages(1);
  const answers = [];
  while (answers.length < 1000 && answers.every(({ status }) => status === 201)) {
    const together = Array.from({ length: 5 }, () => partner.send("POST", "/bookings", order));
    answers.push(...(await Promise.all(together)));
  }
  const booked = answers.filter(({ status }) => status === 201).map(({ body }) => body.id);
  const refusals = answers.filter(({ status }) => status !== 201).map(({ body }) => body.code);
  assert.deepEqual(new Set(refusals), new Set(["storage_full"]));
  const stored = await readAll(partner, "/bookings");
  assert.deepEqual(stored.map(({ id }) => id).sort(), booked.sort());
  assert.equal((await readAll(partner, "/threads")).length, booked.length + 1);

  await limitPages(1_000_000);
  assert.equal((await partner.send("POST", "/bookings", order)).status, 201);
});
