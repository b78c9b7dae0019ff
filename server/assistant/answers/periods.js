// Seasons and public holidays.
import { formatDayRange } from "../../../core/days.js";
import { splitWords } from "../reading/words.js";
import { bullets, listOf, yearlyDates } from "./wording.js";

const COMMON_IN_NAMES = ["and", "day", "days", "new", "year", "eve", "season", "holidays"];

/** Each holiday as it falls in the year that is named, or else when it next comes. */
const periodsOf = ({ year }, { catalogue, today }) => [
  ...catalogue.seasons.map((season) => ({ ...season, dates: yearlyDates(season.from, season.to) })),
  ...catalogue.holidays
    .filter(({ from, to }) => (year ? from.startsWith(year) : to >= today))
    .sort((a, b) => a.from.localeCompare(b.from))
    .filter(({ name }, at, all) => all.findIndex((other) => other.name === name) === at)
    .map((holiday) => ({ ...holiday, dates: formatDayRange(holiday.from, holiday.to) })),
];

export const periodsNamed = ({ words }, { catalogue: { seasons, holidays } }) =>
  [...seasons, ...holidays]
    .map(({ name }) => name)
    .filter((name) =>
      splitWords(name).some((word) => !COMMON_IN_NAMES.includes(word) && words.includes(word)),
    );

const describePeriod = ({
  name,
  place,
  dates,
  surchargePct,
  appliesTo,
  shutFrom,
  shutTo,
  notice,
}) =>
  `${name}${place ? ` in ${place}` : ""}, ${dates}: ` +
  (surchargePct
    ? `${surchargePct}% more on ${listOf(appliesTo)} rates`
    : (notice ?? "no surcharge")) +
  (shutFrom ? `. Many sights and restaurants shut ${formatDayRange(shutFrom, shutTo)}` : "");

export function aboutSurcharges(question, knowledge) {
  const named = periodsNamed(question, knowledge);
  const applies = ({ name, place }) =>
    (named.length === 0 || named.includes(name)) &&
    (!place || question.places.length === 0 || question.places.includes(place));
  const periods = periodsOf(question, knowledge).filter(applies);
  return (
    periods.length > 0 && {
      lines: ["Surcharges on custom programs:", ...bullets(periods, describePeriod, 12)],
    }
  );
}
