import { getToday } from "../accounts/operator.js";
import { EVERY_MINUTE, repeat } from "../platform/schedule.js";
import { transact } from "../platform/transact.js";
import { announceChange, moveBooking, updateBooking } from "./changes.js";

const BATCH_SIZE = 200;

const findBehind = (ctx, today) =>
  ctx.db
    .selectFrom("bookings")
    .select(["id", "partnerId", "status", "endDate"])
    .where("segment", "in", ["upcoming", "live"])
    .where("startDate", "<=", today)
    .where((eb) =>
      eb.or([eb("endDate", "<", today), eb("segment", "=", "upcoming").and("overdue", "=", 0)]),
    )
    // The index's order, and one for all processes, so that two cannot lock each other out.
    .orderBy("segment")
    .orderBy("startDate")
    .orderBy("id")
    .limit(BATCH_SIZE)
    .execute();

// An unpaid tour never goes live. It stays pending and can still be paid or cancelled.
async function flagOverdue(ctx, booking, hasEnded) {
  const columns = { overdue: 1, segment: hasEnded ? "past" : "upcoming" };
  await updateBooking(ctx, booking, columns, ["pending_deposit"]);
  announceChange(ctx, booking, "overdue");
}

function catchUp(ctx, booking, today) {
  const hasEnded = booking.endDate < today;
  if (booking.status === "pending_deposit") return flagOverdue(ctx, booking, hasEnded);
  return moveBooking(ctx, booking, null, hasEnded ? "complete" : "start");
}

/** Brings every booking up to today, however long the server was down. Safe to run twice. */
export async function advanceBookings(ctx) {
  const today = await getToday(ctx);
  for (;;) {
    const behind = await findBehind(ctx, today);
    if (behind.length === 0) return;
    await transact(ctx, async (ctx) => {
      for (const booking of behind) await catchUp(ctx, booking, today);
    });
  }
}

export const startStatusJob = (ctx) => repeat(ctx, EVERY_MINUTE, () => advanceBookings(ctx));
