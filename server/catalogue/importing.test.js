import assert from "node:assert/strict";
import { test } from "node:test";
import { unzipSync, zipSync } from "fflate";
import { TABLE_NAMES } from "../../core/schemas/catalogueTables.js";
import { writeTableFile } from "../platform/tableFiles/index.js";
import { formWith } from "../testing/client.js";
import { startTestServer } from "../testing/testServer.js";
import { loadCatalogue, readDestination } from "./index.js";

const HEADER = "Name,Place,Stars,Rooms,Partner rate,Valid from\n";

async function start(t) {
  const server = await startTestServer(t);
  const ops = await server.as("ops");
  const upload =
    (path) =>
    async (file, options, name = "hotels.csv") =>
      (await ops.send("POST", path, formWith(file, name, options))).body;
  const catalogue = () => loadCatalogue(server.ctx);
  const hotel = async (name) => (await catalogue()).hotels.find((it) => it.name === name);
  const [preview, commit] = [upload("/rates/import/preview"), upload("/rates/import")];
  return { ops, catalogue, hotel, preview, commit };
}

test("every export imports again with no change", async (t) => {
  const { ops, preview } = await start(t);
  const sample = await readDestination("vietnam");
  const counts = ({ tables }) => tables.map(({ table, unchanged }) => [table, unchanged]);
  const expected = TABLE_NAMES.map((table) => [table, sample[table].length]);
  assert.deepEqual(counts(await preview(await ops.get("/rates/export"), {}, "a.xlsx")), expected);
  for (const [table, rows] of expected) {
    const csv = await ops.get(`/rates/export?format=csv&table=${table}`);
    assert.deepEqual(counts(await preview(csv, {}, "download.csv")), [[table, rows]]);
  }
});

test("a file as a European spreadsheet saves it gives the clean file's rows", async (t) => {
  const { hotel, preview, commit } = await start(t);
  const saved = [
    "Tarifs 2027;;;;;",
    "Hôtel;City;Category;Rooms;Price (USD);Valid from",
    "Forêt;Saigon;4*;60;1.250,50 $;15.03.2027",
    ";;;;;",
    "Total;;;60;;",
  ].join("\r\n");
  assert.equal((await preview(Buffer.from(saved, "latin1"))).changeCount, 1);
  assert.equal(await hotel("Forêt"), undefined);
  await commit(Buffer.from(saved, "latin1"));
  const { tables } = await preview(`${HEADER}Forêt,Ho Chi Minh City,4,60,1250.50,2027-03-15`);
  assert.equal(tables[0].unchanged, 1);
});

test("each error has its row and cause, and nothing is saved", async (t) => {
  const { catalogue, preview, commit } = await start(t);
  const before = await catalogue();
  const file = `${HEADER}Good,Hue,4,10,70,

Lost,Atlantis,4,10,70,
Vague,Hue,4,10,"1,250",
Grand,Hue,6,,70,
good,Hue,4,10,75,
Split,Hue,4,10,70,50,x
Late,Hue,4,10,70,31/02/2027`;
  const { errors } = await preview(file);
  const expected = [
    /^4 Place "Atlantis" is not in the places table/,
    /^5 Partner rate "1,250" could mean/,
    /^6 Stars "6" does not fit/,
    /^6 Rooms This is empty/,
    /^7 .*repeats row 2/,
    /^8 .*more cells than columns/,
    /^9 Valid from "31\/02\/2027" is not a date/,
  ];
  assert.equal(errors.length, expected.length);
  errors.forEach((it, at) => assert.match(`${it.row} ${it.column} ${it.message}`, expected[at]));
  assert.match((await commit(file)).message, /Nothing was imported. Hotels, row 4/);
  assert.equal(await catalogue(), before);
});

test("ambiguous dates hold the import until their order is given", async (t) => {
  const { hotel, preview, commit } = await start(t);
  const file = `${HEADER}Inn,Hue,3,10,30,03/04/2027\nInn,Hue,3,10,35,05/06/2027`;
  assert.deepEqual(
    (await preview(file)).errors.map(({ code }) => code),
    ["date_order"],
  );
  await commit(file, { dateOrder: "monthFirst" });
  assert.equal((await hotel("Inn")).validFrom, "2027-03-04");
});

