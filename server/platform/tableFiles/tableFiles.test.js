import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { findTable, readDayColumn, readNumberColumn, readSheets, writeTableFile } from "./index.js";

const headers = { name: ["Name", "Nom"], rate: ["Rate", "Prix"] };
const read = async (content) => findTable((await readSheets(Buffer.from(content)))[0], headers);
const cellsOf = ({ rows }) => rows.map(({ number, cells }) => [number, cells.name, cells.rate]);
const days = (cells, order) => readDayColumn(cells, { order, latestYear: 2030 });

test("finds the header under titles, in any delimiter, and keeps row numbers", async () => {
  for (const mark of [";", "\t", "|"]) {
    const text =
      "Rates, summer, final\r\n\r\nPRIX (USD);Nom;Note\r\n7,5;Café;a\r\n;;\r\n9;Inn;b\r\n";
    const table = await read(text.replaceAll(";", mark));
    assert.deepEqual(cellsOf(table), [
      [4, "Café", "7,5"],
      [6, "Inn", "9"],
    ]);
    assert.deepEqual(table.ignored, ["Note"]);
  }
});

test("finds no table under unknown titles", async () => {
  assert.equal(await read("a,b\n1,2\n"), null);
});

test("reads the encodings that spreadsheets save", async () => {
  const text = "Name,Rate\nHôtel Müller,5\n";
  const files = [Buffer.from(text, "latin1"), Buffer.from(`\ufeff${text}`, "utf16le"), text];
  for (const file of files) assert.deepEqual(cellsOf(await read(file)), [[2, "Hôtel Müller", "5"]]);
});

test("refuses with the cause", async () => {
  const workbook = await writeTableFile("xlsx", [{ name: "A", header: ["Name"], rows: [] }]);
  const padded = zipSync({ ...unzipSync(workbook), "xl/big.xml": new Uint8Array(41 * 2 ** 20) });
  const stray = Buffer.from('<sheetData><row r="50000"><c r="XFD50000"/></row></sheetData>');
  const sprawling = zipSync({ ...unzipSync(workbook), "xl/worksheets/sheet1.xml": stray });
  const refusals = [
    [sprawling, /reaches row 50000 and column 16384/],
    ["", /empty/],
    ['Name,Rate\nInn,1\n"Open,2\n', /Row 3 has a quotation mark/],
    ["Name,Rate\nIn\0n,1\n", /Line 2 holds a control character/],
    ["%PDF-1.7\n", /\.pdf file/],
    [workbook.subarray(0, 900), /damaged/],
    [padded, /40 MB once unpacked/],
  ];
  for (const [file, cause] of refusals) await assert.rejects(read(file), cause);
});

test("one date settles the order of the whole column", () => {
  assert.deepEqual(days(["03/04/2027", "25/04/2027"]).days, ["2027-04-03", "2027-04-25"]);
  assert.deepEqual(days(["03/04/27", "4/25/27"]).days, ["2027-03-04", "2027-04-25"]);
  assert.deepEqual(days(["03/04/2027"], "monthFirst").days, ["2027-03-04"]);
  assert.equal(days(["03/04/2027", "2027-04-25"]).question.code, "date_order");
  assert.equal(days(["25/04/2027", "04/25/2027"]).question.code, "mixed_date_order");
});

test("reads dates that need no order, and lists the unreadable", () => {
  const spellings = [
    "14MAR1985",
    "14-Mar-85",
    "March 14, 1985",
    "14. März 1985",
    "19850314",
    31120,
  ];
  assert.deepEqual(new Set(days(spellings).days), new Set(["1985-03-14"]));
  assert.deepEqual(days(["31/02/2027", null, "soon", "1/1/2027"]).unreadable, [0, 2]);
});

test("reads amounts as they are typed, and never guesses at three digits", () => {
  for (const cell of [
    "1250.5",
    "1.250,50",
    "$1,250.50",
    "1 250,5 USD",
    "1'250.50",
    "1.2505E+03",
    1250.5,
  ]) {
    assert.deepEqual(readNumberColumn([cell]), [{ value: "1250.5" }]);
  }
  assert.equal(readNumberColumn(["1,250", "70.50"])[0].value, "1250");
  assert.equal(readNumberColumn(["1.250", "70,50"])[0].value, "1250");
  assert.match(readNumberColumn(["1,250", "70"])[0].error, /could mean 1250 or 1.25/);
  assert.match(readNumberColumn(["1,250", "70,50"])[0].error, /could mean/);
  assert.match(readNumberColumn(["€70"])[0].error, /not in USD/);
});

test("text survives writing and reading, and is never a formula", async () => {
  const piece = fc.constantFrom(..."=+-@,;|ađ7", 'x"y', "SUM(A1)");
  const cell = fc.string({ unit: piece, minLength: 1 });
  const survives = async (format, rows) => {
    const bytes = await writeTableFile(format, [{ name: "A", header: ["Name", "Rate"], rows }]);
    const [sheet] = await readSheets(bytes);
    assert.deepEqual(
      sheet.rows.slice(1).map(({ cells }) => cells),
      rows,
    );
    if (format === "csv") assert.doesNotMatch(bytes.toString(), /^"?[=+\-@]/m);
  };
  const tables = fc.array(fc.tuple(cell, cell), { minLength: 1 });
  await fc.assert(fc.asyncProperty(fc.constantFrom("csv", "xlsx"), tables, survives), {
    seed: 5,
    numRuns: 80,
  });
});

test("the mark in a number with an exponent is never a thousands mark", () => {
  assert.deepEqual(readNumberColumn(["7.225E+01"]), [{ value: "72.25" }]);
  assert.deepEqual(readNumberColumn(["7,225E+01"]), [{ value: "72.25" }]);
});
