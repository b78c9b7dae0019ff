import { primary } from "../columns.js";

export async function up(db) {
  // A row exists only while the assistant owes that message a reply.
  await db.schema.createTable("openQuestions").addColumn("messageId", "text", primary).execute();
}
