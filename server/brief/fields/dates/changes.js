// A reply with no date of its own may still move, stretch or withdraw the known ones.
import { addDays, nightsBetween } from "../../../../core/days.js";
import { amend } from "../../records.js";
import { anyIs, holds, is, quote, tokensWith } from "../../text/nearby.js";
import { dayFrom, isTourLength, monthsLater } from "./calendar.js";
import { moveAt, moveOf, statementAround } from "./moves.js";
import { isOfFewPeople, isOfOnePerson } from "./roles.js";

const REVISING = [
  "change",
  "drop",
  "dropped",
  "cannot",
  "later",
  "earlier",
  "extend",
  "shorten",
  "undecided",
];

/** "Departure as before", "still leaving on the same day". */
function keeps(sentences, ...tags) {
  return tokensWith(sentences, "unchanged", "same", "sameDay").some((token) => {
    const around = statementAround(token);
    return anyIs(around, ...tags) && !anyIs(around, "hotel", "place", "flight");
  });
}

export const keepsEnd = (sentences) =>
  sentences.some((sentence) => holds(sentence, "sameEnd")) || keeps(sentences, "goHome", "depart");

/** Each is `{ start, end, words }`, with the days by which the two dates move. */
function findMoves({ sentences, durations }, known) {
  const counted = durations.map((length) => [moveOf(length), length.first, length.last]);
  const named = tokensWith(sentences, "nextWeek", "weekBefore", "endNight", "months").map(
    (token) => {
      if (token.aside || holds(token.clause, "paperwork")) return [];
      if (is(token, "endNight"))
        return [
          holds(token.clause, "drop", "shorten") &&
            !holds(token.clause, "event") &&
            moveAt(token, 1),
          token,
        ];
      if (is(token, "nextWeek", "weekBefore")) {
        const days = is(token, "nextWeek") ? 7 : -7;
        return [
          holds(token.sentence, "change", "same", "instead", "later", "earlier", "tripWord") && {
            start: days,
            end: days,
          },
          token,
        ];
      }
      const count = token.previous;
      const months = is(count, "number", "one") && moveAt(count, count.tags.number ?? 1)?.start;
      const start = months && monthsLater(known.start, months);
      const days = start && nightsBetween(known.start, start);
      return [start && { start: days, end: days }, count, token];
    },
  );
  return [...counted, ...named]
    .filter(
      ([move, first]) =>
        move &&
        !isOfFewPeople(first) &&
        !isOfOnePerson({ first }) &&
        !(move.start && is(first.previous, "place")),
    )
    .map(([move, first, last]) => amend(move, { words: quote(first, last) }));
}

function moved(known, moves, sentences) {
  // "Pushed back a week, so seven days later" is one move, told twice.
  const distinct = [...new Map(moves.map((move) => [`${move.start} ${move.end}`, move])).values()];
  const total = (edge) => distinct.reduce((days, move) => days + move[edge], 0);
  const shift = keeps(sentences, "lengthWord", "night") && (total("start") || total("end"));
  const endDays = shift || (keepsEnd(sentences) ? 0 : total("end"));
  const start = addDays(known.start, shift || total("start"));
  const end = known.end && addDays(known.end, endDays);
  const evidence = [...known.evidence, ...distinct.map(({ words }) => words)].slice(-5);
  return amend(known, { start, end: isTourLength(start, end) ? end : null, evidence });
}

/** "Scrap those dates", "March no longer works", "we have to move the dates". */
const withdrawsDates = (clause) =>
  !holds(clause, "same", "unchanged", "place", "maybe", "people", "star") &&
  !clause.tokens.at(-1).aside &&
  (holds(clause, "postponed", "datesOpen") ||
    (holds(clause, "journey") &&
      holds(clause, "later", "earlier", "moved") &&
      !holds(clause, "hotel", "not", "paperwork", "arrive")) ||
    (holds(clause, "datesWord", "month") &&
      (holds(clause, "drop", "dropped", "cannot", "dropOut") ||
        (holds(clause, ...REVISING) && !holds(clause, "not", "paperwork")))));

/** "They now want to travel in October", "it will be the autumn instead". */
const namesNewTime = ({ clause }) =>
  holds(
    clause,
    "change",
    "later",
    "earlier",
    "instead",
    "correction",
    "tripWord",
    "choose",
    "same",
  ) && !holds(clause, "paperwork", "maybe");

/** The known start, in the month or the year that the reply names. */
function startAgain(known, { monthToken, monthStart, earliest }) {
  const [, month, day] = known.start.split("-").map(Number);
  return monthToken
    ? dayFrom({ day }, monthStart)
    : known.start < earliest
      ? dayFrom({ month, day }, earliest)
      : known.start;
}

/** The known dates after a reply that gives none. Null when it revises them in unread words. */
export function reviseDates(known, message, setting, length) {
  const { sentences } = message;
  const moves = findMoves(message, known);
  const fitsWithin =
    moves.every(({ start }) => start === 0) &&
    keeps(sentences, "datesWord") &&
    !keeps(sentences, "arrive");
  if (moves.length > 0 && !fitsWithin) return moved(known, moves, sentences);

  const named = setting.monthToken ?? setting.yearToken;
  const start = named && startAgain(known, setting);
  if (start && start !== known.start) {
    const days = nightsBetween(known.start, start);
    if (keeps(sentences, "datesWord", "day") && holds(named.sentence, "same"))
      return moved(known, [{ start: days, end: days, words: quote(named) }], []);
    if (namesNewTime(named)) return null;
  }
  const isWithdrawn =
    sentences.some(({ clauses }) => clauses.some(withdrawsDates)) ||
    tokensWith(sentences, "period").some((token) => !token.aside && namesNewTime(token));
  if (isWithdrawn && !keeps(sentences, "datesWord")) return null;
  if (length && !(known.end && length.isSum) && restatesLength(length, known)) {
    const evidence = [...known.evidence.slice(-4), ...length.evidence];
    return amend(known, { end: addDays(known.start, length.nights), evidence });
  }
  return sentences.some(changesLength) ? amend(known, { end: null }) : known;
}

/** "Make it ten nights" is the trip's length, and "it has been ten days" is not. */
const restatesLength = ({ sentence }, known) =>
  !known.end ||
  sentence.tokens.length < 7 ||
  holds(
    sentence,
    "night",
    "tripWord",
    "correction",
    "change",
    "instead",
    "only",
    "extend",
    "shorten",
    "lengthWord",
  );

/** "They want to stay a bit longer". */
const changesLength = ({ clauses }) =>
  clauses.some(
    (clause) =>
      holds(clause, "goHome") &&
      holds(clause, "flight", "datesWord") &&
      holds(clause, "change", "later", "earlier") &&
      !holds(clause, "maybe", "not", "unchanged", "time"),
  ) ||
  clauses.some(
    (clause) =>
      holds(clause, "extend", "shorten") &&
      holds(clause, "tripWord", "night", "day") &&
      !holds(
        clause,
        "maybe",
        "not",
        "paperwork",
        "people",
        "groupOf",
        "place",
        "number",
        "unchanged",
      ),
  );
