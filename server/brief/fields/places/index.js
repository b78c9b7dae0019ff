// Judges each place that a message names: wanted, ruled out, or no part of the trip.
import { amend, gather } from "../../records.js";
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
  isName,
  tokensWith,
  until,
} from "../../text/nearby.js";
import { isUnticked } from "../../text/forms.js";
import { isAskedAgain, isDoubtful } from "./doubts.js";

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
      gap.every((link) => is(link, ...LIST_LINKS, "maybe"))
    )
      lists.at(-1).push(token);
    else lists.push([token]);
  }
  return lists;
}

/** An item of a list headed "Places to avoid:". */
function isUnderRefusal({ heading }) {
  const words = heading?.clauses.at(-2) ?? heading?.clauses[0];
  return holds(words, "drop", "dropped", "not") && words.tokens.length < 7;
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
  if (isUnticked(first) || isUnderRefusal(first.sentence)) return true;
  if (is(lead, "over")) return holds(lead.clause, "choose") && anyIs(before(lead, 3), "place");
  if (is(lead, "from")) return anyIs(clauseBefore(lead, 5), "change");
  if (is(lead, "swap") && !anyIs(earlier, "colon"))
    return !anyIs(until(earlier, "swap"), "swapFor");
  if (is(lead, "except")) return !anyIs(clauseBefore(lead), "never", "not");
  if (is(lead, "nor")) return anyIs(before(lead), "not");
  if (is(lead, "dropped") && is(earlier[0], "colon") && !lead.previous) return true;
  if (!is(lead, "not", "drop", "insteadOf", "cannot")) return false;

  // "Don't skip Hue" and "we can't come and not see Hue" want it.
  if (is(lead, "not") && anyIs(until(clauseBefore(lead), "place"), "cannot")) return false;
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
  // "Take Sapa off", "Sapa lassen wir aus", "Sapa: no".
  const parts =
    anyIs([last.previous, last.next], "parting") && anyIs(near.slice(0, 5), "off", "outward");
  if (
    parts ||
    (is(last.next, "colon", "dash") && is(last.next.next, "not") && after(last, 4).length < 4)
  )
    return true;
  // "Sapa (too cold)", "Sapa is too remote".
  const [excess, quality] = after(last, 4).filter(
    (token) => !is(token, "open", "linkVerb", "dash", "comma", "wasOnce", "becomes", "us"),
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
  const wasMooted = tokensWith(last.sentence, "mooted").some(({ next }) => !is(next, "colon"));
  const later = until([...rest, ...(wasMooted ? onward : [])], "place");
  return anyIs(later, "droppedIt") || (wasMooted && anyIs(later, "dropped", "tooMuch", "contrast"));
}

/** "Our office in Hanoi", but not "we would like to visit a school in Mai Chau". */
function isAddress(list) {
  const isVisited =
    anyIs(clauseBefore(list[0]), "routeWord", "wish", "mustSee", "day", "night", "hotel") &&
    !holds(list[0].clause, "paperwork");
  const lead = firstBut(before(list[0], 4), ...SMALL_WORDS);
  return (is(lead, "office") && !isVisited) || is(list.at(-1).next, "office");
}

/** "Saigon Star Travel", but not "a Hanoi street food tour". */
function isInFirmName({ next }) {
  const last = isName(next) ? next.next : next;
  return is(last, "company") && last.raw !== last.lower;
}

function isIncidental(token) {
  const lead = firstBut(before(token, 3), "dayWord", "colon");
  const isStreet = isName(token.previous) && is(token.previous.previous, "number");
  const isPerson =
    is(token.previous, "title", "greeting") ||
    isInFirmName(token) ||
    (is(token.sentence.tokens[0], "senderLabel") && is(token.sentence.tokens[1], "colon"));
  const isGateway = is(token.next, "airport") || is(firstBut(before(token, 3), "of"), "airport");
  const passesThrough =
    clauseBefore(token, 3).some(
      (word) =>
        is(word, "transit") &&
        (!is(word, "via") || holds(token.clause, "flight", "arrive", "goHome", "depart")),
    ) || anyIs(until(clauseAfter(token, 5), "place", "via"), "transit");
  const goesStraightOn =
    anyIs(before(token, 4), "arrive", "flight") &&
    anyIs(until(after(token, 8), "place"), "straight");
  // "Hà Nội đi Hạ Long" sets out from the first.
  const setsOut =
    is(token.next, "goesTo") &&
    is(token.next.next, "place") &&
    !anyIs(before(token), "place", "then", "arrive", "dayNumber");
  const isFile = is(token.next, "oldFile") || is(token.previous, "namesake");
  return (
    setsOut ||
    isFile ||
    isPerson ||
    isStreet ||
    isGateway ||
    passesThrough ||
    goesStraightOn ||
    is(lead, "origin")
  );
}

/** Each is `{ name, token, status }` with a status of "wanted", "refused" or "incidental". */
function judgePlaces(sentence) {
  return findLists(sentence).flatMap((list) => {
    const refusedFirst = isRefusedBefore(list[0]);
    const refusedLast = isRefusedAfter(list.at(-1));
    const isOffice = isAddress(list);
    const commaAt = (token) => is(token.next, "comma");
    const isClosed = list.length > 1 && (!commaAt(list.at(-2)) || is(list[0].previous, "colon"));

    return list.map((token, index) => {
      // "No Sapa, Hue instead" and "Hanoi, Hue, Sapa is out" are not lists of refusals.
      const reaches = index === 0 || (isClosed && !is(list.at(-1).next, "instead", "only"));
      const refused =
        (refusedFirst && reaches) || (refusedLast && (isClosed || token === list.at(-1)));
      const aside =
        isOffice ||
        holds(token.clause, "smallTalk") ||
        (token.aside &&
          token.aside !== "formerly" &&
          !(token.aside === "past" && isAskedAgain(token)));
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

/** A blank is better than a wrong place, so a doubtful one is left for the agent to add. */
export function findPlaces(sentences) {
  const places = gather(sentences, (sentence) =>
    judgePlaces(sentence).map((place, _, all) =>
      amend(place, { isDoubtful: place.status === "wanted" && isDoubtful(place.token, all) }),
    ),
  );
  const sure = new Set(
    places
      .filter((place) => place.status === "wanted" && !place.isDoubtful)
      .map(({ name }) => name),
  );
  return places.map((place) =>
    place.isDoubtful && sure.size > 0 && !sure.has(place.name)
      ? amend(place, { status: "doubtful" })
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
  const old = known?.wanted ?? [];
  for (const { name, status, token, isDoubtful } of mentions) {
    if (isDoubtful && old.length > 0) continue;
    const staysRefused =
      verdicts.get(name) === "refused" && !token.corrects && !holds(token.clause, "add", "settled");
    if (["wanted", "refused"].includes(status) && !staysRefused) verdicts.set(name, status);
  }
  const named = (status) =>
    mentions.filter(
      (mention) => mention.status === status && verdicts.get(mention.name) === status,
    );
  const [wanted, refused] = [named("wanted"), named("refused")].map(uniqueByName);
  const says = (...tags) => wanted.some(({ token }) => holds(token.sentence, ...tags));
  const isNew = wanted.some(({ name }) => !old.some((place) => place.name === name));
  const onlyThese = wanted.some(
    ({ token }) =>
      is(firstBut(before(token, 3), "filler"), "only") ||
      is(token.next, "only") ||
      holds(token.sentence, "dropRest"),
  );
  const restates =
    isNew &&
    refused.length === 0 &&
    !says("add", "tagsOn") &&
    (wanted.length > 1 || says("instead", "change", "swap", "drop"));
  // "Hue or Hoi An?" is settled by a reply that names one of them.
  const lostToRival = ({ name, rivals }) =>
    !verdicts.has(name) && wanted.some((place) => rivals.includes(place.name));
  const kept =
    onlyThese || restates || (wanted.length > 1 && says("newPlan"))
      ? []
      : old.filter((place) => verdicts.get(place.name) !== "refused" && !lostToRival(place));
  const stillRefused = (known?.refused ?? []).filter(({ name }) => !verdicts.has(name));
  return { wanted: uniqueByName([...kept, ...wanted]), refused: [...stillRefused, ...refused] };
}
