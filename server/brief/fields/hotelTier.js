// Reads the class of hotel from stars, or failing those from words such as "luxury".
import { HOTEL_TIERS } from "../../../core/schemas/fields.js";
import { amend } from "../records.js";
import { isGivenUp } from "../text/context.js";
import { isUnticked } from "../text/forms.js";
import {
  after,
  anyIs,
  before,
  clauseAfter,
  clauseBefore,
  firstBut,
  hasTag,
  holds,
  is,
  quote,
  quoteAll,
  tokensWith,
  until,
} from "../text/nearby.js";
import { amountAt } from "../text/numbers.js";

const mayNameTier = hasTag("star", "grade", "hotel", "tierLabel");

function starsAt(first) {
  if (is(first, "starSign") && !is(first.previous, "starSign", "number")) {
    const signs = after(first, 5);
    const run = [
      first,
      ...signs.slice(
        0,
        [...signs, null].findIndex((sign) => !is(sign, "starSign")),
      ),
    ];
    // Asterisks also frame a heading.
    const isRating =
      first.key !== "*" ||
      holds(first.sentence, "hotel", "tierLabel") ||
      (first.previous && !is(first.sentence.tokens[0], "starSign"));
    return run.length >= 3 && isRating ? { first, last: run.at(-1), tier: run.length } : null;
  }
  if (!(first.tags.number <= 5) || (first.inDate && (first.next || first.previous?.inDate)))
    return null;
  const isMix =
    is(first.next, "and") && is(first.next.next, "number") && is(first.next.next.next, "star");
  const { low, high, last } = amountAt(first, isMix && first.tags.number > 2);
  const unit = firstBut(after(last, 2), "dash", "plus");
  const label = firstBut(before(first, 2), "colon");
  const labelled =
    (is(label, "tierLabel") ||
      (is(label, "starSign") && first.glued && is(label.previous, "hotel", "colon")) ||
      (is(label, "hotel") && is(first.previous, "colon") && !unit)) &&
    !is(unit, "night", "day", "people", "room", "roomWord");
  // "No need for 5 star, 3 is fine" leaves the second "star" out.
  const leads = is(
    first.previous,
    "comma",
    "to",
    "contrast",
    "correction",
    "insteadOf",
    "filler",
    "pause",
    "present",
    "choose",
    "thatIs",
    "expects",
  );
  const trails =
    !last.next ||
    is(last.next, "comma", "acceptable", "instead", "linkVerb", "forWhom", "present") ||
    is(last.next.next, "acceptable");
  const isShort =
    low >= 3 &&
    ((leads && trails && (holds(first.sentence, "star") || holds(first.clause, "hotel"))) ||
      (!first.previous &&
        is(last.next, "choose", "acceptable") &&
        holds(first.sentence.previous, "star")));
  const isAnswer =
    low >= 3 &&
    first.sentence.isReply &&
    first.sentence.tokens.length === 1 &&
    first.sentence.next?.startsLine !== false;
  if (!is(unit, "star") && !labelled && !isShort && !isAnswer) return null;
  const isUpgrade = is(first.previous, "from") && anyIs(clauseBefore(first, 7), "change");
  return {
    first,
    last: is(unit, "star") ? unit : last,
    tier: isUpgrade ? high : low,
    isRange: low !== high,
  };
}

/** "Budget" and "standard" have other meanings, so they need a hotel beside them, or to stand alone. */
function gradeAt(token) {
  if (!is(token, "grade")) return null;
  const neighbours = [
    ...until(clauseAfter(token, 2), "linkVerb", "colon", "filler"),
    ...before(token, 3),
  ];
  const isLabel =
    is(token.next, "colon", "money", "number", "currency", "linkVerb", "about", "per") ||
    holds(token.clause, "money");
  const besideHotel = anyIs(neighbours, "hotel", "tierLabel");
  const standsAlone =
    token.clause.tokens.length <= 3 &&
    !is(token.previous, "our", "not", "unknown") &&
    !is(token.next, "unknown", "roomWord", "room", "notice");
  const fits = is(token, "twoFaced")
    ? (besideHotel || standsAlone) && !(isLabel && !is(token.previous, "colon"))
    : !is(token.next, "company");
  return fits ? { first: token, last: token, tier: token.tags.grade, inWords: true } : null;
}

