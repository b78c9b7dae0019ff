import assert from "node:assert/strict";
import { test } from "node:test";
import { smallBrief, smallCatalogue as catalogue } from "../testing/smallDestination.js";
import { editDraft, planDraft, priceDraft } from "./index.js";

const draftFor = (changes) =>
  priceDraft({ draft: planDraft({ brief: smallBrief(changes), catalogue }), catalogue });
const replanned = (draft, changes) =>
  editDraft({ draft, catalogue, edit: { type: "replan", brief: { ...draft.brief, ...changes } } });
const sizesOf = ({ costing }) => costing.groupSizes.map(({ pax }) => pax);

function assertPricesHold(draft) {
  const { groupSizes, hotelTiers } = draft.costing;
  assert.ok(groupSizes.length > 0 && hotelTiers.length > 0);
  for (const { pax, totalNet } of groupSizes)
    assert.equal(replanned(draft, { pax }).totalNet, totalNet);
  for (const { hotelTier, totalNet } of hotelTiers)
    assert.equal(replanned(draft, { hotelTier }).totalNet, totalNet);
}

test("the nearest round sizes are offered, within the limits", () => {
  assert.deepEqual(sizesOf(draftFor({ pax: 25 })), [15, 20, 30, 35]);
  assert.deepEqual(
    sizesOf(draftFor({ pax: 200, destinations: ["Portavel"] })),
    [160, 170, 180, 190],
  );
});

test("a size that a place on the route has no beds for is not offered", () => {
  assert.deepEqual(sizesOf(draftFor({ pax: 75 })), [60, 70, 80]);
});

test("an indicative price is what the change then costs, with singles and a free place", () => {
  assertPricesHold(draftFor({ pax: 38, singles: 6, freePlaces: 1 }));
});

test("an indicative price is what the change then costs, when a budget forces swaps", () => {
  const budgetPerPax = `${Math.floor(draftFor().costing.pricePerGuest) - 10}.00`;
  const draft = draftFor({ wishes: { budgetPerPax } });
  assert.ok(draft.plan.budget.swaps.length > 0);
  assertPricesHold(draft);
});

test("a change of numbers keeps the nights and sights that ops changed", () => {
  const start = draftFor({ endDate: "2031-05-12" });
  const edit = (draft, fields) => editDraft({ draft, catalogue, edit: fields });
  const fromStay = start.route.findIndex(({ nights }) => nights > 1);
  const moved = edit(start, { type: "moveNight", fromStay, toStay: fromStay === 1 ? 0 : 1 });
  const { day, activities } = moved.days.find((d) => d.activities.some((a) => a.kind === "visit"));
  const { slot, name } = activities.find(({ kind }) => kind === "visit");
  const draft = edit(moved, { type: "swapActivity", day, slot, name: null });

  const larger = replanned(draft, { pax: 30 });
  assert.notDeepEqual(larger.route, start.route);
  assert.deepEqual(larger.route, draft.route);
  assert.ok(!larger.days[day - 1].activities.some((activity) => activity.name === name));
  assertPricesHold(draft);
});
