// An invented country of four places, for testing the planner away from the shipped data.
import { CATALOGUE_TABLES } from "../../core/schemas/catalogueTables.js";

const EMPTY = { list: [], yesNo: false };

/** A catalogue from rows that give only the columns that matter. */
export const catalogueOf = (tables) =>
  Object.fromEntries(
    Object.entries(CATALOGUE_TABLES).map(([table, { columns }]) => {
      const blank = Object.fromEntries(columns.map(({ key, type }) => [key, EMPTY[type] ?? null]));
      return [table, (tables[table] ?? []).map((row) => ({ ...blank, ...row }))];
    }),
  );

const place = (name, region, position, more) => ({
  name,
  region,
  position,
  scene: "city",
  minNights: 1,
  usualNights: 2,
  leisure: [`stroll around ${name}`],
  ...more,
});

const sight = (at, name, hours, more) => ({
  place: at,
  name,
  text: `See the ${name}.`,
  rank: 1,
  hours,
  basis: "person",
  rate: "5.00",
  cost: "4.00",
  ...more,
});

const hotel = (at, name, tier, rooms, rate, more) => ({
  place: at,
  name,
  tier,
  rooms,
  rate,
  mealRate: "15.00",
  ...more,
});

const restaurants = (at, ...names) =>
  names.map((name, index) => ({
    place: at,
    name,
    tier: 4,
    meals: ["lunch", "dinner"],
    diets: ["vegetarian"],
    capacity: 120,
    rate: `${14 - index}.00`,
  }));

const venue = (name, kind, rate, more) => ({
  place: "Portavel",
  name,
  kind,
  tier: 4,
  capacity: 150,
  rate,
  ...more,
});

const coach = (seats, capacity, rates) =>
  ["transfer", "day", "intercity", "longDistance"].map((service, index) => ({
    seats,
    capacity,
    service,
    rate: rates[index],
  }));

const port = { airport: ["PVL"], airportMinutes: 30, gateway: "international", hub: true };

export const SMALL_TABLES = {
  places: [
    place("Portavel", "Mainland", 1, {
      ...port,
      localName: "Portável",
      aliases: ["Old Port"],
      localGuides: true,
    }),
    place("Lake Orrin", "Mainland", 2, { minNights: 0, usualNights: 1, scene: "karst" }),
    place("Highmoor", "Mainland", 3, { badWeather: ["Jan"], weatherNote: "snow", maxGroup: 40 }),
    place("Sunder Isle", "Islands", 4, {
      airport: ["SUN"],
      airportMinutes: 20,
      minNights: 2,
      scene: "beach",
    }),
  ],
  links: [
    { from: "Portavel", to: "Lake Orrin", mode: "road", hours: 2, dayTripHours: 2 },
    { from: "Portavel", to: "Highmoor", mode: "road", hours: 5 },
    { from: "Lake Orrin", to: "Highmoor", mode: "road", hours: 3.5 },
    { from: "Portavel", to: "Sunder Isle", mode: "flight", hours: 1, capacity: 60, rate: "80.00" },
  ],
  sights: [
    sight("Portavel", "Harbour Fort", 2),
    sight("Portavel", "Maritime Museum", 1.5, {
      weekdays: ["Tue", "Wed", "Thu", "Fri", "Sat", "Sun"],
      indoor: true,
      closedOnHolidays: true,
    }),
    sight("Portavel", "Bell Tower", 1, { strenuous: true, rank: 2 }),
    sight("Portavel", "Fish Market", 1, {
      closes: "11:00",
      rank: 2,
      rate: "0.00",
      interests: ["food"],
    }),
    sight("Portavel", "Salt Works", 2, { rank: 3, closedFrom: "11-01", closedTo: "02-28" }),
    sight("Lake Orrin", "Lake Steamer", 3, { cruise: "instead" }),
    sight("Lake Orrin", "Island Chapel", 1, { cruise: "aboard", rate: "0.00" }),
    sight("Highmoor", "Ridge Walk", 3, { strenuous: true }),
    sight("Highmoor", "Wool Mill", 2, { indoor: true }),
    sight("Sunder Isle", "Lighthouse", 2),
  ],
  restaurants: [
    ...restaurants(
      "Portavel",
      "The Net Loft",
      "Customs House",
      "Pilot's Table",
      "Ropewalk",
      "Dock Canteen",
    ),
    ...restaurants("Lake Orrin", "The Boathouse"),
    ...restaurants("Highmoor", "Drover's Inn", "The Fold"),
    ...restaurants("Sunder Isle", "Tide Pool"),
  ],
  venues: [
    venue("Admiralty Hall", "gala", "60.00", { fixedRate: "6000.00" }),
    venue("The Exchange", "conference", "40.00", { minGuests: 20 }),
    venue("The Exchange", "halfDayConference", "25.00"),
    venue("Regatta", "teamBuilding", "30.00"),
  ],
  hotels: [
    hotel("Portavel", "Quay Hotel", 4, 110, "70.00", { cost: "61.37" }),
    hotel("Portavel", "Tram Stop Hotel", 4, 80, "55.00"),
    hotel("Portavel", "Sailors' Rest", 3, 110, "40.00"),
    hotel("Lake Orrin", "Shore Lodge", 4, 110, "60.00"),
    hotel("Highmoor", "Moor House", 3, 20, "45.00"),
    hotel("Highmoor", "Heather Inn", 3, 20, "42.00"),
    hotel("Sunder Isle", "Dune Resort", 4, 110, "90.00", { singleRate: "75.00" }),
  ],
  cruises: [
    {
      place: "Lake Orrin",
      name: "Orrin Star",
      tier: 4,
      rooms: 20,
      ships: 2,
      boards: "12:00",
      lands: "10:30",
      rate: "260.00",
      singleRate: "210.00",
    },
  ],
  coaches: [
    ...coach(29, 18, ["45.00", "110.00", "135.00", "190.00"]),
    ...coach(35, 25, ["50.00", "130.00", "155.00", "220.00"]),
    ...coach(45, 35, ["65.00", "160.00", "190.00", "260.00"]),
  ],
  guides: [
    { service: "day", language: "en", rate: "45.00" },
    { service: "overnight", rate: "40.00" },
    { service: "coordinator", rate: "60.00" },
  ],
  seasons: [{ name: "Summer", from: "07-01", to: "08-31", surchargePct: 20, appliesTo: ["hotel"] }],
  holidays: [
    {
      name: "Founders' Week",
      from: "2031-10-06",
      to: "2031-10-12",
      shutFrom: "2031-10-06",
      shutTo: "2031-10-12",
      surchargePct: 50,
      appliesTo: ["hotel"],
    },
  ],
};

export const smallCatalogue = catalogueOf(SMALL_TABLES);

/** 5 May 2031 is a Monday. */
export const smallBrief = (changes) => ({
  pax: 24,
  startDate: "2031-05-05",
  endDate: "2031-05-11",
  destinations: ["Portavel", "Lake Orrin", "Highmoor"],
  hotelTier: 4,
  ...changes,
});
