// The one rule of visibility: partners see their own rows, and ops those of partners they manage.
import { notFound } from "./errors.js";

export const isOps = (viewer) => viewer.role === "ops";

/** For `.where(inScope(viewer))`; `column` holds a partner's id. */
export const inScope =
  (viewer, column = "partnerId") =>
  (eb) =>
    isOps(viewer)
      ? eb(
          column,
          "in",
          eb
            .selectFrom("partners as managed")
            .select("managed.id")
            .where("managed.managerId", "=", viewer.id),
        )
      : eb(column, "=", viewer.partnerId);

/** The whole row, or a 404 that calls it `what`, whether it is missing or someone else's. */
export async function findInScope(ctx, viewer, { table, id, what }) {
  const row = await ctx.db
    .selectFrom(table)
    .selectAll()
    .where("id", "=", id)
    .where(inScope(viewer, table === "partners" ? "id" : "partnerId"))
    .executeTakeFirst();
  if (!row) throw notFound(what);
  return row;
}
