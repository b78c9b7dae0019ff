import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleBooking } from "../../server/testing/bookingSteps.js";
import { runCli, scratchFolder, startChildServer } from "../../server/testing/childServer.js";
import { createClient, formWith } from "../../server/testing/client.js";
import { TINY_PNG } from "../../server/testing/sampleFiles.js";
import { scratchPostgresUrl } from "../../server/testing/scratchDatabase.js";

async function readEverything(client) {
  const seen = {};
  const read = async (path) => (seen[path] = await client.get(path));
  for (const path of ["/me", "/home", "/brand", "/packages", "/places"]) await read(path);
  for (const { id } of (await read("/bookings")).items) {
    await read(`/bookings/${id}`);
    await read(`/bookings/${id}/manifest`);
  }
  for (const { id, version } of (await read("/rfqs")).items) {
    await read(`/rfqs/${id}`);
    if (version) await read(`/rfqs/${id}/proposal`);
  }
  for (const { id } of (await read("/threads")).items) await read(`/threads/${id}/messages`);
  return seen;
}

test("one command moves everything from SQLite to PostgreSQL", async (t) => {
  const [DATA_DIR, DATABASE_URL] = [scratchFolder(), await scratchPostgresUrl()];
  const move = () => runCli(["move-to-postgres"], { DATA_DIR, DATABASE_URL });
  const onSqlite = await startChildServer(t, { env: { DATA_DIR } });
  const gold = await onSqlite.signIn("gold@partner.example");
  await gold.post("/brand/logo", formWith(TINY_PNG, "logo.png"));
  const before = await readEverything(gold);

  assert.match((await move()).stderr, /Stop the server first/);
  await onSqlite.stop();
  const { stdout, stderr } = await move();
  assert.match(stdout, /Copied \d+ rows/, stderr);
  assert.match((await move()).stderr, /already has accounts/);

  const onPostgres = await startChildServer(t, { env: { DATABASE_URL } });
  const moved = createClient(onPostgres.url, gold.token);
  assert.deepEqual(await readEverything(moved), before);
  assert.equal((await sampleBooking(onPostgres, moved)).status, "pending_deposit");
});
