import i18next from "i18next";
import moment from "moment";

/** An instant in the phone's time: "Today 10:00", "Tomorrow 10:00" or "Tue 3 Mar, 10:00". */
export function formatInstant(instant, now = Date.now()) {
  const when = moment(instant);
  const time = when.format("HH:mm");
  const daysAway = when.clone().startOf("day").diff(moment(now).startOf("day"), "days");
  if (daysAway === -1) return i18next.t("common.yesterdayAt", { time });
  if (daysAway === 0) return i18next.t("common.todayAt", { time });
  if (daysAway === 1) return i18next.t("common.tomorrowAt", { time });
  return when.format(when.isSame(now, "year") ? "ddd D MMM, HH:mm" : "D MMM YYYY, HH:mm");
}
