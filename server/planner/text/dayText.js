// Each day's heading and paragraphs, written from its slots.
import { at, formatTime, HOUR, lengthOf } from "../clock.js";
import { coachesFor } from "../group.js";
import { sortBy, unique } from "../lists.js";
import { cooksFor, isPaidMeal } from "../suppliers.js";
import { capitalised, duration, EVENT_NAMES, listOf, plural } from "../words.js";
import { phrasebook, withArticles } from "./phrasebook.js";

const CHECK_IN_MINUTES = 30;

const aside = (entry, mark = ",") => (entry?.phrase ? `${mark} ${entry.phrase}` : "");

const isMeatless = (diet) => diet === "vegetarian" || diet === "vegan";

function travelText({ trip, day, say }, slot, index) {
  const [before, after] = [day.slots[index - 1], day.slots[index + 1]];
  const facts = { ...slot, time: duration(slot.moving), how: aside(trip.atlas.link(slot), "") };
  if (slot.mode === "transfer") {
    return before?.kind === "arrive" && !day.via && day.overnight ? [say("toHotel", facts)] : [];
  }
  if (slot.mode === "flight") {
    const flight = say(before?.mode === "transfer" ? "transferAndFlight" : "flight", facts);
    const fed = day.slots.some((other) => other.lunchStop || other.meals.includes("lunch"));
    const overLunch = slot.start <= at("13:00") && slot.end > at("13:00");
    return [flight, !fed && overLunch && day.index > 0 && say("lunchInTransit", facts)];
  }
  if (slot.mode !== "road") return [say("carrier", facts)];
  const dayTrip = day.via && day.from === day.to && day.index > 0 && day.overnight;
  const toAirport = after?.mode === "flight" || after?.kind === "depart";
  const outing = slot.to === day.via ? "roadOut" : "roadBack";
  const topic = toAirport ? "roadToAirport" : dayTrip ? outing : "road";
  const drive = say(topic, facts);
  return slot.lunchStop ? [drive, say("lunchStop", facts)] : [drive];
}

function mealText({ trip, day, say, book }, slot) {
  if (!isPaidMeal(slot)) return [];
  const [meal] = slot.meals;
  // Once the wordings run out, the day's list of meals is enough.
  if (slot.table === "hotels") return [book.fresh("hotelMeal", { ...slot, meal })];
  const occasion = { [trip.nights - 1]: "farewellDinner", 0: "welcomeDinner" }[day.index];
  const restaurant = trip.atlas.entry("restaurants", slot);
  // A house speciality is no recommendation to a group that cannot eat it.
  const ownMenu = restaurant && (!cooksFor(trip, restaurant) || trip.strictDiets.some(isMeatless));
  const about = ownMenu ? "" : aside(restaurant, ":");
  return [say((meal === "dinner" && occasion) || meal, { ...slot, about })];
}

function cruiseText({ trip, day, say, yesterday }, slot) {
  const excursions = slot.excursions.map(
    (name) => trip.atlas.entry("sights", { place: slot.place, name })?.text ?? `${name}.`,
  );
  if (!slot.meals.includes("dinner"))
    return [...excursions, say("land", { time: formatTime(slot.end) })];
  const [name] = day.beds.names;
  const about = aside(trip.atlas.entry("cruises", { place: slot.place, name }));
  const opening = yesterday.afloat ? say("sail", slot) : say("board", { name, about });
  return [opening, ...excursions, say("nightAboard", {})];
}

function partOfDay(slot) {
  if (slot.start >= at("17:30")) return "evening";
  if (slot.start >= at("11:30")) return slot.start >= at("15:00") ? "late afternoon" : "afternoon";
  return slot.end > at("15:00") ? "day" : "morning";
}

function freeText({ trip, day, say, book, ideasUsed }, slot, index) {
  const brief = lengthOf(slot) < 2.5 * HOUR && slot.place !== day.via && day.overnight;
  if (brief && day.slots[index + 1]?.kind === "meal") return [];
  const part = partOfDay(slot);
  const idea = trip.atlas.place(slot.place)?.leisure.find((option) => !ideasUsed.has(option));
  if (!idea) return [say("leisure", { part, place: slot.place })];
  ideasUsed.add(idea);
  return [book.fresh("free", { part, idea })];
}

function slotText(context, slot, index) {
  const { trip, day, say } = context;
  const guide =
    coachesFor(trip.atlas, trip.group.pax).count > 1 ? "your guides are" : "your guide is";
  const writers = {
    arrive: () => [say("arrive", { ...slot, guide })],
    depart: () => [
      say(day.slots[index - 1]?.mode === "transfer" ? "transferAndDepart" : "depart", slot),
    ],
    visit: () => [trip.atlas.entry("sights", slot)?.text ?? `Visit ${slot.name}.`],
    event: () => {
      const about = aside(
        trip.atlas.entry("venues", slot),
        slot.eventKind === "teamBuilding" ? ":" : ",",
      );
      const hours = `${formatTime(slot.start)} to ${formatTime(slot.end)}`;
      return [say(slot.eventKind, { ...slot, about, hours })];
    },
    travel: travelText,
    meal: mealText,
    cruise: cruiseText,
    free: freeText,
  };
  return writers[slot.kind](context, slot, index);
}

