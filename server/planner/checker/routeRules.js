// Is this the tour that was asked for, and can it be travelled?
import { shareRooms } from "../group.js";
import { groupBy, sum, unique } from "../lists.js";
import { placesIn, placesOn, staysOf, unseenPlaces } from "../planned.js";
import { duration, plural } from "../words.js";
import { eachSlot, hard, slotsOf, warning } from "./findings.js";

const TABLE_OF = { visit: "sights", event: "venues" };
const MOST_STAYS_TO_REORDER = 20;

const dates = ({ trip, days }) => [
  days.map((day) => day.date).join() !== trip.dates.join() &&
    hard(`The days are not the ${trip.dates.length} dates of the brief, in order.`),
];

function beds({ trip, days }) {
  return days.flatMap((day) => {
    if (day === days.at(-1)) return day.beds && hard("The last day has a bed.", day);
    if (!day.beds?.names.length) return hard("This night has no bed.", day);
    if (day.overnight !== day.to)
      return hard(`The bed is not in ${day.to}, where the day ends.`, day);
    const tier = trip.tierAt(trip.atlas.place(day.overnight));
    return shareRooms(trip.atlas, day, trip.group).map(
      ({ name, lodging }) =>
        lodging &&
        lodging.tier !== tier &&
        warning(
          `${day.overnight}: ${name} is ${lodging.tier}-star, and the brief asks for ${tier}.`,
          day,
        ),
    );
  });
}

/** From reaching a place to leaving it, on one day. */
function minutesAt(day, place) {
  const reached = day.slots.find((slot) => slot.kind === "travel" && slot.to === place);
  const left = day.slots.findLast((slot) => slot.kind === "travel" && slot.from === place);
  const stops = day.slots.some(
    (slot) => slot.place === place && !["arrive", "depart"].includes(slot.kind),
  );
  return reached && left && stops ? left.start - reached.end : 0;
}

function coverage({ trip, days, plan }) {
  const shortest = trip.limits.minVisitHours * 60;
  const covered = (name) =>
    days.some((day) => day.overnight === name || minutesAt(day, name) >= shortest);
  const reasonIn = (list, name) => list.find(({ place }) => place === name)?.reason;
  const seen = unique(
    days.flatMap((day) => [...slotsOf(day, "visit", "event").map((s) => s.place), day.overnight]),
  );
  const missing = [
    ...trip.requested.map(({ name }) => name).filter((name) => !covered(name)),
    ...trip.unknown,
  ];
  return [
    ...missing.map((name) => {
      const reason = reasonIn(plan.omitted, name);
      if (!reason)
        return hard(`${name} was asked for, but has no night, no real visit and no reason.`);
      return warning(
        trip.unknown.includes(name)
          ? `"${name}" is not in the catalogue.`
          : `${name} is left out. ${reason}`,
      );
    }),
    ...unseenPlaces(trip, days).map((name) => warning(`The program shows nothing of ${name}.`)),
    ...trip.avoided.map(({ name }) => seen.includes(name) && hard(`${name} was ruled out.`)),
    ...seen.map(
      (name) =>
        name &&
        !trip.wanted.some((place) => place.name === name) &&
        !reasonIn(plan.added, name) &&
        hard(`${name} was not asked for, and no reason is given.`),
    ),
  ];
}

function realItems({ trip: { atlas }, days }) {
  return days.flatMap((day) => {
    let here = day.from;
    const unknown = (name) => hard(`${name} is not in the catalogue.`, day);
    const inSlots = day.slots.map((slot) => {
      if (slot.kind === "travel") return void (here = slot.to);
      if (slot.place !== here)
        return hard(
          `${slot.name ?? "A stop"} is in ${slot.place}, but the group is in ${here}.`,
          day,
        );
      return (
        slot.name && !atlas.entry(TABLE_OF[slot.kind] ?? slot.table, slot) && unknown(slot.name)
      );
    });
    const inBeds = (day.beds?.names ?? []).map(
      (name) => !atlas.entry(day.beds.table, { place: day.overnight, name }) && unknown(name),
    );
    return [
      ...inSlots,
      ...inBeds,
      ...placesOn(day).map((name) => !atlas.place(name) && unknown(name)),
    ];
  });
}

