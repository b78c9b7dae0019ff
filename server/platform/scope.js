// The one rule of visibility: partners see their own rows, and ops those of partners they manage.
import { compiled } from "./compiled.js";
import { notFound } from "./errors.js";

export const isOps = (viewer) => viewer.role === "ops";

const managerOf = (eb, column) =>
  eb.selectFrom("partners as owner").select("owner.managerId").whereRef("owner.id", "=", column);

/**
 * For `.where(inScope(viewer))`; `column` holds a partner's id. For ops this tests each row, so a
 * list follows its own order's index. Name "partners.id" to start from their partners instead.
 */
export const inScope =
  (viewer, column = "partnerId") =>
  (eb) => {
    if (!isOps(viewer)) return eb(column, "=", viewer.partnerId);
    const manager = column === "partners.id" ? "partners.managerId" : managerOf(eb, column);
    return eb(manager, "=", viewer.id);
  };

export const partnerIdsOf = (viewer) => (eb) =>
  eb.selectFrom("partners").select("partners.id").where(inScope(viewer, "partners.id"));

const rowInScope = compiled((db, { id, viewerId, partnerId }, table, role) =>
  db
    .selectFrom(table)
    .selectAll()
    .where("id", "=", id)
    .where(
      inScope(
        { id: viewerId, partnerId, role },
        table === "partners" ? "partners.id" : "partnerId",
      ),
    ),
);

/** The whole row, or a 404 that calls it `what`, whether it is missing or someone else's. */
export async function findInScope(ctx, viewer, { table, id, what }) {
  const values = { id, viewerId: viewer.id, partnerId: viewer.partnerId };
  const [row] = await rowInScope(ctx, values, table, viewer.role);
  if (!row) throw notFound(what);
  return row;
}
