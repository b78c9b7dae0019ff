// How the later stages look around a token. Every look is bounded, which keeps reading linear.

import { has, hasAny, numberOf } from "./tagSets.js";

const WIDEST = 30;

/** What a field's value is made of. */
export const FACTS = ["number", "place", "month", "numericDate", "pair"];
export const UNITS = ["people", "member", "child", "leader", "couple", "room", "roomWord", "star"];
export const SPANS = ["night", "day", "week"];

export function is(token, ...tags) {
  if (!token) return false;
  const { bits } = token;
  for (let index = 0; index < tags.length; index += 1) {
    if (has(bits, numberOf(tags[index]))) return true;
  }
  return false;
}

/** `is` with its tags looked up once, for a question that is put to every token. */
export function hasTag(...tags) {
  const numbers = tags.map(numberOf);
  return (token) => !!token && hasAny(token.bits, numbers);
}

export const isName = (token) =>
  is(token, "unknown", "likelyPerson") && /^\p{Lu}\p{Ll}/u.test(token.raw);

/** Earlier tokens of the sentence, nearest first. */
export function before(token, most = WIDEST) {
  const seen = [];
  for (let at = token.previous; at && seen.length < most; at = at.previous) seen.push(at);
  return seen;
}

export function after(token, most = WIDEST) {
  const seen = [];
  for (let at = token.next; at && seen.length < most; at = at.next) seen.push(at);
  return seen;
}

export const clauseBefore = (token, most = WIDEST) =>
  before(token, Math.min(most, token.placeInClause));

export const clauseAfter = (token, most = WIDEST) =>
  after(token, Math.min(most, token.clause.tokens.length - token.placeInClause - 1));

/** The tokens of a sentence, or of several, that have one of the tags. */
export function tokensWith(sentences, ...tags) {
  const numbers = tags.map(numberOf);
  const found = [];
  for (const { bits, tokens } of Array.isArray(sentences) ? sentences : [sentences]) {
    if (hasAny(bits, numbers))
      for (const token of tokens) if (hasAny(token.bits, numbers)) found.push(token);
  }
  return found;
}

/** The index of the first token that has, or lacks, one of the tags. */
function indexOf(tokens, tags, wanted) {
  if (tokens.length === 0) return -1;
  const numbers = tags.map(numberOf);
  for (let index = 0; index < tokens.length; index += 1) {
    if ((!!tokens[index] && hasAny(tokens[index].bits, numbers)) === wanted) return index;
  }
  return -1;
}

export const anyIs = (tokens, ...tags) => indexOf(tokens, tags, true) >= 0;

/** The tokens up to, but without, the first that has one of the tags. */
export function until(tokens, ...tags) {
  const stop = indexOf(tokens, tags, true);
  return stop < 0 ? tokens : tokens.slice(0, stop);
}

/** The first of the tokens that has none of the tags. */
export function firstBut(tokens, ...tags) {
  const index = indexOf(tokens, tags, false);
  return index < 0 ? undefined : tokens[index];
}

/** Whether a sentence or a clause holds one of the tags. */
export const holds = is;

/** The tokens strictly between two of one sentence, or null when they are further apart. */
export function between(left, right, most = WIDEST) {
  const later = after(left, most + 1);
  const at = later.indexOf(right);
  return at < 0 ? null : later.slice(0, at);
}

/** The words as they were typed, from one token to another. */
export const quote = (first, last = first) =>
  first.sentence.source.slice(first.start, last.end).slice(0, 500).replace(/\s+/g, " ");

export const quoteAll = ({ tokens }) => quote(tokens[0], tokens.at(-1));
