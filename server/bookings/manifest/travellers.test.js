import assert from "node:assert/strict";
import { test } from "node:test";
import { writeTableFile } from "../../platform/tableFiles/index.js";
import { sampleTraveller, startWithBooking } from "../../testing/bookingSteps.js";

test("two parallel adds at 9 of 10 give 10, and the other is sent to the manager", async (t) => {
  const { gold, path } = await startWithBooking(t);
  const add = (number) => gold.send("POST", `${path}/manifest`, sampleTraveller(number));
  for (let number = 1; number <= 9; number += 1) await add(number);
  const refused = (await Promise.all([add(10), add(11)])).filter(({ status }) => status === 409);
  assert.deepEqual(
    refused.map(({ body }) => body.code),
    ["manifest_full"],
  );
  assert.match(refused[0].body.message, /Ask your account manager/);

  const { items } = await gold.get(`${path}/manifest`);
  assert.equal(items.length, 10);
  await gold.delete(`${path}/manifest/${items[0].id}`);
  assert.equal((await add(12)).status, 201);
});

test("a passport number is masked everywhere but in one logged, uncached call", async (t) => {
  const { server, gold, path } = await startWithBooking(t);
  const added = await gold.post(
    `${path}/manifest`,
    sampleTraveller(1, { passportNo: "qq 7654-321" }),
  );
  const { body, headers } = await gold.send("POST", `${path}/manifest/${added.id}/passport`, {});
  assert.deepEqual([body.passportNo, headers.get("cache-control")], ["QQ7654321", "no-store"]);

  const detail = await gold.get(path);
  const [{ action, actorName }] = detail.history;
  assert.deepEqual([action, actorName], ["revealPassport", gold.user.name]);
  const seen = [added, detail, await gold.get(`${path}/manifest`), server.logged];
  assert.doesNotMatch(JSON.stringify(seen), /QQ7654321/);
});

test("an edit keeps the number it does not send, and refuses a mask or a stale version", async (t) => {
  const { gold, path } = await startWithBooking(t);
  const added = await gold.post(`${path}/manifest`, sampleTraveller(1));
  const own = `${path}/manifest/${added.id}`;
  assert.ok((await gold.send("PATCH", own, added)).body.fields.passportNo);
  assert.equal((await gold.patch(own, { version: 1, fullName: "Ada Marsh" })).version, 2);
  assert.equal((await gold.send("PATCH", own, { version: 1, roomType: "single" })).status, 409);
  assert.equal((await gold.post(`${own}/passport`, {})).passportNo, "ZX0000001");
  assert.equal((await gold.patch(own, { version: 2, passportNo: "" })).passportNo, null);
});

test("bad details and repeats are refused beside their field", async (t) => {
  const { gold, path } = await startWithBooking(t);
  await gold.post(`${path}/manifest`, sampleTraveller(1));
  const cases = [
    ["fullName", ""],
    ["fullName", "Ada\u0007Marsh"],
    ["passportNo", "applied for"],
    ["passportNo", "ZX0000001"],
    ["nationality", "Atlantis"],
    ["dob", "2027-01-07"],
    ["dob", "1985-02-30"],
    ["roomType", "triple"],
  ];
  for (const [field, value] of cases) {
    const { body } = await gold.send(
      "POST",
      `${path}/manifest`,
      sampleTraveller(2, { [field]: value }),
    );
    assert.deepEqual(Object.keys(body.fields), [field], value);
  }
});

test("a cancelled booking's manifest stays readable and cannot change", async (t) => {
  const { gold, path } = await startWithBooking(t);
  await gold.post(`${path}/manifest`, sampleTraveller(1, { nationality: "Vietnamese" }));
  await gold.post(`${path}/cancel`, {});
  assert.equal((await gold.send("POST", `${path}/manifest`, sampleTraveller(2))).status, 409);
  assert.deepEqual(
    (await gold.get(`${path}/manifest`)).items.map(({ nationality }) => nationality),
    ["VN"],
  );
});

test("twins can both be added, but nobody twice, even after a lost answer", async (t) => {
  const { gold, path } = await startWithBooking(t);
  const add = async (number, details) =>
    (await gold.send("POST", `${path}/manifest`, sampleTraveller(number, details))).status;
  const people = [
    { fullName: "Nguyễn Thị Thúy" },
    { fullName: "Nguyễn Thị Thùy" },
    { fullName: "NGUYEN THI THUY" },
    { fullName: "Mr J Brown", passportNo: null, dob: null },
    { fullName: "Mrs J Brown", passportNo: null, dob: null },
    { fullName: "Zoë Marsh", passportNo: null },
  ];
  for (const [number, details] of people.entries())
    assert.deepEqual([await add(number, details), await add(number, details)], [201, 400]);
  assert.equal(await add(9, { fullName: "MARSH, ZOE" }), 400);
});

test("a line break in a name becomes a space, and no export holds a formula", async (t) => {
  const { gold, path } = await startWithBooking(t);
  const added = await gold.post(`${path}/manifest`, sampleTraveller(1, { fullName: "=1+1\nx" }));
  assert.equal(added.fullName, "=1+1 x");
  assert.match(String(await gold.get(`${path}/manifest/export`)), /1,"'=1\+1 x",/);
  const csv = await writeTableFile("csv", [{ header: ["Name"], rows: [["=1+1\nx"]] }]);
  assert.match(String(csv), /"'=1\+1\nx"/);
});
