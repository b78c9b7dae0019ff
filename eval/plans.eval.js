// Plans 1,000 seeded random briefs on the shipped destination. SEED draws another thousand.
import { HOTEL_TIERS } from "../core/schemas/fields.js";
import { readDestination } from "../server/catalogue/index.js";
import { editDraft, planDraft, priceDraft } from "../server/drafting/index.js";
import { atlasOf } from "../server/planner/atlas.js";
import { dayPriceOf, usualDayPrice } from "../server/planner/checker/priceRule.js";
import { groupBy, sortBy, unique } from "../server/planner/lists.js";
import { sightsOn } from "../server/planner/planned.js";
import { randomBriefs } from "./randomBriefs.js";

const catalogue = await readDestination("vietnam");
const atlas = atlasOf(catalogue);
const briefs = randomBriefs(catalogue, 1000, Number(process.env.SEED ?? 1));

const outcomes = briefs.map((brief) => {
  try {
    return { brief, draft: priceDraft({ draft: planDraft({ brief, catalogue }), catalogue }) };
  } catch (error) {
    return { brief, error };
  }
});
const planned = outcomes.filter(({ draft }) => draft);

/** `faultOf` gives a reason for an outcome that fails, and nothing for one that passes. */
function measure(label, among, targetPct, faultOf) {
  const faults = among
    .map((outcome) => ({ ...outcome, fault: faultOf(outcome) }))
    .filter((o) => o.fault);
  const passed = among.length - faults.length;
  const pct = (100 * passed) / among.length;
  const met = pct >= targetPct;
  const figures = `${passed}/${among.length}`.padStart(10) + `${pct.toFixed(1)}%`.padStart(8);
  console.log(`${label.padEnd(60)}${figures}  ${met ? "ok" : "MISSED"} (${targetPct}%)`);
  if (met) return;
  process.exitCode = 1;
  for (const { fault, brief } of faults.slice(0, 5))
    console.log(`  ${fault}\n    ${JSON.stringify(brief)}`);
}

/** The regions of the places asked for, in the order that the tour first reaches them. */
function regionsOf({ brief, draft }) {
  const reached = unique(draft.days.flatMap((day) => day.places));
  const regions = reached
    .filter((name) => brief.destinations.includes(name))
    .map((name) => atlas.place(name).region);
  return regions.filter((region, index) => region !== regions[index - 1]);
}
const regionOrder = unique(atlas.places.map((place) => place.region));

measure("Planned without a crash", outcomes, 100, ({ error }) => error?.stack);
measure("No hard rule broken", planned, 100, ({ draft }) =>
  draft.findings
    .filter(({ severity }) => severity === "hard")
    .map(({ day, message }) => `Day ${day}: ${message}`)
    .join(" "),
);
measure(
  "Nothing omitted, given three days a place",
  planned.filter(({ brief, draft }) => draft.days.length >= 3 * brief.destinations.length),
  90,
  ({ draft }) => draft.omitted[0]?.reason,
);
measure(
  "Each omission explained in numbers",
  planned.filter(({ draft }) => draft.omitted.length > 0),
  100,
  ({ draft }) => draft.omitted.find(({ reason }) => !/\d/.test(reason))?.reason,
);
measure("No sentence twice", planned, 100, ({ draft }) => {
  const sentences = draft.days.flatMap((day) => unique(day.items));
  return sentences.find((sentence, index) => sentences.indexOf(sentence) !== index);
});
measure(
  "One way through the country, where gateways are free",
  planned.filter(({ brief }) => !brief.wishes?.arrivalPlace && !brief.wishes?.departurePlace),
  95,
  (outcome) => {
    const steps = regionsOf(outcome).map((region) => regionOrder.indexOf(region));
    const turns = unique(steps.slice(1).map((step, index) => Math.sign(step - steps[index])));
    return turns.length > 1 && regionsOf(outcome).join(", ");
  },
);

const requestedIn = ({ brief, draft }) =>
  brief.destinations.filter((name) => !draft.omitted.some(({ place }) => place === name));
// Events can fill a stay, and limited mobility rules out the must-sees of some places.
const sightseeing = planned.filter(
  ({ brief }) => !brief.wishes?.events?.length && !brief.wishes?.limitedMobility,
);
measure(
  "A must-see sight at every place kept, on sightseeing tours",
  sightseeing,
  90,
  (outcome) => {
    const sights = outcome.draft.plan.days.flatMap((day) => sightsOn(atlas, day));
    return requestedIn(outcome).find(
      (name) => !sights.some(({ place, rank }) => place === name && rank === 1),
    );
  },
);

const everyTenth = planned.filter((_, index) => index % 10 === 0);
measure("Indicative prices hold when taken up, every tenth brief", everyTenth, 100, (outcome) => {
  const { brief, draft } = outcome;
  const offers = [...draft.costing.groupSizes, ...draft.costing.hotelTiers];
  const broken = offers.find(({ pax = brief.pax, hotelTier = brief.hotelTier, totalNet }) => {
    const edit = { type: "replan", brief: { ...brief, pax, hotelTier } };
    return editDraft({ draft, catalogue, edit }).totalNet !== totalNet;
  });
  return broken && JSON.stringify(broken);
});

// Every tour that the usual prices speak of: it has a hotel night, and no event.
const tours = planned.filter(
  ({ brief, draft }) => draft.days.length > 1 && !brief.wishes?.events?.length,
);
const fullDayPrice = ({ draft }) => Math.round(dayPriceOf(draft, draft.days.length - 1));
const calendarDayPrice = ({ draft }) => Math.round(dayPriceOf(draft, draft.days.length));

function standing(outcome, priceOf = fullDayPrice) {
  const { low, high } = usualDayPrice(atlas.limits, outcome.brief);
  if (priceOf(outcome) < low) return "below";
  return priceOf(outcome) > high ? "above" : "within";
}

function causeOfMiss(outcome) {
  const { days, findings, plan } = outcome.draft;
  if (standing(outcome) === "above") return "above the range";
  if (days.slice(1, -1).some(({ meals }) => meals.length === 1))
    return "below, with days at leisure";
  if (findings.some(({ rule }) => rule === "beds")) return "below, where a place lacks the tier";
  return plan.budget.swaps.length > 0 ? "below, to meet a budget" : "below, for no such reason";
}

measure(
  "Land price a full day in the tier's usual range",
  tours,
  75,
  (outcome) => standing(outcome) !== "within" && `$${fullDayPrice(outcome)}`,
);
const misses = tours.filter((outcome) => standing(outcome) !== "within");
for (const [cause, { length }] of groupBy(misses, causeOfMiss)) console.log(`  ${length} ${cause}`);
const byCalendar = tours.filter((outcome) => standing(outcome, calendarDayPrice) === "within");
console.log(`  ${byCalendar.length} are in range if arrival and departure count as whole days`);
const byTier = groupBy(tours, ({ brief }) => brief.hotelTier);
for (const tier of HOTEL_TIERS) {
  const prices = sortBy(byTier.get(tier).map(fullDayPrice), (price) => price);
  const [low, middle, high] = [0.1, 0.5, 0.9].map(
    (share) => prices[Math.floor(share * prices.length)],
  );
  console.log(
    `  ${tier}-star: median $${middle} a guest a day, and eight in ten from $${low} to $${high}`,
  );
}
