import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { sampleTraveller } from "../server/testing/bookingSteps.js";
import { eventually, formWith } from "../server/testing/client.js";
import { TINY_PNG } from "../server/testing/sampleFiles.js";
import { assertAccessible, screenshot } from "./harness.js";
import { openTour, startWithTour } from "./tourSteps.js";

async function chooseFile(page, name, contents) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), page.tapOn(/^File:/)]);
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(contents),
  });
}

async function bytesFrom(page, button) {
  const [download] = await Promise.all([page.waitForEvent("download"), page.tapOn(button)]);
  return readFile(await download.path());
}

const storedText = (page) => page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));

test("acceptance check 8: manifest limit", async (t) => {
  const { app, gold, path } = await startWithTour(t);
  for (let number = 1; number <= 9; number += 1)
    await gold.post(`${path}/manifest`, sampleTraveller(number));
  const page = await openTour(await app.signIn("gold"), "Manifest");
  await page.see("Traveller Number 1");

  await page.tapOn("Add traveller");
  await page.enter("Full name", "Zoë Marsh");
  await page.enter("Passport number", "ZX0000001");
  await page.enter("Date of birth", "19850314");
  await page.tapOn("Add to manifest");
  await page.see("Traveller Number 1 already has this number.");
  assert.equal(await page.field("Date of birth").inputValue(), "1985-03-14");
  await assertAccessible(page);
  await page.enter("Passport number", "ZX0000010");
  await page.tapOn("Add to manifest");
  await page.see("10 of 10 travellers");
  await assertAccessible(page);

  await page.tapOn("Add traveller");
  await page.see(/All 10 places are taken.*ask your account manager/);
  await screenshot(page, "manifest-full");
  await page.tapOn("Message your manager");
  await page.getByRole("tab", { name: "Chat", selected: true }).waitFor();
  assert.equal((await gold.get(`${path}/manifest`)).items.length, 10);
});

test("acceptance check 9: deposit confirms booking", async (t) => {
  const { app } = await startWithTour(t);
  const partner = await openTour(await app.signIn("gold"), "Overview");
  await partner.see("Pending deposit");
  await partner.see("$0.00 of $1,410.00");

  const manager = await openTour(await app.signIn("ops"), "Overview");
  await manager.tapOn("Record deposit");
  assert.equal(await manager.field("Amount received").inputValue(), "1410.00");
  await manager.enter("Amount received", "14100");
  await manager.tapOn("Record");
  await manager.see("This is more than the $4,700.00 still to pay.");
  await manager.enter("Amount received", "1410");
  await manager.tapOn("Record");

  await partner.see("Confirmed");
  await partner.see("$1,410.00 received");
  await assertAccessible(partner);
});

test("acceptance check 11: offline", async (t) => {
  const { app, ops, path } = await startWithTour(t);
  await ops.post(`${path}/documents`, formWith(TINY_PNG, "v.png", { kind: "voucher" }));
  await ops.post(`${path}/documents`, formWith(TINY_PNG, "i.png", { kind: "invoice" }));
  const page = await openTour(await app.signIn("gold"), "Documents");
  await bytesFrom(page, "Download Voucher");

  await page.context().setOffline(true);
  await page.see("Offline");
  assert.deepEqual(await bytesFrom(page, "Open Voucher"), TINY_PNG);
  assert.ok(await page.button("Download Invoice").isDisabled());
  await screenshot(page, "documents-offline");

  await page.tapOn("Back");
  await page.openTab("Requests");
  await page.tapOn("New request");
  await page.see("Offline");
  assert.ok(await page.button("Submit request").isDisabled());
});

test("a document and a live note reach the partner without a refresh", async (t) => {
  const { app } = await startWithTour(t);
  const partner = await openTour(await app.signIn("gold"), "Documents");
  await partner.see("No documents yet");

  const manager = await openTour(await app.signIn("ops"), "Documents");
  await manager.tapOn("Upload document");
  await chooseFile(manager, "notes.pdf", "Not a PDF at all");
  await manager.enter("Title (optional)", "Cruise voucher");
  await manager.tapOn("Upload");
  await manager.see("The file must be a PDF, PNG or JPEG.");
  await chooseFile(manager, "scan.png", TINY_PNG);
  await manager.tapOn("Upload");
  await partner.see("Cruise voucher");
  await assertAccessible(partner);

  await partner.tapOn("Ops", "tab");
  await manager.tapOn("Ops", "tab");
  await manager.tapOn("Post live note");
  await manager.enter("Live note", "Your guide will be Minh.");
  await manager.tapOn("Post");
  await partner.see("Your guide will be Minh.");
  await assertAccessible(partner);
});

test("lists, a manifest and a voucher survive a cold start with the API unreachable", async (t) => {
  const { app, gold, ops, path } = await startWithTour(t);
  await gold.post(`${path}/manifest`, sampleTraveller(1));
  await ops.post(`${path}/documents`, formWith(TINY_PNG, "v.png", { kind: "voucher" }));
  const page = await openTour(await app.signIn("gold"), "Documents");
  await bytesFrom(page, "Download Voucher");
  await page.tapOn("Manifest", "tab");
  await eventually(async () => (await storedText(page)).includes("Traveller Number 1"));

  // The app's own files still load, as they would from the phone.
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.route("**/*", (route) =>
    ["xhr", "fetch"].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.reload();
  await page.see("Offline");
  await openTour(page, "Manifest");
  await page.see("Traveller Number 1");
  assert.ok(await page.button("Add traveller").isDisabled());
  await page.tapOn("Documents", "tab");
  assert.deepEqual(await bytesFrom(page, "Open Voucher"), TINY_PNG);
});

test("200 travellers are imported after one question, mounted as needed, and never stored in full", async (t) => {
  const { app } = await startWithTour(t, { pax: 200 });
  const people = Array.from({ length: 200 }, (_, index) => sampleTraveller(index + 1));
  const lines = people.map(
    ({ fullName, passportNo }) => `${fullName};${passportNo};deutsch;03/04/1985;DZ`,
  );
  const page = await openTour(await app.signIn("gold"), "Manifest");
  await page.tapOn("Import file");
  await chooseFile(
    page,
    "list.csv",
    ["Name;Reisepass;Nationalität;Geburtsdatum;Zimmer", ...lines].join("\n"),
  );
  await page.see(/day\/month order is ambiguous/);
  assert.ok(await page.button("Import").isDisabled());
  await page.tapOn("Day first", "radio");
  await page.see("Germany · 3 Apr 1985");
  await page.see("Passport ZX0000001");
  await assertAccessible(page);
  await page.tapOn("Import");

  await page.see("200 of 200 travellers");
  await page.see("Passport ••••••001");
  assert.ok((await page.getByText(/^Traveller Number/).count()) < 40);
  assert.match(
    String(await bytesFrom(page, "Export CSV")),
    /^\ufeffNo\.[^]*200,Traveller Number 200,ZX0000200/,
  );

  await page.tapOn(/Traveller Number 2\D/);
  await page.tapOn(/^Passport number/);
  assert.equal(await page.field("Passport number").inputValue(), "ZX0000002");
  await page.enter("Full name", "Renamed Traveller");
  await page.tapOn("Save");
  await eventually(async () => (await storedText(page)).includes("Renamed Traveller"));
  assert.doesNotMatch(await storedText(page), /ZX0000/);
});
