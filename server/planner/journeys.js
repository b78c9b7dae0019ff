// The best way between two places within a day: overland, or overland to a flight and on.
import { inClosedSeason } from "./calendar.js";
import { HOUR, minutesOf } from "./clock.js";
import { remembered, sortBy, sum } from "./lists.js";
import { shortestVisit } from "./mustSees.js";

const REST_STOP_MINUTES = 15;
// What makes a journey worse than its length, in minutes that a group would gladly spend instead.
const FLIGHT_BOTHER = 60;
const UNSURE_LINK_BOTHER = 240;
const CHANGE_BOTHER = 20;
export const TIRING_DRIVE = 5 * HOUR;

const BY_COACH = ["road", "transfer"];
const isByCoach = (leg) => BY_COACH.includes(leg.mode);

export const stopMinutes = (limits, pax) =>
  pax > limits.largeGroupPax ? limits.largeGroupStopMinutes : 0;

const movingTime = (legs) => sum(legs, (leg) => leg.moving);

const transferAt = (place) => ({
  mode: "transfer",
  from: place.name,
  to: place.name,
  moving: place.airportMinutes ?? 30,
});

/** Chains of road, boat and train legs between every pair, by Floyd and Warshall's method. */
function overlandChains(atlas, links) {
  const chains = atlas.places.map((from) =>
    atlas.places.map((to) => (from === to ? { legs: [], effort: 0 } : { effort: Infinity })),
  );
  const offer = (from, to, effort, legs) => {
    if (effort < chains[from][to].effort) chains[from][to] = { effort, legs: legs() };
  };
  for (const leg of links.filter(({ mode }) => mode !== "flight")) {
    const effort = leg.moving + CHANGE_BOTHER + (leg.unsure ? UNSURE_LINK_BOTHER : 0);
    offer(atlas.place(leg.from).index, atlas.place(leg.to).index, effort, () => [leg]);
  }
  for (const through of chains.keys()) {
    for (const from of chains.keys()) {
      for (const to of chains.keys()) {
        const [first, second] = [chains[from][through], chains[through][to]];
        offer(from, to, first.effort + second.effort, () => [...first.legs, ...second.legs]);
      }
    }
  }
  return (from, to) => chains[from.index][to.index].legs;
}

const networks = new WeakMap();

/** Tours share their journeys, which depend only on the links open and the length of a stop. */
export function journeysFor(atlas, { pax, dates }) {
  if (!networks.has(atlas)) {
    const keyOf = (open, stop) => [stop, ...atlas.links.map((link) => open.includes(link))].join();
    networks.set(
      atlas,
      remembered((open, stop) => journeysOver(atlas, open, stop), keyOf),
    );
  }
  const open = atlas.links.filter((link) => !dates.some((date) => inClosedSeason(link, date)));
  return networks.get(atlas)(open, stopMinutes(atlas.limits, pax));
}

