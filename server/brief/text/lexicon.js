// Stage 2b: decide the language, and look words and phrases up in its vocabulary.
import { distance } from "fastest-levenshtein";
import { foldText } from "../../../core/text.js";
import { amend } from "../records.js";
import { COMMON, LANGUAGES, phrasesOf } from "../vocabulary/index.js";
import { nextPiece, scan } from "./scan.js";
import { meaningOf } from "./tagSets.js";

/** Agents mix languages, so these are understood in any of them unless the word is taken. */
const BORROWED = ["month", "people", "member", "child", "leader", "star", "night", "room", "hotel"];
const BORROWED_FROM_ENGLISH = ["arrive", "depart", "goHome", "total", "countLabel", "paperwork"];
/** Beside a figure, a typo in a month or in one of these is put right. */
const CORRECTED = ["people", "member", "child", "night", "star"];
/** A phrase keeps these meanings of its words, so that "want to go" still tells of a wish. */
const INHERITED = ["present", "wish", "us", "groupOf"];
/** Phrases with these mean something other than their words do, as "next time" does. */
const IDIOMS = [
  "neutral",
  "past",
  "side",
  "fallback",
  "absence",
  "formerly",
  "dropped",
  "droppedIt",
  "including",
  "leader",
];
const CODES = Object.keys(LANGUAGES);
/** Without accents, most Vietnamese words are also words or place names elsewhere. */
const SHORTEST_TELLING = { en: 3, fr: 4, de: 4, es: 4, vi: 6 };
const STEM_INDEX = 3;

const lexicons = new Map();

const entriesOf = (vocabulary, tags = Object.keys(vocabulary)) =>
  tags.flatMap((tag) =>
    phrasesOf(vocabulary[tag]).map(([phrase, value]) => ({ phrase, tag, value })),
  );

function buildLexicon(language, spelling) {
  const root = new Map();
  const stems = new Map();
  const correctable = [];
  const add = ({ phrase, tag, value }, borrowed) => {
    const isStem = phrase.length > STEM_INDEX && phrase.includes("*");
    const pieces = scan(isStem ? phrase.replace("*", "") : phrase);
    const first = pieces[0][spelling];
    if (isStem) {
      const atEnd = phrase.startsWith("*");
      const index = atEnd ? `*${first.slice(-STEM_INDEX)}` : first.slice(0, STEM_INDEX);
      if (!borrowed) stems.set(index, [...(stems.get(index) ?? []), { first, atEnd, tag, value }]);
      return;
    }
    let node = { next: root };
    for (let index = 0; index < pieces.length; index = nextPiece(pieces, index)) {
      const word = pieces[index][spelling];
      node.next ??= new Map();
      if (!node.next.has(word))
        node.next.set(word, { tags: null, next: null, meaning: null, isOwn: false });
      node = node.next.get(word);
    }
    if (borrowed && node.isOwn) return;
    node.isOwn ||= !borrowed;
    node.tags = { ...node.tags, [tag]: value };
    const isKeyWord =
      tag === "month" ? first.length > 3 : CORRECTED.includes(tag) && first.length > 4;
    if (isKeyWord && !borrowed && pieces.length === 1)
      correctable.push({ name: first, tags: { [tag]: value } });
  };
  [COMMON, LANGUAGES[language]].flatMap((own) => entriesOf(own)).forEach((own) => add(own, false));
  for (const [other, vocabulary] of Object.entries(LANGUAGES)) {
    if (other === language) continue;
    entriesOf(vocabulary, other === "en" ? [...BORROWED, ...BORROWED_FROM_ENGLISH] : BORROWED)
      .filter(({ phrase, tag }) => phrase.length > (tag === "month" ? 3 : 4) || other === "en")
      .forEach((entry) => add(entry, true));
  }
  return { root, stems, correctable, spelling, id: lexicons.size };
}

/** Where accents tell words apart they are matched exactly, unless the writer typed none. */
export function lexiconFor(language, pieces) {
  const isAccented = () =>
    pieces.filter(({ key, lower }) => key !== lower).length > pieces.length / 6;
  const spelling = language === "vi" && isAccented() ? "lower" : "key";
  const name = `${language} ${spelling}`;
  if (!lexicons.has(name)) lexicons.set(name, buildLexicon(language, spelling));
  return lexicons.get(name);
}

let tellingWords;

