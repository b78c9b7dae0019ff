// Turns outlined days into timed ones.
import { at, clamp, DUSK, HOUR, lengthOf, minutesOf } from "../clock.js";
import { sortBy } from "../lists.js";
import { sightsOn } from "../planned.js";
import { cruisesFor } from "../suppliers.js";
import { DINNER, evening } from "./evening.js";
import { travelOf } from "./outline.js";
import { LUNCH, openSights, sightLog } from "./sightseeing.js";
import { timetable } from "./timetable.js";
import { exploreHere, HALF_DAY, lastMorning, sessionsOf, visitOnTheWay } from "./touring.js";

const USUAL_START = at("08:30");
const EARLY_START = at("07:00");
const IMMIGRATION_MINUTES = HOUR;
const BOARDING_MINUTES = 15;
const SHORT_RIDE = HOUR;
const DAYS_BETWEEN_RESTS = 3;

const toQuarter = (minutes) => Math.floor(minutes / 15) * 15;

/** As late as the day allows: in time for lunch, for the visit on the way, and for dinner. */
function startOf({ trip, outline, travel, ship, landing, fullDaysAhead }) {
  if (landing) return EARLY_START;
  if (ship) return toQuarter(at(ship.boards) - travel.load);
  const byDinner = DUSK - travel.load - LUNCH.minutes;
  if (trip.isExcursion) return at("08:00");
  if (outline.index === 0) {
    if (sessionsOf(outline).length > 0) return at("06:30");
    const visitFrom = outline.overnight === null ? USUAL_START + HOUR / 2 : at("11:00");
    const forVisit = outline.via ? visitFrom - travel.out.minutes : Infinity;
    // A first night away from the gateway may bring the only afternoon there.
    const fleeting = outline.from !== outline.to && fullDaysAhead === 0;
    const visit = fleeting ? trip.journeys.visitAt(trip.atlas.place(outline.to)) : 0;
    const forAfternoon = Math.max(byDinner - visit, at("10:00"));
    const ready = Math.min(byDinner, forVisit, forAfternoon) - IMMIGRATION_MINUTES;
    return clamp(Math.floor(ready / 30) * 30, at("06:00"), at("12:00"));
  }
  const firstStop = outline.via ? travel.out.minutes + 2 * HOUR : travel.on.minutes;
  const byLunch = LUNCH.last - firstStop;
  const aim = byLunch >= at("07:30") || outline.via ? Math.min(byLunch, byDinner) : byDinner;
  return clamp(toQuarter(aim), EARLY_START, USUAL_START);
}

function sail({ trip, log, day, outline }, place, until, meals) {
  const room = Math.ceil((Math.min(until, DUSK) - day.now) / HALF_DAY);
  const excursions = openSights(trip, log, log.aboard(place), outline.date)
    .filter(({ opens, closes, minutes }) => opens + minutes <= until && day.now + minutes <= closes)
    .slice(0, room)
    .map(({ sight }) => sight);
  excursions.forEach(log.mark);
  const names = excursions.map(({ name }) => name);
  day.add("cruise", until - day.now, { place, meals, excursions: names });
}

function holdSessions({ day, outline }) {
  const inOrder = sortBy(sessionsOf(outline), ({ kind }) => kind !== "conference");
  for (const { index, kind, length } of inOrder) {
    const meals = kind === "conference" && !day.lunched ? ["lunch"] : [];
    if (day.now > at("10:00")) day.lunch(outline.to, { wait: true });
    const hours = kind === "conference" ? 4 : 3;
    const fields = { place: outline.to, event: index, eventKind: kind, length, meals };
    day.add(
      "event",
      (length < 1 ? hours : 2 * hours) * HOUR,
      fields,
      Math.max(day.now, at("09:00")),
    );
    day.now += 30;
  }
}

