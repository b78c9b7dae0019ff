// What a figure counts, from the words after it.
import { after, anyIs, firstBut, hasTag, is, SPANS } from "../../text/nearby.js";

export const KINDS = ["couple", "leader", "child", "people", "member", "room"];
const NOT_PEOPLE = ["thing", "month", "star", "roomWord", "currency", "vehicle", ...SPANS];

const ENDS_NOUN = `deadline coming verb number place and or to with at from filler linkVerb
  contrast because plus times ofUs total dayWord not maybe present including
  insteadOf arrive depart dropOut joined per each hotel weekday correction
  alsoComing`.split(/\s+/);

const hasKind = hasTag(...KINDS);
const endsNoun = hasTag(...ENDS_NOUN);
const isNotPeople = hasTag(...NOT_PEOPLE);

export const kindOf = (token) =>
  hasKind(token) ? KINDS.find((kind) => is(token, kind)) : undefined;

/** The marks in "24 lively, well-read guests". */
const joinsAdjectives = ({ key, glued, previous, next }) =>
  (key === "-" && glued) ||
  (key === "," &&
    is(previous.previous, "number") &&
    [previous, next].every((word) => is(word, "unknown", "describing") && !word.key.endsWith("s")));

/** "16, 29 and 45 seaters" all count what the last one does. */
function opensListOfThings(figure) {
  if (!is(figure.next, "comma")) return false;
  const noun = firstBut(after(figure, 7), "comma", "number", "and", "or");
  return is(noun, "thing") && is(noun.previous.previous, "and", "or");
}

const isUnknownPlural = (token) =>
  is(token, "unknown") &&
  (token.sentence.language === "de" ? /(?:^\p{Lu}.*e[nr]?|s)$/u : /s$/i).test(token.raw);

/** Subscribers or sponsors travel when they are listed with whoever leads them. */
const isLedAudience = (token) =>
  is(token, "audience") &&
  is(token.next, "plus", "and", "with", "alsoComing") &&
  anyIs(after(token, 4), "leader");

/** The noun after a number, passing over a few describing words: "24 very keen retired golfers". */
export function nounAfter(last) {
  if (opensListOfThings(last)) return { isThing: true };
  let noun = null;
  let guess = null;
  for (const token of after(last, 6)) {
    if (kindOf(token)) noun = token;
    else if (noun) break;
    else if (is(token, "roomWord") && is(token.next, "room")) continue;
    else if (isNotPeople(token) && !isLedAudience(token))
      return guess ? { noun: guess } : { isThing: true };
    else if (is(token, "diet")) return { isThing: true };
    else if (token.key === "+" && token.glued && !is(token.next, "number")) continue;
    else if (
      token.shape === "word" &&
      (is(token, "of", "our", "more") ||
        (is(token, "describing") && !is(token, "ofUs")) ||
        !endsNoun(token))
    ) {
      const isPlural = is(token, "likelyPeople") || isUnknownPlural(token);
      const isOne = is(token, "likelyPerson") && last.tags.number === 1;
      if ((isPlural || isOne) && !is(guess, "likelyPeople")) guess = token;
      if (guess && is(token, "of")) break;
    } else if (!joinsAdjectives(token)) break;
    if (noun && (noun.key.endsWith("s") || is(noun, "room"))) break;
  }
  return { noun: noun ?? guess };
}
