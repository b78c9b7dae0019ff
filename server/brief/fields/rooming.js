// Free places and single rooms, which change the price but not the head count.
import { before, firstBut, holds, is, tokensWith } from "../text/nearby.js";

/** The figure before a word such as "singles" or "FOC", in its newest mention. */
function countOf(nouns) {
  const figures = nouns
    .filter(({ aside }) => !aside)
    .map((noun) => firstBut(before(noun, 3), "roomWord", "times", "leader", "at")?.tags.number);
  return figures.findLast((figure) => figure !== undefined) ?? null;
}

/** "20+1" and "20 + 1 tour leader" are the trade's way to ask for one free place. */
export function readFreePlaces(sentences, pax) {
  const extra = pax?.counts?.find(
    ({ first, kind }, index) =>
      index > 0 && first.previous?.key === "+" && ["bare", "leader"].includes(kind),
  );
  const isFreePlace = (token) => !is(token.next, "day", "night", "unknown", "half");
  return countOf(tokensWith(sentences, "free").filter(isFreePlace)) ?? extra?.size ?? null;
}

export function readSingles(sentences, pax) {
  const singles = tokensWith(sentences, "room").filter(({ tags }) => tags.room === 1);
  const forEveryone = singles.some(({ clause, aside }) => !aside && holds(clause, "everyone"));
  return countOf(singles) ?? (forEveryone ? (pax?.value ?? null) : null);
}
