import { sql } from "kysely";
import { indexOn, mayReferTo, primary, refersTo, required, startsAs } from "../columns.js";

export async function up(db) {
  await db.schema
    .createTable("operator")
    .addColumn("id", "integer", (column) => primary(column).check(sql`id = 1`))
    .addColumn("demo", "integer", required)
    .addColumn("name", "text", startsAs(""))
    .addColumn("timeZone", "text", required)
    .addColumn("email", "text", startsAs(""))
    .addColumn("phone", "text", startsAs(""))
    .addColumn("website", "text", startsAs(""))
    .addColumn("otherNames", "text", startsAs("[]"))
    .addColumn("terms", "text", startsAs(""))
    .addColumn("quoteValidDays", "integer", startsAs(14))
    .execute();

  // The two tables refer to each other, and SQLite cannot add the second key afterwards.
  await db.schema
    .createTable("partners")
    .addColumn("id", "text", primary)
    .addColumn("companyName", "text", required)
    .addColumn("country", "text", required)
    .addColumn("tier", "text", required)
    .addColumn("logoFileId", "text", mayReferTo("files"))
    .addColumn("defaultMarkupPct", "double precision", required)
    .addColumn("managerId", "text", required)
    .addColumn("searchName", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await indexOn(db, "partners", "managerId", "searchName", "id").execute();

  // Partner users and ops share a table, so that one email is one account.
  await db.schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("name", "text", required)
    .addColumn("role", "text", required)
    .addColumn("partnerId", "text", mayReferTo("partners"))
    .addColumn("active", "integer", startsAs(1))
    .addColumn("alerts", "text", startsAs("{}"))
    .addColumn("createdAt", "text", required)
    .addCheckConstraint("users_side", sql`(role = 'ops') = ("partnerId" is null)`)
    .execute();
  await indexOn(db, "users", "partnerId", "id").execute();

  await db.schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primary)
    .addColumn("userId", "text", refersTo("users"))
    .addColumn("createdAt", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();
  await indexOn(db, "sessions", "userId").execute();

  await db.schema
    .createTable("signInCodes")
    .addColumn("userId", "text", (column) => refersTo("users")(column).primaryKey())
    .addColumn("codeHash", "text", required)
    .addColumn("triesLeft", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await db.schema
    .createTable("accessRequests")
    .addColumn("id", "text", primary)
    .addColumn("company", "text", required)
    .addColumn("country", "text", required)
    .addColumn("contactName", "text", required)
    .addColumn("email", "text", required)
    .addColumn("status", "text", startsAs("new"))
    .addColumn("createdAt", "text", required)
    .execute();
  await indexOn(db, "accessRequests", "status", "id").execute();
  await indexOn(db, "accessRequests", "email")
    .unique()
    .where(sql.ref("status"), "=", "new")
    .execute();
}
