import { exclusionsOf, inclusionsOf } from "./inclusions.js";
import { priceLines } from "./lines.js";
import { costingSheet, marginOf, totalOf } from "./sheet.js";

/** Who is being priced. The same days are repriced for another size by changing `group`. */
export const partyOf = ({ atlas, group, wishes }) => ({
  atlas,
  group,
  language: wishes.guideLanguage ?? "en",
});

export function costPlan(trip, days, hand) {
  const party = partyOf(trip);
  const { lines, removed, idle, changes } = priceLines(party, days, hand);
  return {
    lines,
    removed,
    idle,
    changes,
    totalNet: totalOf(lines),
    costing: costingSheet(party, days, lines),
    margin: marginOf(lines),
    inclusions: inclusionsOf(party, lines),
    exclusions: exclusionsOf(removed),
  };
}
