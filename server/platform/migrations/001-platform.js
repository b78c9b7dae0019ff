import { sql } from "kysely";
import { isPostgres, primary, required } from "../columns.js";

export async function up(db) {
  await db.schema
    .createTable("files")
    .addColumn("id", "text", primary)
    .addColumn("name", "text", required)
    .addColumn("mimeType", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("bytes", isPostgres(db) ? "bytea" : "blob", required)
    .execute();

  await db.schema
    .createTable("idempotencyKeys")
    .addColumn("userId", "text", required)
    .addColumn("key", "text", required)
    .addColumn("fingerprint", "text", required)
    .addColumn("resultId", "text", required)
    .addPrimaryKeyConstraint("idempotencyKeys_pkey", ["userId", "key"])
    .execute();

  await db.schema
    .createTable("allowances")
    .addColumn("key", "text", primary)
    .addColumn("used", "integer", required)
    .addColumn("resetAt", "text", required)
    .execute();

  // Socket.IO's adapter passes events that are too large for NOTIFY through this table.
  if (isPostgres(db)) {
    await sql`create table socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(db);
  }
}
