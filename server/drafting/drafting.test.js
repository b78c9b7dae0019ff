import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, tourEnd } from "../../core/days.js";
import {
  catalogueOf,
  SMALL_TABLES,
  smallBrief,
  smallCatalogue,
} from "../testing/smallDestination.js";
import { blankDraft, DraftRefusal, planDraft, priceDraft } from "./index.js";

const draftFor = (changes, catalogue = smallCatalogue) =>
  priceDraft({ draft: planDraft({ brief: smallBrief(changes), catalogue }), catalogue });
const lasting = (days) => ({ endDate: tourEnd("2031-05-05", days) });
const hardFindings = (draft) => draft.findings.filter(({ severity }) => severity === "hard");
const wish = (draft, pattern) => draft.wishes.find(({ label }) => pattern.test(label));
const slots = (draft) => draft.plan.days.flatMap((day) => day.slots);

test("plans a whole tour in a second destination", () => {
  const draft = draftFor({
    destinations: ["Portavel", "Lake Orrin", "Highmoor", "Sunder Isle"],
    ...lasting(11),
  });
  assert.deepEqual(hardFindings(draft), []);
  assert.deepEqual(draft.omitted, []);
  assert.equal(draft.days.length, 11);
  assert.deepEqual(
    new Set(draft.route.map(({ place }) => place)),
    new Set(["Portavel", "Lake Orrin", "Highmoor", "Sunder Isle"]),
  );
  assert.equal(draft.days.at(-1).overnight, null);
  assert.equal(draft.lines.filter(({ kind }) => kind === "flight").length, 2);
  assert.equal(draft.lines.at(-1).kind, "flight");
  assert.ok(draft.days.some(({ hotel }) => hotel?.startsWith("Orrin Star")));
});

test("the same brief gives the same draft, also after a trip through JSON", () => {
  const stored = JSON.parse(
    JSON.stringify(planDraft({ brief: smallBrief(), catalogue: smallCatalogue })),
  );
  const again = priceDraft({ draft: stored, catalogue: structuredClone(smallCatalogue) });
  assert.equal(JSON.stringify(again), JSON.stringify(draftFor()));
});

test("places are found by alias and without accents, and unknown ones go to ops by name", () => {
  const draft = draftFor({ destinations: ["old port", "PORTÁVEL", "Atlantis"], ...lasting(3) });
  assert.deepEqual(
    draft.route.map(({ place }) => place),
    ["Portavel"],
  );
  assert.deepEqual(
    draft.omitted.map(({ place }) => place),
    ["Atlantis"],
  );
  assert.ok(draft.findings.some(({ message }) => message.includes('"Atlantis"')));
});

test("refuses a brief with no known place, and one longer than 60 days", () => {
  assert.throws(() => draftFor({ destinations: ["Atlantis"] }), {
    name: "DraftRefusal",
    message: /Atlantis/,
  });
  assert.throws(() => draftFor(lasting(61)), DraftRefusal);
  assert.equal(draftFor(lasting(60)).days.length, 60);
});

test("a tight brief is planned with warnings before a place is dropped", () => {
  const draft = draftFor(lasting(3));
  assert.deepEqual(draft.omitted, []);
  assert.deepEqual(hardFindings(draft), []);
  assert.ok(draft.findings.some(({ rule }) => ["arrivalDay", "departureDay"].includes(rule)));
});

test("an omission says how many days are needed, and that many are enough", () => {
  const destinations = ["Lake Orrin", "Highmoor", "Sunder Isle"];
  const [{ reason }] = draftFor({ destinations, ...lasting(2) }).omitted;
  const needed = Number(reason.match(/need (\d+) days, and the brief has 2 days/)[1]);
  assert.deepEqual(draftFor({ destinations, ...lasting(needed) }).omitted, []);
  assert.notDeepEqual(draftFor({ destinations, ...lasting(needed - 1) }).omitted, []);
});

test("a large group is split between hotels and flights, and left out only where it has no beds", () => {
  const split = draftFor({ pax: 70, destinations: ["Highmoor", "Sunder Isle"], ...lasting(8) });
  assert.deepEqual(hardFindings(split), []);
  assert.ok(
    split.notes.includes(
      "In Highmoor the group is split between Moor House (20 rooms) and Heather Inn (15 rooms).",
    ),
  );
  assert.ok(split.notes.some((note) => note.includes("travels on 2 flights")));

  const [omitted] = draftFor({ pax: 100, destinations: ["Highmoor"], ...lasting(2) }).omitted;
  assert.match(omitted.reason, /needs 50 rooms, and our hotels there have 40/);
});

test("events get their length, date and a venue that fits", () => {
  const events = [
    { kind: "gala" },
    { kind: "conference", days: 1.5, date: "2031-05-06" },
    { kind: "teamBuilding" },
  ];
  const draft = draftFor({ wishes: { events }, ...lasting(8) });
  const held = draft.plan.days.flatMap((day) =>
    day.slots.filter(({ kind }) => kind === "event").map((slot) => [day.date, slot.venueKind]),
  );
  assert.deepEqual(hardFindings(draft), []);
  assert.deepEqual(
    held.filter(([, kind]) => /conference/i.test(kind)),
    [
      ["2031-05-06", "conference"],
      ["2031-05-07", "halfDayConference"],
    ],
  );
  assert.deepEqual(held.at(-1), ["2031-05-11", "gala"]);
  assert.equal(wish(draft, /team building/).status, "met");
});

