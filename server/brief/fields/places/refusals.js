// The ways in which a writer rules a place out.
import { isUnticked } from "../../text/forms.js";
import {
  after,
  anyIs,
  before,
  clauseAfter,
  clauseBefore,
  firstBut,
  hasTag,
  holds,
  is,
  tokensWith,
  until,
} from "../../text/nearby.js";

export const SMALL_WORDS = "filler dayWord placeWord of at to one colon present boat".split(" ");
const isSmall = hasTag(...SMALL_WORDS);

/** An item of a list headed "Places to avoid:". */
function isUnderRefusal({ heading }) {
  const words = heading?.clauses.at(-2) ?? heading?.clauses[0];
  return holds(words, "drop", "dropped", "not") && words.tokens.length < 7;
}

/** The telling word before a place. In "they don't fancy Sapa" an unknown verb comes between. */
function leadOf(earlier) {
  const [nearest, further] = earlier.filter((token) => !isSmall(token) || is(token, "not"));
  const isVerb =
    is(nearest, "unknown", "ofUs") && is(further, "not") && !is(earlier[0], "at", "unknown");
  return isVerb ? further : nearest;
}

/** "Skip Sapa", "Hue rather than Sapa", "swap Sapa for Hue", "they chose Hue over Sapa". */
export function isRefusedBefore(first) {
  if (isUnticked(first) || isUnderRefusal(first.sentence)) return true;
  const earlier = before(first, 9);
  const lead = leadOf(earlier);
  if (!lead) return false;
  if (is(lead, "over")) return holds(lead.clause, "choose") && anyIs(before(lead, 3), "place");
  if (is(lead, "from")) return anyIs(clauseBefore(lead, 5), "change");
  if (is(lead, "swap")) return !anyIs(until(earlier, "swap"), "swapFor", "colon");
  if (is(lead, "except")) return !anyIs(clauseBefore(lead), "never", "not");
  if (is(lead, "nor")) return anyIs(before(lead), "not");
  if (is(lead, "dropped") && is(earlier[0], "colon") && !lead.previous) return true;
  if (!is(lead, "not", "drop", "insteadOf", "cannot")) return false;

  // "Don't skip Hue" and "we can't come and not see Hue" want it.
  if (is(lead, "not") && anyIs(until(clauseBefore(lead), "place"), "cannot", "dropOut"))
    return false;
  return !(is(lead, "drop") && is(firstBut(before(lead, 4), ...SMALL_WORDS), "not", "cannot"));
}

const isChosen = (place) => is(firstBut(before(place, 6), "place", "and", "dayWord"), "settled");

const wordsAfter = (place) => until(clauseAfter(place, 7), "place");

/** "Sapa is off the list", "Sapa would be too far". */
function isDropped(place) {
  if (!holds(place.clause, "dropped", "tooMuch")) return false;
  const near = wordsAfter(place);
  const lead = until(near, "dropped", "tooMuch");
  return lead.length < near.length && !anyIs(lead, "not", "maybe") && !isChosen(place);
}

/** "Sapa no", "Sapa out", "take Sapa off", "Sapa lassen wir aus". */
function isPutOut(place) {
  if (!holds(place.clause, "not", "outward", "off")) return false;
  const near = wordsAfter(place);
  if (anyIs([place.previous, place.next], "parting") && anyIs(near.slice(0, 5), "off", "outward"))
    return true;
  const follower = firstBut(near, ...SMALL_WORDS, "linkVerb", "correction", "add", "firmly");
  return is(follower, "not", "outward", "off") && clauseAfter(follower, 4).every(isSmall);
}

/** "Sapa cancel", "Sapa skip". But "Hue drop" is where the coach sets them down. */
const isStruckOff = ({ next, clause }) =>
  is(next, "drop") &&
  next.shape === "word" &&
  next.key !== "drop" &&
  next === clause.tokens.at(-1) &&
  !is(next.next, "colon");

/** "Sapa: no". */
const isAnsweredNo = (place) =>
  is(place.next, "colon", "dash") && is(place.next.next, "not") && after(place, 4).length < 4;

/** "Sapa (too cold)", "Sapa has become too busy". */
function isTooSomething(place) {
  if (!holds(place.sentence, "excess")) return false;
  const [excess, quality] = after(place, 4).filter(
    (token) => !is(token, "open", "linkVerb", "dash", "comma", "wasOnce", "becomes", "us"),
  );
  return is(excess, "excess") && is(quality, "unknown", "describing");
}

/** "They looked at Sapa and settled on Hue". */
const lostTheChoice = (place) =>
  holds(place.sentence, "settled") &&
  anyIs(before(place), "mooted", "compared") &&
  after(place).some((token) => is(token, "settled") && anyIs(after(token, 4), "place"));

/** "They looked at Sapa, but ruled it out", perhaps in the next sentence. */
function isRuledOutLater(place) {
  const { sentence } = place;
  if (!holds(sentence, "mooted", "droppedIt")) return false;
  const wasMooted =
    !isChosen(place) && tokensWith(sentence, "mooted").some(({ next }) => !is(next, "colon"));
  const runsOn = wasMooted && sentence.next?.paragraph === sentence.paragraph;
  const onward = runsOn ? sentence.next.tokens.slice(0, 12) : [];
  const later = until([...after(place), ...onward], "place");
  return anyIs(later, "droppedIt") || (wasMooted && anyIs(later, "dropped", "tooMuch", "but"));
}

const REFUSALS_AFTER = [
  isDropped,
  isPutOut,
  isStruckOff,
  isAnsweredNo,
  isTooSomething,
  lostTheChoice,
  isRuledOutLater,
];

export const isRefusedAfter = (place) => REFUSALS_AFTER.some((refuses) => refuses(place));
