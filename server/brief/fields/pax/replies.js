// What a reply says of a known head count without giving a new one.
import { amend } from "../../records.js";
import {
  anyIs,
  clauseAfter,
  clauseBefore,
  holds,
  is,
  SPANS,
  tokensWith,
} from "../../text/nearby.js";
import { describesPart } from "./links.js";

const PEOPLE = ["people", "member", "child", "leader", "couple", "relative", "spouse", "someone"];
const OTHER_FIELDS = ["place", "star", "hotel", "datesWord", "month", "money", "event", ...SPANS];
const REVISING = ["dropOut", "joined", "grown", "shrunk", "uncounted", "change", "undecided"];

/** Where the group is "28 students and 3 staff", a reply may recount one sort, or leave it at home. */
export function withRecounts(parties, sentences, known) {
  const parts = known.counts?.length > 1 ? known.counts : [];
  const partFor = (noun) =>
    parts.find((part) => part.noun && part.kind !== "people" && part.noun.key === noun?.key);
  const asChange = (party) => {
    if (party.change || party.isFinal || party.counts.length > 1 || describesPart(party))
      return party;
    const part = partFor(party.noun ?? clauseBefore(party.first, 4).find(partFor));
    const isNew =
      part &&
      (holds(party.first.sentence, "correction", "change", "insteadOf") ||
        party.size > part.size * 0.7);
    return isNew ? amend(party, { size: party.size - part.size, change: 1 }) : party;
  };
  const staysHome = (noun) =>
    partFor(noun) &&
    anyIs(clauseAfter(noun, 3), "dropped", "dropOut") &&
    !holds(noun.clause, "number", "someone", "one");
  const leftAtHome = tokensWith(sentences, "member", "child", "leader")
    .filter(staysHome)
    .map((noun) => ({
      first: noun,
      last: noun.clause.tokens.at(-1),
      size: partFor(noun).size,
      change: -1,
    }));
  return [...parties.map(asChange), ...leftAtHome];
}

const isAboutGroup = (clause) =>
  holds(clause, ...PEOPLE, "countLabel", "groupOf") && !holds(clause, ...OTHER_FIELDS);

/** The token in "the group has doubled", whose `scaled` is the new size in percent. */
export const findScaling = (sentences) =>
  tokensWith(sentences, "scaled").find(
    ({ clause }) => isAboutGroup(clause) && !holds(clause, "maybe", "about"),
  );

function isRevision(cue) {
  const { sentence, clause, aside } = cue;
  if (
    aside ||
    is(clause.tokens[0], "never") ||
    holds(clause, "maybe", "same", "unchanged", ...OTHER_FIELDS)
  )
    return false;
  if (!is(cue, "dropOut", "joined")) {
    return (
      holds(clause, "sizeWord", "groupOf") &&
      !holds(clause, "not", "paperwork") &&
      !is(cue, "higher", "lower", "later")
    );
  }
  // Only people pull out, but anything can be "cancelled" or "added".
  if (is(cue, "dropped", "shorten", "add", "everyday")) return isAboutGroup(clause);
  return !holds(clause, "paperwork", "organisation") && !holds(sentence, "datesWord", "month");
}

/** Whether a sentence says that the number of travellers has changed, or is no longer known. */
export const revisesPax = (sentence) =>
  holds(sentence, "paxOpen") || tokensWith(sentence, ...REVISING).some(isRevision);
