import { addDays } from "../../core/days.js";
import { getToday } from "../accounts/operator.js";
import { EVERY_MINUTE, repeat } from "../platform/schedule.js";
import { transact } from "../platform/transact.js";
import { announceChange, moveBooking, updateBooking } from "./changes.js";

const BATCH_SIZE = 200;
const EVERY_DAY = "17 3 * * *";
const PASSPORTS_KEPT_DAYS = 90;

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

export async function forgetOldPassports(ctx) {
  const keptFrom = addDays(await getToday(ctx), -PASSPORTS_KEPT_DAYS);
  const longOver = ctx.db.selectFrom("bookings").select("id").where("endDate", "<", keptFrom);
  await ctx.db
    .updateTable("travellers")
    .set({ passportNo: null })
    .where("passportNo", "is not", null)
    .where("bookingId", "in", longOver)
    .execute();
}

export function startStatusJob(ctx) {
  const stops = [
    repeat(ctx, EVERY_MINUTE, () => advanceBookings(ctx)),
    repeat(ctx, EVERY_DAY, () => forgetOldPassports(ctx)),
  ];
  return () => stops.forEach((stop) => stop());
}
