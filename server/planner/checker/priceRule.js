// Do the lines match the plan, add up, and land where such tours usually do?
import {
  compareAmounts,
  exact,
  formatAmount,
  multiplyAmount,
  subtractAmount,
  sumAmounts,
} from "../../../core/money.js";
import { periodsOn, rateRowOn } from "../calendar.js";
import { shareRooms } from "../group.js";
import { sum } from "../lists.js";
import { isAtLeisure } from "../planned.js";
import { listOf, plural } from "../words.js";
import { blocking, eachSlot, hard, slotsOf, warning } from "./findings.js";

const SMALL_GROUP = 16;
const SMALL_GROUP_ALLOWANCE = 1.2;
const ORDINARY_KINDS = ["hotel", "cruise", "transport", "guide", "meal", "activity"];

const arithmetic = ({ lines, totalNet }) => [
  lines.length === 0 && blocking("The proposal has no lines yet."),
  ...lines.map((line) =>
    line.unit === null
      ? blocking(`${line.label} has no rate. Price it before approving.`, {
          index: line.days[0] - 1,
        })
      : line.total !== multiplyAmount(line.unit, line.qty) &&
        blocking(`${line.label} does not multiply out.`),
  ),
  totalNet !== sumAmounts(lines.map((line) => line.total ?? 0)) &&
    blocking("The lines do not add up to the total."),
];

function matchesPlan({ trip: { atlas, group }, days, priced }) {
  const lines = [...priced.lines, ...priced.removed];
  const on = (day, kinds) =>
    lines.filter((l) => kinds.includes(l.kind) && l.days.includes(day.index + 1));
  const free = (slot, day) => {
    const sight = atlas.entry("sights", slot);
    return sight && rateRowOn(sight, day.date)?.rate === "0.00";
  };
  const unpriced = [
    ...eachSlot(days, ["visit", "meal", "event"], (slot, day) => {
      const hasLine = on(day, ["activity", "meal", "event"]).some(
        (line) => line.item === slot.name,
      );
      return slot.name && !hasLine && !free(slot, day) && hard(`${slot.name} has no line.`, day);
    }),
    ...days.flatMap((day) => {
      const legs = slotsOf(day, "travel");
      const flights = legs.filter((leg) => leg.mode === "flight").length;
      return [
        on(day, ["flight"]).length !== flights &&
          hard("The day's flights and their lines differ.", day),
        legs.length > flights &&
          on(day, ["transport"]).length === 0 &&
          hard("The day's transport has no line.", day),
        legs.length > 0 &&
          on(day, ["guide"]).length === 0 &&
          hard("The day's guides have no line.", day),
      ];
    }),
  ];
  const planned = lines.filter((line) => !line.byHand);
  const strays = planned
    .filter((line) => ["activity", "meal", "event"].includes(line.kind))
    .flatMap((line) => [
      line.days.some((day) => !days[day - 1]?.slots.some((slot) => slot.name === line.item)) &&
        hard(`${line.label} is charged but not in the program.`),
      line.basis === "person" &&
        line.qty < group.pax * line.days.length &&
        hard(`${line.label} does not count everyone.`),
    ]);
  const roomLines = lines.filter(
    (line) => ["hotel", "cruise"].includes(line.kind) && line.days.length > 0,
  );
  const needed = group.rooms * days.filter((day) => day.beds).length;
  const charged = sum(roomLines, (line) => line.qty);
  const judge = roomLines.some((line) => line.byHand) ? warning : hard;
  return [
    ...unpriced,
    ...strays,
    charged !== needed && judge(`${plural(charged, "room night")} charged, and ${needed} needed.`),
  ];
}

/** The land price for one guest and one day, without events, singles or the cost of free places. */
export function dayPriceOf({ lines, costing }, dayCount) {
  const ordinary = lines.filter((line) => ORDINARY_KINDS.includes(line.kind));
  const land = exact(sumAmounts(ordinary.map((line) => line.total ?? 0)));
  const shared = land.minus(multiplyAmount(costing.singleSupplement, costing.rooms.singles));
  return shared.div(costing.pax).div(dayCount).toNumber();
}

