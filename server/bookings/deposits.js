import { amountToCents, centsToAmount, formatAmount } from "../../core/money.js";
import { conflict, invalidField } from "../platform/errors.js";
import { createOnce } from "../platform/transact.js";
import {
  announceChange,
  changeBooking,
  findPart,
  lockBooking,
  partOf,
  settleDeposit,
  updateBooking,
  wrongStatus,
} from "./changes.js";
import { getBooking } from "./records.js";

async function enterInLedger(ctx, viewer, booking, { id, cents, note, reversesId }) {
  const entry = { cents, note: note || null, reversesId, actorName: viewer.name };
  const { numInsertedOrUpdatedRows } = await ctx.db
    .insertInto("deposits")
    .values({ ...partOf(ctx, booking, id), ...entry })
    .onConflict((clash) => clash.column("reversesId").doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) {
    throw conflict("already_reversed", "This payment has already been reversed.");
  }
  const paid = await updateBooking(ctx, booking, { paidCents: booking.paidCents + cents });
  announceChange(ctx, booking, "deposit");
  await settleDeposit(ctx, paid, viewer);
}

export async function recordDeposit(ctx, viewer, bookingId, { amount, note }, key) {
  const creation = { key, action: "deposit", input: [bookingId, amount, note] };
  await createOnce(ctx, viewer, creation, async (ctx, id) => {
    const booking = await lockBooking(ctx, viewer, bookingId);
    if (booking.status === "cancelled") throw wrongStatus(booking, "it takes no payment");
    const cents = amountToCents(amount);
    const unpaidCents = booking.netCents - booking.paidCents;
    if (cents > unpaidCents) {
      const unpaid = formatAmount(centsToAmount(unpaidCents));
      throw invalidField("amount", `This is more than the ${unpaid} still to pay.`);
    }
    await enterInLedger(ctx, viewer, booking, { id, cents, note });
  });
  return getBooking(ctx, viewer, bookingId);
}

export const reverseDeposit = (ctx, viewer, bookingId, id) =>
  changeBooking(ctx, viewer, bookingId, async (ctx, booking) => {
    const deposit = await findPart(ctx, booking, { table: "deposits", id, what: "payment" });
    if (deposit.reversesId) {
      throw conflict("is_reversal", "A reversal cannot be reversed. Record the payment again.");
    }
    await enterInLedger(ctx, viewer, booking, { cents: -deposit.cents, reversesId: id });
  });

/** Oldest first. */
export async function listDeposits(ctx, bookingId) {
  const ledger = ctx.db.selectFrom("deposits").selectAll().where("bookingId", "=", bookingId);
  const rows = await ledger.orderBy("id").execute();
  const reversed = new Set(rows.map(({ reversesId }) => reversesId));
  return rows.map((row) => ({
    ...row,
    amount: centsToAmount(row.cents),
    reversed: reversed.has(row.id),
  }));
}
