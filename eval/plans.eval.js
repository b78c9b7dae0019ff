// Plans 1,000 seeded random briefs on the shipped destination. SEED draws another thousand.
import { HOTEL_TIERS } from "../core/schemas/fields.js";
import { readDestination } from "../server/catalogue/index.js";
import { planDraft, priceDraft } from "../server/drafting/index.js";
import { atlasOf } from "../server/planner/atlas.js";
import { dayPriceOf, usualDayPrice } from "../server/planner/checker/priceRule.js";
import { groupBy, sortBy, unique } from "../server/planner/lists.js";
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
  console.log(`${label.padEnd(58)}${figures}  ${met ? "ok" : "MISSED"} (${targetPct}%)`);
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

// The usual prices are those of touring programs at the tier: not a weekend, not weeks on one
// beach, not an event program, and not a route through places that lack the tier.
const touring = planned.filter(
  ({ brief, draft }) =>
    draft.days.length >= 4 &&
    draft.days.length <= 4 * brief.destinations.length &&
    !brief.wishes?.events?.length &&
    !draft.findings.some(({ rule }) => rule === "beds"),
);
const dayPrice = ({ draft }) => Math.round(dayPriceOf(draft, draft.days.length));
measure("Land price a day in the tier's usual range", touring, 75, (outcome) => {
  const { low, high } = usualDayPrice(atlas.limits, outcome.brief);
  return (dayPrice(outcome) < low || dayPrice(outcome) > high) && `$${dayPrice(outcome)}`;
});
const byTier = groupBy(touring, ({ brief }) => brief.hotelTier);
for (const tier of HOTEL_TIERS) {
  const prices = sortBy(byTier.get(tier).map(dayPrice), (price) => price);
  const [low, middle, high] = [0.1, 0.5, 0.9].map(
    (share) => prices[Math.floor(share * prices.length)],
  );
  console.log(
    `  ${tier}-star: median $${middle} a guest a day, and eight in ten from $${low} to $${high}`,
  );
}
