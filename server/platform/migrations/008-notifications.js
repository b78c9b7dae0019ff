import { sql } from "kysely";
import { indexOn, primary, refersTo, required } from "../columns.js";

export async function up(db) {
  await db.schema
    .createTable("notifications")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", refersTo("users"))
    .addColumn("kind", "text", required)
    .addColumn("title", "text", required)
    .addColumn("body", "text", required)
    .addColumn("link", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("seen", "integer", required)
    .addColumn("mailDueAt", "text")
    .execute();
  await indexOn(db, "notifications", "userId", "seen", "id").execute();
  await indexOn(db, "notifications", "mailDueAt")
    .where(sql.ref("mailDueAt"), "is not", null)
    .execute();
}
