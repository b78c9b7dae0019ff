// Hotels, ships, venues, sights, guides, coaches and restaurants, without their rates.
import { DIETS } from "../../../core/schemas/wishes.js";
import { EVENT_NAMES } from "../../planner/words.js";
import { weekdayName } from "./places.js";
import { bullets, capitalised, dietName, languageName, listOf, plural, unique } from "./wording.js";

const inPlaces = (rows, { places }) =>
  rows.filter(({ place }) => places.length === 0 || places.includes(place));

const withPhrase = (text, phrase) => (phrase ? `${text}, ${phrase}` : text);

const describeStay = ({ name, tier, place, phrase }) =>
  withPhrase(`${name} (${tier}-star, ${place})`, phrase);

const describeVenue = ({ name, place, kind, capacity }) =>
  `${name}, ${place}: ${EVENT_NAMES[kind] ?? "half-day conference"}${capacity ? ` for up to ${capacity}` : ""}`;

function describeSight({ name, place, text, hours, opens, closes, weekdays }) {
  const days = weekdays.length > 0 ? `only on ${listOf(weekdays.map(weekdayName))}` : "daily";
  const times = [opens && `from ${opens}`, closes && `until ${closes}`].filter(Boolean);
  return `${name} (${place}) is open ${[days, ...times].join(" ")}. Allow ${plural(hours, "hour")}. ${text}`;
}

const DESCRIBERS = {
  sights: describeSight,
  hotels: (hotel) => `${describeStay(hotel)}. It has ${hotel.rooms} rooms.`,
  cruises: (ship) => `${describeStay(ship)}. A ship has ${ship.rooms} cabins.`,
  venues: (venue) => `${describeVenue(venue)}.`,
};

export const aboutEntries = ({ entries }) => ({
  lines: entries.slice(0, 4).map((entry) => DESCRIBERS[entry.table](entry)),
});

export function aboutStays(question, { catalogue }) {
  const rows = inPlaces(question.has("ships") ? catalogue.cruises : catalogue.hotels, question);
  const ofTier = rows.filter(({ tier }) => tier === question.stars);
  const none = question.stars && ofTier.length === 0 && `We have no ${question.stars}-star there.`;
  const shown = ofTier.length > 0 ? ofTier : rows;
  return rows.length > 0 && { lines: [none, "We work with:", ...bullets(shown, describeStay)] };
}

export function aboutVenues(question, { catalogue }) {
  const { has, pax } = question;
  const kinds = {
    gala: has("gala"),
    conference: has("meeting"),
    teamBuilding: has("teamBuilding"),
  };
  const anyKind = !Object.values(kinds).includes(true);
  const venues = inPlaces(catalogue.venues, question).filter(
    ({ kind }) => kinds[kind] || (anyKind && kind in kinds),
  );
  const fitting = venues.filter(({ capacity }) => !pax || !capacity || capacity >= pax);
  const heading =
    fitting.length > 0 ? "Venues that we work with:" : `None takes ${pax}. There are:`;
  const shown = fitting.length > 0 ? fitting : venues;
  return venues.length > 0 && { lines: [heading, ...bullets(shown, describeVenue)] };
}

export function aboutDiets(question, { catalogue }) {
  const asked = DIETS.filter((diet) => question.has(diet));
  const serving = (diet) =>
    unique(
      catalogue.restaurants.filter(({ diets }) => diets.includes(diet)).map(({ place }) => place),
    );
  if (asked.length === 0) {
    const served = DIETS.filter((diet) => serving(diet).length > 0).map(dietName);
    return served.length > 0 && { lines: [`Our restaurants cater for ${listOf(served)} meals.`] };
  }
  const isServed = (diet) =>
    serving(diet).length > 0 && question.places.every((place) => serving(diet).includes(place));
  const describe = (diet) =>
    serving(diet).length > 0
      ? `${capitalised(dietName(diet))} meals are catered for in ${listOf(serving(diet))}.`
      : `None of our listed restaurants serves ${dietName(diet)} meals.`;
  return { lines: asked.map(describe), handOver: !asked.every(isServed) };
}

export function aboutGuides({ strangeWords }, { catalogue }) {
  const languages = unique(catalogue.guides.flatMap(({ language }) => language ?? []));
  const lines = [`Our guides speak ${listOf(languages.map(languageName))}.`];
  // An unfamiliar word here is most likely a language that is not on the list.
  return languages.length > 0 && { lines, handOver: strangeWords.length > 0 };
}

export function aboutCoaches(question, { catalogue }) {
  const sizes = unique(catalogue.coaches.map(({ seats }) => seats)).sort((a, b) => a - b);
  return sizes.length > 0 && { lines: [`Our coaches have ${listOf(sizes, "or")} seats.`] };
}
