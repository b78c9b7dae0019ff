// What ops do with a draft: edit it and approve it.
import { addDays } from "../../core/days.js";
import { amountToCents, formatAmount } from "../../core/money.js";
import { positiveAmountField } from "../../core/schemas/fields.js";
import { briefFields, withBriefRules } from "../../core/schemas/request.js";
import { getOperator, getToday } from "../accounts/operator.js";
import { conflict, invalidField, parseOrRefuse } from "../platform/errors.js";
import { transact } from "../platform/transact.js";
import { adoptBrief } from "./brief.js";
import { isUnmetAsk } from "./changeRequests.js";
import { getRequest } from "./detail.js";
import { runDrafting } from "./drafter.js";
import { describeEdit } from "./editNotes.js";
import { addToHistory } from "./history.js";
import { findRequest, moveRequest, noteChange, updateRequest, wrongStage } from "./moves.js";
import { getProposal } from "./proposals.js";
import { loadSeenDraft, loadVersion, saveDraft, updateVersion } from "./versions.js";

async function requireReview(ctx, viewer, id) {
  const { stage } = await findRequest(ctx, viewer, id);
  if (stage !== "review") throw wrongStage(stage);
}

export async function editProposal(ctx, viewer, id, { edit, ...seen }) {
  await requireReview(ctx, viewer, id);
  if (edit.brief) parseOrRefuse(withBriefRules(briefFields, await getToday(ctx)), edit.brief);
  const { draft } = await loadSeenDraft(ctx, id, seen);
  const edited = await runDrafting(ctx, "editDraft", { draft, edit });
  if (edit.type !== "replan") edited.findings.unshift(...draft.findings.filter(isUnmetAsk));
  return transact(ctx, async (ctx) => {
    // Drafting held no lock, so both checks are made again under one.
    const request = await updateRequest(ctx, id, { stages: ["review"] });
    await saveDraft(ctx, await loadSeenDraft(ctx, id, seen), edited);
    await noteChange(ctx, request, {
      change: "edited",
      opsOnly: true,
      action: "edit",
      actor: viewer,
      note: describeEdit(edit, draft, edited),
    });
    return getProposal(ctx, viewer, id);
  });
}

/** What a day's hotel, or with `slot` one of its activities, can be swapped for. */
export async function listChoices(ctx, viewer, id, { day, slot }) {
  await requireReview(ctx, viewer, id);
  const { draft } = await loadVersion(ctx, id);
  return { items: await runDrafting(ctx, "draftChoices", { draft, day, slot }) };
}

function requireFitToSend({ brief, findings, totalNet }, { today, overrideReason }) {
  if (brief.startDate <= today) {
    throw conflict("start_passed", "The start date has come. Plan again with new dates.");
  }
  const blocking = findings.find(({ blocks }) => blocks);
  if (blocking) throw conflict("not_priced", blocking.message);
  // No deposit could ever be recorded against such a total.
  if (!positiveAmountField.safeParse(totalNet).success) {
    throw conflict(
      "not_priced",
      `A total of ${formatAmount(totalNet)} cannot be sent. Check the lines.`,
    );
  }
  const broken = findings.find(({ severity }) => severity === "hard");
  if (broken && !overrideReason) {
    throw invalidField("overrideReason", `${broken.message} Give a reason to approve it anyway.`);
  }
}

export function approveProposal(ctx, viewer, id, { overrideReason, ...seen }) {
  return transact(ctx, async (ctx) => {
    await findRequest(ctx, viewer, id);
    const request = await moveRequest(ctx, id, "approve", { actor: viewer });
    const { draft, version, id: proposalId } = await loadSeenDraft(ctx, id, seen);
    const today = await getToday(ctx);
    requireFitToSend(draft, { today, overrideReason });

    const { terms, quoteValidDays } = await getOperator(ctx);
    const [validUntil] = [
      addDays(today, quoteValidDays),
      addDays(draft.brief.startDate, -1),
    ].sort();
    await updateVersion(ctx, proposalId, {
      approvedBy: viewer.id,
      approvedByName: viewer.name,
      approvedAt: ctx.now().toISOString(),
      overrideReason: overrideReason || null,
      validUntil,
      terms,
    });
    if (overrideReason) {
      await addToHistory(ctx, id, { action: "override", actor: viewer, note: overrideReason });
    }
    await adoptBrief(ctx, request, draft.brief, {
      version,
      validUntil,
      scene: draft.scene,
      totalNetCents: amountToCents(draft.totalNet),
      pricePerGuestCents: amountToCents(draft.costing.pricePerGuest),
    });
    return getRequest(ctx, viewer, id);
  });
}
