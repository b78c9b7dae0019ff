// What the stages that choose among dates compare them by.
import { nightsBetween } from "../../../../core/days.js";
import { holds } from "../../text/nearby.js";

export const lastDay = ({ start, end }) => end ?? start;
export const daysApart = (one, other) => Math.abs(nightsBetween(one, other));
export const isCorrection = ({ first }) => first.corrects;
export const earliestOf = (list) => list.reduce((a, b) => (b.start < a.start ? b : a), list[0]);
export const latestOf = (list) => list.reduce((a, b) => (lastDay(b) > lastDay(a) ? b : a), list[0]);

/** How much of what surrounds a date is about a group's trip. */
export const tripWeight = ({ first: { clause, sentence } }) =>
  [
    holds(clause, "place"),
    holds(clause, "tripWord", "arrive") && !holds(clause, "paperwork", "occasion"),
    holds(sentence, "place"),
    holds(clause, "ourPart"),
    holds(sentence, "people", "member", "ofUs", "groupOf"),
  ].filter(Boolean).length;
