import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { MAX_BRIEF_CHARS } from "../../core/limits.js";
import { startTestServer } from "../testing/testServer.js";

const TIME = "2027-01-06T03:00:00Z";
const VAGUE = "A busload and a half of us to Hue, nice hotels, 3 to 9 March.";

async function startExtractor(t, env) {
  const gold = await (await startTestServer(t, { time: TIME, env, quiet: true })).as("gold");
  return { gold, extract: (text) => gold.post("/rfqs/extract", { text }) };
}

/** A stand-in for an OpenAI-compatible server. It gives `model.reply`, or no answer if unset. */
async function startWithModel(t) {
  const model = { asked: [], status: 200 };
  const server = createServer(async (request, response) => {
    model.asked.push({ url: request.url, body: await json(request) });
    if (model.reply === undefined) return;
    const content = JSON.stringify(model.reply);
    response.writeHead(model.status).end(JSON.stringify({ choices: [{ message: { content } }] }));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  const LLM_URL = `http://127.0.0.1:${server.address().port}/v1`;
  return { model, ...(await startExtractor(t, { LLM_URL })) };
}

test("an email fills the fields, and nothing is stored", async (t) => {
  const { gold, extract } = await startExtractor(t);
  const before = await gold.get("/rfqs");
  const { pax, startDate, endDate, destinations, hotelTier, title, questions } = await extract(
    "24 guests, 3–9 March, Hanoi and Hoi An, 4-star",
  );
  assert.deepEqual(
    [pax, startDate, endDate, destinations, hotelTier],
    [24, "2027-03-03", "2027-03-09", ["Hanoi", "Hoi An"], 4],
  );
  assert.equal(title, "Hanoi and Hoi An, March 2027");
  assert.deepEqual(questions, []);
  assert.deepEqual(await gold.get("/rfqs"), before);
});

test("a complete answer can be submitted as it is", async (t) => {
  const { gold, extract } = await startExtractor(t);
  const request = await gold.post("/rfqs", await extract("24 guests, 3–9 March, Hanoi, 4-star"));
  assert.equal(request.pax, 24);
});

test("passport numbers do not reach the model", async (t) => {
  const { model, extract } = await startWithModel(t);
  model.reply = {};
  await extract("Lead: PA1234567, 533301234 and C01X00T47. Hue from 17SEP2027.");
  assert.equal(
    model.asked[0].body.messages[1].content,
    "Lead: [number], [number] and [number]. Hue from 17SEP2027.",
  );
});

test("what is missing becomes questions, and an unknown place reaches the notes", async (t) => {
  const { extract } = await startExtractor(t);
  const { questions, notes } = await extract("30 pax, Hanoi and Luang Prabang");
  assert.deepEqual(
    questions.map(({ field }) => field),
    ["startDate", "endDate", "hotelTier"],
  );
  assert.equal(notes, "Also asked for: Luang Prabang");
  assert.equal((await extract("")).questions.length, 5);
});

test("an email past the limit is refused, naming the limit", async (t) => {
  const { gold, extract } = await startExtractor(t);
  assert.equal((await extract("24 guests ".padEnd(MAX_BRIEF_CHARS, "ệ"))).pax, 24);
  const { status, body } = await gold.send("POST", "/rfqs/extract", {
    text: "x".repeat(MAX_BRIEF_CHARS + 1),
  });
  assert.equal(status, 400);
  assert.match(body.fields.text, /at most 100,000 characters/);
});

test("a model is asked only for blanks, and its quoted values are kept", async (t) => {
  const { model, extract } = await startWithModel(t);
  await extract("24 guests, 3–9 March, Hanoi, 4-star");
  assert.equal(model.asked.length, 0);

  model.reply = { pax: { value: 60, quote: "a busload and a half" }, hotelTier: null };
  const { pax, guesses, evidence, questions } = await extract(VAGUE);
  assert.deepEqual([pax, guesses.pax, evidence.pax], [60, "model", ["a busload and a half"]]);
  assert.deepEqual(
    questions.map(({ field }) => field),
    ["hotelTier"],
  );
  const [{ url, body }] = model.asked;
  assert.equal(url, "/v1/chat/completions");
  assert.deepEqual(body.response_format.json_schema.schema.required, ["pax", "hotelTier"]);
});

test("a lying, nonsensical, failing or silent model changes nothing", async (t) => {
  const without = await (await startExtractor(t)).extract(VAGUE);
  const { model, extract } = await startWithModel(t);
  const replies = [
    { pax: { value: 60, quote: "sixty of us" }, hotelTier: { value: 7, quote: "nice hotels" } },
    { pax: { value: 60, quote: "" }, hotelTier: null },
    "Certainly! Here is a poem.",
    undefined,
  ];
  for (const reply of replies) {
    model.reply = reply;
    assert.deepEqual(await extract(VAGUE), without);
  }
  Object.assign(model, {
    status: 500,
    reply: { pax: { value: 60, quote: "busload" }, hotelTier: null },
  });
  assert.deepEqual(await extract(VAGUE), without);
  assert.equal(model.asked.length, replies.length + 1);
});
