// The figures drawn from a set of priced lines.
import {
  divideAmount,
  exact,
  multiplyAmount,
  subtractAmount,
  sumAmounts,
  toAmount,
} from "../../core/money.js";
import { coachesFor, shareRooms } from "../planner/group.js";
import { groupBy } from "../planner/lists.js";
import { lineIdOf } from "./lines.js";
import { roomServices } from "./services.js";

export const totalOf = (lines) => sumAmounts(lines.map((line) => line.total ?? 0));

/** Over every night that is charged, a room to oneself less half a twin, at the prices on the lines. */
function singleSupplement({ atlas, group }, days, lines) {
  const units = new Map(lines.map((line) => [line.id, line.unit]));
  const charged = lines.filter(({ basis }) => basis === "room").flatMap((line) => line.days);
  const nightly = days
    .filter((day) => charged.includes(day.index + 1))
    .map((day) => {
      const [main] = shareRooms(atlas, day, group);
      const [twin, single = twin] = roomServices(atlas, day, main).map(
        (service) => units.get(lineIdOf(service)) ?? service.unit ?? 0,
      );
      return exact(single).minus(exact(twin).div(2));
    });
  return sumAmounts(nightly);
}

export function costingSheet(party, days, lines) {
  const { pax, payingPax, freePlaces, twins, singles } = party.group;
  const total = totalOf(lines);
  const flightTotal = totalOf(lines.filter((line) => line.kind === "flight"));
  const supplement = singleSupplement(party, days, lines);
  // Free places are taken to have the singles first, as tour leaders do.
  const supplements = multiplyAmount(supplement, Math.max(0, singles - freePlaces));
  return {
    pax,
    payingPax,
    freePlaces,
    rooms: { twins, singles },
    coaches: coachesFor(party.atlas, pax),
    byKind: [...groupBy(lines, (line) => line.kind)].map(([kind, ofKind]) => ({
      kind,
      total: totalOf(ofKind),
    })),
    landTotal: subtractAmount(total, flightTotal),
    flightTotal,
    pricePerGuest: divideAmount(total, payingPax),
    singleSupplement: supplement,
    twinSharePrice: divideAmount(subtractAmount(total, supplements), payingPax),
  };
}

/** Over the lines that have a supplier cost, so that an unknown cost never passes for profit. */
export function marginOf(lines) {
  const known = lines.filter((line) => line.cost !== null && line.total !== null);
  if (known.length === 0) return null;
  const sold = totalOf(known);
  const cost = sumAmounts(known.map((line) => multiplyAmount(line.cost, line.qty)));
  const amount = subtractAmount(sold, cost);
  const pct = exact(sold).isZero() ? 0 : Number(toAmount(exact(amount).times(100).div(sold)));
  return { cost, amount, pct, linesWithoutCost: lines.length - known.length };
}
