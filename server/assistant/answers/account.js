import { CURRENCY } from "../../../core/money.js";
import { TIER_NAMES, TIERS } from "../../../core/tiers.js";
import { GROUP_LIMITS } from "./packages.js";
import { capitalised, datesOf, listOf, plural, usd } from "./wording.js";

const benefitsOf = (tier) =>
  `${TIERS[tier].discountPct}% off packages, and proposals within ${TIERS[tier].slaHours} hours`;

export function aboutTier({ words, has }, { partner: { tier } }) {
  const wantsAll = words.includes("tiers");
  const others = TIER_NAMES.filter(
    (name) => name !== tier && name !== "none" && (wantsAll || words.includes(name)),
  );
  const standing = tier === "none" ? "You have no tier yet" : `You are ${capitalised(tier)}`;
  return {
    lines: [
      `${standing}: ${benefitsOf(tier)}.`,
      has("discount", "custom", "request") &&
        !has("turnaround") &&
        "The discount is for packages only. Custom programs are at partner rates, with no discount.",
      ...others.map((name) => `${capitalised(name)} gets ${benefitsOf(name)}.`),
    ],
  };
}

export function aboutContacts(question, { manager, operator }) {
  const ways = [operator.phone, operator.email, operator.website].filter(Boolean);
  return {
    lines: [
      `Your account manager is ${manager.name} (${manager.email}). Write @manager to reach them here.`,
      ways.length > 0 && `${operator.name}: ${ways.join(", ")}.`,
    ],
  };
}

export async function aboutYear(question, knowledge) {
  const { year, bookings, pax, value } = await knowledge.yearToDate();
  const figures = `${plural(bookings, "booking")} for ${pax} pax, worth ${usd(value)}`;
  return { lines: [`In ${year} you have made ${figures}. Cancelled bookings are not counted.`] };
}

export const aboutMarkup = (question, { partner }) => ({
  lines: [
    `Your default markup is ${partner.defaultMarkupPct}%. An admin sets it and your logo under Me, in Logo and markup.`,
    "To send a white-label PDF, open a proposal or a package and share it with your client.",
  ],
});

export const aboutColleagues = () => ({ lines: ["An admin invites colleagues under Me."] });

export const aboutValidity = (question, { operator }) => ({
  lines: [`A proposal is valid for ${plural(operator.quoteValidDays, "day")} from its approval.`],
});

export const aboutLimits = () => ({ lines: [GROUP_LIMITS] });

export const aboutCurrency = () => ({ lines: [`All prices are in US dollars (${CURRENCY}).`] });

export const introduce = (question, { manager }) => ({
  lines: [
    "I am the AI assistant. Ask me about your requests, bookings, deposits and manifests, package " +
      `prices, the places or the terms, or paste a client's email. I pass anything else to ${manager.name}.`,
  ],
});

export const acknowledge = () => ({ lines: ["You're welcome."] });

export function offerForm(brief, text) {
  const { pax, startDate, endDate, destinations, hotelTier } = brief;
  const read = [
    pax && `${pax} pax`,
    startDate && endDate && datesOf(brief),
    listOf(destinations),
    hotelTier && `${hotelTier}-star`,
  ];
  return {
    lines: [
      `That reads like a brief: ${read.filter(Boolean).join(", ")}.`,
      "I have filled in a request form for you to check. Nothing is sent until you submit it.",
    ],
    links: [{ kind: "requestForm", label: "Open the filled form", text }],
  };
}
