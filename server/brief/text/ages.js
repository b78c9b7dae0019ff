// Ages look like head counts, so they become describing words before anything is counted.
import { is, SPANS, UNITS } from "./nearby.js";

/** How many tokens describe an age: "Year 10 and 11 pupils", "under-16 players", "15-year-olds". */
function ageGroupLength(tokens, first) {
  let index = first + 1;
  while (index < first + 5 && is(tokens[index], "number", "pair", "dash", "and")) index += 1;
  if (is(tokens[first], "ageGroup")) {
    if (tokens[index]?.key === "s" && tokens[index].glued) return index - first + 1;
    const hasFigure = is(tokens[index - 1], "number", "pair");
    return hasFigure &&
      is(tokens[index], ...UNITS, "likelyPeople", "unknown") &&
      is(tokens[first - 1], "number")
      ? index - first
      : 0;
  }
  const isAge = is(tokens[index], "yearOlds") && !is(tokens[first + 1], "number");
  return isAge ? index - first + 1 : 0;
}

/** How many tokens after "aged" give the ages: "16 and 17", "between 60 and 75". */
function agesLength(tokens, aged) {
  let length = 0;
  for (let index = aged + 1; index < aged + 20; index += 1) {
    const [token, next] = [tokens[index], tokens[index + 1]];
    const counts =
      (length > 0 || is(tokens[index - 1], "linkVerb")) &&
      is(next, ...UNITS, ...SPANS, "likelyPeople", "month", "unknown", "describing");
    if (length === 0 && is(token, "linkVerb", "correction")) continue;
    if (is(token, "number") && !counts) length = index - aged;
    else if (!is(token, "and", "comma", "to", "between", "from", "or", "about")) break;
    // What follows a comma is an age only while the ages are children's.
    if (
      is(token, "comma") &&
      !(next?.tags.number < 18 && is(tokens[index + 2], "comma", "and", "close"))
    )
      break;
  }
  return length;
}

/** How many more tokens the list has that starts at the 3 of "children (3, 5 and 11)". */
function childAgesLength(tokens, first) {
  if (!is(tokens[first - 1], "open") || !is(tokens[first - 2], "child")) return 0;
  const length = agesLength(tokens, first - 1);
  return length > 1 && is(tokens[first + length], "close") ? length - 1 : 0;
}

/** `{ last, tags }` for the age that starts at this index, or null. */
export function ageAt(tokens, first) {
  const length = is(tokens[first], "ageGroup", "number") ? ageGroupLength(tokens, first) : 0;
  const ages = is(tokens[first], "aged")
    ? agesLength(tokens, first)
    : childAgesLength(tokens, first);
  const last = first + (length > 0 ? length - 1 : ages);
  if (last === first) return null;
  const isNoun = is(tokens[last], "yearOlds") || tokens[last].key === "s";
  return { last, tags: isNoun ? { member: true } : { describing: true } };
}
