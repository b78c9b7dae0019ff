import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../../core/events.js";
import { eventually } from "../testing/client.js";
import {
  addedLine,
  approveAs,
  editAs,
  flaggedRequest,
  requestInReview,
  sampleBrief,
  settledRequest,
} from "../testing/requestSteps.js";
import { startTestServer, TEST_TIME } from "../testing/testServer.js";
import { DRAFTING_THREADS, draftInline } from "./drafter.js";
import { leaseNext } from "./leases.js";
import { workThrough } from "./stages.js";

const submit = async (server, partner, overrides) =>
  partner.post("/rfqs", await sampleBrief(server, overrides));

const actionsOf = ({ history }) => history.map(({ action }) => action);

/** Holds every run of one task until `release`. `held` lists their inputs. */
function holdTask(server, task) {
  const hold = { held: [] };
  const released = new Promise((resolve) => (hold.release = resolve));
  server.ctx.drafter = async (job) => {
    if (job.task === task) await Promise.all([hold.held.push(job.input), released]);
    return draftInline(job);
  };
  return hold;
}

function failTask(server, task, times) {
  const fault = { tries: 0 };
  server.ctx.drafter = (job) => {
    if (job.task === task && (fault.tries += 1) <= times) throw new Error("The thread fell over");
    return draftInline(job);
  };
  return fault;
}

test("each stage is stored and announced, and the SLA follows the tier", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const socket = await gold.connect();
  t.after(() => socket.close());

  const sent = await submit(server, gold, { notes: "Two guests are vegetarian." });
  assert.equal(sent.title, "Hanoi and Hoi An");
  assert.equal(sent.slaDueAt, "2027-01-07T03:00:00.000Z");
  const stages = ["intake", "itinerary", "pricing", "review"];
  for (const stage of stages) {
    const news = await socket.waitFor(EVENTS.rfqStage, (heard) => heard.stage === stage);
    assert.deepEqual(news, { rfqId: sent.id, stage });
  }

  const request = await gold.get(`/rfqs/${sent.id}`);
  assert.deepEqual(Object.keys(request.reachedAt), stages);
  assert.deepEqual([request.holder, request.managerName], ["manager", "Linh Trần"]);
  assert.deepEqual(request.wishes.diets, [{ kind: "vegetarian", count: 2 }]);
});

test("wishes that were sent win over the notes", async (t) => {
  const server = await startTestServer(t);
  const fields = { notes: "Two guests are vegetarian.", wishes: {} };
  assert.deepEqual((await requestInReview(server, await server.as("gold"), fields)).wishes, {});
});

test("a brief outside the rules is refused beside its field, and a repeat makes one request", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const today = await server.dayFromNow(0);
  for (const wrong of [{ pax: 8 }, { startDate: today, endDate: today }, { singles: 25 }]) {
    const { status, body } = await gold.send("POST", "/rfqs", await sampleBrief(server, wrong));
    assert.deepEqual([status, Object.keys(body.fields)], [400, Object.keys(wrong).slice(0, 1)]);
  }
  const brief = await sampleBrief(server);
  const sendOnce = () => gold.post("/rfqs", brief, { "idempotency-key": "one" });
  const answers = await Promise.all(Array.from({ length: 10 }, sendOnce));
  const { items } = await gold.get("/rfqs");
  assert.deepEqual(
    [...new Set(answers.map(({ id }) => id))],
    items.map(({ id }) => id),
  );
});

test("higher tiers are picked up first", async (t) => {
  const server = await startTestServer(t);
  const hold = holdTask(server, "planDraft");
  const none = await server.as("none");
  for (let lane = 0; lane < DRAFTING_THREADS; lane += 1) await submit(server, none);
  await eventually(() => hold.held.length === DRAFTING_THREADS);

  const ids = {};
  for (const tier of ["silver", "none", "platinum", "gold"]) {
    ids[tier] = (await submit(server, await server.as(tier))).id;
  }
  for (const tier of ["platinum", "gold", "silver", "none"]) {
    assert.equal((await leaseNext(server.ctx)).id, ids[tier], tier);
  }
  assert.equal(await leaseNext(server.ctx), null);
  hold.release();
});

