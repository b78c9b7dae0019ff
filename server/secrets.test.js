import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleBooking, sampleTraveller } from "./testing/bookingSteps.js";
import { formWith } from "./testing/client.js";
import { startMailbox } from "./testing/mailbox.js";
import { startTestServer } from "./testing/testServer.js";

test("no passport number, token or code is logged, even by a 500", async (t) => {
  const mailbox = await startMailbox(t);
  const env = { SMTP_URL: mailbox.url };
  const server = await startTestServer(t, { demo: false, quiet: true, env });
  const { db } = server.ctx;
  const gold = await server.as("gold");
  const manifest = `/bookings/${(await sampleBooking(server, gold)).id}/manifest`;
  const traveller = sampleTraveller(1, { passportNo: "MARKED77123" });
  const { email } = gold.user;
  await server.anonymous.post("/auth/login", { email });
  const code = mailbox.lastCode();

  await gold.post(`${manifest}?passport=${traveller.passportNo}`, traveller);
  // PostgreSQL quotes the clashing value in its error.
  await db.schema.createIndex("clash").on("travellers").column("passportNo").unique().execute();
  await db.schema.dropTable("signInCodes").execute();
  const other = `/bookings/${(await sampleBooking(server, gold)).id}/manifest`;
  const failures = [
    await gold.send("POST", other, traveller),
    await gold.send("POST", "/auth/login", { email, code }),
  ];
  await gold.send("POST", `${other}/preview`, formWith(`"${traveller.passportNo}`, "list.csv"));

  assert.deepEqual(
    failures.map(({ status }) => status),
    [500, 500],
  );
  assert.equal(server.logged.filter((line) => line.includes("A request failed")).length, 2);
  const written = server.logged.join() + JSON.stringify(failures.map(({ body }) => body));
  assert.ok(!written.includes(traveller.passportNo) && !written.includes(gold.token));
  assert.doesNotMatch(written, new RegExp(`(?<!\\d)${code}(?!\\d)`));
});
