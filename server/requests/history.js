import { REQUEST_MOVES, REQUEST_STAGES } from "../../core/requestStages.js";
import { newId } from "../platform/database.js";
import { isOps } from "../platform/scope.js";

const SHOWN_TO_PARTNERS = [
  "submit",
  "plan",
  "price",
  "sendToReview",
  "approve",
  "askForChanges",
  "ask",
  "decline",
  "cancel",
  "accept",
];

/** The caller holds the request's lock. Without an `actor`, the server did it. */
export function addToHistory(ctx, rfqId, { action, actor, note }) {
  const nextSeq = ctx.db
    .selectFrom("rfqHistory")
    .select((eb) => eb.fn.countAll().as("entries"))
    .where("rfqId", "=", rfqId);
  return ctx.db
    .insertInto("rfqHistory")
    .values({
      id: newId(),
      rfqId,
      seq: nextSeq,
      action,
      actorId: actor?.id ?? null,
      actorName: actor?.name ?? null,
      note: note ?? null,
      createdAt: ctx.now().toISOString(),
    })
    .execute();
}

/** A request that goes back to review has not yet reached the stages after it. */
function timesReached(entries, stage) {
  const reached = entries
    .map(({ action, createdAt }) => [
      action === "submit" ? "intake" : REQUEST_MOVES[action]?.to,
      createdAt,
    ])
    .filter(([to]) => to && REQUEST_STAGES.indexOf(to) <= REQUEST_STAGES.indexOf(stage));
  return Object.fromEntries(reached);
}

/** Who did what, and the facts that follow from it. */
export async function readHistory(ctx, viewer, { id, stage, flagged }) {
  const entries = await ctx.db
    .selectFrom("rfqHistory")
    .selectAll()
    .where("rfqId", "=", id)
    .orderBy("seq")
    .execute();
  const lastNote = (wanted) => entries.findLast(({ action }) => action === wanted)?.note;
  const isShown = ({ action }) => isOps(viewer) || SHOWN_TO_PARTNERS.includes(action);
  return {
    history: entries.filter(isShown),
    reachedAt: timesReached(entries, stage),
    declineReason: lastNote("decline") ?? null,
    ...(isOps(viewer) && flagged && { failure: lastNote("flag") }),
  };
}
