import assert from "node:assert/strict";
import { test } from "node:test";
import { routes, socketEvents } from "./features.js";
import { accessTable, makeCall, sendCall } from "./testing/accessTable.js";
import { startTestServer } from "./testing/testServer.js";

const CALLERS = [
  { account: "gold", isOwner: true, mayCall: ["any", "partner", "admin", "adminOrOps"] },
  { account: "member", isOwner: true, mayCall: ["any", "partner"] },
  { account: "ops", isOwner: true, mayCall: ["any", "ops", "adminOrOps"] },
  { account: "elsewhere", isOwner: false, mayCall: ["any", "partner", "admin", "adminOrOps"] },
  { account: "ops2", isOwner: false, mayCall: ["any", "ops", "adminOrOps"] },
];

test("the access table lists every route and socket event", () => {
  const served = [
    ...routes.map(({ route }) => route),
    ...socketEvents.map(({ event }) => `SOCKET ${event}`),
  ];
  assert.deepEqual(Object.keys(accessTable).sort(), served.sort());
});

async function checkCaller(server, route, { account, isOwner, mayCall }) {
  const rule = accessTable[route];
  const call = await makeCall(server, route);
  const { status, body } = await sendCall(await server.as(account), call);
  const text = JSON.stringify(body);
  const told = `${account} got ${status}: ${text.slice(0, 300)}`;
  if (!mayCall.includes(rule.for)) return assert.equal(status, 403, told);
  if (!isOwner && !rule.shared && !call.secret) return assert.equal(status, 404, told);
  assert.ok(status < 300, told);
  if (call.secret && !isOwner) assert.ok(!text.includes(call.secret), told);
  if (!account.startsWith("ops")) assert.doesNotMatch(text, /"(cost|margin)":/, told);
  return Boolean(call.secret) && text.includes(call.secret);
}

test("every route and event keeps to its owner", async (t) => {
  const server = await startTestServer(t);
  for (const [route, rule] of Object.entries(accessTable)) {
    await t.test(route, async () => {
      const call = await makeCall(server, route);
      const { status } = await sendCall(server.anonymous, call);
      if (rule.for === "public") return assert.ok(status < 300, `got ${status}`);
      assert.equal(status, 401);
      const sawSecret = [];
      for (const caller of CALLERS) sawSecret.push(await checkCaller(server, route, caller));
      if (call.secret) assert.ok(sawSecret.includes(true), "the owner's answer lacks the secret");
    });
  }
});
