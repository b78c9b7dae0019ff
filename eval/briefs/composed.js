// Seeded emails put together from many spellings of each field, so that their labels are known.
// In a phrasing, <…> is the first day and {…} the last, in moment's notation. "|" parts phrasings.
import fc from "fast-check";
import moment from "moment";
import { addDays } from "../../core/days.js";
import { diceFrom } from "../randomBriefs.js";
import de from "./phrasings/de.js";
import en from "./phrasings/en.js";
import es from "./phrasings/es.js";
import fr from "./phrasings/fr.js";
import vi from "./phrasings/vi.js";

const PHRASINGS = { en, fr, de, es, vi };
const LANGUAGES = ["en", "en", "en", "en", "fr", "de", "es", "vi"];
const JOINTS = [", ", "\n", ". ", " ", "; ", "\n- ", " / ", "\n\n", " - "];
const SEPARATORS = [", ", ", ", " - ", "-", "/", " / ", " + ", " & ", " > ", " → ", " ", "; "];
const UNITS = ["", ..."one two three four five six seven eight nine".split(" ")];
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const DRAWS = { minLength: 64, maxLength: 64 };

const listOf = (phrasings) => phrasings.split("|").map((phrasing) => phrasing.trim());

function randomTrip({ between, oneOf, someOf }, places) {
  const startDate = addDays("2027-02-10", between(0, 322));
  const nights = between(3, 14);
  return {
    pax: oneOf([between(20, 31), between(20, 99)]),
    startDate,
    endDate: addDays(startDate, nights),
    nights,
    stops: someOf(places, between(1, 4)),
    hotelTier: between(3, 5),
  };
}

function wordsFor({ between, oneOf }, { pax, nights, stops, hotelTier }, language) {
  const few = between(2, 6);
  const names = stops.map(({ name, localName }) => (language === "vi" ? localName : name));
  const separator = oneOf(SEPARATORS);
  const lastLink = oneOf([separator, ` ${PHRASINGS[language].and} `]);
  return {
    pax,
    few,
    most: pax - few,
    words: [TENS[Math.floor(pax / 10) - 2], UNITS[pax % 10]].filter(Boolean).join(oneOf("- ")),
    nights,
    days: nights + 1,
    list: [names.slice(0, -1).join(separator), names.at(-1)].filter(Boolean).join(lastLink),
    tierword: UNITS[hotelTier],
    tier: hotelTier,
    stars: "*".repeat(hotelTier),
  };
}

function compose(dice, places) {
  const { between, oneOf, someOf } = dice;
  const language = oneOf(LANGUAGES);
  const trip = randomTrip(dice, places);
  const { pax, startDate, endDate, stops, hotelTier } = trip;
  const words = wordsFor(dice, trip, language);
  const write = (day) => (_, format) =>
    moment(day).locale(language).format(format).replace("May.", "May");
  const fill = (phrasing) =>
    phrasing
      .replace(/<(.+?)>/g, write(startDate))
      .replace(/\{(.+?)\}/g, write(endDate))
      .replace(new RegExp(`\\$(${Object.keys(words).join("|")})`, "g"), (_, name) => words[name]);
  const isOneMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const choices = (kind) =>
    listOf(PHRASINGS[language][kind]).filter(
      (one) => isOneMonth || !/<[^M]+?>|\{[^M]+?\}/.test(one),
    );
  const fields = ["pax", "dates", "places", "tier"].map((kind) => oneOf(choices(kind)));
  const harmless = someOf(choices("harmless"), between(0, 2));
  const parts = someOf(fields, fields.length);
  const [opening, joint, gap] = [
    oneOf(choices("opening")),
    oneOf(JOINTS),
    oneOf([" ", "\n", "\n\n"]),
  ];
  const sentences = harmless.toSpliced(between(0, 2), 0, `${parts.map(fill).join(joint)}.`);
  return {
    text: [opening, ...sentences].join(gap).replaceAll("..", "."),
    expect: { pax, startDate, endDate, destinations: stops.map(({ name }) => name), hotelTier },
  };
}

/** Each is `{ text, expect }`, as a kept case is. */
export const composedCases = (places, count, seed) =>
  fc
    .sample(fc.noBias(fc.array(fc.nat(), DRAWS)), { numRuns: count, seed })
    .map((draws) => compose(diceFrom([...draws]), places));
