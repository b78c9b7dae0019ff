// Judges what each date in a message is for: the tour, its first or last day, or something else.
import { amend } from "../../records.js";
import { isGivenUp } from "../../text/context.js";
import {
  after,
  anyIs,
  before,
  clauseAfter,
  clauseBefore,
  firstBut,
  holds,
  is,
  isName,
  SPANS,
  until,
} from "../../text/nearby.js";

const TRAVELLING = ["goHome", "arrive", "depart"];
const ROLES = [...TRAVELLING, "paperwork", "occasion", "event", "tripWord"];
const SMALL_WORDS = ["dayWord", "weekday", "comma", "colon", "about", "following"];

function upToDate(tokens) {
  const stop = tokens.findIndex((token) => token.inDate);
  return stop < 0 ? tokens : tokens.slice(0, stop);
}

const roleIn = (tokens) => {
  const [nearest, next] = tokens.filter((token) => is(token, ...ROLES));
  // In "end date" and "the tour starts", the other word is the one that tells.
  const cue = is(nearest, "tripWord") && is(next, ...TRAVELLING) ? next : nearest;
  // In "term ends" and "the deposit will reach you" it is not the group that does so.
  const doer = is(cue?.previous, "auxiliary") ? cue.previous.previous : cue?.previous;
  const isOtherDoer =
    is(doer, "occasion", "paperwork") || (is(doer, "goHome") && is(doer, "flight"));
  const subject = isOtherDoer && (!is(cue, "depart") || cue.key === "goes") ? doer : cue;
  return ROLES.find((role) => is(subject, role));
};

/** "Two directors arrive early on 1 May" does not move the group's dates. */
export const isOfFewPeople = (first) =>
  !holds(first.clause, "plus", "place") &&
  clauseBefore(first, 8).some(
    (token) =>
      !token.inDate &&
      token.tags.number <= 4 &&
      is(token.next, "people", "member", "leader", "of", "maybe", ...TRAVELLING),
  );

/** The role that the nearest telling word gives: before the date, or failing that after it. */
function cuedRole({ first, last }) {
  // In "3 May arr 8 May dep" each word follows its date.
  const afterArrival = is(first.previous, "arrive") && first.previous.previous?.inDate;
  if (before(first, 4).some((token) => is(token, "outOf") && is(token.next, "place")))
    return "goHome";
  if (afterArrival && is(last.next, "depart", "goHome")) return "goHome";
  return (
    roleIn(upToDate(clauseBefore(first, 14))) ??
    roleIn(until(upToDate(clauseAfter(last, 6)), "and", "then")) ??
    roleIn(upToDate(before(first, 14)))
  );
}

const comesBackLater = ({ first, last }) =>
  !before(first).some(({ inDate }) => inDate) &&
  after(last, 3).some((word) => is(word, "home") && after(word, 4).some(({ inDate }) => inDate));

function roleWithoutTravel({ first, last }, cued, lead) {
  // "In 3 May, out 8 May" is said from the hotel, and "out 3 May, back 8 May" from home.
  if (is(lead, "outward")) return comesBackLater({ first, last }) ? "depart" : "goHome";
  if (is(lead, "ourPart")) return "arrive";
  if (cued === "occasion") return "other";
  if (is(lead, "from") || (is(lead, "inward") && cued !== "paperwork")) return "arrive";
  if (anyIs([...after(last, 4), ...before(first, 4)], ...SPANS)) return "plain";
  // "Quote 20 pax, Hue, 3 May" asks for a quote, and sets no deadline for it.
  if (cued === "paperwork")
    return anyIs(upToDate(before(first, 14)), "people", "place", "member") ? "plain" : "other";
  return cued === "event" ? "event" : "plain";
}

/** "Return to Hanoi from Sapa" is a journey within the tour. */
const returnsToPlace = (first) =>
  holds(first.clause, "from") &&
  upToDate(clauseBefore(first, 8)).some(
    (token) => is(token, "goHome") && is(token.next, "to") && is(token.next.next, "place"),
  );

/** "Moved to 16 July", "they don't come until 6 September". */
const startsThen = ({ clause }, cued, earlier) =>
  (holds(clause, "later", "earlier", "moved") && !TRAVELLING.includes(cued)) ||
  (anyIs(earlier.slice(0, 4), "not") && ["arrive", "tripWord"].includes(cued));

/** "They finish in Laos on 11 November and fly to Hanoi." */
const endsElsewhere = ({ last }, earlier) =>
  earlier.some(
    (word) =>
      is(word, "goHome") && !is(word, "home") && is(word.next, "inward") && isName(word.next.next),
  ) && anyIs(after(last), "place");

/** "They won't pick new dates until she sees the surgeon on 8 April." */
const waitsToChoose = (earlier) =>
  earlier.some(
    (word) =>
      is(word, "deadline") &&
      is(word.previous, "datesWord") &&
      anyIs(clauseBefore(word, 5), "not", "cannot"),
  );

