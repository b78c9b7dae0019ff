// Reads a client's brief. Pure: the day and the catalogue's places arrive as arguments.
//   1. text/thread.js     splits the thread, and drops headers and signatures
//   2. text/sentences.js  tags each word from the vocabulary and the catalogue
//   3. text/context.js    marks what is not about this trip, and what corrects it
//   4. fields/*           find candidates, judge them, and let each message revise the older ones
import { nightsBetween } from "../../core/days.js";
import { amend, gather } from "./records.js";
import { withAnchoredDays } from "./fields/dates/anchoredDays.js";
import { findDateMentions } from "./fields/dates/mentions.js";
import { readDates } from "./fields/dates/index.js";
import { findDurations } from "./fields/dates/durations.js";
import { findTiers, readHotelTier } from "./fields/hotelTier.js";
import { readPax } from "./fields/pax/index.js";
import { readPlaces } from "./fields/places/index.js";
import { findPlaces } from "./fields/places/mentions.js";
import { readFreePlaces, readSingles } from "./fields/rooming.js";
import { findUnknownPlaces } from "./fields/places/unknown.js";
import { collectWishes } from "./fields/wishes.js";
import { markContext, sinceNewRequest } from "./text/context.js";
import { holds, is, quote } from "./text/nearby.js";
import { placeIndex } from "./text/placeNames.js";
import { readSentences } from "./text/sentences.js";
import { splitThread } from "./text/thread.js";

const LETTER_SENTENCES = 6;
const NOTHING_KNOWN = { places: { wanted: [], refused: [] } };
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
      gather(sentences, (sentence) => findDateMentions(sentence, today)),
    ),
    durations: gather(sentences, findDurations),
    places: findPlaces(sentences),
    tiers: gather(sentences, findTiers),
  }));
}

function reconcile(messages, today) {
  return messages.reduce((known, message) => {
    const places = readPlaces(message, known.places);
    return {
      places,
      pax: readPax(message.sentences, known.pax),
      dates: readDates(amend(message, { wanted: places.wanted, today }), known.dates),
      tier: readHotelTier(message, known.tier),
    };
  }, NOTHING_KNOWN);
}

/** One day, or a count in a long letter, with nothing else about a trip is about something else. */
function isBrief({ pax, places, tier, dates }, messages) {
  if (tier || places.wanted.length > 0 || (dates?.start && dates.end)) return true;
  const sentences = gather(messages, (message) => message.sentences);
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
  const found =
    messages.length === 1
      ? messages[0]
      : Object.fromEntries(
          CANDIDATES.map((kind) => [kind, gather(messages, (message) => message[kind])]),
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
  const [evidence, guesses] = [{}, {}];
  for (const name of Object.keys(fields).filter((key) => fields[key])) {
    evidence[name] = fields[name].evidence;
    if (fields[name].guess) guesses[name] = fields[name].guess;
  }
  const { wishes, notes } = collectWishes(found, { startDate, totalNights, hotelTier, places });
  return {
    pax: pax?.value ?? null,
    startDate,
    endDate,
    nights: totalNights ?? null,
    destinations: places.wanted.map(({ name }) => name),
    hotelTier,
    freePlaces: readFreePlaces(found.sentences, pax),
    singles: readSingles(found.sentences, pax),
    wishes,
    notes,
    doubtfulPlaces: doubtfulAmong(found.places, places),
    unknownPlaces: [...new Set(gather(found.sentences, findUnknownPlaces))].slice(0, 10),
    evidence,
    guesses,
  };
}

/** The typed wishes in free text, such as a request's notes. */
export const readWishes = (brief) => readBrief(brief).wishes;
