// The steps that a route can take, worked out once for each place.
import { HOUR } from "../clock.js";
import { remembered, sortBy, subsets, sum, unique } from "../lists.js";
import {
  arrivesLate,
  isGruelling,
  leavesEarly,
  POINTS,
  travelPoints,
  visitPoints,
} from "./discomfort.js";

const MOST_DAY_TRIP_CHOICES = 4;
const FARTHEST_REACH = 900;
const MORNING_AFLOAT = 2 * HOUR;

/** Each wanted place is one bit of a route's `done`: seen, or left behind for good. */
function bitsFor(trip) {
  const bits = new Map(trip.wanted.map((place, position) => [place, 2 ** position]));
  const bitOf = (place) => bits.get(place) ?? 0;
  const regions = unique(trip.atlas.places.map((place) => place.region));
  const regionOf = (place) => regions.indexOf(place.region);
  const regionBits = regions.map((region) =>
    sum(
      trip.wanted.filter((place) => place.region === region),
      bitOf,
    ),
  );
  return { bitOf, regionOf, regionBits };
}

export function movesFor(trip, needs) {
  const { atlas, journeys, wanted } = trip;
  const { bitOf, regionOf, regionBits } = bitsFor(trip);
  const eventPlaces = trip.events.map((event) => event.place);
  const beds = atlas.places.filter(
    (place) =>
      (bitOf(place) || place.hub) && trip.canSleepAt(place) && !trip.avoided.includes(place),
  );
  const vias = [null, ...wanted.filter((place) => !eventPlaces.includes(place))];
  // The client's own order says which way to run.
  const direction = Math.sign(regionOf(wanted.at(-1)) - regionOf(wanted[0])) || 1;

  /** For starting in a region: one in the middle means doubling back later. */
  function startPoints(region) {
    const [before, after] = [regionBits.slice(0, region), regionBits.slice(region + 1)].map(
      (side) => side.some((bits) => bits !== 0),
    );
    if (before && after) return POINTS.turningBack;
    return (direction > 0 ? before : after) ? POINTS.againstDirection : 0;
  }

  /** About what it takes to bring a place into a route: the journey from a near neighbour. */
  function reachPoints(place) {
    const efforts = beds
      .filter((other) => other !== place)
      .map((other) => journeys.between(other, place)?.effort ?? Infinity);
    const [nearest = 0, next = nearest] = sortBy(efforts, (effort) => effort);
    return Math.min((nearest + next) / 2, FARTHEST_REACH) + 2 * POINTS.hotelChange;
  }

  function daysBetween(from, destinations, ends) {
    return destinations.flatMap((to) =>
      vias.flatMap((via) => {
        const pointless = (via === from && !ends.first) || (via === to && !ends.last);
        const travel = !pointless && journeys.forDay({ from, via, to, ...ends });
        if (!travel) return [];

        const points =
          travelPoints(trip, travel, { from, ...ends }) +
          (via ? visitPoints(trip, via, { dayTrip: false }) : 0);
        const lateAfter = (morning) => arrivesLate(travel, { to, ...ends }, morning);
        const strain = {
          late: lateAfter(from.cruises.length > 0 ? MORNING_AFLOAT : 0),
          lateAfterVisit: lateAfter(journeys.visitAt(from)),
          early: leavesEarly(trip, travel, { from, via, to }),
          gruelling: isGruelling(travel),
        };
        return [{ from, via, to, points, ...strain, viaBit: bitOf(via), toBit: bitOf(to) }];
      }),
    );
  }

  /** Every choice of day trips and event blocks for a stay. */
  function programsAt(place) {
    const dayTrips = wanted
      .filter((via) => journeys.hasDayTrip(place, via))
      .map((via) => ({ via, travel: journeys.forDay({ from: place, via, to: place }) }))
      .filter(({ travel }) => travel)
      .map(({ via, travel }) => ({
        via,
        points: travel.effort + visitPoints(trip, via, { dayTrip: true }),
      }));
    const nearest = sortBy(dayTrips, ({ points }) => points).slice(0, MOST_DAY_TRIP_CHOICES);
    const hostable = needs.blocks.filter((block) => block.hosts.includes(place));
    const evenings = hostable.filter((block) => block.days === 0);
    return subsets(nearest).flatMap((trips) =>
      subsets(hostable.filter((block) => block.days > 0)).map((blocks) => ({
        trips: trips.map(({ via }) => via),
        tripBits: sum(trips, ({ via }) => bitOf(via)),
        blocks,
        blockBits: sum(blocks, (block) => block.bit),
        freeBits: sum(evenings, (block) => block.bit),
        busy: trips.length + sum(blocks, (block) => block.days),
        points: sum(trips, ({ points }) => points),
      })),
    );
  }

  // Should every place be out of reach, the gateway nearest to them is the best consolation.
  const remoteness = (gateway) =>
    Math.min(1000, ...wanted.map((place) => journeys.between(gateway, place)?.minutes ?? 1000)) /
    10;

  return {
    bitOf,
    regionOf,
    regionBits,
    remoteness,
    startPoints,
    reachPoints: remembered(reachPoints),
    arrivals: () =>
      trip
        .arrivals()
        .flatMap((gateway) => daysBetween(gateway, beds, { first: true }))
        .map((move) => ({ ...move, points: move.points + remoteness(move.from) })),
    onward: remembered((from) =>
      daysBetween(
        from,
        beds.filter((to) => to !== from),
        {},
      ),
    ),
    departures: remembered((from) => daysBetween(from, trip.departures(), { last: true })),
    programsAt: remembered(programsAt),
  };
}
