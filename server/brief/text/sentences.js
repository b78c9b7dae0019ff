// Stage 2: a message becomes sentences and clauses of tagged tokens.
import { gather } from "../records.js";
import { joinAnswers } from "./forms.js";
import { languageOf, lexiconFor, lookUp, votesOf } from "./lexicon.js";
import { hasTag, is } from "./nearby.js";
import { readNumbers } from "./numbers.js";
import { beginsPlace, findMistypedPlace, findPlace } from "./placeNames.js";
import { scan, unwrap } from "./scan.js";
import { addAll, emptySet, meaningOf, setMeaning } from "./tagSets.js";

/** Longer ones are cut, so that work within a sentence stays bounded. */
const LONGEST_SENTENCE = 150;

const UNKNOWN_WORD = meaningOf({ unknown: true });
const NO_MEANING = meaningOf({});

function meaningAt(pieces, index, lexicon, places) {
  const phrase = lookUp(lexicon, pieces, index);
  if (pieces[index].shape !== "word") return phrase;
  const mayBePlace = beginsPlace(places, pieces[index]);
  if (phrase && !mayBePlace) return phrase;
  const isKnown = (at) => (at === index ? phrase : lookUp(lexicon, pieces, at)) !== null;
  const place =
    (mayBePlace && findPlace(places, pieces, index)) ||
    findMistypedPlace(places, pieces, index, isKnown);
  if (!place || phrase?.last > place.last) return phrase;
  // "my son" is also the name of a sight, which is written with capitals.
  const isPlainWords =
    is(phrase?.meaning, "neutral") && pieces[phrase.last].raw === pieces[phrase.last].lower;
  return isPlainWords ? phrase : { last: place.last, meaning: meaningOf(place.tags) };
}

function tagPieces(pieces, lexicon, places) {
  const tokens = [];
  for (let index = 0; index < pieces.length; index += 1) {
    const token = pieces[index];
    // Two phrases may share a word, as in "thank you for" and "for looking after".
    const shared =
      index > 0 && pieces[index - 1] !== tokens.at(-1) && lookUp(lexicon, pieces, index - 1);
    const overlaps = shared?.last > index && !is(tokens.at(-1), "place", "neutral");
    const found = overlaps ? shared : meaningAt(pieces, index, lexicon, places);
    const meaning = found?.meaning ?? (token.shape === "word" ? UNKNOWN_WORD : NO_MEANING);
    index = found?.last ?? index;
    tokens.push(setMeaning(token, meaning, pieces[index]));
  }
  return tokens;
}

/** Marks that carry no meaning: the hyphen in "4-star", the dot in "approx.", a list's bullet. */
function isIdle(token, previous, next, later) {
  if (token.shape !== "mark") return false;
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
  const isShort = is(previous, "shortened", "weekday") && previous.raw.length <= 5;
  const numberedSentence =
    is(next, "number") &&
    (is(previous, "shortened") ? is(previous.previous, "number", "ordinal") : !is(later, "month"));
  if (is(previous, "abbreviation"))
    return goesOn || !is(previous, "people") || next?.shape !== "word";
  return isShort && goesOn && !numberedSentence;
}

const isStop = hasTag("stop");
const isComma = hasTag("comma");
const opensClause = hasTag("pause", "contrast", "because", "open", "close");

const endsSentence = (token, next) =>
  token.key === "\n" || (isStop(token) && !(next?.glued && /^[\d,)]/.test(next.key)));

/** A comma inside a list of places, or before a year, does not end the clause. */
function startsClause(token, previous, next) {
  if (token.key === "-") {
    const isRange = is(next, "number", "ordinal", "pair", "numericDate", "month", "weekday");
    return !isRange && !(is(previous, "place") && is(next, "place")) && token.shape === "mark";
  }
  if (!isComma(token)) return opensClause(token);
  const inList = is(previous, "place") && is(next, "place") && !is(previous.previous, "and");
  return !inList && !is(next, "year") && !is(previous, "weekday");
}

function group(tokens, { source, paragraph, language, isReply }) {
  const sentences = [];
  let sentence, clause;
  let startsLine = true;
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    const written = index > 0 ? tokens[index - 1] : undefined;
    if (isIdle(token, written, next, tokens[index + 2])) return;
    if (endsSentence(token, next)) {
      sentence = undefined;
      startsLine = token.key === "\n";
      return;
    }
    const followsBracket =
      written?.key === ")" && is(tokens[index - 2], "stop") && token.raw !== token.lower;
    if (followsBracket || sentence?.tokens.length >= LONGEST_SENTENCE) sentence = undefined;
    const previous = sentence?.tokens.at(-1);
    if (!sentence) {
      const isBullet = startsLine && is(written, "bullet");
      sentence = {
        source,
        paragraph,
        language,
        isReply,
        startsLine,
        isBullet,
        tokens: [],
        clauses: [],
        bits: emptySet(),
        previous: undefined,
        next: undefined,
        endsInPast: false,
        heading: undefined,
      };
      sentences.push(sentence);
    }
    if (!previous || startsClause(token, previous, next)) {
      clause = { tokens: [], bits: emptySet() };
      sentence.clauses.push(clause);
    }
    token.opensLine = !written || written.key === "\n" || (!previous && is(written, "bullet"));
    token.sentence = sentence;
    token.clause = clause;
    token.placeInClause = clause.tokens.push(token) - 1;
    token.previous = previous;
    if (previous) previous.next = token;
    sentence.tokens.push(token);
    addAll(clause.bits, token.meaning.tagNumbers);
    addAll(sentence.bits, token.meaning.tagNumbers);
  });
  return sentences;
}

/**
 * A token is `{ raw, key, start, end, tags, previous, next, clause, sentence }`. Ask `is` whether
 * it has a tag, and `tags` for a tag's value, such as `tags.month`.
 */
export function readSentences({ text, isReply }, places) {
  const paragraphs = text
    .split(/\n{2,}/)
    .map(unwrap)
    .map((source, paragraph) => ({ source, paragraph, pieces: scan(source) }));
  const votes = paragraphs.map(({ pieces }) => votesOf(pieces));
  const allVotes = votes.reduce((totals, more) =>
    totals.map((total, index) => total + more[index]),
  );
  const usual = languageOf(allVotes, "en", 1);
  const sentences = gather(paragraphs, ({ source, paragraph, pieces }) => {
    const language = languageOf(votes[paragraph], usual, 3);
    const tagged = tagPieces(pieces, lexiconFor(language, pieces), places);
    return group(joinAnswers(readNumbers(tagged, language)), {
      source,
      paragraph,
      language,
      isReply,
    });
  });
  sentences.forEach((sentence, index) => {
    sentence.previous = sentences[index - 1];
    sentence.next = sentences[index + 1];
    const { previous, isBullet, source } = sentence;
    if (isBullet || /^["“„«]/.test(source))
      sentence.heading = previous?.tokens.at(-1).key === ":" ? previous : previous?.heading;
  });
  return sentences;
}
