import assert from "node:assert/strict";
import { test } from "node:test";
import { subtractAmount } from "../../core/money.js";
import { edited, lineAt, said, startingDraft as start, water } from "../testing/draftSteps.js";
import { smallBrief, smallCatalogue as catalogue } from "../testing/smallDestination.js";
import { blankDraft, draftChoices, editDraft } from "./index.js";

const { brief } = start;

const dayAt = (draft, place) => draft.days.find(({ overnight }) => overnight === place).day;
const stayAt = (draft, place) => draft.route.findIndex((stay) => stay.place === place);
const rise = (draft) => subtractAmount(draft.totalNet, start.totalNet);

test("an added line follows its basis at every group size", () => {
  const draft = edited(start, water);
  const [before, after] = [start, draft].map(({ costing }) =>
    costing.groupSizes.find(({ pax }) => pax === 30),
  );
  assert.deepEqual(
    [lineAt(draft, "Water").qty, lineAt(draft, "Water").byHand, rise(draft)],
    [168, true, "84.00"],
  );
  assert.equal(subtractAmount(after.totalNet, before.totalNet), "105.00");
  assert.ok(draft.inclusions.includes("Water"));
});

test("lines set by hand survive planning again, for other numbers and in another season", () => {
  const { id, qty } = lineAt(start, "Quay Hotel");
  const summer = { ...brief, pax: 30, startDate: "2031-07-07", endDate: "2031-07-14" };
  const draft = edited(
    start,
    water,
    { type: "editLine", lineId: id, unit: "66", qty: qty + 1 },
    { type: "replan", brief: summer },
  );
  const hotel = lineAt(draft, "Quay Hotel");
  assert.deepEqual(
    [hotel.unit, hotel.byHand, hotel.qty],
    ["66.00", true, 15 * hotel.days.length + 1],
  );
  assert.equal(lineAt(draft, "Water").qty, 210);
  assert.equal(
    lineAt(edited(draft, { type: "resetLine", lineId: hotel.id }), "Quay Hotel").unit,
    "84.00",
  );
});

test("a removed line becomes an exclusion, and can be brought back", () => {
  const { id, total } = lineAt(start, "Harbour Fort");
  const draft = edited(start, { type: "removeLine", lineId: id });
  assert.equal(rise(draft), `-${total}`);
  assert.equal(draft.exclusions[0], "Harbour Fort, Portavel");
  assert.ok(said(draft, /line was removed/));
  assert.deepEqual(edited(draft, { type: "resetLine", lineId: id }).lines, start.lines);
});

