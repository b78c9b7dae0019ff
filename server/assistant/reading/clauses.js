// Which part of a message asks, and which only sets the scene.
import { tagsOf } from "./tags.js";

export const splitClauses = (text) => text.split(/(?<=[.,;:!?])\s+|(?<=\n)|(?=\s[-–—]\s)/);

/**
 * `clauses` are `{ text, tokens }`. Gives the tokens, marked `isTold` in a statement, `isAside` if
 * the message also asks something, and `isAsked` in the rest from the first question on.
 */
export function markAsides(clauses) {
  const read = clauses.map(({ text, tokens }) => {
    const tags = tagsOf(tokens.map(({ word }) => word));
    const asks = text.includes("?") || tags.has("asking") || tags.has("wondering");
    return {
      tokens,
      asks,
      opens: tags.has("asking") || (text.includes("?") && tags.has("telling")),
      tells: tags.has("telling") && !asks,
    };
  });
  const first = read.findIndex(({ opens }) => opens);
  const hasQuestion = read.some(({ asks }) => asks) || !read.at(-1).tells;
  return read.flatMap(({ tokens, tells }, at) => {
    const isAside = tells && hasQuestion;
    return tokens.map((token) => ({
      ...token,
      clause: at,
      isAside,
      isTold: tells,
      isAsked: !isAside && at >= first,
    }));
  });
}
