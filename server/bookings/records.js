import { centsToAmount, amountToCents } from "../../core/money.js";
import { findInScope } from "../platform/scope.js";

/** `price` is what `priceBooking` gives. */
export const priceColumns = (price) => ({
  grossCents: amountToCents(price.grossPrice),
  discountPct: price.discountPct,
  netCents: amountToCents(price.netPrice),
  dueCents: amountToCents(price.depositDue),
});

const presentCard = (row) => ({
  id: row.id,
  reference: row.reference,
  partnerId: row.partnerId,
  source: row.source,
  sourceId: row.sourceId,
  title: row.title,
  scene: row.scene,
  leadName: row.leadName,
  pax: row.pax,
  travellerCount: row.travellerCount,
  startDate: row.startDate,
  endDate: row.endDate,
  grossPrice: centsToAmount(row.grossCents),
  discountPct: row.discountPct,
  netPrice: centsToAmount(row.netCents),
  depositDue: centsToAmount(row.dueCents),
  depositPaid: centsToAmount(row.paidCents),
  status: row.status,
  overdue: row.overdue === 1,
  liveNote: row.liveNote,
});

/** What the `card` column holds. A change to its keys needs a migration that writes it anew. */
export const cardJsonOf = (row) => JSON.stringify(presentCard(row));

export const presentBooking = (row) =>
  Object.assign(presentCard(row), {
    threadId: row.threadId,
    rfqId: row.rfqId,
    discount: centsToAmount(row.grossCents - row.netCents),
    balance: centsToAmount(row.netCents - row.paidCents),
    pricePerPax: row.source === "package" ? centsToAmount(row.grossCents / row.pax) : null,
    liveNoteAt: row.liveNoteAt,
    createdAt: row.createdAt,
  });

export const findBookingRow = (ctx, viewer, id) =>
  findInScope(ctx, viewer, { table: "bookings", id, what: "booking" });

export const getBooking = async (ctx, viewer, id) =>
  presentBooking(await findBookingRow(ctx, viewer, id));
