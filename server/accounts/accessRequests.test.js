import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer, TEST_TIME } from "../testing/testServer.js";

const applicant = {
  company: "Fjord Tours",
  country: "Norway",
  contactName: "Liv",
  email: "liv@fjord.example",
};

async function start(t) {
  const server = await startTestServer(t, { demo: false });
  const ops = await server.as("ops");
  const ask = (details, key) =>
    server.anonymous.send("POST", "/access-requests", details, key && { "idempotency-key": key });
  const idsOf = async (status) =>
    (await ops.get(`/access-requests?status=${status}`)).items.map(({ id }) => id);
  return { server, ops, ask, idsOf };
}

test("a repeat with the same key gets the first answer, even after a decision", async (t) => {
  const { server, ops, ask, idsOf } = await start(t);
  const [first, second] = await Promise.all([ask(applicant, "a"), ask(applicant, "a")]);
  assert.deepEqual([second.status, second.body], [201, first.body]);
  assert.deepEqual(await idsOf("new"), [first.body.id]);

  await ops.post(`/access-requests/${first.body.id}/reject`);
  server.setTime(Date.parse(TEST_TIME) + 60_000);
  assert.deepEqual((await ask(applicant, "a")).body, first.body);
  assert.deepEqual([await idsOf("new"), await idsOf("merged")], [[], []]);
});

test("a stranger cannot tell that an address has already asked", async (t) => {
  const { server, ask, idsOf } = await start(t);
  const first = await ask(applicant, "a");
  const createdAt = new Date(Date.parse(TEST_TIME) + 60_000).toISOString();
  server.setTime(createdAt);
  const guess = { ...applicant, company: "A guess" };
  for (const [details, key] of [[applicant], [applicant, "b"], [guess, "a"]]) {
    const { status, body } = await ask(details, key);
    const [id] = await idsOf("merged");
    assert.deepEqual([status, body], [201, { ...details, id, status: "new", createdAt }]);
  }
  assert.deepEqual(await idsOf("new"), [first.body.id]);
});

test("one network may ask 30 times an hour, and a repeat is not counted", async (t) => {
  const { ask } = await start(t);
  for (let sent = 0; sent < 30; sent += 1) {
    assert.equal((await ask(applicant, `key ${sent}`)).status, 201);
  }
  for (const key of ["one more", "one more"]) assert.equal((await ask(applicant, key)).status, 429);
  assert.equal((await ask(applicant, "key 0")).status, 201);
});
