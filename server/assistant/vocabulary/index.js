// Each tag lists the phrases that signal it, separated by commas. In a phrase, `a|b` is either
// word, `pay*` any ending, `the?` an optional word, `_` up to three words, `#` a number and `.` the
// edge of a sentence. PLACE is a place, NAME a record or package, and OTHER a word not known here.
import destination from "./destination.js";
import records from "./records.js";
import speech from "./speech.js";
import trade from "./trade.js";

export const TAGS = { ...speech, ...records, ...trade, ...destination };

export { GROUP_SYNONYMS, NUMBER_WORDS, PLAIN_WORDS, SHORTHAND } from "./plainWords.js";