test("a few columns update a row, keep its others and end its sample mark", async (t) => {
  const { catalogue, hotel, preview, commit } = await start(t);
  const [before] = (await catalogue()).hotels;
  const file = `Name,Place,Rate,Sample\n${before.name},${before.place},999,yes`;
  await commit(file);
  assert.deepEqual(await hotel(before.name), { ...before, rate: "999.00", sample: false });
  assert.equal((await preview(file)).changeCount, 0);
});

test("replacing removes the other rows, but never a place in use or a whole table", async (t) => {
  const { catalogue, preview, commit } = await start(t);
  const replace = { mode: "replace" };
  const places = await preview("Name,Region\nHue,Centre", replace, "places.csv");
  assert.match(places.errors[0].message, /cannot be removed while rows name it/);
  assert.match((await commit(HEADER, replace)).message, /no rows to replace/);
  await commit(`${HEADER}Only,Hue,4,10,70,`, replace);
  assert.deepEqual(
    (await catalogue()).hotels.map(({ name }) => name),
    ["Only"],
  );
});

test("an import is refused when the catalogue has changed since its preview", async (t) => {
  const { hotel, preview, commit } = await start(t);
  const file = `${HEADER}Mine,Hue,4,10,70,`;
  const { revision } = await preview(file);
  await commit(`${HEADER}Theirs,Hue,4,10,70,`);
  assert.equal((await commit(file, { revision })).code, "stale_preview");
  assert.equal(await hotel("Mine"), undefined);
});

test("runs of days are spelt out, and other currencies and fractions are refused", async (t) => {
  const { catalogue, preview, commit } = await start(t);
  const [{ name, place }] = (await catalogue()).sights;
  await commit(`Name,Place,Open on\n"${name}",${place},Friday-Mon`, { table: "sights" });
  assert.deepEqual((await catalogue()).sights[0].weekdays, ["Fri", "Sat", "Sun", "Mon"]);

  const inEuros = await preview("Name,Place,Rate (EUR),Cost ($)\nInn,Hue,70,60");
  assert.deepEqual(
    inEuros.errors.map(({ message }) => message),
    ['"Rate (EUR)" is not in USD. Convert it first.'],
  );

  const header = ["Name", "From", "To", "Surcharge %"];
  const sheet = { name: "Seasons", header, rows: [["Peak", "1 May", "May 31", 0.1]] };
  const { errors } = await preview(await writeTableFile("xlsx", [sheet]), {}, "a.xlsx");
  assert.match(errors[0].message, /Enter 10 for 10%/);
});

test("a formula that failed is an error, and never clears a rate", async (t) => {
  const { preview } = await start(t);
  const header = ["Name", "Place", "Stars", "Rooms", "Partner rate"];
  const parts = unzipSync(
    await writeTableFile("xlsx", [{ name: "Hotels", header, rows: [["Inn", "Hue", 4, 10, 70]] }]),
  );
  const path = "xl/worksheets/sheet1.xml";
  const failed = Buffer.from(parts[path])
    .toString()
    .replace(/<c r="E2".*?<\/c>/, '<c r="E2" t="e"><f>NA()</f><v>#N/A</v></c>');
  const workbook = Buffer.from(zipSync({ ...parts, [path]: Buffer.from(failed) }));
  for (const file of [workbook, `${HEADER}Inn,Hue,4,10,#N/A,`]) {
    const [{ row, column, message }] = (await preview(file)).errors;
    assert.deepEqual([row, column], [2, "Partner rate"]);
    assert.match(message, /#N\/A is a formula that failed/);
  }
});

test("hotels are told from cruises by their titles, whatever the file is called", async (t) => {
  const { commit, hotel } = await start(t);
  await commit(`${HEADER}Inn,Hue,4,10,70,`, {}, "contract 2031.csv");
  assert.equal((await hotel("Inn")).rate, "70.00");
});
