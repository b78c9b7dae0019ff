// Reconciles a message's dates and lengths into a first and a last day.
import { addDays, nightsBetween } from "../../../core/days.js";
import { anyIs, before, holds, is, quote } from "../text/nearby.js";
import { dayFrom, isTourLength, rangeFrom } from "./calendar.js";
import { judgeDates } from "./dateRoles.js";
import { adjustmentOf, readLength } from "./durations.js";

const MOST_MENTIONS = 120;
const DAYS_AROUND = 20;

/** A day with no month lies near the dates around it; one with no year is the next to come. */
function placeOnCalendar(mentions, { earliest, known, monthFirst }) {
  const resolve = (mention, from) =>
    mention.to
      ? rangeFrom(mention, from, monthFirst)
      : { start: dayFrom(mention.from, from, monthFirst) };
  const hasMonth = ({ from, to }) => from.month || to?.month;
  const dated = mentions.find(({ from, to }) => from.year || to?.year);
  const yearAnchor = dated && !dated.from.isRelative && resolve(dated, earliest).start;
  let anchor = null;
  const firstFull = mentions.find(hasMonth);
  const placed = mentions.map((mention) => {
    if (hasMonth(mention)) {
      const near = anchor ?? yearAnchor ?? known?.start;
      const close = near && resolve(mention, addDays(near, -60));
      const fits = close?.start >= earliest && nightsBetween(near, close.start) < 120;
      const days = fits ? close : resolve(mention, earliest);
      anchor = days.start ?? anchor;
      return { ...mention, ...days };
    }
    const ends = ["goHome", "depart"].includes(mention.role);
    const opening = firstFull && resolve(firstFull, earliest).start;
    const near = anchor ?? known?.start;
    const back = anchor ? (mention.first.corrects || !ends ? 10 : 0) : ends ? 0 : 10;
    const from = near
      ? addDays(near, mention.from.day ? -back : 0)
      : opening
        ? addDays(opening, -27)
        : mention.month;
    const days = from ? resolve(mention, from) : {};
    if (mention.role === "listed" || !anchor) anchor = days.start ?? anchor;
    return { ...mention, ...days };
  });
  return placed.filter(({ start, end, to }) => start && (!to || isTourLength(start, end)));
}

const lastDay = ({ start, end }) => end ?? start;
const earliestOf = (list) => list.reduce((a, b) => (b.start < a.start ? b : a), list[0]);
const latestOf = (list) => list.reduce((a, b) => (lastDay(b) > lastDay(a) ? b : a), list[0]);

function spanOfRanges(ranges, days) {
  const tours = ranges.filter(({ role }) => role === "tour");
  const pool = tours.length > 0 ? tours : ranges;
  const main =
    pool.findLast(({ first }) => first.corrects) ??
    pool.find(({ first }) => holds(first.clause, "choose")) ??
    pool.find(({ first }) => holds(first.sentence, "place", "tripWord", "people", "arrive")) ??
    pool[0];
  let [opening, closing] = [main, main];
  const legs = main.first.corrects ? ranges.filter(({ first }) => first.corrects) : ranges;
  const touching = legs.filter(({ first }) => !anyIs(before(first, 4), "or"));
  for (const leg of [...touching, ...[...touching].reverse()]) {
    if (leg.start >= addDays(closing.end, -1) && leg.start <= addDays(closing.end, 1))
      closing = leg;
    if (leg.end <= addDays(opening.start, 1) && leg.end >= addDays(opening.start, -1))
      opening = leg;
    if (
      leg.start <= opening.start &&
      leg.end >= closing.end &&
      isTourLength(leg.start, leg.end) &&
      holds(leg.first.sentence, "tripWord")
    )
      [opening, closing] = [leg, leg];
  }
  const near = (day, edge) => Math.abs(nightsBetween(day.start, edge)) <= DAYS_AROUND;
  const arrival = days.findLast(
    (day) =>
      day.role === "arrive" &&
      near(day, opening.start) &&
      (day.start < opening.start || day.first.corrects),
  );
  const leaving = days.findLast(
    (day) =>
      ["goHome", "depart"].includes(day.role) &&
      near(day, closing.end) &&
      (day.start > closing.end || (day.first.corrects && day.start > opening.start)),
  );
  return { opening: arrival ?? opening, closing: leaving ?? closing };
}

