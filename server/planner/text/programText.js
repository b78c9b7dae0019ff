// The title and the introduction.
import { sortBy, unique } from "../lists.js";
import { placesIn } from "../plan.js";
import { EVENT_NAMES, listOf, plural } from "../words.js";

const MOST_PLACES_IN_A_TITLE = 3;
const MOST_HIGHLIGHTS = 4;

function titleOf(trip, places) {
  const { programType } = trip.wishes;
  const length = trip.dates.length;
  const where =
    places.length <= MOST_PLACES_IN_A_TITLE ? listOf(places) : `${places[0]} to ${places.at(-1)}`;
  if (programType === "incentive" || programType === "meeting") {
    return `${where}: ${length}-day ${programType} program`;
  }
  return length === 1 ? `A day in ${where}` : `${where} in ${length} days`;
}

function routeSentence(trip, places) {
  const introduced = (name) => {
    const phrase = trip.atlas.place(name)?.phrase;
    return phrase ? `${name}, ${phrase}` : name;
  };
  const opening = `This ${trip.dates.length}-day program`;
  if (places.length === 1) return `${opening} is devoted to ${introduced(places[0])}.`;
  const between = places.slice(1, -1);
  const span = `${opening} runs from ${introduced(places[0])}, to ${introduced(places.at(-1))}.`;
  return between.length > 0 ? `${span} On the way it takes in ${listOf(between)}.` : span;
}

function highlightsSentence(trip, days) {
  const slots = days.flatMap((day) => day.slots);
  const sights = slots
    .map((slot) => slot.kind === "visit" && trip.atlas.entry("sights", slot))
    .filter(Boolean);
  const best = sortBy(
    sights,
    (sight) => sight.rank,
    (sight) => -sight.hours,
  );
  const oneEach = best.filter(
    (sight, index) => best.findIndex((s) => s.place === sight.place) === index,
  );
  const afloat = days.filter((day) => day.afloat);
  const cruise =
    afloat.length > 0
      ? [`${afloat.length > 1 ? "two nights" : "a night"} afloat in ${afloat[0].to}`]
      : [];
  const chosen = unique([...oneEach, ...best]).slice(0, MOST_HIGHLIGHTS - cruise.length);
  const names = [
    ...cruise,
    ...sights.filter((sight) => chosen.includes(sight)).map(({ name }) => name),
  ];
  const joined = names.some((name) => name.includes(" and ")) ? names.join("; ") : listOf(names);
  return names.length > 1 ? `Highlights: ${joined}.` : null;
}

function eventsSentence(days) {
  const events = days.flatMap((day) => day.slots).filter((slot) => slot.kind === "event");
  const named = unique(events.map((slot) => `the ${EVENT_NAMES[slot.eventKind]} in ${slot.place}`));
  return named.length > 0 ? `The days are built around ${listOf(named)}.` : null;
}

export function writeProgram(trip, plan) {
  const all = plan ? placesIn(plan.days) : trip.brief.destinations;
  const asked = all.filter((name) => trip.wanted.some((place) => place.name === name));
  const places = asked.length > 0 ? asked : all;
  const party = `It is planned for a private group of ${plural(trip.group.pax, "guest")}.`;
  const sentences = plan && [
    routeSentence(trip, places),
    eventsSentence(plan.days),
    highlightsSentence(trip, plan.days),
    party,
  ];
  return {
    title: titleOf(trip, places),
    intro: sentences ? sentences.filter(Boolean).join(" ") : "",
  };
}