function checkInText({ trip, days, day, say, yesterday }) {
  const [name] = day.beds.names;
  const sameBed = (other) => other?.overnight === day.overnight && other.beds.names[0] === name;
  if (day.afloat || sameBed(yesterday)) return [];
  if (days.slice(0, day.index).some(sameBed)) return [say("checkInAgain", { name })];
  const count = days.slice(day.index).findIndex((other) => !sameBed(other));
  const others = day.beds.names.slice(1);
  const overflow = others.length > 0 ? `; part of the group stays at ${listOf(others)}` : "";
  const about = aside(trip.atlas.entry("hotels", { place: day.overnight, name })) + overflow;
  return [
    say("checkIn", { name, about, nights: count === 1 ? "the night" : plural(count, "night") }),
  ];
}

/** Rooms are ready from 14:00, so check-in comes at the first pause after that. */
function checkInPosition(day) {
  const arrived = day.slots.findLastIndex((slot) => ["travel", "cruise"].includes(slot.kind));
  const position = day.slots.findIndex(
    (slot, index) =>
      index > arrived &&
      slot.end > at("14:30") &&
      (slot.kind !== "visit" ||
        slot.start - (day.slots[index - 1]?.end ?? 0) >= CHECK_IN_MINUTES) &&
      (slot.start >= at("14:00") || slot.kind === "free"),
  );
  return position < 0 ? day.slots.length : position;
}

/** Neighbouring stretches of free time read as one. */
const joinFreeTime = (slots) =>
  slots.reduce((joined, slot) => {
    const before = joined.at(-1);
    if (before?.kind !== "free" || slot.kind !== "free") return [...joined, slot];
    return joined.with(-1, { ...before, end: slot.end });
  }, []);

function headingOf(trip, day) {
  const { from, via, to } = day;
  const events = unique(
    day.slots.filter((s) => s.kind === "event").map((s) => EVENT_NAMES[s.eventKind]),
  );
  const withEvents = (heading) =>
    events.length > 0 ? `${heading}, with ${listOf(events)}` : heading;
  const stops = (...places) => listOf(unique(places.filter(Boolean)));
  if (trip.nights === 0) return withEvents(`A day in ${via}`);
  if (day.index === 0) {
    const onward = [via, to].filter((place) => place && place !== from);
    return withEvents(`Arrive in ${from}${onward.length > 0 ? `, on to ${stops(...onward)}` : ""}`);
  }
  if (!day.overnight) {
    const before = [from, via].filter((place) => place && place !== to);
    return withEvents(
      before.length > 0 ? `${stops(...before)}, then depart from ${to}` : `Depart from ${to}`,
    );
  }
  if (from !== to) {
    const through = via ? ` by way of ${via}` : "";
    return withEvents(`${from} to ${to}${through}${day.afloat ? ", and a night aboard" : ""}`);
  }
  if (via) return withEvents(`Day trip to ${via}`);
  if (day.afloat) return `Cruising in ${to}`;
  const visits = day.slots.filter((slot) => slot.kind === "visit");
  const rankOf = (slot) => trip.atlas.entry("sights", slot)?.rank ?? 3;
  const highlights = sortBy(visits, rankOf, (slot) => -lengthOf(slot)).slice(
    0,
    2 - Math.min(2, events.length),
  );
  const names = unique(
    day.slots
      .filter((slot) => slot.kind === "event" || highlights.includes(slot))
      .map((slot) => EVENT_NAMES[slot.eventKind] ?? slot.name),
  );
  if (names.length === 0) return `${to} at leisure`;
  const program = names.map(capitalised).join(" · ");
  return program.includes(to) ? program : `${to}: ${program}`;
}

/** `{ heading, items }` for each day. */
export function writeDays(trip, days) {
  const book = phrasebook();
  const ideasUsed = new Set();
  return days.map((planned) => {
    const day = { ...planned, slots: joinFreeTime(planned.slots) };
    const say = (topic, facts) => book.say(topic, facts, day.date);
    const context = { trip, days, day, yesterday: days[day.index - 1], book, say, ideasUsed };
    const paragraphs = day.slots.map((slot, index) => slotText(context, slot, index));
    if (day.beds) paragraphs.splice(checkInPosition(day), 0, checkInText(context));
    const items = paragraphs
      .flat()
      .filter(Boolean)
      .map((sentence) => withArticles(trip.atlas, sentence));
    return { heading: withArticles(trip.atlas, headingOf(trip, day)), items };
  });
}
