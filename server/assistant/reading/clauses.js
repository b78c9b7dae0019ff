// Which part of a message asks, and which only sets the scene.
import { LASTING, MANNER, VAGUE } from "../vocabulary/index.js";
import { tagsOf } from "./tags.js";

const ABBREVIATION = /\b((?<=\w )nos?|approx|incl|excl|vs|mrs?|ms|dr|min|max)\.(?= [a-z\d])/g;
const PUNCTUATION = /(?<=[.,;:!?])\s+|(?<=\n)|(?=\s[-–—]\s)/;
const REPORTED_QUESTION =
  /(?<=\b(?:know|asking|asks|asked|wondering)(?: me| us)?) (?=wh|how\b|if\b)/i;

export const splitClauses = (text) =>
  text
    .replace(ABBREVIATION, "$1")
    .split(PUNCTUATION)
    .flatMap((clause) => clause.split(REPORTED_QUESTION));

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
      opens:
        tags.has("asking") ||
        /^(if|whether) /.test(text) ||
        (text.includes("?") && tags.has("telling")),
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

export const topicsOf = (tags) => [...tags].filter((tag) => !MANNER.has(tag));

function tagsOfTokens(tokens) {
  const masks = tokens.map(({ mask }) => mask);
  return tagsOf(masks.filter((mask, at) => mask !== "NAME" || masks[at - 1] !== "NAME"));
}

/** A question that stands alone takes little from the scene: "an insurance firm" is no topic. */
export function tagsAsked(tokens) {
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
export function askingPart(tokens, quoted) {
  const asked = tokens.filter(({ isAsked }) => isAsked);
  const saysWhat =
    quoted.length > 0 ||
    asked.some(({ mask }) => mask === "NAME") ||
    topicsOf(tagsOfTokens(asked)).some((topic) => topic !== "permitted");
  return saysWhat ? asked : tokens;
}
