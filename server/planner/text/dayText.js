// Each day's heading and paragraphs, written from its slots.
import { hasBadWeather, isShutdown } from "../calendar.js";
import { at, formatTime, HOUR, lengthOf } from "../clock.js";
import { coachesFor } from "../group.js";
import { isAtLeisure } from "../planned.js";
import { cooksFor, isPaidMeal } from "../suppliers.js";
import { CERTIFIED_DIETS } from "../trip.js";
import { duration, listOf, spelt } from "../words.js";
import { headingOf } from "./heading.js";
import { phrasebook, withArticles } from "./phrasebook.js";

const CHECK_IN_MINUTES = 30;
const EARLY_START = at("07:15");

const aside = (entry, mark = ",") => (entry?.phrase ? `${mark} ${entry.phrase}` : "");

const isMeatless = (diet) => diet === "vegetarian" || diet === "vegan";

function travelText({ trip, day, say }, slot, index) {
  const [before, after] = [day.slots[index - 1], day.slots[index + 1]];
  const how = slot.through
    ? ` by way of ${listOf(slot.through)}`
    : aside(trip.atlas.link(slot), "");
  const facts = { ...slot, time: duration(slot.moving), how };
  if (slot.mode === "transfer") {
    return before?.kind === "arrive" && !day.via && day.overnight ? [say("toHotel", facts)] : [];
  }
  if (slot.mode !== "road") {
    const flight = before?.mode === "transfer" ? "transferAndFlight" : "flight";
    const fed = day.slots.some((other) => other.lunchStop || other.meals.includes("lunch"));
    return [
      say(slot.mode === "flight" ? flight : "carrier", facts),
      !fed &&
        day.overnight &&
        after?.mode !== "flight" &&
        day.index > 0 &&
        say("lunchInTransit", facts),
    ];
  }
  const dayTrip =
    trip.isExcursion || (day.via && day.from === day.to && day.index > 0 && day.overnight);
  const toAirport = after?.mode === "flight" || (after?.kind === "depart" && !trip.isExcursion);
  const outing = slot.to === day.via ? "roadOut" : "roadBack";
  const topic = toAirport ? "roadToAirport" : dayTrip ? outing : "road";
  const drive = say(topic, facts);
  return slot.lunchStop ? [drive, say("lunchStop", facts)] : [drive];
}

function mealText({ trip, day, say, book }, slot) {
  const [meal] = slot.meals;
  const occasion =
    meal === "dinner" && { [trip.nights - 1]: "farewellDinner", 0: "welcomeDinner" }[day.index];
  // Once the wordings run out, the day's list of meals is enough.
  if (!isPaidMeal(slot)) return [book.fresh("ownMeal", { ...slot, meal })];
  if (slot.table === "hotels" && !occasion) return [book.fresh("hotelMeal", { ...slot, meal })];
  const restaurant = trip.atlas.entry("restaurants", slot);
  // A house speciality is no recommendation to a group that cannot eat it.
  const ownMenu = restaurant && (!cooksFor(trip, restaurant) || trip.strictDiets.some(isMeatless));
  const certified = CERTIFIED_DIETS.filter(
    (diet) => slot.diets.includes(diet) && restaurant?.diets.includes(diet),
  );
  const name = certified.length > 0 ? `${slot.name} (${listOf(certified)})` : slot.name;
  return [say(occasion || meal, { name, about: ownMenu ? "" : aside(restaurant, ":") })];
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

/** Nobody is sent swimming in a storm or before a flight, or shopping while the shops are shut. */
function ideasFor({ atlas, wishes }, day, name) {
  const place = atlas.place(name);
  if (!place) return [];
  const active = day.overnight && !wishes.limitedMobility && !hasBadWeather(place, day.date);
  const kinds = [isShutdown(atlas, day.date) ? [] : place.leisure, active ? place.outdoors : []];
  const bathing = place.scene === "beach" || wishes.interests?.includes("beach");
  return (bathing ? kinds.toReversed() : kinds).flat();
}

function freeText({ trip, day, say, book, ideasUsed }, slot, index) {
  const brief = lengthOf(slot) < 2.5 * HOUR && slot.place !== day.via && day.overnight;
  if (brief && day.slots[index + 1]?.kind === "meal") return [];
  const part = partOfDay(slot);
  const idea = ideasFor(trip, day, slot.place).find((option) => !ideasUsed.has(option));
  if (!idea) return [say(part === "day" ? "dayOff" : "leisure", { part, place: slot.place })];
  ideasUsed.add(idea);
  return [book.fresh(part === "day" ? "freeDay" : "free", { part, idea })];
}

function slotText(context, slot, index) {
  const { trip, day, say } = context;
  const guide =
    coachesFor(trip.atlas, trip.group.pax).count > 1 ? "your guides are" : "your guide is";
  const time = formatTime(slot.start);
  const writers = {
    arrive: () => [say(trip.isExcursion ? "pickUp" : "arrive", { ...slot, guide, time })],
    depart: () => {
      const flight = day.slots[index - 1]?.mode === "transfer" ? "transferAndDepart" : "depart";
      return [say(trip.isExcursion ? "dropOff" : flight, { ...slot, time })];
    },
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
    say("checkIn", { name, about, nights: count === 1 ? "the night" : `${spelt(count)} nights` }),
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

const oneDrive = (first, second) => ({
  ...second,
  from: first.from,
  start: first.start,
  through: [...(first.through ?? []), first.to],
  moving: first.moving + second.moving,
  lunchStop: first.lunchStop || second.lunchStop,
});

/** Neighbouring stretches of free time, or of road, read as one. */
const joinAlike = (slots) =>
  slots.reduce((joined, slot) => {
    const before = joined.at(-1);
    if (before?.mode === "road" && slot.mode === "road") {
      return joined.with(-1, oneDrive(before, slot));
    }
    if (before?.kind !== "free" || slot.kind !== "free") return [...joined, slot];
    return joined.with(-1, { ...before, end: slot.end });
  }, []);

function earlyStartText({ day, book }) {
  const [{ start }] = day.slots;
  const early = day.index > 0 && start <= EARLY_START && day.slots[0].kind !== "cruise";
  return early && book.fresh("earlyStart", { place: day.from, time: formatTime(start) });
}

function ownDinnerText({ day, book }) {
  const dines = day.slots.some((slot) => slot.meals.includes("dinner"));
  if (!day.overnight || dines || isAtLeisure(day)) return null;
  const topic = day.slots.at(-1).kind === "travel" ? "lateArrival" : "ownMeal";
  return book.fresh(topic, { meal: "dinner", place: day.to });
}

/** `{ heading, items }` for each day. */
export function writeDays(trip, days) {
  const book = phrasebook();
  const ideasUsed = new Set();
  return days.map((planned) => {
    const day = { ...planned, slots: joinAlike(planned.slots) };
    const say = (topic, facts) => book.say(topic, facts, day.date);
    const context = { trip, days, day, yesterday: days[day.index - 1], book, say, ideasUsed };
    const paragraphs = day.slots.map((slot, index) => slotText(context, slot, index));
    if (day.beds) paragraphs.splice(checkInPosition(day), 0, checkInText(context));
    const items = [earlyStartText(context), ...paragraphs.flat(), ownDinnerText(context)]
      .filter(Boolean)
      .map((sentence) => withArticles(trip.atlas, sentence));
    return { heading: withArticles(trip.atlas, headingOf(trip, day)), items };
  });
}
