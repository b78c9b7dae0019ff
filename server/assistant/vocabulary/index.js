// Each tag lists the phrases that signal it, separated by commas. In a phrase, `a|b` is either
// word, `pay*` any ending, `the?` an optional word, `_` up to three words, `!of` not this word
// next, `#` a number and `.` the edge of a sentence. PLACE is a place, NAME a record, package or
// catalogue entry, and OTHER a word not known here.
import { DIETS } from "../../../core/schemas/wishes.js";
import destination from "./destination.js";
import records from "./records.js";
import speech from "./speech.js";
import trade from "./trade.js";

export const TAGS = { ...speech, ...records, ...trade, ...destination };

const setOf = (tags) => new Set(tags.split(/\s+/));

/** Tags that say how something is asked. Any other tag is a topic. */
export const MANNER = setOf(`greeting thanks followUp ours everything about group asking wondering
  telling generally idiom ordering comparing yearAlone`);

/** Topics that say little without a subject. */
export const VAGUE = setOf(`when counting price status dates pax booking browsing live next latest
  length journey supposing howTo opening permitted`);

/** Topics that say what is wanted, whatever words surround them. */
export const DEFINITE =
  setOf(`deposit owing paid manifest passport documents validity cancelling tier
  discount supplement weather request turnaround groupLimits stayLength package cheapest dearest longest
  biggest visa insurance tips ${DIETS.join(" ")}`);

/** Topics about which far more can be asked than is recorded. */
export const OPEN_ENDED = setOf(`hotel ships guide coach gala venue airport restaurant meals drinks
  tickets contact amenity included counting language enquiry surcharge`);

/** Tags that count even in a sentence that only sets the scene. */
export const LASTING = setOf(`deed human incident bargaining correction cancelling package custom
  enquiry gala teamBuilding ours group diet ${DIETS.join(" ")}`);

export { CHATTER } from "./chatter.js";
export { MONTH, PEOPLE, UNITS } from "./measures.js";
export { AMENITIES, GROUP_SYNONYMS, NUMBER_WORDS, PLAIN_WORDS, SHORTHAND } from "./plainWords.js";
