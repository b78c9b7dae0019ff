// Everything that a planned day buys, for a group of any size. A service is `count` units of one
// catalogue item on one day; `per` names the occasion, for the working on the costing sheet.
import { HOUR } from "../planner/clock.js";
import { coachesFor, shareRooms } from "../planner/group.js";
import { sum } from "../planner/lists.js";
import { isPaidMeal } from "../planner/suppliers.js";
import { capitalised, eventName, languageName } from "../planner/words.js";
import { hasVariantOn, priceOn } from "./rates.js";

const COACH_SERVICES = {
  transfer: { words: "transfer", per: "transfer" },
  day: { words: "touring day", per: "day" },
  intercity: { words: "intercity day", per: "day" },
  longDistance: { words: "long-distance day", per: "day" },
};
const LONGEST_LOCAL_RUN = HOUR;
const LONGEST_INTERCITY_RUN = 4 * HOUR;

const isCarrier = (slot) => slot.kind === "travel" && !["road", "transfer"].includes(slot.mode);

/** The coach work between one flight or boat and the next, since each side hires its own. */
function coachRuns(day) {
  const stretches = [[]];
  for (const slot of day.slots) {
    if (isCarrier(slot)) stretches.push([]);
    else stretches.at(-1).push(slot);
  }
  return stretches.flatMap((slots) => {
    const rides = slots.filter(
      (slot) => ["travel", "visit", "event"].includes(slot.kind) || slot.table === "restaurants",
    );
    if (rides.length === 0) return [];
    const road = sum(rides, (slot) => (slot.mode === "road" ? slot.moving : 0));
    const touring = rides.length > 2 || rides.some((slot) => slot.kind === "visit");
    const local = touring ? "day" : "transfer";
    const distant = road > LONGEST_INTERCITY_RUN ? "longDistance" : "intercity";
    const places = rides.flatMap((slot) => (slot.place ? [slot.place] : [slot.from, slot.to]));
    return [{ service: road > LONGEST_LOCAL_RUN ? distant : local, places }];
  });
}

const needsGuide = (day) =>
  coachRuns(day).length > 0 || day.slots.some((slot) => ["cruise", "travel"].includes(slot.kind));

function buyer(atlas, day) {
  const { date } = day;
  // Field by field, since spreading objects is slow here.
  return (entry, { key, kind, place = day.to, variant, item, label, basis, noun, per, count }) => {
    const { unit, cost, sample, season, since } = priceOn(atlas, entry, {
      date,
      place,
      kind,
      variant,
    });
    return {
      key: `${kind}:${key.join(":")}`,
      kind,
      item: item === undefined ? (entry?.name ?? null) : item,
      day: day.index + 1,
      date,
      label,
      basis,
      noun,
      per,
      count,
      unit,
      cost,
      sample,
      season,
      since,
    };
  };
}

/** A twin and a single at one hotel or ship. They are one service where they cost the same. */
export function roomServices(atlas, day, { name, lodging, twins, singles }) {
  const afloat = day.beds.table === "cruises";
  const [kind, noun] = afloat ? ["cruise", "cabin"] : ["hotel", "room"];
  const service = (type, count, words, variant) =>
    buyer(atlas, day)(lodging, {
      key: [day.overnight, name, type],
      kind,
      label: `${name}, ${day.overnight}: ${words}${afloat ? ", full board" : " with breakfast"}`,
      item: name,
      basis: "room",
      noun,
      per: "night",
      count,
      variant,
    });
  return hasVariantOn(lodging, day.date, "single")
    ? [
        service("twin", twins, `twin ${noun}`),
        service("single", singles, `single ${noun}`, "single"),
      ]
    : [service("twin", twins + singles, `twin or single ${noun}`)];
}

