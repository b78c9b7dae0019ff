// Judges each place that a message names: wanted, ruled out, or no part of the trip.
import { isName } from "./unknownPlaces.js";
import {
  after,
  anyIs,
  before,
  between,
  clauseAfter,
  clauseBefore,
  firstBut,
  holds,
  is,
  until,
  tokensWith,
} from "../text/nearby.js";

const LIST_LINKS = ["and", "or", "comma", "slash", "plus", "nor", "dayWord", "placeWord", "of"];
const SMALL_WORDS = [
  "filler",
  "dayWord",
  "placeWord",
  "of",
  "at",
  "to",
  "one",
  "colon",
  "present",
  "boat",
];

/** Places joined by "and", "or" or commas share their fate: "no Sapa or Hue". */
function findLists(sentence) {
  const lists = [];
  for (const token of tokensWith(sentence, "place")) {
    const gap = lists.length > 0 && between(lists.at(-1).at(-1), token, 4);
    if (
      gap &&
      !(anyIs(gap, "comma") && is(lists.at(-1).at(-1).previous, "and")) &&
      gap.every((link) => is(link, ...LIST_LINKS))
    )
      lists.at(-1).push(token);
    else lists.push([token]);
  }
  return lists;
}

function isRefusedBefore(first) {
  const earlier = before(first, 9);
  // One unknown word may be the verb in "they don't fancy Sapa", but not in "no seafood in Sapa".
  const [nearest, further] = earlier.filter(
    (token) => is(token, "not") || !is(token, ...SMALL_WORDS),
  );
  const lead =
    is(nearest, "unknown") && is(further, "not") && !is(earlier[0], "at", "unknown")
      ? further
      : nearest;
  if (is(lead, "from")) return anyIs(clauseBefore(lead, 5), "change");
  if (is(lead, "swap")) return !anyIs(until(earlier, "swap"), "swapFor");
  if (is(lead, "except")) return !anyIs(clauseBefore(lead), "never", "not");
  if (is(lead, "nor")) return anyIs(before(lead), "not");
  if (!is(lead, "not", "drop", "insteadOf", "cannot")) return false;

  // "Don't skip Hue" wants it.
  return !(is(lead, "drop") && is(firstBut(before(lead, 4), ...SMALL_WORDS), "not", "cannot"));
}

/** "Sapa is out", and further on "they looked at Sapa but ruled it out". */
function isRefusedAfter(last) {
  const near = until(clauseAfter(last, 7), "place");
  const follower = firstBut(near, ...SMALL_WORDS, "linkVerb", "correction", "add", "firmly");
  if (
    anyIs(near, "dropped", "tooMuch") &&
    !anyIs(until(near, "dropped", "tooMuch"), "not", "maybe")
  )
    return true;
  if (is(follower, "not", "outward", "off") && !firstBut(clauseAfter(follower, 4), ...SMALL_WORDS))
    return true;
  if (is(follower, "swapFor") && is(last.previous, "swap")) return true;
  // "Sapa (too cold)", "Sapa is too remote".
  const [excess, quality] = after(last, 4).filter(
    (token) => !is(token, "open", "linkVerb", "dash", "comma", "wasOnce"),
  );
  if (is(excess, "excess") && is(quality, "unknown", "describing")) return true;
  const rest = after(last, 30);
  if (
    anyIs(before(last), "mooted", "compared") &&
    rest.some((token) => is(token, "settled") && anyIs(after(token, 4), "place"))
  )
    return true;
  const next = last.sentence.next;
  const onward = next?.paragraph === last.sentence.paragraph ? next.tokens.slice(0, 12) : [];
  const wasMooted = holds(last.sentence, "mooted");
  const later = until([...rest, ...(wasMooted ? onward : [])], "place");
  return anyIs(later, "droppedIt") || (wasMooted && anyIs(later, "dropped", "tooMuch", "contrast"));
}

function isIncidental(token) {
  const lead = firstBut(before(token, 3), "dayWord", "colon");
  const isStreet = isName(token.previous) && is(token.previous.previous, "number");
  const isPerson = is(token.previous, "title", "greeting") || is(token.next, "company");
  const isGateway = is(token.next, "airport") || is(firstBut(before(token, 3), "of"), "airport");
  const passesThrough =
    anyIs(clauseBefore(token, 3), "transit") ||
    anyIs(until(clauseAfter(token, 5), "place"), "transit");
  const goesStraightOn =
    anyIs(before(token, 4), "arrive", "flight") &&
    anyIs(until(after(token, 8), "place"), "straight");
  return isPerson || isStreet || isGateway || passesThrough || goesStraightOn || is(lead, "origin");
}