function links({ trip, days }) {
  return days.flatMap((day, index) => {
    const legs = slotsOf(day, "travel");
    const reached = [day.from, ...legs.map((leg) => leg.to)];
    const flights = legs.filter((leg) => leg.mode === "flight");
    const throughHub =
      flights.length === 2 &&
      flights[0].to === flights[1].from &&
      trip.atlas.place(flights[0].to)?.hub;
    return [
      index > 0 &&
        day.from !== days[index - 1].to &&
        hard("The day does not start where the last one ended.", day),
      (legs.some((leg, i) => leg.from !== reached[i]) || reached.at(-1) !== day.to) &&
        hard(`The day's travel does not lead from ${day.from} to ${day.to}.`, day),
      ...legs.map((leg) => {
        const link = trip.atlas.link(leg);
        const named = `${leg.mode} from ${leg.from} to ${leg.to}`;
        if (!link) return leg.from !== leg.to && hard(`The catalogue has no ${named}.`, day);
        return link.confirmFirst && warning(`Confirm that the ${named} runs on this date.`, day);
      }),
      throughHub && warning(`Two flights in a day, through ${flights[0].to}.`, day),
      !throughHub &&
        flights.length > 1 &&
        hard(`${plural(flights.length, "flight")} in one day.`, day),
    ];
  });
}

function gateways({ trip, days }) {
  if (trip.isExcursion) return [];
  const ends = [
    ["starts", days[0].from, trip.wishes.arrivalPlace, days[0]],
    ["ends", days.at(-1).to, trip.wishes.departurePlace, days.at(-1)],
  ];
  return ends.map(([verb, name, wish, day]) => {
    const stated = wish && trip.atlas.recognise(wish);
    if (stated?.gateway)
      return stated.name !== name && hard(`The tour ${verb} in ${name}, not ${stated.name}.`, day);
    return (
      trip.atlas.place(name)?.gateway !== "international" &&
      hard(`The tour ${verb} in ${name}, which is not an international gateway.`, day)
    );
  });
}

/** The least travel found by reversing any stretch of the stops, the gateways staying put. */
function bestOrderMinutes(minutesBetween, stops) {
  const total = (order) =>
    sum(order.slice(1).map((stop, index) => minutesBetween(order[index], stop)));
  let best = stops;
  for (let improved = true; improved;) {
    improved = false;
    for (let from = 1; from < stops.length - 2; from += 1) {
      for (let to = from + 2; to < stops.length; to += 1) {
        const order = [
          ...best.slice(0, from),
          ...best.slice(from, to).reverse(),
          ...best.slice(to),
        ];
        if (total(order) < total(best)) [best, improved] = [order, true];
      }
    }
  }
  return { planned: total(stops), best: total(best) };
}

/** Whether the places asked for come in an order that runs down the country and up again. */
function turningBack({ trip: { atlas, requested }, days }) {
  const order = unique(atlas.places.map((place) => place.region));
  const regions = placesIn(days)
    .map(atlas.place)
    .filter((place) => requested.includes(place))
    .map((place) => place.region)
    .filter((region, index, all) => region !== all[index - 1]);
  const ways = regions.slice(1).map((to, at) => order.indexOf(to) > order.indexOf(regions[at]));
  return unique(ways).length > 1 && warning(`The route turns back: ${regions.join(", then ")}.`);
}

function backtracking({ trip, days }) {
  const stays = staysOf(days);
  const returns = [
    ...[...groupBy(stays, (stay) => stay.place)].map(
      ([name, visits]) =>
        visits.length > 1 &&
        !trip.atlas.place(name)?.hub &&
        hard(`The tour stays in ${name} twice.`, visits[1].day),
    ),
    turningBack({ trip, days }),
  ];

  const stops = [days[0].from, ...stays.map((stay) => stay.place), days.at(-1).to].map(
    trip.atlas.place,
  );
  if (stops.includes(undefined) || stays.length > MOST_STAYS_TO_REORDER) return returns;
  const isPlanned = (from, to) =>
    stops.some((stop, at) => stop === from && [stops[at - 1], stops[at + 1]].includes(to));
  const minutesBetween = (from, to) => {
    // An order that brings a long day or a long drive of its own is no better.
    const { minutes = Infinity, driving } = trip.journeys.between(from, to) ?? {};
    const { longDayHours, longDriveHours } = trip.limits;
    const comfortable = minutes <= longDayHours * 60 && driving <= longDriveHours * 60;
    return comfortable || isPlanned(from, to) ? minutes : Infinity;
  };
  const { planned, best } = bestOrderMinutes(minutesBetween, stops);
  const wasteful = planned > best * (1 + trip.limits.detourPct / 100) && planned - best > 120;
  return [
    ...returns,
    wasteful && warning(`Another order would save about ${duration(planned - best)} of travel.`),
  ];
}

function noRepeats({ days }) {
  const seen = new Set();
  return eachSlot(days, ["visit", "meal", "cruise"], (slot, day) => {
    const names =
      slot.excursions ?? (slot.kind === "visit" || slot.table === "restaurants" ? [slot.name] : []);
    return names.map((name) => {
      const again = seen.has(`${slot.place}|${name}`);
      seen.add(`${slot.place}|${name}`);
      return again && hard(`${name} comes twice.`, day);
    });
  });
}

export const routeRules = {
  dates,
  beds,
  coverage,
  realItems,
  links,
  gateways,
  backtracking,
  noRepeats,
};
