import { compareAmounts, formatAmount } from "../../core/money.js";
import { priceBooking, pricePackage } from "../../core/prices.js";
import { invalidField } from "../platform/errors.js";
import {
  announceChange,
  changeBooking,
  logAction,
  requireOpen,
  settleDeposit,
  updateBooking,
} from "./changes.js";
import { presentBooking, priceColumns } from "./records.js";

function reprice(booking, { pax, netPrice }) {
  if (booking.source === "package") {
    if (!netPrice) return pricePackage({ ...booking, pax });
    throw invalidField("netPrice", "A package keeps its price per traveller. Leave the total out.");
  }
  if (!netPrice) throw invalidField("netPrice", "Confirm the new total for this custom program.");
  return priceBooking(netPrice, booking.discountPct);
}

export const changePax = (ctx, viewer, id, change) =>
  changeBooking(ctx, viewer, id, async (ctx, row) => {
    requireOpen(row, "its size cannot change");
    const { pax } = change;
    const before = presentBooking(row);
    if (pax < before.travellerCount) {
      const listed = `The manifest lists ${before.travellerCount} travellers`;
      throw invalidField("pax", `${listed}. Remove those who are not coming first.`);
    }
    const price = reprice(before, change);
    if (pax === before.pax && price.netPrice === before.netPrice) return;
    if (compareAmounts(price.netPrice, before.depositPaid) < 0) {
      throw invalidField(
        change.netPrice ? "netPrice" : "pax",
        `The new total is less than the ${formatAmount(before.depositPaid)} paid. Reverse a payment first.`,
      );
    }
    const changed = await updateBooking(ctx, row, { pax, ...priceColumns(price) });
    await logAction(ctx, row, viewer, "changePax", {
      fromPax: before.pax,
      toPax: pax,
      fromNet: before.netPrice,
      toNet: price.netPrice,
    });
    announceChange(ctx, row, "pax");
    await settleDeposit(ctx, changed, viewer);
  });
