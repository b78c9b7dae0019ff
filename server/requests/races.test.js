import assert from "node:assert/strict";
import { test } from "node:test";
import { addedLine, readyRequest, requestInReview } from "../testing/requestSteps.js";
import { startTestServer } from "../testing/testServer.js";
import { draftInline } from "./drafter.js";

const MOVES = {
  accept: { by: "gold", tail: "accept", body: { version: 1 }, stage: "accepted" },
  "a second accept": { by: "member", tail: "accept", body: { version: 1 }, stage: "accepted" },
  cancel: { by: "member", tail: "cancel", body: {}, stage: "cancelled" },
  changes: {
    by: "member",
    tail: "changes",
    body: { version: 1, message: "Make it 30.", brief: { pax: 30 } },
    stage: "review",
  },
  approve: { by: "ops", tail: "approve", body: { version: 1, editCount: 0 }, stage: "ready" },
  edit: {
    by: "ops",
    tail: "edits",
    body: { version: 1, editCount: 0, edit: addedLine() },
    stage: "review",
  },
};

const RIVALS = [
  [readyRequest, "accept", "cancel"],
  [readyRequest, "accept", "changes"],
  [readyRequest, "accept", "a second accept"],
  [readyRequest, "changes", "changes"],
  [requestInReview, "approve", "edit"],
  [requestInReview, "approve", "approve"],
  [requestInReview, "edit", "edit"],
];

const inTurn = async ([first, second]) => [await first(), await second()];
const atOnce = (calls) => Promise.all(calls.map((call) => call()));

async function race(server, start, names, run) {
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const { id } = await start(server, gold);
  const calls = [];
  for (const { by, tail, body } of names.map((name) => MOVES[name])) {
    const client = await server.as(by);
    calls.push(() => client.send("POST", `/rfqs/${id}/${tail}`, body));
  }
  const statuses = (await run(calls)).map(({ status }) => status);
  const winners = names.filter((_, index) => statuses[index] < 300);
  assert.ok(winners.length === 1 && statuses.includes(409), `${names} gave ${statuses}`);
  const [winner] = winners;

  const request = await gold.get(`/rfqs/${id}`);
  assert.equal(request.stage, MOVES[winner].stage);
  const bookings = server.ctx.db.selectFrom("bookings").select("id").where("rfqId", "=", id);
  const booked = request.stage === "accepted" ? [{ id: request.bookingId }] : [];
  assert.deepEqual(await bookings.execute(), booked);
  const { version, lines } = await ops.get(`/rfqs/${id}/proposal`);
  assert.equal(version, winner === "changes" ? 2 : 1);
  const gifts = lines.filter(({ label }) => label === addedLine().label);
  assert.equal(gifts.length, winner === "edit" ? 1 : 0);
  return winner;
}

test("of two rival moves one wins, with at most one booking", async (t) => {
  const server = await startTestServer(t);
  for (const [start, ...pair] of RIVALS) {
    await t.test(pair.join(" against "), async () => {
      for (const names of [pair, pair.toReversed()]) {
        assert.equal(await race(server, start, names, inTurn), names[0]);
        await race(server, start, names, atOnce);
      }
    });
  }
});

test("an edit that is still being priced loses to an approval", async (t) => {
  const server = await startTestServer(t);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const { id } = await requestInReview(server, gold);
  server.ctx.drafter = async (job) => {
    await ops.post(`/rfqs/${id}/approve`, MOVES.approve.body);
    return draftInline(job);
  };
  assert.equal((await ops.send("POST", `/rfqs/${id}/edits`, MOVES.edit.body)).status, 409);
  assert.equal((await ops.get(`/rfqs/${id}/proposal`)).editCount, 0);
});

test("an accept that is sent again with its key gives the same booking", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const { id } = await readyRequest(server, gold);
  const accept = () => gold.post(`/rfqs/${id}/accept`, { version: 1 }, { "idempotency-key": "k" });
  const answers = await atOnce(Array(10).fill(accept));
  const { items } = await gold.get("/bookings");
  assert.deepEqual(
    [...new Set(answers.map(({ id }) => id))],
    items.map(({ id }) => id),
  );
});
