// A brief, with its names looked up in the catalogue: all that the planner works from.
import { addDays, tourLength } from "../../core/days.js";
import { MAX_DESTINATIONS, MAX_TOUR_DAYS } from "../../core/limits.js";
import { atlasOf } from "./atlas.js";
import { groupOf, roomsInAll } from "./group.js";
import { journeysFor } from "./journeys.js";
import { range, remembered, sortBy, sum, unique } from "./lists.js";
import { DraftRefusal } from "./refusal.js";

/** Diets that an ordinary kitchen cannot improvise. */
export const CERTIFIED_DIETS = ["halal", "kosher"];
const USUAL_EVENT_DAYS = { gala: 0, conference: 1, teamBuilding: 0.5 };

/** The venues at a place that hold the group for one session of an event. */
export function venuesFor(place, { kind, length }, pax) {
  const holding = (venueKind) =>
    place.venues.filter((venue) => venue.kind === venueKind && (venue.capacity ?? pax) >= pax);
  const halfDay = kind === "conference" && length < 1 ? holding("halfDayConference") : [];
  return halfDay.length > 0 ? halfDay : holding(kind);
}

function readEvent(atlas, { pax, dates, avoided }, wish, index) {
  const { kind } = wish;
  const days = kind === "gala" ? 0 : (wish.days ?? USUAL_EVENT_DAYS[kind]);
  const sessions = range(0, Math.max(1, Math.ceil(days)) - 1).map((n) => Math.min(1, days - n));
  const able = atlas.places.filter(
    (place) =>
      !avoided.includes(place) &&
      sessions.every((length) => venuesFor(place, { kind, length }, pax).length > 0),
  );
  const named = wish.place && atlas.recognise(wish.place);
  const place = able.includes(named) ? named : null;
  const day = dates.indexOf(wish.date);
  const lastStart = dates.length - (kind === "gala" ? 2 : sessions.length);
  return {
    index,
    kind,
    days,
    sessions,
    place,
    hosts: place ? [place] : able,
    day: day >= 0 && day <= lastStart ? day : null,
  };
}

/** The diets that decide where the group eats, as against a few special plates. */
const strictDietsOf = ({ diets = [] }, { pax }) =>
  diets
    .filter(({ kind, count }) => (count ? 2 * count > pax : CERTIFIED_DIETS.includes(kind)))
    .map(({ kind }) => kind);

function datesOf({ startDate, endDate }) {
  const length = tourLength(startDate, endDate);
  if (length > MAX_TOUR_DAYS) {
    throw new DraftRefusal(
      `A tour can last at most ${MAX_TOUR_DAYS} days; this one has ${length}.`,
    );
  }
  if (length < 1) throw new DraftRefusal("The tour ends before it starts.");
  return range(0, length - 1).map((offset) => addDays(startDate, offset));
}

export const tripOf = (brief, catalogue) => tripFor(brief, atlasOf(catalogue));

export function tripFor(brief, atlas) {
  const wishes = brief.wishes ?? {};
  const dates = datesOf(brief);
  const group = groupOf(brief);
  const known = (names = []) => unique(names.map(atlas.recognise).filter(Boolean));
  const journeys = journeysFor(atlas, { pax: group.pax, dates });

  const requested = known(brief.destinations);
  // A place that is both listed and ruled out is taken as listed; the wish then shows as not met.
  const avoided = known(wishes.avoidPlaces).filter((place) => !requested.includes(place));
  const events = (wishes.events ?? []).map((wish, index) =>
    readEvent(atlas, { pax: group.pax, dates, avoided }, wish, index),
  );
  const stayWishes = new Map((wishes.stays ?? []).map((w) => [atlas.recognise(w.place), w]));
  const alsoNamed = [...events.map((event) => event.place), ...stayWishes.keys()];

  /** The gateways that may be used: the one named, or else the nearest, or any if none is named. */
  const gateways = remembered((name) => {
    const international = atlas.places.filter((place) => place.gateway === "international");
    const named = name && atlas.recognise(name);
    if (!named) return international;
    if (named.gateway) return [named];
    const distance = (gateway) => journeys.between(gateway, named)?.effort ?? Infinity;
    return sortBy(international, distance).slice(0, 1);
  });

  const wanted = unique([...requested, ...alsoNamed])
    .filter((place) => place && !avoided.includes(place))
    .slice(0, MAX_DESTINATIONS);
  const nights = dates.length - 1;
  const usualNightsAt = (place) => stayWishes.get(place)?.nights || place.usualNights;

  return {
    brief,
    wishes,
    atlas,
    limits: atlas.limits,
    dates,
    nights,
    spareNights: Math.max(0, nights - sum(wanted, usualNightsAt)),
    // Nobody flies in for one day unless they say so: the group is in the country already.
    isExcursion: nights === 0 && !wishes.arrivalPlace && !wishes.departurePlace,
    group,
    journeys,
    requested,
    unknown: unique(brief.destinations.filter((name) => !atlas.recognise(name))),
    wanted,
    avoided,
    events,
    strictDiets: strictDietsOf(wishes, group),
    arrivals: () => gateways(wishes.arrivalPlace),
    departures: () => gateways(wishes.departurePlace),
    usualNightsAt,
    nightsWishedAt: (place) => stayWishes.get(place)?.nights,
    tierAt: (place) => stayWishes.get(place)?.hotelTier ?? brief.hotelTier,
    canSleepAt: (place) => roomsInAll(place.hotels) >= group.rooms,
  };
}
