// What the brief's events ask of a route. Events with no date are grouped into blocks, each of
// which one stay must host; a dated one binds whichever stay holds its date.
import { groupBy, sum } from "../lists.js";
import { POINTS } from "./discomfort.js";

const sharedHosts = (events) =>
  events[0].hosts.filter((place) => events.every((event) => event.hosts.includes(place)));

function toBlock(trip, events, position) {
  // Two half days share a day only when the tour has no nights to spare.
  const apart = sum(events, (event) => Math.ceil(event.days));
  const days = apart <= trip.spareNights ? apart : Math.ceil(sum(events, (event) => event.days));
  const spareDays = Math.max(0, trip.nights - 1);
  // With too few full days, the first and last must serve, which only a gateway allows.
  const hosts = sharedHosts(events).filter((place) => days <= spareDays || place.gateway);
  return { bit: 2 ** position, events, days: Math.min(days, spareDays), hosts };
}

export function eventNeeds(trip) {
  const possible = trip.events.filter((event) => event.hosts.length > 0);
  const dated = possible.filter((event) => event.day !== null);
  const undated = possible.filter((event) => event.day === null);
  const alike = groupBy(undated, (event) => `${event.kind === "gala"} ${event.place?.name}`);
  const blocks = [...alike.values()]
    .flatMap((events) => (sharedHosts(events).length > 0 ? [events] : events.map((e) => [e])))
    .map((events, position) => toBlock(trip, events, position));
  const daysOf = (event) => event.sessions.map((_, offset) => event.day + offset);
  const stillDays = new Set(dated.filter(({ kind }) => kind !== "gala").flatMap(daysOf));
  const overflow = Math.ceil(sum(undated, (event) => event.days)) - Math.max(0, trip.nights - 1);
  if (overflow > 0) stillDays.add(trip.nights);
  if (overflow > 1) stillDays.add(0);
  const finale = undated.find((event) => event.kind === "gala" && !event.place);

  /** The gala takes the last night, which then cannot be spent aboard. */
  function finalePoints(lastPlace, nights) {
    if (!finale.hosts.includes(lastPlace)) return POINTS.earlyGala;
    return lastPlace.cruises.length > 0 && nights === 1 ? POINTS.missedCruise : 0;
  }

  return {
    blocks,
    days: sum(blocks, (block) => block.days) + stillDays.size,
    hasDates: dated.length > 0,
    /** For going anywhere on a day that a dated event needs. */
    movePoints: (day, moves) => (moves && stillDays.has(day) ? POINTS.movedEvent : 0),
    /** What dated events mean for a stay that begins on `day`. */
    duringStay(place, day, nights) {
      if (dated.length === 0) return { busy: 0, points: 0 };
      const within = (eventDay) =>
        eventDay >= day && Math.min(eventDay, trip.nights - 1) < day + nights;
      const misplaced = dated.filter((e) => daysOf(e).some(within) && !e.hosts.includes(place));
      return {
        busy: [...stillDays].filter((still) => still > day && still < day + nights).length,
        points: misplaced.length * POINTS.movedEvent,
      };
    },
    endPoints: ({ hosted, at, nights }) =>
      sum(blocks, (block) => (hosted & block.bit ? 0 : block.events.length * POINTS.missedEvent)) +
      (finale ? finalePoints(at, nights) : 0),
  };
}
