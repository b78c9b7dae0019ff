import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { after, test } from "node:test";
import { sampleBooking, sampleTraveller } from "../../testing/bookingSteps.js";
import { formWith } from "../../testing/client.js";
import { startTestServer } from "../../testing/testServer.js";

const samples = new URL("../../testing/manifests/", import.meta.url);
const sample = (name) => readFileSync(new URL(name, samples));
const HEADER = "Name,Passport,Nationality,DOB,Room";

const server = await startTestServer();
after(server.stop);
const gold = await server.as("gold");

async function newManifest() {
  const path = `/bookings/${(await sampleBooking(server, gold)).id}/manifest`;
  const form = (file, answers) =>
    formWith(Array.isArray(file) ? file.join("\n") : file, "list.csv", answers);
  return {
    path,
    preview: (file, answers) => gold.post(`${path}/preview`, form(file, answers)),
    send: (file, answers) => gold.send("POST", `${path}/import`, form(file, answers)),
    list: async () => (await gold.get(path)).items,
  };
}

const codesOf = ({ questions }) => questions.map(({ code }) => code);

const ASKED = { 11: "date_order", 12: "passport_scientific" };

for (const name of readdirSync(samples).filter((file) => /\.(csv|tsv|txt|xlsx)$/.test(file))) {
  test(`previews ${name}`, async () => {
    const expected = JSON.parse(sample(name.replace(/\w+$/, "expected.json")));
    const manifest = await newManifest();
    const preview = await manifest.preview(sample(name));
    assert.deepEqual(codesOf(preview), expected.ask ? [ASKED[name.slice(0, 2)]] : []);
    if (!expected.ask) assert.deepEqual(preview.travellers, expected.travellers);
    assert.deepEqual(await manifest.list(), []);
  });
}

test("an open question holds the import back until it is answered", async () => {
  const manifest = await newManifest();
  const file = sample("11-all-dates-ambiguous.csv");
  assert.match((await manifest.send(file)).body.fields.file, /day\/month order/);
  assert.deepEqual(await manifest.list(), []);
  await manifest.send(file, { dateOrder: "monthFirst" });
  assert.equal((await manifest.list())[0].dob, "1985-03-04");
});

test("answers fill only the cells that are empty", async () => {
  const manifest = await newManifest();
  const file = [HEADER, "Ada Brightwell,,,,", "Ben Okafor,,Nigeria,,Single"];
  const { questions } = await manifest.preview(file);
  assert.deepEqual(
    questions.map(({ answer, rows }) => [answer, rows]),
    [
      ["nationality", [2]],
      ["roomType", [2]],
    ],
  );
  await manifest.send(file, { nationality: "Irish", roomType: "twin" });
  const stored = (await manifest.list()).map(({ nationality, roomType }) => [
    nationality,
    roomType,
  ]);
  assert.deepEqual(stored, [
    ["IE", "twin"],
    ["NG", "single"],
  ]);
});

test("each fault is named with its row, and nothing is imported", async () => {
  const faults = {
    missing_name: ",548120367,GB,1985-03-14,Single",
    bad_name: "Nguy?n V?n An,,VN,,Single",
    bad_passport: "Ben Okafor,see e-mail!,GB,,Single",
    passport_clash: "Ben Okafor,P1234567,GB,,Single",
    listed_twice: "Ada Brightwell,P1234567,GB,,Double",
    bad_date: "Ben Okafor,,GB,2085-03-14,Single",
    unknown_nationality: "Ben Okafor,,Atlantis,,Single",
    unknown_room: "Ben Okafor,,GB,,Triple",
    shifted_cells: "Ben Okafor,,GB,,Single,vegan",
  };
  const manifest = await newManifest();
  for (const [code, line] of Object.entries(faults)) {
    const file = [HEADER, "Ada Brightwell,P1234567,GB,,Single", line];
    const preview = await manifest.preview(file);
    assert.deepEqual(codesOf(preview), [code]);
    assert.match(preview.questions[0].message, /^Row 3: /);
    assert.equal((await manifest.send(file)).status, 400);
  }
  assert.deepEqual(await manifest.list(), []);
});

