// What ops do with a request that cannot simply be approved.
import { AUTOMATIC_STAGES, PIPELINE_STAGES } from "../../core/requestStages.js";
import { conflict } from "../platform/errors.js";
import { createOnce, transact } from "../platform/transact.js";
import { briefOf, loadDetails, saveDetails } from "./brief.js";
import { postAboutRequest } from "./conversation.js";
import { getRequest } from "./detail.js";
import { runDrafting } from "./drafter.js";
import { AT_ONCE, WORK_WAITING } from "./leases.js";
import { findRequest, moveRequest, noteChange, updateRequest } from "./moves.js";
import { addVersion } from "./versions.js";

const FLAGGED = { flagged: 1 };

async function findFlagged(ctx, viewer, id) {
  const request = await findRequest(ctx, viewer, id);
  if (!request.flagged) throw conflict("wrong_stage", "This request no longer needs attention.");
  return request;
}

export function retryRequest(ctx, viewer, id) {
  return transact(ctx, async (ctx) => {
    await findFlagged(ctx, viewer, id);
    const set = { flagged: 0, workFrom: AT_ONCE };
    const request = await updateRequest(ctx, id, { stages: AUTOMATIC_STAGES, when: FLAGGED, set });
    await noteChange(ctx, request, { change: "retried", action: "retry", actor: viewer });
    ctx.announce(WORK_WAITING);
    return getRequest(ctx, viewer, id);
  });
}

export async function buildByHand(ctx, viewer, id) {
  const brief = briefOf(await findFlagged(ctx, viewer, id), await loadDetails(ctx, id));
  const draft = await runDrafting(ctx, "blankDraft", { brief });
  return transact(ctx, async (ctx) => {
    await moveRequest(ctx, id, "buildByHand", { actor: viewer, when: FLAGGED });
    await saveDetails(ctx, id, { itinerary: null });
    await addVersion(ctx, id, { version: 1, draft });
    return getRequest(ctx, viewer, id);
  });
}

export async function askPartner(ctx, viewer, id, { message }, key) {
  await findRequest(ctx, viewer, id);
  await createOnce(ctx, viewer, { key, action: "question", input: [id, message] }, async (ctx) => {
    const request = await updateRequest(ctx, id, { stages: PIPELINE_STAGES });
    await noteChange(ctx, request, {
      change: "asked",
      action: "ask",
      actor: viewer,
      note: message,
    });
    await postAboutRequest(ctx, request, viewer, message);
  });
  return getRequest(ctx, viewer, id);
}

export function declineRequest(ctx, viewer, id, { reason }) {
  return transact(ctx, async (ctx) => {
    await findRequest(ctx, viewer, id);
    const request = await moveRequest(ctx, id, "decline", { actor: viewer, note: reason });
    await postAboutRequest(ctx, request, viewer, `We cannot take this request on. ${reason}`);
    return getRequest(ctx, viewer, id);
  });
}
