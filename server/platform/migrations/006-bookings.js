import { indexOn, mayReferTo, primary, refersTo, required, startsAs } from "../columns.js";

const partOfBooking = (db, table) =>
  db.schema
    .createTable(table)
    .addColumn("id", "text", primary)
    .addColumn("bookingId", "text", refersTo("bookings"))
    .addColumn("partnerId", "text", refersTo("partners"))
    .addColumn("createdAt", "text", required);

export async function up(db) {
  // Keyed by a hash of the content, so the bookings of one package share a row.
  await db.schema
    .createTable("frozenPlans")
    .addColumn("id", "text", primary)
    .addColumn("content", "text", required)
    .execute();

  await db.schema
    .createTable("bookings")
    .addColumn("id", "text", primary)
    .addColumn("reference", "text", required)
    .addColumn("partnerId", "text", refersTo("partners"))
    .addColumn("source", "text", required)
    .addColumn("sourceId", "text", required)
    .addColumn("rfqId", "text")
    .addColumn("threadId", "text", refersTo("threads"))
    .addColumn("planId", "text", required)
    .addColumn("title", "text", required)
    .addColumn("scene", "text", required)
    .addColumn("leadName", "text", required)
    .addColumn("pax", "integer", required)
    .addColumn("travellerCount", "integer", startsAs(0))
    .addColumn("startDate", "text", required)
    .addColumn("endDate", "text", required)
    .addColumn("grossCents", "bigint", required)
    .addColumn("discountPct", "integer", required)
    .addColumn("netCents", "bigint", required)
    .addColumn("dueCents", "bigint", required)
    .addColumn("paidCents", "bigint", startsAs(0))
    .addColumn("status", "text", required)
    // Follows from the status and the day. It is stored so that each list reads one index range.
    .addColumn("segment", "text", required)
    .addColumn("overdue", "integer", startsAs(0))
    .addColumn("liveNote", "text")
    .addColumn("liveNoteAt", "text")
    // The booking as lists give it, in JSON. Reading it is four times as fast as building it.
    .addColumn("card", "text", required)
    .addColumn("bookedOn", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await indexOn(db, "bookings", "reference").unique().execute();
  await indexOn(db, "bookings", "rfqId").unique().where("rfqId", "is not", null).execute();
  // The last four columns let the year's figures be added up without reading a row.
  await indexOn(
    db,
    "bookings",
    "partnerId",
    "id",
    "bookedOn",
    "status",
    "pax",
    "netCents",
  ).execute();
  await indexOn(db, "bookings", "partnerId", "segment", "startDate", "id").execute();
  await indexOn(db, "bookings", "segment", "startDate", "id", "partnerId").execute();

  // A reversal is a second row, with the opposite amount.
  await partOfBooking(db, "deposits")
    .addColumn("cents", "bigint", required)
    .addColumn("note", "text")
    .addColumn("reversesId", "text", mayReferTo("deposits"))
    .addColumn("actorName", "text", required)
    .execute();
  await indexOn(db, "deposits", "reversesId").unique().execute();

  await partOfBooking(db, "documents")
    .addColumn("kind", "text", required)
    .addColumn("title", "text", required)
    .addColumn("cents", "bigint")
    .addColumn("fileId", "text", refersTo("files"))
    .addColumn("name", "text", required)
    .addColumn("mimeType", "text", required)
    .addColumn("size", "integer", required)
    .execute();

  await partOfBooking(db, "travellers")
    .addColumn("fullName", "text", required)
    .addColumn("passportNo", "text")
    .addColumn("nationality", "text", required)
    .addColumn("dob", "text")
    .addColumn("roomType", "text", required)
    .addColumn("version", "integer", startsAs(1))
    .execute();

  await indexOn(db, "travellers", "bookingId").where("passportNo", "is not", null).execute();

  await partOfBooking(db, "bookingLog")
    .addColumn("action", "text", required)
    .addColumn("actorName", "text")
    .addColumn("detail", "text", required)
    .execute();

  for (const table of ["deposits", "documents", "travellers", "bookingLog"]) {
    await indexOn(db, table, "bookingId", "id").execute();
  }
}
