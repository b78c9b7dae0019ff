// Each case spoils a good plan in one way, and the rule for it must object.
import assert from "node:assert/strict";
import { test } from "node:test";
import { costPlan } from "../../costing/index.js";
import { NO_CHANGES } from "../../drafting/compose.js";
import { catalogueOf, SMALL_TABLES, smallBrief } from "../../testing/smallDestination.js";
import { at } from "../clock.js";
import { planTrip } from "../plan.js";
import { tripOf } from "../trip.js";
import { checkPlan, RULES } from "./index.js";

const BRIEF = smallBrief({
  endDate: "2031-05-16",
  destinations: ["Portavel", "Lake Orrin", "Highmoor", "Sunder Isle"],
  wishes: { events: [{ kind: "gala" }, { kind: "conference" }], diets: [{ kind: "vegetarian" }] },
});
const goodPlan = planTrip(tripOf(BRIEF, catalogueOf(SMALL_TABLES)));

function judge(spoil) {
  const { brief, tables, plan } = structuredClone({
    brief: BRIEF,
    tables: SMALL_TABLES,
    plan: goodPlan,
  });
  const { days } = plan;
  const priced = costPlan(tripOf(brief, catalogueOf(tables)), days, NO_CHANGES);
  priced.costing.hotelTiers = [];
  const has = (fields) => (slot) =>
    Object.entries(fields).every(([key, value]) => slot[key] === value);
  const dayWith = (fields) => days.find((day) => day.slots.some(has(fields)));
  const slot = (fields) => dayWith(fields).slots.find(has(fields));
  const row = (table, name) => tables[table].find((entry) => entry.name === name);
  const limit = (name, value) => (tables.thresholds = [{ name, value }]);
  spoil({ brief, tables, plan, days, priced, dayWith, slot, row, limit });
  return checkPlan({ trip: tripOf(brief, catalogueOf(tables)), plan, priced }).findings;
}

const FORT = { name: "Harbour Fort" };
const LONG_ROAD = { mode: "road", moving: 300 };

const HARD = [
  ["dates", /not the 12 dates/, ({ days }) => (days[3].date = days[2].date)],
  ["beds", /no bed/, ({ days }) => (days[2].beds = null)],
  ["beds", /not in .*, where the day ends/, ({ days }) => (days[0].overnight = "Sunder Isle")],
  ["coverage", /Atlantis was asked for/, ({ brief }) => brief.destinations.push("Atlantis")],
  ["coverage", /Sunder Isle was not asked for/, ({ brief }) => brief.destinations.pop()],
  ["coverage", /ruled out/, ({ brief }) => (brief.wishes.avoidPlaces = [brief.destinations.pop()])],
  ["realItems", /Moon Palace is not in/, ({ slot }) => (slot(FORT).name = "Moon Palace")],
  [
    "realItems",
    /but the group is in/,
    ({ slot }) => (slot({ name: "Lighthouse" }).place = "Highmoor"),
  ],
  ["links", /no flight from/, ({ tables }) => tables.links.pop()],
  ["links", /does not start where/, ({ days }) => (days[1].from = "Sunder Isle")],
  [
    "gateways",
    /not an international gateway/,
    ({ row }) => (row("places", "Portavel").gateway = null),
  ],
  [
    "gateways",
    /not Sunder Isle/,
    ({ brief, row }) => {
      row("places", "Sunder Isle").gateway = "regional";
      brief.wishes.departurePlace = "Sunder Isle";
    },
  ],
  ["backtracking", /Portavel twice/, ({ row }) => (row("places", "Portavel").hub = false)],
  ["hours", /overlap/, ({ slot }) => (slot(FORT).end += 5 * 60)],
  ["hours", /the limit is 4 hours/, ({ limit }) => limit("maxDayHours", 4)],
  ["hours", /of rest/, ({ days }) => (days[1].slots[0].start = at("03:00"))],
  ["hours", /needs 3¾ hours in all/, ({ slot }) => (slot({ mode: "flight" }).start += 30)],
  ["driving", /needs a break/, ({ slot }) => (slot(LONG_ROAD).breaks = 0)],
  [
    "driving",
    /the limit is 10 hours/,
    ({ slot }) => Object.assign(slot(LONG_ROAD), { moving: 660, breaks: 3 }),
  ],
  ["departureDay", /3 hours before/, ({ slot }) => (slot({ kind: "depart" }).end -= 30)],
  [
    "open",
    /opens only on/,
    ({ row, dayWith }) => {
      dayWith(FORT).date = "2031-05-05";
      row("sights", FORT.name).weekdays = ["Sun"];
    },
  ],
  ["open", /open from 07:00 to 08:00/, ({ row }) => (row("sights", FORT.name).closes = "08:00")],
  [
    "open",
    /shut for the holiday/,
    ({ dayWith }) => (dayWith({ name: "Maritime Museum" }).date = "2031-10-07"),
  ],
  [
    "noRepeats",
    /Harbour Fort comes twice/,
    ({ slot }) => (slot({ name: "Maritime Museum" }).name = FORT.name),
  ],
  [
    "noRepeats",
    /Ropewalk comes twice/,
    ({ slot }) => (slot({ name: "Customs House" }).name = "Ropewalk"),
  ],
  [
    "capacity",
    /has 5 rooms, and 12 are needed/,
    ({ row }) => (row("hotels", "Quay Hotel").rooms = 5),
  ],
  [
    "capacity",
    /holds 20; the group is 24/,
    ({ row }) => (row("venues", "Admiralty Hall").capacity = 20),
  ],
  [
    "capacity",
    /No coach is small enough/,
    ({ row }) => (row("places", "Highmoor").maxCoachSeats = 16),
  ],
  [
    "season",
    /closed season/,
    ({ row }) =>
      Object.assign(row("cruises", "Orrin Star"), { closedFrom: "12-01", closedTo: "06-30" }),
  ],
  ["meals", /dinner twice/, ({ slot }) => (slot({ kind: "arrive" }).meals = ["dinner"])],
  ["meals", /at 16:00/, ({ slot }) => (slot({ kind: "meal" }).start = at("16:00"))],
  [
    "events",
    /team building is not in the program/,
    ({ brief }) => brief.wishes.events.push({ kind: "teamBuilding" }),
  ],
  ["events", /has only 1 day/, ({ brief }) => (brief.wishes.events[1].days = 2)],
  ["events", /not 5 May 2031/, ({ brief }) => (brief.wishes.events[0].date = "2031-05-05")],
  [
    "events",
    /change of city/,
    ({ dayWith }) => (dayWith({ eventKind: "conference" }).from = "Highmoor"),
  ],
  ["needs", /diets are not passed on/, ({ slot }) => (slot({ table: "restaurants" }).diets = [])],
  ["needs", /Ridge Walk is too hard/, ({ brief }) => (brief.wishes.limitedMobility = true)],
  ["price", /do not add up/, ({ priced }) => (priced.totalNet = "1.00")],
  ["price", /does not multiply out/, ({ priced }) => (priced.lines[0].qty += 1)],
  [
    "price",
    /Harbour Fort has no line/,
    ({ priced }) => (priced.lines = priced.lines.filter(({ item }) => item !== FORT.name)),
  ],
  ["price", /charged but not in the program/, ({ slot }) => (slot(FORT).name = "Bell Tower")],
  ["price", /room nights charged/, ({ brief }) => (brief.singles = 10)],
  ["price", /does not count everyone/, ({ brief }) => (brief.pax = 25)],
];

