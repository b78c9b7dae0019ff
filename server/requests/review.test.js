import assert from "node:assert/strict";
import { test } from "node:test";
import { subtractAmount } from "../../core/money.js";
import {
  addedLine,
  approveAs,
  breakHardRule,
  dropGuideRates,
  editAs,
  readyRequest,
  requestInReview,
} from "../testing/requestSteps.js";
import { startTestServer } from "../testing/testServer.js";

async function startReview(t, prepare) {
  const server = await startTestServer(t);
  prepare?.(server);
  const [gold, ops] = [await server.as("gold"), await server.as("ops")];
  const { id, threadId } = await requestInReview(server, gold);
  return { server, gold, ops, id, threadId, draft: await ops.get(`/rfqs/${id}/proposal`) };
}

const idsOf = ({ items }) => items.map(({ id }) => id);

test("the queue runs by tier and then by SLA, over pages too", async (t) => {
  const server = await startTestServer(t);
  const sendAt = async (hour, account) => {
    server.setTime(`2027-01-06T0${hour}:00:00.000Z`);
    return (await requestInReview(server, await server.as(account))).id;
  };
  const none = await sendAt(1, "none");
  const laterGold = await sendAt(5, "gold");
  const silver = await sendAt(2, "silver");
  const earlierGold = await sendAt(4, "gold");
  const platinum = await sendAt(9, "platinum");
  await sendAt(3, "elsewhere");
  await readyRequest(server, await server.as("platinum"));

  const ops = await server.as("ops");
  const first = await ops.get("/ops/queue?limit=2");
  const rest = await ops.get(`/ops/queue?cursor=${first.nextCursor}`);
  assert.deepEqual([first, rest].flatMap(idsOf), [platinum, earlierGold, laterGold, silver, none]);
});

test("requests are filtered, and searched without accents", async (t) => {
  const { server, gold, ops, id } = await startReview(t);
  const named = await requestInReview(server, gold, { title: "Côte d'Azur 100% club" });
  await gold.post(`/rfqs/${named.id}/cancel`, {});
  const found = async (query, client = gold) => idsOf(await client.get(`/rfqs?${query}`));
  assert.deepEqual(await found(""), [named.id, id]);
  assert.deepEqual(await found("inProgress=true"), [id]);
  assert.deepEqual(await found("inProgress=false"), [named.id]);
  assert.deepEqual(await found("stage=review"), [id]);
  assert.deepEqual(await found("search=COTE+hội"), [named.id]);
  assert.deepEqual(await found(`search=larkfield+${named.reference}`, ops), [named.id]);
});

test("edits are saved as they go, reprice the draft and enter the history", async (t) => {
  const { ops, id, draft } = await startReview(t);
  const withGift = await editAs(ops, id, addedLine({ cost: "4.00" }));
  assert.equal(subtractAmount(withGift.totalNet, draft.totalNet), "240.00");
  assert.equal(subtractAmount(withGift.margin.amount, draft.margin.amount), "144.00");
  assert.equal((await ops.get("/ops/queue")).items[0].draft.totalNet, withGift.totalNet);

  const { items } = await ops.get(`/rfqs/${id}/choices?day=1`);
  const hotel = items.find(({ current }) => !current);
  const swapped = await editAs(ops, id, { type: "swapHotel", day: 1, name: hotel.name });
  assert.equal(subtractAmount(swapped.totalNet, withGift.totalNet), hotel.priceChange);

  const larger = await editAs(ops, id, { type: "replan", brief: { ...draft.brief, pax: 30 } });
  const gift = larger.lines.find(({ label }) => label === "Welcome gift");
  assert.deepEqual([gift.byHand, gift.total, larger.editCount], [true, "300.00", 3]);

  const edits = (await ops.get(`/rfqs/${id}`)).history.filter(({ action }) => action === "edit");
  assert.deepEqual(
    edits.map(({ actorName }) => actorName),
    Array(3).fill("Linh Trần"),
  );
  assert.match(edits[0].note, /^Added the line “Welcome gift”\. Total: now \$/);
});

test("an edit that cannot be made says why, and changes nothing", async (t) => {
  const { server, ops, id, draft } = await startReview(t);
  const send = (edit) => ops.send("POST", `/rfqs/${id}/edits`, { version: 1, edit });
  const missing = await send({ type: "removeLine", lineId: "nothing" });
  assert.deepEqual([missing.status, missing.body.message], [400, "The draft has no such line."]);
  const brief = { ...draft.brief, startDate: await server.dayFromNow(0) };
  assert.ok((await send({ type: "replan", brief })).body.fields.startDate);
  assert.deepEqual(await ops.get(`/rfqs/${id}/proposal`), draft);
});

test("ops' new brief reaches the partner only with the approval", async (t) => {
  const { gold, ops, id, draft } = await startReview(t);
  const brief = { ...draft.brief, pax: 30, destinations: ["Hanoi", "Hue"] };
  await editAs(ops, id, { type: "replan", brief });
  assert.equal((await gold.get(`/rfqs/${id}`)).pax, 24);
  await approveAs(ops, id);
  const { pax, title } = await gold.get(`/rfqs/${id}`);
  assert.deepEqual([pax, title], [30, "Hanoi and Hue"]);
});

