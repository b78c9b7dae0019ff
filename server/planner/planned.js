// Reading a plan's days.
import { unique } from "./lists.js";

/** Where the group spends time on a day, in order, not counting airports and places driven past. */
export function placesOn(day) {
  const stops = day.slots.filter(({ kind }) => !["arrive", "depart", "travel"].includes(kind));
  const places = unique([...stops.map((slot) => slot.place), day.overnight].filter(Boolean));
  return places.length > 0 ? places : [day.from];
}

export const placesIn = (days) =>
  unique(days.flatMap((day) => [day.via, day.overnight]).filter(Boolean));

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
