// Reading a plan's days.
import { EVENING } from "./clock.js";
import { unique } from "./lists.js";

const SHOWS_A_PLACE = ["visit", "cruise", "event"];

/** Where the group spends time on a day, in order, not counting airports and places driven past. */
export function placesOn(day) {
  const stops = day.slots.filter(({ kind }) => !["arrive", "depart", "travel"].includes(kind));
  const places = unique([...stops.map((slot) => slot.place), day.overnight].filter(Boolean));
  return places.length > 0 ? places : [day.from];
}

export const placesIn = (days) =>
  unique(days.flatMap((day) => [day.via, day.overnight]).filter(Boolean));

export const isAtLeisure = (day) =>
  day.slots.every((slot) => slot.kind === "free" || slot.start >= EVENING);

/** Runs of nights in one place, each with its first `day`. */
export function staysOf(days) {
  const stays = [];
  for (const day of days.filter(({ overnight }) => overnight)) {
    if (stays.at(-1)?.place === day.overnight) stays.at(-1).nights += 1;
    else stays.push({ place: day.overnight, nights: 1, day });
  }
  return stays;
}

/** The catalogue's entries for a day's visits and for its excursions from a ship. */
export const sightsOn = (atlas, day) =>
  day.slots
    .flatMap(({ kind, place, name, excursions = [] }) =>
      (kind === "visit" ? [name] : excursions).map((sight) =>
        atlas.entry("sights", { place, name: sight }),
      ),
    )
    .filter(Boolean);

/** The places asked for where the group stays or stops, with no visit, cruise, event or free day. */
export const unseenPlaces = ({ requested }, days) =>
  requested
    .map(({ name }) => name)
    .filter((name) => placesIn(days).includes(name))
    .filter((name) => {
      const shows = ({ kind, place }) => place === name && SHOWS_A_PLACE.includes(kind);
      return !days.some((day) => day.slots.some(shows) || (day.to === name && isAtLeisure(day)));
    });
