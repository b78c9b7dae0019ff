// How much sightseeing each part of a day gets: before a journey, on the way, and where it ends.
import { at, clamp, DUSK, HOUR, minutesOf } from "../clock.js";
import { TIRING_DRIVE } from "../journeys.js";
import { sum } from "../lists.js";
import { isMustSee, isSignature } from "../mustSees.js";
import { LUNCH } from "./sightseeing.js";

export const HALF_DAY = 3.5 * HOUR;
const SIGHTSEEING = { relaxed: 4.5 * HOUR, standard: 6 * HOUR, packed: 7.5 * HOUR };
export const COMFORTABLE_DAY = { relaxed: 8 * HOUR, standard: 9.5 * HOUR, packed: 10 * HOUR };

export const sessionsOf = (outline) => outline.events.filter(({ kind }) => kind !== "gala");

const mustSee = ({ sight }) => isMustSee(sight);

const isWanted = (trip, place) => trip.wanted.some(({ name }) => name === place);

/** Whether the client asked for a place, and has yet to see any of what it is known for. */
const isOwed = ({ trip, log }, place) => isWanted(trip, place) && !log.hasShown(place);

/** The last chance to see the place that the group is leaving. */
export function lastMorning(context) {
  const { trip, day, outline, travel, pace, fullDaysAhead, busyTomorrow } = context;
  const last = outline.overnight === null;
  const spare = COMFORTABLE_DAY[pace] - travel.load;
  const unhurried = travel.load <= HALF_DAY && fullDaysAhead > 0 && pace !== "relaxed";
  const signature = ({ sight }) => isSignature(trip.atlas, sight);
  // Today may be the only chance to see what the next place is known for.
  const awaited =
    !last &&
    fullDaysAhead === 0 &&
    (isOwed(context, outline.to) || day.sightsAt(outline.to).some(signature));
  const only = awaited ? signature : ({ rank }) => rank <= (unhurried ? 2 : 1);
  const budget = Math.min(spare, last ? minutesOf(trip.limits.easyDayHours) : HALF_DAY);
  const hurries = awaited && (busyTomorrow || !isWanted(trip, outline.from));
  const onlyIfOwed = last ? pace === "relaxed" : hurries;
  if (!onlyIfOwed || isOwed(context, outline.from)) {
    day.tour(outline.from, {
      only,
      until: Math.min(at("13:00"), at("17:15") - travel.load),
      budget,
      longest: last ? budget : Math.min(spare, 5 * HOUR),
    });
  }
  if (isOwed(context, outline.from) && day.slots.length === 0) {
    const room = travel.longest - travel.load;
    day.tour(outline.from, {
      only: mustSee,
      until: Math.min(at("14:00"), at("19:00") - travel.load),
      budget: Math.min(room, HALF_DAY),
      longest: room,
    });
  }
  if (day.spentOn("visit") > 0) day.lunch(outline.from);
  else if (last && travel.load <= 2 * HOUR) day.freeUntil(at("11:00"), outline.from);
}

export function visitOnTheWay({ trip, day, outline, travel, pace }) {
  const shortest = minutesOf(trip.limits.minVisitHours);
  const arrived = day.now;
  const edge = outline.index === 0 || outline.overnight === null;
  const room = minutesOf(trip.limits.longDayHours) - travel.travel;
  const longest = travel.longest - travel.travel;
  const leaveToArriveBy = (time) => at(time) - travel.on.minutes;
  const usual = Math.max(
    arrived + Math.min(longest, travel.visit + LUNCH.minutes + HOUR / 2),
    leaveToArriveBy("18:45"),
  );
  const budget = edge && trip.nights > 0 ? shortest : clamp(room, shortest, SIGHTSEEING[pace]);
  const window = { budget: Math.min(budget, longest), longest, until: usual };
  const inReach = ({ sight }) => !sight.needsNight || outline.via === outline.from;
  const worthTheStop = (option) => inReach(option) && mustSee(option);
  const plans = (only, until) => day.plans(outline.via, { ...window, only, until });
  const fits = (until) => plans(worthTheStop, until).length > 0;
  // A late dinner is a small price for what the stop was made for.
  const late = Math.min(DUSK, leaveToArriveBy("20:30"));
  const until = !fits(usual) && fits(late) ? late : usual;
  const crowdedOut = fits(until) && !plans(inReach, until).some(mustSee);
  day.tour(outline.via, { ...window, only: crowdedOut ? worthTheStop : inReach, until });
  day.lunch(outline.via);
  const lunchtime = day.slots.some((slot) => slot.kind === "meal") ? LUNCH.minutes : 0;
  day.freeUntil(arrived + shortest + lunchtime, outline.via, HOUR);
  day.lunch(outline.via);
}

