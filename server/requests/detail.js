import { AUTOMATIC_STAGES } from "../../core/requestStages.js";
import { findAskThreadId } from "../chat/threads.js";
import { notFound } from "../platform/errors.js";
import { briefOf, loadDetails } from "./brief.js";
import { readHistory } from "./history.js";
import { presentCard, visibleRequests } from "./listing.js";

function holderOf({ stage, flagged }) {
  if (flagged || stage === "review") return "manager";
  if (stage === "ready") return "partner";
  return AUTOMATIC_STAGES.includes(stage) ? "ai" : null;
}

export async function getRequest(ctx, viewer, id) {
  const row = await visibleRequests(ctx, viewer)
    .leftJoin("users", "users.id", "partners.managerId")
    .select("users.name as managerName")
    .where("rfqs.id", "=", id)
    .executeTakeFirst();
  if (!row) throw notFound("request");
  const card = presentCard({ ...row });
  const details = await loadDetails(ctx, id);
  return {
    ...card,
    ...briefOf(row, details),
    ...(await readHistory(ctx, viewer, card)),
    notes: details.notes,
    rawEmail: details.rawEmail,
    threadId: await findAskThreadId(ctx, row.partnerId),
    holder: holderOf(card),
  };
}
