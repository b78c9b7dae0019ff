import { MAX_PAX, MIN_PAX } from "../../../core/limits.js";
import { preferring } from "../../../core/lists.js";
import { compareAmounts } from "../../../core/money.js";
import { DEPOSIT_PCT, pricePackage } from "../../../core/prices.js";
import {
  asksInclusions,
  describeInclusions,
  describeProgram,
  mentioning,
  SERVICES,
} from "./program.js";
import { bullets, handOver, linkTo, listOf, plural, usd } from "./wording.js";

const MOST_COMPARED = 40;
/** What an operator writes of in a summary. */
const IN_SUMMARY = ["weather", "groupLimits", "permitted", "effort", "flights"];
const ALL_PACKAGES = { kind: "package", label: "Browse packages" };

export const GROUP_LIMITS = `Groups run from ${MIN_PAX} to ${MAX_PAX} pax.`;

export const isOutsideLimits = (pax) => pax < MIN_PAX || pax > MAX_PAX;

const byPrice = (a, b) => compareAmounts(a.pricePerPax, b.pricePerPax);

const EXTREMES = [
  ["cheapest", "The cheapest", byPrice],
  ["dearest", "The most expensive", (a, b) => byPrice(b, a)],
  ["longest", "The longest", (a, b) => b.days - a.days],
  ["shortest", "The shortest", (a, b) => a.days - b.days],
];

function describeQuote(offer, pax) {
  if (isOutsideLimits(pax)) return `${GROUP_LIMITS} It cannot be booked for ${pax}.`;
  const { grossPrice, discountPct, discount, netPrice, depositDue } = pricePackage({
    ...offer,
    pax,
  });
  const less =
    discountPct > 0 ? `: ${usd(grossPrice)} less your ${discountPct}% (${usd(discount)})` : "";
  return `For ${pax} pax it is ${usd(netPrice)} net${less}. The ${DEPOSIT_PCT}% deposit is ${usd(depositDue)}.`;
}

async function aboutPackage(offer, question, knowledge) {
  const { title, days, hotelTier, cities, pricePerPax, netPerPax, discountPct } = offer;
  const detail = await knowledge.packageDetail(offer);
  const program = describeProgram({ ...detail, days: detail.dayPlan }, question).filter(Boolean);
  const yours =
    discountPct > 0 ? `, or ${usd(netPerPax)} net with your ${discountPct}% discount` : "";
  const isGeneral = program.length === 0 && !question.pax && !question.has("price");
  // A package has no price for a single room or for other hotels.
  const isVaried = question.has("supplement") || (question.stars ?? hotelTier) !== hotelTier;
  const needsQuote =
    isVaried && !question.has("included") && (question.has("price") || !question.has("asking"));
  return {
    lines: [
      `${title}: ${days} days (${plural(days - 1, "night")}) in ${listOf(cities)}, with ${hotelTier}-star hotels.`,
      `It is ${usd(pricePerPax)} per pax${yours}.`,
      ...question.sizes.map((pax) => describeQuote(offer, pax)),
      ...program,
      (isGeneral || question.has(...IN_SUMMARY)) && detail.summary,
      question.has("groupLimits") && !/\bup to \d/.test(detail.summary) && GROUP_LIMITS,
    ],
    links: [linkTo(offer)],
    handOver: needsQuote,
  };
}

/** The packages that fit all that the question states. */
function packagesFitting(question, { packages, catalogue }) {
  const { has, words, places, days, maxDays, minDays, stars, budget } = question;
  const kinds = ["incentive", "meeting"].filter((kind) => has(kind));
  // "Northern" and "central" begin like the regions that they mean.
  const inRegion = catalogue.places.filter(({ region }) =>
    words.some((word) => region && word.startsWith(region.toLowerCase().slice(0, 5))),
  );
  const staysInRegion = ({ cities }) =>
    inRegion.length === 0 || cities.every((city) => inRegion.some(({ name }) => name === city));
  const lasts = (length) =>
    maxDays || minDays
      ? length <= (maxDays ?? length) && length >= (minDays ?? 0)
      : !days || length === days;
  return packages.filter(
    (offer) =>
      places.every((place) => offer.cities.includes(place)) &&
      lasts(offer.days) &&
      staysInRegion(offer) &&
      (!stars || offer.hotelTier === stars) &&
      (!budget || compareAmounts(offer.netPerPax, budget) <= 0) &&
      (kinds.length === 0 || kinds.includes(offer.kind)),
  );
}

