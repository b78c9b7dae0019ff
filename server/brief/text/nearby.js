// How the later stages look around a token. Every look is bounded, which keeps reading linear.

const WIDEST = 30;

export const is = (token, ...tags) => !!token && tags.some((tag) => token.tags[tag] !== undefined);

function walk(token, direction, most) {
  const seen = [];
  for (let at = token[direction]; at && seen.length < most; at = at[direction]) seen.push(at);
  return seen;
}

/** Earlier tokens of the sentence, nearest first. */
export const before = (token, most = WIDEST) => walk(token, "previous", most);

export const after = (token, most = WIDEST) => walk(token, "next", most);

export const clauseBefore = (token, most) =>
  before(token, most).filter(({ clause }) => clause === token.clause);

export const clauseAfter = (token, most) =>
  after(token, most).filter(({ clause }) => clause === token.clause);

export const anyIs = (tokens, ...tags) => tokens.some((token) => is(token, ...tags));

/** The tokens up to, but without, the first that has one of the tags. */
export function until(tokens, ...tags) {
  const stop = tokens.findIndex((token) => is(token, ...tags));
  return stop < 0 ? tokens : tokens.slice(0, stop);
}

/** The first of the tokens that has none of the tags. */
export const firstBut = (tokens, ...tags) => tokens.find((token) => !is(token, ...tags));

/** Whether a sentence or a clause holds one of the tags. */
export const holds = (part, ...tags) => !!part && tags.some((tag) => part.tags.has(tag));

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