export function usualDayPrice(limits, { hotelTier, pax }) {
  const allowance = pax < SMALL_GROUP ? SMALL_GROUP_ALLOWANCE : 1;
  return {
    low: limits[`dayPriceLow${hotelTier}`],
    high: Math.round(limits[`dayPriceHigh${hotelTier}`] * allowance),
  };
}

/** What explains a price outside the usual range, so that ops need not hunt for a wrong rate. */
function likelyCause(trip, days, isLow) {
  const { atlas, group, brief } = trip;
  if (!isLow) {
    const periods = days.flatMap((day) => periodsOn(atlas, day.to, day.date));
    const holiday = periods.find(
      (period) => period.surchargePct && atlas.holidays.includes(period),
    );
    return holiday && `It includes the ${holiday.name} surcharge.`;
  }
  const atLeisure = days.filter(isAtLeisure).length;
  const belowTier = days.filter(
    (day) =>
      day.beds && shareRooms(atlas, day, group).some((s) => s.lodging?.tier < brief.hotelTier),
  ).length;
  const causes = [
    atLeisure > 0 && `${plural(atLeisure, "day")} at leisure`,
    belowTier > 0 && `${plural(belowTier, "night")} at a lower tier`,
  ].filter(Boolean);
  return causes.length > 0 && `This one has ${listOf(causes)}.`;
}

function priceBand({ trip, days, priced }) {
  // Events take the place of ordinary meals and visits, so no usual price applies.
  if (trip.nights < 2 || trip.events.length > 0) return false;
  const { low, high } = usualDayPrice(trip.limits, trip.brief);
  // The days of arrival and departure are half days, with one bed between them.
  const dayPrice = Math.round(dayPriceOf(priced, trip.nights));
  if (dayPrice >= low && dayPrice <= high) return false;
  const figures = `The land price is $${dayPrice} a guest a full day; ${trip.brief.hotelTier}-star tours are usually $${low} to $${high}.`;
  return warning([figures, likelyCause(trip, days, dayPrice < low)].filter(Boolean).join(" "));
}

/** By how much the price per paying guest is over the budget; null if it is not. */
export function budgetGap({ wishes: { budgetPerPax } }, { pricePerGuest }) {
  const over = budgetPerPax && compareAmounts(pricePerGuest, budgetPerPax) > 0;
  return over ? subtractAmount(pricePerGuest, budgetPerPax) : null;
}

export function price({ trip, days, priced }) {
  const gap = budgetGap(trip, priced.costing);
  const samples = priced.lines.filter((line) => line.sample).length;
  const losses = priced.lines.filter((l) => l.cost && l.unit && compareAmounts(l.unit, l.cost) < 0);
  return [
    ...arithmetic(priced),
    ...(days ? [...matchesPlan({ trip, days, priced }), priceBand({ trip, days, priced })] : []),
    gap &&
      warning(
        `The price is ${formatAmount(gap)} a guest over the budget of ${formatAmount(trip.wishes.budgetPerPax)}.`,
      ),
    ...priced.removed.map((line) =>
      warning(`${line.label} is in the program, but its line was removed.`),
    ),
    ...priced.lines
      .filter((line) => line.qtyIsStale)
      .map(({ label, qty }) =>
        warning(`${label}: its quantity was set by hand for other numbers, and is now ${qty}.`),
      ),
    priced.idle.length > 0 &&
      warning(
        `${plural(priced.idle.length, "line")} set by hand no longer ${priced.idle.length > 1 ? "match" : "matches"} the program and ${priced.idle.length > 1 ? "are" : "is"} not charged.`,
      ),
    ...losses.map((line) => warning(`${line.label} sells at a loss.`)),
    samples > 0 && warning(`${samples} of the ${priced.lines.length} lines rest on sample rates.`),
  ];
}
