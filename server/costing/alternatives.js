// Indicative prices: the same program for other numbers, and at the other tiers.
import { MAX_PAX, MIN_PAX } from "../../core/limits.js";
import { divideAmount } from "../../core/money.js";
import { HOTEL_TIERS } from "../../core/schemas/fields.js";
import { groupOf } from "../planner/group.js";
import { range, sortBy } from "../planner/lists.js";
import { canBeSupplied, resupply } from "../planner/suppliers.js";
import { priceLines } from "./lines.js";
import { totalOf } from "./sheet.js";

const SIZES_SHOWN = 4;

/** Null if any part is on request, since a total without it would mislead. */
function quote(party, days, hand) {
  const { lines } = priceLines(party, days, hand);
  if (lines.length === 0 || lines.some((line) => line.unit === null)) return null;
  const totalNet = totalOf(lines);
  return { totalNet, pricePerGuest: divideAmount(totalNet, party.group.payingPax) };
}

function neighbouringSizes({ pax, freePlaces }) {
  const step = pax < 60 ? 5 : 10;
  const round = range(Math.ceil(MIN_PAX / step), MAX_PAX / step)
    .map((multiple) => multiple * step)
    .filter((size) => size !== pax && size > freePlaces);
  const nearest = sortBy(round, (size) => Math.abs(size - pax)).slice(0, SIZES_SHOWN);
  return sortBy(nearest, (size) => size);
}

export function otherGroupSizes(party, { brief, days, hand }) {
  return neighbouringSizes(party.group).flatMap((pax) => {
    const singles = Math.round(((brief.singles ?? 0) * pax) / brief.pax);
    const group = groupOf({ pax, freePlaces: brief.freePlaces, singles });
    const price = quote({ ...party, group }, days, hand);
    return price ? [{ pax, payingPax: group.payingPax, ...price }] : [];
  });
}

/** Tiers that no hotel on the route has are left out. */
export function otherTiers(party, { trip, days, hand }) {
  if (!canBeSupplied(trip, days)) return [];
  const offered = (tier) =>
    days.some((day) => trip.atlas.place(day.overnight)?.hotels.some((h) => h.tier === tier));
  return HOTEL_TIERS.filter((tier) => tier !== trip.brief.hotelTier && offered(tier)).flatMap(
    (hotelTier) => {
      const price = quote(party, resupply({ ...trip, tierAt: () => hotelTier }, days), hand);
      return price ? [{ hotelTier, ...price }] : [];
    },
  );
}
