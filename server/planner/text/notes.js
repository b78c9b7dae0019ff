// What the partner and their client should know beside the program. No prices.
import { formatDay } from "../../../core/days.js";
import { hasBadWeather, inClosedSeason, openingHours, periodsOn } from "../calendar.js";
import { formatTime } from "../clock.js";
import { shareRooms } from "../group.js";
import { unique } from "../lists.js";
import { isAtLeisure, placesOn } from "../planned.js";
import { shipsNeeded } from "../suppliers.js";
import { listOf, plural } from "../words.js";
import { withArticles } from "./phrasebook.js";

function flightNote(trip, { days }) {
  if (trip.isExcursion) {
    return `The day starts and ends at the group's own hotel in ${days[0].from}; no night is included.`;
  }
  const [arrival, departure] = [days[0].slots[0], days.at(-1).slots.at(-1)];
  const leaves = Math.ceil(departure.end / 15) * 15;
  return (
    `The times assume a flight that lands at ${arrival.place} by ${formatTime(arrival.start)} and ` +
    `one that leaves ${departure.place} at ${formatTime(leaves)} or later. ` +
    "The first and last days are adjusted once the flights are known."
  );
}

/** Every way in which the group is divided, each as `{ day, message }`. */
export function splitsIn({ atlas, group }, days) {
  return days.flatMap((day) => {
    const shares = day.beds ? shareRooms(atlas, day, group) : [];
    const ships = day.afloat && shares[0].lodging ? shipsNeeded(shares[0].lodging, group.rooms) : 1;
    const hotels = listOf(shares.map(({ name, rooms }) => `${name} (${plural(rooms, "room")})`));
    const turns = day.slots.map((slot) => {
      const travels = slot.kind === "travel";
      const entry = travels
        ? atlas.link(slot)
        : slot.kind === "visit" && atlas.entry("sights", slot);
      const count = Math.ceil(group.pax / (entry?.capacity ?? group.pax));
      if (count === 1) return null;
      return travels
        ? `From ${slot.from} to ${slot.to} the group travels on ${plural(count, slot.mode)}.`
        : `${slot.name}: the group divides into ${count} parties.`;
    });
    return [
      shares.length > 1 && `In ${day.overnight} the group is split between ${hotels}.`,
      ships > 1 && `In ${day.overnight} the group sails on ${ships} sister ships.`,
      ...turns,
    ]
      .filter(Boolean)
      .map((message) => ({ day: day.index + 1, message }));
  });
}

/** The places that the tour meets in their bad weather, each with an indoor fallback if it has one. */
export function weatherIn({ atlas }, days) {
  const visited = new Set(days.flatMap((day) => day.slots.map((slot) => slot.name)));
  return days.flatMap((day) =>
    placesOn(day)
      .map(atlas.place)
      .filter((place) => place && hasBadWeather(place, day.date))
      .map((place) => {
        const indoors = place.sights.filter(
          (sight) =>
            sight.indoor &&
            sight.cruise !== "aboard" &&
            !openingHours(sight).evening &&
            !inClosedSeason(sight, day.date),
        );
        const spare = indoors.find((sight) => !visited.has(sight.name));
        const outlook = `The weather in ${place.name} at this time of year can bring ${place.weatherNote ?? "disruption"}.`;
        const fallback = spare
          ? ` Indoor fallback: ${spare.name}.`
          : " The guide keeps the indoor visits for the worst of it.";
        const message = withArticles(atlas, outlook) + (indoors.length > 0 ? fallback : "");
        return { day: day.index + 1, message };
      }),
  );
}

function roomingNote({ brief, group, nights }) {
  if (nights === 0 || group.singles === (brief.singles ?? 0)) return null;
  const who =
    group.freePlaces >= group.singles ? "the guest with the free place" : "one more guest";
  return `The numbers are odd, so ${who} has a single room, which is in the total.`;
}

function holidayNote({ name, shutFrom, shutTo }) {
  const [first, last] = [shutFrom, shutTo].map((day) => day && formatDay(day, "D MMMM"));
  const dates = first ? ` (${unique([first, last]).join(" to ")})` : "";
  return `The tour falls around ${name}${dates}, when hotels and transport fill early.`;
}

/** Holidays count on any day of the tour, and seasons on its nights. */
const calendarNotes = ({ atlas }, { days }) =>
  days.flatMap((day) =>
    periodsOn(atlas, day.to, day.date).flatMap((period) =>
      atlas.holidays.includes(period)
        ? [holidayNote(period), period.notice]
        : [day.overnight && period.notice],
    ),
  );

export function writeNotes(trip, plan) {
  const notes = [
    flightNote(trip, plan),
    ...plan.added.map(({ place, reason }) => `${place} was added to the route. ${reason}`),
    roomingNote(trip),
    plan.days.some(isAtLeisure) &&
      "Days at leisure have no coach or guide by day, and meals not listed are on own account.",
    ...[...splitsIn(trip, plan.days), ...weatherIn(trip, plan.days)].map(({ message }) => message),
    ...calendarNotes(trip, plan),
    "Every service is on request until the booking is confirmed.",
  ];
  return unique(notes.filter(Boolean));
}
