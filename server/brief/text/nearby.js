// How the later stages look around a token. Every look is bounded, which keeps reading linear.

import { hasAny } from "./tagSets.js";

const WIDEST = 30;

/** What a field's value is made of. */
export const FACTS = ["number", "place", "month", "numericDate", "pair"];

export const is = (token, ...tags) => !!token && hasAny(token.bits, tags);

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
  const found = [];
  for (const { bits, tokens } of sentences.tokens ? [sentences] : sentences) {
    if (hasAny(bits, tags))
      for (const token of tokens) if (hasAny(token.bits, tags)) found.push(token);
  }
  return found;
}

export const anyIs = (tokens, ...tags) =>
  tokens.some((token) => !!token && hasAny(token.bits, tags));

/** The tokens up to, but without, the first that has one of the tags. */
export function until(tokens, ...tags) {
  const stop = tokens.findIndex(({ bits }) => hasAny(bits, tags));
  return stop < 0 ? tokens : tokens.slice(0, stop);
}

/** The first of the tokens that has none of the tags. */
export const firstBut = (tokens, ...tags) =>
  tokens.find((token) => !token || !hasAny(token.bits, tags));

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
