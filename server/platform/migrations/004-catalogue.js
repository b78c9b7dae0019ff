import { indexOn, primary, required, startsAs } from "../columns.js";

export async function up(db) {
  // The planner reads the whole catalogue at once, so each row keeps its columns as JSON.
  await db.schema
    .createTable("catalogueRows")
    .addColumn("id", "text", primary)
    .addColumn("tableName", "text", required)
    .addColumn("rowKey", "text", required)
    .addColumn("version", "integer", startsAs(1))
    .addColumn("searchText", "text", required)
    .addColumn("content", "text", required)
    .execute();
  await indexOn(db, "catalogueRows", "tableName", "rowKey").unique().execute();

  // One row, which every change locks and gives a new revision.
  await db.schema.createTable("catalogueState").addColumn("revision", "text", primary).execute();
  await db.insertInto("catalogueState").values({ revision: "empty" }).execute();
}
