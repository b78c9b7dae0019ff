import assert from "node:assert/strict";
import { test } from "node:test";
import { smallBrief, smallCatalogue } from "../testing/smallDestination.js";
import { DRAFTING_TIMEOUT_MS, draftInline, draftInThread } from "./drafter.js";

const ctx = { log: { error: ({ err }) => assert.ifError(err) } };

const planning = (changes, catalogue = smallCatalogue) => ({
  task: "planDraft",
  input: { brief: smallBrief(changes) },
  catalogueJson: JSON.stringify(catalogue),
});

test("a thread gives the same draft and refusal as the main thread, and follows the catalogue", async () => {
  const withoutSights = { ...smallCatalogue, sights: [] };
  const jobs = [planning(), planning({ destinations: ["Atlantis"] }), planning({}, withoutSights)];
  const answers = [];
  for (const job of jobs) {
    answers.push(JSON.stringify(await draftInThread(job, ctx)));
    assert.equal(answers.at(-1), JSON.stringify(await draftInline(job)));
  }
  assert.match(answers[0], /Harbour Fort/);
  assert.match(answers[1], /"refusal":".*Atlantis/);
  assert.doesNotMatch(answers[2], /Harbour Fort/);
});

test("a task that runs out of time fails with the cause, and the next one works", async (t) => {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const slow = draftInThread(planning(), ctx);
  t.mock.timers.tick(DRAFTING_TIMEOUT_MS);
  await assert.rejects(slow, /took more than 20 seconds/);
  t.mock.timers.reset();
  assert.equal((await draftInThread(planning(), ctx)).result.days.length, 7);
});
