import assert from "node:assert/strict";
import { test } from "node:test";
import { MAX_MESSAGE_CHARS } from "../core/limits.js";
import { postMessage } from "../server/chat/messages.js";
import { transact } from "../server/platform/transact.js";
import { assertAccessible, startApp } from "./harness.js";
import { openTour, startWithTour } from "./tourSteps.js";

async function say(page, words) {
  await page.enter("Message", words);
  await page.tapOn("Send");
}

const seeMessage = (page, words) => page.getByRole("article").filter({ hasText: words }).waitFor();

test("acceptance check 10: booking chat", async (t) => {
  const { app } = await startWithTour(t);
  const partner = await openTour(await app.signIn("gold"), "Chat");
  const ops = await app.signIn("ops");
  await ops.openTab("Inbox");

  await say(partner, "Is the <b>coach</b> confirmed? {{name}}");
  await ops.tapOn(/Is the <b>coach<\/b> confirmed\? {{name}} 1 new message/);
  await say(ops, "Yes, a 29-seater.");
  await seeMessage(partner, "Yes, a 29-seater.");
  await assertAccessible(partner);

  await partner.tapOn("Back");
  await say(ops, "The driver is booked too.");
  await partner.see("1 new message");
});

test("a message that is too long is refused, and its draft outlives a restart", async (t) => {
  const { app } = await startWithTour(t);
  const page = await openTour(await app.signIn("gold"), "Chat");
  const tooLong = "x".repeat(MAX_MESSAGE_CHARS + 1);
  await say(page, tooLong);
  await page.see(/at most 10,000/);
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes("xxxxx"));

  await page.reload();
  await openTour(page, "Chat");
  await page.see("No messages yet");
  assert.equal(await page.field("Message").inputValue(), tooLong);
});

test("a thread of 5,000 messages mounts only those near the screen, however far it is scrolled", async (t) => {
  const { app, threadId } = await startWithTour(t);
  await transact(app.server.ctx, async (ctx) => {
    for (let number = 1; number <= 5000; number += 1) {
      await postMessage(ctx, { threadId, sender: app.server.users.gold, body: `Note ${number}.` });
    }
  });
  const page = await openTour(await app.signIn("gold"), "Chat");
  await seeMessage(page, "Note 5000.");

  const messages = page.getByRole("article");
  const threePagesBack = messages.filter({ hasText: /Note 4[0-7]\d\d\./ });
  await page.mouse.move(195, 400);
  for (let turns = 0; (await threePagesBack.count()) === 0; turns += 1) {
    assert.ok(turns < 300, "Earlier messages never loaded");
    await page.mouse.wheel(0, -700);
    await page.waitForTimeout(100);
  }
  assert.ok((await messages.count()) < 60);
});

test("Ask AI answers with a link, hands over to the manager, and fills a request from an email", async (t) => {
  const app = await startApp(t);
  const partner = await app.signIn("gold");
  const ops = await app.signIn("ops");
  await partner.openTab("Ask AI");
  await say(partner, "How much is the Hanoi and Ha Long Bay package for 20 pax?");
  await seeMessage(partner, "$9,400.00");

  await say(partner, "@manager can you hold two more cabins?");
  await ops.openTab("Inbox");
  await ops.tapOn(/two more cabins/);
  await say(ops, "Held until Friday.");
  await seeMessage(partner, /^Manager.*Held until Friday/);

  await say(partner, "Hello, please quote for 24 guests, 3-9 March, Hanoi and Hoi An, 4-star.");
  await partner.tapOn("Open the filled form", "link");
  await partner.see("Check the details below, then submit.");
  assert.equal(await partner.field("Travellers").inputValue(), "24");
});
