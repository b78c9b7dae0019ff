// What ops did by hand, once the partner asks for other numbers.
import assert from "node:assert/strict";
import { test } from "node:test";
import { edited, lineAt, said, startingDraft as start, water } from "../testing/draftSteps.js";
import { smallBrief, smallCatalogue as catalogue } from "../testing/smallDestination.js";
import { blankDraft } from "./index.js";

const forPax = (draft, pax) => edited(draft, { type: "replan", brief: { ...draft.brief, pax } });
const offeredFor = ({ costing }, size) => costing.groupSizes.find(({ pax }) => pax === size);
const roomLines = ({ lines }) => lines.filter(({ basis }) => basis === "room");

function withoutRooms(draft) {
  const removals = roomLines(draft).map(({ id }) => ({ type: "removeLine", lineId: id }));
  return edited(draft, ...removals);
}

test("a quote without hotels gains none when an odd guest needs a single room", () => {
  const landOnly = withoutRooms(start);
  assert.deepEqual(landOnly.costing.hotelTiers, []);
  for (const pax of [25, 61]) assert.deepEqual(roomLines(forPax(landOnly, pax)), []);
  assert.equal(forPax(landOnly, 25).totalNet, offeredFor(landOnly, 25).totalNet);
});

test("a quote without hotels has no single supplement", () => {
  const withSingles = edited(start, { type: "replan", brief: { ...start.brief, singles: 4 } });
  const { singleSupplement, twinSharePrice, pricePerGuest } = withoutRooms(withSingles).costing;
  assert.deepEqual([singleSupplement, twinSharePrice], ["0.00", pricePerGuest]);
});

test("a line for three guests stays for three in a larger group, until ops have checked it", () => {
  const added = edited(start, { ...water, label: "Upgrade", times: 1 });
  const forThree = { type: "editLine", lineId: lineAt(added, "Upgrade").id, qty: 3 };
  const larger = forPax(edited(added, forThree), 40);
  assert.deepEqual(
    [lineAt(larger, "Upgrade").qty, lineAt(larger, "Upgrade").detail],
    [3, "Quantity 3"],
  );
  assert.ok(said(larger, /Upgrade: its quantity was set by hand/));
  assert.ok(!said(edited(larger, forThree), /its quantity/));
});

test("a draft built by hand for an unlisted place takes other numbers at the price it offered", () => {
  const brief = smallBrief({ endDate: "2031-05-06", destinations: ["Atlantis"] });
  const text = { type: "editDay", day: 1, items: ["Dive."] };
  const draft = edited(blankDraft({ brief, catalogue }), text, water);
  const larger = forPax(draft, 30);
  assert.deepEqual([larger.totalNet, larger.days[0].items], ["105.00", ["Dive."]]);
  assert.equal(offeredFor(draft, 30).totalNet, "105.00");
});
