// The tour's dates are kept only if the message's other dates and lengths agree with them.
import { addDays, nightsBetween } from "../../../../core/days.js";
import { amend } from "../../records.js";
import { after, anyIs, before, holds, is, quote, tokensWith } from "../../text/nearby.js";
import { monthsLater } from "./calendar.js";
import { statementAround } from "./moves.js";
import { isWiderJourney } from "./span.js";
import { lastDay, tripWeight } from "./weights.js";

const NEAR_DAYS = 12;
const ABOUT_ONE_DATE = ["arrive", "depart", "goHome", "event", "paperwork"];

/** "They haven't picked new dates": whatever date the message gives is then not the tour's. */
const saysDatesOpen = (sentences) =>
  tokensWith(sentences, "datesWord", "datesOpen").some((token) => {
    const around = statementAround(token);
    if (token.aside || token.clause.tokens.some(({ inDate }) => inDate)) return false;
    if (anyIs(around, ...ABOUT_ONE_DATE, "unchanged", "change", "flexible", "maybe")) return false;
    return (
      is(token, "datesOpen") || (anyIs(around, "not", "never") && anyIs(around, "choose", "yet"))
    );
  });

/** Other dates, apart from these, that are as much like a tour's. */
const hasRival = ({ start, end }, chosen, placed, length) =>
  !holds(chosen.first.clause, "choose", "leaves") &&
  !holds(chosen.first.sentence, "ourPart") &&
  placed.some(
    (other) =>
      (other.role === "tour" ||
        (length?.sentence === other.first.sentence && length.sentence !== chosen.first.sentence)) &&
      !isWiderJourney(other, chosen, end) &&
      (other.start < start || lastDay(other) > (end ?? start)) &&
      tripWeight(other) >= tripWeight(chosen),
  );

/** "9-16 March. Sorry, April!" */
const correctsMonth = ({ start, end }, { monthToken }) =>
  holds(monthToken?.sentence, "correction") &&
  monthToken.sentence.tokens.length < 6 &&
  !holds(monthToken.sentence, "paperwork") &&
  ![start, end].some((day) => Number(day?.slice(5, 7)) === monthToken.tags.month);

function inMonth({ start, end, ...rest }, token) {
  const day = start && monthsLater(start, token.tags.month - Number(start.slice(5, 7)));
  if (!day || (end && end.slice(0, 7) !== start.slice(0, 7))) return null;
  const evidence = [...rest.evidence, quote(token)];
  return amend(rest, { start: day, end: end && addDays(day, nightsBetween(start, end)), evidence });
}

/** "Sales start on 1 February. The tour is in October." */
const isInOtherMonth = ({ start, end }, { opening, closing }, sentences, length) =>
  !(opening && closing) &&
  length?.sentence !== (opening ?? closing).first.sentence &&
  tokensWith(sentences, "month", "period").some((token) => {
    const { sentence, clause, tags } = token;
    if (token.inDate || token.aside || sentence === (opening ?? closing).first.sentence)
      return false;
    if (!holds(sentence, "journey", "tripWord") || holds(clause, "paperwork", "not", "pastTense"))
      return false;
    const months = [start, end].map((day) => Number(day?.slice(5, 7)));
    return tags.month ? !months.includes(tags.month) : tripWeight(opening ?? closing) === 0;
  });

/** "On 3 April or 10 April", "no earlier than 3 April". */
const isOnlyPossible = ({ first, last, to }) =>
  !to &&
  (anyIs(before(first, 3), "noSooner") ||
    (is(last.next, "or") && after(last, 4).some(({ inDate }) => inDate)));

/** "From 1 February, invoices must quote an order number": one day, and no word of travel. */
const isOtherBusiness = ({ first: { sentence } }) =>
  sentence.tokens.length > 9 &&
  !holds(
    sentence,
    ..."place tripWord journey arrive depart goHome flight people member star".split(" "),
  );

/** The dates less whichever is in doubt, or null when both are. */
export function withoutDoubts(dates, { opening, closing, placed }, { sentences, length, setting }) {
  const chosen = opening ?? closing;
  if (chosen.first.corrects) return dates;
  if (saysDatesOpen(sentences) || hasRival(dates, chosen, placed, length)) return null;
  if (correctsMonth(dates, setting)) return inMonth(dates, setting.monthToken);
  if (isOnlyPossible(chosen) || isInOtherMonth(dates, { opening, closing }, sentences, length))
    return null;
  const { start, end } = dates;
  if (!start || !end) return isOtherBusiness(chosen) ? null : dates;
  const leavesLater = placed.some((day) => {
    const days = nightsBetween(end, day.start);
    return (
      ["goHome", "depart", "until"].includes(day.role) &&
      days > 1 &&
      days < NEAR_DAYS &&
      !is(day.first.previous, "by")
    );
  });
  const lastsLonger = length?.nights > nightsBetween(start, end) + 2;
  return (leavesLater && !closing?.first.corrects) || lastsLonger
    ? amend(dates, { end: null })
    : dates;
}
