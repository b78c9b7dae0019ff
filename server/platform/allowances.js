// Limits that every process must agree on, counted in the database.
import { tooMany } from "./errors.js";

function refuse(ctx, resetAt, what) {
  const minutes = Math.ceil((Date.parse(resetAt) - ctx.now()) / 60_000);
  return tooMany(`Too many ${what}. Try again in ${minutes} minute${minutes === 1 ? "" : "s"}.`);
}

export async function spendAllowance(ctx, key, { max, minutes, what }) {
  await ctx.db.deleteFrom("allowances").where("resetAt", "<=", ctx.now().toISOString()).execute();
  const { used, resetAt } = await ctx.db
    .insertInto("allowances")
    .values({ key, used: 1, resetAt: new Date(+ctx.now() + minutes * 60_000).toISOString() })
    .onConflict((clash) =>
      clash.column("key").doUpdateSet((eb) => ({ used: eb("allowances.used", "+", 1) })),
    )
    .returning(["used", "resetAt"])
    .executeTakeFirstOrThrow();
  if (used > max) throw refuse(ctx, resetAt, what);
}

/** For an attempt that failed through no fault of whoever made it. */
export const refundAllowance = (ctx, key) =>
  ctx.db
    .updateTable("allowances")
    .set((eb) => ({ used: eb("used", "-", 1) }))
    .where("key", "=", key)
    .execute();
