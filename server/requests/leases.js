// A worker leases a request's row, and each stage commits only while its token is still there.
// So a lease can be taken away at any moment: the worst result is a stage worked out twice.
import { newId } from "../platform/database.js";
import { DRAFTING_TIMEOUT_MS } from "./drafter.js";
import { tierOrder } from "./listing.js";

export const LEASE_MS = DRAFTING_TIMEOUT_MS + 5000;

/** On the bus: a request can be leased. */
export const WORK_WAITING = "requests:workWaiting";

/** As `workFrom`, it sorts before every time. */
export const AT_ONCE = "";

export const renewedLease = (ctx, leaseToken) => ({
  leaseToken,
  workFrom: new Date(+ctx.now() + LEASE_MS).toISOString(),
});

/** Leases the waiting request of the highest tier and returns its row, or null when none waits. */
export async function leaseNext(ctx) {
  for (;;) {
    const now = ctx.now().toISOString();
    const next = await ctx.db
      .selectFrom("rfqs")
      .leftJoin("partners", "partners.id", "rfqs.partnerId")
      .select("rfqs.id")
      .where("workFrom", "<=", now)
      .orderBy(tierOrder)
      .orderBy("slaDueAt")
      .orderBy("rfqs.id")
      .limit(1)
      .executeTakeFirst();
    if (!next) return null;
    const leased = await ctx.db
      .updateTable("rfqs")
      .set(renewedLease(ctx, newId()))
      .where("id", "=", next.id)
      .where("workFrom", "<=", now)
      .returningAll()
      .executeTakeFirst();
    if (leased) return leased;
  }
}

/** Lets work that a killed process held resume without waiting for its leases to run out. */
export const endAllLeases = (ctx) =>
  ctx.db
    .updateTable("rfqs")
    .set({ workFrom: AT_ONCE, leaseToken: null })
    .where("workFrom", ">", AT_ONCE)
    .execute();