test("swapping a hotel changes the stay, its text and the total by the amount offered", () => {
  const day = dayAt(start, "Portavel");
  const choice = draftChoices({ draft: start, catalogue, day }).find(
    ({ name }) => name === "Sailors' Rest",
  );
  const draft = edited(start, { type: "swapHotel", day, name: choice.name });
  assert.equal(rise(draft), choice.priceChange);
  assert.ok(Number(choice.priceChange) < 0);
  assert.match(draft.days[day - 1].items.join(" "), /Sailors' Rest/);
  assert.ok(said(draft, /Sailors' Rest is 3-star/));
  assert.ok(
    lineAt(edited(draft, { type: "replan", brief: { ...brief, pax: 26 } }), "Sailors' Rest"),
  );
});

test("a price set for one hotel is not carried over to another", () => {
  const priced = edited(start, {
    type: "editLine",
    lineId: lineAt(start, "Quay Hotel").id,
    unit: "99",
  });
  const swaps = priced.route
    .filter(({ place }) => place === "Portavel")
    .map(({ day }) => ({ type: "swapHotel", day, name: "Tram Stop Hotel" }));
  const draft = edited(priced, ...swaps);
  assert.equal(lineAt(draft, "Tram Stop Hotel").unit, "55.00");
  assert.equal(lineAt(draft, "Quay Hotel"), undefined);
  assert.ok(said(draft, /no longer matches/));
});

test("a sight can be freed and put elsewhere, and the checker judges the result", () => {
  const find = (draft, name) =>
    draft.days.flatMap(({ day, activities }) =>
      activities.filter((a) => a.name === name).map(({ slot }) => ({ day, slot })),
    )[0];
  const freed = edited(start, { type: "swapActivity", ...find(start, "Fish Market"), name: null });
  assert.equal(find(freed, "Fish Market"), undefined);

  const afternoon = freed.days
    .filter(({ overnight }) => overnight === "Portavel")
    .flatMap(({ day, activities }) =>
      activities
        .filter((a) => a.kind !== "meal" && a.time > "12:00")
        .map(({ slot }) => ({ day, slot })),
    )
    .at(-1);
  const choice = draftChoices({ draft: freed, catalogue, ...afternoon }).find(
    ({ name }) => name === "Fish Market",
  );
  assert.equal(choice.fits, false);
  assert.ok(
    said(
      edited(freed, { type: "swapActivity", ...afternoon, name: "Fish Market" }),
      /Fish Market is open from 07:00 to 11:00/,
    ),
  );
});

test("moving a night keeps the dates, the rules and the lines set by hand", () => {
  const [fromStay, toStay] = [stayAt(start, "Highmoor"), stayAt(start, "Lake Orrin")];
  const draft = edited(start, water, { type: "moveNight", fromStay, toStay });
  assert.equal(draft.route[fromStay].nights, start.route[fromStay].nights - 1);
  assert.equal(draft.route[toStay].nights, start.route[toStay].nights + 1);
  assert.deepEqual(
    draft.findings.filter(({ severity }) => severity === "hard"),
    [],
  );
  assert.ok(lineAt(draft, "Water"));
});

test("moving a place's last night away lists it as omitted", () => {
  let draft = start;
  while (stayAt(draft, "Highmoor") >= 0) {
    draft = edited(draft, {
      type: "moveNight",
      fromStay: stayAt(draft, "Highmoor"),
      toStay: stayAt(draft, "Portavel"),
    });
  }
  assert.deepEqual(
    draft.omitted.map(({ place }) => place),
    ["Highmoor"],
  );
});

test("text written by hand stays, and is flagged when its day changes under it", () => {
  const day = dayAt(start, "Highmoor");
  const written = edited(
    start,
    { type: "editDay", day, items: ["Up to the moor."] },
    { type: "editProgram", title: "Spring tour" },
  );
  const draft = edited(written, { type: "swapHotel", day, name: "Heather Inn" });
  assert.deepEqual(
    [draft.title, draft.days[day - 1].items, draft.days[day - 1].byHand],
    ["Spring tour", ["Up to the moor."], true],
  );
  assert.deepEqual(
    [written, draft].map((version) => said(version, /changed after its text/)),
    [false, true],
  );
});

test("a draft built by hand can be completed", () => {
  const blank = blankDraft({ brief: smallBrief({ endDate: "2031-05-06" }), catalogue });
  const draft = edited(
    blank,
    { type: "editDay", day: 1, city: "Atlantis", hotel: "Reef Hotel", items: ["Dive."] },
    { type: "editDay", day: 2, items: ["Surface."] },
    water,
  );
  assert.deepEqual(draft.findings, []);
  assert.deepEqual(draft.route, [{ place: "Atlantis", nights: 1, day: 1, scene: "city" }]);
  assert.equal(draft.costing.pricePerGuest, "3.50");
  assert.throws(
    () => edited(draft, { type: "moveNight", fromStay: 0, toStay: 1 }),
    /built by hand/,
  );
});

test("an edit that names nothing real is refused with the cause", () => {
  const refusals = [
    [{ type: "removeLine", lineId: "constructor" }, /no such line/],
    [{ type: "swapHotel", day: 1, name: "Dune Resort" }, /Dune Resort is not a choice/],
    [{ type: "swapHotel", day: 8, name: "Quay Hotel" }, /last day has no hotel/],
    [{ type: "swapActivity", day: 1, slot: 0, name: null }, /cannot be swapped/],
    [{ type: "editDay", day: 30, heading: "Later" }, /no day 30/],
    [{ type: "moveNight", fromStay: 0, toStay: 0 }, /two different stays/],
  ];
  for (const [edit, message] of refusals)
    assert.throws(() => edited(start, edit), { code: "draft_refused", message });
});

test("a draft whose place has left the catalogue can still be edited, and the checker says so", () => {
  const stays = (row) => ![row.name, row.place, row.from, row.to].includes("Highmoor");
  const smaller = Object.fromEntries(
    Object.entries(catalogue).map(([table, rows]) => [table, rows.filter(stays)]),
  );
  const edit = (change) => editDraft({ draft: start, catalogue: smaller, edit: change });
  assert.ok(said(edit(water), /Moor House is not in the catalogue/));
  assert.throws(() => edit({ type: "moveNight", fromStay: 0, toStay: 1 }), /Plan it again/);
});
