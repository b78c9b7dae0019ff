// A head count is kept only if it accounts for the other figures and people around it.
import { MAX_PAX, MIN_PAX } from "../../../../core/limits.js";
import { anyIs, before, between, clauseAfter, holds, is, tokensWith } from "../../text/nearby.js";
import { revisesPax } from "./changes.js";
import { isNamed } from "./headCounts.js";
import { describesBody, describesPart, isOwnedBody } from "./links.js";
import { isAskedFor, isBackground, isPartOf } from "./main.js";

const isExplained = (party) =>
  party.isFormer ||
  isBackground(party) ||
  party.kind === "room" ||
  holds(party.first.sentence, "including", "included") ||
  holds(party.first.clause, "maybe");

/** A figure that could as well be the group's size. */
function isRival(party, main) {
  const { first, last, size, kind, strength } = party;
  // "10 of them" is never the whole group when a larger figure came before it.
  if (
    is(main.last.next, "including") &&
    is(main.last.next, "ofUs") &&
    size > main.size &&
    !describesBody(party)
  )
    return true;
  if (size > 9 && size < main.size && kind !== "bare" && isOwnedBody(main) && !describesPart(party))
    return true;
  if (size < 10 || size < main.size / 3 || size > main.size * 4) return false;
  if (size > main.size ? describesBody(party) : describesPart(party)) return false;
  if (holds(first.clause, "pastTense") && !holds(main.first.clause, "pastTense")) return false;
  // "21 booked, but quote for 24", "at least 20 and at most 26".
  const leadsUp =
    size < main.size &&
    first.start < main.first.start &&
    anyIs([main.first, ...before(main.first, 3)], "expects", "atMost", "but");
  if (
    leadsUp ||
    anyIs([first.previous, last.next], "atLeast") ||
    (isAskedFor(main) &&
      first.sentence !== main.first.sentence &&
      !isAskedFor(party) &&
      size > main.size * 0.7) ||
    is(last.next, "not")
  )
    return false;
  if (strength > 1 && kind !== "unsure") return !is(last.next, "of");
  if (
    is(first.previous, "between", "ageGroup", "eldest") ||
    (party.isRange && is(first.previous, "from")) ||
    is(last.next, "one", "per")
  )
    return false;
  const isOfGroup =
    first.sentence.tokens.length < 7 ||
    holds(first.clause, "us", "ofUs", "people", "member", "expects", "sold", "correction");
  const isNear =
    first.sentence === main.first.sentence ||
    (first.sentence === main.first.sentence.next && isOfGroup);
  const isOfThings = holds(
    first.clause,
    "money",
    "thing",
    "age",
    "perHead",
    "occasion",
    "reference",
  );
  return (
    kind === "bare" &&
    !isOfThings &&
    (isNear || is(first.previous, "everyone")) &&
    !is(last.next, "of")
  );
}

/** A few people beside the main count, of whom nothing says whether it has them. */
function mayBeOnTop(party, main) {
  const { first, kind } = party;
  if (first.sentence.paragraph !== main.first.sentence.paragraph || !is(party.figure, "number"))
    return false;
  if (!isNamed(party)) {
    const isListed = is(first.previous, "and", "plus") && between(main.last, first, 6);
    if (kind === "unsure") return isListed?.length === 1 && !party.last.next;
    return (
      kind === "bare" &&
      isListed &&
      (is(first.next, "unknown", "from") ||
        (holds(first.clause, "member", "leader") && is(first.next, "at")))
    );
  }
  const isCompanion = kind === "leader" || kind === "child";
  // "34 pupils. Staff: 4."
  if (main.kind === "member" && kind === "member" && first.sentence.tokens.length < 4) return true;
  const followsMain = first.sentence === main.first.sentence && first.start > main.first.start;
  if (isCompanion && followsMain && !is(first.previous, "dayWord")) return true;
  return (
    holds(first.sentence, "alsoComing", "adds", "plus", ...(isCompanion ? ["add", "room"] : [])) &&
    (isCompanion || !describesPart(party))
  );
}

/** Words beside the count that bring more people, when nobody was added for them. */
function hasUnreadCompanions(main, extras) {
  if (main.hasPersons && main.factor && holds(main.first.sentence, "each")) return true;
  const hasCompanions = extras.length > 0 || main.hasPersons || main.counts.length > 1;
  const isDoubled =
    main.hasPersons ||
    main.counts[1]?.size === main.counts[0].size ||
    extras.some(({ change }) => change);
  const { sentence } = main.first;
  return tokensWith(
    [sentence, sentence.next ?? sentence],
    "bringsOne",
    "plus",
    "onTop",
    "theRest",
  ).some((cue) => {
    if (
      cue.aside ||
      holds(
        cue.sentence,
        "included",
        "not",
        ...(is(cue, "bringsOne") ? [] : ["including", "someone"]),
      )
    )
      return false;
    if (is(cue, "bringsOne") ? isDoubled : hasCompanions || is(cue.next, "number")) return false;
    if (is(cue, "theRest")) return main.kind === "room" && holds(cue.clause, "room");
    if (is(cue.previous, "dayWord")) return false;
    const named = is(cue, "plus") ? clauseAfter(cue, 3) : cue.clause.tokens;
    return (
      is(cue, "bringsOne") ||
      named.some((word) => is(word, "leader", "member", "child", "spouse") && !is(word, "hired"))
    );
  });
}

/** A count too small for a group is more likely a piece of one, if there is any sign of the rest. */
const isFragment = (main, parties) =>
  anyIs(before(main.first, 2), "alsoComing", "plus", "and") ||
  main.counts.every(({ kind }) => ["leader", "child", "room"].includes(kind)) ||
  parties.some(
    (party) =>
      party !== main &&
      (party.size >= MIN_PAX || (party.size > 2 && party.first.sentence === main.first.sentence)),
  );

/** Whether `value`, made of the `main` party and the `extras`, leaves something unexplained. */
export function isInDoubt({ value, main, extras, parties, sentences }, known) {
  const unused = parties.filter(
    (party) =>
      party !== main && !extras.includes(party) && party.size !== value && !isExplained(party),
  );
  if (!main) {
    const mayReplace = (party) =>
      !party.change &&
      party.size !== known.value &&
      party.size > known.value * 0.6 &&
      party.size < known.value * 1.6 &&
      (party.kind !== "unsure" || party.last === party.first) &&
      !isPartOf(known, party);
    const isUnread = (sentence) =>
      revisesPax(sentence) &&
      !extras.some(({ first }) => first.sentence.paragraph === sentence.paragraph);
    return unused.some(mayReplace) || sentences.some(isUnread);
  }
  if (main.isFinal && !describesBody(main)) return false;
  if (value < MIN_PAX && isFragment(main, parties)) return true;
  if (value > MAX_PAX && isBackground(main) && holds(main.first.sentence, "organisation"))
    return true;
  const isCorrected = (party) =>
    main.first.corrects && parties.indexOf(party) < parties.indexOf(main);
  return (
    unused.some(
      (party) =>
        !party.change &&
        party.size !== main.size &&
        !isCorrected(party) &&
        (isRival(party, main) || mayBeOnTop(party, main)),
    ) || hasUnreadCompanions(main, extras)
  );
}
