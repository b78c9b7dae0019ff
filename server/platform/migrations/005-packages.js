import { indexOn, mayReferTo, primary, refersTo, required, startsAs } from "../columns.js";

export async function up(db) {
  await db.schema
    .createTable("packages")
    .addColumn("id", "text", primary)
    .addColumn("active", "integer", required)
    .addColumn("version", "integer", startsAs(1))
    .addColumn("title", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("days", "integer", required)
    .addColumn("hotelTier", "integer", required)
    .addColumn("priceCents", "bigint", required)
    .addColumn("scene", "text", required)
    .addColumn("coverFileId", "text", mayReferTo("files"))
    .addColumn("cities", "text", required)
    .addColumn("searchText", "text", required)
    // JSON that only the detail shows. It comes last so that SQLite lists never read it.
    .addColumn("content", "text", required)
    .execute();
  await indexOn(db, "packages", "active", "id").execute();
  await indexOn(db, "packages", "active", "priceCents", "id").execute();
  await indexOn(db, "packages", "active", "days", "id").execute();

  await db.schema
    .createTable("packageCities")
    .addColumn("cityKey", "text", required)
    .addColumn("packageId", "text", refersTo("packages"))
    .addColumn("city", "text", required)
    .addPrimaryKeyConstraint("packageCities_pkey", ["packageId", "cityKey"])
    .execute();
  await indexOn(db, "packageCities", "cityKey", "packageId").execute();
}
