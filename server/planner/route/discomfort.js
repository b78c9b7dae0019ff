// What a route costs its travellers, in points. A point is about a minute on a coach.
import { HOUR, minutesOf } from "../clock.js";
import { sum } from "../lists.js";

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
  missedCruise: 450,
  /** To sleep in a place and see nothing of it is worse than to say that it does not fit. */
  unseenPlace: 11_000,
};
const NIGHT_SHORT = 110;
const NIGHT_BELOW_MINIMUM = 260;
const NIGHT_AGAINST_WISH = 1500;
const SPARE_NIGHT = 60;
const EMPTY_DAY = 100;
const GRUELLING_DAY = 350;
const FIRST_NIGHT_AWAY = 280;
const FIRST_DAY_FLIGHT = 100;
const LAST_NIGHT_AWAY = 260;
const LAST_DAY_FLIGHT = 350;
const CHANGE_OF_PLANES = 250;
const FULL_DAY = 9 * HOUR;
const SIGHTSEEING_HOURS_A_DAY = 4;
const PACE_NIGHTS = { relaxed: 0.5, standard: 0, packed: -0.25 };

const over = (value, limit) => Math.max(0, value - limit);

/**
 * Whether a day's travel, after `morning` minutes of visits, leaves no time to see the place where
 * it ends. One that is seen from a ship must be reached by midday, so never straight after landing.
 */
export function arrivesLate(travel, { to, first }, morning = 0) {
  const [usual, afterLanding] = to.cruises.length > 0 ? [4.75, 0] : [6, 3];
  return morning + travel.load > (first ? afterLanding : usual) * HOUR;
}

/** Whether a day's travel leaves no morning for the place where it starts. */
export function leavesEarly(trip, travel, { from, via, to }) {
  const boards = to.cruises.length > 0 && !arrivesLate(travel, { to });
  return (
    via !== null || boards || travel.load + trip.journeys.visitAt(from) > travel.longest - HOUR
  );
}

/** No operator sells two such days in a row, so a route never has them. */
export const isGruelling = (travel) => travel.load > FULL_DAY;

export function travelPoints(trip, travel, { from, first, last }) {
  const points =
    travel.effort +
    (isGruelling(travel) ? GRUELLING_DAY + 2 * over(travel.load, FULL_DAY) : 0) +
    4 * over(travel.driving, minutesOf(trip.limits.longDriveHours)) +
    CHANGE_OF_PLANES * over(travel.flights, 1);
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
    SPARE_NIGHT * Math.min(trip.spareNights, 4) +
    NIGHT_AGAINST_WISH * (wished ?? 0) +
    (place.cruises.length > 0 ? POINTS.missedCruise : 0)
  );
}

/** Only at a beach is a day with nothing to see no loss. */
function nightsFilledBy(place) {
  const days = sum(place.sights, ({ hours }) => hours) / SIGHTSEEING_HOURS_A_DAY;
  return place.scene === "beach" ? Infinity : Math.max(days, place.usualNights + 1);
}

/** `busy` counts the days that go to day trips and events. `again` is any stay but the main one. */
export function stayPoints(trip, { place, nights, busy, late, first, again }) {
  const own = nights - busy;
  // Moving a large group and its luggage takes half a day.
  const crowd = Math.min(300, 3 * over(trip.group.pax, trip.limits.largeGroupPax));
  const moving = POINTS.hotelChange + crowd;
  const overstay = EMPTY_DAY * over(own, 2 * place.usualNights);
  if (again && !trip.wanted.includes(place)) {
    const timeLost = trip.spareNights > 0 ? 0 : crowd;
    return POINTS.unrequestedStop + timeLost + 1.5 * SPARE_NIGHT * (own - 1) + overstay;
  }
  // Each spare night costs a little more than the last, so they spread over the longer stays.
  const appeal = place.usualNights * (place.hub || place.scene === "beach" ? 2.5 : 1.3);
  const sparePoints = (spare) => SPARE_NIGHT * (spare - appeal * Math.log1p(spare / appeal));
  const wished = trip.nightsWishedAt(place);
  if (again) {
    const beyondWish = wished ? 2 * SPARE_NIGHT * own : 0;
    return POINTS.returnToHub + crowd + sparePoints(own) + overstay + beyondWish;
  }
  if (wished !== undefined) return NIGHT_AGAINST_WISH * Math.abs(nights - wished);

  const usual = place.usualNights + PACE_NIGHTS[trip.wishes.pace ?? "standard"];
  const felt = own - (late ? 0.5 : 0) - (first ? 0.4 : 0);
  const short = over(usual, felt);
  const noBoarding = place.cruises.length > 0 && own === 1 && (late || first || busy > 0);
  return (
    moving +
    NIGHT_SHORT * (place.hub ? 1.2 : 1) * short * (1 + 0.35 * short) +
    NIGHT_BELOW_MINIMUM * over(place.minNights, nights) +
    sparePoints(over(felt, usual)) +
    EMPTY_DAY * over(felt, nightsFilledBy(place)) +
    (noBoarding ? POINTS.missedCruise : 0)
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
