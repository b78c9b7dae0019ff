import assert from "node:assert/strict";
import { test } from "node:test";
import { formatAmount, sumAmounts } from "../core/money.js";
import {
  addedLine,
  breakHardRule,
  dropGuideRates,
  editAs,
  flaggedRequest,
  requestInReview,
} from "../server/testing/requestSteps.js";
import { assertAccessible, startApp } from "./harness.js";

/** Ops have one request of the gold agency open. */
async function openRequest(t, { make = requestInReview, fields, prepare } = {}) {
  const { server, signIn } = await startApp(t);
  prepare?.(server);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const { id } = await make(server, gold, fields);
  const page = await signIn("ops");
  await page.tapOn(/^Larkfield/);
  return { page, gold, ops, id, readDraft: () => ops.get(`/rfqs/${id}/proposal`) };
}

async function saveSheet(page, title = "Save", role = "button") {
  await page.tapOn(title, role);
  await page.find("button", "Close").waitFor({ state: "detached" });
}

test("the queue fills live, in order, and is cleared with one tap a request", async (t) => {
  const { server, signIn } = await startApp(t);
  const page = await signIn("ops");
  await page.see("Nothing to review");

  const [silver, platinum] = [await server.as("silver"), await server.as("platinum")];
  const rawEmail = "Dear Marcus, 24 of us would love to see Hanoi.";
  const first = await requestInReview(server, silver, { title: "Choir" });
  const second = await requestInReview(server, platinum, { title: "Top sellers", rawEmail });
  await page.see("2 to review");
  const topOf = async (words) => (await page.text(words).boundingBox()).y;
  assert.ok((await topOf("Top sellers")) < (await topOf("Choir")));
  await assertAccessible(page);

  await page.tapOn(/Top sellers/);
  await page.see(rawEmail);
  await page.see("Supplier cost");
  await assertAccessible(page);
  await page.tapOn("Approve and next");
  await page.find("heading", "Choir").waitFor();
  await page.tapOn("Approve");
  await page.see("Nothing to review");
  assert.equal((await silver.get(`/rfqs/${first.id}`)).stage, "ready");
  assert.equal((await platinum.get(`/rfqs/${second.id}`)).stage, "ready");

  await page.tapOn("All requests");
  await page.see("Top sellers");
  await page.enter("Partner, name, place or reference", "clairval");
  await page.seeNo("Top sellers");
  await page.tapOn(/Choir/);
  await page.see("With Voyages Clairval");
  assert.equal(await page.find("button", "Approve").count(), 0);
});

test("lines, hotels, nights and text are edited, and hand-set lines survive a new plan", async (t) => {
  const { page, readDraft } = await openRequest(t);
  const drafted = await readDraft();
  const seeTotal = (total) => page.see(`per guest · ${formatAmount(total)} total`);

  await page.tapOn("Price", "tab");
  await page.tapOn("Add a line");
  await page.enter("Name", "Conical hats");
  await page.enter("Partner's price, each", "5");
  await assertAccessible(page);
  await saveSheet(page);
  await seeTotal(sumAmounts([drafted.totalNet, "120.00"]));
  await page.tapOn(/^Conical hats/);
  await page.enter("Partner's price, each", "6,50");
  await saveSheet(page);
  await seeTotal(sumAmounts([drafted.totalNet, "156.00"]));

  const guide = drafted.lines.find(({ kind }) => kind === "guide");
  await page.getByRole("button", { name: guide.label }).first().click();
  await saveSheet(page, "Remove");
  await page.tapOn(`Restore ${guide.label}`);
  await page.seeNo("Removed lines");

  await page.tapOn("Days", "tab");
  await assertAccessible(page);
  await page.tapOn("Change day 1");
  await page.tapOn(/Swap the hotel$/);
  await saveSheet(page, /[+-]\$[\d,.]+$/, "radio");
  assert.notEqual((await readDraft()).days[0].hotel, drafted.days[0].hotel);

  await page.tapOn(/^Move a night/);
  await page.getByRole("radiogroup").first().getByRole("radio").first().click();
  await page.getByRole("radiogroup").last().getByRole("radio").last().click();
  await saveSheet(page, "Move the night");
  assert.equal((await readDraft()).route[0].nights, drafted.route[0].nights - 1);

  await page.tapOn("Change day 2");
  await page.tapOn("Edit the day's text");
  await page.enter("What happens", "Egg coffee by the lake.\n\nA free afternoon.");
  await saveSheet(page);
  await page.see("Egg coffee by the lake.");

  await page.tapOn("Summary", "tab");
  await page.tapOn(/^Plan again/);
  await page.enter("Travellers", 30);
  await saveSheet(page, "Plan with these");
  const hats = (await readDraft()).lines.find(({ label }) => label === "Conical hats");
  assert.deepEqual([hats.total, hats.byHand], ["195.00", true]);
  await page.tapOn("History", "tab");
  await page.see(/^Added the line “Conical hats”/);
});

