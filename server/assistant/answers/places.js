import moment from "moment";
import { MAX_PAX, MIN_PAX } from "../../../core/limits.js";
import { MONTHS, WEEKDAYS } from "../../../core/schemas/catalogueTables.js";
import { INTERESTS } from "../../../core/schemas/wishes.js";
import { bullets, listOf, plural, unique } from "./wording.js";

const MINUTES_AN_HOUR = 60;

const monthName = (short) => moment.months(MONTHS.indexOf(short));

export const weekdayName = (short) => moment.weekdays(WEEKDAYS.indexOf(short));

const placesOf = ({ places }, { catalogue }) =>
  places.map((name) => catalogue.places.find((place) => place.name === name));

const eachPlace = (describe) => (question, knowledge) => ({
  lines: placesOf(question, knowledge).flatMap((place) => describe(place, question, knowledge)),
});

export const aboutWeather = eachPlace(({ name, badWeather, weatherNote }, { month }) => {
  if (badWeather.length === 0) return `${name} has no months that we warn about.`;
  const asked = month && MONTHS[month - 1];
  return [
    asked &&
      `${monthName(asked)} is ${badWeather.includes(asked) ? "one of" : "fine: it is outside"} the bad-weather months in ${name}.`,
    `The months to avoid in ${name} are ${listOf(badWeather.map(monthName))}${weatherNote ? `, for ${weatherNote}` : ""}.`,
  ];
});

const hoursText = (hours) =>
  hours < 1 ? `${Math.round(hours * MINUTES_AN_HOUR)} minutes` : plural(hours, "hour");

const linksAt = ({ catalogue }, name) =>
  catalogue.links
    .filter(({ from, to }) => from === name || to === name)
    .map((link) => ({ ...link, other: link.from === name ? link.to : link.from }));

const describeLink = ({ hours, mode }) =>
  `about ${hoursText(hours)} by ${mode === "flight" ? "air" : mode}`;

function nearestAirport(name, knowledge) {
  const hasAirport = ({ other }) => placesOf({ places: [other] }, knowledge)[0]?.airport.length > 0;
  return linksAt(knowledge, name)
    .filter((link) => link.mode === "road" && hasAirport(link))
    .sort((a, b) => a.hours - b.hours)[0];
}

export const aboutAirport = eachPlace(({ name, airport, airportMinutes }, question, knowledge) => {
  if (airport.length > 0) {
    const away = airportMinutes ? `, about ${airportMinutes} minutes away` : "";
    return `${name} is served by ${listOf(airport, "or")}${away}.`;
  }
  const nearest = nearestAirport(name, knowledge);
  return `${name} has no airport.${nearest ? ` The nearest is at ${nearest.other}, ${describeLink(nearest)}.` : ""}`;
});

export function aboutJourney({ places, has }, knowledge) {
  const [from, to] = places;
  const leaving = linksAt(knowledge, from);
  if (!to) {
    const describe = (link) => `${link.other}: ${describeLink(link)}`;
    return leaving.length > 0 && { lines: [`From ${from}:`, ...bullets(leaving, describe)] };
  }
  const direct = leaving.filter(({ other }) => other === to);
  if (direct.length > 0) {
    const isDayTrip = direct.some(({ dayTripHours }) => dayTripHours);
    return {
      lines: [
        `${from} to ${to} takes ${listOf(direct.map(describeLink), "or")}.`,
        has("dayTrip") && `We ${isDayTrip ? "also" : "do not"} run it as a day trip.`,
      ],
    };
  }
  const [legs] = leaving
    .flatMap((first) =>
      linksAt(knowledge, to)
        .filter(({ other }) => other === first.other)
        .map((last) => [first, last]),
    )
    .sort(([a, b], [c, d]) => a.hours + b.hours - c.hours - d.hours);
  if (!legs) return null;
  const [first, last] = legs;
  return {
    lines: [
      `We have no direct link. ${from} to ${first.other} is ${describeLink(first)}, and on to ${to} is ${describeLink(last)}.`,
    ],
  };
}

export const aboutPlace = eachPlace((place, question, { catalogue }) => {
  const { name, region, phrase, minNights, usualNights, interests } = place;
  const sights = catalogue.sights.filter((sight) => sight.place === name);
  const best = sights.toSorted((a, b) => a.rank - b.rank).map((sight) => sight.name);
  return [
    `${[name, region && `in the ${region}`, phrase].filter(Boolean).join(", ")}.`,
    usualNights && `Groups usually stay ${plural(usualNights, "night")}.`,
    minNights > 0 && `The shortest stay is ${plural(minNights, "night")}.`,
    interests.length > 0 && `It is good for ${listOf(interests)}.`,
    best.length > 0 && `Top sights: ${unique(best).slice(0, 5).join("; ")}.`,
  ];
});

export const interestsIn = ({ has }) => INTERESTS.filter((interest) => has(interest));

export function aboutDestinations(question, { catalogue }) {
  const interests = interestsIn(question);
  const fitting = catalogue.places.filter((place) =>
    interests.every((interest) => place.interests.includes(interest)),
  );

  const month = MONTHS[question.month - 1];
  const namesWhere = (isBad) =>
    listOf(
      fitting
        .filter(({ badWeather }) => badWeather.includes(month) === isBad)
        .map(({ name }) => name),
    );
  const [fine, poor] = [namesWhere(false), namesWhere(true)];
  const wanted = [...interests, ...(month ? [monthName(month)] : [])];
  const lead = wanted.length > 0 ? `For ${listOf(wanted)}, look at` : "We cover";
  return (
    fitting.length > 0 && {
      lines: [
        fine && `${lead} ${fine}.`,
        poor && `${monthName(month)} is a bad-weather month in ${poor}.`,
      ],
    }
  );
}

export function aboutGateways(question, { catalogue }) {
  const names = catalogue.places
    .filter(({ gateway }) => gateway === "international")
    .map(({ name, airport }) => `${name} (${listOf(airport, "or")})`);
  return names.length > 0 && { lines: [`Groups fly in from abroad to ${listOf(names, "or")}.`] };
}

export const aboutPlaceLimits = eachPlace(({ name, maxGroup, maxCoachSeats }) => [
  `${name} takes groups of ${MIN_PAX} to ${Math.min(maxGroup ?? MAX_PAX, MAX_PAX)}.`,
  maxCoachSeats && `The largest coach that can go there has ${maxCoachSeats} seats.`,
]);
