import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleTraveller, startWithBooking } from "../../testing/bookingSteps.js";
import { forgetOldPassports } from "./erasure.js";

test("passport numbers are erased 90 days after the tour", async (t) => {
  // Five days, 10 to 14 January.
  const { server, gold, path } = await startWithBooking(t, { startDate: "2027-01-10" });
  await gold.post(`${path}/manifest`, sampleTraveller(1));
  const passportOn = async (day) => {
    server.setTime(`${day}T03:00:00Z`);
    await forgetOldPassports(server.ctx);
    return (await (await server.as("gold")).get(`${path}/manifest`)).items[0].passportNo;
  };
  assert.equal(await passportOn("2027-04-14"), "••••••001");
  assert.equal(await passportOn("2027-04-15"), null);
});