test("a file sent twice, even at once, adds nobody twice", async () => {
  const manifest = await newManifest();
  const file = sample("01-clean.csv");
  const answers = await Promise.all([manifest.send(file), manifest.send(file)]);
  assert.deepEqual(answers.map(({ body }) => body.added).sort(), [0, 5]);
  assert.equal((await manifest.list()).length, 5);
});

test("a revised list updates those listed, keeps what it leaves out, and tells namesakes apart", async () => {
  const manifest = await newManifest();
  await manifest.send([HEADER, "Zoë Marsh,,GB,1980-03-14,Twin"]);
  const revised = [HEADER, '"MARSH, Zoe",P7654321,,1980-03-14,', "Zoë Marsh,,GB,2009-06-21,Twin"];
  assert.deepEqual((await manifest.preview(revised)).outcomes, [
    { row: 2, verdict: "update", changed: ["passportNo"] },
    { row: 3, verdict: "new", changed: [] },
  ]);
  assert.deepEqual((await manifest.send(revised)).body, { added: 1, updated: 1, unchanged: 0 });
  const [mother] = await manifest.list();
  assert.deepEqual([mother.passportNo, mother.roomType, mother.version], ["••••••321", "twin", 2]);
});

test("a list that overfills the booking is refused whole", async () => {
  const manifest = await newManifest();
  await manifest.send(sample("01-clean.csv"));
  await gold.post(manifest.path, sampleTraveller(1));
  const file = sample("07-airline-names.tsv");
  assert.deepEqual(codesOf(await manifest.preview(file)), ["manifest_full"]);
  const { status, body } = await manifest.send(file);
  assert.equal(status, 409);
  assert.match(body.message, /adds 5 travellers, but there is room for 4 .* account manager/);
  assert.equal((await manifest.list()).length, 6);
});

test("the export keeps text as text, and reads back unchanged", async () => {
  const manifest = await newManifest();
  await manifest.send(sample("04-unicode-text-vietnamese.txt"));
  await gold.post(
    manifest.path,
    sampleTraveller(1, { fullName: "=1+1, R&D", passportNo: "007351946" }),
  );
  const csv = await gold.get(`${manifest.path}/export`);
  assert.match(csv.toString(), /6,"'=1\+1, R&D",007351946,United Kingdom,1980-03-14,twin/);
  assert.deepEqual((await manifest.send(csv)).body, { added: 0, updated: 0, unchanged: 6 });
});

test("a file that is no traveller list says what it lacks", async () => {
  const manifest = await newManifest();
  assert.match(
    (await manifest.send(["Hotel,Rate", "Lotus,90"])).body.message,
    /No column of names/,
  );
  assert.match((await manifest.send([HEADER])).body.message, /no travellers/);
  const long = [HEADER, ...Array(1001).fill("Ada Brightwell,,GB,,Twin")];
  assert.match((await manifest.send(long)).body.message, /at most 1000/);
});

test("a passport number is replaced only once the user says that it is the same person", async () => {
  const manifest = await newManifest();
  const listWith = (passportNo) => [HEADER, `Nguyen Thi Thuy,${passportNo},VN,2001-05-20,Twin`];
  const endings = async () => (await manifest.list()).map(({ passportNo }) => passportNo.slice(-3));
  await manifest.send(listWith("C1111111"));
  assert.equal((await manifest.preview(listWith("C2222222"))).questions[0].answer, "namesakes");
  assert.equal((await manifest.send(listWith("C2222222"))).status, 400);
  await manifest.send(listWith("C2222222"), { namesakes: "same" });
  assert.deepEqual(await endings(), ["222"]);
  await manifest.send(listWith("C3333333"), { namesakes: "different" });
  assert.deepEqual(await endings(), ["222", "333"]);
});

test("a late addition may share with someone who is on the manifest", async () => {
  const manifest = await newManifest();
  const late = [`${HEADER},Sharing with`, "Ben Okafor,,GB,,Twin,Ada Brightwell"];
  assert.deepEqual(codesOf(await manifest.preview(late)), ["unlisted_companion"]);
  await manifest.send([HEADER, "Ada Brightwell,,GB,,Twin"]);
  assert.deepEqual(codesOf(await manifest.preview(late)), []);
});
