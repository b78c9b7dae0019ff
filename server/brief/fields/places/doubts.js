// Whether a place that nobody rules out is really asked for, or only comes up in passing.
import {
  after,
  anyIs,
  before,
  clauseAfter,
  clauseBefore,
  firstBut,
  holds,
  is,
  tokensWith,
  until,
} from "../../text/nearby.js";

const ASKS = ["present", "wish", "add", "instead", "settled", "swap", "mustSee"];
const PLANS = [
  "arrive",
  "depart",
  "goHome",
  "then",
  "star",
  "month",
  "pair",
  "numericDate",
  "dayTrip",
  "people",
];
const HINTS = [
  "night",
  "day",
  "week",
  "tripWord",
  "interest",
  "event",
  "boat",
  "hotel",
  "choose",
  "only",
  "correction",
  "routeWord",
  "programType",
];
const SHORT_SENTENCE = 7;

/** In "avoid the crowds in Halong" and "in Hue we need no guide", something else is refused. */
const isSetting = ({ previous, clause, sentence }) =>
  is(previous, "inward") &&
  (!previous.previous || is(previous.previous, "hotel", "hired", "interest", "nuisance")) &&
  !holds(clause, "pastTense") &&
  !holds(sentence, "dropped", "droppedIt", "past");

/** Words of refusal or of the past stand near the place, but no rule tied them to anything. */
function hasLooseRefusal(token, all) {
  const { clause, sentence } = token;
  if (
    holds(clause, "add", "instead", "only", "settled", "swap", "arrive", "didAlready") ||
    (holds(clause, "mustSee") && !holds(clause, "pastTense")) ||
    (anyIs(clauseBefore(token), "not") && holds(clause, "drop", "cannot")) ||
    isSetting(token) ||
    all.some((place) => place.status !== "wanted")
  )
    return false;
  return (
    anyIs(until(clauseBefore(token), "and", "present"), "not", "cannot") ||
    (is(clause.tokens[0], "never") && is(clause.tokens[0], "not")) ||
    anyIs(until(clauseAfter(token), "and", "with", "place"), "not") ||
    holds(clause, "drop", "pastTense") ||
    (all.length === 1 &&
      !firstBut(before(token), "dayWord", "placeWord", "of") &&
      is(token.next, "comma") &&
      anyIs(until(after(token), "number", "open"), "not") &&
      !holds(sentence, "number")) ||
    (holds(sentence, "dropped", "droppedIt", "tooMuch", "past") && !holds(clause, "correction"))
  );
}

/** "We were going to do Nha Trang but it's too busy": one place, a past verb, and then a "but". */
const isTakenBack = (token, all) =>
  all.length === 1 && clauseBefore(token).some(isPastVerb) && anyIs(after(token, 4), "but");

/** "Con Dao, because Nha Trang's reefs are poor", "our fixer in Hanoi will see to it". */
function isRemark(token, all) {
  const [at, role, owner] = before(token, 3);
  if (
    is(at, "because") &&
    !is(at, "maybe", "question") &&
    is(token.next, "linkVerb") &&
    !holds(token.clause, ...ASKS)
  )
    return true;
  const isSomebodys =
    is(at, "inward") &&
    is(role, "unknown", "likelyPerson", "relative") &&
    is(owner, "our") &&
    !owner.previous &&
    is(token.next, "verb");
  return (
    all.length === 1 &&
    (isSomebodys || (holds(token.sentence, "transit") && holds(token.sentence, "only")))
  );
}

const isPastVerb = (token) =>
  is(token, "pastTense", "pastVerb") ||
  (is(token, "unknown", "mustSee") && token.key.endsWith("ed"));

/** "They loved Hoi An and want to go back". */
export function isAskedAgain(token) {
  const later = after(token);
  const cue = later.find((word) => is(word, "thereAgain"));
  const lead = cue && until(before(cue), "place");
  return (
    !!cue &&
    anyIs([cue, ...lead], ...ASKS) &&
    !anyIs(lead, "not", "cannot") &&
    !anyIs(clauseAfter(cue, 3), "place", "to", "number")
  );
}

/** "My father served near Da Nang": a story, with no request between it and the place. */
function isInStory(token) {
  const told = [
    ...until(before(token), ...ASKS, "then", "contrast"),
    ...until(clauseAfter(token), ...ASKS),
  ];
  const isPersonal = anyIs(told, "self", "relative", "spouse");
  // "I have sketched out two nights in Hanoi" tells of the plan.
  const isPlanned =
    holds(token.sentence, "night") && holds(token.sentence, "presentTense", "auxiliary");
  const isStory = anyIs(told, "story") || (isPersonal && told.some(isPastVerb) && !isPlanned);
  return (
    isStory &&
    !holds(token.clause, ...ASKS, "star") &&
    !anyIs(clauseBefore(token, 4), "dayTrip", "night") &&
    !token.clause.tokens.some(({ inDate }) => inDate)
  );
}

const continuesRoute = (sentence) =>
  (holds(sentence, "us", "groupOf") ||
    [sentence.next, sentence.previous, sentence.previous?.previous].some(
      (near) => near?.paragraph === sentence.paragraph && holds(near, "place", "month"),
    )) &&
  !holds(sentence, "pastTense", "pastVerb", "office", "paperwork");

/** A client names the trip's places in a list, or beside a request, a date or something to do. */
const isAboutTrip = (sentence) =>
  sentence.isBullet ||
  sentence.tokens.length < SHORT_SENTENCE ||
  holds(sentence, ...ASKS, ...PLANS, ...HINTS) ||
  tokensWith(sentence, "place").length > 1 ||
  continuesRoute(sentence);

/** `all` are the judged places of the token's sentence. */
export const isDoubtful = (token, all) =>
  !isAskedAgain(token) &&
  (hasLooseRefusal(token, all) ||
    isTakenBack(token, all) ||
    isRemark(token, all) ||
    isInStory(token) ||
    !isAboutTrip(token.sentence));