function spanOfDays(days, length, known) {
  const withRole = (...roles) => {
    const all = days.filter(({ role }) => roles.includes(role));
    const corrected = all.filter(({ first }) => first.corrects);
    return corrected.length > 0 && !roles.includes("listed") ? corrected : all;
  };
  const listed = withRole("listed");
  const plain = withRole("plain").filter(({ from }) => from.month && (length || !from.isRelative));
  let opening = earliestOf([...withRole("arrive"), ...listed]);
  const leavings = withRole("goHome", "depart");
  if (!opening) {
    const [setsOut] = withRole("depart");
    const isEnd = length
      ? length.endsOnDate
      : leavings.length === 1 &&
        known?.start < setsOut?.start &&
        !holds(setsOut.first.sentence, "change");
    const plainFirst = plain.length > 0 && setsOut && isTourLength(plain[0].start, setsOut.start);
    opening = setsOut && !isEnd && !plainFirst ? setsOut : undefined;
  }
  const hasTrip = ({ first }) =>
    length || leavings.length > 0 || holds(first.sentence, "place", "people", "tripWord", "change");
  opening ??=
    plain.findLast(({ first }) => first.corrects) ??
    plain.find(hasTrip) ??
    (length && withRole("event")[0]);
  const follows = (day) =>
    day !== opening &&
    (!opening || (day.start > opening.start && isTourLength(opening.start, day.start)));
  const endings = [...leavings, ...listed].filter(follows);
  // A flight to the next city also "departs", so a stated length outweighs a nearer departure.
  const closing = latestOf(endings);
  const isInternal =
    closing?.role !== "goHome" &&
    opening &&
    closing &&
    length?.nights > nightsBetween(opening.start, closing.start) + 1;
  return { opening: opening || undefined, closing: isInternal ? undefined : closing };
}

function readSpan(mentions, options, length) {
  const placed = placeOnCalendar(mentions, options).filter(
    (mention) => lastDay(mention) >= options.today,
  );
  const ranges = placed.filter(({ to }) => to);
  const days = placed.filter(({ to }) => !to);
  const byDays = spanOfDays(days, length, options.known);
  const isTour = ranges.some(({ role }) => role === "tour");
  const daysWin =
    byDays.opening &&
    byDays.closing &&
    (!isTour ||
      (!ranges.some(
        ({ start }) => Math.abs(nightsBetween(start, byDays.opening.start)) < DAYS_AROUND,
      ) &&
        !ranges.some(({ first }) => first.corrects)));
  return ranges.length > 0 && !daysWin ? spanOfRanges(ranges, days) : byDays;
}

/** Figures are read day first, unless only month first gives a tour of a sensible length. */
function readEitherOrder(mentions, options, length) {
  const figures = mentions
    .flatMap(({ from, to }) => [from, to])
    .filter((point) => point?.swappable);
  const proven = figures.some(({ month }) => month > 12) && !figures.some(({ day }) => day > 12);
  const [first, second] = [proven, !proven].map((monthFirst) => ({
    ...readSpan(mentions, { ...options, monthFirst }, length),
    monthFirst,
  }));
  const nights = ({ opening, closing }) =>
    opening && closing ? nightsBetween(opening.start, lastDay(closing)) : Infinity;
  return figures.length > 1 && nights(first) > 27 && nights(second) < nights(first)
    ? second
    : first;
}

