import { dayInZone } from "../../core/days.js";
import { EVENTS } from "../../core/events.js";
import { compiled } from "../platform/compiled.js";
import { transact } from "../platform/transact.js";

const operatorRow = compiled((db) => db.selectFrom("operator").selectAll());

export async function getOperator(ctx) {
  const [{ id, demo, ...row }] = await operatorRow(ctx);
  return { ...row, otherNames: JSON.parse(row.otherNames) };
}

/** The day it is at the destination. */
export async function getToday(ctx) {
  const [{ timeZone }] = await operatorRow(ctx);
  return dayInZone(ctx.now(), timeZone);
}

export function updateOperator(ctx, { otherNames, ...details }) {
  return transact(ctx, async (ctx) => {
    const changes = { ...details, otherNames: otherNames && JSON.stringify(otherNames), id: 1 };
    await ctx.db.updateTable("operator").set(changes).execute();
    ctx.announce(EVENTS.accountUpdate, {}, { everyone: true });
    return getOperator(ctx);
  });
}

/** Marks a new database as the demo's or a real one, and says whether it was new. */
export async function claimDatabase(ctx) {
  const demo = Number(ctx.config.demo);
  const claimed = await ctx.db
    .insertInto("operator")
    .values({ id: 1, demo, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone })
    .onConflict((clash) => clash.doNothing())
    .returning("id")
    .executeTakeFirst();
  if (claimed) return true;
  const stored = await ctx.db.selectFrom("operator").select("demo").executeTakeFirstOrThrow();
  if (stored.demo === demo) return false;
  throw new Error(
    demo
      ? "This is a real operator's database, so the demo will not open it. Choose another DATA_DIR."
      : "This is the demo's database, which only `demo` opens. Choose another DATA_DIR.",
  );
}
