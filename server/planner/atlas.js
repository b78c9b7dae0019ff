// The catalogue arranged for look-up. Rows that differ only in their dates become one entry,
// which keeps them as `rates`.
import { THRESHOLDS } from "../../core/schemas/thresholds.js";
import { foldText } from "../../core/text.js";
import { groupBy, sortBy } from "./lists.js";

const PLACE_TABLES = ["sights", "restaurants", "venues", "hotels", "cruises"];

const entriesOf = (rows = [], identify) =>
  [...groupBy(rows, identify).values()].map((rates) => ({ ...rates[0], rates }));

const spelling = (name) => foldText(name).replace(/[^\p{L}\p{N}]/gu, "");

const linkKey = ({ from, to, mode }) => [mode, ...[from, to].sort()].join("|");

function arrange(catalogue) {
  const links = entriesOf(catalogue.links, linkKey);
  const linksByKey = new Map(links.map((link) => [linkKey(link), link]));
  const byPlace = PLACE_TABLES.map((table) => {
    const entries = entriesOf(catalogue[table], (row) => `${row.place}|${row.name}|${row.kind}`);
    return [table, groupBy(entries, (entry) => entry.place)];
  });
  const places = sortBy(catalogue.places ?? [], (place) => place.position).map((place, index) => ({
    ...place,
    ...Object.fromEntries(byPlace.map(([table, groups]) => [table, groups.get(place.name) ?? []])),
    index,
  }));
  const byName = new Map(places.map((place) => [place.name, place]));
  // Later pairs win, so a place's own name is never taken by another's alias.
  const bySpelling = new Map(
    [
      ...places.flatMap((place) => [...place.airport, ...place.aliases].map((a) => [a, place])),
      ...places.flatMap((place) =>
        [place.localName ?? place.name, place.name].map((n) => [n, place]),
      ),
    ].map(([name, place]) => [spelling(name), place]),
  );
  const edited = (catalogue.thresholds ?? []).map(({ name, value }) => [name, value]);

  return {
    places,
    links,
    coaches: entriesOf(catalogue.coaches, (row) => `${row.seats}|${row.service}`),
    guides: entriesOf(catalogue.guides, (row) => `${row.service}|${row.language}`),
    seasons: catalogue.seasons ?? [],
    holidays: catalogue.holidays ?? [],
    limits: { ...THRESHOLDS, ...Object.fromEntries(edited) },
    place: (name) => byName.get(name),
    recognise: (name) => bySpelling.get(spelling(name)),
    link: (leg) => linksByKey.get(linkKey(leg)),
    /** `kind` tells apart the uses of one venue. */
    entry: (table, { place, name, venueKind }) =>
      byName.get(place)?.[table].find((entry) => entry.name === name && entry.kind === venueKind),
  };
}

const arranged = new WeakMap();

export function atlasOf(catalogue) {
  if (!arranged.has(catalogue)) arranged.set(catalogue, arrange(catalogue));
  return arranged.get(catalogue);
}
