import { priceBooking } from "../../core/prices.js";
import { getToday } from "../accounts/operator.js";
import { notFound } from "../platform/errors.js";
import { isOps } from "../platform/scope.js";
import { compareDrafts } from "./comparison.js";
import { warmDrafter } from "./drafter.js";
import { findRequest } from "./moves.js";
import { partnerProposal } from "./proposalAnswers.js";
import { findingsOf, loadVersion } from "./versions.js";

/** Tier discounts are for packages only. */
export const priceProposal = ({ totalNet }) => priceBooking(totalNet, 0);

async function changesIn(ctx, { rfqId, version, draft, asked }) {
  if (version === 1) return null;
  const earlier = await loadVersion(ctx, rfqId, version - 1);
  return { fromVersion: earlier.version, asked, ...compareDrafts(earlier.draft, draft) };
}

/** Everything about a version, for an allow-list to choose from. */
async function describeVersion(ctx, request, { version, newest }) {
  const row = version <= newest && (await loadVersion(ctx, request.id, version));
  if (!row) throw notFound("proposal");
  const { draft, ...facts } = row;
  const expired = row.validUntil !== null && row.validUntil < (await getToday(ctx));
  return {
    freePlaces: 0,
    singles: 0,
    ...draft.brief,
    ...draft,
    ...facts,
    versions: Array.from({ length: newest }, (_, index) => index + 1),
    planned: draft.plan !== null,
    expired,
    acceptable: request.stage === "ready" && version === request.version && !expired,
    depositDue: priceProposal(draft).depositDue,
    changes: await changesIn(ctx, row),
  };
}

/** An approved version, by default the newest, with only what a partner may see. */
export async function getApprovedProposal(ctx, viewer, rfqId, version) {
  const request = await findRequest(ctx, viewer, rfqId);
  const newest = request.version ?? 0;
  const proposal = await describeVersion(ctx, request, { version: version ?? newest, newest });
  return partnerProposal.parse(proposal);
}

/** Ops also see the draft under review, with its costs and findings. */
export async function getProposal(ctx, viewer, rfqId, version) {
  if (!isOps(viewer)) return getApprovedProposal(ctx, viewer, rfqId, version);
  const request = await findRequest(ctx, viewer, rfqId);
  if (request.stage === "review") warmDrafter(ctx);
  const { newest } = await ctx.db
    .selectFrom("proposals")
    .select((eb) => eb.fn.countAll().as("newest"))
    .where("rfqId", "=", rfqId)
    .executeTakeFirstOrThrow();
  const proposal = await describeVersion(ctx, request, { version: version ?? newest, newest });
  return { ...proposal, findings: await findingsOf(ctx, proposal) };
}
