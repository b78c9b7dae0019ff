// Does each day fit on the clock, and would a group enjoy it?
import {
  inClosedSeason,
  openingHours,
  periodsOn,
  shutForHoliday,
  shutOnWeekday,
} from "../calendar.js";
import { at, formatTime, HOUR, lengthOf, minutesOf } from "../clock.js";
import { sum } from "../lists.js";
import { isAtLeisure, sightsOn, staysOf } from "../planned.js";
import { weatherIn } from "../text/notes.js";
import { duration, plural } from "../words.js";
import { eachSlot, hard, slotsOf, warning } from "./findings.js";

const HALF_DAY = 3 * HOUR;
const DAYS_FOR_EACH_REST = 5;
const MOST_EMPTY_DAYS = 3;

const minutesIn = (day, ...kinds) => sum(slotsOf(day, ...kinds), lengthOf);
const legsBy = (day, ...modes) => day.slots.filter((slot) => modes.includes(slot.mode));

function spacing({ limits, atlas, group }, day) {
  const stop = group.pax > limits.largeGroupPax ? limits.largeGroupStopMinutes : 0;
  return day.slots.map((slot, index) => {
    const next = day.slots[index + 1];
    if (next && next.start < slot.end + (slot.kind === "visit" ? stop : 0)) {
      return hard(`Two things overlap at ${formatTime(next.start)}.`, day);
    }
    if (slot.mode !== "flight") return false;
    const after = next?.mode === "flight" ? 0 : limits.afterFlightMinutes;
    const needed = minutesOf(atlas.link(slot)?.hours ?? 0) + limits.domesticCheckInMinutes + after;
    return (
      lengthOf(slot) < needed &&
      hard(`The flight to ${slot.to} needs ${duration(needed)} in all.`, day)
    );
  });
}

function hours({ trip, days }) {
  const { maxDayHours, longDayHours, restHours } = trip.limits;
  return days.flatMap((day, index) => {
    const busy = minutesIn(day, "travel", "visit");
    const length = `${duration(busy)} of travel and visits`;
    const lastNight = days[index - 1]?.slots.at(-1)?.end ?? -Infinity;
    const rest = 24 * HOUR - lastNight + (day.slots[0]?.start ?? Infinity);
    return [
      ...spacing(trip, day),
      busy > minutesOf(maxDayHours)
        ? hard(`${length}; the limit is ${maxDayHours} hours.`, day)
        : busy > minutesOf(longDayHours) && warning(`A long day: ${length}.`, day),
      rest < minutesOf(restHours) && hard(`Only ${duration(rest)} of rest before this day.`, day),
    ];
  });
}

function driving({ trip, days }) {
  const { maxDriveHours, longDriveHours, driveBreakAfterHours } = trip.limits;
  const driven = (day) => sum(legsBy(day, "road", "transfer"), (leg) => leg.moving);
  const isLong = (day) => Boolean(day) && driven(day) > minutesOf(longDriveHours);
  return days.flatMap((day, index) => {
    const time = `${duration(driven(day))} of driving`;
    const unbroken = day.slots.filter((leg, position) => {
      if (leg.mode !== "road") return false;
      // One of its breaks is spent between this leg and the next.
      const stretches = leg.breaks + (day.slots[position + 1]?.mode === "road" ? 0 : 1);
      return leg.moving > stretches * minutesOf(driveBreakAfterHours);
    });
    return [
      ...unbroken.map((leg) =>
        hard(`The drive to ${leg.to} needs a break every ${driveBreakAfterHours} hours.`, day),
      ),
      driven(day) > minutesOf(maxDriveHours)
        ? hard(`${time}; the limit is ${maxDriveHours} hours.`, day)
        : isLong(day) &&
          warning(
            isLong(days[index - 1]) ? `${time}, for the second day running.` : `${time}.`,
            day,
          ),
    ];
  });
}

function arrivalDay({ trip, days: [day] }) {
  if (trip.isExcursion) return [];
  const visits = minutesIn(day, "visit");
  const travel = minutesIn(day, "travel");
  return [
    visits > minutesOf(trip.limits.easyDayHours) &&
      warning(`${duration(visits)} of visits on the day of arrival.`, day),
    day.overnight &&
      travel > 3.5 * HOUR &&
      warning(`${duration(travel)} of travel straight after landing.`, day),
    day.afloat && warning("A late flight would miss the ship on the day of arrival.", day),
    slotsOf(day, "event").length > 0 && warning("An event is on the day of arrival.", day),
  ];
}