test("a stale editor is told so, and keeps what was typed", async (t) => {
  const { page, ops, id, readDraft } = await openRequest(t);
  await page.tapOn("Days", "tab");
  await page.tapOn("Edit the title and introduction");
  await page.enter("Title", "Mine");
  await editAs(ops, id, { type: "editProgram", title: "Theirs" });

  await page.tapOn("Save");
  await page.see(/^This draft has changed since you opened it/);
  assert.equal((await readDraft()).title, "Theirs");
  await page.tapOn("Close");
  await page.tapOn("Keep editing");
  await saveSheet(page);
  assert.equal((await readDraft()).title, "Mine");
});

test("a broken hard rule asks for a reason", async (t) => {
  const prepare = (server) => breakHardRule(server, "The day is too long.");
  const { page, readDraft } = await openRequest(t, { prepare });
  await page.see("The day is too long.");
  await page.tapOn("Approve");
  await page.tapOn("Approve anyway");
  await page.see("Enter the reason.");
  await page.enter("Reason", "The client asked for it");
  await page.tapOn("Approve anyway");
  await page.see("Nothing to review");
  assert.equal((await readDraft()).overrideReason, "The client asked for it");
});

test("a line with no rate holds the approval back until it is priced", async (t) => {
  const fields = { destinations: ["Hanoi"] };
  const { page, readDraft } = await openRequest(t, { prepare: dropGuideRates, fields });
  await page.see("Needs fixing first");
  assert.ok(await page.button("Approve").isDisabled());
  const unpriced = (await readDraft()).lines.filter(({ unit }) => unit === null);
  for (const { label } of unpriced) {
    await page.tapOn(`Set a price ${label}`);
    await page.enter("Partner's price, each", "45");
    await saveSheet(page);
  }
  await page.tapOn("Approve");
  await page.see("Nothing to review");
});

test("a flagged request shows its cause, and is built by hand or declined", async (t) => {
  const { page, gold, ops, id } = await openRequest(t, { make: flaggedRequest });
  await page.see("The days could not be planned");
  await assertAccessible(page);
  await page.tapOn("Build by hand");
  await page.see("Needs fixing first");
  assert.ok(await page.button("Approve").isDisabled());
  await editAs(ops, id, addedLine());
  await page.see("$240.00");

  await page.tapOn(/^Ask the partner/);
  await page.enter("Your question", "Where is Atlantis?");
  await saveSheet(page, "Send the question");
  await page.tapOn(/^Decline/);
  await page.enter("Reason", "We do not operate there.");
  await saveSheet(page, "Decline the request");
  await page.see("Declined");
  const { history } = await gold.get(`/rfqs/${id}`);
  assert.deepEqual(
    history.slice(-2).map(({ note }) => note),
    ["Where is Atlantis?", "We do not operate there."],
  );
});
