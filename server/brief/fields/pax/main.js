// Picks, among a message's parties, the one that is the group.
import { MAX_PAX } from "../../../../core/limits.js";
import { amend } from "../../records.js";
import { anyIs, before, clauseBefore, holds, is, isName, until } from "../../text/nearby.js";
import { describesBody, isFewOfMany, isOwnedBody, narrows } from "./links.js";

const OF_TRIP = ["place", "month", "pair", "numericDate", "tripWord", "ofUs", "only", "present"];
const OF_GROUP = [
  "us",
  "self",
  "ofUs",
  "sold",
  "groupOf",
  "member",
  "leader",
  "people",
  "tripWord",
];
const OF_OTHER_THINGS = [
  "relative",
  "occasion",
  "age",
  "money",
  "perHead",
  "thing",
  "hotel",
  "roomWord",
  "company",
];
const ACTIVITIES = ["interest", "event", "diet", "mobility", "dayTrip", "room", "flight"];

/** A whole body gives way to a much smaller party that is said to travel. */
const isWholeBody = (party, parties) =>
  describesBody(party) &&
  parties.some(({ size, announced, kind, first, change }) => {
    if (size < 10 || size >= party.size * 0.6 || change) return false;
    const isOwned = isOwnedBody(party);
    return (
      announced ||
      kind === "people" ||
      (isOwned && (kind === "member" || holds(first.sentence, ...OF_TRIP)))
    );
  });

/** "The gala will be for 80 people" may count guests who do not travel. */
const isAtEvent = ({ first }) =>
  is(first.previous, "forWhom") && clauseBefore(first).some(({ tags }) => tags.event === "gala");

/** In a reply, "12 of them want golf" and "2 guests need a cot" are about part of the group. */
export function isPartOf(known, { size, isFinal, first, last, travels }) {
  if (isFinal || size >= known.value) return false;
  if (size < known.value / 3) return true;
  if (holds(first.clause, "correction", "change", "weAre", "sizeWord", "leaves")) return false;
  return (is(last.next, "including") && !travels) || holds(first.clause, ...ACTIVITIES);
}

function couldBeGroup({ strength, size, first, kind }, isReply) {
  if (strength > 1 && kind !== "unsure") return !is(first, "one") || size > 5;
  const isAnswer =
    (first.sentence.tokens.length < 5 ||
      (first.clause.tokens.length < 4 && is(first.previous, "us"))) &&
    size > 9;
  const restated = isReply && (isAnswer || anyIs(clauseBefore(first, 6), "correction", "change"));
  return size > 5 && (strength > 0 || restated || first.corrects);
}

/** "We started with 25 and two have dropped out" counts from the old figure. */
const changedFigure = (parties) =>
  parties.find(({ change, size, strength, first }, index) => {
    const next = parties[index + 1];
    const isPeople = strength > 0 || first.sentence === next?.first.sentence;
    return !change && size > 9 && next?.change && isPeople;
  });

/** With no count of people, one figure that counts nothing else, said of the travellers, is theirs. */
function onlyFigureLeft(parties) {
  const loose = parties.filter(
    ({ size, isFormer, change, kind }) => size > 9 && !isFormer && !change && kind === "bare",
  );
  if (loose.length !== 1) return undefined;
  const { clause, sentence, previous, next } = loose[0].first;
  const isOfOther =
    holds(clause, ...OF_OTHER_THINGS) ||
    is(previous, "ageGroup") ||
    isName(previous) ||
    isName(next);
  return holds(sentence, ...OF_GROUP) && !isOfOther ? loose[0] : undefined;
}

/** A count that a later one narrows down becomes a former one, and lends it its standing. */
export function withNarrowing(parties) {
  const narrowed = [...parties];
  parties.slice(1).forEach((party, index) => {
    const wider = narrowed[index];
    const isNear = [wider.first.sentence, wider.first.sentence.next].includes(party.first.sentence);
    if (
      !isNear ||
      party.change ||
      wider.change ||
      (wider.isFinal && !describesBody(wider)) ||
      !narrows(wider, party)
    )
      return;
    narrowed[index] = amend(wider, { isFormer: true });
    narrowed[index + 1] = amend(party, { strength: 3, kind: party.noun ? party.kind : "member" });
  });
  return narrowed;
}

/** A count from the letter's background: an earlier trip, the usual turnout or the whole firm. */
export function isBackground(party) {
  const { first, last, size, announced } = party;
  // Nothing shows that "400 jokes in the group chat" are people.
  const isSure = announced && !(is(last, "unknown") && is(first, "number"));
  const story = until(before(first), "present", "correction", "contrast", "presentTense");
  return (
    isAtEvent(party) ||
    holds(first.clause, "habit") ||
    (anyIs(story, "pastTense") && is(first.previous, "open")) ||
    (size > MAX_PAX && !isSure && !holds(first.sentence, "place", "month"))
  );
}

/** "Please calculate with 28" settles what other figures leave open. */
export const isAskedFor = ({ first, isFinal }) =>
  isFinal || anyIs([first, ...clauseBefore(first, 3)], "expects");

const rank = (party) =>
  party.size > 7 && !isBackground(party) ? party.strength + (party.isFinal ? 1 : 0) : 0;

/** The surest party, and of equals the largest, since the others are usually parts of it. */
export function pickMain(parties, known) {
  const usable = parties.filter(
    (party) =>
      !party.change &&
      !party.isFormer &&
      couldBeGroup(party, Boolean(known)) &&
      !isFewOfMany(party) &&
      !isWholeBody(party, parties) &&
      !(known && isPartOf(known, party)),
  );
  if (usable.length === 0)
    return known ? undefined : (changedFigure(parties) ?? onlyFigureLeft(parties));

  const [best] = usable.toSorted((a, b) => rank(b) - rank(a) || b.size - a.size);
  const corrected = usable.findLast(
    ({ first, size, strength }) =>
      first.corrects &&
      size > best.size / 2 &&
      (strength > 2 || anyIs(before(first, 3), "correction", "no")),
  );
  return corrected ?? best;
}
