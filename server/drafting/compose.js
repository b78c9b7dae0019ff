// A draft is derived, every time, from three things: the brief, the plan and ops' own changes.
import { DAY_MEALS } from "../../core/schemas/package.js";
import { costPlan } from "../costing/index.js";
import { blocking, warning } from "../planner/checker/findings.js";
import { checkPlan, mostSeriousFirst } from "../planner/checker/index.js";
import { formatTime } from "../planner/clock.js";
import { placesOn, staysOf } from "../planner/planned.js";
import { isSwappable } from "../planner/swaps.js";
import { writeDays } from "../planner/text/dayText.js";
import { writeNotes } from "../planner/text/notes.js";
import { writeProgram } from "../planner/text/programText.js";
import { shareRooms } from "../planner/group.js";
import { capitalised, listOf } from "../planner/words.js";
import { indicativePrices } from "./alternatives.js";

/** Ops' changes: lines added and changed, text by day number, and hotels chosen by "table|place". */
export const NO_CHANGES = {
  added: [],
  changes: {},
  days: {},
  program: {},
  lodgings: {},
  nextLine: 1,
};

/** Text that ops wrote belongs to a day's journey, and may be stale if its contents have changed. */
export const fingerprintOf = (day) => ({
  journey: [day.from, day.via, day.to].join("|"),
  contents: [...day.slots.map((slot) => slot.name), day.beds?.names[0]].filter(Boolean).join("|"),
});

function hotelOf({ atlas, group }, day) {
  if (!day.beds) return null;
  const names = shareRooms(atlas, day, group).map(({ name, lodging }) =>
    lodging ? `${name} (${lodging.tier}-star)` : name,
  );
  return `${listOf(names)} or similar`;
}

function activityName(slot) {
  if (slot.kind === "free") return "Free time";
  if (slot.kind !== "meal") return slot.name;
  return `${capitalised(slot.meals[0])} ${slot.name ? `at ${slot.name}` : "on own account"}`;
}

function plannedDays(trip, plan, hand) {
  const texts = writeDays(trip, plan.days);
  return plan.days.map((day) => {
    const written = hand.days[day.index + 1];
    const byHand = written?.journey === fingerprintOf(day).journey;
    const served = day.slots.filter((slot) => slot.table !== "own").flatMap((slot) => slot.meals);
    return {
      day: day.index + 1,
      date: day.date,
      city:
        day.via && (day.from === day.to || !day.overnight) ? day.via : (day.overnight ?? day.from),
      overnight: day.overnight,
      places: placesOn(day),
      ...texts[day.index],
      ...(byHand && written.text),
      hotel: hotelOf(trip, day),
      meals: DAY_MEALS.filter(
        (meal) => served.includes(meal) || (meal === "breakfast" && day.index > 0),
      ),
      byHand,
      activities: day.slots.flatMap((slot, position) =>
        isSwappable(slot)
          ? [
              {
                slot: position,
                kind: slot.kind,
                time: formatTime(slot.start),
                name: activityName(slot),
              },
            ]
          : [],
      ),
    };
  });
}

/** With no plan, a day is where ops last said the group was. */
function handmadeDays(trip, hand) {
  let city = trip.requested[0]?.name ?? trip.brief.destinations[0];
  return trip.dates.map((date, index) => {
    const written = hand.days[index + 1];
    city = written?.city ?? city;
    const last = index === trip.nights;
    return {
      day: index + 1,
      date,
      city,
      overnight: last ? null : city,
      places: [city],
      heading: city,
      items: [],
      ...written?.text,
      hotel: (!last && written?.hotel) || null,
      meals: [],
      byHand: Boolean(written),
      activities: [],
    };
  });
}

const routeOf = (trip, days) =>
  staysOf(days).map(({ place, nights, day }) => ({
    place,
    nights,
    day: day.day,
    scene: trip.atlas.place(place)?.scene ?? "city",
  }));

function textFindings(trip, plan, hand, days) {
  const found = days.map(({ items, byHand }, index) => {
    const written = hand.days[index + 1];
    if (items.length === 0) return blocking("This day has no text yet.", { index });
    if (!plan || !written) return false;
    if (!byHand)
      return warning("The route changed, so the text written by hand is set aside.", { index });
    const stale = written.contents !== fingerprintOf(plan.days[index]).contents;
    return stale && warning("This day changed after its text was written by hand.", { index });
  });
  const outdated =
    hand.writtenFor &&
    hand.writtenFor !== writeProgram(trip, plan).title &&
    warning("The tour changed after its title or introduction was written by hand.");
  return [...found, outdated].filter(Boolean).map((finding) => ({ rule: "text", ...finding }));
}

/** The draft as far as the itinerary stage takes it. */
export function describe(trip, plan, hand) {
  const days = plan ? plannedDays(trip, plan, hand) : handmadeDays(trip, hand);
  const scenes = days.flatMap((day) => day.places).map((name) => trip.atlas.place(name)?.scene);
  return {
    brief: trip.brief,
    ...writeProgram(trip, plan),
    ...hand.program,
    route: routeOf(trip, days),
    scene: scenes.find((scene) => scene && scene !== "city") ?? "city",
    days,
    lines: [],
    removedLines: [],
    totalNet: "0.00",
    costing: null,
    margin: null,
    inclusions: [],
    exclusions: [],
    notes: plan ? writeNotes(trip, plan) : [],
    omitted: plan?.omitted ?? [],
    wishes: [],
    findings: [],
    plan,
    hand,
  };
}

export function compose(trip, plan, hand) {
  const own = costPlan(trip, plan?.days ?? [], hand);
  const matched = { ...hand, changes: own.changes };
  const others = indicativePrices(trip, { plan, hand: matched, priced: own });
  const priced = { ...own, costing: { ...own.costing, ...others } };
  const { lines, totalNet, costing, margin, inclusions, exclusions } = priced;
  const draft = describe(trip, plan, matched);
  const { findings, wishes } = checkPlan({ trip, plan, priced });
  return {
    ...draft,
    lines,
    removedLines: priced.removed.map(({ id, label }) => ({ id, label })),
    totalNet,
    costing,
    margin,
    inclusions,
    exclusions,
    wishes,
    findings: mostSeriousFirst([...findings, ...textFindings(trip, plan, hand, draft.days)]),
  };
}
