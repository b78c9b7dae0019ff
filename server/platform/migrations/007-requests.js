import { indexOn, mayReferTo, primary, refersTo, required, startsAs } from "../columns.js";

export async function up(db) {
  await db.schema
    .createTable("rfqs")
    .addColumn("id", "text", primary)
    .addColumn("partnerId", "text", refersTo("partners"))
    .addColumn("title", "text", required)
    .addColumn("scene", "text", required)
    .addColumn("pax", "integer", required)
    .addColumn("startDate", "text", required)
    .addColumn("endDate", "text", required)
    .addColumn("destinations", "text", required)
    .addColumn("hotelTier", "integer", required)
    .addColumn("searchText", "text", required)
    .addColumn("stage", "text", required)
    .addColumn("flagged", "integer", startsAs(0))
    .addColumn("createdAt", "text", required)
    .addColumn("slaDueAt", "text", required)
    .addColumn("dueAt", "text", required)
    // From when a worker may take the request: the end of its lease. Null when no work is left.
    .addColumn("workFrom", "text")
    .addColumn("leaseToken", "text")
    // The newest approved version.
    .addColumn("version", "integer")
    .addColumn("totalNetCents", "bigint")
    .addColumn("pricePerGuestCents", "bigint")
    .addColumn("validUntil", "text")
    .addColumn("bookingId", "text")
    // The figures of the draft under review, as the ops queue shows them.
    .addColumn("draftSummary", "text")
    .execute();
  await indexOn(db, "rfqs", "partnerId", "createdAt", "id", "stage").execute();
  await indexOn(db, "rfqs", "createdAt", "id", "partnerId", "stage", "searchText").execute();
  await indexOn(db, "rfqs", "stage", "createdAt", "id", "partnerId").execute();
  // The queue is sorted from this index alone.
  await indexOn(db, "rfqs", "partnerId", "stage", "flagged", "slaDueAt", "id").execute();
  await indexOn(db, "rfqs", "workFrom").where("workFrom", "is not", null).execute();

  // What is too large for a list's rows.
  await db.schema
    .createTable("rfqDetails")
    .addColumn("rfqId", "text", (column) => refersTo("rfqs")(column).primaryKey())
    .addColumn("notes", "text", required)
    .addColumn("rawEmail", "text", required)
    .addColumn("freePlaces", "integer", required)
    .addColumn("singles", "integer", required)
    .addColumn("wishes", "text")
    // The days as planned, until they are priced.
    .addColumn("itinerary", "text")
    .execute();

  await db.schema
    .createTable("rfqHistory")
    .addColumn("id", "text", primary)
    .addColumn("rfqId", "text", refersTo("rfqs"))
    .addColumn("seq", "integer", required)
    .addColumn("action", "text", required)
    .addColumn("actorId", "text", mayReferTo("users"))
    .addColumn("actorName", "text")
    .addColumn("note", "text")
    .addColumn("createdAt", "text", required)
    .execute();
  await indexOn(db, "rfqHistory", "rfqId", "seq").unique().execute();

  await db.schema
    .createTable("proposals")
    .addColumn("id", "text", primary)
    .addColumn("rfqId", "text", refersTo("rfqs"))
    .addColumn("version", "integer", required)
    .addColumn("editCount", "integer", startsAs(0))
    .addColumn("asked", "text")
    .addColumn("approvedBy", "text", mayReferTo("users"))
    .addColumn("approvedByName", "text")
    .addColumn("approvedAt", "text")
    .addColumn("validUntil", "text")
    .addColumn("terms", "text")
    .addColumn("overrideReason", "text")
    .addColumn("draft", "text", required)
    .execute();
  await indexOn(db, "proposals", "rfqId", "version").unique().execute();
}
