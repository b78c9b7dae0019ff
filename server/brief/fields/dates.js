// Reconciles a message's dates and lengths with what older messages said.
import { addDays, nightsBetween } from "../../../core/days.js";
import { holds, is, quote, tokensWith } from "../text/nearby.js";
import { dayFrom, isTourLength, placeOnCalendar } from "./calendar.js";
import { judgeDates } from "./dateRoles.js";
import { adjustmentOf, readLength } from "./durations.js";
import { findSpan, lastDay } from "./span.js";

const MOST_MENTIONS = 120;
const UNLIKELY_NIGHTS = 28;

const says = (sentences, tag) => sentences.some((sentence) => holds(sentence, tag));

/** "In March, from the 3rd to the 9th" and "for 2028" say apart what the days leave out. */
function surroundings(sentences, today) {
  const loose = tokensWith(sentences, "year", "nextYear", "month", "nextMonth").filter(
    (token) => !token.aside && !token.inDate,
  );
  const nextYear = Number(today.slice(0, 4)) + 1;
  const years = loose.map(({ tags }) => (tags.nextYear ? nextYear : tags.year));
  const isNextYear = years.includes(nextYear) && !years.includes(nextYear - 1);
  const earliest = isNextYear ? `${nextYear}-01-01` : addDays(today, 1);
  const monthToken = loose.find(
    (token) =>
      is(token, "month", "nextMonth") &&
      token.raw !== "may" &&
      !is(token.previous, "title", "greeting"),
  );
  if (!monthToken) return { today, earliest, monthStart: earliest };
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
    const placed = placeOnCalendar(mentions, { ...setting, knownStart: known?.start, monthFirst });
    const { opening, closing } = findSpan(placed, length, known);
    const nights = opening && closing ? nightsBetween(opening.start, lastDay(closing)) : Infinity;
    return { opening, closing, nights, monthFirst };
  };
  const usual = read(proven);
  const other = figures.length > 1 && usual.nights >= UNLIKELY_NIGHTS && read(!proven);
  return other && other.nights < usual.nights ? other : usual;
}

function moved(known, { shift = 0, stretch = 0, lead = 0 }, words) {
  const start = addDays(known.start, shift + lead);
  const end = known.end && addDays(known.end, shift + stretch);
  return { ...known, start, end, evidence: [...known.evidence.slice(-4), words] };
}

/** "Scrap those dates", "March no longer works", "the trip is postponed". */
const withdrawsDates = ({ clauses }) =>
  clauses.some(
    (clause) =>
      !holds(clause, "same", "place", "number", "one") &&
      (holds(clause, "postponed") ||
        (holds(clause, "datesWord", "month") && holds(clause, "drop", "dropped", "cannot"))),
  );

/** A message with no date of its own may still move, stretch or withdraw the known ones. */
function revise(known, { sentences, durations }, { monthToken, monthStart }, length) {
  if (!known?.start) return length ? { ...known, nights: length.nights, evidence: [] } : known;
  if (says(sentences, "datesOpen")) return null;
  if (monthToken && monthStart.slice(0, 7) !== known.start.slice(0, 7)) {
    const start = dayFrom({ day: Number(known.start.slice(8)) }, monthStart);
    const shift = nightsBetween(known.start, start);
    if (holds(monthToken.sentence, "same")) return moved(known, { shift }, quote(monthToken));
    if (holds(monthToken.clause, "change", "later")) return null;
  }
  const adjusting = durations.find(adjustmentOf);
  if (adjusting) {
    const change = adjustmentOf(adjusting);
    const keepsEnd = change.shift && says(sentences, "sameEnd");
    return moved(
      known,
      keepsEnd ? { lead: change.shift } : change,
      quote(adjusting.first, adjusting.last),
    );
  }
  if (sentences.some(withdrawsDates)) return null;
  if (!length || (known.end && length.isSum)) return known;
  const evidence = [...known.evidence.slice(-4), ...length.evidence];
  return { ...known, end: addDays(known.start, length.nights), evidence };
}

/** The nights to count from one known end of the tour to the other. */
function nightsToCount({ opening }, { sentences, wanted }, length, known) {
  if (length) return length.nights;
  if (!known) return wanted.length === 1 && holds(opening?.first.sentence, "sameDay") ? 0 : null;
  if (!known.start || !known.end) return known.nights ?? null;
  const keepsEnd = says(sentences, "sameEnd") && known.end > opening?.start;
  return nightsBetween(keepsEnd ? opening.start : known.start, known.end);
}

/** `{ start, end, evidence, guess }` after this message, given what older messages said. */
export function readDates(message, known) {
  const { sentences, mentions, durations, wanted, today } = message;
  const setting = surroundings(sentences, today);
  const length = readLength(sentences, durations, wanted);
  const span = readEitherOrder(
    judgeDates(mentions.slice(0, MOST_MENTIONS)),
    setting,
    length,
    known,
  );
  const { opening, closing } = span;
  if (!opening && !closing) return revise(known, message, setting, length);

  const nights = nightsToCount(span, message, length, known);
  const counted = (day, sign) => (nights === null ? null : addDays(day, sign * nights));
  const start = opening?.start ?? known?.start ?? counted(lastDay(closing), -1);
  const end = closing ? lastDay(closing) : counted(start, 1);
  const used = [...new Set([opening, closing])].filter(Boolean);
  const quotes = used.map(({ first, last }) => quote(first, last));
  const hasYear = used.some(({ from, to }) => from.year || to?.year);
  return {
    start,
    end: !start || isTourLength(start, end) ? end : null,
    evidence: opening && closing ? quotes : [...quotes, ...(length?.evidence ?? [])],
    guess: (span.monthFirst && "monthFirst") || (!hasYear && "yearAssumed"),
  };
}
