// Changes to a known head count: "three pulled out", "up by six", "my brother is joining".
import { amend } from "../../records.js";
import {
  after,
  anyIs,
  before,
  clauseAfter,
  clauseBefore,
  firstBut,
  holds,
  is,
  SPANS,
  tokensWith,
  until,
} from "../../text/nearby.js";
import { isNamed } from "./headCounts.js";
import { describesPart } from "./links.js";
import { headsOf, personsAfter, personsBefore, personsFrom } from "./persons.js";

const PEOPLE = ["people", "member", "child", "leader", "couple", "relative", "spouse", "someone"];
const OTHER_FIELDS = ["place", "star", "hotel", "datesWord", "month", "money", "event", ...SPANS];

/** What is said of a count: the rest of its clause, and of the one that its brackets interrupt. */
function predicateOf({ first, last }) {
  const own = until(clauseAfter(last, 12), "number");
  const closing = (own.at(-1) ?? last).next;
  const resumed = is(closing, "close", "since") ? until(clauseAfter(closing, 8), "number") : [];
  return [...after(first, 6).filter((word) => word.start <= last.start), ...own, ...resumed];
}

/** "Up by six", "four down", "um fünf gewachsen". */
function directionOf({ figure, last }) {
  const lead = firstBut(before(figure, 3), "about", "more");
  const words = is(lead, "by")
    ? [...clauseBefore(lead, 6), ...clauseAfter(last, 3)]
    : is(last.next?.next, "to", "from", "number") ||
        is(last.next, "insteadOf") ||
        figure.tags.number > 15
      ? []
      : [last.next].filter((word) => is(word, "higher", "lower"));
  const cue = words.find((word) => is(word, "grown", "shrunk"));
  return cue ? (is(cue, "grown") ? 1 : -1) : 0;
}

/** Where one word means both "more" and "plus", what follows it tells which. */
const isMore = (token) =>
  is(token, "more") &&
  !(is(token, "plus") && is(token.next, "number", "dayWord", "one", "our", "self", "leader"));

/** 1 for "2 more signed up", -1 for "3 have dropped out", 0 for a plain count. */
export function changeOf(count) {
  const { first, figure, last, isRange, kind, size } = count;
  if (isRange || kind === "room" || is(figure.previous, "to", "leaves")) return 0;
  const earlier = until(before(first, 3), "number", "comma", "and");
  const later = predicateOf(count);
  const direction = directionOf(count);
  if (direction) return direction;
  if (is(first, "weAre", "countLabel") && !is(first, "groupOf")) {
    return is(last.next, "dropOut") ? -1 : isMore(last.next) ? 1 : 0;
  }
  const noun = firstBut(after(last, 2), "more", "dropOut");
  const countsPeople =
    isNamed(count) || (kind === "bare" && !is(noun, "unknown", "interest", "event", "spare"));
  const own = until(later, "and");
  const isAge = (word) => is(word.next, "of") && is(word.next.next, "number");
  if (
    (size < 10 ? later : own).some(
      (word) =>
        is(word, "dropOut") && !isAge(word) && !(is(word, "everyday") && is(word.next, "unknown")),
    ) ||
    anyIs(earlier.slice(0, 2), "lose")
  )
    return -1;
  const isAdded =
    anyIs(
      earlier.slice(0, 2),
      "more",
      "adds",
      ...(size < 10 && is(figure, "number") ? ["add"] : []),
    ) && !anyIs(earlier, "plus");
  const hasJoined =
    anyIs([...own, ...earlier], "joined") &&
    (size < 10 || (first.sentence.isReply && !first.corrects));
  const wasLeftOut = holds(first.clause, "uncounted") && isNamed(count) && size < 10;
  const saysMore =
    (is(first, "more") || later.slice(0, 3).some(isMore)) && (countsPeople || size > 1);
  // "10 of them are bringing a spouse" adds as many again.
  const bringOne =
    (anyIs([last.next, first.previous], "including") || kind === "bare") && anyIs(own, "bringsOne");
  return bringOne || saysMore || (countsPeople && isAdded) || hasJoined || wasLeftOut ? 1 : 0;
}

/** The people of whom a cue speaks, when they are named one by one. */
function personsMeantBy(cue) {
  const starts = is(cue, "adds", "uncounted")
    ? [cue.next]
    : [...clauseBefore(cue, 12).toReversed().slice(0, 4), cue.sentence.tokens[0]];
  const lists = starts.map((start) => personsFrom(start));
  return lists.find((persons) => persons.some(({ isBareName }) => !isBareName)) ?? [];
}

