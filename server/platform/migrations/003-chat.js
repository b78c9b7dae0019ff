import { indexOn, mayReferTo, primary, refersTo, required, startsAs } from "../columns.js";

export async function up(db) {
  await db.schema
    .createTable("threads")
    .addColumn("id", "text", primary)
    .addColumn("partnerId", "text", refersTo("partners"))
    .addColumn("bookingId", "text")
    .addColumn("title", "text", required)
    .addColumn("pinned", "integer", required)
    .addColumn("lastSeq", "integer", startsAs(0))
    // Empty until the first message, which sorts silent threads last in both databases.
    .addColumn("lastMessageAt", "text", startsAs(""))
    .execute();
  await indexOn(db, "threads", "partnerId", "pinned", "lastMessageAt", "id").execute();
  await indexOn(db, "threads", "lastMessageAt", "id", "partnerId").execute();

  await db.schema
    .createTable("messages")
    .addColumn("id", "text", primary)
    .addColumn("threadId", "text", refersTo("threads"))
    .addColumn("seq", "integer", required)
    .addColumn("senderType", "text", required)
    .addColumn("senderId", "text", mayReferTo("users"))
    .addColumn("senderName", "text")
    .addColumn("body", "text", required)
    .addColumn("toManager", "integer", required)
    .addColumn("links", "text", required)
    .addColumn("clientId", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("readAt", "text")
    .execute();
  await indexOn(db, "messages", "threadId", "seq").unique().execute();

  // A row exists only while its reader has something unread.
  await db.schema
    .createTable("unreads")
    .addColumn("readerId", "text", required)
    .addColumn("threadId", "text", refersTo("threads"))
    .addColumn("count", "integer", required)
    .addColumn("firstSeq", "integer", required)
    .addPrimaryKeyConstraint("unreads_pkey", ["readerId", "threadId"])
    .execute();
}