for (const task of ["readWishes", "planDraft", "priceDraft"]) {
  test(`a request cancelled during ${task} stays cancelled`, async (t) => {
    const server = await startTestServer(t);
    const [gold, ops] = [await server.as("gold"), await server.as("ops")];
    const hold = holdTask(server, task);
    const { id } = await submit(server, gold, { notes: "A relaxed pace." });
    await eventually(() => hold.held.length === 1);
    await gold.post(`/rfqs/${id}/cancel`, {});
    hold.release();
    await server.ctx.bus.settled();

    const request = await gold.get(`/rfqs/${id}`);
    assert.deepEqual([request.stage, actionsOf(request).at(-1)], ["cancelled", "cancel"]);
    assert.equal((await ops.send("GET", `/rfqs/${id}/proposal`)).status, 404);
    assert.deepEqual(server.logged, []);
  });
}

test("when a lease runs out another worker finishes, and the late one changes nothing", async (t) => {
  const server = await startTestServer(t);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const hold = holdTask(server, "priceDraft");
  const { id } = await submit(server, gold);
  await eventually(() => hold.held.length === 1);
  assert.equal(await leaseNext(server.ctx), null);

  const later = new Date(Date.parse(TEST_TIME) + 60_000);
  const other = { ...server.ctx, drafter: draftInline, now: () => later };
  await workThrough(other, await leaseNext(other));
  hold.release();
  await server.ctx.bus.settled();
  assert.deepEqual(actionsOf(await ops.get(`/rfqs/${id}`)), [
    "submit",
    "plan",
    "price",
    "sendToReview",
  ]);
  assert.deepEqual((await ops.get(`/rfqs/${id}/proposal`)).versions, [1]);
});

test("a passing failure is retried unseen", async (t) => {
  const server = await startTestServer(t, { quiet: true });
  const fault = failTask(server, "planDraft", 2);
  const request = await requestInReview(server, await server.as("gold"));
  assert.deepEqual([fault.tries, request.flagged], [3, false]);
});

test("a lasting failure keeps the stage and is flagged; only ops see why, and can retry", async (t) => {
  const server = await startTestServer(t, { quiet: true });
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const fault = failTask(server, "priceDraft", 3);
  const { id } = await submit(server, gold);

  const stuck = await settledRequest(gold, id);
  assert.deepEqual([stuck.stage, stuck.flagged, fault.tries], ["pricing", true, 3]);
  assert.doesNotMatch(JSON.stringify(stuck), /fell over/);
  assert.equal((await ops.get(`/rfqs/${id}`)).failure, "The thread fell over");
  assert.deepEqual((await ops.get("/ops/queue")).items, []);
  assert.equal((await ops.get("/ops/queue?flagged=true")).items[0].id, id);

  await ops.post(`/rfqs/${id}/retry`, {});
  const freed = await settledRequest(gold, id);
  assert.deepEqual([freed.stage, freed.flagged], ["review", false]);
  assert.equal((await ops.send("POST", `/rfqs/${id}/retry`, {})).status, 409);
});

test("a request that cannot be planned is built by hand, and approved once it is whole", async (t) => {
  const server = await startTestServer(t);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const { id, stage } = await flaggedRequest(server, gold);
  assert.equal(stage, "itinerary");
  assert.match((await ops.get(`/rfqs/${id}`)).failure, /Atlantis/);

  assert.equal((await ops.post(`/rfqs/${id}/build`, {})).stage, "review");
  const early = await ops.send("POST", `/rfqs/${id}/approve`, {
    version: 1,
    overrideReason: "Rush",
  });
  assert.deepEqual([early.status, early.body.code], [409, "not_priced"]);

  const { days } = await editAs(ops, id, addedLine({ label: "Land program", unit: "900.00" }));
  for (const { day } of days) await editAs(ops, id, { type: "editDay", day, items: ["Diving."] });
  await approveAs(ops, id);
  const booking = await gold.post(`/rfqs/${id}/accept`, { version: 1 });
  assert.equal(booking.netPrice, "21600.00");
});
