// The title and the introduction.
import { groupBy, sortBy, unique } from "../lists.js";
import { isSignature } from "../mustSees.js";
import { placesIn } from "../planned.js";
import { capitalised, EVENT_NAMES, listOf, plural, spelt } from "../words.js";
import { withArticles } from "./phrasebook.js";

const MOST_PLACES_IN_A_TITLE = 4;
const MOST_HIGHLIGHTS = 4;

/** The best-known place of the first and of the last region: its hub, if the tour stops there. */
function endsOf(trip, places) {
  const known = places.map(trip.atlas.place).filter(Boolean);
  return [known[0], known.at(-1)].map((end) => {
    const hub = known.find((place) => place.hub && place.region === end.region);
    return (hub ?? end)?.name ?? places[0];
  });
}

function titleOf(trip, places) {
  const { programType } = trip.wishes;
  const length = trip.dates.length;
  const [first, last] = endsOf(trip, places);
  const span = first === last ? `${first} and beyond` : `${first} to ${last}`;
  const where = places.length <= MOST_PLACES_IN_A_TITLE ? listOf(places) : span;
  if (programType === "incentive" || programType === "meeting") {
    return `${where}: ${length}-day ${programType} program`;
  }
  return length === 1 ? `A day in ${where}` : `${where} in ${length} days`;
}

function routeSentence(trip, places, { stays }) {
  const introduced = (name) => [name, trip.atlas.place(name)?.phrase].filter(Boolean).join(", ");
  const opening = `This ${spelt(trip.dates.length)}-day program`;
  if (places.length === 1) return `${opening} is devoted to ${introduced(places[0])}.`;
  const end = stays.findLast(({ place }) => places.includes(place))?.place ?? places.at(-1);
  if (end === places[0]) {
    const based = stays.length === 1 ? "is based in" : "begins and ends in";
    return `${opening} ${based} ${introduced(end)}. It also takes in ${listOf(places.slice(1))}.`;
  }
  const beginning = `${opening} begins in ${introduced(places[0])}.`;
  const others = places.slice(1).filter((place) => place !== end);
  const onward = others.length > 0 ? `takes in ${listOf(others)} before ending in` : "goes on to";
  return `${beginning} From there it ${onward} ${introduced(end)}.`;
}

function highlightsSentence(trip, places, days) {
  const slots = days.flatMap((day) => day.slots);
  const sights = slots
    .map((slot) => slot.kind === "visit" && trip.atlas.entry("sights", slot))
    .filter((sight) => sight && sight.rank < 3 && places.includes(sight.place));
  const best = sortBy(
    sights,
    (sight) => !sight.interests.some((interest) => trip.wishes.interests?.includes(interest)),
    (sight) => !isSignature(trip.atlas, sight),
    (sight) => sight.rank,
    (sight) => !trip.atlas.place(sight.place).highlight,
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
  return names.length > 1 ? `Highlights: ${names.map(capitalised).join(" · ")}.` : null;
}

function eventsSentence(days) {
  const events = days.flatMap((day) => day.slots).filter((slot) => slot.kind === "event");
  const named = [...groupBy(events, (slot) => slot.place)].map(([place, held]) => {
    const kinds = unique(held.map((slot) => `the ${EVENT_NAMES[slot.eventKind]}`));
    return `${listOf(kinds)} in ${place}`;
  });
  return named.length > 0 ? `The program is built around ${named.join(", and ")}.` : null;
}

export function writeProgram(trip, plan) {
  const all = plan ? placesIn(plan.days) : trip.brief.destinations;
  const asked = all.filter((name) => trip.wanted.some((place) => place.name === name));
  const places = asked.length > 0 ? asked : all;
  const party = `It is planned for a private group of ${plural(trip.group.pax, "guest")}.`;
  const sentences = plan && [
    routeSentence(trip, places, plan.route),
    eventsSentence(plan.days),
    highlightsSentence(trip, places, plan.days),
    party,
  ];
  const intro = sentences ? sentences.filter(Boolean).join(" ") : "";
  return {
    title: withArticles(trip.atlas, titleOf(trip, places)),
    intro: withArticles(trip.atlas, intro),
  };
}
