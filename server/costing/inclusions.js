// What the price covers is read off the lines, so the two cannot disagree.
import { sum, unique } from "../planner/lists.js";
import { languageName, listOf, plural } from "../planner/words.js";

const NEVER_INCLUDED = [
  "International flights",
  "Visas and travel insurance",
  "Drinks, and meals that the program does not list",
  "Tips for guides and drivers",
  "Early check-in and late check-out",
  "Personal spending and bank charges",
];

const withoutSeason = (label) => label.replace(/ \([^)]*\)$/, "");

export function inclusionsOf({ group, language }, lines) {
  const planned = (kind) => lines.filter((line) => line.kind === kind && line.days.length > 0);
  const nights = (kind) => unique(planned(kind).flatMap((line) => line.days)).length;
  const meals = (meal) =>
    sum(planned("meal"), (line) => (line.id.split("|")[0].endsWith(meal) ? line.days.length : 0));
  const labels = (of) => unique(of.map((line) => withoutSeason(line.label)));
  const perGuest = (kind) => planned(kind).filter((line) => line.basis === "person");
  const rooms = [
    group.twins > 0 && plural(group.twins, "twin room"),
    group.singles > 0 && plural(group.singles, "single room"),
  ];
  const menus = [
    meals("lunch") > 0 && plural(meals("lunch"), "lunch", "lunches"),
    meals("dinner") > 0 && plural(meals("dinner"), "dinner"),
  ];
  const hasLine = (kind, basis) => planned(kind).some((line) => line.basis === basis);

  const inclusions = [
    nights("hotel") > 0 &&
      `${plural(nights("hotel"), "night")} in hotels with breakfast, in ${listOf(rooms.filter(Boolean))}`,
    nights("cruise") > 0 &&
      `${plural(nights("cruise"), "night")} aboard, with all meals and the ship's excursions`,
    menus.some(Boolean) && `${listOf(menus.filter(Boolean))} at the restaurants and hotels named`,
    hasLine("transport", "vehicle") && "Private air-conditioned coach for transfers and touring",
    hasLine("guide", "guide") && `One ${languageName(language)}-speaking guide for each coach`,
    hasLine("guide", "group") && "A coordinator for the whole group",
    planned("activity").length > 0 && "Entrance fees and activities in the program",
    ...labels([...perGuest("event"), ...perGuest("transport")]),
    ...labels(planned("flight")).map((flight) => `${flight}, economy with a checked bag`),
    ...labels(lines.filter((line) => line.days.length === 0)),
    group.freePlaces > 0 && plural(group.freePlaces, "free place"),
    lines.length > 0 && "Taxes and service charges",
  ];
  return inclusions.filter(Boolean);
}

/** A planned service whose line ops removed is no longer paid for, and the proposal says so. */
export const exclusionsOf = (removed) => [
  ...unique(removed.map((line) => withoutSeason(line.label))),
  ...NEVER_INCLUDED,
];