/** "In March, from the 3rd to the 9th" and "for 2028" say apart what the days leave out. */
function surroundings(sentences, today) {
  const loose = sentences
    .flatMap(({ tokens }) => tokens)
    .filter((token) => !token.aside && !token.inDate);
  const thisYear = Number(today.slice(0, 4));
  const years = new Set(
    loose
      .map(({ tags }) => (tags.nextYear ? thisYear + 1 : tags.year))
      .filter((year) => year >= thisYear),
  );
  const tomorrow = addDays(today, 1);
  const earliest = years.size === 1 && years.has(thisYear + 1) ? `${thisYear + 1}-01-01` : tomorrow;
  const named = loose.find(
    (token) =>
      is(token, "month", "thisMonth", "nextMonth") &&
      token.raw !== "may" &&
      !is(token.previous, "title", "greeting"),
  );
  if (!named) return { earliest, month: tomorrow };
  const month = is(named, "thisMonth")
    ? tomorrow
    : dayFrom(
        { day: 1, month: named.tags.month },
        is(named, "month") ? `${earliest.slice(0, 7)}-01` : tomorrow,
      );
  return { earliest, month, named };
}

/** "The same dates, but in June". */
function inMonth(known, month, named) {
  const start = dayFrom({ day: Number(known.start.slice(8)) }, month);
  const end = known.end && addDays(start, nightsBetween(known.start, known.end));
  return { ...known, start, end, evidence: [...known.evidence, quote(named)] };
}

function adjusted(known, durations) {
  const duration = durations.find((candidate) => adjustmentOf(candidate));
  if (!duration || !known?.start) return null;
  const { shift = 0, stretch = 0, lead = 0 } = adjustmentOf(duration);
  const evidence = [...known.evidence, quote(duration.first, duration.last)];
  const end = known.end && addDays(known.end, shift + stretch);
  return { ...known, start: addDays(known.start, shift + lead), end, evidence };
}

/** `{ start, end, evidence, guess }` after this message, given what older messages said. */
export function readDates({ sentences, mentions, durations, wanted, today }, known) {
  const { earliest, month, named } = surroundings(sentences, today);
  const judged = judgeDates(mentions.slice(0, MOST_MENTIONS)).map((mention) => ({
    ...mention,
    month,
  }));
  const length = readLength(sentences, durations, wanted);
  const { opening, closing, monthFirst } = readEitherOrder(
    judged,
    { today, earliest, known },
    length,
  );
  if (!opening && !closing) {
    if (sentences.some((sentence) => holds(sentence, "datesOpen")) && known?.start) return null;
    const isMoved = known?.start && named && month.slice(0, 7) !== known.start.slice(0, 7);
    if (isMoved && holds(named.sentence, "same")) return inMonth(known, month, named);
    if (isMoved && holds(named.clause, "change", "later")) return null;
    const changed = adjusted(known, durations);
    if (changed || !length || (known?.end && durations.some(({ place }) => place)))
      return changed ?? known;
    const end = known?.start ? addDays(known.start, length.nights) : null;
    return {
      ...known,
      end,
      nights: length.nights,
      evidence: [...(known?.evidence ?? []), ...length.evidence],
    };
  }
  const knownNights =
    known?.start && known.end ? nightsBetween(known.start, known.end) : known?.nights;
  const keepsEnd =
    sentences.some((sentence) => holds(sentence, "sameEnd")) && known?.end > opening?.start;
  const nights =
    length?.nights ?? (keepsEnd ? nightsBetween(opening.start, known.end) : knownNights);
  const countsBack = !opening && length && !known?.start;
  const start = opening?.start ?? (countsBack ? addDays(lastDay(closing), -nights) : known?.start);
  const end = closing ? lastDay(closing) : nights > 0 ? addDays(start, nights) : null;
  const used = [...new Set([opening, closing])].filter(Boolean);
  const hasYear = used.some(({ from, to }) => from.year || to?.year);
  return {
    start,
    end: !start || isTourLength(start, end) ? end : null,
    evidence: [
      ...used.map(({ first, last }) => quote(first, last)),
      ...(opening && closing ? [] : (length?.evidence ?? [])),
    ],
    guess: (monthFirst && "monthFirst") || (!hasYear && "yearAssumed"),
  };
}
