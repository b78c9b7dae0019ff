import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../../core/events.js";
import { subtractAmount, sumAmounts } from "../../core/money.js";
import {
  addedLine,
  approveAs,
  editAs,
  readyRequest,
  requestInReview,
} from "../testing/requestSteps.js";
import { startTestServer } from "../testing/testServer.js";

async function startReady(t, options) {
  const server = await startTestServer(t, options);
  const [silver, ops] = [await server.as("silver"), await server.as("ops")];
  const request = await readyRequest(server, silver);
  const path = `/rfqs/${request.id}`;
  return { server, silver, ops, request, path, first: await silver.get(`${path}/proposal`) };
}

test("accepting books the version as shown, with no tier discount", async (t) => {
  const { silver, path, first } = await startReady(t);
  assert.deepEqual([first.acceptable, first.validUntil], [true, "2027-01-20"]);
  assert.match(first.terms, /30% deposit/);

  const booking = await silver.post(`${path}/accept`, { version: 1 });
  assert.deepEqual(
    [booking.source, booking.sourceId, booking.discountPct, booking.leadName, booking.status],
    ["proposal", first.id, 0, "Élodie Marchand", "pending_deposit"],
  );
  assert.deepEqual([booking.netPrice, booking.depositDue], [first.totalNet, first.depositDue]);
  assert.equal((await silver.get(path)).bookingId, booking.id);
});

test("an expired price is refused, and asking for changes renews it", async (t) => {
  const { server, request, path, first } = await startReady(t);
  const acceptOn = async (day, version) => {
    server.setTime(`${day}T03:00:00.000Z`);
    return (await (await server.as("silver")).send("POST", `${path}/accept`, { version })).body;
  };
  assert.equal((await acceptOn(first.startDate, 1)).code, "start_passed");
  assert.equal((await acceptOn("2027-01-21", 1)).code, "expired");

  const silver = await server.as("silver");
  assert.equal((await silver.get(`${path}/proposal`)).acceptable, false);
  await silver.post(`${path}/changes`, { version: 1, message: "Is this price still good?" });
  const { validUntil } = await approveAs(await server.as("ops"), request.id);
  assert.equal((await acceptOn(validUntil, 2)).status, "pending_deposit");
});

test("changes make a new version that says what changed; the old one stays readable", async (t) => {
  const { server, silver, ops, request, path, first } = await startReady(t);
  server.setTime("2027-01-06T09:00:00.000Z");
  const message = "We are 30 now.";
  const back = await silver.post(`${path}/changes`, { version: 1, message, brief: { pax: 30 } });
  assert.deepEqual(
    [back.stage, back.pax, back.slaDueAt, back.dueAt, back.reachedAt.ready],
    ["review", 30, request.slaDueAt, "2027-01-07T21:00:00.000Z", undefined],
  );
  const [posted] = (await ops.get(`/threads/${back.threadId}/messages`)).items;
  assert.deepEqual([posted.body, posted.toManager, posted.links[0].id], [message, true, back.id]);
  assert.deepEqual(await silver.get(`${path}/proposal`), { ...first, acceptable: false });
  assert.equal((await silver.send("GET", `${path}/proposal?version=2`)).status, 404);

  await approveAs(ops, request.id);
  const { changes, totalNet, versions } = await silver.get(`${path}/proposal`);
  assert.deepEqual([versions, changes.asked], [[1, 2], message]);
  assert.ok(changes.summary.includes("Travellers: now 30; was 24"));
  assert.equal(changes.totalDifference, subtractAmount(totalNet, first.totalNet));
  assert.equal(sumAmounts(changes.lines.map((line) => line.difference)), changes.totalDifference);
  assert.deepEqual((await silver.get(`${path}/proposal?version=1`)).lines, first.lines);

  const stale = await silver.send("POST", `${path}/accept`, { version: 1 });
  assert.deepEqual([stale.status, stale.body.code], [409, "stale_version"]);
  const booking = await silver.post(`${path}/accept`, { version: 2, leadName: "Colette Aubry" });
  assert.deepEqual(
    [booking.pax, booking.netPrice, booking.leadName],
    [30, totalNet, "Colette Aubry"],
  );
});

test("changes that cannot be drafted still reach ops, and bad dates are refused", async (t) => {
  const { server, silver, ops, path } = await startReady(t);
  const ask = (brief) =>
    silver.send("POST", `${path}/changes`, { version: 1, message: "Hi", brief });
  assert.ok((await ask({ endDate: await server.dayFromNow(5) })).body.fields.endDate);

  assert.equal((await ask({ pax: 50, destinations: ["Atlantis"] })).body.stage, "review");
  const [finding] = (await ops.get(`${path}/proposal`)).findings;
  assert.match(finding.message, /could not be drafted.*Atlantis.*Travellers asked for: 50/);

  const edit = { type: "editProgram", title: "Another title" };
  await ops.post(`${path}/edits`, { version: 2, edit });
  const approval = await ops.send("POST", `${path}/approve`, { version: 2, editCount: 1 });
  assert.match(approval.body.fields.overrideReason, /could not be drafted/);
});

test("an ask that is sent again with its key starts one revision", async (t) => {
  const { silver, ops, path } = await startReady(t);
  const ask = (key) =>
    silver.send(
      "POST",
      `${path}/changes`,
      { version: 1, message: "A later start" },
      { "idempotency-key": key },
    );
  assert.deepEqual(
    [await ask("first"), await ask("first"), await ask("second")].map(({ status }) => status),
    [200, 200, 409],
  );
  assert.equal((await ops.get(`${path}/proposal`)).version, 2);
});

test("a supplier cost and a draft line appear in no partner answer or event", async (t) => {
  const server = await startTestServer(t);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const socket = await gold.connect();
  t.after(() => socket.close());
  const { id, threadId } = await requestInReview(server, gold);
  const path = `/rfqs/${id}`;
  const MARKS = /7777\.31|DRAFTMARK|"(cost|margin|findings|hand|plan|draft)":/;

  const paths = ["/home", "/rfqs", "/bookings", "/notifications", `/threads/${threadId}/messages`];
  paths.push(
    ...["", "/proposal", "/proposal?version=1", "/proposal?version=2"].map((tail) => path + tail),
  );
  async function assertNothingLeaks(...answers) {
    for (const each of paths) answers.push((await gold.send("GET", each)).body);
    assert.doesNotMatch(JSON.stringify([answers, socket.heard]), MARKS);
  }
  const addDraftLine = async () => {
    const { lines } = await editAs(ops, id, addedLine({ label: "DRAFTMARK" }));
    assert.match(JSON.stringify(lines), /7777\.31.*DRAFTMARK/);
    return lines.find(({ label }) => label === "DRAFTMARK").id;
  };

  await editAs(ops, id, addedLine({ cost: "7777.31", unit: "7800.00", basis: "group" }));
  for (const version of [1, 2]) {
    const lineId = await addDraftLine();
    await assertNothingLeaks();
    await editAs(ops, id, { type: "removeLine", lineId });
    await approveAs(ops, id);
    const move = version === 1 ? "changes" : "accept";
    await assertNothingLeaks(await gold.post(`${path}/${move}`, { version, message: "Again" }));
  }
  await socket.waitFor(EVENTS.rfqStage, ({ stage }) => stage === "accepted");
  await assertNothingLeaks(await gold.get(`/bookings/${(await gold.get(path)).bookingId}`));
});