function departureDay({ trip: { limits, isExcursion }, days }) {
  if (isExcursion) return [];
  const day = days.at(-1);
  const last = day.slots.at(-1);
  const [visits, travel] = [minutesIn(day, "visit"), minutesIn(day, "travel")];
  const inTime = last?.kind === "depart" && lengthOf(last) >= limits.internationalCheckInMinutes;
  return [
    !inTime &&
      hard(
        `The group must be at the airport ${duration(limits.internationalCheckInMinutes)} before its flight.`,
        day,
      ),
    last?.end >= 24 * HOUR && hard("The flight home could not leave before midnight.", day),
    days.length > 1 &&
      travel > limits.lastNightFromAirportMinutes &&
      warning(`The last day has ${duration(travel)} of travel before the flight home.`, day),
    days.length > 1 &&
      visits > minutesOf(limits.easyDayHours) &&
      warning(`${duration(visits)} of visits on the last day.`, day),
    slotsOf(day, "cruise").length > 0 &&
      warning("The cruise lands on the day of the flight home.", day),
    legsBy(day, "flight").length > 0 &&
      warning("A domestic flight connects with the flight home.", day),
  ];
}

const TABLE_OF = { visit: "sights", meal: "restaurants" };

const open = ({ trip: { atlas }, days }) =>
  eachSlot(days, ["visit", "meal"], (slot, day) => {
    const entry = atlas.entry(TABLE_OF[slot.kind], slot);
    if (!entry) return [];
    const holiday =
      shutForHoliday(atlas, entry, day.date) && hard(`${slot.name} is shut for the holiday.`, day);
    if (slot.kind === "meal") {
      return [
        holiday,
        !entry.meals.includes(slot.meals[0]) &&
          hard(`${slot.name} does not serve ${slot.meals[0]}.`, day),
      ];
    }
    const { opens, closes } = openingHours(entry);
    return [
      holiday,
      shutOnWeekday(entry, day.date) &&
        hard(`${slot.name} opens only on ${entry.weekdays.join(", ")}.`, day),
      (slot.start < opens || slot.end > closes) &&
        hard(`${slot.name} is open from ${formatTime(opens)} to ${formatTime(closes)}.`, day),
    ];
  });

function pace({ trip, days }) {
  const stays = staysOf(days);
  const nightsAt = (name) => sum(stays, (stay) => (stay.place === name ? stay.nights : 0));
  const rests = days.filter((day) =>
    slotsOf(day, "free").some((slot) => lengthOf(slot) >= HALF_DAY),
  ).length;
  const hurried = stays.find(
    (_, index) =>
      index + 2 < stays.length && stays.slice(index, index + 3).every((s) => s.nights === 1),
  );
  const empty = days.filter(
    (day) => isAtLeisure(day) && trip.atlas.place(day.to)?.scene !== "beach",
  );
  return [
    empty.length > MOST_EMPTY_DAYS &&
      warning(`${empty.length} days have nothing to see. Suggest another place.`, empty[0]),
    ...stays.map(({ place, day }) => {
      const fewest = trip.atlas.place(place)?.minNights;
      return (
        nightsAt(place) < fewest &&
        warning(`${place} has ${plural(nightsAt(place), "night")} and deserves ${fewest}.`, day)
      );
    }),
    hurried && warning("Three or more one-night stays in a row.", hurried.day),
    rests < Math.floor(days.length / DAYS_FOR_EACH_REST) &&
      warning(
        `A full program: ${rests === 0 ? "no free half-day" : `only ${plural(rests, "free half-day")}`} in ${days.length} days.`,
      ),
  ];
}

function season({ trip, days }) {
  const { atlas } = trip;
  const closed = days.flatMap((day) => {
    const ship =
      day.afloat && atlas.entry("cruises", { place: day.overnight, name: day.beds?.names[0] });
    return [...sightsOn(atlas, day), ship, ...slotsOf(day, "travel").map(atlas.link)]
      .filter((entry) => entry && inClosedSeason(entry, day.date))
      .map(({ name, mode, to }) =>
        hard(`${name ?? `The ${mode} to ${to}`} is in its closed season.`, day),
      );
  });
  const periods = days.flatMap((day) =>
    periodsOn(atlas, day.to, day.date)
      .filter((period) => period.note || atlas.holidays.includes(period))
      .map(({ name, note, surchargePct }) => {
        const surcharge = surchargePct ? ` Rates include its ${surchargePct}% surcharge.` : "";
        return warning(
          `${name}: ${(note ?? "a public holiday").replace(/\.$/, "")}.${surcharge}`,
          day,
        );
      }),
  );
  return [
    ...closed,
    ...periods,
    ...weatherIn(trip, days).map(({ day, message }) => warning(message, days[day - 1])),
  ];
}

const MEAL_TIMES = { lunch: [at("11:00"), at("14:00")], dinner: [at("17:30"), at("20:30")] };

const meals = ({ days }) =>
  days.flatMap((day) =>
    Object.entries(MEAL_TIMES).flatMap(([meal, [first, last]]) => {
      const served = day.slots.filter((slot) => slot.meals.includes(meal));
      const mistimed = served.find(
        (slot) => slot.kind === "meal" && (slot.start < first || slot.start > last),
      );
      return [
        served.length > 1 && hard(`The day has ${meal} twice.`, day),
        mistimed && hard(`The day has ${meal} at ${formatTime(mistimed.start)}.`, day),
      ];
    }),
  );

export const timeRules = { hours, driving, arrivalDay, departureDay, open, pace, season, meals };
