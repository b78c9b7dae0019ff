// Reconciles a message's places with what older messages said.
import { amend } from "../../records.js";
import { anyIs, before, clauseBefore, firstBut, holds, is, tokensWith } from "../../text/nearby.js";

function uniqueByName(places) {
  const seen = new Set();
  return places.filter(({ name }) => !seen.has(name) && seen.add(name));
}

/** The last word on each place. One that was ruled out comes back only in so many words. */
function verdictsOf(mentions, hasKnownRoute) {
  const verdicts = new Map();
  for (const { name, status, token, isDoubtful } of mentions) {
    if ((status !== "wanted" && status !== "refused") || (isDoubtful && hasKnownRoute)) continue;
    const staysRefused =
      verdicts.get(name) === "refused" && !token.corrects && !holds(token.clause, "add", "settled");
    if (!staysRefused) verdicts.set(name, status);
  }
  return verdicts;
}

/** Whether the places that a reply wants are the whole route, and not additions to the old one. */
function replacesRoute(old, wanted, refused) {
  const says = (...tags) => wanted.some(({ token }) => holds(token.sentence, ...tags));
  const isOnly = ({ token }) =>
    is(firstBut(before(token, 3), "filler"), "only") || is(token.next, "only");
  if (wanted.some(isOnly) || says("dropRest") || (wanted.length > 1 && says("newPlan")))
    return true;
  return (
    wanted.some(({ name }) => !old.some((place) => place.name === name)) &&
    refused.length === 0 &&
    !says("add", "tagsOn") &&
    !anyIs(before(wanted[0].token, 2), "then") &&
    (wanted.length > 1 || says("instead", "change", "swap", "drop"))
  );
}

/** "Drop the last stop" can be followed. After "drop the north", the agent must pick the places. */
function withoutUnnamedStop(old, sentences) {
  const part = tokensWith(sentences, "routePart").find(
    (token) =>
      anyIs(clauseBefore(token, 3), "drop") && !holds(token.clause, "not", "maybe", "interest"),
  );
  if (!part) return old;
  if (is(part.previous, "lastOne")) return old.slice(0, -1);
  return part.previous.tags.ordinal === 1 ? old.slice(1) : [];
}

/** In "substitute Hue for Sapa" and "move the Sapa nights to Hue", the known route tells which goes. */
function withSwap(mentions, old) {
  const isOld = ({ name }) => old.some((place) => place.name === name);
  if (mentions.length !== 2 || mentions.filter(isOld).length !== 1) return mentions;
  const [{ clause, aside }, second] = mentions.map(({ token }) => token);
  const swaps =
    clause === second.clause &&
    is(second.previous, "swapFor") &&
    holds(clause, "swap", "moved", "instead") &&
    !holds(clause, "number", "not", "cannot");
  if (!swaps || aside) return mentions;
  return mentions.map((place) =>
    amend(place, { status: isOld(place) ? "refused" : "wanted", isDoubtful: false }),
  );
}

/** `{ wanted, refused }` after this message, given what older messages said. */
export function readPlaces({ places, sentences }, known) {
  const old = known.wanted;
  const mentions = withSwap(places, old);
  const verdicts = verdictsOf(mentions, old.length > 0);
  const [wanted, refused] = ["wanted", "refused"].map((verdict) =>
    uniqueByName(
      mentions.filter(({ name, status }) => status === verdict && verdicts.get(name) === verdict),
    ),
  );
  if (old.length + known.refused.length === 0) return { wanted, refused };

  // "Hue or Hoi An?" is settled by a reply that names one of them.
  const lostToRival = ({ name, rivals }) =>
    !verdicts.has(name) && wanted.some((place) => rivals.includes(place.name));
  const standing = verdicts.size > 0 ? old : withoutUnnamedStop(old, sentences);
  const kept = replacesRoute(old, wanted, refused)
    ? []
    : standing.filter((place) => verdicts.get(place.name) !== "refused" && !lostToRival(place));
  const stillRefused = known.refused.filter(({ name }) => !verdicts.has(name));
  return { wanted: uniqueByName([...kept, ...wanted]), refused: [...stillRefused, ...refused] };
}
