// Marks each wish of the brief as met, changed or not included, from the finished plan.
import { formatDay } from "../../../core/days.js";
import { formatAmount } from "../../../core/money.js";
import { HOUR, lengthOf } from "../clock.js";
import { shareRooms } from "../group.js";
import { sum, unique } from "../lists.js";
import { placesIn, unseenPlaces } from "../planned.js";
import { CERTIFIED_DIETS } from "../trip.js";
import { capitalised, dietName, languageName, listOf, plural } from "../words.js";
import { changed, met, notIncluded, slotsOf } from "./findings.js";
import { judgeEvent, needsOwnCaterer, strenuousSights } from "./groupRules.js";
import { interests } from "./interests.js";
import { budgetGap } from "./priceRule.js";

const RELAXED_DAY = 9 * HOUR;

const lodgingsOf = ({ atlas, group }, days) =>
  days
    .filter((day) => day.beds)
    .flatMap((day) =>
      shareRooms(atlas, day, group)
        .map((s) => s.lodging)
        .filter(Boolean),
    );

function places({ trip, days, plan }) {
  const unseen = unseenPlaces(trip, days);
  const visited = trip.requested
    .map(({ name }) => name)
    .filter((name) => placesIn(days).includes(name) && !unseen.includes(name));
  const noNight = visited.filter((name) => !days.some((day) => day.overnight === name));
  const note =
    trip.nights > 0 && noNight.length > 0 ? `${listOf(noNight)} by day, without a night.` : null;
  return [
    visited.length > 0 && met(listOf(visited), note),
    ...unseen.map((name) => changed(name, "The group stops there, but no visit fits.")),
    ...plan.omitted.map(({ place, reason }) => notIncluded(place, reason)),
  ];
}

function tier(trip, label, lodgings) {
  const others = lodgings.filter(
    (lodging) => lodging.tier !== trip.tierAt(trip.atlas.place(lodging.place)),
  );
  const named = unique(
    others.map(({ name, tier: stars, place }) => `${name} in ${place} is ${stars}-star`),
  );
  return (
    lodgings.length > 0 && (named.length > 0 ? changed(label, `${listOf(named)}.`) : met(label))
  );
}

function stays({ trip, days }) {
  return (trip.wishes.stays ?? []).flatMap((wish) => {
    const name = trip.atlas.recognise(wish.place)?.name;
    const nights = days.filter((day) => day.overnight === name);
    const length =
      wish.nights === 0
        ? `${wish.place} as a day trip`
        : `${plural(wish.nights, "night")} in ${wish.place}`;
    const stars = `${wish.hotelTier}-star in ${wish.place}`;
    const absent = `${wish.place} is not on the route.`;
    const actual =
      nights.length > 0 ? `It has ${plural(nights.length, "night")}.` : "It is visited by day.";
    if (!placesIn(days).includes(name)) {
      return [
        wish.nights !== undefined && notIncluded(length, absent),
        wish.hotelTier && notIncluded(stars, absent),
      ];
    }
    return [
      wish.nights !== undefined &&
        (nights.length === wish.nights ? met(length) : changed(length, actual)),
      wish.hotelTier && (tier(trip, stars, lodgingsOf(trip, nights)) || changed(stars, actual)),
    ];
  });
}

function ends({ trip, days }) {
  const { arrivalPlace, departurePlace, avoidPlaces = [] } = trip.wishes;
  const gateway = (verb, wish, used) =>
    wish &&
    (trip.atlas.recognise(wish)?.name === used
      ? met(`${verb} ${wish}`)
      : changed(`${verb} ${wish}`, `The international airport used is ${used}.`));
  return [
    gateway("Arrive in", arrivalPlace, days[0].from),
    gateway("Leave from", departurePlace, days.at(-1).to),
    ...avoidPlaces.map((name) =>
      placesIn(days).includes(trip.atlas.recognise(name)?.name)
        ? notIncluded(`Leave out ${name}`, "It is also among the places asked for.")
        : met(`Leave out ${name}`),
    ),
  ];
}

