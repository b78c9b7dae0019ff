import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../../core/events.js";
import { addUser } from "../accounts/users.js";
import { sampleBooking } from "../testing/bookingSteps.js";
import { startMailbox } from "../testing/mailbox.js";
import { readyRequest } from "../testing/requestSteps.js";
import { startTestServer, TEST_TIME } from "../testing/testServer.js";
import { sendDueMail } from "./mailing.js";

async function startWithMail(t) {
  const mailbox = await startMailbox(t);
  const env = { SMTP_URL: mailbox.url };
  return { mailbox, server: await startTestServer(t, { demo: false, quiet: true, env }) };
}

async function confirmBooking(server, partner) {
  const { id, depositDue } = await sampleBooking(server, partner);
  await (await server.as("ops")).post(`/bookings/${id}/deposits`, { amount: depositDue });
  await server.ctx.bus.settled();
}

test("ready, with the app closed, gives one email and one notice on opening", async (t) => {
  const { mailbox, server } = await startWithMail(t);
  const partner = await server.as("silver");
  const { id } = await readyRequest(server, partner);
  await server.ctx.bus.settled();
  assert.deepEqual(
    mailbox.mails.map(({ to }) => to),
    [partner.user.email],
  );

  const { items } = await partner.get("/notifications");
  assert.deepEqual(
    items.map(({ link }) => link),
    [{ kind: "proposal", id }],
  );
  await partner.post("/notifications/seen", { upToId: items[0].id });
  assert.deepEqual((await partner.get("/notifications")).items, []);
});

test("each user's settings decide what reaches them", async (t) => {
  const { mailbox, server } = await startWithMail(t);
  const [gold, member] = [await server.as("gold"), await server.as("member")];
  await gold.patch("/me/alerts", { email: false });
  await member.patch("/me/alerts", { bookings: false });
  const socket = await gold.connect();
  await confirmBooking(server, gold);

  assert.equal((await socket.waitFor(EVENTS.notificationNew)).title, "Your booking is confirmed");
  assert.deepEqual((await member.get("/notifications")).items, []);
  assert.deepEqual(
    mailbox.mails.map(({ to }) => to),
    [member.user.email],
  );
});

test("mail that a dead server refused goes once when it is back", async (t) => {
  const { mailbox, server } = await startWithMail(t);
  mailbox.refusing = true;
  await confirmBooking(server, await server.as("silver"));
  mailbox.refusing = false;
  assert.equal(mailbox.mails.length, 0);
  for (const minutes of [6, 12]) {
    server.setTime(Date.parse(TEST_TIME) + minutes * 60_000);
    await Promise.all([sendDueMail(server.ctx), sendDueMail(server.ctx)]);
    await server.ctx.bus.settled();
    assert.equal(mailbox.mails.length, 1);
  }
});

test("a cancelled booking is news to the side that did not cancel it", async (t) => {
  const server = await startTestServer(t);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const [byGold, byOps] = [await sampleBooking(server, gold), await sampleBooking(server, gold)];
  await gold.post(`/bookings/${byGold.id}/cancel`, {});
  await ops.post(`/bookings/${byOps.id}/cancel`, {});
  const toldOf = async (client) =>
    (await client.get("/notifications")).items
      .filter(({ title }) => title.includes("cancelled"))
      .map(({ link }) => link.id);
  assert.deepEqual([await toldOf(gold), await toldOf(ops)], [[byOps.id], [byGold.id]]);
});

test("a large agency's mail all goes, three at a time", async (t) => {
  const { server } = await startWithMail(t);
  const { ctx } = server;
  const silver = await server.as("silver");
  for (let number = 0; number < 9; number += 1) {
    const colleague = { name: "Colleague", email: `colleague${number}@partner.example` };
    await addUser(ctx, { ...colleague, role: "member", partnerId: silver.user.partnerId });
  }
  const { sendMail } = ctx;
  const seen = { open: 0, most: 0, sent: new Set() };
  ctx.sendMail = async (mail) => {
    seen.open += 1;
    seen.most = Math.max(seen.most, seen.open);
    await sendMail(mail);
    seen.open -= 1;
    seen.sent.add(mail.to);
  };
  await confirmBooking(server, silver);
  assert.equal(seen.sent.size, 10);
  assert.ok(seen.most <= 3, `${seen.most} connections were open at once`);
});
