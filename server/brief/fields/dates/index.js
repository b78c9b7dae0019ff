// Reconciles a message's dates and lengths with what older messages said.
import { addDays, nightsBetween } from "../../../../core/days.js";
import { amend, gather } from "../../records.js";
import { holds, is, quote, tokensWith } from "../../text/nearby.js";
import { isTourLength, placeOnCalendar } from "./calendar.js";
import { keepsEnd, reviseDates } from "./changes.js";
import { withoutDoubts } from "./doubts.js";
import { judgeDates } from "./roles.js";
import { readLength } from "./length.js";
import { findSetting } from "./setting.js";
import { findSpan } from "./span.js";
import { lastDay } from "./weights.js";

const MOST_MENTIONS = 120;
const UNLIKELY_NIGHTS = 28;

/** A reply has other business too, so a lone day moves the tour only when it says that it does. */
const movesTheTrip = ({ first, to, role }) =>
  to ||
  role === "listed" ||
  first.corrects ||
  first.sentence.tokens.length < 7 ||
  holds(first.clause, "instead", "datesWord", "extend", "later", "earlier", "place", "night") ||
  (role !== "plain" &&
    role !== "event" &&
    holds(first.sentence, "us", "tripWord", "flight", "people", "arrive", "goHome", "depart") &&
    !holds(first.clause, "paperwork"));

const nightsOf = ({ opening, closing }) =>
  opening && closing ? nightsBetween(opening.start, lastDay(closing)) : Infinity;

/** Figures are read day first, unless only month first gives a tour of a sensible length. */
function readEitherOrder(mentions, setting, length, known) {
  const figures = gather(mentions, ({ from, to }) => [from, to]).filter(
    (point) => point?.swappable,
  );
  const proven = figures.some(({ month }) => month > 12) && !figures.some(({ day }) => day > 12);
  const read = (monthFirst) => {
    const placed = placeOnCalendar(
      mentions,
      amend(setting, { knownStart: known?.start, monthFirst }),
    );
    const { opening, closing } = findSpan(placed, length, known);
    return { opening, closing, placed, monthFirst };
  };
  const usual = read(proven);
  const other = figures.length > 1 && nightsOf(usual) >= UNLIKELY_NIGHTS && read(!proven);
  return other && nightsOf(other) < nightsOf(usual) ? other : usual;
}

/** "Could Sapa be 12-14 May?" places one stop within the known dates. */
const isLegOf = (known, { opening, closing }, { wanted }) =>
  opening?.to &&
  opening.start >= known?.start &&
  lastDay(closing) <= known.end &&
  wanted.length > 1 &&
  tokensWith(opening.first.sentence, "place").length === 1 &&
  holds(opening.first.clause, "place") &&
  !holds(opening.first.sentence, "datesWord", "shorten", "correction", "drop", "only");

/** The nights to count from one known end of the tour to the other. */
function nightsToCount({ opening }, { sentences, wanted }, length, known) {
  if (length) return length.nights;
  if (!known) {
    const isDayOut = wanted[0]?.isDayTrip && wanted[0].token.clause === opening?.first.clause;
    return wanted.length === 1 && (isDayOut || holds(opening?.first.sentence, "sameDay"))
      ? 0
      : null;
  }
  if (!known.start || !known.end) return known.nights ?? null;
  const endStays = keepsEnd(sentences) && known.end > opening?.start;
  return nightsBetween(endStays ? opening.start : known.start, known.end);
}

/** `{ start, end, evidence, guess }` after this message, given what older messages said. */
export function readDates(message, known) {
  const { sentences, mentions, durations, wanted } = message;
  const setting = findSetting(message);
  const length = readLength(sentences, durations, wanted);
  const span = readEitherOrder(
    judgeDates(mentions.slice(0, MOST_MENTIONS)).filter(
      (mention) =>
        !known?.end || length?.sentence === mention.first.sentence || movesTheTrip(mention),
    ),
    setting,
    length,
    known,
  );
  const { opening, closing } = span;
  if ((!opening && !closing) || isLegOf(known, span, message)) {
    if (known?.start) return reviseDates(known, message, setting, length);
    return length ? amend(known, { nights: length.nights, evidence: [] }) : known;
  }

  const nights = nightsToCount(span, message, length, known);
  const counted = (day, sign) => (nights === null ? null : addDays(day, sign * nights));
  const start = opening?.start ?? known?.start ?? counted(lastDay(closing), -1);
  // The group leaves on the morning after its last night.
  const sleepsOn =
    closing &&
    (closing.to ? is(closing.first.previous, "nightsOf") : holds(closing.first.clause, "endNight"));
  const end = closing ? addDays(lastDay(closing), sleepsOn ? 1 : 0) : counted(start, 1);
  const used = [...new Set([opening, closing])].filter(Boolean);
  const quotes = used.map(({ first, last }) => quote(first, last));
  const hasYear = used.some(({ from, to }) => from.year || to?.year);
  const dates = {
    start,
    end: !start || isTourLength(start, end) ? end : null,
    evidence: opening && closing ? quotes : [...quotes, ...(length?.evidence ?? [])],
    guess: (span.monthFirst && "monthFirst") || (!hasYear && "yearAssumed"),
  };
  return withoutDoubts(dates, span, { sentences, length, setting });
}
