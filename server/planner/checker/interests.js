// Whether the program serves each of the client's interests, and if not, where it could.
import { hasBadWeather } from "../calendar.js";
import { unique } from "../lists.js";
import { placesIn, sightsOn } from "../planned.js";
import { capitalised, listOf } from "../words.js";
import { changed, met, notIncluded } from "./findings.js";

const EXAMPLES_SHOWN = 3;

const namesOf = (entries) => unique(entries.map(({ name }) => name)).slice(0, EXAMPLES_SHOWN);

/** A beach wish is not simply met when every night by the sea falls in its bad weather. */
function beachWeather({ atlas, dates, avoided }, nights) {
  const isWet = (day) => hasBadWeather(atlas.place(day.overnight), day.date);
  if (nights.length === 0 || !nights.every(isWet)) return null;
  const better = atlas.places.filter(
    (place) =>
      place.scene === "beach" &&
      !avoided.includes(place) &&
      !dates.some((date) => hasBadWeather(place, date)),
  );
  const advice =
    better.length > 0 ? ` ${listOf(namesOf(better), "or")} would suit them better.` : "";
  const stayedAt = listOf(unique(nights.map((day) => day.overnight)));
  return `These dates are outside the beach season in ${stayedAt}.${advice}`;
}

function whyNot({ atlas }, days, suits) {
  const offering = atlas.places.filter((place) => place.sights.some(suits));
  const onRoute = offering.find(({ name }) => placesIn(days).includes(name));
  if (onRoute)
    return `What ${onRoute.name} offers of this kind does not fit these days or this group.`;
  const elsewhere =
    offering.length > 0 ? ` It can be had in ${listOf(namesOf(offering), "or")}.` : "";
  return `The route has nothing of this kind.${elsewhere}`;
}

export function interests({ trip, days }) {
  const sights = days.flatMap((day) => sightsOn(trip.atlas, day));
  return (trip.wishes.interests ?? []).map((interest) => {
    const label = capitalised(interest);
    const suits = (entry) => entry?.interests.includes(interest);
    const ships = days
      .filter((day) => interest === "cruise" && day.afloat)
      .map((day) => ({ name: day.beds.names[0] }));
    const seaside = days.filter(
      (day) => interest === "beach" && suits(trip.atlas.place(day.overnight)),
    );
    const stays = seaside.map((day) => ({ name: `the stay in ${day.overnight}` }));
    const examples = namesOf([...ships, ...stays, ...sights.filter(suits)]);
    if (examples.length === 0) return notIncluded(label, whyNot(trip, days, suits));
    const weather = beachWeather(trip, seaside);
    return weather ? changed(label, weather) : met(label, `${capitalised(examples.join("; "))}.`);
  });
}
