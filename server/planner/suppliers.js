// Names the hotel, ship, restaurant and venue for each night, meal and event of a timed plan.
import { hasBadWeather, hasRateOn, inClosedSeason, shutForHoliday } from "./calendar.js";
import { roomsIn, roomsInAll } from "./group.js";
import { sortBy, unique } from "./lists.js";
import { venuesFor } from "./trip.js";

const MOST_SHIPS = 3;

/** Of two tiers equally far from the one asked for, the lower comes first. */
const tierDistance = (tier) => (entry) => Math.abs(entry.tier - tier + 0.25);

export const shipsNeeded = (cruise, rooms) => Math.ceil(rooms / cruise.rooms);

/** The cruises at the tier asked for that take the whole group, on the fewest ships first. */
export function cruisesFor(trip, place, date) {
  const ships = (cruise) => shipsNeeded(cruise, trip.group.rooms);
  return sortBy(
    place.cruises.filter(
      (cruise) =>
        cruise.tier === trip.tierAt(place) && ships(cruise) <= Math.min(cruise.ships, MOST_SHIPS),
    ),
    (cruise) => inClosedSeason(cruise, date),
    (cruise) => !hasRateOn(cruise, date),
    ships,
  );
}

/** One hotel at the tier if any is big enough; otherwise as few as hold the group. */
export function hotelsFor(trip, place, date, preferred) {
  const { rooms } = trip.group;
  const ranked = sortBy(
    place.hotels,
    (hotel) => hotel.name !== preferred,
    tierDistance(trip.tierAt(place)),
    (hotel) => !hasRateOn(hotel, date),
    (hotel) => -Math.min(roomsIn(hotel), rooms),
    (hotel) => !trip.wishes.interests?.some((interest) => hotel.interests.includes(interest)),
    // An incentive is a reward, so it gets the best of its tier.
    (hotel) => (trip.wishes.programType === "incentive" ? -Number(hotel.rate) : 0),
  );
  return ranked.filter((_, index) => roomsInAll(ranked.slice(0, index)) < rooms);
}

function bedsFor(trip, day, preferred) {
  const place = trip.atlas.place(day.overnight);
  const date = trip.dates[0];
  const table = day.afloat ? "cruises" : "hotels";
  const wanted = preferred[`${table}|${place.name}`];
  if (!day.afloat) return { table, names: hotelsFor(trip, place, date, wanted).map((h) => h.name) };
  const [ship] = sortBy(
    place.cruises,
    (cruise) => cruise.name !== wanted,
    (cruise) => cruise !== cruisesFor(trip, place, date)[0],
    tierDistance(trip.tierAt(place)),
  );
  return { table, names: [ship.name] };
}

export const dietsOf = (trip) => (trip.wishes.diets ?? []).map(({ kind }) => kind);

export const cooksFor = (trip, restaurant) =>
  trip.strictDiets.every((diet) => restaurant.diets.includes(diet));

/** The restaurants that are open for a meal and seat the group, best suited first. */
export function restaurantsFor(trip, slot, date) {
  const place = trip.atlas.place(slot.place);
  const [meal] = slot.meals;
  const open = place.restaurants.filter(
    (restaurant) =>
      restaurant.meals.includes(meal) &&
      (restaurant.capacity ?? Infinity) >= trip.group.pax &&
      !shutForHoliday(trip.atlas, restaurant, date),
  );
  // Lunch is the simpler meal, which saves the better tables for the evening and the best for last.
  const evening = date === trip.dates.at(-2) ? 1 : 0.5;
  const tier = trip.tierAt(place) + (meal === "lunch" ? -0.5 : evening);
  return sortBy(
    open,
    (restaurant) => !hasRateOn(restaurant, date),
    (restaurant) => !cooksFor(trip, restaurant),
    (restaurant) => dietsOf(trip).filter((diet) => !restaurant.diets.includes(diet)).length,
    (restaurant) => Math.abs(restaurant.tier - trip.tierAt(place)) > 1,
    tierDistance(tier),
  );
}

