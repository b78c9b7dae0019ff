// What a hotel, sight, meal or venue can be exchanged for, and the days that result.
import { at, lengthOf, minutesOf } from "./clock.js";
import { inClosedSeason, openingHours, sightOpensOn } from "./calendar.js";
import { gapAfterStop } from "./days/sightseeing.js";
import { roomsIn } from "./group.js";
import {
  assignSuppliers,
  dietsOf,
  hotelsFor,
  ownAccount,
  restaurantsFor,
  supplierKey,
} from "./suppliers.js";
import { duration } from "./words.js";

const SWAPPABLE = ["visit", "meal", "event", "free"];
const DINNER_TIME = at("17:30");

export const isSwappable = (slot) => SWAPPABLE.includes(slot.kind);

const described = (...parts) => parts.filter(Boolean).join(" · ");

/** Each option has `apply()`, which gives the plan's days with it chosen. */
export function lodgingOptions(trip, days, night) {
  const { table } = night.beds;
  const place = trip.atlas.place(night.overnight);
  const nights = days.filter((day) => day.stay === night.stay && day.beds?.table === table);
  return (place?.[table] ?? []).map((entry) => ({
    name: entry.name,
    entry,
    detail: described(
      `${entry.tier}-star`,
      `${roomsIn(entry)} ${table === "hotels" ? "rooms" : "cabins"}`,
      entry.phrase,
    ),
    current: entry.name === night.beds.names[0],
    fits:
      roomsIn(entry) >= trip.group.rooms && !nights.some((day) => inClosedSeason(entry, day.date)),
    apply() {
      const chosen = table === "hotels" ? hotelsFor(trip, place, night.date, entry.name) : [entry];
      const beds = { table, names: chosen.map(({ name }) => name) };
      // Meals at the hotel move with it.
      return assignSuppliers(
        trip,
        days.map((day) => (nights.includes(day) ? { ...day, beds } : day)),
      );
    },
  }));
}

/** Puts `replacement` in a slot's place. What follows is pushed later, and free time gives way. */
function withSlot(trip, days, day, position, replacement) {
  const slots = [];
  day.slots.forEach((old, index) => {
    const slot = index === position ? replacement : old;
    const before = slots.at(-1);
    const ready = before ? before.end + (before.kind === "visit" ? gapAfterStop(trip) : 0) : 0;
    const start = index > position ? Math.max(slot.start, ready) : slot.start;
    const end = slot.kind === "free" ? slot.end : start + lengthOf(slot);
    // A sight that brings its own meal replaces the restaurant's.
    const doubled =
      slot.kind === "meal" && index !== position && replacement.meals.includes(slot.meals[0]);
    if (end > start && !doubled) slots.push({ ...slot, start, end });
  });
  return days.map((other) => (other === day ? { ...day, slots } : other));
}

function sightOptions(trip, day, position) {
  const slot = day.slots[position];
  const next = day.slots.slice(position + 1).find(({ kind }) => kind !== "free");
  const evening = slot.start >= DINNER_TIME;
  const sights = trip.atlas.place(slot.place).sights.filter((sight) => sight.cruise !== "aboard");
  return sights.map((entry) => {
    const { opens, closes } = openingHours(entry);
    const start = Math.max(slot.start, opens);
    const end = start + minutesOf(entry.hours);
    const meals = entry.meal ? [entry.meal] : [];
    return {
      entry,
      detail: described(
        duration(end - start),
        entry.meal && `with ${entry.meal}`,
        entry.strenuous && "strenuous",
      ),
      fits:
        sightOpensOn(trip.atlas, entry, day.date) &&
        end <= Math.min(closes, next ? next.start - gapAfterStop(trip) : Infinity) &&
        openingHours(entry).evening === evening &&
        !(trip.wishes.limitedMobility && entry.strenuous),
      slot: { kind: "visit", start, end, meals, place: slot.place, name: entry.name },
    };
  });
}

function restaurantOptions(trip, day, position) {
  const slot = day.slots[position];
  const suitable = restaurantsFor(trip, slot, day.date);
  return trip.atlas.place(slot.place).restaurants.map((entry) => ({
    entry,
    detail: described(entry.capacity && `${entry.capacity} seats`, entry.phrase),
    fits: suitable.includes(entry),
    slot: { ...slot, table: "restaurants", name: entry.name, diets: dietsOf(trip) },
  }));
}

function venueOptions(trip, day, position) {
  const slot = day.slots[position];
  const venues = trip.atlas.place(slot.place).venues.filter(({ kind }) => kind === slot.venueKind);
  return venues.map((entry) => ({
    entry,
    detail: described(entry.capacity && `${entry.capacity} guests`, entry.phrase),
    fits: (entry.capacity ?? Infinity) >= trip.group.pax,
    slot: { ...slot, name: entry.name },
  }));
}

/** Sights and restaurants that the tour already uses elsewhere are not offered. */
export function activityOptions(trip, days, day, position) {
  const slot = day.slots[position];
  if (!trip.atlas.place(slot.place)) return [];
  const optionsOf = { meal: restaurantOptions, event: venueOptions }[slot.kind] ?? sightOptions;
  const elsewhere = days
    .flatMap((d) => d.slots)
    .filter((other) => other !== slot && other.kind !== "event");
  const used = new Set(slot.kind === "event" ? [] : elsewhere.map(supplierKey));
  return optionsOf(trip, day, position)
    .filter(({ entry }) => !used.has(supplierKey(entry)))
    .map(({ slot: replacement, ...option }) => ({
      ...option,
      name: option.entry.name,
      current: option.entry.name === slot.name,
      replacement,
      apply: (marks) => withSlot(trip, days, day, position, { ...replacement, ...marks }),
    }));
}

/** A meal goes to own account; anything else becomes free time. */
export function withoutActivity(trip, days, day, position, marks) {
  const slot = day.slots[position];
  const { start, end, place } = slot;
  const free = { kind: "free", start, end, place, meals: [] };
  const replacement = slot.kind === "meal" ? ownAccount(slot) : free;
  return withSlot(trip, days, day, position, { ...replacement, ...marks });
}
