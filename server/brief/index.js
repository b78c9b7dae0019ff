// Reads a client's brief. Pure: the day and the catalogue's places arrive as arguments.
//   1. text/thread.js     splits the thread, and drops headers and signatures
//   2. text/sentences.js  tags each word from the vocabulary and the catalogue
//   3. text/context.js    marks what is not about this trip, and what corrects it
//   4. fields/*           find candidates, judge them, and let each message revise the older ones
import { nightsBetween } from "../../core/days.js";
import { withAnchoredDays } from "./fields/dates/anchoredDays.js";
import { findDateMentions } from "./fields/dates/mentions.js";
import { readDates } from "./fields/dates/index.js";
import { findDurations } from "./fields/dates/durations.js";
import { findTiers, readHotelTier } from "./fields/hotelTier.js";
import { readPax } from "./fields/pax/index.js";
import { findPlaces, readPlaces } from "./fields/places/index.js";
import { readFreePlaces, readSingles } from "./fields/rooming.js";
import { findUnknownPlaces } from "./fields/places/unknown.js";
import { collectWishes } from "./fields/wishes.js";
import { markContext, sinceNewRequest } from "./text/context.js";
import { holds, is, quote } from "./text/nearby.js";
import { placeIndex } from "./text/placeNames.js";
import { readSentences } from "./text/sentences.js";
import { splitThread } from "./text/thread.js";

const LETTER_SENTENCES = 6;
const CANDIDATES = ["sentences", "mentions", "durations", "places", "tiers"];

function findCandidates({ text, today, places }) {
  const thread = splitThread(text.normalize("NFC"));
  const messages = sinceNewRequest(
    thread.map((message) => readSentences(message, placeIndex(places))),
  );
  markContext(messages, today);
  return messages.map((sentences) => ({
    sentences,
    // Dates come first: they claim their figures, which the others then leave alone.
    mentions: withAnchoredDays(
      sentences,
      sentences.flatMap((sentence) => findDateMentions(sentence, today)),
    ),
    durations: sentences.flatMap(findDurations),
    places: findPlaces(sentences),
    tiers: sentences.flatMap(findTiers),
  }));
}

function reconcile(messages, today) {
  return messages.reduce(
    (known, message) => {
      const places = readPlaces(message.places, known.places);
      return {
        places,
        pax: readPax(message.sentences, known.pax),
        dates: readDates({ ...message, wanted: places.wanted, today }, known.dates),
        tier: readHotelTier(message, known.tier),
      };
    },
    { places: readPlaces([]) },
  );
}

/** One day, or a count in a long letter, with nothing else about a trip is about something else. */
function isBrief({ pax, places, tier, dates }, messages) {
  if (tier || places.wanted.length > 0 || (dates?.start && dates.end)) return true;
  const sentences = messages.flatMap((message) => message.sentences);
  return (
    !!pax &&
    (sentences.length < LETTER_SENTENCES ||
      sentences.some((sentence) => holds(sentence, "journey")))
  );
}

function doubtfulAmong(mentions, { wanted, refused }) {
  const decided = new Set([...wanted, ...refused].map(({ name }) => name));
  const names = mentions.filter(({ status }) => status === "doubtful").map(({ name }) => name);
  return [...new Set(names)].filter((name) => !decided.has(name));
}

/**
 * What a brief says. A field that it does not state is null or empty. `evidence` quotes the words
 * behind each field, and `guesses` names what was assumed to fill it.
 */
export function readBrief({ text, today, places: catalogue }) {
  const messages = findCandidates({ text, today, places: catalogue });
  const stated = reconcile(messages, today);
  const { places, tier } = stated;
  const { pax, dates } = isBrief(stated, messages) ? stated : {};
  const found = Object.fromEntries(
    CANDIDATES.map((kind) => [kind, messages.flatMap((message) => message[kind])]),
  );
  const [startDate, endDate] = [dates?.start ?? null, dates?.end ?? null];
  const totalNights = startDate && endDate ? nightsBetween(startDate, endDate) : dates?.nights;
  const hotelTier = tier?.value ?? null;
  const fields = {
    pax,
    dates: (startDate || endDate) && dates,
    destinations: places.wanted.length > 0 && {
      evidence: places.wanted.map(({ token }) => quote(token)),
      guess: places.wanted.some(({ token }) => is(token, "typo")) && "spelling",
    },
    hotelTier: tier,
  };
  const each = (part) =>
    Object.fromEntries(
      Object.entries(fields).flatMap(([name, field]) =>
        field?.[part] ? [[name, field[part]]] : [],
      ),
    );
  return {
    pax: pax?.value ?? null,
    startDate,
    endDate,
    nights: totalNights ?? null,
    destinations: places.wanted.map(({ name }) => name),
    hotelTier,
    freePlaces: readFreePlaces(found.sentences, pax),
    singles: readSingles(found.sentences, pax),
    ...collectWishes(found, { startDate, totalNights, hotelTier, places }),
    doubtfulPlaces: doubtfulAmong(found.places, places),
    unknownPlaces: [...new Set(found.sentences.flatMap(findUnknownPlaces))].slice(0, 10),
    evidence: each("evidence"),
    guesses: each("guess"),
  };
}

/** The typed wishes in free text, such as a request's notes. */
export const readWishes = (brief) => readBrief(brief).wishes;
