// What a booking, a proposal and a package have in common: days, hotels and what is included.
import { formatDay } from "../../../core/days.js";
import { tagsOf } from "../reading/tags.js";
import { mentions, splitWords } from "../reading/words.js";
import { bullets, listOf, plural, unique } from "./wording.js";

const MOST_DAYS = 21;
const MOST_DAYS_TOLD = 3;

/** Things that a price may or may not cover. */
export const SERVICES = [
  ...["visa", "insurance", "flights", "meals", "tips", "tickets", "taxes", "drinks", "transfers"],
  ...["guide", "coach", "gala", "ships", "supplement", "wellness", "venue", "teamBuilding"],
];

/** Whether a price is wanted for none of the `priced` sizes. "Is it still 28?" wants none. */
export const wantsOtherSize = ({ has, sizes, pax, topics }, priced) =>
  Boolean(pax) &&
  !priced.includes(pax) &&
  (has("price") || (!has("asking") && sizes.length === 1 && topics.every((one) => one === "pax")));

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
    return `${stay}, ${plural(count, "night")}`;
  };
  return bullets(unique(stays), withNights);
}

/** The items whose text has the most of the words, if any has one. */
function closest(items, words, textOf = String) {
  const counts = items.map((item) => words.filter((word) => mentions(textOf(item), word)).length);
  const most = Math.max(1, ...counts);
  return items.filter((_, at) => counts[at] === most);
}

/** The lines that mention the service, or the unusual word, that was asked about. */
export function mentioning(lines, { tags, sought }) {
  // A gala dinner is not a question about the other dinners.
  const services = SERVICES.filter(
    (one) => tags.has(one) && !(one === "meals" && tags.has("gala")),
  );
  const withWords = closest(lines, sought);
  return lines.filter((line) => {
    const lineTags = tagsOf(splitWords(line));
    return services.some((one) => lineTags.has(one)) || withWords.includes(line);
  });
}

export function describeInclusions({ inclusions, exclusions }, question) {
  const asked = [inclusions, exclusions].map((lines) => mentioning(lines, question));
  const isAnswered = asked.flat().length > 0 || question.has("supplement");
  const [included, excluded] = isAnswered ? asked : [inclusions, exclusions];
  return [
    included.length > 0 && `Included: ${included.join("; ")}.`,
    excluded.length > 0 && `Not included: ${excluded.join("; ")}.`,
  ];
}

export const asksInclusions = ({ has }) => has("included", ...SERVICES);

const textOfDay = ({ heading, items, hotel }) => [heading, ...items, hotel].join(" ");

/** The days on which the gala, the cruise or the sight that was asked about takes place. */
function daysMentioning(days, question) {
  const { has, sought, spots } = question;
  const searches = [
    sought.length > 0 && closest(days, [...sought, ...spots], textOfDay),
    has("when") && days.filter((day) => mentioning([textOfDay(day)], question).length > 0),
    has("airport") && [days[0], days.at(-1)],
    has("leisure") && closest(days, ["free"], textOfDay),
    has("effort") && closest(days, ["walk", "hours"], textOfDay),
    !has("price", "pax", "status", "program") && closest(days, spots, textOfDay),
  ];
  return searches.find(({ length }) => length > 0 && length <= MOST_DAYS_TOLD) ?? [];
}

/** Whatever the question asks of a program. Empty if it asks none of this. */
export function describeProgram({ days, title, ...cover }, question) {
  const { has, places, sought } = question;
  const asksMoney = has("owing", "paid", "cancelling", "deposit");
  const day = dayAskedFor(days, question);
  if (day && !asksMoney && !has("price")) return describeDay(day);
  const asksWhenThere =
    places.some((place) => !title.includes(place)) && has("when", "dates", "length");
  const asksHotels = has("hotel", "stars", "ships") || (has("stayLength") && places.length === 1);
  const isCovered = closest([...cover.inclusions, ...cover.exclusions], sought).length > 0;
  const asksDays = !asksMoney && !has("hotel", "manifest", "passport", "documents");
  const outline = (one) =>
    `${dayName(one)}: ${one.heading}${one.overnight ? ` (${one.overnight})` : ""}`;
  return [
    ...(asksHotels ? describeHotels(days, question) : []),
    ...(asksInclusions(question) || isCovered ? describeInclusions(cover, question) : []),
    ...(asksDays ? daysMentioning(days, question) : []).flatMap(describeDay),
    ...((has("program", "sights") && !asksMoney) || asksWhenThere
      ? bullets(days, outline, MOST_DAYS)
      : []),
  ];
}
