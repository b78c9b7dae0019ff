// Names that stand where a place would, but that the catalogue does not have.
import { after, before, holds, is, isName, quote } from "../../text/nearby.js";

const LINKS = ["and", "plus", "slash", "dash", "then"];

function endOfName(first) {
  const words = after(first, 2);
  const stop = words.findIndex((word) => !isName(word));
  return [first, ...words][stop < 0 ? words.length : stop];
}

/** A lone name after a comma is usually the country or the writer, so a list must go on past it. */
function standsAmongPlaces(first, last) {
  const [lead, earlier] = before(first, 2);
  const [follower, later] = after(last, 2);
  const goesOn = is(follower, "comma", ...LINKS);
  const afterPlace = is(earlier, "place") && (is(lead, ...LINKS) || (is(lead, "comma") && goesOn));
  const beforePlace = goesOn && is(later, "place") && is(lead, "colon", "comma", ...LINKS);
  const isNextStop = is(lead, "at", "to") && is(earlier, "then", "extend", "night");
  return (
    (afterPlace || beforePlace || isNextStop) &&
    !is(follower, "unknown", "hotel", "people", "colon", "company")
  );
}

export function findUnknownPlaces(sentence) {
  if (!holds(sentence, "place")) return [];
  return sentence.tokens
    .filter((token) => isName(token) && !token.aside && !isName(token.previous))
    .filter((first) => standsAmongPlaces(first, endOfName(first)))
    .map((first) => quote(first, endOfName(first)));
}
