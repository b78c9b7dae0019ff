// Seeded random briefs over a catalogue, for the plans eval and benchmark.
import fc from "fast-check";
import { addDays, tourEnd } from "../core/days.js";
import { MAX_PAX, MIN_PAX } from "../core/limits.js";
import { HOTEL_TIERS } from "../core/schemas/fields.js";
import { DIETS, GUIDE_LANGUAGES, INTERESTS, PACES, PROGRAM_TYPES } from "../core/schemas/wishes.js";

const FIRST_START = "2028-01-01";
const MOST_PLACES = 8;
const MOST_DAYS = 21;
const DRAWS_FOR_EACH_BRIEF = 128;

/** Evenly spread choices from a list of random whole numbers. */
export function diceFrom(draws) {
  const between = (low, high) => low + (draws.pop() % (high - low + 1));
  const oneOf = (items) => items[between(0, items.length - 1)];
  const someOf = (items, count) => {
    const left = [...items];
    return Array.from({ length: count }, () => left.splice(between(0, left.length - 1), 1)[0]);
  };
  const maybe = (pct, make) => (between(1, 100) <= pct ? make() : undefined);
  return { between, oneOf, someOf, maybe };
}

/** Only events that a tour of this length has the days for. */
function randomEvents({ oneOf, maybe }, days) {
  const meetingDays = oneOf([0.5, 0.5, 1, 2]);
  const conference =
    days >= meetingDays + 2.5 && maybe(50, () => ({ kind: "conference", days: meetingDays }));
  const teamBuilding =
    days >= (conference ? meetingDays + 3.5 : 3) && maybe(40, () => ({ kind: "teamBuilding" }));
  return [days >= 2 && maybe(70, () => ({ kind: "gala" })), conference, teamBuilding].filter(
    Boolean,
  );
}

function randomWishes(dice, { places, destinations, days, hotelTier }) {
  const { between, oneOf, someOf, maybe } = dice;
  const gateways = places.filter((place) => place.gateway === "international").map((p) => p.name);
  const others = places.map(({ name }) => name).filter((name) => !destinations.includes(name));
  return {
    programType: maybe(50, () => oneOf(PROGRAM_TYPES)),
    budgetPerPax: maybe(30, () => `${days * between(20, 50) * hotelTier}.00`),
    events: maybe(45, () => randomEvents(dice, days)),
    diets: maybe(30, () => someOf(DIETS, between(1, 2)).map((kind) => ({ kind }))),
    limitedMobility: maybe(15, () => true),
    pace: maybe(30, () => oneOf(PACES)),
    interests: maybe(40, () => someOf(INTERESTS, between(1, 3))),
    stays: maybe(15, () => [{ place: oneOf(destinations), nights: between(1, 3) }]),
    arrivalPlace: maybe(15, () => oneOf(gateways)),
    departurePlace: maybe(15, () => oneOf(gateways)),
    avoidPlaces: maybe(10, () => [oneOf(others)]),
    guideLanguage: maybe(20, () => oneOf(GUIDE_LANGUAGES)),
  };
}

/** Half of them have wishes. */
export function randomBriefs({ places }, count, seed) {
  const length = { minLength: DRAWS_FOR_EACH_BRIEF, maxLength: DRAWS_FOR_EACH_BRIEF };
  return fc.sample(fc.noBias(fc.array(fc.nat(), length)), { numRuns: count, seed }).map((draws) => {
    const dice = diceFrom([...draws]);
    const { between, oneOf, someOf, maybe } = dice;
    const [pax, days] = [between(MIN_PAX, MAX_PAX), between(1, MOST_DAYS)];
    const startDate = addDays(FIRST_START, between(0, 365));
    const destinations = someOf(places, between(1, MOST_PLACES)).map(({ name }) => name);
    const hotelTier = oneOf(HOTEL_TIERS);
    const brief = {
      pax,
      startDate,
      endDate: tourEnd(startDate, days),
      destinations,
      hotelTier,
      freePlaces: maybe(30, () => between(1, Math.ceil(pax / 20))),
      singles: maybe(40, () => between(1, Math.ceil(pax / 5))),
      wishes: maybe(50, () => randomWishes(dice, { places, destinations, days, hotelTier })),
    };
    return JSON.parse(JSON.stringify(brief));
  });
}