const WARNINGS = [
  ["beds", /brief asks for 5/, ({ brief }) => (brief.hotelTier = 5)],
  ["links", /Confirm that the flight/, ({ tables }) => (tables.links.at(-1).confirmFirst = true)],
  [
    "backtracking",
    /Another order would save/,
    ({ days }) =>
      days
        .slice(0, -1)
        .forEach((day, index) => (day.overnight = ["Highmoor", "Portavel"][index % 2])),
  ],
  ["driving", /5 hours of driving/, ({ limit }) => limit("longDriveHours", 4)],
  ["arrivalDay", /miss the ship/, ({ days }) => (days[0].afloat = true)],
  [
    "departureDay",
    /travel before the flight home/,
    ({ limit }) => limit("lastNightFromAirportMinutes", 20),
  ],
  ["pace", /deserves 9/, ({ row }) => (row("places", "Highmoor").minNights = 9)],
  [
    "pace",
    /no free half-day/,
    ({ days }) =>
      days.forEach((day) => (day.slots = day.slots.filter(({ kind }) => kind !== "free"))),
  ],
  ["capacity", /comfortable for up to 20/, ({ row }) => (row("places", "Highmoor").maxGroup = 20)],
  ["season", /snow.*indoor visits/, ({ row }) => (row("places", "Highmoor").badWeather = ["May"])],
  [
    "season",
    /Founders' Week.*50% surcharge/,
    ({ tables }) => (tables.holidays[0].from = "2031-05-01"),
  ],
  ["price", /over the budget/, ({ brief }) => (brief.wishes.budgetPerPax = "100.00")],
  ["price", /rest on sample rates/, ({ priced }) => (priced.lines[0].sample = true)],
];

const untouched = judge(() => {});

test("the good plan breaks no hard rule", () => {
  assert.deepEqual(
    untouched.filter(({ severity }) => severity === "hard"),
    [],
  );
});

test("all twenty rules are tried", () => {
  const tried = new Set([...HARD, ...WARNINGS].map(([rule]) => rule));
  assert.deepEqual(tried, new Set(Object.keys(RULES)));
  assert.equal(tried.size, 20);
});

for (const [severity, cases] of Object.entries({ hard: HARD, warning: WARNINGS })) {
  for (const [rule, pattern, spoil] of cases) {
    test(`${rule}, ${severity}: ${pattern.source}`, () => {
      const matches = (finding) =>
        finding.rule === rule && finding.severity === severity && pattern.test(finding.message);
      const findings = judge(spoil);
      assert.ok(findings.some(matches), findings.map(({ message }) => message).join("\n"));
      assert.ok(!untouched.some(matches));
    });
  }
}
