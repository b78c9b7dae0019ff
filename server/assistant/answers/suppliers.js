// Hotels, ships, venues, sights, guides, coaches and restaurants, without their rates.
import { preferring } from "../../../core/lists.js";
import { DIETS } from "../../../core/schemas/wishes.js";
import { EVENT_NAMES } from "../../planner/words.js";
import { mentions } from "../reading/words.js";
import { weekdayName } from "./places.js";
import {
  bullets,
  capitalised,
  dietName,
  languageName,
  listOf,
  plural,
  unique,
  yearlyDates,
} from "./wording.js";

const inPlaces = (rows, { places }) =>
  rows.filter(({ place }) => places.length === 0 || places.includes(place));

const withFeature = (rows, { sought }) =>
  preferring(rows, ({ phrase }) => sought.some((word) => mentions(phrase ?? "", word)));

const sentences = (...parts) => parts.filter(Boolean).join(" ");

const withPhrase = (text, phrase) => (phrase ? `${text}, ${phrase}` : text);

const describeStay = ({ name, tier, place, phrase }) =>
  withPhrase(`${name} (${tier}-star, ${place})`, phrase);

function describeVenue({ name, place, kind, phrase, capacity, minGuests, outdoor }) {
  const event = `${EVENT_NAMES[kind] ?? "half-day conference"} ${outdoor ? "outdoors" : "indoors"}`;
  return sentences(
    `${withPhrase(`${name}, ${place}: ${event}`, phrase)}.`,
    capacity && `It takes up to ${capacity}.`,
    minGuests && `The minimum charge is for ${minGuests}.`,
  );
}

function describeSight(sight, { has }) {
  const { name, place, text, hours, opens, closes, weekdays, closedFrom, closedTo } = sight;
  const days = weekdays.length > 0 ? `only on ${listOf(weekdays.map(weekdayName))}` : "daily";
  const times = [opens && `from ${opens}`, closes && `until ${closes}`].filter(Boolean);
  return sentences(
    `${name} (${place}) is open ${[days, ...times].join(" ")}.`,
    closedFrom && `It is closed from ${yearlyDates(closedFrom, closedTo)}.`,
    `Allow ${plural(hours, "hour")}.`,
    sight.capacity && `It takes up to ${sight.capacity} people.`,
    has("effort") && `We ${sight.strenuous ? "rate" : "do not rate"} it as strenuous.`,
    text,
  );
}

const describeShip = (ship) =>
  sentences(
    `${describeStay(ship)}.`,
    `It has ${plural(ship.ships, "ship")} of ${ship.rooms} cabins.`,
    `Boarding is at ${ship.boards}, and landing at ${ship.lands}.`,
  );

const describeRestaurant = ({ name, place, phrase, capacity, diets }) =>
  sentences(
    `${withPhrase(`${name} (${place})`, phrase)}.`,
    capacity && `It seats ${capacity}.`,
    diets.length > 0 && `It serves ${listOf(diets.map(dietName))} meals.`,
  );

const DESCRIBERS = {
  sights: describeSight,
  hotels: (hotel) => `${describeStay(hotel)}. It has ${hotel.rooms} rooms.`,
  cruises: describeShip,
  venues: describeVenue,
  restaurants: describeRestaurant,
};

export const aboutEntries = (question) => ({
  lines: question.entries.slice(0, 4).map((entry) => DESCRIBERS[entry.table](entry, question)),
});

/** A place's sights that have the interest, or the word, that was asked about. */
export function aboutSights(question, { catalogue }) {
  const { has, sought } = question;
  const sights = inPlaces(catalogue.sights, question).filter(({ name, text, interests }) =>
    sought.length > 0
      ? sought.every((word) => mentions(`${name} ${text}`, word))
      : has(...interests),
  );
  return sights.length > 0 && { lines: bullets(sights, (sight) => describeSight(sight, question)) };
}

export function aboutStays(question, { catalogue }) {
  const table = question.has("ships") ? "cruises" : "hotels";
  const rows = inPlaces(catalogue[table], question);
  const isOfTier = ({ tier }) => tier === question.stars;
  const none = question.stars && !rows.some(isOfTier) && `We have no ${question.stars}-star there.`;
  const shown = withFeature(preferring(rows, isOfTier), question);
  return (
    rows.length > 0 && { lines: [none, "We work with:", ...bullets(shown, DESCRIBERS[table])] }
  );
}

export function aboutRestaurants(question, { catalogue }) {
  const diets = DIETS.filter((diet) => question.has(diet));
  const serving = inPlaces(catalogue.restaurants, question).filter((one) =>
    diets.every((diet) => one.diets.includes(diet)),
  );
  const isEverywhere = question.places.every((name) => serving.some(({ place }) => place === name));
  const shown = withFeature(
    preferring(serving, ({ capacity }) => capacity >= question.pax),
    question,
  );
  return isEverywhere && { lines: ["We work with:", ...bullets(shown, describeRestaurant)] };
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
  const shown = withFeature(fitting.length > 0 ? fitting : venues, question);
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
  const coaches = catalogue.coaches.toSorted((a, b) => a.seats - b.seats);
  const describe = ({ seats, capacity }) => `${seats} seats, for up to ${capacity} guests`;
  return coaches.length > 0 && { lines: ["Our coaches:", ...bullets(coaches, describe)] };
}