/** "I'll be travelling with them", "our tour leader comes along", "my brother has pulled out". */
export function personsChanging(sentences, isReply) {
  const cues = [
    "writerJoins",
    "alsoComing",
    "plus",
    ...(isReply ? ["joined", "dropOut", "adds", "uncounted"] : []),
  ];
  const changes = sentences
    .filter((sentence) => !holds(sentence, "maybe", "including", "included"))
    .flatMap((sentence) => {
      const found = tokensWith(sentence, ...cues)
        .filter((cue) => !cue.aside && !is(cue, "everyday") && !holds(cue.clause, "someone", "or"))
        .map((cue) => {
          if (is(cue, "writerJoins")) {
            const others = [
              ...(is(cue.previous, "and") ? personsBefore(cue.previous) : []),
              ...(is(cue.next, "and") ? personsAfter([cue.next]) : []),
            ];
            return { first: cue, last: cue, size: 1 + headsOf(others), isWriter: true };
          }
          const opens = before(cue, 4).length < (is(cue, "plus") ? 1 : 4);
          const listed = is(cue, "plus", "alsoComing") && opens ? personsFrom(cue.next) : [];
          const persons = listed.length > 0 || is(cue, "plus") ? listed : personsMeantBy(cue);
          const isSure =
            persons.some(({ isBareName }) => !isBareName) && !holds(cue.clause, "number");
          const isDenied = anyIs(clauseBefore(cue, 3), "not", "cannot");
          if (!isSure || (isDenied && !isReply)) return null;
          const [{ first }, { last }] = [persons[0], persons.at(-1)];
          const change = is(cue, "dropOut") || isDenied ? -1 : 1;
          return { first, last, size: headsOf(persons), change, isWriter: is(first, "self") };
        });
      return found.find(Boolean) ?? [];
    });
  const writer = changes.find(({ isWriter }) => isWriter);
  return changes.filter((change) => !change.isWriter || change === writer);
}

/** Where the group is "28 students and 3 staff", a reply may recount one sort, or leave it at home. */
export function recounts(known, parties, sentences) {
  const parts = known.counts?.length > 1 ? known.counts : [];
  const partFor = (noun) =>
    parts.find((part) => part.noun && part.kind !== "people" && part.noun.key === noun?.key);
  const recounted = parties.flatMap((party) => {
    const part =
      !party.change &&
      !party.isFinal &&
      party.counts.length === 1 &&
      partFor(party.noun ?? clauseBefore(party.first, 4).find(partFor));
    const isNew =
      part &&
      (holds(party.first.sentence, "correction", "change", "insteadOf") ||
        party.size > part.size * 0.7);
    return isNew && !describesPart(party)
      ? [amend(party, { size: party.size - part.size, change: 1 })]
      : [];
  });
  const leftAtHome = tokensWith(sentences, "member", "child", "leader").flatMap((noun) => {
    const isDropped =
      anyIs(clauseAfter(noun, 3), "dropped", "dropOut") &&
      !holds(noun.clause, "number", "someone", "one");
    return isDropped && partFor(noun)
      ? [{ first: noun, last: noun.clause.tokens.at(-1), size: partFor(noun).size, change: -1 }]
      : [];
  });
  return [...recounted, ...leftAtHome];
}

const isAboutGroup = (clause) =>
  holds(clause, ...PEOPLE, "countLabel", "groupOf") && !holds(clause, ...OTHER_FIELDS);

/** The token in "the group has doubled", whose `scaled` is the new size in percent. */
export const findScaling = (sentences) =>
  tokensWith(sentences, "scaled").find(
    ({ clause }) => isAboutGroup(clause) && !holds(clause, "maybe", "about"),
  );

/** Whether a sentence says that the number of travellers has changed, or is no longer known. */
export function revisesPax(sentence) {
  if (holds(sentence, "paxOpen")) return true;
  return tokensWith(
    sentence,
    "dropOut",
    "joined",
    "grown",
    "shrunk",
    "uncounted",
    "change",
    "undecided",
  ).some((cue) => {
    const { clause, aside } = cue;
    if (aside || holds(clause, "maybe", "same", "unchanged", ...OTHER_FIELDS)) return false;
    if (is(cue, "dropOut", "joined")) {
      return is(cue, "dropped", "shorten", "add", "everyday")
        ? isAboutGroup(clause)
        : !holds(clause, "paperwork", "organisation") && !holds(sentence, "datesWord", "month");
    }
    return (
      holds(clause, "sizeWord", "groupOf") &&
      !holds(clause, "not", "paperwork") &&
      !is(cue, "higher", "lower", "later")
    );
  });
}
