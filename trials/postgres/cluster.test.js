import assert from "node:assert/strict";
import { test } from "node:test";
import pg from "pg";
import { EVENTS } from "../../core/events.js";
import { sampleBooking } from "../../server/testing/bookingSteps.js";
import { startChildServer } from "../../server/testing/childServer.js";
import { createClient, eventually, formWith } from "../../server/testing/client.js";
import { sampleBrief, settledRequest } from "../../server/testing/requestSteps.js";
import { TINY_PNG } from "../../server/testing/sampleFiles.js";
import { scratchPostgresUrl } from "../../server/testing/scratchDatabase.js";

async function query(DATABASE_URL, text, values) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return client.query(text, values).finally(() => client.end());
}

const startPair = (t, env) => Promise.all([0, 1].map(() => startChildServer(t, { env })));

async function startCluster(t) {
  const env = { DATABASE_URL: await scratchPostgresUrl() };
  assert.ok(env.DATABASE_URL, "Run this through `npm run test:postgres`.");
  const [first, second] = await startPair(t, env);
  const gold = await first.signIn("gold@partner.example");
  const ops = await second.signIn("ops@operator.example");
  return { env, first, second, gold, ops };
}

/** Sends until one message crosses, since an event sent while a listener connects is lost. */
async function assertEventCrosses(sender, receiver, threadId, body) {
  const [from, to] = [await sender.connect(), await receiver.connect()];
  await eventually(async () => {
    await from.emitWithAck(EVENTS.messageSend, { threadId, body });
    return to.heard.some(({ payload }) => payload.body === body);
  });
}

test("events, files and deactivation cross between two processes", async (t) => {
  const { first, second, gold, ops } = await startCluster(t);
  const { threadId } = await sampleBooking(first, gold);
  await assertEventCrosses(gold, ops, threadId, "Hello");
  await assertEventCrosses(ops, gold, threadId, "Larger than a NOTIFY. ".repeat(400).trim());

  await gold.post("/brand/logo", formWith(TINY_PNG, "logo.png"));
  assert.deepEqual(await ops.get(`/partners/${gold.user.partnerId}/logo`), TINY_PNG);

  const member = await second.signIn("member@partner.example");
  const socket = await member.connect();
  await gold.patch(`/users/${member.user.id}`, { active: false });
  await eventually(() => socket.disconnected);
});

test("no stage runs twice when both processes take requests", async (t) => {
  const { first, second, gold } = await startCluster(t);
  const clients = [gold, createClient(second.url, gold.token)];
  const brief = await sampleBrief(first);
  const sent = Array.from({ length: 30 }, (_, index) => clients[index % 2].post("/rfqs", brief));
  for (const { id } of await Promise.all(sent)) {
    const { history } = await settledRequest(gold, id);
    assert.deepEqual(
      history.map(({ action }) => action),
      ["submit", "plan", "price", "sendToReview"],
    );
  }
});

test("the daily job moves a booking once when two processes start together", async (t) => {
  const { env, first, second, gold, ops } = await startCluster(t);
  const { id, depositDue } = await sampleBooking(first, gold);
  const path = `/bookings/${id}`;
  await ops.post(`${path}/deposits`, { amount: depositDue });
  const before = (await ops.get(path)).history.length;
  await Promise.all([first.stop(), second.stop()]);
  const started = [id, first.dayFromNow(-3)];
  await query(env.DATABASE_URL, 'update bookings set "startDate" = $2 where id = $1', started);

  const pair = await startPair(t, env);
  // Stopping waits for the job, so the second process has had its turn.
  await pair[1].stop();
  const booking = await createClient(pair[0].url, ops.token).get(path);
  assert.deepEqual([booking.status, booking.history.length], ["live", before + 1]);
});

test("a database that drops every connection gives a clear error, and recovers", async (t) => {
  const { env, first, gold, ops } = await startCluster(t);
  const { threadId } = await sampleBooking(first, gold);
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  const admin = (text) => query(process.env.TEST_POSTGRES_URL, text);
  await admin(`alter database ${name} allow_connections false`);
  await admin(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);

  const { status, body } = await gold.send("GET", "/bookings");
  assert.deepEqual([status, body.code], [503, "database_unavailable"]);
  await admin(`alter database ${name} allow_connections true`);
  await eventually(async () => (await gold.send("GET", "/bookings")).status === 200);
  await eventually(async () => (await ops.send("GET", "/bookings")).status === 200);
  await assertEventCrosses(gold, ops, threadId, "Back again");
});
