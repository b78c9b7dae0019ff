// A copy's facts as `{ label, value }` rows, for the PDF and its preview alike.
import i18next from "i18next";
import { formatDayRange } from "@core/days";
import { multiplyAmount } from "@core/money";
import { headPrices } from "../proposalFigures";

const fact = (name, value) => ({ label: i18next.t(`proposal.pdf.fact.${name}`), value });

export const describeNights = (count) => i18next.t("common.nights", { count });

export function coverFacts({ startDate, endDate, days, pax, hotelTier }) {
  const length = i18next.t("common.days", { count: days.length });
  const nights = days.filter((day) => day.overnight).length;
  return [
    startDate && fact("dates", formatDayRange(startDate, endDate)),
    fact("length", nights > 0 ? `${length}, ${describeNights(nights)}` : length),
    fact("group", i18next.t("proposal.pdf.travellers", { count: pax })),
    nights > 0 && fact("hotels", i18next.t("common.stars", { count: hotelTier })),
  ].filter(Boolean);
}

/** The price a head is rounded, so it says "about" unless it multiplies back to the total. */
export function printedHeadPrices(copy) {
  const [perGuest, ...others] = headPrices(copy);
  if (multiplyAmount(copy.pricePerGuest, copy.payingPax) === copy.total)
    return [perGuest, ...others];
  const value = i18next.t("proposal.pdf.about", { amount: perGuest.value });
  return [{ ...perGuest, value }, ...others];
}
