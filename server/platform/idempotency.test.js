import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestServer } from "../testing/testServer.js";
import { forgetOldKeys } from "./idempotency.js";
import { createOnce } from "./transact.js";

test("a key replays for 30 days, and is then forgotten", async (t) => {
  const server = await startTestServer(t, { empty: true, time: null });
  const create = () => createOnce(server.ctx, { id: "user" }, { key: "k" }, () => {});
  const createAfter = async (days) => {
    server.setTime(Date.now() + days * 86_400_000);
    await forgetOldKeys(server.ctx);
    return create();
  };
  const first = await create();
  assert.equal(await createAfter(29), first);
  assert.notEqual(await createAfter(31), first);
});