function listOffers(heading, offers, { pax }) {
  const quotable = pax && !isOutsideLimits(pax);
  const describe = (offer) =>
    `${offer.title}, ${offer.days} days, ${offer.hotelTier}-star: ${usd(offer.pricePerPax)} per pax` +
    (offer.discountPct > 0 ? ` (${usd(offer.netPerPax)} net)` : "") +
    (quotable ? `, ${usd(pricePackage({ ...offer, pax }).netPrice)} net for ${pax} pax` : "");
  return {
    lines: [pax && !quotable && GROUP_LIMITS, heading, ...bullets(offers, describe)],
    links: offers.length > 3 ? [ALL_PACKAGES] : offers.map((offer) => linkTo(offer)),
  };
}

/** What all of these packages include or leave out, or else which of them include it. */
async function compareInclusions(offers, question, knowledge) {
  if (offers.length > MOST_COMPARED)
    return { lines: ["Which package do you mean?"], links: [ALL_PACKAGES] };
  const details = await Promise.all(offers.map(knowledge.packageDetail));
  const shared = (part) =>
    details[0][part].filter((line) => details.every((one) => one[part].includes(line)));
  const common = { inclusions: shared("inclusions"), exclusions: shared("exclusions") };
  const extrasOf = ({ inclusions }) =>
    mentioning(inclusions, question).filter((line) => !common.inclusions.includes(line));
  const isAlwaysIn = mentioning(common.inclusions, question).length > 0;
  const some = isAlwaysIn ? [] : details.filter((detail) => extrasOf(detail).length > 0);
  const isCommon = mentioning(Object.values(common).flat(), question).length > 0;
  if (!isCommon && some.length === 0 && question.strangeWords.length > 0) return null;
  return {
    lines: [
      ...(isCommon || some.length === 0
        ? ["In every package:", ...describeInclusions(common, question)]
        : []),
      some.length > 0 && "Included in these:",
      ...bullets(some, (detail) => `${detail.title}: ${extrasOf(detail).join("; ")}`),
    ],
    links: [ALL_PACKAGES],
  };
}

export async function aboutPackages(question, knowledge) {
  // "The Mekong package" is the one that is named after it, though others go there.
  const isTitled = ({ words }) =>
    question.has("tourOfPlace") && question.places.every((place) => words.includes(place));
  const fitting = preferring(packagesFitting(question, knowledge), isTitled);
  if (fitting.length === 0) return handOver("No package fits that, though a custom program may.");
  if (fitting.length === 1) return aboutPackage(fitting[0], question, knowledge);
  // "Packages that include Hue" asks for a list.
  const asksCover =
    question.has(...SERVICES) || question.sought.length > 0 || question.places.length === 0;
  if (asksInclusions(question) && asksCover) return compareInclusions(fitting, question, knowledge);
  const [, name, order] = EXTREMES.find(([tag]) => question.has(tag)) ?? [];
  if (!order) return listOffers(`${fitting.length} packages fit:`, fitting, question);
  const answer = await aboutPackage(fitting.toSorted(order)[0], question, knowledge);
  return { ...answer, lines: [`${name} is ${answer.lines[0]}`, ...answer.lines.slice(1)] };
}

export function aboutNamedPackages(question, knowledge) {
  const fitting = packagesFitting({ ...question, places: [] }, knowledge);
  const named = question.has("comparing")
    ? question.offers
    : preferring(question.offers, (offer) => fitting.some(({ id }) => id === offer.id));
  if (named.length === 1) return aboutPackage(named[0], question, knowledge);
  return listOffers("These fit:", named, question);
}
