import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { assertAccessible, screenshot, startApp } from "./harness.js";

async function openTables(t, options) {
  const app = await startApp(t);
  const page = await app.signIn("ops", options);
  await page.openTab("Set-up");
  await page.tapOn(/^Places and rates/);
  const ops = await app.server.as("ops");
  const findHotels = async (search) =>
    (await ops.get(`/rates?table=hotels&search=${search}`)).items;
  return { page, findHotels };
}

async function chooseFile(page, text) {
  const chooser = page.waitForEvent("filechooser");
  await page.tapOn(/^File/);
  const file = { name: "new prices.csv", mimeType: "text/csv", buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

async function look(page, name) {
  await assertAccessible(page);
  await screenshot(page, name);
}

test("ops find a hotel, replace its sample rate, and remove it", async (t) => {
  const { page, findHotels } = await openTables(t);
  await page.see("Rate card");
  await look(page, "rate-tables");
  await page.tapOn(/^Hotels/);
  await page.see(/^sample, per room/);
  await look(page, "rate-rows");
  await page.enter("Search by name or place", "jade turtle");
  await page.tapOn(/^Jade Turtle Hotel/);

  await page.enter("Partner rate", "1,250");
  await page.tapOn("Save");
  await page.see(/no thousands separator/);
  await page.enter("Partner rate", "71,5");
  await look(page, "rate-form");
  await page.tapOn("Save");
  await page.see("$71.50");
  const [{ values }] = await findHotels("jade+turtle");
  assert.deepEqual([values.rate, values.sample], ["71.50", false]);

  await page.tapOn(/^Jade Turtle Hotel/);
  await page.enter("Rooms", "5");
  await page.tapOn("Remove this row");
  await page.tapOn("Remove");
  await page.see("No such row");
  assert.deepEqual(await findHotels("jade+turtle"), []);
});

test("ops add a row on a small phone and export the table", async (t) => {
  const { page } = await openTables(t, { viewport: { width: 320, height: 640 } });
  await page.tapOn(/^Seasons/);
  await page.tapOn("Add a row");
  await page.enter("Name", "Green season");
  await page.enter("From", "05-15");
  await page.enter("To", "06-30");
  await page.enter("Surcharge %", "-7,5");
  await page.tapOn("Hotel", "checkbox");
  await look(page, "rate-form-small");
  await page.tapOn("Save");
  await page.see("-7.5%");
  await look(page, "rate-rows-small");

  const download = page.waitForEvent("download");
  await page.tapOn("Export as CSV");
  const csv = await readFile(await (await download).path(), "utf8");
  assert.match(csv, /Green season,,15 May,30 Jun,-7.5,hotel,/);
});

test("an import names its errors, asks about dates and saves what it previewed", async (t) => {
  const { page, findHotels } = await openTables(t, { viewport: { width: 820, height: 1100 } });
  await page.tapOn(/^Hotels/);
  await page.tapOn("Import");
  const header = "Hotel;City;Stars;Rooms;Price;Valid from\n";

  await chooseFile(page, `${header}Harbour House;Atlantis;4;50;82,50;\n`);
  await page.see("Hotels · Row 2 · City");
  await page.see('"Atlantis" is not in the places table.');
  await look(page, "rate-import-errors");

  const rows = "Harbour House;Saigon;4;50;82,50;03/04/2031\nJade Turtle Hotel;Hanoi;4;70;99;\n";
  await chooseFile(page, header + rows);
  await page.tapOn("3 April", "radio");
  await page.see(/Partner rate: [\d.]+ → 99.00/);
  await look(page, "rate-import-preview");
  assert.deepEqual(await findHotels("harbour+house"), []);

  await page.tapOn("Import 2 changes");
  await page.see("Rates imported");
  const [{ values }] = await findHotels("harbour+house");
  assert.deepEqual(
    [values.place, values.rate, values.validFrom],
    ["Ho Chi Minh City", "82.50", "2031-04-03"],
  );
});
