import { isDeepStrictEqual } from "node:util";
import { canMove } from "../../core/requestStages.js";
import { briefFields, withBriefRules } from "../../core/schemas/request.js";
import { slaDueAt } from "../../core/tiers.js";
import { getToday } from "../accounts/operator.js";
import { getPartner } from "../accounts/partners.js";
import { parseOrRefuse } from "../platform/errors.js";
import { createOnce } from "../platform/transact.js";
import { adoptBrief } from "./brief.js";
import { describeAsked } from "./comparison.js";
import { postAboutRequest } from "./conversation.js";
import { getRequest } from "./detail.js";
import { isDraftRefusal, runDrafting } from "./drafter.js";
import { findRequest, moveRequest, wrongStage } from "./moves.js";
import { addVersion, loadVersion, requireNewest } from "./versions.js";

/** The finding that the partner asked for something that the draft does not have. */
export const isUnmetAsk = ({ rule }) => rule === "redraft";

/** A partner's message is never lost to a drafting failure: ops then start from the last version. */
async function redraft(ctx, draft, brief) {
  try {
    return await (isDeepStrictEqual(brief, draft.brief)
      ? runDrafting(ctx, "priceDraft", { draft })
      : runDrafting(ctx, "editDraft", { draft, edit: { type: "replan", brief } }));
  } catch (err) {
    if (!isDraftRefusal(err)) ctx.log.error({ err }, "A change request could not be drafted");
    const message = [
      "The changes could not be drafted, so this is still the last version.",
      err.message,
      ...describeAsked(draft, { brief }),
    ].join(" ");
    const finding = { rule: "redraft", severity: "hard", message, day: null, blocks: false };
    return { ...draft, findings: [finding, ...draft.findings.filter((old) => !isUnmetAsk(old))] };
  }
}

async function revise(ctx, { id, version }, wanted) {
  const approved = await loadVersion(ctx, id, version);
  const brief = { ...approved.draft.brief, ...wanted };
  if (wanted) parseOrRefuse(withBriefRules(briefFields, await getToday(ctx)), brief);
  return { brief, draft: await redraft(ctx, approved.draft, brief) };
}

export async function askForChanges(ctx, viewer, id, ask, key) {
  const { version, message } = ask;
  const seen = await findRequest(ctx, viewer, id);
  // Not refused yet, because this may be a retry of the ask that moved the request on.
  const isOpen = canMove("askForChanges", seen.stage) && seen.version === version;
  const revision = isOpen && (await revise(ctx, seen, ask.brief));

  await createOnce(ctx, viewer, { key, action: "changes", input: [id, ask] }, async (ctx) => {
    const request = await moveRequest(ctx, id, "askForChanges", { actor: viewer, note: message });
    requireNewest(request, version);
    if (!revision) throw wrongStage(seen.stage);
    const { tier } = await getPartner(ctx, request.partnerId);
    await adoptBrief(ctx, request, revision.brief, { dueAt: slaDueAt(ctx.now(), tier) });
    await addVersion(ctx, id, { version: version + 1, draft: revision.draft, asked: message });
    await postAboutRequest(ctx, request, viewer, message);
  });
  return getRequest(ctx, viewer, id);
}
