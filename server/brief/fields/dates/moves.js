// What a length does to known dates: "pushed back a week", "an extra night at the start".
import { anyIs, clauseAfter, clauseBefore, holds, is, until } from "../../text/nearby.js";

/** The "back" of "pushed back" is no journey home. */
const isLeaving = (token, around) =>
  is(token, "goHome", "depart") &&
  !is(token, "outbound") &&
  !(is(token, "backwards") && anyIs(around, "later", "change"));

/** The words that a token shares one statement with. */
export const statementAround = (token) => [
  ...until(clauseBefore(token, 9), "and"),
  token,
  ...until(clauseAfter(token, 7), "and"),
];

function directionIn(around) {
  if (anyIs(around, "earlier")) return -1;
  const goesBack = anyIs(around, "backwards") && anyIs(around, "change");
  return goesBack || anyIs(around, "later") ? 1 : 0;
}

/** `{ start, end }`, the days by which each moves, or null when the words move nothing. */
export function moveAt(first, days) {
  if (holds(first.clause, "paperwork", "maybe", "apology")) return null;
  const around = statementAround(first);
  const sign = directionIn(around);
  const isNewLength = is(first.previous, "to");
  const shortens = anyIs(around, "shorten", "drop", "lose") && !sign;
  const lengthens =
    around.some((word) => is(word, "extend", "more", "adds") && !is(word.next, "place")) && !sign;
  if (isNewLength) return null;
  if (shortens || lengthens) {
    const added = shortens ? -days : days;
    return anyIs(around, "atStart") ? { start: -added, end: 0 } : { start: 0, end: added };
  }
  // German ends the clause with the half of the verb that tells arriving from leaving.
  const particle = around.at(-1);
  if (sign && is(particle, "departParticle") && days < 7) return { start: 0, end: sign * days };
  const arrives = anyIs(around, "arrive") || is(particle, "arriveParticle");
  // In Spanish one word means both "earlier" and "before".
  const shift = (sign || (arrives && anyIs(around, "atStart") ? -1 : 0)) * days;
  if (!shift) return null;
  const leaving = around.find((token) => isLeaving(token, around));
  // A group that "departs a week later" sets out later, and does not stay a week more.
  if (leaving && !arrives && (is(leaving, "goHome") || days < 7)) return { start: 0, end: shift };
  const onlyArrives = arrives && !leaving && days < 7 && !anyIs(around, "everyone");
  return { start: shift, end: onlyArrives ? 0 : shift };
}

export const moveOf = ({ first, count, nights, inDays }) => moveAt(first, inDays ? count : nights);
