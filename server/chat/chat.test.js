import assert from "node:assert/strict";
import { test } from "node:test";
import { EVENTS } from "../../core/events.js";
import { MAX_MESSAGE_CHARS } from "../../core/limits.js";
import { requestInReview } from "../testing/requestSteps.js";
import { startTestServer } from "../testing/testServer.js";
import { postMessage } from "./messages.js";
import { findAskThreadId, getThread, markThreadRead, openThread } from "./threads.js";

async function startChat(t) {
  const server = await startTestServer(t);
  const [gold, member, ops] = await Promise.all(["gold", "member", "ops"].map(server.as));
  const thread = { partnerId: gold.user.partnerId, bookingId: "tour", title: "A tour" };
  const threadId = await openThread(server.ctx, thread);
  const speaker = async (client) => {
    const socket = await client.connect();
    return (message) => socket.emitWithAck(EVENTS.messageSend, { threadId, ...message });
  };
  return {
    server,
    gold,
    member,
    ops,
    threadId,
    asGold: await speaker(gold),
    asOps: await speaker(ops),
  };
}

test("a resend never doubles a message", async (t) => {
  const { gold, threadId, asGold } = await startChat(t);
  const message = { body: "Twin rooms, please", clientId: "phone-1" };
  const acks = await Promise.all(Array.from({ length: 10 }, () => asGold(message)));
  const { items } = await gold.get(`/threads/${threadId}/messages`);
  assert.equal(items.length, 1);
  assert.deepEqual(new Set(acks.map(({ id }) => id)), new Set([items[0].id]));
  assert.equal((await asGold({ ...message, body: "Other words" })).error.code, "key_reused");
});

test("history pages newest first, with no gaps under parallel senders", async (t) => {
  const { gold, threadId, asGold, asOps } = await startChat(t);
  await Promise.all(
    Array.from({ length: 25 }, (_, n) => (n % 2 ? asGold : asOps)({ body: `${n}` })),
  );
  const seqs = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await gold.get(`/threads/${threadId}/messages?limit=10&cursor=${cursor}`);
    seqs.push(...page.items.map(({ seq }) => seq));
    cursor = page.nextCursor;
  }
  assert.deepEqual(
    seqs,
    Array.from({ length: 25 }, (_, n) => 25 - n),
  );
});

test("one colleague reading leaves another's count", async (t) => {
  const { gold, member, ops, threadId, asOps } = await startChat(t);
  await asOps({ body: "Vouchers are up" });
  await asOps({ body: "And the invoice" });
  assert.equal((await gold.post(`/threads/${threadId}/read`)).unread, 0);
  assert.deepEqual((await gold.get("/threads?unread=true")).items, []);
  const [unread] = (await member.get("/threads?unread=true")).items;
  assert.deepEqual([unread.unread, unread.lastMessage.senderName], [2, ops.user.name]);
  const { items } = await ops.get(`/threads/${threadId}/messages`);
  assert.ok(items.every(({ readAt }) => readAt));
});

test("Ask AI leads a partner's list, and the latest thread leads the inbox", async (t) => {
  const { gold, ops, threadId, asGold } = await startChat(t);
  await asGold({ body: "Hello" });
  const first = await gold.get("/threads?limit=1");
  assert.equal(first.items[0].bookingId, null);
  assert.equal((await gold.get(`/threads?cursor=${first.nextCursor}`)).items[0].id, threadId);
  const [latest] = (await ops.get("/threads")).items;
  assert.deepEqual([latest.id, latest.unread], [threadId, 1]);
});

test("a message that is empty or too long is refused by name", async (t) => {
  const { asGold } = await startChat(t);
  assert.equal((await asGold({ body: "  " })).error.message, "Enter a message.");
  const long = await asGold({ body: "x".repeat(MAX_MESSAGE_CHARS + 1) });
  assert.match(long.error.message, /at most 10,000 characters/);
  assert.ok((await asGold({ body: "x".repeat(MAX_MESSAGE_CHARS) })).id);
});

test("one colleague can reply while another reads", async (t) => {
  const { ctx, users } = await startTestServer(t);
  const threadId = await findAskThreadId(ctx, users.gold.partnerId);
  const post = (sender) => postMessage(ctx, { threadId, sender, body: "Noted", toManager: true });
  for (let round = 0; round < 40; round += 1) {
    await post(users.ops);
    await Promise.all([post(users.member), markThreadRead(ctx, users.gold, threadId)]);
    // The reply came before or after the reading; the manager's message came before it.
    assert.ok((await getThread(ctx, users.gold, threadId)).unread <= 1);
  }
});

test("a message links only to a request of the thread's own partner", async (t) => {
  const { server, gold, asOps } = await startChat(t);
  const own = await requestInReview(server, gold);
  const foreign = await requestInReview(server, await server.as("silver"));
  const { links } = await asOps({ body: "Which dates?", rfqId: own.id });
  assert.deepEqual(links, [{ kind: "request", id: own.id, label: own.title }]);
  assert.equal((await asOps({ body: "Which dates?", rfqId: foreign.id })).error.code, "not_found");
});
