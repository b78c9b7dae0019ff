// One day's slots, written in order. Every slot has a kind, a start and an end:
//   arrive, depart  the international flights      travel  one leg, by `mode`
//   visit           a sight                        meal    lunch or dinner at a restaurant or hotel
//   event           a session at a venue           cruise  time aboard
//   free            time at leisure
// `meals` on a slot lists those that come with it. Suppliers are named later.
import { at, HOUR, lengthOf } from "../clock.js";
import { sum } from "../lists.js";
import { chooseVisits, gapAfterStop, LUNCH, openSights } from "./sightseeing.js";

const ROADSIDE_LUNCH_MINUTES = 45;
const SHORTEST_FREE_TIME = 2 * HOUR;

export function timetable(trip, log, { date, start, earliest }) {
  const slots = [];
  const day = { slots, now: Math.max(start, earliest), lunched: false };

  day.add = (kind, minutes, fields, from = day.now) => {
    slots.push({ kind, start: from, end: from + minutes, meals: [], ...fields });
    day.now = from + minutes;
    day.lunched ||= slots.at(-1).meals.includes("lunch");
  };

  day.spentOn = (...kinds) =>
    sum(
      slots.filter(({ kind }) => kinds.includes(kind)),
      lengthOf,
    );

  day.meal = (meal, place, from) => day.add("meal", LUNCH.minutes, { place, meals: [meal] }, from);

  /** Lunch here, if it is lunchtime. With `wait`, a group that is early waits for it. */
  day.lunch = (place, { wait = false } = {}) => {
    if (day.lunched || day.now > LUNCH.last || (day.now < LUNCH.from && !wait)) return;
    day.meal("lunch", place, wait ? Math.max(day.now, LUNCH.usual) : day.now);
  };

  day.freeUntil = (time, place, shortest = SHORTEST_FREE_TIME) => {
    if (time - day.now >= shortest) day.add("free", time - day.now, { place });
    day.now = Math.max(day.now, time);
  };

  day.travel = ({ legs, minutes: whole }) => {
    const missesLunch = day.now + whole > LUNCH.last;
    for (const { minutes, ...leg } of legs) {
      const overNoon = day.now < LUNCH.last && day.now + minutes > LUNCH.usual + HOUR / 2;
      const lunchStop = leg.mode === "road" && missesLunch && overNoon && !day.lunched;
      day.add("travel", minutes + (lunchStop ? ROADSIDE_LUNCH_MINUTES : 0), { ...leg, lunchStop });
      day.lunched ||= lunchStop;
    }
  };

  day.visit = (sight, from, minutes) => {
    const meals = sight.meal ? [sight.meal] : [];
    day.add("visit", minutes, { place: sight.place, name: sight.name, meals }, from);
    day.now += gapAfterStop(trip);
    log.mark(sight);
  };

  day.sightsAt = (place) => openSights(trip, log, log.ashore(place), date);

  /** The visits that `tour` would make. */
  day.plans = (place, { only = () => true, ...window }) =>
    chooseVisits(trip, day.sightsAt(place).filter(only), {
      ...window,
      now: day.now,
      lunched: day.lunched,
      earliest: slots.length === 0 ? Math.max(earliest, at("05:30")) : undefined,
    });

  day.tour = (place, window) => {
    for (const { sight, start: from, end, lunchAt, lunched } of day.plans(place, window)) {
      if (lunchAt !== null) {
        day.freeUntil(lunchAt, place);
        day.meal("lunch", place, lunchAt);
      }
      day.freeUntil(from, place);
      day.visit(sight, from, end - from);
      day.lunched = lunched;
    }
  };

  return day;
}
