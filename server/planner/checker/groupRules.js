// Does it hold this group, and give it what it asked for?
import { formatDay } from "../../../core/days.js";
import { coachesFor, roomsIn, shareRooms } from "../group.js";
import { sum, unique } from "../lists.js";
import { placesOn, sightsOn } from "../planned.js";
import { splitsIn } from "../text/notes.js";
import { CERTIFIED_DIETS } from "../trip.js";
import { dietName, eventName, listOf, plural } from "../words.js";
import { eachSlot, hard, warning } from "./findings.js";

function capacity({ trip, days }) {
  const { atlas, group } = trip;
  const places = days.flatMap((day) => {
    const names = placesOn(day);
    const shares = day.beds ? shareRooms(atlas, day, group) : [];
    return [
      atlas.coaches.length > 0 &&
        !coachesFor(atlas, group.pax, names).seats &&
        hard(`No coach is small enough for ${listOf(names)}.`, day),
      ...names
        .map(atlas.place)
        .map(
          (place) =>
            group.pax > (place?.maxGroup ?? Infinity) &&
            warning(
              `${place.name} is comfortable for up to ${place.maxGroup} guests; this group is ${group.pax}.`,
              day,
            ),
        ),
      ...shares.map(
        ({ name, lodging, rooms }) =>
          lodging &&
          rooms > roomsIn(lodging) &&
          hard(`${name} has ${plural(roomsIn(lodging), "room")}, and ${rooms} are needed.`, day),
      ),
    ];
  });
  const seats = eachSlot(days, ["meal", "event"], (slot, day) => {
    const holds = atlas.entry(slot.kind === "meal" ? "restaurants" : "venues", slot)?.capacity;
    return (
      group.pax > (holds ?? Infinity) &&
      hard(`${slot.name} holds ${holds}; the group is ${group.pax}.`, day)
    );
  });
  const splits = splitsIn(trip, days).map(({ day, message }) => warning(message, days[day - 1]));
  return [...places, ...seats, ...splits];
}

/** How a requested event fared: where it is held, and what differs from the wish. */
export function judgeEvent(trip, days, wish, index) {
  const held = eachSlot(days, ["event"], (slot, day) =>
    slot.event === index ? [{ slot, day }] : [],
  );
  const { days: wanted, hosts } = trip.events[index];
  const name = eventName(wish.kind, wanted);
  if (held.length === 0) {
    const why =
      hosts.length === 0 ? `no venue holds ${trip.group.pax} guests` : "no day has room for it";
    return { name, held, fault: `The ${name} is not in the program: ${why}.` };
  }
  const [{ slot, day }] = held;
  const length = sum(held, (session) => session.slot.length);
  const moving = held.some((session) => session.day.from !== session.day.to);
  const faults = [
    length < wanted && `has only ${plural(length, "day")}`,
    wish.date &&
      day.date !== wish.date &&
      `is on ${formatDay(day.date)}, not ${formatDay(wish.date)}`,
    wish.kind === "conference" && moving && "is on a day with a change of city",
  ].filter(Boolean);
  const elsewhere = wish.place && trip.atlas.recognise(wish.place)?.name !== slot.place;
  return {
    name,
    held,
    fault: faults.length > 0 && `The ${name} ${listOf(faults)}.`,
    moved:
      elsewhere &&
      `The ${name} is in ${slot.place}, as it cannot be held for ${trip.group.pax} guests in ${wish.place}.`,
  };
}

const events = ({ trip, days }) =>
  (trip.wishes.events ?? []).flatMap((wish, index) => {
    const { name, held, fault, moved } = judgeEvent(trip, days, wish, index);
    const day = held[0]?.day;
    const early = wish.kind === "gala" && !wish.date && !wish.place && day?.index < trip.nights - 2;
    return [
      fault && hard(fault, day),
      moved && warning(moved, day),
      early && warning(`The ${name} is not on one of the last two nights.`, day),
    ];
  });

/** The restaurants in the plan that do not list a diet. */
const kitchensWithout = (trip, days, diet) =>
  eachSlot(days, ["meal"], (slot) => {
    const restaurant = slot.table === "restaurants" && trip.atlas.entry("restaurants", slot);
    return restaurant && !restaurant.diets.includes(diet) ? [slot.name] : [];
  });

export const needsOwnCaterer = (trip, days, diet) =>
  CERTIFIED_DIETS.includes(diet) && kitchensWithout(trip, days, diet).length > 0;

export const strenuousSights = (trip, days) =>
  days.flatMap((day) =>
    sightsOn(trip.atlas, day)
      .filter((sight) => sight.strenuous)
      .map(({ name }) => ({ name, day })),
  );

function needs({ trip, days }) {
  const { diets = [], limitedMobility, other = [] } = trip.wishes;
  const kinds = unique(diets.map(({ kind }) => kind));
  return [
    ...eachSlot(
      days,
      ["meal"],
      (slot, day) =>
        slot.name &&
        kinds.some((kind) => !slot.diets.includes(kind)) &&
        hard(`The diets are not passed on to ${slot.name}.`, day),
    ),
    ...kinds.map(
      (kind) =>
        needsOwnCaterer(trip, days, kind) &&
        warning(
          `${plural(kitchensWithout(trip, days, kind).length, "restaurant")} cannot cook ${dietName(kind)}; order those meals in.`,
        ),
    ),
    ...(limitedMobility ? strenuousSights(trip, days) : []).map(({ name, day }) =>
      hard(`${name} is too hard with limited mobility.`, day),
    ),
    ...other.map((wish) => warning(`Not planned for: "${wish}"`)),
  ];
}

export const groupRules = { capacity, events, needs };