/** Each language's commonest words, and the longer words that only its vocabulary has. */
function listTellingWords() {
  const languagesOf = new Map();
  const shared = new Set(entriesOf(COMMON).map(({ phrase }) => phrase.replace("*", "")));
  const note = (word, language) =>
    languagesOf.set(word, [...new Set(languagesOf.get(word)).add(language)]);
  for (const [language, vocabulary] of Object.entries(LANGUAGES)) {
    for (const { phrase, tag } of entriesOf(vocabulary)) {
      const word = foldText(phrase).replace("*", "");
      const isLong = word.length >= SHORTEST_TELLING[language] && /^[a-z]+$/.test(word);
      if (tag === "marker" || (isLong && !shared.has(word))) note(word, CODES.indexOf(language));
    }
  }
  return languagesOf;
}

/** How many of the pieces speak for each language, in the order of `LANGUAGES`. */
export function votesOf(pieces) {
  tellingWords ??= listTellingWords();
  const votes = CODES.map(() => 0);
  for (const { word } of pieces) {
    word.languages ??= tellingWords.get(word.key) ?? [];
    for (const language of word.languages) votes[language] += 1;
  }
  return votes;
}

/** The language with the most votes, or `usual` in a tie or when it has fewer than `needed`. */
export function languageOf(votes, usual, needed) {
  const most = Math.max(...votes);
  return most < needed || votes[CODES.indexOf(usual)] === most ? usual : CODES[votes.indexOf(most)];
}

function stemTags({ stems }, word) {
  const candidates = [
    ...(stems.get(word.slice(0, STEM_INDEX)) ?? []),
    ...(stems.get(`*${word.slice(-STEM_INDEX)}`) ?? []),
  ];
  const found = candidates.filter(({ first, atEnd }) =>
    atEnd ? word.endsWith(first) : word.startsWith(first),
  );
  return found.length > 0 ? Object.fromEntries(found.map(({ tag, value }) => [tag, value])) : null;
}

/** One slip of the finger: a letter missing, added, wrong or swapped with its neighbour. */
export function isTypoOf(typed, word) {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1) return false;
  const edits = distance(typed, word);
  if (edits !== 2 || typed.length !== word.length) return edits === 1;
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2) === word;
}

/** A word's `meaning` with that of any stem, the `phrases` that it starts, and what it may be `meant` for. */
function newEntry(lexicon, piece) {
  const word = piece[lexicon.spelling];
  const { tags, next: phrases = null } = lexicon.root.get(word) ?? {};
  // An accent may make another word: "waren" tells of the past, and "wären" of a plan.
  const own = tags?.unaccented && piece.key !== piece.lower ? null : tags;
  const isWord = piece.shape === "word";
  const stem = isWord && !own?.neutral ? stemTags(lexicon, word) : null;
  if (own) delete stem?.likelyPerson;
  const meant =
    isWord &&
    !own &&
    word.length > 3 &&
    lexicon.correctable.find(({ name }) => isTypoOf(word, name));
  return {
    phrases,
    meaning: own || stem ? meaningOf(amend(stem, own)) : null,
    meant: meant ? meaningOf(meant.tags) : null,
  };
}

function meaningOfPhrase({ root, spelling }, { tags }, pieces) {
  const words = IDIOMS.some((tag) => tags[tag]) ? [] : pieces;
  const kept = INHERITED.filter((tag) =>
    words.some((word) => root.get(word[spelling])?.tags?.[tag]),
  );
  return meaningOf({ ...Object.fromEntries(kept.map((tag) => [tag, true])), ...tags });
}

const isFigure = (piece) => piece?.shape === "digits";

/** The longest entry that starts at a piece, as `{ last, meaning }`, or null. */
export function lookUp(lexicon, pieces, first) {
  const entry = (pieces[first].word.entries[lexicon.id] ??= newEntry(lexicon, pieces[first]));
  let found = null;
  let last = first;
  for (let index = first, branches = entry.phrases; branches;) {
    index = nextPiece(pieces, index);
    if (index >= pieces.length) break;
    const node = branches.get(lexicon.spelling === "key" ? pieces[index].key : pieces[index].lower);
    if (node?.tags) [found, last] = [node, index];
    branches = node?.next;
  }
  if (found) {
    found.meaning ??= meaningOfPhrase(lexicon, found, pieces.slice(first, last + 1));
    return { last, meaning: found.meaning };
  }
  const isSlip =
    entry.meant && [first - 2, first - 1, first + 1].some((at) => at >= 0 && isFigure(pieces[at]));
  const meaning = isSlip ? entry.meant : entry.meaning;
  return meaning && { last, meaning };
}
