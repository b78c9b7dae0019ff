import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../../core/events.js";
import { startTestServer } from "../testing/testServer.js";
import { loadCatalogue, loadDestination, readDestination } from "./index.js";

const HOTEL = { name: "Hôtel Test", place: "saigon", tier: 4, rooms: 30, rate: "70,5", cost: "61" };

async function start(t) {
  const server = await startTestServer(t);
  const ops = await server.as("ops");
  const search = async (table, words) =>
    (await ops.get(`/rates?table=${table}&search=${words}`)).items;
  const add = (values, headers) => ops.send("POST", "/rates", { table: "hotels", values }, headers);
  return { server, ops, search, add };
}

test("the stored sample is the one in the files, and a partner sees only its places", async (t) => {
  const { server } = await start(t);
  assert.deepEqual(await loadCatalogue(server.ctx), await readDestination("vietnam"));
  const { items } = await (await server.as("gold")).get("/places");
  assert.equal(items.length, 18);
  assert.doesNotMatch(JSON.stringify(items), /"(cost|rate)"/);
});

test("a row is added once, found without accents, and announced", async (t) => {
  const { ops, search, add } = await start(t);
  const socket = await ops.connect();
  t.after(() => socket.close());
  const once = { "idempotency-key": "one" };
  const { body: row } = await add(HOTEL, once);
  assert.deepEqual([row.values.place, row.values.rate], ["Ho Chi Minh City", "70.50"]);
  assert.equal((await add(HOTEL, once)).body.id, row.id);
  assert.equal((await add({ ...HOTEL, name: "HOTEL TEST" })).body.code, "duplicate_row");
  assert.deepEqual(await search("hotels", "hotel+test"), [row]);
  await socket.waitFor(EVENTS.catalogueUpdate);
});

test("a bad row is refused by field", async (t) => {
  const { add } = await start(t);
  const faults = [
    [{ place: "Atlantis" }, "place"],
    [{ place: null }, "place"],
    [{ tier: 6 }, "tier"],
    [{ rate: "-5" }, "rate"],
    [{ validFrom: "2027-05-01", validTo: "2027-04-01" }, "validTo"],
  ];
  for (const [fault, field] of faults) {
    assert.deepEqual(Object.keys((await add({ ...HOTEL, ...fault })).body.fields), [field]);
  }
});

test("of two edits to one version, one wins, and the cached catalogue follows", async (t) => {
  const { server, ops, add } = await start(t);
  const { body: row } = await add(HOTEL);
  const before = await loadCatalogue(server.ctx);
  assert.equal(await loadCatalogue(server.ctx), before);
  const edit = (rate) =>
    ops.send("PUT", `/rates/${row.id}`, { version: 1, values: { ...HOTEL, rate } });
  const answers = await Promise.all([edit("80"), edit("90")]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  const winner = answers.find(({ status }) => status === 200).body;
  assert.deepEqual((await loadCatalogue(server.ctx)).hotels.at(-1), winner.values);
});

test("a renamed place takes its rows along, and one in use cannot be removed", async (t) => {
  const { server, ops, search } = await start(t);
  const [place] = await search("places", "fansipan");
  const path = `/rates/${place.id}`;
  await ops.put(path, { version: place.version, values: { ...place.values, name: "Sa Pa Town" } });
  const { hotels, links } = await loadCatalogue(server.ctx);
  const named = [...hotels.map((it) => it.place), ...links.flatMap((it) => [it.from, it.to])];
  assert.ok(named.includes("Sa Pa Town") && !named.includes("Sapa"));
  assert.match((await ops.send("DELETE", path)).body.message, /cannot be removed.*Hotels \(\d+\)/);
});

test("loading the sample again restores what is missing and overwrites nothing", async (t) => {
  const { server, ops, search } = await start(t);
  const [edited, removed] = await search("hotels", "hanoi");
  await ops.put(`/rates/${edited.id}`, { version: 1, values: { ...edited.values, rate: "1" } });
  await ops.delete(`/rates/${removed.id}`);
  assert.deepEqual(await loadDestination(server.ctx, "vietnam"), { added: 1 });
  assert.equal((await ops.get(`/rates/${edited.id}`)).values.rate, "1.00");
  await assert.rejects(loadDestination(server.ctx, "../core"), /Choose a sample destination/);
});
