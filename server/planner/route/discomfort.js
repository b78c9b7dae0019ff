// What a route costs its travellers, in points. A point is about a minute on a coach.
import { HOUR } from "../clock.js";

export const POINTS = {
  omittedPlace: 10_000,
  omittedHighlight: 1500,
  missedEvent: 40_000,
  movedEvent: 15_000,
  hotelChange: 40,
  returnToHub: 30,
  unrequestedStop: 300,
  turningBack: 2000,
  againstDirection: 250,
  earlyGala: 200,
  hurriedPlace: 350,
  /** To sleep in a place and see nothing of it is worse than to say that it does not fit. */
  unseenPlace: 11_000,
};
const NIGHT_SHORT = 110;
const NIGHT_BELOW_MINIMUM = 260;
const NIGHT_AGAINST_WISH = 1500;
const SPARE_NIGHT = 60;
const MISSED_CRUISE = 450;
const FIRST_NIGHT_AWAY = 280;
const FIRST_DAY_FLIGHT = 100;
const LAST_NIGHT_AWAY = 260;
const LAST_DAY_FLIGHT = 350;
const CHANGE_OF_PLANES = 250;
const FULL_DAY = 9 * HOUR;
const PACE_NIGHTS = { relaxed: 0.5, standard: 0, packed: -0.25 };

const over = (value, limit) => Math.max(0, value - limit);

/** Whether a day's travel leaves no time to see the place where it ends. */
export const arrivesLate = (travel, first) => travel.load > (first ? 3 : 6) * HOUR;

/** Whether a day's travel leaves no morning for the place where it starts. */
export function leavesEarly(trip, travel, { from, via, to }) {
  const boards = to.cruises.length > 0 && !arrivesLate(travel, false);
  return (
    via !== null || boards || travel.load + trip.journeys.visitAt(from) > travel.longest - HOUR
  );
}

/** No operator sells two such days in a row, so a route never has them. */
export const isGruelling = (travel) => travel.load > FULL_DAY;

export function travelPoints(trip, travel, { from, first, last }) {
  const points =
    travel.effort + over(travel.load, FULL_DAY) + CHANGE_OF_PLANES * over(travel.flights, 1);
  const tooFar = over(travel.load, trip.limits.lastNightFromAirportMinutes);
  if (tooFar === 0 || !(first || last)) return points;
  if (last) return points + 1.2 * tooFar + LAST_NIGHT_AWAY + LAST_DAY_FLIGHT * travel.flights;
  const passesBy = trip.wanted.includes(from) ? FIRST_NIGHT_AWAY : 0;
  const jetLagged = 2 * over(travel.load, 5 * HOUR);
  return points + 1.2 * tooFar + jetLagged + passesBy + FIRST_DAY_FLIGHT * travel.flights;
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
  // Moving a large group and its luggage takes half a day.
  const crowd = Math.min(300, 3 * over(trip.group.pax, trip.limits.largeGroupPax));
  const moving = POINTS.hotelChange + crowd;
  if (again && !trip.wanted.includes(place)) {
    return POINTS.unrequestedStop + crowd + 1.5 * SPARE_NIGHT * (own - 1);
  }
  // Each spare night costs a little more than the last, so they spread over the longer stays.
  const appeal = place.usualNights * (place.hub || place.scene === "beach" ? 2.5 : 1.3);
  const sparePoints = (spare) => SPARE_NIGHT * (spare - appeal * Math.log1p(spare / appeal));
  const wished = trip.nightsWishedAt(place);
  if (again)
    return POINTS.returnToHub + crowd + sparePoints(own) + (wished ? 2 * SPARE_NIGHT * own : 0);
  if (wished !== undefined) return NIGHT_AGAINST_WISH * Math.abs(nights - wished);

  const usual = place.usualNights + PACE_NIGHTS[trip.wishes.pace ?? "standard"];
  const felt = own - (late ? 0.5 : 0) - (first ? 0.4 : 0);
  const short = over(usual, felt);
  const noBoarding = place.cruises.length > 0 && own === 1 && (late || first);
  return (
    moving +
    NIGHT_SHORT * (place.hub ? 1.2 : 1) * short * (1 + 0.35 * short) +
    NIGHT_BELOW_MINIMUM * over(place.minNights, nights) +
    sparePoints(over(felt, usual)) +
    (noBoarding ? MISSED_CRUISE : 0)
  );
}

/** A guess at what the places still to be seen will cost, to compare unfinished routes. */
export function pointsAhead({ places, usualNights, travel }, nightsLeft) {
  const crowdedOut = over(places, nightsLeft + 1);
  return (
    travel +
    1.6 * NIGHT_SHORT * over(usualNights, nightsLeft) +
    0.5 * SPARE_NIGHT * over(nightsLeft, usualNights) +
    400 * over(places, nightsLeft) +
    POINTS.omittedPlace * crowdedOut
  );
}
