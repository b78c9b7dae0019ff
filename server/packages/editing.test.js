import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../../core/events.js";
import { sampleOrder } from "../testing/bookingSteps.js";
import { formWith } from "../testing/client.js";
import { TINY_PNG } from "../testing/sampleFiles.js";
import { samplePackage } from "../testing/samplePackage.js";
import { startTestServer } from "../testing/testServer.js";

async function publish(t, changes) {
  const server = await startTestServer(t);
  const [ops, gold] = [await server.as("ops"), await server.as("gold")];
  const made = await ops.post("/packages", samplePackage(changes));
  const book = async (order) =>
    gold.send(
      "POST",
      "/bookings",
      await sampleOrder(server, gold, { packageId: made.id, ...order }),
    );
  return { server, ops, gold, made, book, path: `/packages/${made.id}` };
}

const found = async (client, query = "") =>
  (await client.get(`/packages?search=lantern+weekend&${query}`)).items.map(({ title }) => title);

test("partners hear of an edit, and an existing booking keeps its price and plan", async (t) => {
  const { ops, gold, made, book, path } = await publish(t);
  const { body: booking } = await book();
  const before = await gold.get(`/bookings/${booking.id}`);
  const socket = await gold.connect();
  t.after(() => socket.close());

  const dayPlan = [{ city: "Hue", heading: "One day", items: ["See the citadel.", " "] }];
  await ops.put(path, { ...made, pricePerPax: "250,5", dayPlan });

  assert.deepEqual(await socket.waitFor(EVENTS.packageUpdate), { packageId: made.id });
  const after = await gold.get(path);
  assert.deepEqual([after.netPerPax, after.days, after.cities], ["235.47", 1, ["Hue"]]);
  assert.deepEqual(after.dayPlan[0].items, ["See the citadel."]);
  assert.deepEqual(await found(gold, "city=Hoi+An"), []);
  assert.equal(before.netPrice, "1880.00");
  assert.deepEqual(await gold.get(`/bookings/${booking.id}`), before);
});

test("of editors who started from one version, one wins, and its repeat is harmless", async (t) => {
  const { ops, made, path } = await publish(t);
  const edits = ["A", "B", "C", "D"].map((title) => ({ ...made, title }));
  const answers = await Promise.all(edits.map((edit) => ops.send("PUT", path, edit)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  const { code, version } = answers.find(({ status }) => status === 409).body;
  assert.deepEqual([code, version], ["stale_version", 2]);

  const winner = edits[answers.findIndex(({ status }) => status === 200)];
  const repeated = await ops.put(path, winner);
  assert.deepEqual([repeated.title, repeated.version], [winner.title, 2]);
});

test("a repeated create makes one package", async (t) => {
  const { ops } = await publish(t, { title: "Other" });
  const create = () => ops.post("/packages", samplePackage(), { "idempotency-key": "once" });
  await Promise.all([create(), create(), create()]);
  assert.deepEqual(await found(ops), ["Lantern weekend"]);
});

test("a retired package is hidden and refused until it is restored", async (t) => {
  const { ops, gold, book, path } = await publish(t);
  await ops.post(`${path}/retire`, {});
  assert.deepEqual(await found(gold), []);
  assert.deepEqual(await found(gold, "retired=true"), []);
  assert.deepEqual(await found(ops, "retired=true"), ["Lantern weekend"]);
  assert.match((await book()).body.fields.packageId, /has been retired/);

  await ops.post(`${path}/restore`, {});
  assert.equal((await book()).status, 201);
});

test("a group cannot start on a closed day, but can on the days beside it", async (t) => {
  const { book } = await publish(t, { closedDates: [{ from: "2027-02-04", to: "2027-02-10" }] });
  for (const startDate of ["2027-02-04", "2027-02-10"]) {
    assert.deepEqual((await book({ startDate })).body.fields, {
      startDate: "This package is closed 4–10 Feb 2027. Choose another start date.",
    });
  }
  for (const startDate of ["2027-02-03", "2027-02-11"]) {
    assert.equal((await book({ startDate })).status, 201);
  }
});

test("a copy starts retired, and keeps its photo when the original loses it", async (t) => {
  const { server, ops, gold, made, path } = await publish(t, { title: "L".repeat(120) });
  const { coverUrl } = await ops.post(`${path}/cover`, formWith(TINY_PNG, "bay.png"));
  assert.deepEqual(await gold.get(coverUrl), TINY_PNG);
  assert.equal((await server.anonymous.send("GET", coverUrl)).status, 401);

  const copy = await ops.post(`${path}/copy`, {});
  assert.deepEqual([copy.active, copy.dayPlan], [false, made.dayPlan]);
  assert.equal(copy.title, `${"L".repeat(113)} (copy)`);

  assert.equal((await ops.delete(`${path}/cover`)).coverUrl, null);
  assert.equal((await gold.send("GET", coverUrl)).status, 404);
  assert.deepEqual(await ops.get(copy.coverUrl), TINY_PNG);
});

test("a cover that is too large or not a picture is refused, and the old one stays", async (t) => {
  const { ops, path } = await publish(t);
  const upload = (bytes) => ops.send("POST", `${path}/cover`, formWith(bytes, "cover.png"));
  const { coverUrl } = (await upload(TINY_PNG)).body;
  assert.match((await upload("<svg/>")).body.fields.file, /PNG or JPEG/);
  const huge = Buffer.concat([TINY_PNG, Buffer.alloc(2 * 1024 * 1024)]);
  assert.match((await upload(huge)).body.fields.file, /at most 2 MB/);
  assert.equal((await ops.get(path)).coverUrl, coverUrl);
});

test("each fault in a package is named by its field", async (t) => {
  const { ops } = await publish(t);
  const [first, last] = samplePackage().dayPlan;
  const faults = [
    [{ title: " " }, "title", /Enter the title/],
    [{ pricePerPax: "0" }, "pricePerPax", /above zero/],
    [{ pricePerPax: "1,250.00" }, "pricePerPax", /no thousands separator/],
    [{ pricePerPax: "100000.01" }, "pricePerPax", /at most/],
    [{ dayPlan: [] }, "dayPlan", /at least one day/],
    [{ dayPlan: Array(61).fill(first) }, "dayPlan", /at most 60 days/],
    [{ dayPlan: [last, last] }, "dayPlan.0.overnight", /where the group sleeps/],
    [{ dayPlan: [{ ...last, items: [""] }] }, "dayPlan.0.items", /what happens/],
    [{ closedDates: [{ from: "2027-03-02", to: "2027-03-01" }] }, "closedDates.0.to", /before/],
  ];
  for (const [changes, field, message] of faults) {
    const { status, body } = await ops.send("POST", "/packages", samplePackage(changes));
    assert.equal(status, 400);
    assert.match(body.fields[field], message);
  }
});