const events = ({ trip, days }) =>
  (trip.wishes.events ?? []).map((wish, index) => {
    const { name, held, fault, moved } = judgeEvent(trip, days, wish, index);
    const label = capitalised(name);
    if (held.length === 0) return notIncluded(label, fault);
    const [{ slot, day }] = held;
    return fault || moved
      ? changed(label, fault || moved)
      : met(label, `${formatDay(day.date)}, ${slot.name}, ${slot.place}.`);
  });

/** Only restaurants list their diets, so no other kitchen is passed off as certified. */
function dietNote(days, diet) {
  const elsewhere = days.some((day) =>
    day.slots.some(
      ({ meals, table }) => meals.length > 0 && !["restaurants", "own"].includes(table),
    ),
  );
  return CERTIFIED_DIETS.includes(diet) && elsewhere
    ? `The restaurants cook ${diet}. Other meals are ordered specially, from kitchens that may not be certified.`
    : "Ordered with every included meal.";
}

function comforts({ trip, days }) {
  const { diets = [], limitedMobility, pace, guideLanguage } = trip.wishes;
  const hardGoing = strenuousSights(trip, days).map(({ name }) => name);
  const longDays = days.filter(
    (day) => sum(slotsOf(day, "travel", "visit"), lengthOf) > RELAXED_DAY,
  );
  const paceLabel = `${capitalised(pace ?? "")} pace`;
  return [
    ...diets.map(({ kind, count, note }) => {
      const label = `${capitalised(dietName(kind))} meals${count ? ` for ${count}` : ""}${note ? ` (${note})` : ""}`;
      return needsOwnCaterer(trip, days, kind)
        ? changed(
            label,
            "Not every restaurant is certified, so some of these meals are ordered in.",
          )
        : met(label, dietNote(days, kind));
    }),
    limitedMobility &&
      (hardGoing.length > 0
        ? changed("Limited mobility", `${listOf(hardGoing)} may be too hard.`)
        : met("Limited mobility", "No treks, stair climbs, tunnels or small boats.")),
    pace &&
      (pace === "relaxed" && longDays.length > 0
        ? changed(
            paceLabel,
            `The route makes a long day of day ${listOf(longDays.map((day) => day.index + 1))}.`,
          )
        : met(paceLabel)),
    guideLanguage && met(`${languageName(guideLanguage)}-speaking guide`),
  ];
}

function budget({ trip, plan, priced: { costing } }) {
  if (!trip.wishes.budgetPerPax) return false;
  const label = `Budget of ${formatAmount(trip.wishes.budgetPerPax)} a guest`;
  const price = `The price is ${formatAmount(costing.pricePerGuest)}`;
  const gap = budgetGap(trip, costing);
  const { swaps = [], lowest } = plan?.budget ?? {};
  if (!gap) return met(label, swaps.length > 0 ? `${price}, with ${listOf(swaps)}.` : `${price}.`);
  const lower = costing.hotelTiers.findLast(({ hotelTier }) => hotelTier < trip.brief.hotelTier);
  const ways = [
    lowest && `The leanest program at this tier would be ${formatAmount(lowest)}.`,
    lower && `At ${lower.hotelTier} stars it would be about ${formatAmount(lower.pricePerGuest)}.`,
    costing.flightTotal !== "0.00" && "A route with fewer flights would also cost less.",
  ];
  return notIncluded(
    label,
    [`${price}, which is ${formatAmount(gap)} over.`, ...ways.filter(Boolean)].join(" "),
  );
}

export function judgeWishes(subject) {
  const { trip, days } = subject;
  const general = (day) => trip.tierAt(trip.atlas.place(day.overnight)) === trip.brief.hotelTier;
  const fromPlan = days && [
    ...places(subject),
    tier(trip, `${trip.brief.hotelTier}-star hotels`, lodgingsOf(trip, days.filter(general))),
    ...[events, stays, ends, comforts, interests].flatMap((judge) => judge(subject)),
  ];
  const passedOn = (trip.wishes.other ?? []).map((wish) =>
    notIncluded(wish, "Passed to your account manager; it is not in the price."),
  );
  return [...(fromPlan || []), budget(subject), ...passedOn].filter(Boolean);
}
