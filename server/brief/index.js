// Reads a client's brief. Pure: the day and the catalogue's places arrive as arguments.
//   1. text/thread.js     splits the thread, and drops headers and signatures
//   2. text/sentences.js  tags each word from the vocabulary and the catalogue
//   3. text/context.js    marks what is not about this trip, and what corrects it
//   4. fields/*           find candidates, judge them, and let each message revise the older ones
import { nightsBetween } from "../../core/days.js";
import { withAnchoredDays } from "./fields/anchoredDays.js";
import { findDateMentions } from "./fields/dateMentions.js";
import { readDates } from "./fields/dates.js";
import { findDurations } from "./fields/durations.js";
import { findTiers, readHotelTier } from "./fields/hotelTier.js";
import { readPax } from "./fields/pax.js";
import { findPlaces, readPlaces } from "./fields/places.js";
import { readFreePlaces, readSingles } from "./fields/rooming.js";
import { findUnknownPlaces } from "./fields/unknownPlaces.js";
import { collectWishes } from "./fields/wishes.js";
import { markContext } from "./text/context.js";
import { is, quote } from "./text/nearby.js";
import { placeIndex } from "./text/placeNames.js";
import { readSentences } from "./text/sentences.js";
import { splitThread } from "./text/thread.js";

const CANDIDATES = ["sentences", "mentions", "durations", "places", "tiers"];

function findCandidates({ text, today, places }) {
  const messages = splitThread(text.normalize("NFC")).map((message) => ({
    ...message,
    sentences: readSentences(message, placeIndex(places)),
  }));
  markContext(
    messages.map(({ sentences }) => sentences),
    today,
  );
  return messages.map(({ sentences }) => ({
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
  const { pax, places, tier, dates: stated } = reconcile(messages, today);
  // One day in an email with nothing else about a trip is about something else.
  const isBrief = pax || tier || places.wanted.length > 0 || (stated?.start && stated.end);
  const dates = isBrief ? stated : null;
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
