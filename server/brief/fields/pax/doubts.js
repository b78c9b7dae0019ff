// A head count is kept only if it accounts for the other figures and people around it.
import { MAX_PAX, MIN_PAX } from "../../../../core/limits.js";
import {
  after,
  anyIs,
  before,
  between,
  clauseAfter,
  firstBut,
  holds,
  is,
  tokensWith,
} from "../../text/nearby.js";

import { isNamed } from "./headCounts.js";
import { describesBody, describesPart, isOwnedBody } from "./links.js";
import { isAskedFor, isBackground, isPartOf } from "./main.js";
import { revisesPax } from "./replies.js";

const OF_GROUP = ["us", "ofUs", "people", "member", "expects", "sold", "correction"];
const OF_THINGS = ["money", "thing", "age", "perHead", "occasion", "reference"];
const COMPANIONS = ["leader", "member", "child", "spouse"];

const isExplained = (party) =>
  party.isFormer ||
  party.kind === "room" ||
  isBackground(party) ||
  holds(party.first.clause, "wasOnce") ||
  holds(party.first.sentence, "including", "included") ||
  anyIs([party.first.previous, party.last.next], "atLeast") ||
  holds(party.first.clause, "maybe");

/** An age, a price or a rate: "between 40 and 65", "the eldest 88", "60 a day". */
const isMeasure = ({ first, last, isRange }) =>
  holds(first.clause, ...OF_THINGS) ||
  is(first.sentence.tokens[0], "roomWord") ||
  is(first.previous, "between", "ageGroup", "eldest") ||
  (isRange && is(first.previous, "from")) ||
  is(last.next, "one", "per", "of");

/** "21 booked, but quote for 24", "at least 20 and at most 26". */
function leadsUpTo(main, party) {
  const { first, last, size } = party;
  if (is(last.next, "not")) return true;
  if (first.sentence !== main.first.sentence && isAskedFor(main) && !isAskedFor(party))
    return size > main.size * 0.7;
  const cues = [main.first, ...before(main.first, 3)];
  return (
    size < main.size && first.start < main.first.start && anyIs(cues, "expects", "atMost", "but")
  );
}

/** A figure that could as well be the group's size. */
function isRival(party, main) {
  const { first, last, size, kind, strength } = party;
  if (size < MIN_PAX) return false;
  if (size > main.size ? describesBody(party) : describesPart(party)) return false;
  // Neither "our club has 140" nor "10 of them" is the group when there is another figure.
  if (
    size > main.size
      ? is(main.last.next, "someone") && is(main.last.next, "including")
      : isOwnedBody(main) && kind !== "bare"
  )
    return true;
  if (size < main.size / 3 || size > main.size * 4 || leadsUpTo(main, party)) return false;
  if (strength > 1 && kind !== "unsure") return !is(last.next, "of");
  if (kind !== "bare" || isMeasure(party)) return false;
  const isOfGroup =
    (first.sentence.tokens.length < 7 && !is(last.next, "unknown")) ||
    holds(first.clause, ...OF_GROUP);
  const { sentence } = main.first;
  return first.sentence === sentence || (first.sentence === sentence.next && isOfGroup);
}

/** A few people beside the main count, of whom nothing says whether it has them. */
function mayBeOnTop(party, main) {
  const { first, last, kind } = party;
  const { sentence } = main.first;
  if (first.sentence.paragraph !== sentence.paragraph || !is(party.figure, "number")) return false;
  const isCompanion = kind === "leader" || kind === "child";
  const gap = between(main.last, first);
  if (isCompanion && gap && !is(first.previous, "dayWord")) return true;
  if (isCompanion && holds(first.sentence, "add", "room", "alsoComing")) return true;
  if (describesPart(party) || (party.size === 1 && is(party.figure.next, "of"))) return false;
  const isListed =
    gap &&
    anyIs(gap.slice(-5), "and", "plus") &&
    !anyIs(gap, "place", "month", "star", "open", "wish");
  if (!isNamed(party))
    return isListed && party.size > 1 && !isMeasure(party) && !anyIs(after(last, 3), "place");
  const isBeside =
    first.sentence === sentence.next &&
    first.placeInClause === 0 &&
    main.kind === "member" &&
    (first.sentence.tokens.length < 4 || holds(first.clause, "ofUs", "add"));
  return (
    isListed ||
    (isBeside && !anyIs(after(first, 2), "dayWord") && party.noun?.key !== main.noun?.key) ||
    holds(first.sentence, "alsoComing", "adds", "plus")
  );
}

