// The wording of a request's state, shared by its card, its stepper and its screens.
import i18next from "i18next";
import moment from "moment";
import { formatDayRange } from "@core/days";
import { formatAmount, isAboveZero } from "@core/money";

const MINUTES_IN_HOUR = 60;
const HOURS_BEFORE_DAYS = 48;

function describeSpan(minutes) {
  const hours = Math.floor(minutes / MINUTES_IN_HOUR);
  if (hours === 0) return i18next.t("requests.span.minutes", { minutes });
  if (hours > HOURS_BEFORE_DAYS) return i18next.t("common.days", { count: Math.floor(hours / 24) });
  const rest = minutes % MINUTES_IN_HOUR;
  return i18next.t(rest ? "requests.span.both" : "requests.span.hours", { hours, minutes: rest });
}

/** "5 h 20 min left" or "40 min overdue". */
export function describeTimeLeft(dueAt, now) {
  const span = describeSpan(Math.max(1, Math.abs(moment(dueAt).diff(now, "minutes"))));
  return i18next.t(Date.parse(dueAt) < now ? "requests.overdue" : "requests.left", { span });
}

/** "+$120.00", "−$80.00" or "$0.00". */
export const formatDifference = (amount) =>
  `${isAboveZero(amount) ? "+" : ""}${formatAmount(amount)}`;

export const describeStars = (hotelTier) => i18next.t("requests.stars", { hotelTier });

/** "24 pax", or "25 pax, 1 free". */
export const describeGroup = ({ pax, freePlaces }) =>
  freePlaces
    ? i18next.t("requests.paxWithFree", { pax, freePlaces })
    : i18next.t("common.pax", { count: pax });

/** "3–9 Mar 2027 · 24 pax · 4-star hotels". */
export const describeTrip = (trip) =>
  [
    formatDayRange(trip.startDate, trip.endDate),
    describeGroup(trip),
    describeStars(trip.hotelTier),
  ].join(" · ");
