// Reads a question, without touching the database:
//   1. words.js      plain words, places, and typos put right
//   2. clauses.js    which part asks, and which only sets the scene
//   3. names.js      the records, packages and catalogue entries that it names
//   4. details.js    numbers and dates
//   5. tags.js       what it asks, from the vocabulary
//   6. followUps.js  what it takes from the messages before it
import { AMENITIES } from "../vocabulary/index.js";
import { askingPart, markAsides, splitClauses, tagsAsked, topicsOf } from "./clauses.js";
import { readDetails } from "./details.js";
import { continueFrom } from "./followUps.js";
import { findEntries, findOffers, findOwn, findReferences, isByName } from "./names.js";
import { isChatter, isKnown, tagsOf } from "./tags.js";
import { correctTypos, readTokens } from "./words.js";

const MOST_SOUGHT = 12;

function readOne(text, knowledge) {
  const { bookings, requests, packages, catalogue, today, nameWords } = knowledge;
  const { quoted, rest, unknownReference } = findReferences(text, [...bookings, ...requests]);
  const tokensOf = (clause) =>
    correctTypos(readTokens(clause, catalogue.places), nameWords, catalogue.entryWords);
  const tokens = markAsides(splitClauses(rest).map((text) => ({ text, tokens: tokensOf(text) })));
  const words = tokens.map(({ word }) => word);
  const plainTags = tagsOf(words);
  const entries = findEntries(rest, catalogue, plainTags.has("opening"));
  const entryWords = new Set(entries.flatMap(({ words }) => words));
  // "A conference room in Saigon" does not name the Saigon conference package.
  const wantsVenue =
    plainTags.has("venue") && !plainTags.has("package") && !plainTags.has("included");
  const offers = wantsVenue ? [] : findOffers(tokens, packages);
  const own = findOwn(tokens, [...bookings, ...requests], offers, entryWords);

  const inName = new Set([...own, ...offers].flatMap(({ used }) => used));
  const maskOf = (token) => {
    if (token.place) return "PLACE";
    if (inName.has(token) || entryWords.has(token.word)) return "NAME";
    return isKnown(token.word) || isChatter(token.word) ? token.word : "OTHER";
  };
  const masked = tokens.map((token) => ({ ...token, mask: maskOf(token) }));
  const tags = tagsAsked(masked);
  const asked = askingPart(masked, quoted);
  const strangeWords = asked.filter(({ mask }) => mask === "OTHER").map(({ word }) => word);
  const amenities = asked.map(({ mask }) => mask).filter((word) => AMENITIES.includes(word));
  // "My Son" and "Golden Bridge" stand for their towns, but are asked about for themselves.
  const spots = tokens.filter((token) => token.place && !inName.has(token) && !token.isAside);
  return {
    text,
    words,
    tags,
    topics: topicsOf(tags),
    otherWords: masked
      .filter(({ mask, word }) => mask !== "NAME" && !isKnown(word))
      .map(({ word }) => word),
    // The unfamiliar words in the part that asks.
    strangeWords,
    amenities,
    // What to look for in a program's or a supplier's text.
    sought: [...strangeWords, ...amenities, ...words.filter((word) => entryWords.has(word))].slice(
      0,
      MOST_SOUGHT,
    ),
    spots: spots.map(({ typed }) => typed),
    isStatement: tokens.length > 0 && tokens.every(({ isTold }) => isTold),
    unknownReference,
    records: [...new Set([...quoted, ...own.map(({ one }) => one)])],
    offers: offers.map(({ one }) => one),
    namesOffer: offers.some(isByName),
    spellsOffer: offers.some(({ isWhole }) => isWhole),
    entries,
    places: [...new Set(tokens.flatMap(({ place }) => place ?? []))],
    ...readDetails(words, today),
  };
}

/** `texts` are the user's recent messages, oldest first. The last is the one to answer. */
export function readQuestion(texts, knowledge) {
  const question = texts.map((text) => readOne(text, knowledge)).reduce(continueFrom);
  return { ...question, has: (...tags) => tags.some((tag) => question.tags.has(tag)) };
}
