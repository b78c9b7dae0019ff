// The same tour for other numbers, or at another tier. An indicative price and the change request
// that takes it up both come from `varied`, so the two agree to the cent.
import { isDeepStrictEqual } from "node:util";
import { MAX_PAX, MIN_PAX } from "../../core/limits.js";
import { divideAmount } from "../../core/money.js";
import { HOTEL_TIERS } from "../../core/schemas/fields.js";
import { withinBudget } from "../costing/budget.js";
import { partyOf } from "../costing/index.js";
import { priceLines } from "../costing/lines.js";
import { totalOf } from "../costing/sheet.js";
import { range, sortBy } from "../planner/lists.js";
import { refit } from "../planner/plan.js";
import { tripFor } from "../planner/trip.js";
import { keepRemovals } from "./removals.js";

const SIZES_SHOWN = 4;
const SAME_TOUR = ["startDate", "endDate", "destinations"];

function neighbouringSizes({ pax, freePlaces = 0 }) {
  const step = pax < 60 ? 5 : 10;
  const round = range(Math.ceil(MIN_PAX / step), MAX_PAX / step)
    .map((multiple) => multiple * step)
    .filter((size) => size !== pax && size > freePlaces);
  const nearest = sortBy(round, (size) => Math.abs(size - pax)).slice(0, SIZES_SHOWN);
  return sortBy(nearest, (size) => size);
}

/** Whether `next` only changes the tier, or the numbers by little enough to keep the route. */
export function isVariation(trip, next) {
  const [before, after] = [trip.brief, next.brief];
  const sizes = [before.pax, ...neighbouringSizes(before)];
  return (
    (before.hotelTier !== after.hotelTier || !isDeepStrictEqual(trip.group, next.group)) &&
    after.pax >= Math.min(...sizes) &&
    after.pax <= Math.max(...sizes) &&
    SAME_TOUR.every((field) => isDeepStrictEqual(before[field], after[field])) &&
    isDeepStrictEqual(trip.wishes, next.wishes)
  );
}

/** The hotels that ops chose were chosen for the old tier. */
export const handFor = (trip, next, hand) =>
  next.brief.hotelTier === trip.brief.hotelTier ? hand : { ...hand, lodgings: {} };

/** The plan for `next`, a variation of `trip`; null if it needs another route. */
export function varied(trip, next, { plan, hand }) {
  const kept = handFor(trip, next, hand);
  const refitted = refit(next, trip, plan, kept.lodgings);
  return refitted && withinBudget(next, refitted, kept);
}

/** Empty if any part is on request, since a total without it would mislead. */
function quote(trip, changes, { plan, hand, priced }) {
  const next = tripFor({ ...trip.brief, ...changes }, trip.atlas);
  const days = plan ? varied(trip, next, { plan, hand })?.days : [];
  if (!days) return [];
  const { lines } = priceLines(partyOf(next), days, keepRemovals(priced, next, days, hand));
  if (lines.length === 0 || lines.some((line) => line.unit === null)) return [];
  const totalNet = totalOf(lines);
  return [{ totalNet, pricePerGuest: divideAmount(totalNet, next.group.payingPax) }];
}

export function indicativePrices(trip, draft) {
  const { brief, group, atlas } = trip;
  const groupSizes = neighbouringSizes(brief).flatMap((pax) => {
    // Singles stay as asked, unless everyone has one.
    const singles = brief.singles === brief.pax ? pax : Math.min(brief.singles ?? 0, pax);
    const payingPax = pax - group.freePlaces;
    return quote(trip, { pax, singles }, draft).map((price) => ({ pax, payingPax, ...price }));
  });
  const hotels = draft.priced.lines
    .filter(({ kind }) => kind === "hotel")
    .flatMap(({ days }) => days)
    .flatMap((day) => atlas.place(draft.plan.days[day - 1].overnight)?.hotels ?? []);
  const hotelTiers = HOTEL_TIERS.filter(
    (tier) => tier !== brief.hotelTier && hotels.some((hotel) => hotel.tier === tier),
  ).flatMap((hotelTier) =>
    quote(trip, { hotelTier }, draft).map((price) => ({ hotelTier, ...price })),
  );
  return { groupSizes, hotelTiers };
}
