// Each edit returns the parts of `{ plan, hand }` that it changes.
import { reroute } from "../planner/plan.js";
import { DraftRefusal } from "../planner/refusal.js";
import { activityOptions, isSwappable, lodgingOptions, withoutActivity } from "../planner/swaps.js";
import { writeProgram } from "../planner/text/programText.js";
import { fingerprintOf } from "./compose.js";

const MOST_ADDED_LINES = 200;

const given = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, v]) => v !== undefined));

function refuse(message) {
  throw new DraftRefusal(message);
}

const planOf = (draft) =>
  draft.plan ?? refuse("This draft was built by hand. Edit its days and lines, or plan it again.");
const lineOf = (lines, id) =>
  lines.find((line) => line.id === id) ?? refuse("The draft has no such line.");

function withChange({ hand }, lineId, change) {
  const { [lineId]: _replaced, ...others } = hand.changes;
  return { ...hand, changes: change ? { ...others, [lineId]: change } : others };
}

/** What a night, or one slot of a day, can be swapped for. */
export function optionsAt(trip, draft, { day: number, slot }) {
  const { days } = planOf(draft);
  const day = days[number - 1] ?? refuse(`The tour has no day ${number}.`);
  if (slot == null)
    return day.beds ? lodgingOptions(trip, days, day) : refuse("The last day has no hotel.");
  if (!day.slots[slot] || !isSwappable(day.slots[slot]))
    refuse("This part of the day cannot be swapped.");
  return activityOptions(trip, days, day, slot);
}

const chosen = (options, name) =>
  options.find((option) => option.name === name) ??
  refuse(`${name} is not a choice here. It may be in another place, or already in the tour.`);

// Swaps made for a budget are not described once ops have changed the plan by hand.
const withDays = (draft, days) => ({ ...draft.plan, days, budget: null });

function movedNight({ stays, ...route }, fromStay, toStay) {
  if (!stays[fromStay] || !stays[toStay]) refuse("The route has no such stay.");
  if (fromStay === toStay) refuse("Choose two different stays.");
  const resized = stays.map((stay, index) => ({
    ...stay,
    nights: stay.nights + (index === toStay) - (index === fromStay),
  }));
  // Losing its only night takes a place off the route, which may join two stays at one hub.
  const joined = resized
    .filter((stay) => stay.nights > 0)
    .reduce((kept, stay) => {
      const before = kept.at(-1);
      if (before?.place !== stay.place) return [...kept, stay];
      const trips = [...before.trips, ...stay.trips];
      const events = [...before.events, ...stay.events];
      return kept.with(-1, { ...before, nights: before.nights + stay.nights, trips, events });
    }, []);
  return { ...route, stays: joined };
}

export const EDITS = {
  addLine(trip, { hand }, line) {
    if (hand.added.length >= MOST_ADDED_LINES)
      refuse(`A proposal can have at most ${MOST_ADDED_LINES} added lines.`);
    const added = [...hand.added, { ...line, id: `hand:${hand.nextLine}` }];
    return { hand: { ...hand, added, nextLine: hand.nextLine + 1 } };
  },

  editLine(trip, draft, { lineId, qty, ...fields }) {
    const line = lineOf(draft.lines, lineId);
    const planned = line.plannedQty ?? line.qty;
    const quantity = qty && (qty === planned ? null : { chose: qty, planned });
    const change = { ...draft.hand.changes[lineId], ...given({ ...fields, quantity }) };
    return { hand: withChange(draft, lineId, change) };
  },

  removeLine(trip, draft, { lineId }) {
    const line = lineOf(draft.lines, lineId);
    const added = draft.hand.added.filter(({ id }) => id !== line.id);
    const wasAdded = added.length < draft.hand.added.length;
    return { hand: { ...withChange(draft, lineId, !wasAdded && { removed: true }), added } };
  },

  resetLine(trip, draft, { lineId }) {
    return {
      hand: withChange(draft, lineOf([...draft.lines, ...draft.removedLines], lineId).id, null),
    };
  },

  swapHotel(trip, draft, { day, name }) {
    const days = chosen(optionsAt(trip, draft, { day }), name).apply();
    const { beds, overnight } = days[day - 1];
    const lodgings = { ...draft.hand.lodgings, [`${beds.table}|${overnight}`]: name };
    return { plan: withDays(draft, days), hand: { ...draft.hand, lodgings } };
  },

  swapActivity(trip, draft, { day, slot, name }) {
    const options = optionsAt(trip, draft, { day, slot });
    const { days } = draft.plan;
    const swapped = name
      ? chosen(options, name).apply({ byHand: true })
      : withoutActivity(trip, days, days[day - 1], slot, { byHand: true });
    return { plan: withDays(draft, swapped) };
  },

  moveNight(trip, draft, { fromStay, toStay }) {
    const plan = planOf(draft);
    return { plan: reroute(trip, plan, movedNight(plan.route, fromStay, toStay)) };
  },

  editDay(trip, draft, { day, heading, items, ...where }) {
    const shown = draft.days[day - 1] ?? refuse(`The tour has no day ${day}.`);
    const earlier = shown.byHand ? draft.hand.days[day] : {};
    const place = draft.plan ? fingerprintOf(draft.plan.days[day - 1]) : given(where);
    const written = {
      ...earlier,
      ...place,
      text: { ...earlier.text, ...given({ heading, items }) },
    };
    return { hand: { ...draft.hand, days: { ...draft.hand.days, [day]: written } } };
  },

  editProgram(trip, { hand, plan }, text) {
    const program = { ...hand.program, ...given(text) };
    return { hand: { ...hand, program, writtenFor: writeProgram(trip, plan).title } };
  },
};
