// Lays a route out over the calendar: where each day goes, its events, and the nights afloat.
import { inClosedSeason } from "../calendar.js";
import { at, HOUR } from "../clock.js";
import { range, sortBy, sum } from "../lists.js";
import { cruisesFor } from "../suppliers.js";

const EARLIEST_RUN_TO_THE_PIER = at("07:15");
const LATEST_AFTER_LANDING = at("20:00");

/** The travel of an outlined or planned day; null if it cannot be done in a day. */
export const travelOf = (trip, { from, via, to, index }) =>
  trip.journeys.forDay({
    from: trip.atlas.place(from),
    via: via && trip.atlas.place(via),
    to: trip.atlas.place(to),
    first: index === 0,
    last: index === trip.nights,
  });

const staysPut = (day) => day.from === day.to && !day.via;
const hoursTaken = (day) => sum(day.events, (event) => event.length);
const isFullDay = (trip, day) => staysPut(day) && day.index > 0 && day.index < trip.nights;
const hasGala = (day) => day.events.some((event) => event.kind === "gala");

function bareDays(trip, route) {
  const days = [];
  const add = (to, via, stay) => {
    const index = days.length;
    const from = days.at(-1)?.to ?? route.arrival;
    const overnight = index < trip.nights ? to : null;
    days.push({
      index,
      date: trip.dates[index],
      from,
      via,
      to,
      overnight,
      stay,
      events: [],
      afloat: false,
    });
  };
  route.stays.forEach(({ place, nights, via }, stay) =>
    range(1, nights).forEach((night) => add(place, night === 1 ? via : null, stay)),
  );
  add(route.departure, route.lastVia, route.stays.length - 1);
  return days;
}

function placeSessions(trip, route, days) {
  const sessions = trip.events
    .filter((event) => event.kind !== "gala")
    .flatMap((event) => event.sessions.map((length, offset) => ({ event, length, offset })));
  const inOrder = sortBy(
    sessions,
    ({ event }) => event.day === null,
    ({ length }) => -length,
    ({ event }) => event.kind !== "conference",
  );
  const neededForTrips = (day) =>
    hoursTaken(day) === 0 &&
    days.filter((d) => d.stay === day.stay && isFullDay(trip, d) && hoursTaken(d) === 0).length <=
      (route.stays[day.stay]?.trips.length ?? 0);

  const keptForLanding = (day) =>
    trip.atlas.place(day.to).cruises.length > 0 && days[day.index - 1]?.from !== day.to;

  for (const { event, length, offset } of inOrder) {
    const hostedAt = (day) => event.hosts.some((place) => place.name === day.to);
    const open = days.filter(
      (day) => staysPut(day) && hostedAt(day) && hoursTaken(day) + length <= 1,
    );
    const [day] = sortBy(
      open,
      (option) => event.day !== null && option.index !== event.day + offset,
      (option) => isFullDay(trip, option) && neededForTrips(option),
      (option) => !isFullDay(trip, option),
      (option) => !route.stays[option.stay]?.events.includes(event.index),
      hoursTaken,
      keptForLanding,
      (option) => option.index === 0,
    );
    day?.events.push({ index: event.index, kind: event.kind, length });
  }
}

/** Day trips take a stay's last free days, so that its own sights come first. */
function placeDayTrips(trip, route, days) {
  const galaDays = trip.events
    .filter(({ kind }) => kind === "gala")
    .map(({ day }) => day ?? trip.nights - 1);
  route.stays.forEach(({ trips }, stay) => {
    const free = days.filter((d) => d.stay === stay && isFullDay(trip, d) && hoursTaken(d) === 0);
    // In a long stay they fall on every other day instead.
    const spaced = free.length >= 2 * trips.length + 1;
    const chosen = sortBy(
      free,
      (day) => galaDays.includes(day.index),
      (day) => (spaced ? free.indexOf(day) % 2 === 0 : -day.index),
    );
    chosen.slice(0, trips.length).forEach((day, position) => (day.via = trips[position]));
  });
}

function placeGalas(trip, days) {
  const galas = trip.events.filter((event) => event.kind === "gala");
  for (const event of sortBy(galas, ({ day, place }) => (day === null) + !place)) {
    const open = days.filter(
      (day) =>
        !hasGala(day) &&
        (day.overnight || trip.isExcursion) &&
        event.hosts.some((place) => place.name === day.to),
    );
    const [day] = sortBy(
      open,
      (option) => event.day !== null && option.index !== event.day,
      (option) => option.index === 0,
      (option) => travelOf(trip, option).load > 9 * HOUR,
      (option) => -option.index,
    );
    day?.events.push({ index: event.index, kind: "gala", length: 0 });
  }
}

function placeCruises(trip, route, days) {
  route.stays.forEach(({ place: name, nights }, stay) => {
    const place = trip.atlas.place(name);
    const [ship] = cruisesFor(trip, place, trip.dates[0]);
    if (!ship) return;
    const canSleepAboard = (day) =>
      day.index > 0 &&
      day.overnight === name &&
      day.stay === stay &&
      !day.via &&
      day.events.length === 0 &&
      !inClosedSeason(ship, day.date) &&
      EARLIEST_RUN_TO_THE_PIER + travelOf(trip, day).load <= at(ship.boards) &&
      canLand(days[day.index + 1]);
    const canLand = (day) =>
      hoursTaken(day) === 0 &&
      !(day.via && travelOf(trip, day).out.minutes > 4 * HOUR) &&
      at(ship.lands) + travelOf(trip, day).load <= LATEST_AFTER_LANDING;
    const first = days.find(canSleepAboard);
    if (!first) return;
    first.afloat = true;
    const longer = nights >= 3 || trip.wishes.interests?.includes("cruise");
    if (longer && canSleepAboard(days[first.index + 1])) days[first.index + 1].afloat = true;
  });
}

/** Null when some day of the route cannot be travelled. */
export function outlineDays(trip, route) {
  const days = bareDays(trip, route);
  // A one-day tour of its own gateway stays put, so it may hold a meeting.
  const [only] = days;
  if (trip.nights === 0 && only.via === only.from && only.via === only.to) {
    only.via = null;
    placeSessions(trip, route, days);
    only.via = only.from;
  } else placeSessions(trip, route, days);
  if (days.some((day) => !travelOf(trip, day))) return null;
  placeDayTrips(trip, route, days);
  placeGalas(trip, days);
  placeCruises(trip, route, days);
  return days;
}
