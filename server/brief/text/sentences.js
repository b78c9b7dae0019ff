// Stage 2: a message becomes sentences and clauses of tagged tokens.
import { languageOf, lexiconFor, lookUp } from "./lexicon.js";
import { is } from "./nearby.js";
import { readNumbers } from "./numbers.js";
import { findMistypedPlace, findPlace } from "./placeNames.js";
import { scan, unwrap } from "./scan.js";

function tagPieces(pieces, lexicon, places) {
  const tokens = [];
  const isKnown = (index) => lookUp(lexicon, pieces, index) !== null;
  for (let index = 0; index < pieces.length; index += 1) {
    const piece = pieces[index];
    const phrase = lookUp(lexicon, pieces, index);
    const place =
      piece.shape === "word" &&
      (findPlace(places, pieces, index) ?? findMistypedPlace(places, pieces, index, isKnown));
    // "my son" is also the name of a sight, which is written with capitals.
    const isPlainWords =
      phrase?.tags.neutral && pieces[phrase.last].raw === pieces[phrase.last].lower;
    const found = place && !(phrase?.last > place.last) && !isPlainWords ? place : phrase;
    index = found?.last ?? index;
    const tags = found?.tags ?? (piece.shape === "word" ? { unknown: true } : {});
    tokens.push({ ...piece, end: pieces[index].end, tags });
  }
  return tokens;
}

/** Marks that carry no meaning: the hyphen in "4-star", the dot in "approx.", a list's bullet. */
function isIdle(token, previous, next) {
  if (is(token, "quoteMark")) return true;
  if (token.key === "\n") return previous?.key === ":" && !is(next, "bullet");
  if (!previous || previous.key === "\n") return is(token, "bullet") && !is(next, "star");
  if (token.key === "-" && token.glued && next?.glued) {
    const joinsUnit = is(previous, "number") && next.shape === "word" && !is(next, "number");
    const joinsWords =
      previous.shape === "word" &&
      next.shape === "word" &&
      !is(previous, "number", "place", "weekday", "month");
    return (joinsUnit || joinsWords) && !is(next, "place", "weekday");
  }
  if (token.key !== "." || !token.glued) return false;
  const goesOn = next && (/^[\p{Ll}\d]/u.test(next.raw) || is(next, "to", "comma"));
  const isShort = is(previous, "month", "weekday") && previous.raw.length <= 4;
  const numberedSentence =
    is(next, "number") &&
    (!is(previous, "shortened") || is(previous.previous, "number", "ordinal"));
  return is(previous, "abbreviation") || (isShort && goesOn && !numberedSentence);
}

const endsSentence = (token, next) =>
  token.key === "\n" || (is(token, "stop") && !(next?.glued && /^\d/.test(next.key)));

/** A comma inside a list of places, or before a year, does not end the clause. */
function startsClause(token, previous, next) {
  if (token.key === "-") {
    const isRange = is(next, "number", "ordinal", "pair", "numericDate", "month", "weekday");
    return !isRange && !(is(previous, "place") && is(next, "place")) && token.shape === "mark";
  }
  const inList = is(previous, "place") && is(next, "place") && !is(previous.previous, "and");
  if (is(token, "comma")) return !inList && !is(next, "year") && !is(previous, "weekday");
  return is(token, "pause", "contrast", "because", "open", "close");
}

function group(tokens, paragraph) {
  const sentences = [];
  let sentence, clause;
  let startsLine = true;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    if (isIdle(token, tokens[index - 1], next)) return;
    if (endsSentence(token, next)) {
      sentence = undefined;
      startsLine = token.key === "\n";
      return;
    }
    const previous = sentence?.tokens.at(-1);
    if (!sentence) {
      const isBullet = startsLine && is(tokens[index - 1], "bullet");
      sentence = { ...paragraph, startsLine, isBullet, tokens: [], clauses: [], tags: new Set() };
      sentences.push(sentence);
    }
    if (!previous || startsClause(token, previous, next)) {
      clause = { tokens: [], tags: new Set() };
      sentence.clauses.push(clause);
    }
    const opensLine =
      index === 0 ||
      tokens[index - 1].key === "\n" ||
      (is(tokens[index - 1], "bullet") && !previous);
    Object.assign(token, { sentence, clause, previous, next: undefined, opensLine });
    if (previous) previous.next = token;
    for (const part of [sentence, clause]) {
      part.tokens.push(token);
      for (const tag in token.tags) part.tags.add(tag);
    }
  });
  return sentences;
}

/**
 * A token is `{ raw, key, start, end, tags, previous, next, clause, sentence }`, where `tags` maps
 * each meaning that the vocabulary gives it to a value, such as `{ month: 3 }`.
 */
export function readSentences({ text, isReply }, places) {
  const paragraphs = text
    .split(/\n{2,}/)
    .map(unwrap)
    .map((source) => ({ source, pieces: scan(source) }));
  const allPieces = paragraphs.flatMap(({ pieces }) => pieces);
  const usual = languageOf(allPieces, "en", 1);
  const sentences = paragraphs.flatMap(({ source, pieces }, paragraph) => {
    const language = languageOf(pieces, usual, 3);
    const tagged = tagPieces(pieces, lexiconFor(language, pieces), places);
    return group(readNumbers(tagged, language), { source, paragraph, language, isReply });
  });
  sentences.forEach((sentence, index) => {
    Object.assign(sentence, { previous: sentences[index - 1], next: sentences[index + 1] });
  });
  return sentences;
}
