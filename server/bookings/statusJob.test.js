import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleBooking, startWithBooking } from "../testing/bookingSteps.js";
import { advanceBookings } from "./statusJob.js";

// Five days, 10 to 14 January. The destination's day begins at 17:00 UTC.
const TOUR = { startDate: "2027-01-10" };

async function paidTour(t) {
  const setting = await startWithBooking(t, TOUR);
  await setting.ops.post(`${setting.path}/deposits`, { amount: "1410.00" });
  return setting;
}

async function standingAt(instant, { server, gold }) {
  server.setTime(instant);
  await Promise.all([advanceBookings(server.ctx), advanceBookings(server.ctx)]);
  const standing = [];
  for (const segment of ["upcoming", "live", "past"]) {
    const { items } = await gold.get(`/bookings?segment=${segment}`);
    standing.push(
      ...items.map(({ status, overdue }) => `${segment} ${status}${overdue ? " overdue" : ""}`),
    );
  }
  return standing.sort();
}

test("a paid tour goes live and completes by the destination's day, once each", async (t) => {
  const setting = await paidTour(t);
  assert.deepEqual(await standingAt("2027-01-09T16:59:00Z", setting), ["upcoming confirmed"]);
  assert.deepEqual(await standingAt("2027-01-09T17:00:00Z", setting), ["live live"]);
  assert.deepEqual(await standingAt("2027-01-14T16:59:00Z", setting), ["live live"]);
  assert.deepEqual(await standingAt("2027-01-14T17:00:00Z", setting), ["past completed"]);
  const { history } = await setting.gold.get(setting.path);
  assert.deepEqual(
    history.map(({ action }) => action),
    ["complete", "start", "confirm"],
  );
});

test("after downtime, paid, unpaid and cancelled tours all catch up", async (t) => {
  const setting = await paidTour(t);
  const { server, gold } = setting;
  await sampleBooking(server, gold, TOUR);
  await gold.post(`/bookings/${(await sampleBooking(server, gold, TOUR)).id}/cancel`, {});
  assert.deepEqual(await standingAt("2027-01-20T03:00:00Z", setting), [
    "past cancelled",
    "past completed",
    "past pending_deposit overdue",
  ]);
});

test("an unpaid tour is overdue on its start date, and goes live once paid", async (t) => {
  const setting = await startWithBooking(t, TOUR);
  const firstDay = "2027-01-10T03:00:00Z";
  assert.deepEqual(await standingAt(firstDay, setting), ["upcoming pending_deposit overdue"]);
  assert.equal(
    (await setting.ops.send("POST", `${setting.path}/live`, { status: "live" })).status,
    409,
  );
  await setting.ops.post(`${setting.path}/deposits`, { amount: "1410.00" });
  assert.deepEqual(await standingAt(firstDay, setting), ["live live"]);
});

test("a tour that has begun cannot be cancelled, even before the job has run", async (t) => {
  const { server, gold, path } = await paidTour(t);
  server.setTime("2027-01-09T17:00:01Z");
  const { status, body } = await gold.send("POST", `${path}/cancel`, {});
  assert.equal(status, 409);
  assert.match(body.message, /already under way/);
});

test("ops set the status from its day, and a refused status saves no note", async (t) => {
  const { server, gold, ops, path } = await paidTour(t);
  const update = { status: "live", liveNote: "All met at the airport" };
  assert.match(
    (await ops.send("POST", `${path}/live`, update)).body.fields.status,
    /from 10 Jan 2027/,
  );
  assert.equal((await gold.get(path)).liveNote, null);
  server.setTime("2027-01-10T03:00:00Z");
  const { status, liveNote } = await ops.post(`${path}/live`, update);
  assert.deepEqual({ status, liveNote }, update);
  assert.equal((await ops.post(`${path}/live`, { liveNote: "" })).liveNote, null);
});