function rankedVenues(trip, slot, date) {
  const place = trip.atlas.place(slot.place);
  const { pax } = trip.group;
  return sortBy(
    venuesFor(place, { kind: slot.eventKind, length: slot.length }, pax),
    (venue) => !hasRateOn(venue, date),
    (venue) => (venue.minGuests ?? 0) > 1.5 * pax,
    (venue) => Boolean(venue.outdoor) && hasBadWeather(place, date),
    tierDistance(trip.tierAt(place)),
  );
}

export const supplierKey = ({ place, name }) => `${place}|${name}`;

/** The hotel that can serve a meal: where the group sleeps that night, or slept the night before. */
function hotelAt(trip, days, day, slot) {
  const host = [day, days[day.index - 1]].find(
    (night) => night?.overnight === slot.place && night.beds.table === "hotels",
  );
  const hotel = host && trip.atlas.entry("hotels", { place: slot.place, name: host.beds.names[0] });
  return hotel?.mealRate == null ? null : hotel;
}

/**
 * Fills in whatever has no supplier yet. A meal that no restaurant can serve is taken at the
 * hotel, or else left to own account. `preferred` names hotels and ships by "table|place".
 */
export function assignSuppliers(trip, timedDays, preferred = {}) {
  const days = timedDays.map((day) => ({
    ...day,
    beds: day.overnight && (day.beds ?? bedsFor(trip, day, preferred)),
  }));
  const taken = new Set(days.flatMap((day) => day.slots.map(supplierKey)));
  const firstFree = (entries) => entries.find((entry) => !taken.has(supplierKey(entry)));

  function supply(day, slot) {
    if (slot.kind === "event" && !slot.name) {
      const venues = rankedVenues(trip, slot, day.date);
      const venue = (slot.eventKind !== "conference" && firstFree(venues)) || venues[0];
      return { ...slot, name: venue.name, venueKind: venue.kind };
    }
    if (slot.kind !== "meal" || (slot.table && slot.table !== "hotels")) return slot;
    const restaurant = !slot.table && firstFree(restaurantsFor(trip, slot, day.date));
    const hotel = hotelAt(trip, days, day, slot);
    const outclassed = slot.meals[0] === "dinner" && hotel?.tier - restaurant?.tier > 1;
    const unsuited = restaurant && !cooksFor(trip, restaurant);
    const entry = (!outclassed && !unsuited && restaurant) || hotel || restaurant;
    const table = entry === hotel ? "hotels" : "restaurants";
    return entry ? { ...slot, table, name: entry.name, diets: dietsOf(trip) } : ownAccount(slot);
  }

  const isFarewell = ({ day, slot }) =>
    day.index === trip.nights - 1 && slot.kind === "meal" && slot.meals[0] === "dinner";
  const all = days.flatMap((day) => day.slots.map((slot) => ({ day, slot })));
  const supplied = new Map();
  // The farewell dinner chooses first, or it would get whatever table was left.
  for (const { day, slot } of unique([...all.filter(isFarewell), ...all])) {
    supplied.set(slot, supply(day, slot));
    taken.add(supplierKey(supplied.get(slot)));
  }
  return days.map((day) => ({ ...day, slots: day.slots.map((slot) => supplied.get(slot)) }));
}

export const ownAccount = (slot) => ({ ...slot, table: "own", name: null, diets: [] });

export const isPaidMeal = (slot) => slot.kind === "meal" && slot.table !== "own";

/** False when the catalogue has lost a place, or every bed or venue there, since planning. */
export const canBeSupplied = (trip, days) =>
  days.every((day) => {
    const place = trip.atlas.place(day.to);
    const named = [day.from, day.via, ...day.slots.map((slot) => slot.place)].filter(Boolean);
    const hosted = (slot) => slot.kind !== "event" || rankedVenues(trip, slot, day.date).length > 0;
    return (
      place &&
      named.every(trip.atlas.place) &&
      (!day.beds || (place.hotels.length > 0 && place[day.beds.table].length > 0)) &&
      day.slots.every(hosted)
    );
  });

/** A day ready to be supplied afresh. What ops chose for it stays. */
export const withoutSuppliers = (day) => ({
  ...day,
  beds: null,
  slots: day.slots.map((slot) =>
    !slot.byHand && (slot.kind === "event" || slot.kind === "meal")
      ? { ...slot, name: null, table: null }
      : slot,
  ),
});
