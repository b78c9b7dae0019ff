// Whether a place that nobody rules out is really asked for, or only comes up in passing.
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
  until,
} from "../../text/nearby.js";

const ASKS = "present wish add instead settled swap mustSee".split(" ");
const PLANS = `arrive depart goHome then star month pair numericDate dayTrip people night day week
  tripWord interest event boat hotel choose only correction routeWord programType`.split(/\s+/);
const SHORT_SENTENCE = 7;

const tellsOfTrip = hasTag(...ASKS, ...PLANS);
const hasRefusal = hasTag(
  "not",
  "cannot",
  "drop",
  "dropped",
  "droppedIt",
  "tooMuch",
  "past",
  "pastTense",
);

const isPastVerb = (token) =>
  is(token, "pastTense", "pastVerb") ||
  (token.key.endsWith("ed") && is(token, "unknown", "mustSee"));

/** In "avoid the crowds in Halong" and "in Hue we need no guide", something else is refused. */
const isSetting = ({ previous, clause, sentence }) =>
  is(previous, "inward") &&
  (!previous.previous || is(previous.previous, "hotel", "hired", "interest", "nuisance")) &&
  !holds(clause, "pastTense") &&
  !holds(sentence, "dropped", "droppedIt", "past");

const isPlainlyWanted = (place) =>
  holds(place.clause, "add", "instead", "only", "settled", "swap", "arrive", "didAlready") ||
  (holds(place.clause, "mustSee") && !anyIs(clauseBefore(place), "pastTense")) ||
  (anyIs(clauseBefore(place), "not") && holds(place.clause, "drop", "cannot"));

/** "Halong, lovely as it is, does not fit". */
const isDeniedSubject = (place) =>
  is(place.next, "comma") &&
  !firstBut(before(place), "dayWord", "placeWord", "of") &&
  !holds(place.sentence, "number") &&
  anyIs(until(after(place), "open"), "not");

/** Words of refusal or of the past stand near the place, but no rule tied them to anything. */
function hasLooseRefusal(place, all) {
  const { clause, sentence } = place;
  if (!hasRefusal(sentence) || all.some(({ status }) => status !== "wanted")) return false;
  if (isPlainlyWanted(place) || isSetting(place) || is(place.previous, "between")) return false;
  const startsWithNobody = is(clause.tokens[0], "never") && is(clause.tokens[0], "not");
  return (
    startsWithNobody ||
    anyIs(until(clauseBefore(place), "and", "present"), "not", "cannot") ||
    anyIs(until(clauseAfter(place), "and", "with", "without", "place", "star", "people"), "not") ||
    holds(clause, "drop", "pastTense") ||
    (all.length === 1 && isDeniedSubject(place)) ||
    (holds(sentence, "dropped", "droppedIt", "tooMuch", "past") && !holds(clause, "correction"))
  );
}

/** "We were going to do Nha Trang but it's too busy": one place, a past verb, and then a "but". */
const isTakenBack = (place, all) =>
  all.length === 1 && anyIs(after(place, 4), "but") && clauseBefore(place).some(isPastVerb);

/** "Con Dao, because Nha Trang's reefs are poor". */
const isReason = ({ previous, next, clause }) =>
  is(previous, "because") &&
  !is(previous, "maybe", "question") &&
  is(next, "linkVerb") &&
  !holds(clause, ...ASKS);

/** "Our fixer in Hanoi will see to it". */
function locatesSomeone(place, all) {
  const [owner, role, at] = place.sentence.tokens;
  return (
    all.length === 1 &&
    at === place.previous &&
    is(owner, "our") &&
    is(role, "unknown", "likelyPerson", "relative") &&
    is(at, "inward") &&
    is(place.next, "verb")
  );
}

/** "Saigon is only where they change planes". */
const isOnlyOnTheWay = ({ sentence }, all) =>
  all.length === 1 && holds(sentence, "transit") && holds(sentence, "only");

/** "My father served near Da Nang": a story, with no request between it and the place. */
function isInStory(place) {
  const { sentence, clause } = place;
  if (!holds(sentence, "story", "self", "relative", "spouse") || holds(clause, ...ASKS, "star"))
    return false;
  if (
    anyIs(clauseBefore(place, 4), "dayTrip", "night") ||
    clause.tokens.some(({ inDate }) => inDate)
  )
    return false;
  const told = [...until(before(place), ...ASKS, "then", "contrast"), ...clauseAfter(place)];
  // "I have sketched out two nights in Hanoi" tells of the plan.
  const isPlanned = holds(sentence, "night") && holds(sentence, "presentTense", "auxiliary");
  const isPersonal = anyIs(told, "self", "relative", "spouse") && told.some(isPastVerb);
  return anyIs(told, "story") || (isPersonal && !isPlanned);
}

const continuesRoute = (sentence) =>
  (holds(sentence, "us", "groupOf") ||
    [sentence.next, sentence.previous, sentence.previous?.previous].some(
      (near) => near?.paragraph === sentence.paragraph && holds(near, "place", "month"),
    )) &&
  !holds(sentence, "pastTense", "pastVerb", "office", "paperwork");

/** A client names the trip's places in a list, or beside a request, a date or something to do. */
const standsApart = ({ sentence }, all) =>
  all.length === 1 &&
  !sentence.isBullet &&
  sentence.tokens.length >= SHORT_SENTENCE &&
  !tellsOfTrip(sentence) &&
  !continuesRoute(sentence);

/** "A golden hue". */
const isCommonNoun = (place, all) =>
  all.length === 1 &&
  place.raw === place.lower &&
  !place.next &&
  is(place.previous, "unknown") &&
  is(place.previous.previous, "one");

const DOUBTS = [
  hasLooseRefusal,
  isTakenBack,
  isReason,
  locatesSomeone,
  isOnlyOnTheWay,
  isInStory,
  standsApart,
  isCommonNoun,
];

/** "They loved Hoi An and want to go back". */
export function isAskedAgain(place) {
  const cue = after(place).find((word) => is(word, "thereAgain"));
  if (!cue) return false;
  const lead = until(before(cue), "place");
  return (
    anyIs([cue, ...lead], ...ASKS) &&
    !anyIs(lead, "not", "cannot") &&
    !anyIs(clauseAfter(cue, 3), "place", "to", "number")
  );
}

/** `all` are the judged places of the token's sentence. */
export const isDoubtful = (place, all) =>
  DOUBTS.some((applies) => applies(place, all)) && !isAskedAgain(place);
