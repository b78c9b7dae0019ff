// The ways in which a place's name comes up without being a stop of the trip.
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
  until,
} from "../../text/nearby.js";
import { SMALL_WORDS } from "./refusals.js";

/** "Our office in Hanoi", but not "we would like to visit a school in Mai Chau". */
export function isAddress(list) {
  const [first, { next }] = [list[0], list.at(-1)];
  if (!holds(first.sentence, "office")) return false;
  const isVisited =
    anyIs(clauseBefore(first), "routeWord", "wish", "mustSee", "day", "night", "hotel") &&
    !holds(first.clause, "paperwork");
  const lead = firstBut(before(first, 4), ...SMALL_WORDS);
  return (is(lead, "office") && !isVisited) || (is(next, "office") && !is(next.next, "number"));
}

/** "88 Nguyen Hue". */
const isStreet = ({ previous }) => isName(previous) && is(previous.previous, "number");

/** "Ms Hue", "Mrs May Hue Tran", "Hi Hue", or a form's "Name: Joy Hue". */
const isPerson = ({ previous, next, sentence: { tokens } }) =>
  is(previous, "title", "greeting") ||
  (is(previous?.previous, "title") && previous.raw !== previous.lower && isName(next)) ||
  (is(tokens[0], "senderLabel") && is(tokens[1], "colon"));

/** "Saigon Star Travel", but not "a Hanoi street food tour". */
function isFirm({ previous, next }) {
  const last = isName(next) ? next.next : next;
  return is(previous, "namesake") || (is(last, "company") && last.raw !== last.lower);
}

/** "The Da Nang invoice". */
const isOldFile = ({ next }) => is(next, "oldFile");

const isAirport = (place) =>
  holds(place.sentence, "airport") &&
  (is(place.next, "airport") || is(firstBut(before(place, 3), "of"), "airport"));

/** "Connecting in Saigon", "flying via Hanoi". A drive "via Hue" stops there. */
function isTransit(place) {
  if (!holds(place.clause, "transit")) return false;
  const isFlown = holds(place.clause, "flight", "arrive", "goHome", "depart");
  return (
    clauseBefore(place, 3).some((word) => is(word, "transit") && (isFlown || !is(word, "via"))) ||
    anyIs(until(clauseAfter(place, 5), "place", "via"), "transit")
  );
}

/** "Land in Hanoi and drive straight to Sapa". */
const isPassedThrough = (place) =>
  holds(place.sentence, "straight") &&
  anyIs(before(place, 4), "arrive", "flight") &&
  anyIs(until(after(place, 8), "place"), "straight");

/** "A group from Hanoi", "Hà Nội đi Hạ Long". */
const isOrigin = (place) =>
  (holds(place.sentence, "origin") &&
    is(firstBut(before(place, 3), "dayWord", "colon", "at"), "origin")) ||
  (is(place.next, "goesTo") &&
    is(place.next.next, "place") &&
    !anyIs(before(place), "place", "then", "arrive", "dayNumber"));

const INCIDENTAL = [
  isStreet,
  isPerson,
  isFirm,
  isOldFile,
  isAirport,
  isTransit,
  isPassedThrough,
  isOrigin,
];

export const isIncidental = (place) => INCIDENTAL.some((applies) => applies(place));
