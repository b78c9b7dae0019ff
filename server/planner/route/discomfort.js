// What a route costs its travellers, in points. A point is about a minute on a coach.
import { HOUR } from "../clock.js";

export const POINTS = {
  omittedPlace: 10_000,
  missedEvent: 40_000,
  movedEvent: 15_000,
  hotelChange: 40,
  returnToHub: 110,
  unrequestedStop: 200,
  skippedRegion: 400,
  againstDirection: 30,
  earlyGala: 200,
  unseenPlace: 350,
};
const NIGHT_SHORT = 110;
const NIGHT_BELOW_MINIMUM = 260;
const NIGHT_AGAINST_WISH = 1500;
const SPARE_NIGHT = 60;
const MISSED_CRUISE = 450;
const FULL_DAY = 9 * HOUR;
const PACE_NIGHTS = { relaxed: 0.5, standard: 0, packed: -0.25 };

const over = (value, limit) => Math.max(0, value - limit);

/** Whether a day's travel leaves no time to see the place where it ends. */
export const arrivesLate = (travel, first) => travel.load > (first ? 3 : 6) * HOUR;

export function travelPoints(trip, travel, { first, last }) {
  const points = travel.effort + over(travel.load, FULL_DAY);
  if (first) return points + 1.2 * over(travel.load, 2 * HOUR) + 250 * travel.flights;
  if (!last) return points;
  const tooFar = over(travel.load, trip.limits.lastNightFromAirportMinutes);
  return points + (tooFar > 0 ? 260 + 1.2 * tooFar : 0) + 350 * travel.flights;
}

/** For seeing a place without sleeping there. */
export function visitPoints(trip, place, { dayTrip }) {
  const wished = trip.nightsWishedAt(place);
  if (wished === 0) return 0;
  return (
    (dayTrip ? 130 : 300) * place.usualNights +
    NIGHT_BELOW_MINIMUM * place.minNights +
    NIGHT_AGAINST_WISH * (wished ?? 0) +
    (place.cruises.length > 0 ? MISSED_CRUISE : 0)
  );
}

/** `busy` counts the days that go to day trips and events. `again` is any stay but the main one. */
export function stayPoints(trip, { place, nights, busy, late, first, again }) {
  const own = nights - busy;
  if (again && !trip.wanted.includes(place)) {
    return POINTS.unrequestedStop + 1.5 * SPARE_NIGHT * (own - 1);
  }
  // Each spare night costs a little more than the last, so they spread over the longer stays.
  const appeal = place.usualNights ** 2 * (place.scene === "beach" ? 1 : 0.5);
  const sparePoints = (spare) => SPARE_NIGHT * (spare - appeal * Math.log1p(spare / appeal));
  const wished = trip.nightsWishedAt(place);
  if (again) return POINTS.returnToHub + sparePoints(own) + (wished ? 2 * SPARE_NIGHT * own : 0);
  if (wished !== undefined) return NIGHT_AGAINST_WISH * Math.abs(nights - wished);

  const usual = place.usualNights + PACE_NIGHTS[trip.wishes.pace ?? "standard"];
  const felt = own - (late ? 0.5 : 0);
  const short = over(usual, felt);
  const noBoarding = place.cruises.length > 0 && own === 1 && (late || first);
  return (
    POINTS.hotelChange +
    NIGHT_SHORT * short * (1 + 0.35 * short) +
    NIGHT_BELOW_MINIMUM * over(place.minNights, nights) +
    sparePoints(over(felt, usual)) +
    (noBoarding ? MISSED_CRUISE : 0)
  );
}

/** A guess at what the places still to be seen will cost, to compare unfinished routes. */
export function pointsAhead({ places, usualNights }, nightsLeft) {
  const crowdedOut = over(places, 1.5 * nightsLeft + 1);
  return (
    places * 4 * HOUR +
    1.6 * NIGHT_SHORT * over(usualNights, nightsLeft) +
    400 * over(places, nightsLeft) +
    POINTS.omittedPlace * crowdedOut
  );
}
