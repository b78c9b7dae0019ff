import { exact, percentOf } from "../../core/money.js";
import { periodsOn, rateRowOn } from "../planner/calendar.js";
import { remembered, sortBy } from "../planner/lists.js";

const surcharges = new WeakMap();

/** Remembered for as long as its catalogue lives, since every size and tier asks for the same sums. */
function surchargeOf(period) {
  if (!surcharges.has(period)) {
    const pct = exact(period.surchargePct).plus(100);
    surcharges.set(
      period,
      remembered((amount) => percentOf(amount, pct)),
    );
  }
  return surcharges.get(period);
}

/**
 * The price of one unit of a catalogue entry on a date, with the season's surcharge. `variant`
 * picks another rate of the same row, such as "single". A missing rate is null, never zero.
 */
export function priceOn(atlas, entry, { date, place, kind, variant }) {
  const row = entry && rateRowOn(entry, date);
  const [rate, cost] = variant ? [`${variant}Rate`, `${variant}Cost`] : ["rate", "cost"];
  if (row?.[rate] == null)
    return { unit: null, cost: null, sample: false, season: null, since: null };
  const [period] = sortBy(
    periodsOn(atlas, place, date).filter((p) => p.surchargePct && p.appliesTo.includes(kind)),
    (p) => -p.surchargePct,
  );
  const inSeason = (amount) => (period && amount ? surchargeOf(period)(amount) : (amount ?? null));
  return {
    unit: inSeason(row[rate]),
    cost: inSeason(row[cost]),
    sample: Boolean(row.sample),
    season: period?.name ?? null,
    since: row.validFrom ?? null,
  };
}

export const hasVariantOn = (entry, date, variant) =>
  Boolean(entry) && rateRowOn(entry, date)?.[`${variant}Rate`] != null;
