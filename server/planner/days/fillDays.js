// Turns outlined days into timed ones.
import { at, clamp, DUSK, HOUR, lengthOf, minutesOf } from "../clock.js";
import { sortBy, sum } from "../lists.js";
import { sightsOn } from "../planned.js";
import { cruisesFor } from "../suppliers.js";
import { travelOf } from "./outline.js";
import { isSignature, LUNCH, openSights, sightLog } from "./sightseeing.js";
import { timetable } from "./timetable.js";

const USUAL_START = at("08:30");
const EARLY_START = at("07:00");
const DINNER = { usual: at("18:30"), last: at("20:30") };
const LATEST_NIGHT = at("22:00");
const IMMIGRATION_MINUTES = HOUR;
const HALF_DAY = 3.5 * HOUR;
const SIGHTSEEING = { relaxed: 4.5 * HOUR, standard: 6 * HOUR, packed: 7.5 * HOUR };
const COMFORTABLE_DAY = { relaxed: 8 * HOUR, standard: 9.5 * HOUR, packed: 10 * HOUR };
const DAYS_BETWEEN_RESTS = 3;

const toQuarter = (minutes) => Math.floor(minutes / 15) * 15;
const sessionsOf = (outline) => outline.events.filter(({ kind }) => kind !== "gala");

/** As late as the day allows: in time for lunch, for the visit on the way, and for dinner. */
function startOf({ outline, travel, ship, landing }) {
  if (landing) return EARLY_START;
  if (ship) return toQuarter(at(ship.boards) - travel.load);
  const byDinner = DUSK - travel.load - LUNCH.minutes;
  if (outline.index === 0) {
    if (sessionsOf(outline).length > 0) return at("06:30");
    const forVisit = outline.via ? at("11:00") - travel.out.minutes : Infinity;
    const ready = Math.min(byDinner, forVisit) - IMMIGRATION_MINUTES;
    return clamp(Math.floor(ready / 30) * 30, at("06:00"), at("12:00"));
  }
  const firstStop = outline.via ? travel.out.minutes + 2 * HOUR : travel.on.minutes;
  const byLunch = LUNCH.last - firstStop;
  const aim = byLunch >= at("07:30") || outline.via ? Math.min(byLunch, byDinner) : byDinner;
  return clamp(toQuarter(aim), EARLY_START, USUAL_START);
}

