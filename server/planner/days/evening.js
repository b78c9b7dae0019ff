// How a day ends: with the gala, or with dinner and perhaps an outing.
import { at, HOUR, minutesOf } from "../clock.js";
import { LUNCH } from "./sightseeing.js";
import { COMFORTABLE_DAY } from "./touring.js";

export const DINNER = { usual: at("18:30"), last: at("20:30") };
const LATEST_NIGHT = at("22:00");
const LIGHT_DAY = 4 * HOUR;

/** A minor outing only rounds off a light day, and none follows a late night or the farewell. */
function chooseOuting({ trip, day, outline, pace, earlyTomorrow, lateYesterday }, place, rideHome) {
  if (outline.index === 0 || earlyTomorrow) return undefined;
  const busy = day.spentOn("travel", "visit", "event") + rideHome;
  const longest = pace === "relaxed" ? COMFORTABLE_DAY[pace] : minutesOf(trip.limits.longDayHours);
  const farewell = outline.index === trip.nights - 1;
  const lowestRank = busy <= LIGHT_DAY ? 3 : 2;
  return day
    .sightsAt(place)
    .filter((option) => option.evening)
    .filter(({ sight, rank }) => rank === 1 || (sight.capacity ?? Infinity) >= trip.group.pax)
    .map((option) => {
      const dines = option.sight.meal === "dinner";
      const start = Math.max(option.opens, day.now + (dines ? 0 : LUNCH.minutes + 15));
      return { ...option, dines, start };
    })
    .find(
      ({ rank, dines, start, minutes, closes }) =>
        rank <= (lateYesterday || (farewell && !dines) ? 1 : lowestRank) &&
        (!dines || start <= DINNER.last) &&
        busy + minutes <= longest &&
        start + minutes <= Math.min(closes, LATEST_NIGHT - rideHome),
    );
}

/** `rideHome` is the time back to the hotel, when the evening is spent in another place. */
export function evening(context, place, rideHome = 0) {
  const { trip, day, outline } = context;
  const gala = outline.events.find(({ kind }) => kind === "gala");
  if (gala) {
    day.freeUntil(at("19:00"), place);
    const fields = { place, event: gala.index, eventKind: "gala", length: 0, meals: ["dinner"] };
    return day.add("event", Math.max(2 * HOUR, LATEST_NIGHT - day.now), fields);
  }
  // A day at leisure leaves dinner open too, but for the group's last.
  const ownDinner = day.slots.length === 0 && outline.index < trip.nights - 1;
  day.freeUntil(DINNER.usual, place);
  if (day.now > DINNER.last) return;
  const outing = chooseOuting(context, place, rideHome);
  if (outing ? !outing.dines : !ownDinner) day.meal("dinner", place);
  if (outing) day.visit(outing.sight, outing.start, outing.minutes);
}
