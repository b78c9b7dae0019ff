// Judges each place that a message names: wanted, ruled out, or no part of the trip.
import { gather } from "../../records.js";
import {
  anyIs,
  between,
  clauseAfter,
  clauseBefore,
  hasTag,
  holds,
  is,
  tokensWith,
} from "../../text/nearby.js";
import { isAskedAgain, isDoubtful } from "./doubts.js";
import { isAddress, isIncidental } from "./incidental.js";
import { isRefusedAfter, isRefusedBefore } from "./refusals.js";

const isListLink = hasTag(..."and or comma slash plus nor dayWord placeWord of maybe".split(" "));

/** Places joined by "and", "or" or commas share their fate: "no Sapa or Hue". */
function findLists(sentence) {
  const lists = [];
  let previous;
  for (const place of tokensWith(sentence, "place")) {
    const gap = previous && between(previous, place, 4);
    const goesOn = gap?.every(isListLink) && !(is(previous.previous, "and") && anyIs(gap, "comma"));
    if (goesOn) lists.at(-1).push(place);
    else lists.push([place]);
    previous = place;
  }
  return lists;
}

/** "No Sapa, Hue instead" and "Hanoi, Hue, Sapa is out" each refuse one place, and not the list. */
function refusedAmong(list) {
  const [first, last] = [list[0], list.at(-1)];
  const isClosed =
    list.length > 1 && (!is(list.at(-2).next, "comma") || is(first.previous, "colon"));
  const byEnd = isRefusedAfter(last) ? (isClosed ? list : [last]) : [];
  if (!isRefusedBefore(first)) return byEnd;
  return isClosed && !is(last.next, "instead", "only") ? list : [first, ...byEnd];
}

function statusOf(place) {
  const { aside, sentence, clause } = place;
  if (aside === "formerly" && holds(sentence, "contrast", "correction", "side")) return "refused";
  const isAside = aside === "past" ? !isAskedAgain(place) : aside && aside !== "formerly";
  return isAside || holds(clause, "smallTalk") || isIncidental(place) ? "incidental" : "wanted";
}

const isDayTrip = (place) =>
  holds(place.clause, "dayTrip") &&
  [...clauseBefore(place, 4), ...clauseAfter(place, 2)].some(
    (word) => is(word, "dayTrip") && !(word.previous?.tags.number > 1),
  );

function judgeList(list) {
  const refused = refusedAmong(list);
  const isOffice = isAddress(list);
  const rivals = list.some(({ next }) => is(next, "or")) ? list.map(({ tags }) => tags.place) : [];
  return list.map((token) => ({
    name: token.tags.place,
    token,
    status: refused.includes(token) ? "refused" : isOffice ? "incidental" : statusOf(token),
    isDayTrip: isDayTrip(token),
    rivals,
    isDoubtful: false,
  }));
}

function judgeSentence(sentence) {
  const all = gather(findLists(sentence), judgeList);
  for (const place of all)
    place.isDoubtful = place.status === "wanted" && isDoubtful(place.token, all);
  return all;
}

/**
 * Each is `{ name, token, status }` with a status of "wanted", "refused", "incidental" or
 * "doubtful". A blank is better than a wrong place, so a doubtful one is left for the agent to add.
 */
export function findPlaces(sentences) {
  const places = gather(sentences, judgeSentence);
  const sure = new Set(
    places
      .filter((place) => place.status === "wanted" && !place.isDoubtful)
      .map(({ name }) => name),
  );
  for (const place of places) {
    if (place.isDoubtful && sure.size > 0 && !sure.has(place.name)) place.status = "doubtful";
  }
  return places;
}
