// What a booking, a proposal and a package have in common: days, hotels and what is included.
import { formatDay } from "../../../core/days.js";
import { isKnown, tagsOf } from "../reading/tags.js";
import { splitWords } from "../reading/words.js";
import { bullets, listOf, unique } from "./wording.js";

const MOST_DAYS = 21;
const MOST_DAYS_TOLD = 2;

/** Things that a price may or may not cover. */
export const SERVICES = [
  ...["visa", "insurance", "flights", "meals", "tips", "tickets", "taxes", "drinks", "transfers"],
  ...["guide", "coach", "gala", "ships", "supplement", "wellness", "venue", "teamBuilding"],
];

const dayName = ({ day, date }) =>
  date ? `Day ${day}, ${formatDay(date, "ddd D MMM")}` : `Day ${day}`;

export function dayAskedFor(days, { dayNumber, dayOfMonth, date, words }) {
  if (/\b(last|final) day\b/.test(words.join(" "))) return days.at(-1);
  if (/\b(last|final) night\b/.test(words.join(" "))) return days.at(-2);
  if (dayNumber) return days[dayNumber - 1];
  if (dayOfMonth) return days.find((day) => Number(day.date?.slice(8)) === dayOfMonth);
  return date && days.find((day) => day.date === date);
}

export const describeDay = (day) => [
  `${dayName(day)}: ${day.heading}. ${day.items.join(" ")}`,
  day.meals.length > 0 && `Meals: ${listOf(day.meals)}.`,
  day.hotel && `The night is in ${day.overnight}, at ${day.hotel}.`,
];

function describeHotels(days, { places }) {
  const nights = days.filter(({ hotel }) => hotel);
  const asked = nights.filter(({ overnight }) => places.includes(overnight));
  const stays = (asked.length > 0 && places.length === 1 ? asked : nights).map(
    ({ overnight, hotel }) => `${overnight}: ${hotel}`,
  );
  const withNights = (stay) => {
    const count = stays.filter((other) => other === stay).length;
    return `${stay}, ${count} ${count === 1 ? "night" : "nights"}`;
  };
  return bullets(unique(stays), withNights);
}

/** The lines that mention the service, or the unusual word, that was asked about. */
export function mentioning(lines, { tags, strangeWords, entries, words }) {
  // A gala dinner is not a question about the other dinners.
  const services = SERVICES.filter(
    (one) => tags.has(one) && !(one === "meals" && tags.has("gala")),
  );
  const rare = [...strangeWords, ...entries.flatMap((entry) => entry.words)].filter(
    (word) => !isKnown(word) && words.includes(word),
  );
  return lines.filter((line) => {
    const said = splitWords(line);
    const lineTags = tagsOf(said);
    return services.some((one) => lineTags.has(one)) || rare.some((word) => said.includes(word));
  });
}

export function describeInclusions({ inclusions, exclusions }, question) {
  const asked = [inclusions, exclusions].map((lines) => mentioning(lines, question));
  const [included, excluded] = asked.flat().length > 0 ? asked : [inclusions, exclusions];
  return [
    included.length > 0 && `Included: ${included.join("; ")}.`,
    excluded.length > 0 && `Not included: ${excluded.join("; ")}.`,
  ];
}

export const asksInclusions = ({ has }) => has("included", ...SERVICES);

/** The days on which the gala, the cruise or the sight that was asked about takes place. */
function daysMentioning(days, question) {
  const textOf = ({ heading, items, hotel }) => [heading, ...items, hotel].join(" ");
  const found = days.filter((day) => mentioning([textOf(day)], question).length > 0);
  return found.length <= MOST_DAYS_TOLD ? found : [];
}

/** Whatever the question asks of a program. Empty if it asks none of this. */
export function describeProgram({ days, title, ...cover }, question) {
  const { has, places, entries } = question;
  const day = dayAskedFor(days, question);
  if (day && !has("price", "owing", "paid", "cancelling", "deposit")) return describeDay(day);
  const asksWhenThere =
    places.some((place) => !title.includes(place)) && has("when", "dates", "length");
  const outline = (one) =>
    `${dayName(one)}: ${one.heading}${one.overnight ? ` (${one.overnight})` : ""}`;
  return [
    ...(has("hotel", "stars", "ships") ? describeHotels(days, question) : []),
    ...(asksInclusions(question) ? describeInclusions(cover, question) : []),
    ...(has("when") || entries.length > 0 ? daysMentioning(days, question) : []).flatMap(
      describeDay,
    ),
    ...((has("program", "sights") && !has("paid", "owing", "deposit")) || asksWhenThere
      ? bullets(days, outline, MOST_DAYS)
      : []),
  ];
}
