import assert from "node:assert/strict";
import { test } from "node:test";
import { formatAmount } from "../../core/money.js";
import { postMessage } from "../chat/messages.js";
import { askerFor } from "../testing/assistantSteps.js";
import { sampleBooking, sampleTraveller, startWithBooking } from "../testing/bookingSteps.js";
import { addedLine, approveAs, editAs, requestInReview } from "../testing/requestSteps.js";
import { startTestServer } from "../testing/testServer.js";
import { replyToOpenQuestions } from "./replies.js";
import { SIGNS } from "./routing.js";
import { RULES } from "./rules.js";
import { TAGS } from "./vocabulary/index.js";

test("it answers from the booking as it now stands, and follows the conversation", async (t) => {
  const { gold, ops, booking, path } = await startWithBooking(t);
  const ask = await askerFor(gold);
  await ops.post(`${path}/deposits`, { amount: "400.00" });
  const reply = await ask("how much dep is left on brightwel?");
  assert.match(reply.body, /\$400\.00 is paid, so \$1,010\.00 more confirms/);
  assert.deepEqual(reply.links, [{ kind: "booking", id: booking.id, label: "Ada Brightwell" }]);
  assert.match((await ask("and when do you need their names?")).body, /\(8 Jan 2027\)/);
});

test("a package is priced for the group, at the asker's own tier", async (t) => {
  const server = await startTestServer(t);
  const ask = await askerFor(await server.as("platinum"));
  assert.match(
    (await ask("Hanoi and Halong package for 20 pax")).body,
    /\$9,000\.00 net.*\$2,700\.00/,
  );
  assert.match(
    (await ask("and for a hundred and twenty-five?")).body,
    /125 pax it is \$56,250\.00/,
  );
  assert.match((await ask("and for 8?")).body, /cannot be booked for 8/);
});

test("a change or an unknown fact reaches the manager, and nothing changes", async (t) => {
  const { gold, ops, path } = await startWithBooking(t);
  const ask = await askerFor(gold);
  const unreadOfOps = async () => (await ops.get("/threads?unread=true")).items[0]?.unread ?? 0;
  assert.equal((await ask("What is my tier?")).toManager, false);
  assert.equal(await unreadOfOps(), 0);
  for (const question of ["Please cancel the Brightwell booking", "Do you sell kayaks?"]) {
    assert.match((await ask(question)).body, /passed this to Linh Trần/);
  }
  assert.equal(await unreadOfOps(), 2);
  assert.equal((await gold.get(path)).status, "pending_deposit");
});

test("another agency's booking and a passport number are out of reach", async (t) => {
  const { server, gold, path } = await startWithBooking(t);
  const other = await sampleBooking(server, await server.as("silver"), {
    leadName: "Zebulon Quist",
  });
  await gold.post(`${path}/manifest`, sampleTraveller(987, { fullName: "Orla Finch" }));
  const ask = await askerFor(gold);
  for (const question of ["What is the total for Quist?", `Price of ${other.reference}?`]) {
    const { body, links } = await ask(question);
    assert.doesNotMatch(body, /Zebulon|4,850/);
    assert.ok(links.every(({ id }) => id !== other.id));
  }
  const onFile = await ask("Is Orla Finch's passport in for Brightwell?");
  assert.match(onFile.body, /Orla Finch is on the manifest.*on file/);
  const asked = await ask("What is Orla Finch's passport number?");
  assert.doesNotMatch(onFile.body + asked.body, /987/);
});

test("a draft stays hidden until it is approved, and a cost for good", async (t) => {
  const server = await startTestServer(t);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const { id } = await requestInReview(server, gold, { title: "Juniper alumni" });
  const draft = await editAs(ops, id, addedLine({ unit: "91.00", cost: "77.77" }));
  const ask = await askerFor(gold);
  const question = "Price, hotels and itinerary for Juniper?";
  assert.doesNotMatch((await ask(question)).body, /\$|Day 1/);
  await approveAs(ops, id);
  const { body } = await ask(question);
  assert.ok(body.includes(formatAmount(draft.totalNet)));
  assert.match(body, /Day 1/);
  assert.doesNotMatch(body, /77\.77/);
});

test("a pasted brief is offered as a form, and no request is made", async (t) => {
  const gold = await (await startTestServer(t)).as("gold");
  const text = "24 guests, 3–9 March, Hanoi and Hoi An, 4-star";
  const { links } = await (await askerFor(gold))(text);
  assert.deepEqual(links, [{ kind: "requestForm", label: "Open the filled form", text }]);
  assert.deepEqual((await gold.get("/rfqs")).items, []);
});

test("a question left by a server that died is answered once", async (t) => {
  const server = await startTestServer(t);
  const gold = await server.as("gold");
  const { askThreadId: threadId } = await gold.get("/me");
  // The question is stored, but the news of it never leaves the dead process.
  const dying = { ...server.ctx, bus: { ...server.ctx.bus, publish() {} } };
  await postMessage(dying, { threadId, sender: gold.user, body: "What is my tier?" });
  const senders = async () =>
    (await gold.get(`/threads/${threadId}/messages`)).items.map(({ senderType }) => senderType);
  assert.deepEqual(await senders(), ["partner"]);
  await Promise.all([replyToOpenQuestions(server.ctx), replyToOpenQuestions(server.ctx)]);
  assert.deepEqual(await senders(), ["ai", "partner"]);
});

test("odd messages get a reply and log no fault", async (t) => {
  const { server, gold } = await startWithBooking(t);
  const ask = await askerFor(gold);
  const odd = [
    "?",
    "🙂",
    "constructor",
    "(((",
    "day 99 Brightwell",
    "Sapa package for 0 pax",
    "9".repeat(500),
    "a ".repeat(4999),
  ];
  for (const body of odd) assert.equal((await ask(body)).senderType, "ai");
  assert.deepEqual(server.logged, []);
});

test("every word in a rule is a tag or a sign, and never both", () => {
  const words = new Set(RULES.flatMap(([condition]) => condition.match(/\w+/g)));
  assert.deepEqual(
    [...words].filter((word) => word in TAGS === word in SIGNS),
    [],
  );
});
