import { dateDays } from "../../core/packages.js";
import { listDeposits } from "./deposits.js";
import { listDocuments } from "./documents.js";
import { findBookingRow, presentBooking } from "./records.js";

const HISTORY_SHOWN = 50;

async function readPlan(ctx, { planId, startDate }) {
  const frozen = ctx.db.selectFrom("frozenPlans").select("content").where("id", "=", planId);
  const { content } = await frozen.executeTakeFirstOrThrow();
  const { dayPlan, inclusions, exclusions } = JSON.parse(content);
  return { dayPlan: dateDays(dayPlan, startDate), inclusions, exclusions };
}

const readParties = (ctx, { partnerId }) =>
  ctx.db
    .selectFrom("partners")
    .innerJoin("users", "users.id", "partners.managerId")
    .select(["companyName as partnerName", "users.name as managerName"])
    .where("partners.id", "=", partnerId)
    .executeTakeFirstOrThrow();

async function readHistory(ctx, bookingId) {
  const log = ctx.db.selectFrom("bookingLog").selectAll().where("bookingId", "=", bookingId);
  const entries = await log.orderBy("id", "desc").limit(HISTORY_SHOWN).execute();
  return entries.map((entry) => ({ ...entry, detail: JSON.parse(entry.detail) }));
}

/** All that the booking's screen shows but the manifest and the chat. */
export async function getBookingDetail(ctx, viewer, id) {
  const row = await findBookingRow(ctx, viewer, id);
  return {
    ...presentBooking(row),
    ...(await readParties(ctx, row)),
    ...(await readPlan(ctx, row)),
    deposits: await listDeposits(ctx, id),
    documents: await listDocuments(ctx, id),
    history: await readHistory(ctx, id),
  };
}
