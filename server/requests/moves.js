// Every change to a request starts with one conditional update of its row, which settles races.
import { EVENTS } from "../../core/events.js";
import { REQUEST_MOVES } from "../../core/requestStages.js";
import { conflict } from "../platform/errors.js";
import { findInScope } from "../platform/scope.js";
import { addToHistory } from "./history.js";

const STANDING = {
  review: "This request is with the account manager for review.",
  ready: "This proposal has already been approved.",
  accepted: "This proposal has already been accepted.",
  cancelled: "This request has been cancelled.",
};

export const NO_WORK = { workFrom: null, leaseToken: null };

export const findRequest = (ctx, viewer, id) =>
  findInScope(ctx, viewer, { table: "rfqs", id, what: "request" });

export const wrongStage = (stage) =>
  conflict("wrong_stage", STANDING[stage] ?? "This request is still being drafted.", { stage });

/** Changes the row if it is in one of `stages` and matches `when`, and returns it. Otherwise 409. */
export async function updateRequest(ctx, id, { stages, when, set }) {
  const changed = await ctx.db
    .updateTable("rfqs")
    .set({ id, ...set })
    .where((eb) => eb.and({ id, ...when }))
    .where("stage", "in", stages)
    .returningAll()
    .executeTakeFirst();
  if (changed) return changed;
  const current = ctx.db.selectFrom("rfqs").select("stage").where("id", "=", id);
  throw wrongStage((await current.executeTakeFirstOrThrow()).stage);
}

/** Makes a move of core's table inside a transaction, records it and announces it. */
export async function moveRequest(ctx, id, move, { actor, note, when, set } = {}) {
  const { from, to } = REQUEST_MOVES[move];
  const request = await updateRequest(ctx, id, {
    stages: from,
    when,
    set: { stage: to, flagged: 0, ...NO_WORK, ...set },
  });
  await addToHistory(ctx, id, { action: move, actor, note });
  ctx.announce(EVENTS.rfqStage, { rfqId: id, stage: to }, { partnerId: request.partnerId });
  return request;
}

/** Records and announces a change that keeps the stage. */
export async function noteChange(ctx, { id, partnerId }, { change, opsOnly, ...entry }) {
  await addToHistory(ctx, id, entry);
  ctx.announce(EVENTS.rfqUpdate, { rfqId: id, change }, { partnerId, opsOnly });
}
