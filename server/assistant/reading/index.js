// Reads a question, without touching the database:
//   1. words.js      plain words, places, and typos put right
//   2. clauses.js    which part asks, and which only sets the scene
//   3. names.js      the records, packages and catalogue entries that it names
//   4. details.js    numbers and dates
//   5. tags.js       what it asks, from the vocabulary
//   6. followUps.js  what it takes from the messages before it
import { AMENITIES, LASTING, MANNER, VAGUE } from "../vocabulary/index.js";
import { markAsides, splitClauses } from "./clauses.js";
import { readDetails } from "./details.js";
import { continueFrom } from "./followUps.js";
import { findEntries, findReferences, matchName } from "./names.js";
import { isChatter, isKnown, tagsOf } from "./tags.js";
import { correctTypos, readTokens } from "./words.js";

const matchAll = (tokens, named) => named.map((one) => ({ one, ...matchName(tokens, one.words) }));

/** A match is dropped when a better one explains the same words. */
function distinctMatches(matches) {
  const isOutdone = (match) =>
    matches.some(
      (other) => other.score > match.score && match.used.every((t) => other.used.includes(t)),
    );
  return matches.filter((match) => match.score > 0 && !isOutdone(match));
}

const isByName = ({ used }) => used.some(({ place }) => !place);

/** The packages that fit best, and any other that is named by a word of its own. */
function findOffers(tokens, packages) {
  const matches = distinctMatches(matchAll(tokens, packages)).sort((a, b) => b.score - a.score);
  const isAnother = ({ rare, used }) =>
    (rare > 0 || isByName({ used })) &&
    used.length > 1 &&
    !used.some((t) => matches[0].used.includes(t));
  return matches.filter((match) => match.score === matches[0].score || isAnother(match));
}

function findOwn(tokens, records, [offer], entryWords) {
  return distinctMatches(matchAll(tokens, records).filter(isByName)).filter(
    ({ used, score, rare }) =>
      !used.every(({ word }) => entryWords.has(word)) &&
      (score > (offer?.score ?? 0) || (rare > 0 && !used.every((t) => offer.used.includes(t)))),
  );
}

const topicsOf = (tags) => [...tags].filter((tag) => !MANNER.has(tag));

function tagsOfTokens(tokens) {
  const masks = tokens.map(({ mask }) => mask);
  return tagsOf(masks.filter((mask, at) => mask !== "NAME" || masks[at - 1] !== "NAME"));
}

/** A question that stands alone takes little from the scene: "an insurance firm" is no topic. */
function tagsAsked(tokens) {
  const all = tagsOfTokens(tokens);
  const naming = new Set(tokens.filter(({ mask }) => mask === "NAME").map(({ clause }) => clause));
  const asked = tagsOfTokens(
    tokens.filter(({ isAside, clause }) => !isAside || naming.has(clause)),
  );
  const hasSubject = naming.size > 0 || tokens.some(({ place, isAside }) => place && !isAside);
  const standsAlone =
    tokens.some(({ mask, isAside }) => mask === "NAME" && !isAside) ||
    topicsOf(asked).some((topic) => hasSubject || !VAGUE.has(topic));
  return standsAlone ? new Set([...asked, ...[...all].filter((tag) => LASTING.has(tag))]) : all;
}

/** "They want fireworks. Is that possible?" asks about the scene itself. */
function askingPart(tokens, quoted) {
  const asked = tokens.filter(({ isAsked }) => isAsked);
  const saysWhat =
    quoted.length > 0 ||
    asked.some(({ mask }) => mask === "NAME") ||
    topicsOf(tagsOfTokens(asked)).some((topic) => topic !== "permitted");
  return saysWhat ? asked : tokens;
}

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
    strangeWords,
    amenities,
    sought: [...strangeWords, ...amenities, ...words.filter((word) => entryWords.has(word))],
    spots: spots.map(({ typed }) => typed),
    isStatement: tokens.length > 0 && tokens.every(({ isTold }) => isTold),
    unknownReference,
    records: [...new Set([...quoted, ...own.map(({ one }) => one)])],
    offers: offers.map(({ one }) => one),
    namesOffer: offers.some((offer) => offer.rare > 0 || isByName(offer)),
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
