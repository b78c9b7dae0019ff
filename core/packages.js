import { addDays, formatDayRange } from "./days.js";
import { foldText } from "./text.js";

/** "Hội An", "hoi an" and "Hoian" are one city. */
export const cityKeyOf = (name) => foldText(name).replace(/[\s-]+/g, "");

export const closedPeriodOn = (closedDates, day) =>
  closedDates.find(({ from, to }) => from <= day && day <= to);

/** Why a package cannot be booked for a start date, as messages by field. Empty when it can. */
export function offerProblems({ active, closedDates }, startDate) {
  if (!active) {
    return { packageId: "This package has been retired. Choose another, or request it as custom." };
  }
  const closed = closedPeriodOn(closedDates, startDate);
  if (!closed) return {};
  const period = formatDayRange(closed.from, closed.to);
  return { startDate: `This package is closed ${period}. Choose another start date.` };
}

const placesOf = (day) => [...new Set([day.city, day.overnight].filter(Boolean))];

/** The group goes home on the last day, so that day keeps no overnight. */
export const numberDays = (dayPlan) =>
  dayPlan.map((given, index) => {
    const day = index < dayPlan.length - 1 ? given : { ...given, overnight: null, hotel: null };
    return { ...day, day: index + 1, places: placesOf(day) };
  });

export const dateDays = (dayPlan, startDate) =>
  dayPlan.map((day, index) => ({ ...day, date: addDays(startDate, index) }));

/** The stays in order, as `{ place, nights, day }`, where `day` is the first night's. */
export function staysOf(dayPlan) {
  const stays = [];
  dayPlan.forEach(({ overnight }, index) => {
    if (!overnight) return;
    if (stays.at(-1)?.place === overnight) stays.at(-1).nights += 1;
    else stays.push({ place: overnight, nights: 1, day: index + 1 });
  });
  return stays;
}
