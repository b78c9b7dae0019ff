// Stage 3: mark the words that are not about this trip (`aside`) and those that correct it.
import { gather } from "../records.js";
import {
  after,
  anyIs,
  before,
  clauseBefore,
  FACTS,
  firstBut,
  hasTag,
  holds,
  is,
  tokensWith,
  until,
} from "./nearby.js";
import { markOptionsNotChosen } from "./options.js";

const ASIDES = ["past", "side", "fallback", "absence", "formerly"];

const mayOpenAside = hasTag("year", "pastTense", "didAlready", "earlierOne", ...ASIDES);

/** A trade fair keeps the writer away, unless a group is said to go to it at one of the places. */
const isVisitedFair = (token) =>
  is(token, "fair") &&
  holds(token.clause, "place") &&
  !holds(token.clause, "self", "pastTense", "office") &&
  token.clause.tokens.some(
    (word) => is(word, "number") && anyIs(after(word, 3), "people", "member", "likelyPeople"),
  );

function asideOf(token, thisYear) {
  const { sentence, clause, tags } = token;
  const isPast = tags.year < thisYear && !is(token.previous, "since", "reference", "groupOf");
  const stillPast = is(token, "pastTense") && sentence.previous?.endsInPast;
  // "We did Hanoi" is past, and "we did a poll" is not.
  const wasDone =
    is(token, "didAlready") &&
    is(firstBut(after(token, 4), "dayWord", "our", "unknown", "member", "to"), "place", "number");
  // "Notre dernier voyage" is past, and "au dernier pointage" is not.
  const isEarlierOne =
    is(token, "earlierOne") && anyIs([token.previous, token.next], "tripWord", "month", "period");
  const reason =
    isPast || stillPast || wasDone || isEarlierOne ? "past" : ASIDES.find((tag) => is(token, tag));
  if ((is(token, "rated") && holds(clause, "hotel")) || isVisitedFair(token)) return null;
  // "The same hotels as last year" brings the past into this trip.
  if (reason === "past" && (holds(clause, "same") || anyIs(before(token, 3), "same"))) return null;
  return reason === "past" && anyIs(clauseBefore(token, 3), "never") ? null : reason;
}

/** "The list went round last month and has 34 names" comes back to the present at "has". */
const isResumed = (token) =>
  is(token, "present", "correction", "ourPart", "settled") ||
  (is(token, "only") && is(token.previous, "number")) ||
  (is(token, "presentTense", "tripWord") &&
    !is(token.next, "pastTense", "pastVerb", "unknown") &&
    anyIs(before(token, 2), "and", "contrast"));

/** A cue covers its clause, and runs on while the sentence keeps to the same subject. */
function markAside(cue, reason) {
  cue.aside = reason;
  if (reason !== "fallback" && reason !== "formerly") {
    const isToldInPast =
      reason === "past" && holds(cue.sentence, "pastTense") && !holds(cue.sentence, "present");
    // "Four star please, last year's three was poor": the story starts with its own clause.
    const opening = cue.sentence.clauses.find((clause) => holds(clause, "pastTense"));
    const startsHere =
      opening === cue.clause &&
      is(opening.tokens[0], "comma", "semicolon", "dash") &&
      cue.placeInClause < 3;
    // "The congress (Hanoi, 900 delegates) is handled by others": the subject is before the brackets.
    const spansBrackets =
      reason === "side" &&
      !holds(cue.sentence, "rated", "our") &&
      is(cue.previous, "linkVerb") &&
      is(cue.previous.previous, "close");
    const opener = spansBrackets && before(cue).find((token) => is(token, "open"));
    const subject = opener?.previous?.clause.tokens[0] ?? cue.clause.tokens[0];
    const covered = before(cue).filter(
      ({ start }) => (isToldInPast && !startsHere) || start >= subject.start,
    );
    for (const token of covered) {
      if (isResumed(token) && reason === "past") break;
      token.aside = reason;
    }
  }
  // "9-16 May, or 23-30 May if that is full".
  const other = reason === "fallback" ? until(clauseBefore(cue), "or") : [];
  if (is(other.at(-1)?.previous, "or")) other.forEach((token) => (token.aside = reason));
  const opensSentence = before(cue, 3).length < 3;
  const runsOn =
    (opensSentence && reason !== "formerly") || holds(cue.clause, ...FACTS) || is(cue.next, "open");
  const inBrackets = is(
    before(cue).find((token) => is(token, "open", "close")),
    "open",
  );
  for (const token of after(cue, 60)) {
    if (
      isResumed(token) &&
      (reason === "past" ||
        reason === "formerly" ||
        token.clause !== cue.clause ||
        (anyIs(before(token, 2), "and") && reason !== "side"))
    )
      return;
    if (token.clause !== cue.clause) {
      const turns = is(token, "contrast", "semicolon") || (inBrackets && is(token, "close"));
      const isLabel = token.key === ":" && (opensSentence || (!token.next && reason === "side"));
      const resumes = holds(token.clause, "present", "correction") && reason !== "side";
      if ((!runsOn && !isLabel && !inBrackets) || turns || resumes) return;
    }
    token.aside = reason;
  }
}

/** "Thirty two, no, thirty four". */
const isSecondTry = (token) =>
  is(token, "no") &&
  is(token.previous, "comma", "dash") &&
  is(token.previous.previous, "number") &&
  is(firstBut(after(token, 2), "comma"), "number") &&
  !anyIs(after(token, 3), "star");

