import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../../core/events.js";
import { priceBooking } from "../../core/prices.js";
import { sampleTraveller, startWithBooking } from "../testing/bookingSteps.js";
import { createBooking } from "./creation.js";

test("part payments add up, and the one that covers the deposit confirms", async (t) => {
  const { gold, ops, path } = await startWithBooking(t);
  const socket = await gold.connect();
  t.after(() => socket.close());
  assert.equal(
    (await ops.post(`${path}/deposits`, { amount: "1409.99" })).status,
    "pending_deposit",
  );
  const { status, depositPaid, balance } = await ops.post(`${path}/deposits`, { amount: "0.01" });
  assert.deepEqual([status, depositPaid, balance], ["confirmed", "1410.00", "3290.00"]);
  await socket.waitFor(EVENTS.bookingUpdate, ({ change }) => change === "confirmed");
});

test("a repeated payment counts once, and racing ones never pass the net", async (t) => {
  const { ops, path } = await startWithBooking(t);
  const pay = (amount, headers) => ops.send("POST", `${path}/deposits`, { amount }, headers);
  await Promise.all([1, 2, 3].map(() => pay("700.00", { "idempotency-key": "transfer" })));
  const raced = await Promise.all([1, 2, 3].map(() => pay("2000.00")));
  assert.deepEqual(raced.map(({ status }) => status).sort(), [200, 200, 400]);
  assert.equal((await ops.get(path)).depositPaid, "4700.00");
});

test("an amount that is not a positive sum of money is refused beside the field", async (t) => {
  const { ops, path } = await startWithBooking(t);
  for (const amount of ["0", "-5.00", "1,410.00", "1.005", null, "4700.01"]) {
    const { status, body } = await ops.send("POST", `${path}/deposits`, { amount });
    assert.deepEqual([status, Object.keys(body.fields)], [400, ["amount"]], amount);
  }
});

test("a payment is reversed once, by a second row, which reopens the booking", async (t) => {
  const { ops, path } = await startWithBooking(t);
  await ops.post(`${path}/deposits`, { amount: "1410.00" });
  const reverse = ({ id }) => ops.send("POST", `${path}/deposits/${id}/reverse`, {});
  const [payment] = (await ops.get(path)).deposits;
  const answers = await Promise.all([reverse(payment), reverse(payment)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);

  const { status, depositPaid, deposits } = await ops.get(path);
  assert.deepEqual([status, depositPaid], ["pending_deposit", "0.00"]);
  assert.deepEqual(
    deposits.map(({ amount, reversed }) => [amount, reversed]),
    [
      ["1410.00", true],
      ["-1410.00", false],
    ],
  );
  assert.equal((await reverse(deposits[1])).body.code, "is_reversal");
});

test("a payment never revives a cancelled booking", async (t) => {
  const { gold, ops, path } = await startWithBooking(t);
  await gold.post(`${path}/cancel`, {});
  assert.equal((await ops.send("POST", `${path}/deposits`, { amount: "1410.00" })).status, 409);
  assert.equal((await gold.get(path)).status, "cancelled");
});

test("a pax change keeps a package's frozen price and discount, and is logged", async (t) => {
  const { gold, ops, path } = await startWithBooking(t);
  await ops.post(`${path}/deposits`, { amount: "1410.00" });
  await ops.patch(`/partners/${gold.user.partnerId}`, { tier: "platinum" });
  const { netPrice, depositDue, status } = await ops.post(`${path}/pax`, { pax: 12 });
  assert.deepEqual([netPrice, depositDue, status], ["5640.00", "1692.00", "pending_deposit"]);
  const entry = (await gold.get(path)).history.find(({ action }) => action === "changePax");
  assert.deepEqual(entry.detail, { fromPax: 10, toPax: 12, fromNet: "4700.00", toNet: "5640.00" });
  assert.equal((await ops.post(`${path}/pax`, { pax: 10 })).status, "confirmed");
});

test("pax never goes below the manifest, nor the total below what is paid", async (t) => {
  const { gold, ops, path } = await startWithBooking(t, { pax: 14 });
  for (let number = 1; number <= 11; number += 1)
    await gold.post(`${path}/manifest`, sampleTraveller(number));
  await ops.post(`${path}/deposits`, { amount: "6000.00" });
  const refusalOf = async (pax) => (await ops.send("POST", `${path}/pax`, { pax })).body.fields.pax;
  assert.match(await refusalOf(10), /lists 11 travellers/);
  assert.match(await refusalOf(12), /less than the \$6,000.00 paid/);
});

test("a custom program changes size only at a total that ops confirm", async (t) => {
  const { server, ops, booking } = await startWithBooking(t);
  const custom = {
    ...booking,
    source: "proposal",
    planJson: JSON.stringify({ dayPlan: [], inclusions: [], exclusions: [] }),
    price: priceBooking("8000.00", 0),
  };
  const path = `/bookings/${await createBooking(server.ctx, { ...booking, id: undefined }, custom)}/pax`;
  assert.match(
    (await ops.send("POST", path, { pax: 12 })).body.fields.netPrice,
    /Confirm the new total/,
  );
  const { pax, netPrice, depositDue } = await ops.post(path, { pax: 12, netPrice: "9100.00" });
  assert.deepEqual([pax, netPrice, depositDue], [12, "9100.00", "2730.00"]);
});