function crewServices({ atlas, group, language }, day, tomorrow) {
  const buy = buyer(atlas, day);
  const runs = coachRuns(day).map((run) => ({
    ...run,
    ...coachesFor(atlas, group.pax, run.places),
  }));
  const coaches = runs.map(({ service, places, seats, count }) =>
    buy(
      atlas.coaches.find((coach) => coach.seats === seats && coach.service === service),
      {
        key: [seats, service],
        kind: "transport",
        place: places[0],
        label: `${seats ? `${seats}-seat coach` : "Coach"}: ${COACH_SERVICES[service].words}`,
        basis: "vehicle",
        noun: "coach",
        per: COACH_SERVICES[service].per,
        count,
      },
    ),
  );
  if (!needsGuide(day)) return coaches;

  const guides = Math.max(coachesFor(atlas, group.pax).count, ...runs.map((run) => run.count));
  const staff = (service, details) => {
    const offered = atlas.guides.filter((guide) => guide.service === service);
    const entry = offered.find((g) => g.language === language) ?? offered.find((g) => !g.language);
    const usual = { basis: "guide", noun: "guide", per: "day", count: guides };
    return buy(entry, Object.assign(usual, { key: [service, language], kind: "guide" }, details));
  };
  const away = day.overnight && !atlas.place(day.overnight)?.localGuides && needsGuide(tomorrow);
  const coordinator = { label: "Group coordinator", basis: "group", noun: "coordinator", count: 1 };
  return [
    ...coaches,
    staff("day", { label: `${languageName(language)}-speaking guide` }),
    ...(away ? [staff("overnight", { label: "Guide's bed and meals", per: "night" })] : []),
    ...(guides >= atlas.limits.coordinatorFromCoaches ? [staff("coordinator", coordinator)] : []),
  ];
}

function eventServices({ atlas, group }, day, slot) {
  const venue = atlas.entry("venues", slot);
  const title = `${capitalised(eventName(slot.eventKind, slot.length))}: ${slot.name}`;
  const key = [slot.place, slot.name, slot.venueKind];
  const shared = { kind: "event", place: slot.place, item: slot.name, per: "day" };
  const guaranteed = venue?.minGuests ?? 0;
  const perGuest = {
    ...shared,
    key,
    label: guaranteed > group.pax ? `${title} (minimum of ${guaranteed} guests)` : title,
    basis: "person",
    noun: "guest",
    count: Math.max(group.pax, guaranteed),
  };
  const fixed = {
    ...shared,
    key: [...key, "fixed"],
    label: `${title}, venue and production`,
    basis: "group",
    noun: "group",
    count: 1,
    variant: "fixed",
  };
  const parts = hasVariantOn(venue, day.date, "fixed") ? [perGuest, fixed] : [perGuest];
  return parts.map((part) => buyer(atlas, day)(venue, part));
}

export function slotServices(party, day, slot) {
  const { atlas, group } = party;
  const { place, name } = slot;
  const buy = buyer(atlas, day);
  const perGuest = (service) =>
    Object.assign({ place, item: name, basis: "person", noun: "guest", count: group.pax }, service);
  if (slot.kind === "event") return eventServices(party, day, slot);
  if (isCarrier(slot)) {
    const { mode, from, to } = slot;
    const kind = mode === "flight" ? "flight" : "transport";
    const label = `${capitalised(mode)} from ${from} to ${to}`;
    const ticket = { key: [mode, from, to], kind, label, place: from, item: label, per: "trip" };
    return [buy(atlas.link(slot), perGuest(ticket))];
  }
  if (isPaidMeal(slot)) {
    const [meal] = slot.meals;
    const label = `${capitalised(meal)} at ${name}, ${place}`;
    const variant = slot.table === "hotels" ? "meal" : undefined;
    const menu = { key: [place, name, meal], kind: "meal", label, per: "meal", variant };
    return [buy(atlas.entry(slot.table, slot), perGuest(menu))];
  }
  if (slot.kind !== "visit") return [];
  const sight = atlas.entry("sights", slot);
  const shared = {
    vehicle: () => ({
      basis: "vehicle",
      noun: "coach",
      count: coachesFor(atlas, group.pax, [place]).count,
    }),
    group: () => ({ basis: "group", noun: "group", count: 1 }),
  };
  const label = name.includes(place) ? name : `${name}, ${place}`;
  const ticket = { key: [place, name], kind: "activity", label, per: "visit" };
  return [buy(sight, perGuest(Object.assign(ticket, shared[sight?.basis]?.())))];
}

export const bedServices = ({ atlas, group }, day) =>
  day.beds ? shareRooms(atlas, day, group).flatMap((share) => roomServices(atlas, day, share)) : [];

/** `party` is `{ atlas, group, language }`. What is free is left out. */
export const servicesOf = (party, days) =>
  days
    .flatMap((day) => [
      ...bedServices(party, day),
      ...crewServices(party, day, days[day.index + 1]),
      ...day.slots.flatMap((slot) => slotServices(party, day, slot)),
    ])
    .filter((service) => service.count > 0 && service.unit !== "0.00");
