import { remembered } from "./lists.js";

export const plural = (count, one, many = `${one}s`) => `${count} ${count === 1 ? one : many}`;

const NUMBERS = "no one two three four five six seven eight nine ten".split(" ");

export const spelt = (count) => NUMBERS[count] ?? String(count);

export const listOf = (items, last = "and") =>
  items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} ${last} ${items.at(-1)}`;

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** To the quarter hour: "45 minutes", "1 hour", "2½ hours". */
export function duration(minutes) {
  if (minutes < 53) return `${Math.max(5, Math.round(minutes / 5) * 5)} minutes`;
  const quarters = Math.round(minutes / 15);
  const figure = `${Math.floor(quarters / 4)}${["", "¼", "½", "¾"][quarters % 4]}`;
  return `${figure} ${quarters === 4 ? "hour" : "hours"}`;
}

export const EVENT_NAMES = {
  gala: "gala dinner",
  conference: "conference",
  teamBuilding: "team building",
};

export function eventName(kind, days) {
  if (kind === "gala") return EVENT_NAMES.gala;
  const length = { 0.5: "half-day", 1: "full-day" }[days] ?? `${days}-day`;
  return `${length} ${EVENT_NAMES[kind]}`;
}

export const dietName = (kind) =>
  ({ glutenFree: "gluten-free", allergy: "allergy-safe" })[kind] ?? kind;

const languages = new Intl.DisplayNames("en", { type: "language" });

export const languageName = remembered((code) => languages.of(code));
