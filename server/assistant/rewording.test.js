import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { askerFor } from "../testing/assistantSteps.js";
import { startWithBooking } from "../testing/bookingSteps.js";

const QUESTION = "Deposit for Brightwell? My own passport is X1234567";

test("a model's wording is kept only when its figures are the facts'", async (t) => {
  let rewrite;
  const prompts = [];
  const model = createServer(async (request, response) => {
    const { messages } = await json(request);
    prompts.push(JSON.stringify(messages));
    const content = JSON.stringify({ answer: rewrite(messages.at(-1).content) });
    response.end(JSON.stringify({ choices: [{ message: { content } }] }));
  }).listen(0, "127.0.0.1");
  await once(model, "listening");
  t.after(() => model.close());
  const env = { LLM_URL: `http://127.0.0.1:${model.address().port}/v1` };
  const ask = await askerFor((await startWithBooking(t, {}, { env, quiet: true })).gold);
  const replyWith = async (change) => {
    rewrite = change;
    return (await ask(QUESTION)).body;
  };

  const facts = await replyWith(() => null);
  assert.match(facts, /The deposit is \$1,410\.00/);
  assert.equal(await replyWith((text) => `Happy to help. ${text}`), `Happy to help. ${facts}`);
  const unfaithful = [
    (text) => text.replace("$1,410.00", "$1,140.00"),
    (text) => text.replace("Feb", "Mar"),
    (text) => text.replace("not confirmed", "confirmed"),
    (text) => text.replace(/(\$1,410\.00)(.*)(\$4,700\.00)/, "$3$2$1"),
    (text) => `${text} Pay within ten days.`,
  ];
  for (const change of unfaithful) {
    assert.notEqual(change(facts), facts);
    assert.equal(await replyWith(change), facts);
  }
  assert.doesNotMatch(prompts.join(), /X1234567/);
});