/** Only easy visits follow the flight in, unless the group is moving on tomorrow. */
function firstAfternoon(context) {
  const { trip, day, outline, pace, fullDaysAhead } = context;
  day.lunched = true;
  day.now = Math.max(day.now, at("14:00")) + 30;
  const spare = COMFORTABLE_DAY[pace] - day.spentOn("travel", "visit", "event");
  const budget = Math.min(spare, minutesOf(trip.limits.easyDayHours) - day.spentOn("visit"));
  day.tour(outline.to, {
    only: ({ sight, rank }) => !sight.strenuous || (fullDaysAhead === 0 && rank < 3),
    until: DUSK,
    budget: fullDaysAhead > 0 ? budget - HOUR : budget,
  });
}

/** In a long stay the sights are spread out, and every few days an afternoon is left free. */
export function exploreHere(context) {
  const { trip, day, outline, travel, pace, fullDaysAhead, needsRest, easyDays } = context;
  if (outline.index === 0) return firstAfternoon(context);
  const place = outline.to;
  const fullDay = day.slots.length === 0;
  const daytime = day.sightsAt(place).filter(({ evening }) => !evening);
  const toSee = sum(daytime, ({ minutes }) => minutes);
  // Rest gives way to the must-sees that the days ahead cannot hold.
  const pressed = sum(daytime.filter(mustSee), ({ minutes }) => minutes) > HALF_DAY * fullDaysAhead;
  const scarce = toSee < 0.7 * HALF_DAY * fullDaysAhead;
  const beachHoliday =
    trip.atlas.place(place).scene === "beach" &&
    (trip.wishes.interests?.includes("beach") || trip.wishes.pace === "relaxed");
  const spacing = scarce ? Math.floor(fullDaysAhead / Math.ceil(toSee / HALF_DAY + 1)) : 0;
  const daysOff = scarce || (beachHoliday && !pressed) ? Math.max(1, spacing) : 0;
  if (fullDay && outline.index > 1 && easyDays < daysOff) return;

  const fairShare = Math.max(HALF_DAY, toSee / (fullDaysAhead + 1));
  const spare = COMFORTABLE_DAY[pace] - day.spentOn("travel", "visit", "event");
  const resting = (needsRest && !pressed) || outline.events.length > 0;
  const gala = outline.events.length > sessionsOf(outline).length;
  const timeLater = fullDaysAhead > 0 || (gala && day.spentOn("event") > 0);
  const tired = travel.driving > TIRING_DRIVE;
  if (!fullDay && (resting || tired) && timeLater) return day.lunch(place, { wait: true });
  const budget = Math.min(spare, SIGHTSEEING[pace] - day.spentOn("visit"), fairShare);
  const until = fullDay && resting ? at("14:30") : DUSK - (gala ? HOUR : 0);
  // Minor sights wait for a full day rather than follow a journey.
  const only = ({ rank }) => fullDay || travel.load < 2 * HOUR || rank < (tired ? 2 : 3);
  const longest = fullDay ? 10 * HOUR : spare;
  if (!fullDay && fullDaysAhead === 0 && isOwed(context, place)) {
    const room = travel.longest - day.spentOn("travel", "visit", "event");
    day.tour(place, { only: mustSee, until, budget, longest: room });
    if (!isOwed(context, place)) return day.lunch(place, { wait: true });
  }
  day.tour(place, { only, until, budget: resting ? Math.min(budget, HALF_DAY) : budget, longest });
  if (day.slots.length > 0) day.lunch(place, { wait: true });
}