function markSentence(sentence, thisYear) {
  const { previous, tokens } = sentence;
  // "Wait, no." corrects with the sentence that follows it.
  const goesOn =
    previous?.tokens.at(-1).corrects &&
    previous.paragraph === sentence.paragraph &&
    (is(tokens[0], "and", "add") || tokens.length < 6);
  const isAnnounced =
    holds(previous, "correction") &&
    !holds(previous, ...FACTS) &&
    (previous.paragraph === sentence.paragraph || previous.tokens.length < 8);
  let corrects = Boolean(goesOn) || isAnnounced;
  for (const token of mayOpenAside(sentence) ? tokens.filter(mayOpenAside) : []) {
    const reason = token.aside ? null : asideOf(token, thisYear);
    if (reason) markAside(token, reason);
  }
  // The items of a list, or a quoted passage, share the standing of their heading.
  const inherited = sentence.heading?.tokens.at(-1).aside;
  if (inherited) tokens.forEach((token) => (token.aside = inherited));
  for (const token of corrects || holds(sentence, "correction", "no") ? tokens : []) {
    corrects ||= is(token, "correction") || isSecondTry(token);
    token.corrects = corrects;
  }
  sentence.endsInPast = tokens.at(-1).aside === "past" && !holds(sentence, "present");
}

/** "The same size of group as last time" makes last time's figure this trip's too. */
function recallRepeatedFacts(sentences) {
  if (!sentences.some((sentence) => holds(sentence, "same"))) return;
  const repeats = (tag) =>
    sentences.some(({ clauses }) =>
      clauses.some((clause) => holds(clause, "same") && holds(clause, tag)),
    );
  // "The same again" repeats the places, unless the writer names others.
  const places = tokensWith(sentences, "place");
  if (
    (repeats("routeWord") || repeats("present") || repeats("tripWord")) &&
    places.every(({ aside }) => aside === "past")
  )
    places.forEach((token) => (token.aside = undefined));
  const nouns = [
    ...(repeats("sizeWord") ? ["people", "member", "ofUs"] : []),
    ...(repeats("hotel") || repeats("tierLabel") ? ["star"] : []),
  ];
  for (const token of nouns.length > 0 ? sentences.flatMap(({ tokens }) => tokens) : []) {
    if (token.aside === "past" && is(token, "number") && is(token.next, ...nouns))
      token.aside = undefined;
  }
}

/** "I have another group for you" is the request itself, when the message makes no other. */
function recallOnlyRequest(sentences) {
  const places = tokensWith(sentences, "place");
  if (places.some(({ aside }) => !aside) || tokensWith(sentences, "anotherGroup").length === 0)
    return;
  for (const token of sentences.flatMap(({ tokens }) => tokens)) {
    if (token.aside === "side") token.aside = undefined;
  }
}

/** What a writer says of a running tour before "So, the new request: …" is not part of it. */
function markOldBusiness(sentences) {
  const cue = tokensWith(sentences, "anotherGroup").find((token) => !is(token, "side"));
  const start = sentences.indexOf(cue?.sentence);
  if (start < 1 || tokensWith(sentences.slice(start), "place").length === 0) return;
  const earlier = sentences.slice(0, start);
  const paragraphs = new Set(
    tokensWith(earlier, "place").map(({ sentence }) => sentence.paragraph),
  );
  for (const sentence of earlier.filter(({ paragraph }) => paragraphs.has(paragraph))) {
    sentence.tokens.forEach((token) => (token.aside ??= "past"));
  }
}

/** An agent may start a new request by replying to an old one or a newsletter, which is not read. */
export function sinceNewRequest(messages) {
  const startsAfresh = (sentences) =>
    sentences[0]?.isReply &&
    tokensWith(sentences, "anotherGroup", "mailshot").some(
      ({ clause }) => !holds(clause, "joined", "not"),
    ) &&
    sentences.some((sentence) => holds(sentence, "place")) &&
    sentences.some((sentence) => holds(sentence, "number")) &&
    !sentences.some((sentence) => holds(sentence, "same", "unchanged", "forwards"));
  return messages.slice(Math.max(messages.findLastIndex(startsAfresh), 0));
}

/** Takes each message's sentences, oldest message first. */
export function markContext(messages, today) {
  const thisYear = Number(today.slice(0, 4));
  const sentences = gather(messages, (own) => own);
  sentences.forEach((sentence) => markSentence(sentence, thisYear));
  messages.forEach(recallOnlyRequest);
  messages.forEach(markOldBusiness);
  recallRepeatedFacts(sentences);
  markOptionsNotChosen(messages);
}

/** "22 instead of 26", "not 5 star", "up from 30": the value at this token is the one given up. */
export function isGivenUp(first) {
  const lead = before(first, 6).find((token) => !is(token, "filler", "dayWord", "weekday"));
  if (isSecondTry(lead)) return false;
  // "Not 20 nights and 14 people" gives up both.
  const partner = is(lead, "and") && before(lead, 2)[1];
  if (
    is(partner, "number") &&
    is(partner.previous, "not", "insteadOf") &&
    is(partner.previous.previous, "comma")
  )
    return !first.next?.next;
  const fromOld =
    is(lead, "from") && (anyIs(clauseBefore(lead, 8), "change") || is(lead.previous, "goes"));
  const isOld =
    is(lead, "wasOnce") && (is(lead.previous, "open") || holds(lead.sentence, "correction"));
  return (
    isOld ||
    is(lead, "insteadOf", "not", "drop", "cannot") ||
    (fromOld && anyIs(after(first, 12), "to"))
  );
}
