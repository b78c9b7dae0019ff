import assert from "node:assert/strict";
import { test } from "node:test";
import { isSmallFile, writeTableFile } from "./platform/tableFiles/index.js";
import { sampleBooking } from "./testing/bookingSteps.js";
import { formWith } from "./testing/client.js";
import { startTestServer } from "./testing/testServer.js";

const listOf = (length, remark) => ({
  name: "List",
  header: ["Name", "Nationality", "Room", "Remark"],
  rows: Array.from({ length }, (_, at) => [`Zoë Müller ${at}`, "German", "twin", remark + at]),
});

const LONG_REMARK = "x".repeat(30_000);

test("a file that is too large for the main thread gives a small one's answer", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const path = `/bookings/${(await sampleBooking(server, gold)).id}/manifest/preview`;
  for (const format of ["csv", "xlsx"]) {
    const small = await writeTableFile(format, [listOf(10, "")]);
    const large = await writeTableFile(format, [listOf(10, LONG_REMARK)]);
    assert.deepEqual([await isSmallFile(small), await isSmallFile(large)], [true, false]);
    const preview = await gold.post(path, formWith(large, "list"));
    assert.equal(preview.travellers[9].fullName, "Zoë Müller 9");
    assert.deepEqual(preview, await gold.post(path, formWith(small, "list")));
  }

  const tooLong = await writeTableFile("csv", [listOf(8000, "")]);
  const { status, body } = await gold.send("POST", path, formWith(tooLong, "list"));
  assert.deepEqual([status, body.code], [400, "invalid"]);
  assert.match(body.fields.file, /8000 rows/);
});

test("a large rate file is previewed", async (t) => {
  const ops = await (await startTestServer(t)).as("ops");
  const rows = Array.from({ length: 10 }, (_, at) => `Inn ${at},Hanoi,4,50,70,${LONG_REMARK}`);
  const file = ["Name,Place,Stars,Rooms,Partner rate,Remark", ...rows].join("\n");
  const { tables } = await ops.post("/rates/import/preview", formWith(file, "hotels.csv"));
  assert.equal(tables[0].added, 10);
});

test("a long email is extracted like a short one", async (t) => {
  const gold = await (await startTestServer(t)).as("gold");
  const text = "24 guests, 3–9 March, Hanoi and Hoi An, 4-star.";
  const extract = (text) => gold.post("/rfqs/extract", { text });
  const long = await extract(text + "\nThank you.".repeat(1000));
  assert.equal(long.pax, 24);
  assert.deepEqual(long.evidence, (await extract(text)).evidence);
});
