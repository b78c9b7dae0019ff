import { sql } from "kysely";
import { centsToAmount } from "../../core/money.js";
import { AUTOMATIC_STAGES, CLOSED_STAGES, PIPELINE_STAGES } from "../../core/requestStages.js";
import { TIERS } from "../../core/tiers.js";
import { readPage, readSortedPage } from "../platform/paging.js";
import { inScope, partnerIdsOf } from "../platform/scope.js";
import { hasWords } from "../platform/search.js";
import { referenceOf } from "./brief.js";

const tierCases = Object.entries(TIERS).map(
  ([tier, { rank }]) => sql`when ${sql.lit(tier)} then ${sql.lit(-rank)}`,
);

/** Sorts the highest tier first, by the tier that the partner has now. */
export const tierOrder = sql`case partners.tier ${sql.join(tierCases, sql` `)} end`;

const requestsWithPartner = (ctx) =>
  ctx.db.selectFrom("rfqs").leftJoin("partners", "partners.id", "rfqs.partnerId");

export const visibleRequests = (ctx, viewer) =>
  requestsWithPartner(ctx)
    .selectAll("rfqs")
    .select(["companyName as partnerName", "tier as partnerTier"])
    .where(inScope(viewer, "rfqs.partnerId"));

const amountOf = (cents) => (cents === null ? null : centsToAmount(cents));

// Onto the row itself, because spreading one this wide is several times slower.
export const presentCard = (row) =>
  Object.assign(row, {
    reference: referenceOf(row.id),
    destinations: JSON.parse(row.destinations),
    flagged: row.flagged === 1,
    totalNet: amountOf(row.totalNetCents),
    pricePerGuest: amountOf(row.pricePerGuestCents),
    draftSummary: undefined,
  });

function presentForReview(row) {
  const draft = JSON.parse(row.draftSummary);
  return Object.assign(presentCard(row), { draft });
}

/** Newest first. */
export function listRequests(ctx, viewer, { inProgress, stage, search, ...page }) {
  const requests = visibleRequests(ctx, viewer)
    .$if(inProgress !== undefined, (all) =>
      all.where("stage", "in", inProgress ? PIPELINE_STAGES : CLOSED_STAGES),
    )
    .$if(Boolean(stage), (all) => all.where("stage", "=", stage))
    .$if(Boolean(search), (all) => all.where(hasWords("searchText", search)));
  const keys = ["rfqs.createdAt", "rfqs.id"];
  return readPage(requests, page, { keys, direction: "desc", present: presentCard });
}

/** Requests in review, or with `flagged` those that are stuck before it: by tier, then by SLA. */
export function listQueue(ctx, viewer, { flagged = false, ...page }) {
  const waiting = requestsWithPartner(ctx)
    .select(["rfqs.id", "slaDueAt", tierOrder.as("tierOrder")])
    .where("partnerId", "in", partnerIdsOf(viewer))
    .where("stage", "in", flagged ? AUTOMATIC_STAGES : ["review"])
    .where("flagged", "=", Number(flagged));
  return readSortedPage(
    ctx.db.selectFrom(waiting.as("waiting")).selectAll(),
    (ids) => visibleRequests(ctx, viewer).where("rfqs.id", "in", ids),
    page,
    {
      keys: ["tierOrder", "slaDueAt", "id"],
      present: presentForReview,
    },
  );
}