test("an event that no venue holds is a hard finding with the numbers", () => {
  const draft = draftFor({
    pax: 160,
    destinations: ["Portavel"],
    wishes: { events: [{ kind: "gala" }] },
  });
  assert.match(hardFindings(draft)[0].message, /no venue holds 160 guests/);
  assert.equal(wish(draft, /Gala/).status, "notIncluded");
});

test("wishes for nights, mobility and diet shape the plan", () => {
  const wishes = {
    stays: [{ place: "Highmoor", nights: 3 }],
    limitedMobility: true,
    diets: [{ kind: "vegetarian" }],
    other: ["A brass band"],
  };
  const draft = draftFor({ wishes });
  assert.equal(draft.route.find(({ place }) => place === "Highmoor").nights, 3);
  assert.ok(!slots(draft).some(({ name }) => ["Ridge Walk", "Bell Tower"].includes(name)));
  assert.equal(wish(draft, /Vegetarian/).status, "met");
  assert.equal(wish(draft, /brass band/).status, "notIncluded");
});

test("a budget is met with the fewest swaps, keeping the tier and the events", () => {
  const brief = (budgetPerPax) => ({
    destinations: ["Portavel"],
    ...lasting(5),
    wishes: { events: [{ kind: "gala" }], budgetPerPax },
  });
  const full = Number(draftFor(brief()).costing.pricePerGuest);
  const near = draftFor(brief((full - 25).toFixed(2)));
  assert.deepEqual(near.plan.budget.swaps, ["Tram Stop Hotel in place of Quay Hotel"]);
  assert.equal(wish(near, /Budget/).status, "met");

  const far = draftFor(brief("100.00"));
  assert.equal(Number(far.costing.pricePerGuest), full);
  assert.equal(wish(far, /Gala/).status, "met");
  assert.match(
    wish(far, /Budget/).note,
    new RegExp(`\\$${(full - 100).toFixed(2)} over.*At 3 stars`),
  );
});

test("a missing rate is on request and blocks approval", () => {
  const hotels = SMALL_TABLES.hotels.map((hotel) => ({ ...hotel, validTo: "2031-05-05" }));
  const draft = draftFor(
    { destinations: ["Portavel"], ...lasting(3) },
    catalogueOf({ ...SMALL_TABLES, hotels }),
  );
  assert.deepEqual(
    draft.lines.filter(({ kind }) => kind === "hotel").map(({ unit }) => unit),
    ["70.00", null],
  );
  assert.equal(draft.findings[0].blocks, true);
  assert.deepEqual(draft.costing.groupSizes, []);
});

test("a blank draft has its dates, and cannot be approved as it is", () => {
  const draft = blankDraft({
    brief: smallBrief({ destinations: ["Atlantis"], ...lasting(2) }),
    catalogue: catalogueOf({}),
  });
  assert.deepEqual(
    draft.days.map(({ date, overnight }) => [date, overnight]),
    [
      ["2031-05-05", "Atlantis"],
      ["2031-05-06", null],
    ],
  );
  assert.equal(draft.findings.filter(({ blocks }) => blocks).length, 3);
});

test("any brief gives a plan that breaks no hard rule and repeats no sentence", () => {
  const briefs = fc.record({
    pax: fc.integer({ min: 10, max: 200 }),
    offset: fc.nat(365),
    days: fc.integer({ min: 1, max: 25 }),
    destinations: fc.subarray(
      SMALL_TABLES.places.map(({ name }) => name),
      { minLength: 1 },
    ),
    hotelTier: fc.constantFrom(3, 4, 5),
  });
  const holds = ({ offset, days, ...brief }) => {
    const startDate = addDays("2031-01-01", offset);
    const draft = draftFor({ ...brief, startDate, endDate: tourEnd(startDate, days) });
    const sentences = draft.days.flatMap((day) => day.items);
    assert.deepEqual(hardFindings(draft), []);
    assert.equal(new Set(sentences).size, sentences.length);
  };
  fc.assert(fc.property(briefs, holds), { seed: 5, numRuns: 120 });
});

test("on a short tour, events take the first and last days before a place does", () => {
  const events = [{ kind: "conference" }, { kind: "teamBuilding" }];
  const overnight = draftFor({
    destinations: ["Portavel", "Lake Orrin"],
    wishes: { events },
    ...lasting(2),
  });
  assert.deepEqual(hardFindings(overnight), []);
  assert.deepEqual(
    overnight.omitted.map(({ place }) => place),
    ["Lake Orrin"],
  );
  assert.deepEqual(
    hardFindings(draftFor({ wishes: { events: events.slice(0, 1) }, ...lasting(1) })),
    [],
  );
});
