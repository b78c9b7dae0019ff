// Meets a budget with the fewest swaps: each round takes the one that saves most. The tier, the
// events, the route and the must-see sights are never touched.
import {
  compareAmounts,
  divideAmount,
  exact,
  multiplyAmount,
  sumAmounts,
} from "../../core/money.js";
import { isPaidMeal, ownAccount } from "../planner/suppliers.js";
import { activityOptions, isSwappable, lodgingOptions, withoutActivity } from "../planner/swaps.js";
import { partyOf } from "./index.js";
import { priceLines } from "./lines.js";
import { bedServices, slotServices } from "./services.js";
import { totalOf } from "./sheet.js";

/** Infinite while anything is on request, so that such a swap never looks like a saving. */
const priceOf = (services) =>
  exact(
    services.some(({ unit }) => unit === null)
      ? Infinity
      : sumAmounts(services.map(({ unit, count }) => multiplyAmount(unit, count))),
  );

function lodgingSwaps(trip, party, days, chosenByOps) {
  const firstNights = days.filter(
    (day, index) =>
      day.beds &&
      !chosenByOps[`${day.beds.table}|${day.overnight}`] &&
      !days.slice(0, index).some((d) => d.stay === day.stay && d.beds.table === day.beds.table),
  );
  return firstNights.flatMap((night) => {
    const nights = days.filter((d) => d.stay === night.stay && d.beds?.table === night.beds.table);
    const priceAt = (names) =>
      priceOf(
        nights.flatMap((day) => bedServices(party, { ...day, beds: { ...day.beds, names } })),
      );
    const options = lodgingOptions(trip, days, night);
    const { tier } = options.find((option) => option.current).entry;
    return options
      .filter((option) => option.fits && !option.current && option.entry.tier === tier)
      .map(({ name }) => ({
        part: `${night.beds.table} ${night.stay}`,
        saving: priceAt(night.beds.names).minus(priceAt([name])),
        note: `${name} in place of ${night.beds.names[0]}`,
        apply: (now) =>
          lodgingOptions(trip, now, now[night.index])
            .find((option) => option.name === name)
            .apply(),
      }));
  });
}

function activitySwaps(trip, party, days, day, slot, position) {
  const price = (of) => priceOf(slotServices(party, day, of));
  const part = `${day.index} ${position}`;
  const replace = (replacement) => (now) =>
    now.map((d) =>
      d.index === day.index ? { ...d, slots: d.slots.with(position, replacement) } : d,
    );
  if (slot.kind === "visit") {
    if (trip.atlas.entry("sights", slot).rank === 1 || slot.place === day.via) return [];
    const apply = (now) => withoutActivity(trip, now, now[day.index], position);
    return [
      { part, saving: price(slot), note: `free time in place of ${slot.name}`, apply, cut: true },
    ];
  }
  if (slot.kind !== "event" && !isPaidMeal(slot)) return [];
  const cheaper = activityOptions(trip, days, day, position)
    .filter((option) => option.fits && !option.current)
    .filter(({ entry }) => (slot.diets ?? []).every((diet) => entry.diets.includes(diet)))
    .map(({ name, replacement }) => ({
      part,
      takes: slot.kind === "meal" && `${slot.place}|${name}`,
      saving: price(slot).minus(price(replacement)),
      note: `${name} in place of ${slot.name}`,
      apply: replace(replacement),
    }));
  // The welcome and farewell dinners stay.
  const optional =
    slot.kind === "meal" &&
    slot.meals[0] === "dinner" &&
    day.index > 0 &&
    day.index < trip.nights - 1;
  const note = `dinner on day ${day.index + 1} on own account`;
  const dropped = { part, saving: price(slot), note, apply: replace(ownAccount(slot)), cut: true };
  return optional ? [...cheaper, dropped] : cheaper;
}

/**
 * `{ days, swaps }` within the budget, or else the days as they were with `lowest`, the price per
 * guest that every swap together would reach. Exchanges alone are tried before anything is cut.
 */
function meetBudget(trip, days, hand) {
  const party = partyOf(trip);
  const perGuest = (of) =>
    divideAmount(totalOf(priceLines(party, of, hand).lines), trip.group.payingPax);
  const affordable = (price) => compareAmounts(price, trip.wishes.budgetPerPax) <= 0;
  const within = (of) => affordable(perGuest(of));
  if (!trip.wishes.budgetPerPax || within(days)) return { days, swaps: [], lowest: null };

  const all = [
    ...lodgingSwaps(trip, party, days, hand.lodgings),
    ...days.flatMap((day) =>
      day.slots.flatMap((slot, position) =>
        isSwappable(slot) && !slot.byHand
          ? activitySwaps(trip, party, days, day, slot, position)
          : [],
      ),
    ),
  ]
    .filter(({ saving }) => saving.isFinite() && saving.gt(0))
    .sort((a, b) => b.saving.comparedTo(a.saving));

  const compatible = (swaps) =>
    swaps.reduce((chosen, swap) => {
      const clashes = (other) =>
        other.part === swap.part || (swap.takes && other.takes === swap.takes);
      return chosen.some(clashes) ? chosen : [...chosen, swap];
    }, []);
  const applied = (swaps) => swaps.reduce((now, swap) => swap.apply(now), days);
  const everything = compatible(all);
  const lowest = perGuest(applied(everything));
  if (!affordable(lowest)) return { days, swaps: [], lowest };
  const exchanges = compatible(all.filter((swap) => !swap.cut));
  const enough = within(applied(exchanges)) ? exchanges : everything;

  let [tooFew, needed] = [0, enough.length];
  while (needed - tooFew > 1) {
    const middle = Math.floor((tooFew + needed) / 2);
    if (within(applied(enough.slice(0, middle)))) needed = middle;
    else tooFew = middle;
  }
  const swaps = enough.slice(0, needed);
  return { days: applied(swaps), swaps: swaps.map((swap) => swap.note), lowest: null };
}

/** The plan with any swaps that its budget needs, and a record of them. */
export function withinBudget(trip, plan, hand) {
  const { days, ...budget } = meetBudget(trip, plan.days, hand);
  return { ...plan, days, budget };
}
