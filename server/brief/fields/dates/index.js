// Reconciles a message's dates and lengths with what older messages said.
import { addDays, nightsBetween } from "../../../../core/days.js";
import { amend } from "../../records.js";
import { after, holds, is, quote, tokensWith } from "../../text/nearby.js";
import { dayFrom, isTourLength, placeOnCalendar } from "./calendar.js";
import { keepsEnd, reviseDates } from "./changes.js";
import { withoutDoubts } from "./doubts.js";
import { judgeDates } from "./roles.js";
import { readLength } from "./durations.js";
import { findSpan, lastDay } from "./span.js";

const MOST_MENTIONS = 120;
const UNLIKELY_NIGHTS = 28;

/** "This is for 2028", but not "if it goes well we will be back next year". */
const datesTheTrip = ({ sentence, clause, previous, next }) =>
  !holds(sentence, "maybe") &&
  !is(next, "linkVerb") &&
  (is(previous, "forWhom") ||
    sentence.tokens.length < 9 ||
    holds(clause, "tripWord", "journey", "month") ||
    sentence.tokens.some(({ inDate }) => inDate));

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

/** "In March, from the 3rd to the 9th" and "for 2028" say apart what the days leave out. */
function surroundings({ sentences, mentions, today }) {
  const loose = tokensWith(sentences, "year", "nextYear", "month", "nextMonth").filter(
    (token) => !token.aside && !token.inDate,
  );
  const nextYear = Number(today.slice(0, 4)) + 1;
  const years = loose.map(
    (token) => datesTheTrip(token) && (is(token, "nextYear") ? nextYear : token.tags.year),
  );
  const isNextYear = years.includes(nextYear) && !years.includes(nextYear - 1);
  const earliest = isNextYear ? `${nextYear}-01-01` : addDays(today, 1);
  const months = loose.filter(
    (token) =>
      is(token, "month", "nextMonth") &&
      token.raw !== "may" &&
      !is(token.previous, "title", "greeting"),
  );
  const monthToken =
    months.find((token) => after(token, 4).some(({ inDate }) => inDate)) ?? months[0];
  const yearToken = isNextYear ? loose[years.indexOf(nextYear)] : undefined;
  if (!monthToken) {
    // "Her birthday is on 12 March, so we arrive on the 9th."
    const { from } =
      mentions.find(({ first }) => !first.aside && holds(first.clause, "occasion")) ?? {};
    const occasion = from?.month && dayFrom(from, earliest);
    return {
      today,
      earliest,
      yearToken,
      occasion,
      monthStart: occasion ? addDays(occasion, -20) : earliest,
    };
  }
  const from = is(monthToken, "month") ? `${earliest.slice(0, 7)}-01` : earliest;
  return {
    today,
    earliest,
    monthToken,
    monthStart: dayFrom({ day: 1, month: monthToken.tags.month }, from),
  };
}

/** Figures are read day first, unless only month first gives a tour of a sensible length. */
function readEitherOrder(mentions, setting, length, known) {
  const figures = mentions
    .flatMap(({ from, to }) => [from, to])
    .filter((point) => point?.swappable);
  const proven = figures.some(({ month }) => month > 12) && !figures.some(({ day }) => day > 12);
  const read = (monthFirst) => {
    const placed = placeOnCalendar(
      mentions,
      amend(setting, { knownStart: known?.start, monthFirst }),
    );
    const { opening, closing } = findSpan(placed, length, known);
    const nights = opening && closing ? nightsBetween(opening.start, lastDay(closing)) : Infinity;
    return { opening, closing, placed, nights, monthFirst };
  };
  const usual = read(proven);
  const other = figures.length > 1 && usual.nights >= UNLIKELY_NIGHTS && read(!proven);
  return other && other.nights < usual.nights ? other : usual;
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
  const setting = surroundings(message);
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