function journeysOver(atlas, open, extraStopMinutes) {
  const { limits } = atlas;
  const links = open.flatMap(({ from, to, mode, hours, confirmFirst }) => {
    const leg = { mode, moving: minutesOf(hours), unsure: confirmFirst };
    return [
      { ...leg, from, to },
      { ...leg, from: to, to: from },
    ];
  });
  const overland = overlandChains(atlas, links);
  const flights = links.filter(({ mode }) => mode === "flight");
  const connections = flights
    .filter((first) => atlas.place(first.to).hub)
    .flatMap((first) =>
      flights
        .filter((second) => second.from === first.to && second.to !== first.from)
        .map((second) => [first, second]),
    );
  const byAir = [...flights.map((flight) => [flight]), ...connections];

  const visitAt = remembered((place) => shortestVisit(limits, place));
  const pairKey = (from, to) => from.index * atlas.places.length + to.index;

  function timed(legs) {
    const timedLegs = legs.map(({ mode, from, to, moving }, index) => {
      const next = legs[index + 1];
      const stretches = Math.ceil(moving / minutesOf(limits.driveBreakAfterHours));
      const breaks = mode === "road" ? stretches - (next?.mode === "road" ? 0 : 1) : 0;
      const landing = next?.mode === "flight" ? 0 : limits.afterFlightMinutes;
      const waiting =
        mode === "flight"
          ? limits.domesticCheckInMinutes + landing
          : breaks * (REST_STOP_MINUTES + extraStopMinutes);
      return { mode, from, to, moving, breaks, minutes: Math.ceil((moving + waiting) / 5) * 5 };
    });
    const minutes = sum(timedLegs, (leg) => leg.minutes);
    const driving = movingTime(legs.filter(isByCoach));
    const flightCount = legs.filter(({ mode }) => mode === "flight").length;
    const effort =
      minutes +
      flightCount ** 2 * FLIGHT_BOTHER +
      legs.filter((leg) => leg.unsure).length * UNSURE_LINK_BOTHER +
      Math.max(0, driving - TIRING_DRIVE);
    return { legs: timedLegs, minutes, driving, flights: flightCount, effort };
  }

  const withinReach = (legs) => legs && movingTime(legs) <= limits.maxDriveHours * HOUR;
  const groundLegs = remembered((from, to) => {
    const legs = from === to ? [transferAt(from)] : overland(from, to);
    return withinReach(legs) ? legs : null;
  }, pairKey);

  const longestMoving = minutesOf(limits.maxDayHours) - limits.domesticCheckInMinutes - HOUR;
  const flightsFrom = remembered((from) =>
    byAir.flatMap((air) => {
      const before = groundLegs(from, atlas.place(air[0].from));
      const legs = before && [...before, ...air];
      const moving = legs && movingTime(legs) + (air.length - 1) * limits.domesticCheckInMinutes;
      return legs && moving < longestMoving
        ? [{ legs, moving, lands: atlas.place(air.at(-1).to) }]
        : [];
    }),
  );

  const bestLegs = remembered((from, to) => {
    if (from === to) return [];
    const flown = flightsFrom(from).flatMap(({ legs, lands, moving }) => {
      const after = groundLegs(lands, to);
      return after && moving + movingTime(after) <= longestMoving ? [[...legs, ...after]] : [];
    });
    const ways = [groundLegs(from, to), ...flown]
      .filter(Boolean)
      .map((legs) => ({ legs, journey: timed(legs) }))
      .filter(({ journey }) => journey.driving <= limits.maxDriveHours * HOUR);
    return sortBy(ways, ({ journey }) => journey.effort)[0]?.legs;
  }, pairKey);

  /** An end that is at the airport needs no transfer to it, and a tour's only place needs one. */
  const between = remembered(
    (from, to, { fromAirport, toAirport } = {}) => {
      if (from === to) return timed(fromAirport || toAirport ? [transferAt(from)] : []);
      const legs = bestLegs(from, to);
      if (!legs) return null;
      const first = fromAirport && legs[0].mode === "transfer" ? 1 : 0;
      const last = toAirport && legs.at(-1).mode === "transfer" ? -1 : undefined;
      return timed(legs.slice(first, last));
    },
    (from, to, ends) => pairKey(from, to) * 4 + !ends?.fromAirport * 2 + !ends?.toAirport,
  );

  function excursion(from, to) {
    const hours = atlas.link({ mode: "road", from: from.name, to: to.name })?.dayTripHours;
    const open = links.some((leg) => leg.from === from.name && leg.to === to.name);
    const leg = { mode: "road", from: from.name, to: to.name, moving: minutesOf(hours) };
    return hours && open ? timed([leg]) : null;
  }

  /**
   * A day's travel: `out` to the place visited on the way (if any) and `on` to where it ends.
   * `load` counts the shortest visit too. Null when the day would break a limit.
   */
  function forDay({ from, via, to, first, last }) {
    const dayTrip = via && from === to && via !== from;
    const ends = [{ fromAirport: first }, { toAirport: last }];
    const [out, on] = !via
      ? [timed([]), between(from, to, { ...ends[0], ...ends[1] })]
      : [
          (dayTrip && excursion(from, via)) || between(from, via, ends[0]),
          (dayTrip && excursion(via, to)) || between(via, to, ends[1]),
        ];
    if (!out || !on) return null;
    const total = (field) => out[field] + on[field];
    const visit = via ? visitAt(via) : 0;
    const load = total("minutes") + visit;
    // An hour is kept in hand for lunch on the road, and another beside an international flight.
    const longest = minutesOf(limits.maxDayHours) - HOUR - (first ? HOUR : 0) - (last ? HOUR : 0);
    const fits =
      load <= longest &&
      out.minutes <= 6.5 * HOUR &&
      total("driving") <= minutesOf(limits.maxDriveHours) &&
      total("flights") <= (via ? 1 : 2);
    if (!fits) return null;
    const [travel, driving, effort] = ["minutes", "driving", "effort"].map(total);
    return { out, on, visit, load, longest, travel, driving, flights: total("flights"), effort };
  }

  return { between, forDay, visitAt, hasDayTrip: (from, to) => Boolean(excursion(from, to)) };
}
