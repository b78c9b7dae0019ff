import { formatDay } from "@core/days";
import { formatAmount } from "@core/money";
import { amountField } from "@core/schemas/fields";

const joined = (...parts) => parts.filter(Boolean).join(" · ");

function budgetLabel(t, typed) {
  const { data: amount } = amountField.safeParse(typed);
  return amount && t("brief.budgetOf", { amount: formatAmount(amount) });
}

export const eventLabel = (t, { kind, days, date, place }) =>
  joined(
    t(`brief.event.${kind}`),
    days && (days < 1 ? t("brief.halfDay") : t("common.days", { count: days })),
    date && formatDay(date, "D MMM"),
    place,
  );

export const dietLabel = (t, { kind, count }) =>
  joined(t(`brief.diet.${kind}`), count && t("common.pax", { count }));

export const stayLabel = (t, { place, nights, hotelTier }) =>
  joined(
    place,
    nights === 0 ? t("brief.dayTrip") : nights && t("common.nights", { count: nights }),
    hotelTier && t("common.stars", { count: hotelTier }),
  );

/** One line that says what is under the fold. */
export const summaryOf = (t, { wishes, freePlaces, singles }) =>
  [
    wishes.programType && t(`brief.programType.${wishes.programType}`),
    freePlaces > 0 && t("brief.freeCount", { count: freePlaces }),
    singles > 0 && t("brief.singleCount", { count: singles }),
    ...(wishes.events ?? []).map(({ kind }) => t(`brief.event.${kind}`)),
    ...(wishes.diets ?? []).map(({ kind }) => t(`brief.diet.${kind}`)),
    wishes.limitedMobility && t("brief.mobility"),
    budgetLabel(t, wishes.budgetPerPax),
    wishes.pace && t(`brief.pace.${wishes.pace}`),
    ...(wishes.interests ?? []).map((interest) => t(`brief.interest.${interest}`)),
    ...(wishes.stays ?? []).map((stay) => stayLabel(t, stay)),
    wishes.arrivalPlace && t("brief.arrivesIn", { place: wishes.arrivalPlace }),
    wishes.departurePlace && t("brief.leavesFrom", { place: wishes.departurePlace }),
    ...(wishes.avoidPlaces ?? []).map((place) => t("brief.avoid", { place })),
    wishes.guideLanguage &&
      t("brief.guideIn", { language: t(`brief.language.${wishes.guideLanguage}`) }),
    wishes.other?.length > 0 && t("brief.otherCount", { count: wishes.other.length }),
  ]
    .filter(Boolean)
    .join(", ");
