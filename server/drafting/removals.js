// Other numbers need other rooms, coaches and guides, on lines of their own. Where ops took such a
// service out, as in a quote without hotels, it stays out.
import { partyOf } from "../costing/index.js";
import { priceLines } from "../costing/lines.js";

const SIZED_TO_THE_GROUP = ["room", "vehicle", "guide"];

function wasTakenOut(line, { lines, removed }) {
  const daysOf = (earlier) =>
    earlier
      .filter(({ kind, basis }) => kind === line.kind && basis === line.basis)
      .flatMap(({ days }) => days);
  const [keptDays, removedDays] = [daysOf(lines), daysOf(removed)];
  if (removedDays.length === 0) return false;
  const isOut = (day) => removedDays.includes(day) && !keptDays.includes(day);
  return keptDays.length === 0 || line.days.every(isOut);
}

/** Ops' changes for the new `days` of `trip`. `before` is what `priceLines` gave for the old ones. */
export function keepRemovals(before, trip, days, hand) {
  if (before.removed.length === 0) return hand;
  const returned = priceLines(partyOf(trip), days, hand)
    .lines.filter((line) => SIZED_TO_THE_GROUP.includes(line.basis) && !line.byHand)
    .filter((line) => wasTakenOut(line, before))
    .map(({ id }) => [id, { removed: true }]);
  return { ...hand, changes: { ...hand.changes, ...Object.fromEntries(returned) } };
}
