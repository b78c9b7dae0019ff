// A plan is `{ route, days, omitted, added }`: the stays, their timed days, and why any place
// that was asked for is missing or any that was not is there.
import { isDeepStrictEqual } from "node:util";
import { minutesOf } from "./clock.js";
import { fillDays } from "./days/fillDays.js";
import { outlineDays } from "./days/outline.js";
import { canTake, gapAfterStop } from "./days/sightseeing.js";
import { roomsInAll } from "./group.js";
import { sortBy, sum } from "./lists.js";
import { placesIn } from "./planned.js";
import { DraftRefusal } from "./refusal.js";
import { fewestDays, searchRoute } from "./route/search.js";
import { assignSuppliers, canBeSupplied, withoutSuppliers } from "./suppliers.js";
import { listOf, plural } from "./words.js";

const SIGHTSEEING_HOURS_A_DAY = 5;

/** A stay that outlasts its own sights gains the day trips that the catalogue sells from there. */
function withExtraDayTrips(trip, route) {
  const taken = new Set([...trip.wanted, ...trip.avoided].map((place) => place.name));
  route.stays.forEach((stay) => taken.add(stay.place));
  const stays = route.stays.map((stay) => {
    const base = trip.atlas.place(stay.place);
    const ownDays = Math.ceil(sum(base.sights, (s) => s.hours) / SIGHTSEEING_HOURS_A_DAY);
    const eventDays = sum(trip.events, (event) => Math.ceil(event.days));
    const idle =
      stay.nights - stay.trips.length - eventDays - Math.min(ownDays, base.usualNights + 3);
    const travel = (via) => trip.journeys.forDay({ from: base, via, to: base });
    const near = trip.atlas.places.filter(
      (via) => !taken.has(via.name) && trip.journeys.hasDayTrip(base, via) && travel(via),
    );
    const extras = sortBy(near, (via) => travel(via).travel)
      .slice(0, Math.max(0, Math.ceil(idle / 2)))
      .map((via) => via.name);
    extras.forEach((name) => taken.add(name));
    return { ...stay, trips: [...stay.trips, ...extras] };
  });
  return { ...route, stays };
}

function explainAdded(trip, route, days) {
  const reasonFor = (place) => {
    const stay = route.stays.findIndex((option) => option.place === place);
    if (days.some((day) => day.to === place && day.events.length > 0)) {
      return "It has a venue that holds the group.";
    }
    if (stay < 0 && trip.nights > 0) return "There is time for it as a day trip.";
    if (route.stays[stay]?.nights > 1) return "The dates leave time to see it on the way.";
    if (stay === route.stays.length - 1)
      return "It keeps the group near the airport for the flight home.";
    return stay === 0 ? "The group rests there after landing." : "It breaks a long journey.";
  };
  return placesIn(days)
    .filter((place) => !trip.wanted.some(({ name }) => name === place))
    .map((place) => ({ place, reason: reasonFor(place) }));
}

function explainOmitted(trip, missing) {
  const { group, dates, limits } = trip;
  const noRoom = missing.filter((place) => !trip.canSleepAt(place));
  const feasible = { ...trip, wanted: trip.wanted.filter((place) => !noRoom.includes(place)) };
  const needed = missing.length > noRoom.length ? fewestDays(feasible) : null;
  const reasonFor = (place) => {
    if (noRoom.includes(place)) {
      const rooms = plural(roomsInAll(place.hotels), "room");
      return `The group needs ${group.rooms} rooms, and our hotels there have ${rooms}.`;
    }
    const has = `the brief has ${plural(dates.length, "day")}`;
    if (needed === null) {
      const longest = minutesOf(limits.maxDayHours) / 60;
      return `No route was found that takes it in with under ${longest} hours of travel a day; ${has}.`;
    }
    if (needed <= dates.length) return `It could not be fitted around the other wishes; ${has}.`;
    const count = feasible.wanted.length;
    const subject =
      { 1: "It needs", 2: "The two places need" }[count] ?? `All ${count} places need`;
    const more = plural(needed - dates.length, "more day");
    return `${subject} ${needed} days, and ${has}. It can be included with ${more}.`;
  };
  return missing.map((place) => ({ place: place.name, reason: reasonFor(place) }));
}

