import { readdirSync, readFileSync } from "node:fs";

/** The day on which every case was labelled. */
export const TODAY = "2027-01-06";
export const FIELDS = ["pax", "startDate", "endDate", "destinations", "hotelTier"];

export const readCases = (file) =>
  readFileSync(file, "utf8")
    .split("\n")
    .filter(Boolean)
    .map((line) => JSON.parse(line));

/** The sets kept beside this file, by name. */
export const keptSets = () =>
  readdirSync(new URL(".", import.meta.url))
    .filter((file) => file.endsWith(".jsonl"))
    .sort(new Intl.Collator("en", { numeric: true }).compare)
    .map((file) => ({ name: file, cases: readCases(new URL(file, import.meta.url)) }));

/** "right", "blank" (something was left out) or "wrong" (something false was filled in). */
export function verdictOn(found, expected) {
  if (!Array.isArray(expected))
    return found === expected ? "right" : found === null ? "blank" : "wrong";
  if (found.some((place) => !expected.includes(place))) return "wrong";
  return found.length === expected.length ? "right" : "blank";
}