/** Each is `{ name, token, status }` with a status of "wanted", "refused" or "incidental". */
function judgePlaces(sentence) {
  return findLists(sentence).flatMap((list) => {
    const refusedFirst = isRefusedBefore(list[0]);
    const refusedLast = isRefusedAfter(list.at(-1));
    const isOffice =
      is(firstBut(before(list[0], 4), ...SMALL_WORDS), "office") || is(list.at(-1).next, "office");
    const commaAt = (token) => is(token.next, "comma");
    const isClosed = list.length > 1 && (!commaAt(list.at(-2)) || is(list[0].previous, "colon"));

    return list.map((token, index) => {
      // "No Sapa, Hue instead" and "Hanoi, Hue, Sapa is out" are not lists of refusals.
      const reaches = index === 0 || (isClosed && !is(list.at(-1).next, "instead", "only"));
      const refused =
        (refusedFirst && reaches) || (refusedLast && (isClosed || token === list.at(-1)));
      const aside =
        isOffice || holds(token.clause, "smallTalk") || (token.aside && token.aside !== "formerly");
      const dropsOld =
        token.aside === "formerly" && holds(sentence, "contrast", "correction", "side");
      const status =
        refused || dropsOld ? "refused" : aside || isIncidental(token) ? "incidental" : "wanted";
      const isDayTrip = [...clauseBefore(token, 4), ...clauseAfter(token, 2)].some(
        (word) => is(word, "dayTrip") && !(word.previous?.tags.number > 1),
      );
      const rivals = list.some(({ next }) => is(next, "or"))
        ? list.map(({ tags }) => tags.place)
        : [];
      return { name: token.tags.place, token, status, isDayTrip, rivals };
    });
  });
}

/** Words of refusal or of the past stand near the place, but no rule tied them to anything. */
function isDoubtful({ token, status }, all) {
  const { clause, sentence } = token;
  if (
    status !== "wanted" ||
    holds(clause, "add", "instead", "only", "settled", "swap", "arrive", "didAlready") ||
    (holds(clause, "not") && holds(clause, "drop"))
  )
    return false;
  if (all.some((place) => place.status !== "wanted")) return false;
  return (
    anyIs(until(clauseBefore(token), "and", "present"), "not", "cannot") ||
    anyIs(until(clauseAfter(token), "and", "with", "place"), "not") ||
    holds(clause, "drop", "pastTense") ||
    holds(sentence, "dropped", "droppedIt", "tooMuch", "past")
  );
}

/** A blank is better than a wrong place, so a doubtful one is left for the agent to add. */
export function findPlaces(sentences) {
  const places = sentences.flatMap((sentence) =>
    judgePlaces(sentence).map((place, _, all) => ({
      ...place,
      isDoubtful: isDoubtful(place, all),
    })),
  );
  const sure = new Set(
    places
      .filter((place) => place.status === "wanted" && !place.isDoubtful)
      .map(({ name }) => name),
  );
  return places.map((place) =>
    place.isDoubtful && sure.size > 0 && !sure.has(place.name)
      ? { ...place, status: "doubtful" }
      : place,
  );
}

function uniqueByName(places) {
  const seen = new Set();
  return places.filter(({ name }) => !seen.has(name) && seen.add(name));
}

/** `{ wanted, refused }` after this message, given what older messages said. */
export function readPlaces(mentions, known) {
  const verdicts = new Map();
  for (const { name, status, token } of mentions) {
    const staysRefused =
      verdicts.get(name) === "refused" && !token.corrects && !holds(token.clause, "add", "settled");
    if (["wanted", "refused"].includes(status) && !staysRefused) verdicts.set(name, status);
  }
  const named = (status) =>
    mentions.filter(
      (mention) => mention.status === status && verdicts.get(mention.name) === status,
    );
  const [wanted, refused] = [named("wanted"), named("refused")].map(uniqueByName);
  const old = known?.wanted ?? [];
  const says = (...tags) => wanted.some(({ token }) => holds(token.sentence, ...tags));
  const isNew = wanted.some(({ name }) => !old.some((place) => place.name === name));
  const onlyThese = wanted.some(
    ({ token }) => is(firstBut(before(token, 3), "filler"), "only") || is(token.next, "only"),
  );
  const restates =
    isNew &&
    refused.length === 0 &&
    !says("add") &&
    (wanted.length > 1 || says("instead", "change", "swap"));
  // "Hue or Hoi An?" is settled by a reply that names one of them.
  const lostToRival = ({ name, rivals }) =>
    !verdicts.has(name) && wanted.some((place) => rivals.includes(place.name));
  const kept =
    onlyThese || restates
      ? []
      : old.filter((place) => verdicts.get(place.name) !== "refused" && !lostToRival(place));
  const stillRefused = (known?.refused ?? []).filter(({ name }) => !verdicts.has(name));
  return { wanted: uniqueByName([...kept, ...wanted]), refused: [...stillRefused, ...refused] };
}