function sail({ trip, log, day, outline }, place, until, meals) {
  const room = Math.ceil((Math.min(until, DUSK) - day.now) / HALF_DAY);
  const excursions = openSights(trip, log.aboard(place), outline.date)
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

/** The last chance to see the place that the group is leaving. */
function lastMorning({ trip, day, outline, travel, pace, fullDaysAhead }) {
  const last = outline.overnight === null;
  const spare = COMFORTABLE_DAY[pace] - travel.load;
  const unhurried = travel.load <= HALF_DAY && fullDaysAhead > 0 && pace !== "relaxed";
  const signature = ({ sight }) => isSignature(trip.atlas, sight);
  // Today may be the only chance to see what the next place is known for.
  const awaited = !last && fullDaysAhead === 0 && day.sightsAt(outline.to).some(signature);
  const only = awaited ? signature : ({ sight }) => sight.rank <= (unhurried ? 2 : 1);
  const budget = Math.min(spare, last ? minutesOf(trip.limits.easyDayHours) : HALF_DAY);
  const until = Math.min(at("13:00"), at("17:15") - travel.load);
  day.tour(outline.from, {
    only,
    until,
    budget,
    longest: last ? budget : Math.min(spare, 5 * HOUR),
  });
  if (day.spentOn("visit") > 0) day.lunch(outline.from);
  else if (last && travel.load <= 2 * HOUR) day.freeUntil(at("11:00"), outline.from);
}

function visitOnTheWay({ trip, day, outline, travel, pace }) {
  const shortest = minutesOf(trip.limits.minVisitHours);
  const arrived = day.now;
  const edge = outline.index === 0 || outline.overnight === null;
  const room = minutesOf(trip.limits.longDayHours) - travel.travel;
  day.tour(outline.via, {
    budget: edge ? shortest : clamp(room, shortest, SIGHTSEEING[pace]),
    longest: travel.longest - travel.travel,
    until: Math.max(arrived + shortest, at("18:45") - travel.on.minutes),
  });
  day.lunch(outline.via);
  const lunchtime = day.slots.some((slot) => slot.kind === "meal") ? LUNCH.minutes : 0;
  day.freeUntil(arrived + shortest + lunchtime, outline.via, HOUR);
  day.lunch(outline.via);
}

/** In a long stay the sights are spread out, and every few days an afternoon is left free. */
function exploreHere(context) {
  const { trip, day, outline, travel, pace, fullDaysAhead, needsRest, touredYesterday } = context;
  const place = outline.to;
  const fullDay = day.slots.length === 0;
  if (outline.index === 0) {
    day.lunched = true;
    day.now = Math.max(day.now, at("14:00")) + 30;
    const spare = COMFORTABLE_DAY[pace] - day.spentOn("travel", "visit", "event");
    const budget = Math.min(spare, minutesOf(trip.limits.easyDayHours) - day.spentOn("visit"));
    const only = ({ sight }) => !sight.strenuous;
    return day.tour(place, {
      only,
      until: DUSK,
      budget: fullDaysAhead > 0 ? budget - HOUR : budget,
    });
  }
  const toSee = sum(day.sightsAt(place), ({ minutes, evening }) => (evening ? 0 : minutes));
  const scarce = toSee < 0.7 * HALF_DAY * fullDaysAhead;
  if (fullDay && scarce && touredYesterday && outline.index > 1) return;
  const fairShare = Math.max(HALF_DAY, toSee / (fullDaysAhead + 1));
  const spare = COMFORTABLE_DAY[pace] - day.spentOn("travel", "visit", "event");
  const resting = needsRest || outline.events.length > 0;
  const gala = outline.events.length > sessionsOf(outline).length;
  const timeLater = fullDaysAhead > 0 || (gala && day.spentOn("event") > 0);
  if (!fullDay && resting && timeLater) return day.lunch(place, { wait: true });
  const budget = Math.min(spare, SIGHTSEEING[pace] - day.spentOn("visit"), fairShare);
  const until = fullDay && resting ? at("13:00") : DUSK - (gala ? HOUR : 0);
  // Minor sights wait for a full day rather than follow a journey.
  const only = ({ sight }) => fullDay || travel.load < 2 * HOUR || sight.rank < 3;
  day.tour(place, { only, until, budget, longest: fullDay ? 10 * HOUR : spare });
  if (day.slots.length > 0) day.lunch(place, { wait: true });
}

function evening({ trip, day, outline, earlyTomorrow, lateYesterday }) {
  const place = outline.to;
  const gala = outline.events.find(({ kind }) => kind === "gala");
  if (gala) {
    day.freeUntil(at("19:00"), place);
    const fields = { place, event: gala.index, eventKind: "gala", length: 0, meals: ["dinner"] };
    return day.add("event", Math.max(2 * HOUR, LATEST_NIGHT - day.now), fields);
  }
  const atLeisure = day.slots.length === 0;
  day.freeUntil(DINNER.usual, place);
  if (day.now > DINNER.last) return;
  const spare = minutesOf(trip.limits.longDayHours) - day.spentOn("travel", "visit", "event");
  const startOfOuting = ({ sight, opens }) =>
    Math.max(opens, day.now + (sight.meal === "dinner" ? 0 : LUNCH.minutes + 15));
  const outing = day.sightsAt(place).find((option) => {
    const { sight, minutes, closes } = option;
    const start = startOfOuting(option);
    const welcome = outline.index > 0 && !earlyTomorrow && (!lateYesterday || sight.rank === 1);
    const dinesInTime = sight.meal !== "dinner" || start <= DINNER.last;
    const fits = minutes <= spare && start + minutes <= Math.min(closes, LATEST_NIGHT);
    return option.evening && welcome && dinesInTime && fits;
  });
  const start = outing && startOfOuting(outing);
  if (outing?.sight.meal !== "dinner" && (outing || !atLeisure)) day.meal("dinner", place);
  if (outing) day.visit(outing.sight, start, outing.minutes);
}

function fillDay(context) {
  const { trip, day, outline, travel, ship, landing } = context;
  const { from, via, to, overnight } = outline;
  if (outline.index === 0) {
    day.lunched = day.now >= LUNCH.from;
    day.add("arrive", IMMIGRATION_MINUTES, { place: from });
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
  day.travel(travel.on);
  if (meets && outline.index === 0 && !via) holdSessions(context);

  if (overnight === null) {
    return day.add("depart", trip.limits.internationalCheckInMinutes, { place: to });
  }
  if (ship) {
    day.now = Math.max(day.now, at(ship.boards));
    return sail(context, to, at("21:00"), ["lunch", "dinner"]);
  }
  if (!(via && from === to && outline.index > 0)) exploreHere(context);
  evening(context);
}

/** `kept` holds, by index, the finished days that stay as they are. */
export function fillDays(trip, outlines, kept = new Map()) {
  const { atlas } = trip;
  const log = sightLog(trip, outlines);
  for (const day of kept.values()) sightsOn(atlas, day).forEach(log.mark);
  const shipOf = (outline) =>
    outline?.afloat ? cruisesFor(trip, atlas.place(outline.to), trip.dates[0])[0] : null;
  const days = [];
  let daysSinceRest = 0;

  const lastNight = () => days.at(-1)?.slots.at(-1)?.end ?? 0;
  const earliestStart = () => lastNight() + minutesOf(trip.limits.restHours) - 24 * HOUR;

  function fill(outline) {
    const { index } = outline;
    const tomorrow = outlines[index + 1];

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
      touredYesterday: days
        .at(-1)
        ?.slots.some((slot) => slot.kind === "visit" && slot.start < at("12:00")),
      earlyTomorrow: tomorrow && (tomorrow.afloat || travelOf(trip, tomorrow).load > 8 * HOUR),
      fullDaysAhead: outlines
        .slice(index + 1, -1)
        .filter((later) => later.stay === outline.stay && !later.via && !later.afloat)
        .filter((later) => sessionsOf(later).length === 0).length,
    };
    const earliest = earliestStart();
    const day = timetable(trip, log, { date: outline.date, start: startOf(context), earliest });
    fillDay({ ...context, day });
    return { ...outline, slots: day.slots };
  }

  for (const outline of outlines) {
    const old = kept.get(outline.index);
    const day = old?.slots[0]?.start >= earliestStart() ? { ...old, ...outline } : fill(outline);
    const rested = day.slots.some((slot) => slot.kind === "free" && lengthOf(slot) >= 3 * HOUR);
    daysSinceRest = rested ? 0 : daysSinceRest + 1;
    days.push(day);
  }
  return days;
}
