// Judges what each date in a message is for: the tour, its first or last day, or something else.
import { isGivenUp } from "../text/context.js";
import {
  after,
  anyIs,
  before,
  clauseAfter,
  clauseBefore,
  holds,
  is,
  until,
} from "../text/nearby.js";
import { SPANS } from "../text/numbers.js";

const ROLES = ["goHome", "arrive", "depart", "paperwork", "occasion", "event", "tripWord"];
const SMALL_WORDS = ["dayWord", "weekday", "comma", "colon", "about"];

function upToDate(tokens) {
  const stop = tokens.findIndex((token) => token.inDate);
  return stop < 0 ? tokens : tokens.slice(0, stop);
}

const roleIn = (tokens) => {
  const [nearest, next] = tokens.filter((token) => is(token, ...ROLES));
  // In "end date" and "the tour starts", the other word is the one that tells.
  const cue = is(nearest, "tripWord") && is(next, "goHome", "arrive", "depart") ? next : nearest;
  return ROLES.find((role) => is(cue, role));
};

function roleOfDay({ first, last }) {
  const lead = before(first, 4).find((token) => !is(token, ...SMALL_WORDS) && token.key !== "on");
  const earlier = upToDate(before(first, 14));
  // In "3 May arr 8 May dep" each word follows its date.
  const cueFollows =
    first.previous?.previous?.inDate &&
    is(last.next, "depart", "goHome") &&
    is(first.previous, "arrive");
  const own =
    (cueFollows ? "goHome" : undefined) ??
    roleIn(upToDate(clauseBefore(first, 14))) ??
    roleIn(until(upToDate(clauseAfter(last, 6)), "and", "then"));
  const role = own ?? roleIn(earlier);
  const travels = ["goHome", "arrive", "depart"].includes(role);
  if (is(lead, "deadline") && !(travels && anyIs(before(lead, 3), role))) {
    // "Until" ends a stay or a wait, and only the rest of the sentence tells which.
    if (!is(lead, "to")) return "other";
  }
  if (travels && anyIs(clauseBefore(first, 8), "paperwork") && !anyIs(earlier.slice(0, 4), role))
    return "other";
  const runsTo = is(lead, "to") && !is(lead, "dash") && role !== "paperwork";
  if (runsTo && !anyIs(earlier, "change"))
    return travels || is(first.previous, "colon") ? "goHome" : "until";
  if (travels) return role === "arrive" && anyIs(earlier.slice(0, 5), "home") ? "goHome" : role;
  if (is(lead, "inward")) return role === "paperwork" ? "other" : "arrive";
  if (is(lead, "outward")) return "goHome";
  if (is(lead, "from") && role !== "occasion") return "arrive";
  const besideLength = anyIs([...after(last, 4), ...before(first, 4)], ...SPANS);
  if (besideLength && role !== "occasion") return "plain";
  if (role === "paperwork" && anyIs(earlier, "people", "place", "member")) return "plain";
  return role === "paperwork" || role === "occasion"
    ? "other"
    : role === "event"
      ? "event"
      : "plain";
}

function roleOfRange({ first, last }) {
  const role = roleIn(upToDate(clauseBefore(first, 8))) ?? roleIn(upToDate(clauseAfter(last, 3)));
  return role === "event" || role === "occasion" ? "event" : "tour";
}

function isRefused({ first, last }) {
  const later = until(upToDate(clauseAfter(last, 6)), "and", "place");
  return (
    isGivenUp(first) ||
    anyIs(later, "dropped", "tooMuch") ||
    anyIs(clauseBefore(first, 5), "cannot")
  );
}

/** A line of a day-by-day plan or a flight list starts with its date, or nearly. */
function opensLine({ first, to }) {
  const line = [first, ...before(first, 6)];
  const lead = line.slice(0, line.findIndex((token) => token.opensLine) + 1);
  const isShort = lead.length > 0 && lead.every(({ raw }) => raw.length < 11);
  return (
    !to && isShort && !anyIs(lead, "paperwork", "deadline") && !holds(first.clause, "paperwork")
  );
}

/** The mentions that may be about the trip, each with a `role`. */
export function judgeDates(mentions) {
  const kept = mentions.filter((mention) => !mention.first.aside && !isRefused(mention));
  const listed = kept.filter(opensLine);
  const areFlights =
    listed.length > 1 && listed.every(({ first }) => holds(first.sentence, "code"));
  return kept
    .map((mention) => {
      const role = mention.to ? roleOfRange(mention) : roleOfDay(mention);
      const inList = (listed.length > 2 || areFlights) && opensLine(mention) && mention.from.day;
      return { ...mention, role: inList && role !== "goHome" ? "listed" : role };
    })
    .filter(({ role }) => role !== "other");
}
