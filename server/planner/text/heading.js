import { lengthOf } from "../clock.js";
import { sortBy, unique } from "../lists.js";
import { isAtLeisure } from "../planned.js";
import { capitalised, EVENT_NAMES, listOf } from "../words.js";

export function headingOf(trip, day) {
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
  if (names.length === 0 || (isAtLeisure(day) && events.length === 0)) return `${to} at leisure`;
  const program = names.map(capitalised).join(" · ");
  return program.includes(to) ? program : `${to}: ${program}`;
}