/** Each is `{ first, last, tier, place?, forBoat }`. */
export function findTiers(sentence) {
  const tiers = [];
  if (
    !mayNameTier(sentence) &&
    !mayNameTier(sentence.previous) &&
    !(sentence.isReply && sentence.tokens.length === 1)
  )
    return tiers;
  for (const token of tokensWith(sentence, "number", "starSign", "grade")) {
    if (token.aside || token.start < tiers.at(-1)?.last.end) continue;
    const found = starsAt(token) ?? gradeAt(token);
    if (!found || found.tier > 5) continue;
    const later = until(clauseAfter(found.last, 6), "number", "grade");
    const noun = firstBut(later.slice(0, 3), "place", "night", "describing");
    const subject =
      [noun, ...clauseBefore(token, 3)].find((word) => is(word, "hotel", "boat", "vehicle")) ??
      noun;
    const refused =
      (!found.isRange && isGivenUp(token)) ||
      isUnticked(token) ||
      (holds(token.clause, "hired") &&
        anyIs(before(token, 7), "hired") &&
        !anyIs(before(token, 7), "and", "with", "plus", "comma")) ||
      is(firstBut(later, "hotel"), "wasOnce") ||
      (anyIs(later, "tooMuch", "dropped") && !anyIs(before(token, 2), "below"));
    const place = firstBut(later, "hotel", "filler", "at", "dayWord", "boat", "unknown");
    tiers.push(
      amend(found, {
        counts:
          !refused &&
          (is(noun, "boat") || !is(noun, "vehicle", "notHotel")) &&
          !(found.inWords && is(subject, "vehicle")),
        forBoat: is(subject, "boat"),
        place: is(place, "place") ? place.tags.place : undefined,
      }),
    );
  }
  return tiers.filter(({ counts }) => counts);
}

/** "Go up a category", "drop the hotels by one star": 1 or -1, or 0 for a change of unknown size. */
function stepIn(clause) {
  if (!holds(clause, "hotel", "star", "step") || holds(clause, "maybe", "not", "place", "boat"))
    return null;
  const cue = clause.tokens.find(
    (token) => !token.aside && is(token, "higher", "lower", "dearer", "cheaper"),
  );
  const isOneStep = clause.tokens.some(
    (token) =>
      is(token, "star", "step") &&
      (token.previous?.tags.number === 1 || is(token.previous, "one") || token.next === cue),
  );
  if (cue && isOneStep) return is(cue, "higher", "dearer") ? 1 : -1;
  const isOfHotels =
    is(cue, "dearer", "cheaper") && anyIs([...before(cue, 2), ...after(cue, 3)], "hotel");
  return isOfHotels ||
    (holds(clause, "hotel") && holds(clause, "undecided") && !holds(clause, "or"))
    ? 0
    : null;
}

/** The known tier after a reply that names no stars. Null when it changes by an unknown step. */
function stepped(known, sentences) {
  const clause = sentences.flatMap(({ clauses }) => clauses).find((one) => stepIn(one) !== null);
  const isRefused = ({ previous, clause: own }) =>
    previous?.tags.number === known.value && holds(own, "tooMuch", "dropped");
  if (!clause) return tokensWith(sentences, "star").some(isRefused) ? null : known;
  const value = known.value + stepIn(clause);
  const evidence = [...known.evidence, quoteAll(clause)];
  return value !== known.value && HOTEL_TIERS.includes(value) ? { value, evidence } : null;
}

/** The tier after this message, given what older messages said. Of several, the lowest. */
export function readHotelTier({ tiers, sentences }, known) {
  const revised = known && stepped(known, sentences);
  if (revised && revised !== known && tiers.every(({ tier, inWords }) => inWords || tier === 1))
    return revised;
  const narrow = (list, test) => (list.some(test) ? list.filter(test) : list);
  const forHotels = known
    ? tiers.filter(({ forBoat }) => !forBoat)
    : narrow(tiers, ({ forBoat }) => !forBoat);
  const stated = narrow(
    forHotels.filter(({ tier }) => tier > 1),
    ({ inWords }) => !inWords,
  );
  const meant = narrow(
    stated,
    ({ first, last }) =>
      !holds(first.clause, "habit", "pastTense", "mooted") &&
      !anyIs(until(clauseAfter(last, 3), "without", "no", "and", "with"), "not", "excess"),
  );
  const current = narrow(meant, ({ first }) => first.corrects);
  const isTurn =
    current.length > 1 &&
    current.at(-1).first.sentence !== current[0].first.sentence &&
    current[0].first.corrects;
  const candidates = isTurn ? current.slice(-1) : current;
  const lowest = candidates.reduce((a, b) => (b.tier < a.tier ? b : a), candidates[0]);
  if (
    !lowest ||
    (known &&
      lowest.inWords &&
      !holds(lowest.first.sentence, "hotel", "change", "correction", "instead"))
  )
    return revised;
  const isRange = lowest.isRange || candidates.some(({ tier }) => tier !== lowest.tier);
  return {
    value: Math.max(lowest.tier, HOTEL_TIERS[0]),
    evidence: [quote(lowest.first, lowest.last)],
    guess: (lowest.inWords && "fromWords") || (isRange && "lowerEnd"),
  };
}
