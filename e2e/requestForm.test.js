import assert from "node:assert/strict";
import { test } from "node:test";
import { assertAccessible, screenshot, startApp } from "./harness.js";

const TIME = "2027-01-06T03:00:00Z";

/** Stands in for the browser's permission prompt, and counts how often it is raised. */
const watchPrompts = (page) =>
  page.addInitScript(() => {
    window.prompts = 0;
    window.Notification = {
      permission: "default",
      requestPermission: async () => {
        window.prompts += 1;
        return "default";
      },
    };
  });

async function openForm(t) {
  const app = await startApp(t, { time: TIME });
  const page = await app.signIn("none", { prepare: watchPrompts });
  await page.tapOn("New request");
  return { page, partner: await app.server.as("none") };
}

async function extract(page, email) {
  await page.enter("Client's email", email);
  await page.tapOn("Extract");
}

const sentRequests = async (partner) => (await partner.get("/rfqs")).items;

test("acceptance check 2: extraction pre-fill", async (t) => {
  const { page, partner } = await openForm(t);
  await extract(page, "Hello, please quote 24 guests, 3–9 March, Hanoi and Hoi An, 4-star.");
  await page.see("“24 guests”");
  await page.see("Year assumed");
  assert.equal(await page.field("Travellers").inputValue(), "24");
  await page.button("Start date: 3 Mar 2027").waitFor();
  await page.button("End date: 9 Mar 2027").waitFor();
  assert.equal(await page.find("radio", "4-star").isChecked(), true);
  await screenshot(page, "request-form-extracted");
  await assertAccessible(page);
  assert.deepEqual(await sentRequests(partner), []);
  assert.equal(await page.evaluate(() => window.prompts), 0);

  await page.enter("Travellers", "26");
  await page.tapOn(/^Start date/);
  await page.tapOn("4 March 2027");
  await page.tapOn("10 March 2027");
  await page.tapOn("Done");
  await page.tapOn("Remove Hoi An");
  await page.tapOn("Add a place");
  await page.enter("Search", "saigon");
  await page.tapOn(/^Ho Chi Minh City/, "radio");
  await page.tapOn("5-star", "radio");
  await page.tapOn("Submit request");

  await page.waitForFunction(() => window.prompts === 1);
  const [{ pax, startDate, endDate, destinations, hotelTier }] = await sentRequests(partner);
  assert.deepEqual(
    [pax, startDate, endDate, destinations, hotelTier],
    [26, "2027-03-04", "2027-03-10", ["Hanoi", "Ho Chi Minh City"], 5],
  );
});

test("acceptance check 3: pax limit", async (t) => {
  const { page, partner } = await openForm(t);
  await extract(page, "24 guests, 3–9 March, Hanoi and Hoi An, 4-star");
  await page.see("“24 guests”");
  const posted = [];
  page.on("request", (request) => request.method() === "POST" && posted.push(request.url()));

  await page.enter("Travellers", "8");
  await page.tapOn("Submit request");
  await page.see("A group needs at least 10 travellers.");
  assert.deepEqual(posted, []);
  assert.deepEqual(await sentRequests(partner), []);
});

test("a draft survives closing the app, and cannot be sent offline", async (t) => {
  const { page } = await openForm(t);
  await extract(page, "30 guests for Hue, with a gala dinner. No dates yet.");
  await page.see("1. On which date would the group arrive?");

  await page.reload();
  await page.tapOn("New request");
  await page.see("This is the draft that you had not sent.");
  assert.equal(await page.field("Travellers").inputValue(), "30");
  await page.see("“30 guests”");

  await page.context().setOffline(true);
  await page.see("Offline");
  assert.equal(await page.button("Submit request").isDisabled(), true);
});