/** "Each with a guest" or "with partners", when the count was not doubled for them. */
function hasUnreadGuests(main, extras, near) {
  const [own, second] = main.counts;
  if (main.size >= own.size * 2 || extras.some(({ change }) => change)) return false;
  if (main.factor && main.hasPersons) return holds(main.first.sentence, "each");
  return tokensWith(near, "bringsOne", "spouses", "each").some((cue) => {
    const { clause, sentence } = cue;
    if (
      cue.aside ||
      holds(sentence, "included") ||
      holds(clause, "not", "room", "roomWord", "money")
    )
      return false;
    if (is(cue, "bringsOne")) return true;
    if (is(cue, "each"))
      return (
        !main.factor &&
        sentence === main.first.sentence &&
        anyIs(clauseAfter(cue, 4), "alsoComing", "spouses", "spouse", "child", "relative")
      );
    return !second && is(cue.previous, "alsoComing", "with") && !holds(sentence, "including");
  });
}

/** "Plus teachers", "my parents and 24 others", when nobody was added for them. */
function hasUnreadCompanions(main, extras, near) {
  if (extras.length > 0 || main.hasPersons || main.counts.length > 1) return false;
  const [link, ...earlier] = before(main.first, 3);
  const listed = firstBut(earlier, "comma");
  if (is(link, "plus", "and") && is(main.first, "number") && is(listed, ...COMPANIONS)) return true;
  return tokensWith(near, "plus", "onTop", "theRest").some((cue) => {
    if (cue.aside || holds(cue.sentence, "including", "included", "not", "someone")) return false;
    if (is(cue, "theRest")) return main.kind === "room" && holds(cue.clause, "room");
    if (is(cue.previous, "dayWord") || is(cue.next, "number")) return false;
    const named = is(cue, "plus") ? clauseAfter(cue, 3) : cue.clause.tokens;
    return named.some((word) => is(word, ...COMPANIONS) && !is(word, "hired"));
  });
}

const isOfTrip = (sentence) =>
  sentence.tokens.length < 7 || holds(sentence, "place", "month", "star");

/** A count too small for a group is more likely a piece of one, if there is any sign of the rest. */
const isFragment = (main, parties) =>
  (main.size < 5 && !main.announced && !isOfTrip(main.first.sentence)) ||
  anyIs(before(main.first, 2), "alsoComing", "plus", "and") ||
  main.counts.every(({ kind }) => ["leader", "child", "room"].includes(kind)) ||
  parties.some(
    ({ size, first }) =>
      first !== main.first && size >= (first.sentence === main.first.sentence ? 3 : MIN_PAX),
  );

/** "80 parents will be briefed but are not travelling". */
const staysBehind = ({ last }) =>
  after(last).some(
    (word) =>
      is(word, "dropOut") &&
      is(firstBut(before(word, 3), "linkVerb"), "but") &&
      between(last, word).every((token) => token.inDate || !is(token, "number", "comma", "and")),
  );

/** A reply gives a figure near the known one, or tells of a change that was not worked out. */
function isRevisedUnread({ extras, sentences }, unused, known) {
  const mayReplace = (party) =>
    party.size !== known.value &&
    party.size > known.value * 0.6 &&
    party.size < known.value * 1.6 &&
    (party.kind !== "unsure" || party.last === party.first) &&
    !(party.kind === "bare" && isMeasure(party)) &&
    !isPartOf(known, party);
  const isUnread = (sentence) =>
    revisesPax(sentence) &&
    !extras.some(({ first }) => first.sentence.paragraph === sentence.paragraph);
  return unused.some(mayReplace) || sentences.some(isUnread);
}

/** Whether `value`, made of the `main` party and the `extras`, leaves something unexplained. */
export function isInDoubt(reading, known) {
  const { value, main, extras, parties } = reading;
  const unused = parties.filter(
    (party) =>
      !party.change &&
      party !== main &&
      !extras.includes(party) &&
      party.size !== value &&
      !isExplained(party),
  );
  if (!main) return isRevisedUnread(reading, unused, known);
  if (main.isFinal && !describesBody(main)) return false;
  if (staysBehind(main) || (value < MIN_PAX && isFragment(main, parties))) return true;
  const isBody = describesBody(main) || anyIs(before(main.first), "organisation");
  if (value > MAX_PAX && isBackground(main) && isBody) return true;
  const isCorrected = (party) =>
    main.first.corrects && parties.indexOf(party) < parties.indexOf(main);
  const others = unused.filter((party) => party.size !== main.size && !isCorrected(party));
  const near = [main.first.sentence, main.first.sentence.next].filter(Boolean);
  return (
    others.some((party) => isRival(party, main) || mayBeOnTop(party, main)) ||
    hasUnreadGuests(main, extras, near) ||
    hasUnreadCompanions(main, extras, near)
  );
}
