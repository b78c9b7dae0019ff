import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { readSamplePackages } from "../demo/packages.js";
import { startTestServer } from "../testing/testServer.js";

let server;
let gold;
let all;

const list = async (query, client = gold) =>
  (await client.get(`/packages?${new URLSearchParams(query)}`)).items;

const visiting = (city) => all.filter(({ cities }) => cities.includes(city));

before(async () => {
  server = await startTestServer(null);
  gold = await server.as("gold");
  all = await list({});
});
after(() => server.stop());

test("each tier sees its own net price, and ops see the list price", async () => {
  const prices = { none: "500.00", silver: "485.00", gold: "470.00", platinum: "450.00" };
  for (const [account, net] of Object.entries({ ...prices, ops: "500.00" })) {
    const [first] = await list({ limit: 1 }, await server.as(account));
    assert.deepEqual([first.pricePerPax, first.netPerPax], ["500.00", net]);
  }
});

test("the city filter ignores accents, case and spacing, but takes no part of a name", async () => {
  assert.ok(visiting("Hoi An").length > 1);
  for (const city of ["Hoi An", "Hội An", "HOIAN"]) {
    assert.deepEqual(await list({ city }), visiting("Hoi An"));
  }
  assert.deepEqual(await list({ city: "Hoi" }), []);
});

test("the duration filter includes both ends and combines with the others", async () => {
  const expected = visiting("Hanoi").filter(
    ({ days, kind }) => days >= 5 && days <= 7 && kind === "tour",
  );
  assert.deepEqual([...new Set(expected.map(({ days }) => days))].sort(), [5, 6, 7]);
  assert.deepEqual(await list({ city: "Hanoi", kind: "tour", minDays: 5, maxDays: 7 }), expected);
  assert.deepEqual(await list({ city: "", minDays: "", maxDays: "" }), all);
  const { status, body } = await gold.send("GET", "/packages?minDays=2.5");
  assert.deepEqual(
    [status, body.fields],
    [400, { minDays: "A length is a whole number of days." }],
  );
});

test("search needs no accents, and treats wildcards as text", async () => {
  for (const search of ["hoi an", "Hội An", "hoian"]) {
    assert.deepEqual(await list({ search }), visiting("Hoi An"));
  }
  assert.deepEqual(await list({ search: "halong" }), visiting("Ha Long Bay"));
  const [found, ...others] = await list({ search: "HUẾ lanterns" });
  assert.deepEqual([found.title, others], ["Hoi An lanterns and imperial Hue", []]);
  assert.deepEqual(await list({ search: "%" }), []);
});

test("a place is found by its other names, and every sample city is in the catalogue", async () => {
  assert.deepEqual(await list({ search: "HCMC" }), visiting("Ho Chi Minh City"));
  assert.deepEqual(await list({ city: "Sài Gòn" }), visiting("Ho Chi Minh City"));
  const places = (await gold.get("/places")).items.map(({ name }) => name);
  for (const city of all.flatMap(({ cities }) => cities)) assert.ok(places.includes(city), city);
});

test("every order holds across pages, with no package missed or repeated", async () => {
  const orders = {
    cheapest: (item) => Number(item.pricePerPax),
    dearest: (item) => -item.pricePerPax,
    shortest: (item) => item.days,
    longest: (item) => -item.days,
  };
  for (const [sort, rank] of Object.entries(orders)) {
    const seen = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await gold.get(`/packages?sort=${sort}&limit=3&cursor=${cursor}`);
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    assert.deepEqual(
      seen.map(rank),
      all.map(rank).sort((a, b) => a - b),
    );
    assert.equal(new Set(seen.map(({ id }) => id)).size, all.length);
  }
});

test("the cities on offer are counted", async () => {
  const { items } = await gold.get("/packages/cities");
  assert.equal(items.length, new Set(all.flatMap(({ cities }) => cities)).size);
  for (const { name, packages } of items) assert.equal(packages, visiting(name).length);
});

test("the detail has the route as stays, and a numbered day plan", async () => {
  const { route, dayPlan } = await gold.get(`/packages/${all[0].id}`);
  assert.deepEqual(route, [
    { place: "Hanoi", nights: 2, day: 1 },
    { place: "Ha Long Bay", nights: 1, day: 3 },
    { place: "Hanoi", nights: 1, day: 4 },
  ]);
  assert.deepEqual([dayPlan[3].day, dayPlan[3].places], [4, ["Ha Long Bay", "Hanoi"]]);
  assert.equal(dayPlan[4].overnight, null);
});

test("the samples span every kind and length, and name a hotel for each night", () => {
  const samples = readSamplePackages();
  const lengths = samples.map(({ dayPlan }) => dayPlan.length);
  assert.ok(samples.length >= 12);
  assert.deepEqual([Math.min(...lengths), Math.max(...lengths)], [3, 14]);
  assert.equal(new Set(samples.map(({ kind }) => kind)).size, 3);
  for (const { hotel } of samples.flatMap(({ dayPlan }) => dayPlan.slice(0, -1))) {
    assert.match(hotel, /^[A-Z].+ \([345]-star\) or similar$/);
  }
});
