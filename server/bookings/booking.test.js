import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleBooking, sampleOrder } from "../testing/bookingSteps.js";
import { startTestServer } from "../testing/testServer.js";

async function editPackage(server, id, changes) {
  const ops = await server.as("ops");
  await ops.put(`/packages/${id}`, { ...(await ops.get(`/packages/${id}`)), ...changes });
}

test("a package is booked at the tier's price, pending its deposit, with a thread", async (t) => {
  const server = await startTestServer(t);
  const platinum = await server.as("platinum");
  const booking = await sampleBooking(server, platinum, { pax: 20, startDate: "2027-03-03" });
  const { grossPrice, discountPct, netPrice, depositDue, status, endDate } = booking;
  assert.deepEqual(
    [grossPrice, discountPct, netPrice, depositDue, status, endDate],
    ["10000.00", 10, "9000.00", "2700.00", "pending_deposit", "2027-03-07"],
  );
  assert.match(booking.reference, /^B-\w{6}$/);
  assert.equal((await platinum.get(`/threads/${booking.threadId}`)).bookingId, booking.id);
});

test("each bad input gets its own message beside its field", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const order = await sampleOrder(server, gold);
  await editPackage(server, order.packageId, {
    closedDates: [{ from: "2027-05-01", to: "2027-05-03" }],
  });
  const cases = [
    ["pax", 9, /at least 10/],
    ["pax", 201, /at most 200/],
    ["pax", 20.5, /whole number/],
    ["startDate", "2027-01-06", /later than today/],
    ["startDate", "2027-05-03", /closed/],
    ["leadName", "  ", /Enter the lead name/],
  ];
  for (const [field, value, message] of cases) {
    const { status, body } = await gold.send("POST", "/bookings", { ...order, [field]: value });
    assert.equal(status, 400);
    assert.match(body.fields[field], message);
  }
  assert.deepEqual((await gold.get("/bookings")).items, []);
});

test("ten parallel calls with one key make one booking, and a late retry still finds it", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const order = await sampleOrder(server, gold, { startDate: "2027-01-07" });
  const book = () => gold.post("/bookings", order, { "idempotency-key": "one-tap" });
  const answers = await Promise.all(Array.from({ length: 10 }, book));
  server.setTime("2027-01-07T03:00:00Z");
  answers.push(await book());
  assert.equal(new Set(answers.map(({ id }) => id)).size, 1);
  assert.equal((await gold.get("/bookings")).items.length, 1);
});

test("a changed price is quoted before anything is booked, and earlier bookings keep theirs", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const order = await sampleOrder(server, gold, { expectedNet: "4700.00" });
  const path = `/bookings/${(await gold.post("/bookings", order)).id}`;
  const before = await gold.get(path);
  assert.equal(before.dayPlan[4].date, before.endDate);
  const dayPlan = before.dayPlan.map((day) => ({ ...day, heading: "Changed" }));
  await editPackage(server, order.packageId, { pricePerPax: "600.00", dayPlan });

  const { status, body } = await gold.send("POST", "/bookings", order);
  assert.deepEqual([status, body.code, body.quote.netPrice], [409, "price_changed", "5640.00"]);
  assert.equal((await gold.get("/bookings")).items.length, 1);
  assert.deepEqual(await gold.get(path), before);
});

test("Upcoming pages by start date, and the year's figures leave out what was cancelled", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const booked = [];
  for (const month of [5, 3, 6, 4])
    booked.push(await sampleBooking(server, gold, { startDate: `2027-0${month}-01` }));
  await gold.post(`/bookings/${booked[2].id}/cancel`, {});

  const first = await gold.get("/bookings?segment=upcoming&limit=2");
  const second = await gold.get(`/bookings?segment=upcoming&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ startDate }) => startDate),
    ["2027-03-01", "2027-04-01", "2027-05-01"],
  );
  assert.deepEqual((await gold.get("/me/standing")).yearToDate, {
    year: 2027,
    bookings: 3,
    pax: 30,
    value: "14100.00",
  });
});

test("the demo has tours in every segment, with documents that are PDFs", async (t) => {
  const server = await startTestServer(t, { history: true });
  const gold = await server.as("gold");
  for (const segment of ["upcoming", "live", "past"]) {
    assert.ok((await gold.get(`/bookings?segment=${segment}`)).items.length > 0, segment);
  }
  const [live] = (await gold.get("/bookings?segment=live")).items;
  const { documents, liveNote } = await gold.get(`/bookings/${live.id}`);
  assert.ok(liveNote);
  assert.match((await gold.get(documents[0].fileUrl)).toString(), /^%PDF[^]*Service voucher/);
});

test("a date in another spelling is told apart from a missing one", async (t) => {
  const gold = await (await startTestServer(t)).as("gold");
  const refusalOf = async (startDate) =>
    (await gold.send("POST", "/bookings", { startDate })).body.fields.startDate;
  assert.match(await refusalOf("03/04/2027"), /such as 2027-03-14/);
  assert.equal(await refusalOf(""), "Choose the start date.");
});