const explainUnknown = (trip) =>
  trip.unknown.map((place) => ({
    place,
    reason: "It is not in our catalogue yet, so your account manager will advise on it.",
  }));

const missingFrom = (trip, days) =>
  trip.wanted.filter((place) => !placesIn(days).includes(place.name));

/** `preferred` names hotels and ships to keep, by "table|place". */
export function planTrip(trip, preferred) {
  if (trip.wanted.length === 0) {
    throw new DraftRefusal(`The catalogue has no place called ${listOf(trip.unknown, "or")}.`);
  }
  const found = searchRoute(trip);
  if (!found) {
    throw new DraftRefusal(
      `No route was found between international gateways in ${plural(trip.dates.length, "day")} ` +
        `with ${trip.group.rooms} rooms a night. Check the gateways, links and hotels.`,
    );
  }
  const route = withExtraDayTrips(trip, found);
  const days = assignSuppliers(trip, fillDays(trip, outlineDays(trip, route)), preferred);
  const omitted = [...explainOmitted(trip, missingFrom(trip, days)), ...explainUnknown(trip)];
  return { route, days, omitted, added: explainAdded(trip, route, days) };
}

const shapeOf = (days, index) =>
  JSON.stringify([
    ["from", "via", "to", "afloat", "events"].map((field) => days[index][field]),
    days[index - 1]?.afloat,
  ]);

const unchangedDays = (plan, outlines) =>
  plan.days.filter((_, index) => shapeOf(plan.days, index) === shapeOf(outlines, index));

/**
 * The same route for other numbers or another tier, with suppliers chosen afresh but for what ops
 * swapped by hand. A day is timed again only if it must be. Null when the route does not suit the new group as it did the old.
 */
export function refit(trip, earlier, plan, preferred) {
  const opportunities = ({ atlas, canSleepAt, events }) => [
    atlas.places.filter((place) => place.hub || trip.wanted.includes(place)).map(canSleepAt),
    events.map(({ hosts }) => plan.days.map((day) => hosts.includes(atlas.place(day.to)))),
  ];
  const alike = isDeepStrictEqual(opportunities(trip), opportunities(earlier));
  const outlines = alike && canBeSupplied(trip, plan.days) && outlineDays(trip, plan.route);
  if (!outlines) return null;
  const unchanged = unchangedDays(plan, outlines);
  const sameTimes =
    unchanged.length === outlines.length &&
    gapAfterStop(trip) === gapAfterStop(earlier) &&
    !plan.budget?.swaps.length;
  // Another ship may keep other hours.
  const stillSuits = (slot) =>
    slot.kind !== "cruise" &&
    (slot.kind !== "visit" || canTake(trip, trip.atlas.entry("sights", slot)));
  const kept = unchanged
    .filter(({ slots }) => slots.some((s) => s.byHand) || (sameTimes && slots.every(stillSuits)))
    .map(withoutSuppliers);
  return { ...plan, days: assignSuppliers(trip, fillDays(trip, outlines, kept), preferred) };
}

/** The plan on a changed route. Days that the change leaves alone keep what ops chose for them. */
export function reroute(trip, plan, route) {
  if (!canBeSupplied(trip, plan.days)) {
    throw new DraftRefusal("The catalogue no longer has all that this route needs. Plan it again.");
  }
  const outlines = outlineDays(trip, route);
  if (!outlines) throw new DraftRefusal("That would leave a journey too long for one day.");
  const preferred = Object.fromEntries(
    plan.days
      .filter((day) => day.beds)
      .map(({ beds, overnight }) => [`${beds.table}|${overnight}`, beds.names[0]]),
  );
  const kept = unchangedDays(plan, outlines);
  const days = assignSuppliers(trip, fillDays(trip, outlines, kept), preferred);
  const earlier = (place) => plan.omitted.find((entry) => entry.place === place.name);
  const omitted = missingFrom(trip, days).map(
    (place) =>
      earlier(place) ?? { place: place.name, reason: "Its time was given to another place." },
  );
  const added = explainAdded(trip, route, days);
  return { route, days, omitted: [...omitted, ...explainUnknown(trip)], added };
}
