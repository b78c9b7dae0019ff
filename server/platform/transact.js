import { newId } from "./database.js";
import { claimKey } from "./idempotency.js";

/**
 * Runs `work(ctx)` in a transaction, or joins the one under way. Name the inner context `ctx` too:
 * on SQLite, using the outer one would wait for ever. It gains `announce(event, payload, audience)`.
 */
export async function transact(ctx, work) {
  if (ctx.announce) return work(ctx);
  const news = [];
  const announce = (event, payload, audience) => news.push({ event, payload, audience });
  const result = await ctx.atomically(async (db) => {
    const inner = { ...ctx, db, announce };
    const value = await work(inner);
    for (const item of news) await ctx.bus.record(inner, item);
    return value;
  });
  news.forEach(ctx.bus.publish);
  return result;
}

/**
 * Runs `create(ctx, id)` in a transaction and returns the new id. A repeat with the same key
 * and input creates nothing and returns the first id.
 */
export function createOnce(ctx, viewer, attempt, create) {
  return transact(ctx, async (ctx) => {
    const freshId = newId();
    const id = attempt.key ? await claimKey(ctx, viewer, attempt, freshId) : freshId;
    if (id === freshId) await create(ctx, id);
    return id;
  });
}
