import i18next from "i18next";
import moment from "moment";

const NEAR_DAYS = { "-1": "common.yesterdayAt", 0: "common.todayAt", 1: "common.tomorrowAt" };

/** An instant in the phone's time: "Today 10:00", "Tomorrow 10:00" or "Tue 3 Mar, 10:00". */
export function formatInstant(instant, now = Date.now(), { midSentence = false } = {}) {
  const when = moment(instant);
  const time = when.format("HH:mm");
  const daysAway = when.clone().startOf("day").diff(moment(now).startOf("day"), "days");
  const nearDay = NEAR_DAYS[daysAway];
  if (nearDay) {
    const words = i18next.t(nearDay, { time });
    return midSentence ? words.toLowerCase() : words;
  }
  return when.format(when.isSame(now, "year") ? "ddd D MMM, HH:mm" : "D MMM YYYY, HH:mm");
}
