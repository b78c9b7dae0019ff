// From a brief and a catalogue to a priced, checked draft, and every later change to it.
// Pure, with JSON in and out, so that it can run in a worker.
import { isDeepStrictEqual } from "node:util";
import { subtractAmount } from "../../core/money.js";
import { withinBudget } from "../costing/budget.js";
import { partyOf } from "../costing/index.js";
import { priceLines } from "../costing/lines.js";
import { totalOf } from "../costing/sheet.js";
import { planTrip } from "../planner/plan.js";
import { tripOf } from "../planner/trip.js";
import { handFor, isVariation, varied } from "./alternatives.js";
import { compose, describe, NO_CHANGES } from "./compose.js";
import { EDITS, optionsAt } from "./edits.js";
import { keepRemovals } from "./removals.js";

export { DraftRefusal } from "../planner/refusal.js";

const SIZE_AND_DATES = ["pax", "freePlaces", "singles", "startDate", "endDate"];

const planWithinBudget = (trip, hand) => withinBudget(trip, planTrip(trip, hand.lodgings), hand);

export function planDraft({ brief, catalogue }) {
  const trip = tripOf(brief, catalogue);
  return describe(trip, planWithinBudget(trip, NO_CHANGES), NO_CHANGES);
}

export const priceDraft = ({ draft, catalogue }) =>
  compose(tripOf(draft.brief, catalogue), draft.plan, draft.hand);

export const blankDraft = ({ brief, catalogue }) =>
  compose(tripOf(brief, catalogue), null, NO_CHANGES);

/** A draft built by hand takes new numbers and dates as it is. Other places go to the planner. */
const staysHandmade = ({ plan, brief }, next) =>
  !plan &&
  isDeepStrictEqual(brief.destinations, next.destinations) &&
  SIZE_AND_DATES.some((field) => (brief[field] ?? 0) !== (next[field] ?? 0));

function replan(draft, brief, catalogue) {
  const [trip, next] = [tripOf(draft.brief, catalogue), tripOf(brief, catalogue)];
  const hand = handFor(trip, next, draft.hand);
  if (staysHandmade(draft, brief)) return compose(next, null, hand);
  const sameRoute = draft.plan && isVariation(trip, next) && varied(trip, next, draft);
  const plan = sameRoute || planWithinBudget(next, hand);
  const before = priceLines(partyOf(trip), draft.plan?.days ?? [], draft.hand);
  return compose(next, plan, keepRemovals(before, next, plan.days, hand));
}

export function editDraft({ draft, catalogue, edit: { type, ...fields } }) {
  if (type === "replan") return replan(draft, fields.brief, catalogue);
  const trip = tripOf(draft.brief, catalogue);
  const { plan = draft.plan, hand = draft.hand } = EDITS[type](trip, draft, fields);
  return compose(trip, plan, hand);
}

/** What the night of `day`, or its `slot`, can be swapped for, and what each does to the total. */
export function draftChoices({ draft, catalogue, day, slot }) {
  const trip = tripOf(draft.brief, catalogue);
  const linesFor = (days) => priceLines(partyOf(trip), days, draft.hand).lines;
  const options = optionsAt(trip, draft, { day, slot });
  const before = totalOf(linesFor(draft.plan.days));
  return options.map(({ name, detail, current, fits, apply }) => {
    const lines = linesFor(current ? draft.plan.days : apply());
    const onRequest = lines.some((line) => line.item === name && line.unit === null);
    const priceChange = onRequest ? null : subtractAmount(totalOf(lines), before);
    return { name, detail, current, fits, priceChange };
  });
}