test("a broken hard rule needs a reason, which ops keep to themselves", async (t) => {
  const { gold, ops, id } = await startReview(t, (server) => breakHardRule(server, "Too long."));
  const approve = (overrideReason) =>
    ops.send("POST", `/rfqs/${id}/approve`, { version: 1, overrideReason });
  for (const reason of [undefined, "  "]) {
    assert.match((await approve(reason)).body.fields.overrideReason, /^Too long\./);
  }
  assert.equal((await gold.get(`/rfqs/${id}`)).stage, "review");

  const { body } = await approve("They are athletes");
  assert.deepEqual([body.stage, body.history.at(-1).note], ["ready", "They are athletes"]);
  const seen = [await gold.get(`/rfqs/${id}`), await gold.get(`/rfqs/${id}/proposal`)];
  assert.doesNotMatch(JSON.stringify(seen), /athletes|Too long/);
});

test("a line with no rate must be priced first, whatever the reason", async (t) => {
  const { ops, id, draft } = await startReview(t, dropGuideRates);
  const early = await ops.send("POST", `/rfqs/${id}/approve`, { version: 1, overrideReason: "OK" });
  assert.deepEqual([early.status, early.body.code], [409, "not_priced"]);

  for (const { id: lineId } of draft.lines.filter(({ unit }) => unit === null)) {
    await editAs(ops, id, { type: "editLine", lineId, unit: "50.00" });
  }
  assert.equal((await approveAs(ops, id)).stage, "ready");
});

test("a draft whose start date has come is not approved", async (t) => {
  const { server, id, draft } = await startReview(t);
  server.setTime(`${draft.startDate}T03:00:00.000Z`);
  const { body } = await (
    await server.as("ops")
  ).send("POST", `/rfqs/${id}/approve`, { version: 1 });
  assert.equal(body.code, "start_passed");
});

test("a question and a refusal reach the partner's thread, linked to the request", async (t) => {
  const { gold, ops, id, threadId } = await startReview(t);
  const ask = () =>
    ops.post(`/rfqs/${id}/questions`, { message: "Which flight?" }, { "idempotency-key": "q" });
  await ask();
  assert.equal((await ask()).stage, "review");
  await ops.post(`/rfqs/${id}/decline`, { reason: "Hotels are full." });

  const { stage, declineReason } = await gold.get(`/rfqs/${id}`);
  assert.deepEqual([stage, declineReason], ["cancelled", "Hotels are full."]);
  const { items } = await gold.get(`/threads/${threadId}/messages`);
  assert.deepEqual(
    items.map(({ body, senderType, links }) => [body, senderType, links[0].id]),
    [
      ["We cannot take this request on. Hotels are full.", "manager", id],
      ["Which flight?", "manager", id],
    ],
  );
});

test("ops are warned where they have typed the operator's name, until they reword it", async (t) => {
  const { gold, ops, id, draft } = await startReview(t);
  await ops.patch("/operator", { name: "Sông Xanh Travel", phone: "+84 24 5550 0100" });
  const warningsIn = ({ findings }) => findings.filter(({ rule }) => rule === "whiteLabel");
  const queued = async () => (await ops.get("/ops/queue")).items[0].draft.warnings;
  assert.deepEqual(warningsIn(await ops.get(`/rfqs/${id}/proposal`)), []);

  await editAs(ops, id, addedLine({ label: "SONG XANH travel welcome pack" }));
  const edited = await editAs(ops, id, { type: "editDay", day: 2, items: ["Call 024 5550 0100."] });
  const [day, line] = warningsIn(edited);
  assert.deepEqual([day.day, line.day], [2, null]);
  assert.match(day.message, /“024 5550 0100”/);
  assert.match(line.message, /welcome pack” has “SONG XANH travel”/);
  assert.equal(await queued(), edited.findings.length);

  const reworded = await editAs(ops, id, { type: "editDay", day: 2, items: draft.days[1].items });
  assert.deepEqual(warningsIn(reworded), [line]);
  await approveAs(ops, id);
  assert.equal((await gold.get(`/rfqs/${id}/proposal`)).findings, undefined);
});

test("a total that no deposit could be recorded against is not approved", async (t) => {
  const { ops, id, draft } = await startReview(t);
  const refusalAt = async (unit) => {
    const lineId = draft.lines[0].id;
    const { editCount } = await editAs(ops, id, { type: "editLine", lineId, qty: 1000, unit });
    const approval = { version: 1, editCount, overrideReason: "Agreed" };
    return (await ops.send("POST", `/rfqs/${id}/approve`, approval)).body.message;
  };
  for (const line of draft.lines.slice(1)) {
    await editAs(ops, id, { type: "editLine", lineId: line.id, unit: "0" });
  }
  assert.match(await refusalAt("0"), /\$0.00 cannot be sent/);
  assert.match(await refusalAt("1000000"), /\$1,000,000,000.00 cannot be sent/);
});
