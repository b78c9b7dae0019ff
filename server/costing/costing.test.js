import assert from "node:assert/strict";
import { test } from "node:test";
import { priceBooking, sellingPrice } from "../../core/prices.js";
import { NO_CHANGES } from "../drafting/compose.js";
import { atlasOf } from "../planner/atlas.js";
import { coachesFor, groupOf } from "../planner/group.js";
import { tripOf } from "../planner/trip.js";
import {
  catalogueOf,
  SMALL_TABLES,
  smallBrief,
  smallCatalogue,
} from "../testing/smallDestination.js";
import { costPlan } from "./index.js";

const [CITY, BAY] = ["Portavel", "Lake Orrin"];
const restaurants = SMALL_TABLES.restaurants.map((restaurant) => ({
  ...restaurant,
  rate: "12.00",
}));

const leg = (mode, from, to, moving) => ({ kind: "travel", mode, from, to, moving, meals: [] });
const visit = (name) => ({ kind: "visit", place: CITY, name, meals: [] });
const meal = (which, name) => ({
  kind: "meal",
  place: CITY,
  table: "restaurants",
  name,
  meals: [which],
});
const aboard = (...meals) => ({ kind: "cruise", place: BAY, meals, excursions: [] });
const hotel = { table: "hotels", names: ["Quay Hotel"] };
const transfer = leg("transfer", CITY, CITY, 30);

/** Two nights in the city, either side of one afloat, with four meals ashore and two tickets. */
const PROGRAM = [
  [
    CITY,
    hotel,
    [
      transfer,
      meal("lunch", "The Net Loft"),
      visit("Harbour Fort"),
      meal("dinner", "Customs House"),
    ],
  ],
  [
    BAY,
    { table: "cruises", names: ["Orrin Star"] },
    [leg("road", CITY, BAY, 150), aboard("lunch", "dinner")],
  ],
  [
    CITY,
    hotel,
    [aboard("breakfast", "lunch"), leg("road", BAY, CITY, 150), meal("dinner", "Ropewalk")],
  ],
  [
    null,
    null,
    [visit("Bell Tower"), visit("Fish Market"), meal("lunch", "Pilot's Table"), transfer],
  ],
];

function cost(changes, { tables, program = PROGRAM } = {}) {
  const brief = smallBrief({
    endDate: "2031-05-08",
    pax: 25,
    freePlaces: 1,
    singles: 1,
    ...changes,
  });
  const trip = tripOf(brief, catalogueOf({ ...SMALL_TABLES, restaurants, ...tables }));
  const days = program.map(([overnight, beds, slots], index) => {
    const where = { to: overnight ?? CITY, overnight, afloat: overnight === BAY };
    return { index, date: trip.dates[index], ...where, beds, slots };
  });
  return costPlan(trip, days, NO_CHANGES);
}
const linesOf = ({ lines }, kind) =>
  lines.filter((line) => line.kind === kind).map(({ qty, unit }) => [qty, unit]);

test("the worked example: 24 paying and a free leader, two nights in town and one afloat", () => {
  const priced = cost();
  assert.deepEqual(
    Object.fromEntries(priced.costing.byKind.map(({ kind, total }) => [kind, total])),
    {
      hotel: "1820.00",
      cruise: "3330.00",
      meal: "1200.00",
      activity: "250.00",
      transport: "570.00",
      guide: "220.00",
    },
  );
  assert.equal(priced.lines[0].detail, "13 rooms × 2 nights");
  assert.deepEqual(linesOf(priced, "cruise"), [
    [12, "260.00"],
    [1, "210.00"],
  ]);
  assert.deepEqual(priced.costing.coaches, { seats: 35, count: 1 });
  assert.equal(priced.totalNet, "7390.00");
  assert.equal(priced.costing.pricePerGuest, "307.92");
  assert.equal(priced.costing.singleSupplement, "150.00");
  assert.equal(priceBooking(priced.totalNet, 0).depositDue, "2217.00");
  assert.equal(sellingPrice(priced.totalNet, 15), "8498.50");
});

test("an odd guest gets a whole room, and paying singles are taken out of the twin price", () => {
  assert.deepEqual([groupOf({ pax: 25 }).rooms, groupOf({ pax: 24, singles: 3 }).singles], [13, 4]);
  const [shared, withSingles] = [cost().costing, cost({ singles: 5 }).costing];
  assert.equal(withSingles.twinSharePrice, shared.twinSharePrice);
  assert.equal(withSingles.pricePerGuest, "332.92");
});

test("coaches go by luggage, each has a guide, and three bring a coordinator", () => {
  const fleets = [18, 19, 26, 36, 71].map((pax) => coachesFor(atlasOf(smallCatalogue), pax));
  assert.deepEqual(
    fleets.map(({ count, seats }) => `${count}×${seats}`),
    ["1×29", "1×35", "1×45", "2×29", "3×35"],
  );
  assert.deepEqual(linesOf(cost({ pax: 71 }), "guide"), [
    [12, "45.00"],
    [4, "60.00"],
    [3, "40.00"],
  ]);
});

test("each night is at its own season's rate, and a dated rate wins over an open one", () => {
  const intoSummer = cost({ startDate: "2031-06-30", endDate: "2031-07-03" });
  assert.deepEqual(linesOf(intoSummer, "hotel"), [
    [13, "70.00"],
    [13, "84.00"],
  ]);
  assert.equal(intoSummer.costing.singleSupplement, "157.00");

  const hotels = [
    ...SMALL_TABLES.hotels,
    { ...SMALL_TABLES.hotels[0], rate: "77.00", validFrom: "2031-05-07" },
  ];
  assert.deepEqual(linesOf(cost({}, { tables: { hotels } }), "hotel"), [
    [13, "70.00"],
    [13, "77.00"],
  ]);
});

test("an event has its fixed cost once and charges the guaranteed minimum", () => {
  const event = (eventKind, name) => ({
    kind: "event",
    place: CITY,
    eventKind,
    venueKind: eventKind,
    name,
    length: 1,
    meals: [],
  });
  const program = [
    [null, null, [event("conference", "The Exchange"), event("gala", "Admiralty Hall")]],
  ];
  assert.deepEqual(linesOf(cost({ pax: 12 }, { program }), "event"), [
    [20, "40.00"],
    [12, "60.00"],
    [1, "6000.00"],
  ]);
});

test("the margin counts only the lines whose cost is known", () => {
  const { margin, lines } = cost();
  assert.deepEqual(margin, {
    cost: "1795.62",
    amount: "274.38",
    pct: 13.26,
    linesWithoutCost: lines.length - 3,
  });
});
