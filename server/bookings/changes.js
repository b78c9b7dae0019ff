// What every change to a booking shares: the lock, the status move, the log and the news.
import {
  BOOKING_MOVES,
  BOOKING_STATUSES,
  canMoveBooking,
  isBookingOpen,
} from "../../core/bookingStatuses.js";
import { EVENTS } from "../../core/events.js";
import { newId } from "../platform/database.js";
import { conflict, notFound } from "../platform/errors.js";
import { inScope, isOps } from "../platform/scope.js";
import { transact } from "../platform/transact.js";
import { cardJsonOf, getBooking } from "./records.js";

const STATUS_WORDS = {
  pending_deposit: "is waiting for its deposit",
  confirmed: "is confirmed",
  live: "is already under way",
  completed: "is over",
  cancelled: "has been cancelled",
};

export const wrongStatus = ({ status }, consequence) =>
  conflict("wrong_status", `This tour ${STATUS_WORDS[status]}, so ${consequence}.`);

export function requireOpen(booking, consequence) {
  if (!isBookingOpen(booking.status)) throw wrongStatus(booking, consequence);
}

/** The booking's row, held until the transaction ends, so that changes to it take turns. */
export async function lockBooking(ctx, viewer, id) {
  const booking = await ctx.db
    .updateTable("bookings")
    .set((eb) => ({ pax: eb.ref("pax") }))
    .where("id", "=", id)
    .where(inScope(viewer))
    .returningAll()
    .executeTakeFirst();
  if (!booking) throw notFound("booking");
  return booking;
}

/** Runs `change(ctx, row)` under the lock, and answers with the booking as it then stands. */
export const changeBooking = (ctx, viewer, id, change) =>
  transact(ctx, async (ctx) => {
    await change(ctx, await lockBooking(ctx, viewer, id));
    return getBooking(ctx, viewer, id);
  });

/**
 * The one way to change a booking's row, so that its stored card follows. It gives the new row,
 * or nothing if the booking is in none of the `statuses`.
 */
export async function updateBooking(ctx, { id }, columns, statuses = BOOKING_STATUSES) {
  const update = ctx.db.updateTable("bookings").where("id", "=", id);
  const [row] = await update.set(columns).where("status", "in", statuses).returningAll().execute();
  if (row) await update.set({ card: cardJsonOf(row) }).execute();
  return row;
}

export const announceChange = (ctx, { id, partnerId }, change) =>
  ctx.announce(EVENTS.bookingUpdate, { bookingId: id, change }, { partnerId });

/** The columns that every deposit, document, traveller and log entry starts with. */
export const partOf = (ctx, booking, id = newId()) => ({
  id,
  bookingId: booking.id,
  partnerId: booking.partnerId,
  createdAt: ctx.now().toISOString(),
});

/** A deposit, document or traveller of a booking that has been found in scope. */
export async function findPart(ctx, booking, { table, id, what }) {
  const part = await ctx.db
    .selectFrom(table)
    .selectAll()
    .where("id", "=", id)
    .where("bookingId", "=", booking.id)
    .executeTakeFirst();
  if (!part) throw notFound(what);
  return part;
}

/** `actor` is null when the server acted on its own. */
export const logAction = (ctx, booking, actor, action, detail = {}) =>
  ctx.db
    .insertInto("bookingLog")
    .values({
      ...partOf(ctx, booking),
      action,
      actorName: actor?.name ?? null,
      detail: JSON.stringify(detail),
    })
    .execute();

/** Makes the move if the status still allows it, and says whether it did. */
export async function moveBooking(ctx, booking, actor, move) {
  const { from, to, segment } = BOOKING_MOVES[move];
  if (!(await updateBooking(ctx, booking, { status: to, segment, overdue: 0 }, from))) return false;
  await logAction(ctx, booking, actor, move);
  // Whichever side did not cancel is the one to be told.
  announceChange(ctx, booking, move === "cancel" && isOps(actor) ? "cancelledByOps" : to);
  return true;
}

/** Confirms a booking whose deposit is now covered, or reopens one whose deposit no longer is. */
export async function settleDeposit(ctx, booking, actor) {
  const move = booking.paidCents >= booking.dueCents ? "confirm" : "reopen";
  if (canMoveBooking(move, booking.status)) await moveBooking(ctx, booking, actor, move);
}