function roleOfDay(mention) {
  const { first } = mention;
  const lead = before(first, 4).find((token) => !is(token, ...SMALL_WORDS) && token.key !== "on");
  const earlier = upToDate(before(first, 14));
  const cued = cuedRole(mention);
  const travels = TRAVELLING.includes(cued);
  const cueIsNear = travels && anyIs(earlier.slice(0, 5), cued);
  const isDeadline = is(lead, "deadline") && !is(lead, "to") && !cueIsNear;
  const isAboutPapers = travels && !cueIsNear && anyIs(clauseBefore(first, 8), "paperwork");
  const staysInCountry = cued === "goHome" && returnsToPlace(first);
  if (
    waitsToChoose(earlier) ||
    isDeadline ||
    isAboutPapers ||
    staysInCountry ||
    isOfFewPeople(first)
  )
    return "other";
  if (is(lead, "to") && startsThen(first, cued, earlier)) return "arrive";
  if (cued === "goHome" && endsElsewhere(mention, earlier)) return "arrive";
  // "Until" ends a stay or a wait, and only the rest of the message tells which.
  const runsTo =
    is(lead, "to") && !is(lead, "dash") && cued !== "paperwork" && !anyIs(earlier, "change");
  if (runsTo) return travels || is(first.previous, "colon") ? "goHome" : "until";
  if (!travels || (is(lead, "from") && !cueIsNear)) return roleWithoutTravel(mention, cued, lead);
  return cued === "arrive" && anyIs(earlier.slice(0, 5), "home") ? "goHome" : cued;
}

function roleOfRange({ first, last }) {
  const role = roleIn(upToDate(clauseBefore(first, 8))) ?? roleIn(upToDate(clauseAfter(last, 3)));
  const isWritersOwn =
    is(
      firstBut(clauseBefore(first), "from", "presentTense", "auxiliary", "unknown", "dayWord"),
      "self",
    ) && !holds(first.clause, "place", "tripWord", "people");
  if (isWritersOwn || holds(first.clause, "validity")) return "other";
  return role === "event" || role === "occasion" ? "event" : "tour";
}

function isRefused({ first, last }) {
  const later = until(upToDate(clauseAfter(last, 6)), "and", "place");
  return (
    isGivenUp(first) ||
    anyIs(later, "dropped", "tooMuch") ||
    anyIs(clauseBefore(first, 5), "cannot") ||
    // "We must avoid Tet (6-12 February)", "we had wanted 9-16 March but".
    (is(first.previous, "open") && anyIs(until(before(first, 5), "place", "comma"), "drop")) ||
    (anyIs(clauseBefore(first, 3), "mooted") && is(firstBut(after(last, 2), "comma"), "contrast"))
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

/** "The CEO flies in on the 14th", "I will arrive on the 10th to set up". */
export function isOfOnePerson({ first }) {
  const opening = first.sentence.tokens.slice(0, 4);
  const subject = firstBut(opening, "dayWord", "our", "one", "numeral", "only");
  return (
    is(subject, "self", "leader", "couple", "someone", "relative", "spouse", "title") &&
    is(
      firstBut(after(subject, 4), "unknown", "presentTense", "auxiliary"),
      ...TRAVELLING,
      "extend",
      "tripWord",
    ) &&
    !holds(first.sentence, "groupOf", "people", "everyone")
  );
}

/** The mentions that may be about the trip, each with a `role`. */
export function judgeDates(mentions) {
  const kept = mentions.filter((mention) => !mention.first.aside && !isRefused(mention));
  const listed = kept.filter(opensLine);
  const areFlights =
    listed.length > 1 && listed.every(({ first }) => holds(first.sentence, "code"));
  const judged = kept.map((mention) => {
    const role = mention.to ? roleOfRange(mention) : roleOfDay(mention);
    const inList = (listed.length > 2 || areFlights) && opensLine(mention) && mention.from.day;
    return amend(mention, { role: inList && role !== "goHome" ? "listed" : role });
  });
  // "From 16 July, sorry, 16 August": the correction stands for what it corrects.
  judged.forEach((mention, index) => {
    const corrected = judged[index - 1];
    const follows =
      mention.first.corrects &&
      anyIs(before(mention.first, 3), "correction") &&
      !corrected?.first.corrects;
    if (mention.role === "plain" && follows && TRAVELLING.includes(corrected?.role))
      mention.role = corrected.role;
  });
  const ofTrip = judged.filter(({ role }) => role !== "other");
  const ofGroup = ofTrip.filter((mention) => !isOfOnePerson(mention));
  return ofGroup.some(({ role }) => role === "tour" || role === "arrive") ? ofGroup : ofTrip;
}
