// Reads a question, without touching the database:
//   1. words.js    plain words, places, and typos put right
//   2. names.js    the records, packages and catalogue entries that it names
//   3. details.js  numbers and dates
//   4. tags.js     what it asks, from the vocabulary
import { readDetails } from "./details.js";
import { bestOf, findEntries, findReferences, matchName } from "./names.js";
import { isKnown, tagsOf } from "./tags.js";
import { correctTypos, readTokens } from "./words.js";

/** Tags that say how something is asked. Any other tag is a topic. */
const MANNER = new Set([
  "greeting",
  "thanks",
  "followUp",
  "ours",
  "everything",
  "about",
  "group",
  "asking",
]);

const matchAll = (tokens, named) => named.map((one) => ({ one, ...matchName(tokens, one.words) }));

/** Each group that is named: a record is dropped when a better match explains the same words. */
function distinctMatches(matches) {
  const named = matches.filter(({ used }) => used.some(({ place }) => !place));
  const isOutdone = (match) =>
    named.some(
      (other) => other.score > match.score && match.used.every((t) => other.used.includes(t)),
    );
  return named.filter((match) => !isOutdone(match));
}

/** The positions from the first clause that asks something: what comes before it is small talk. */
function askingPart(words) {
  const opensQuestion = (at) =>
    (at === 0 || words[at - 1] === ".") && tagsOf(words.slice(at, at + 3)).has("asking");
  const positions = [...words.keys()];
  return new Set(positions.slice(positions.find(opensQuestion) ?? 0));
}

function readOne(text, knowledge) {
  const { bookings, requests, packages, catalogue, today } = knowledge;
  const { quoted, rest, unknownReference } = findReferences(text, [...bookings, ...requests]);
  const tokens = correctTypos(readTokens(rest, catalogue.places), knowledge.nameWords);
  const words = tokens.map(({ word }) => word);
  const plainTags = tagsOf(words);
  const entries = findEntries(rest, catalogue, plainTags.has("opening"));
  const entryWords = new Set(entries.flatMap(({ words }) => words));
  // "A conference room in Saigon" does not name the Saigon conference package.
  const wantsVenue =
    plainTags.has("venue") && !plainTags.has("package") && !plainTags.has("included");
  const offers = wantsVenue ? [] : bestOf(matchAll(tokens, packages));
  const offerScore = offers[0]?.score ?? 0;
  const own = distinctMatches(matchAll(tokens, [...bookings, ...requests])).filter(
    ({ used, score, rare }) =>
      !used.every(({ word }) => entryWords.has(word)) &&
      (score > offerScore || (rare > 0 && !used.every((token) => offers[0].used.includes(token)))),
  );
  const records = [...new Set([...quoted, ...own.map(({ one }) => one)])];

  const inName = new Set((own.length > 0 ? own : offers).flatMap(({ used }) => used));
  const masked = tokens.map((token) => {
    if (token.place) return "PLACE";
    if (inName.has(token) || (entryWords.has(token.word) && !isKnown(token.word))) return "NAME";
    return isKnown(token.word) ? token.word : "OTHER";
  });
  const tags = tagsOf(masked.filter((word, at) => word !== "NAME" || masked[at - 1] !== "NAME"));
  const asking = askingPart(words);
  return {
    text,
    words,
    tags,
    topics: [...tags].filter((tag) => !MANNER.has(tag)),
    otherWords: words.filter((_, at) => masked[at] === "OTHER"),
    strangeWords: words.filter((_, at) => masked[at] === "OTHER" && asking.has(at)),
    unknownReference,
    records,
    offers: offers.map(({ one }) => one),
    namesOffer: offers.some(({ rare, used }) => rare > 0 || used.some(({ place }) => !place)),
    spellsOffer: offers.some(({ isWhole }) => isWhole),
    entries,
    places: [...new Set(tokens.flatMap(({ place }) => place ?? []))],
    ...readDetails(words, today),
  };
}

const SUBJECT = ["records", "offers", "namesOffer", "spellsOffer", "entries", "places"];
const SHORT_WORDS = 6;

/** These can be asked about any topic, so they do not change it. */
const ANY_TOPIC = new Set(["pax", "when", "counting", "correction"]);

const hasSubject = ({ records, offers, entries, places }) =>
  [records, offers, entries, places].some(({ length }) => length > 0);

/** "And Kestrel?" keeps the last topic, and "how much have they paid?" the last subject. */
function continueFrom(earlier, question) {
  const { tags, topics, words } = question;
  if (tags.has("greeting") && words.length <= 2) return question;
  const leans =
    tags.has("followUp") ||
    tags.has("correction") ||
    (words.length <= SHORT_WORDS && !tags.has("everything"));
  if (!leans) return question;
  const continued = { ...question };
  if (!hasSubject(question) && (topics.length > 0 || question.pax || question.month)) {
    for (const part of SUBJECT) continued[part] = earlier[part];
  }
  const isBare =
    topics.every((topic) => ANY_TOPIC.has(topic)) && question.strangeWords.length === 0;
  if (isBare && hasSubject(continued) && tags.has("followUp")) {
    continued.topics = [...topics, ...earlier.topics];
    continued.tags = new Set([...tags, ...earlier.topics]);
  }
  if (continued.records.length === 0 && earlier.offers.length + earlier.places.length > 0) {
    continued.pax ??= earlier.pax;
  }
  return continued;
}

/** `texts` are the user's recent messages, oldest first. The last is the one to answer. */
export function readQuestion(texts, knowledge) {
  const question = texts.map((text) => readOne(text, knowledge)).reduce(continueFrom);
  return { ...question, has: (...tags) => tags.some((tag) => question.tags.has(tag)) };
}
