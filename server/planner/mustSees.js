// What a group has come to a place for. A route that leaves no time for any of it has not seen it.
import { openingHours } from "./calendar.js";
import { minutesOf } from "./clock.js";
import { sortBy } from "./lists.js";

/** A sight of the first rank that is visited by day, from the shore. */
export const isMustSee = (sight) =>
  sight.rank === 1 && sight.cruise !== "aboard" && !openingHours(sight).evening;

/** What the place is known for: the first of its must-sees. */
export const isSignature = (atlas, sight) =>
  atlas.place(sight.place).sights.find(isMustSee) === sight;

/** The shortest stop that does a place justice: longer than usual where its must-sees are long. */
export function shortestVisit(limits, place) {
  const usual = minutesOf(limits.minVisitHours);
  const lengths = place.sights.filter(isMustSee).map(({ hours }) => minutesOf(hours));
  let filled = 0;
  const last = sortBy(lengths, (minutes) => minutes).find(
    (minutes) => (filled += minutes) >= usual,
  );
  return Math.max(usual, last ?? 0);
}
