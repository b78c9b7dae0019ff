import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as wait } from "node:timers/promises";
import { EVENTS } from "../../core/events.js";
import { AUTOMATIC_STAGES } from "../../core/requestStages.js";
import { LEASE_MS } from "../../server/requests/leases.js";
import { scratchFolder, startChildServer } from "../../server/testing/childServer.js";
import { briefFromNow, settledRequest } from "../../server/testing/requestSteps.js";
import { scratchPostgresUrl } from "../../server/testing/scratchDatabase.js";

const BURST = 12;

async function newStorage() {
  const databaseUrl = await scratchPostgresUrl();
  return { DATA_DIR: scratchFolder(), ...(databaseUrl && { DATABASE_URL: databaseUrl }) };
}

/** Submits a burst, and kills the server when an acknowledged request enters `stage`. */
async function killDuring(server, stage) {
  const partner = await server.signIn("none@partner.example");
  const socket = await partner.connect();
  const acknowledged = [];
  const killed = new Promise((resolve) =>
    socket.on(EVENTS.rfqStage, (news) => {
      if (news.stage === stage && acknowledged.length > 1) resolve(server.stop("SIGKILL"));
    }),
  );
  const brief = briefFromNow({ notes: "A relaxed pace, and two vegetarians." });
  try {
    while (acknowledged.length < BURST) acknowledged.push((await partner.post("/rfqs", brief)).id);
  } catch (error) {
    // Only a connection that the kill cut is expected.
    assert.ok(error instanceof TypeError, error);
  }
  await killed;
  socket.close();
  return acknowledged;
}

/** Gives how many of them were finished after `since`. */
async function assertOneDraftEach(server, ids, since) {
  const ops = await server.signIn("ops@operator.example");
  let resumed = 0;
  for (const id of ids) {
    const { stage, history, reachedAt } = await settledRequest(ops, id);
    assert.equal(stage, "review");
    assert.deepEqual(
      history.map(({ action }) => action),
      ["submit", "plan", "price", "sendToReview"],
    );
    assert.deepEqual((await ops.get(`/rfqs/${id}/proposal`)).versions, [1]);
    if (reachedAt.review > since) resumed += 1;
  }
  return resumed;
}

for (const stage of AUTOMATIC_STAGES) {
  test(`after kill -9 at ${stage}, every acknowledged request reaches review with one draft`, async (t) => {
    const env = await newStorage();
    const ids = await killDuring(await startChildServer(t, { env }), stage);
    const killedAt = new Date().toISOString();
    const resumed = await assertOneDraftEach(await startChildServer(t, { env }), ids, killedAt);
    assert.ok(resumed > 0, "the kill interrupted nothing");
  });
}

const needsPostgres = { skip: !process.env.TEST_POSTGRES_URL && "TEST_POSTGRES_URL is not set" };

test("two processes share a burst, and draft each request once", needsPostgres, async (t) => {
  const env = await newStorage();
  const servers = [await startChildServer(t, { env }), await startChildServer(t, { env })];
  const partners = await Promise.all(servers.map((each) => each.signIn("none@partner.example")));
  const sent = await Promise.all(
    Array.from({ length: 4 * BURST }, (_, index) =>
      partners[index % 2].post("/rfqs", briefFromNow()),
    ),
  );
  const ids = sent.map(({ id }) => id);
  assert.equal(await assertOneDraftEach(servers[0], ids, ""), ids.length);
});

test("a process takes over from one that was killed", needsPostgres, async (t) => {
  const env = await newStorage();
  const [survivor, victim] = [
    await startChildServer(t, { env }),
    await startChildServer(t, { env }),
  ];
  const ids = await killDuring(victim, "itinerary");
  const killedAt = new Date().toISOString();
  await wait(LEASE_MS);
  assert.ok(
    (await assertOneDraftEach(survivor, ids, killedAt)) > 0,
    "the kill interrupted nothing",
  );
});
