import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleBooking } from "../server/testing/bookingSteps.js";
import { TINY_PNG } from "../server/testing/sampleFiles.js";
import { TEST_TIME } from "../server/testing/testServer.js";
import { assertAccessible, startApp } from "./harness.js";

const FIRST = /^Hanoi and Ha Long Bay/;

async function openDesk(t) {
  const app = await startApp(t, { time: TEST_TIME });
  const desk = await app.signIn("ops");
  await desk.openTab("Set-up");
  await desk.tapOn(/^Packages/);
  return { ...app, desk, gold: await app.server.as("gold") };
}

test("a partner sees a new price and photo without a refresh; their booking stands", async (t) => {
  const { server, signIn, desk, gold } = await openDesk(t);
  const booking = await sampleBooking(server, gold);
  const page = await signIn("gold");
  await page.tapOn("See all packages");
  await page.tapOn(FIRST);
  await page.see("$9,400.00");

  await desk.tapOn(FIRST);
  await desk.enter("Price per pax", "525");
  await assertAccessible(desk);
  await desk.tapOn("Save");
  await page.see("$9,870.00");
  assert.equal((await gold.get(`/bookings/${booking.id}`)).netPrice, "4700.00");

  const choosing = desk.waitForEvent("filechooser");
  await desk.tapOn("Upload a photo");
  await (await choosing).setFiles({ name: "bay.png", mimeType: "image/png", buffer: TINY_PNG });
  const photo = page.locator(`img[src$="${TINY_PNG.toString("base64")}"]`).first();
  await photo.waitFor({ state: "attached" });

  await desk.tapOn("Retire");
  await desk.tapOn("Retire package");
  await page.see(/This package has been retired/);
});

test("ops write a package day by day, and copy it", async (t) => {
  const { desk, gold } = await openDesk(t);
  await desk.tapOn("New package");
  await desk.tapOn("Save and put on sale");
  await desk.see("Add at least one day.");
  await desk.enter("Title", "Hue weekend");
  await desk.enter("Price per pax", "180,50");
  await desk.enter("Summary", "Two days in the old capital.");

  await desk.tapOn("Add a day");
  await desk.tapOn(/^Main place/);
  await desk.tapOn(/^Hue/, "radio");
  await desk.enter("Heading", "The citadel");
  await desk.enter("What happens", "Arrive.\n\nWalk the walls.\n");
  await desk.tapOn("Done");
  await desk.tapOn("Add a day");
  await desk.enter("What happens", "Fly home.");
  await desk.tapOn("Done");
  await desk.tapOn("Save and put on sale");
  await desk.see("Enter the day's heading.");
  await desk.tapOn("Edit day 2");
  await desk.enter("Heading", "Farewell");
  await desk.tapOn("Done");

  await desk.tapOn("Close dates");
  await desk.tapOn("19 January 2027");
  await desk.tapOn("21 January 2027");
  await desk.tapOn("Close 19–21 Jan 2027");
  await desk.tapOn("Save and put on sale");
  await desk.see("Edit package");

  const listed = async () => (await gold.get("/packages?search=hue+weekend")).items;
  const made = await gold.get(`/packages/${(await listed())[0].id}`);
  assert.equal(made.pricePerPax, "180.50");
  assert.deepEqual(made.route, [{ place: "Hue", nights: 1, day: 1 }]);
  assert.deepEqual(made.dayPlan[0].items, ["Arrive.", "Walk the walls."]);
  assert.deepEqual(made.closedDates, [{ from: "2027-01-19", to: "2027-01-21" }]);

  await desk.tapOn("Copy");
  await desk.see("Retired");
  assert.equal((await listed()).length, 1);
  await desk.tapOn("Put on sale");
  await desk.see("On sale");
  assert.equal((await listed()).length, 2);
});

test("an editor is asked before replacing a colleague's change", async (t) => {
  const { server, desk, gold } = await openDesk(t);
  const colleague = await server.as("ops2");
  const path = `/packages/${(await gold.get("/packages")).items[0].id}`;
  const reprice = async (pricePerPax) =>
    colleague.put(path, { ...(await colleague.get(path)), pricePerPax });
  await desk.tapOn(FIRST);

  await desk.enter("Price per pax", "510");
  await reprice("600.00");
  await desk.tapOn("Save");
  await desk.see("Someone else changed this package");
  assert.equal((await gold.get(path)).pricePerPax, "600.00");
  await desk.tapOn("Replace theirs with mine");
  await desk.see("Package saved");
  assert.equal((await gold.get(path)).pricePerPax, "510.00");

  await desk.enter("Price per pax", "520");
  await reprice("700.00");
  await desk.tapOn("Save");
  await desk.tapOn("Discard mine and load theirs");
  await desk.seeNo("Someone else changed this package");
  assert.equal(await desk.field("Price per pax").inputValue(), "700.00");
});
