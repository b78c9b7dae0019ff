// What a partner does with a request: accept it, ask for changes or cancel it.
import { isDeepStrictEqual } from "node:util";
import { formatDay } from "../../core/days.js";
import { canMove } from "../../core/requestStages.js";
import { briefFields, withBriefRules } from "../../core/schemas/request.js";
import { slaDueAt } from "../../core/tiers.js";
import { getToday } from "../accounts/operator.js";
import { getPartner } from "../accounts/partners.js";
import { createBooking } from "../bookings/creation.js";
import { getBooking } from "../bookings/records.js";
import { conflict, parseOrRefuse } from "../platform/errors.js";
import { createOnce, transact } from "../platform/transact.js";
import { adoptBrief } from "./brief.js";
import { postAboutRequest } from "./conversation.js";
import { getRequest } from "./detail.js";
import { isDraftRefusal, runDrafting } from "./drafter.js";
import { findRequest, moveRequest, wrongStage } from "./moves.js";
import { getApprovedProposal, priceProposal } from "./proposals.js";
import { addVersion, loadVersion, staleVersion } from "./versions.js";

function requireNewest(request, version) {
  if (request.version === version) return;
  throw staleVersion(`The current proposal is version ${request.version}. Open that one first.`);
}

async function requireStillOpen(ctx, { startDate, expired, validUntil }) {
  if (startDate <= (await getToday(ctx))) {
    throw conflict("start_passed", "The start date has come. Ask for changes, with new dates.");
  }
  if (expired) {
    const message = `This price held until ${formatDay(validUntil)}. Ask for changes to renew it.`;
    throw conflict("expired", message);
  }
}

export async function acceptProposal(ctx, viewer, id, { version, leadName }, key) {
  await findRequest(ctx, viewer, id);
  const creation = { key, action: "accept", input: [id, version, leadName] };
  const bookingId = await createOnce(ctx, viewer, creation, async (ctx, bookingId) => {
    const request = await moveRequest(ctx, id, "accept", { actor: viewer, set: { bookingId } });
    requireNewest(request, version);
    const proposal = await getApprovedProposal(ctx, viewer, id, version);
    await requireStillOpen(ctx, proposal);
    const { days: dayPlan, inclusions, exclusions } = proposal;
    const order = {
      id: bookingId,
      partnerId: request.partnerId,
      leadName: leadName || viewer.name,
    };
    await createBooking(ctx, order, {
      source: "proposal",
      sourceId: proposal.id,
      rfqId: id,
      title: request.title,
      scene: proposal.scene,
      pax: proposal.pax,
      startDate: proposal.startDate,
      endDate: proposal.endDate,
      price: priceProposal(proposal),
      planJson: JSON.stringify({ dayPlan, inclusions, exclusions }),
    });
  });
  return getBooking(ctx, viewer, bookingId);
}

/** A partner's message is never lost to a drafting failure: ops then start from the last version. */
async function redraft(ctx, draft, brief) {
  try {
    return await (isDeepStrictEqual(brief, draft.brief)
      ? runDrafting(ctx, "priceDraft", { draft })
      : runDrafting(ctx, "editDraft", { draft, edit: { type: "replan", brief } }));
  } catch (err) {
    if (!isDraftRefusal(err)) ctx.log.error({ err }, "A change request could not be drafted");
    const message = `The changes could not be drafted, so this is still the last version. ${err.message}`;
    const finding = { rule: "redraft", severity: "hard", message, day: null, blocks: false };
    return { ...draft, findings: [finding, ...draft.findings] };
  }
}

export async function askForChanges(ctx, viewer, id, { version, message, brief: wanted }) {
  const seen = await findRequest(ctx, viewer, id);
  if (!canMove("askForChanges", seen.stage)) throw wrongStage(seen.stage);
  requireNewest(seen, version);
  const approved = await loadVersion(ctx, id, version);
  const brief = { ...approved.draft.brief, ...wanted };
  if (wanted) parseOrRefuse(withBriefRules(briefFields, await getToday(ctx)), brief);
  const draft = await redraft(ctx, approved.draft, brief);

  return transact(ctx, async (ctx) => {
    const request = await moveRequest(ctx, id, "askForChanges", { actor: viewer, note: message });
    requireNewest(request, version);
    const { tier } = await getPartner(ctx, request.partnerId);
    await adoptBrief(ctx, request, brief, { dueAt: slaDueAt(ctx.now(), tier) });
    await addVersion(ctx, id, { version: version + 1, draft, asked: message });
    await postAboutRequest(ctx, request, viewer, message);
    return getRequest(ctx, viewer, id);
  });
}

export function cancelRequest(ctx, viewer, id) {
  return transact(ctx, async (ctx) => {
    await findRequest(ctx, viewer, id);
    await moveRequest(ctx, id, "cancel", { actor: viewer });
    return getRequest(ctx, viewer, id);
  });
}
