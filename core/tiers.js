import moment from "moment";

/** A higher rank is served first. */
export const TIERS = {
  none: { rank: 0, discountPct: 0, slaHours: 48 },
  silver: { rank: 1, discountPct: 3, slaHours: 36 },
  gold: { rank: 2, discountPct: 6, slaHours: 24 },
  platinum: { rank: 3, discountPct: 10, slaHours: 12 },
};

export const TIER_NAMES = Object.keys(TIERS);

/** Elapsed hours from the instant given, as an ISO timestamp. */
export const slaDueAt = (from, tier) =>
  moment.utc(from).add(TIERS[tier].slaHours, "hours").toISOString();