function fillDay(context) {
  const { trip, day, outline, travel, ship, landing } = context;
  const { from, via, to, overnight } = outline;
  if (outline.index === 0) {
    day.lunched = day.now >= LUNCH.from;
    day.add("arrive", trip.isExcursion ? BOARDING_MINUTES : IMMIGRATION_MINUTES, { place: from });
  }
  if (landing && ship) return sail(context, to, at("21:00"), ["breakfast", "lunch", "dinner"]);
  // The brunch before landing stands in for lunch.
  if (landing) sail(context, from, at(landing.lands), ["breakfast", "lunch"]);

  const meets = sessionsOf(outline).length > 0;
  const leaving = outline.index > 0 && (from !== to || overnight === null);
  if (meets && outline.index > 0) holdSessions(context);
  else if (leaving && !via && !ship && !landing) lastMorning(context);
  day.travel(travel.out);
  if (via) (meets ? holdSessions : visitOnTheWay)(context);
  const dayTrip = via && from === to && outline.index > 0 && overnight !== null;
  // A neighbouring town is at its best after dark, and the hotel is only a short ride away.
  if (dayTrip && travel.on.minutes <= SHORT_RIDE && outline.events.length === 0) {
    evening(context, via, travel.on.minutes);
    return day.travel(travel.on);
  }
  if (overnight === null && outline.events.some(({ kind }) => kind === "gala"))
    evening(context, to);
  day.travel(travel.on);
  if (meets && outline.index === 0 && !via) holdSessions(context);

  if (overnight === null) {
    const minutes = trip.isExcursion ? BOARDING_MINUTES : trip.limits.internationalCheckInMinutes;
    return day.add("depart", minutes, { place: to });
  }
  if (ship) {
    day.now = Math.max(day.now, at(ship.boards));
    return sail(context, to, at("21:00"), ["lunch", "dinner"]);
  }
  if (!dayTrip) exploreHere(context);
  evening(context, to);
}

/** `kept` lists the finished days that stay as they are. */
export function fillDays(trip, outlines, kept = []) {
  const { atlas } = trip;
  const log = sightLog(trip, outlines);
  for (const day of kept) sightsOn(atlas, day).forEach(log.mark);
  const shipOf = (outline) =>
    outline?.afloat ? cruisesFor(trip, atlas.place(outline.to), trip.dates[0])[0] : null;
  const days = [];
  let daysSinceRest = 0;

  const lastNight = () => days.at(-1)?.slots.at(-1)?.end ?? 0;
  const earliestStart = () => lastNight() + minutesOf(trip.limits.restHours) - 24 * HOUR;

  /** The days since this stay's last morning of sightseeing; endless if it has had none. */
  function easyDaysAt(stay) {
    const isMorningVisit = ({ kind, start }) => kind === "visit" && start < at("12:00");
    const last = days.findLast((day) => day.stay === stay && day.slots.some(isMorningVisit));
    return last ? days.length - 1 - last.index : Infinity;
  }

  function fill(outline) {
    const { index } = outline;
    const tomorrow = outlines[index + 1];
    const earlyTomorrow =
      tomorrow && travelOf(trip, tomorrow).load > (tomorrow.afloat ? 4 : 8) * HOUR;

    const context = {
      trip,
      log,
      outline,
      travel: travelOf(trip, outline),
      ship: shipOf(outline),
      landing: shipOf(outlines[index - 1]),
      pace: trip.wishes.pace ?? (trip.wishes.limitedMobility ? "relaxed" : "standard"),
      needsRest: daysSinceRest >= DAYS_BETWEEN_RESTS,
      lateYesterday: lastNight() > DINNER.last,
      easyDays: easyDaysAt(outline.stay),
      earlyTomorrow,
      busyTomorrow: earlyTomorrow || Boolean(tomorrow?.via || tomorrow?.afloat),
      fullDaysAhead: outlines
        .slice(index + 1, -1)
        .filter((later) => later.from === outline.to && later.to === outline.to)
        .filter((later) => !later.via && !later.afloat && sessionsOf(later).length === 0).length,
    };
    const earliest = earliestStart();
    const day = timetable(trip, log, { date: outline.date, start: startOf(context), earliest });
    fillDay({ ...context, day });
    return { ...outline, slots: day.slots };
  }

  for (const outline of outlines) {
    const old = kept.find(({ index }) => index === outline.index);
    const day = old?.slots[0]?.start >= earliestStart() ? { ...old, ...outline } : fill(outline);
    const rested = day.slots.some((slot) => slot.kind === "free" && lengthOf(slot) >= 3 * HOUR);
    daysSinceRest = rested ? 0 : daysSinceRest + 1;
    days.push(day);
  }
  return days;
}
