// What ops did by hand, once the partner asks for other numbers.
import assert from "node:assert/strict";
import { test } from "node:test";
import { edited, startingDraft as start, water } from "../testing/draftSteps.js";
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

test("a draft built by hand for an unlisted place takes other numbers at the price it offered", () => {
  const brief = smallBrief({ endDate: "2031-05-06", destinations: ["Atlantis"] });
  const text = { type: "editDay", day: 1, items: ["Dive."] };
  const draft = edited(blankDraft({ brief, catalogue }), text, water);
  const larger = forPax(draft, 30);
  assert.deepEqual([larger.totalNet, larger.days[0].items], ["105.00", ["Dive."]]);
  assert.equal(offeredFor(draft, 30).totalNet, "105.00");
});
