import { amountToCents, centsToAmount } from "../../core/money.js";
import { conflict } from "../platform/errors.js";
import { deleteFile, DOCUMENT_TYPES, loadFile, storeFile } from "../platform/files.js";
import { sha256 } from "../platform/idempotency.js";
import { createOnce, transact } from "../platform/transact.js";
import { announceChange, findPart, lockBooking, logAction, partOf } from "./changes.js";
import { findBookingRow } from "./records.js";

const MAX_DOCUMENTS = 100;

const UNTITLED = { voucher: "Voucher", invoice: "Invoice" };

const presentDocument = (row) => ({
  ...row,
  amount: row.cents === null ? null : centsToAmount(row.cents),
  issuedAt: row.createdAt,
  fileUrl: `/bookings/${row.bookingId}/documents/${row.id}`,
});

const findDocument = (ctx, booking, id) =>
  findPart(ctx, booking, { table: "documents", id, what: "document" });

/** Newest first. */
export async function listDocuments(ctx, bookingId) {
  const documents = ctx.db.selectFrom("documents").selectAll().where("bookingId", "=", bookingId);
  return (await documents.orderBy("id", "desc").execute()).map(presentDocument);
}

export async function addDocument(ctx, viewer, bookingId, { bytes, ...details }, key) {
  const creation = { key, action: "document", input: [bookingId, details, sha256(bytes)] };
  const id = await createOnce(ctx, viewer, creation, async (ctx, id) => {
    const booking = await lockBooking(ctx, viewer, bookingId);
    if ((await listDocuments(ctx, bookingId)).length >= MAX_DOCUMENTS) {
      throw conflict("too_many_documents", `A booking holds at most ${MAX_DOCUMENTS} documents.`);
    }
    const { kind, title, amount } = details;
    const name = `${booking.reference}-${kind}-${id.slice(-4)}`;
    const file = await storeFile(ctx, { bytes, name, types: DOCUMENT_TYPES });
    await ctx.db
      .insertInto("documents")
      .values({
        ...partOf(ctx, booking, id),
        kind,
        title: title || UNTITLED[kind],
        cents: amount ? amountToCents(amount) : null,
        fileId: file.id,
        name: file.name,
        mimeType: file.mimeType,
        size: bytes.length,
      })
      .execute();
    announceChange(ctx, booking, "document");
  });
  return presentDocument(await findDocument(ctx, await findBookingRow(ctx, viewer, bookingId), id));
}

export async function downloadDocument(ctx, viewer, bookingId, id) {
  const booking = await findBookingRow(ctx, viewer, bookingId);
  return loadFile(ctx, (await findDocument(ctx, booking, id)).fileId);
}

export const removeDocument = (ctx, viewer, bookingId, id) =>
  transact(ctx, async (ctx) => {
    const booking = await lockBooking(ctx, viewer, bookingId);
    const { fileId, title } = await findDocument(ctx, booking, id);
    await ctx.db.deleteFrom("documents").where("id", "=", id).execute();
    await deleteFile(ctx, fileId);
    await logAction(ctx, booking, viewer, "removeDocument", { title });
    announceChange(ctx, booking, "documentRemoved");
  });
