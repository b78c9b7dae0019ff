import { createHash } from "node:crypto";
import { insertIfNew } from "./compiled.js";
import { idAt, newId } from "./database.js";
import { conflict } from "./errors.js";
import { repeat } from "./schedule.js";

const KEYS_KEPT_MS = 30 * 86_400_000;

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

export const sha256 = (value) => createHash("sha256").update(value).digest("base64url");

/**
 * Runs `create(ctx, id)` in a transaction and returns the new id. A repeat with the same key
 * and input creates nothing and returns the first id.
 */
export function createOnce(ctx, viewer, { key, action, input }, create) {
  return transact(ctx, async (ctx) => {
    const resultId = newId();
    if (key) {
      const fingerprint = sha256(JSON.stringify([action, input]));
      const claim = { userId: viewer.id, key, fingerprint, resultId };
      const isFirst = await insertIfNew(ctx, "idempotencyKeys", claim, ["userId", "key"]);
      if (!isFirst) return firstResult(ctx, viewer, key, fingerprint);
    }
    await create(ctx, resultId);
    return resultId;
  });
}

async function firstResult(ctx, viewer, key, fingerprint) {
  const first = await ctx.db
    .selectFrom("idempotencyKeys")
    .select(["fingerprint", "resultId"])
    .where("userId", "=", viewer.id)
    .where("key", "=", key)
    .executeTakeFirstOrThrow();
  if (first.fingerprint === fingerprint) return first.resultId;
  throw conflict(
    "key_reused",
    "This was already sent with other details, and saved. Check the list before sending it again.",
  );
}

/** A fingerprint could give away a passport number that has since been erased. */
export const forgetOldKeys = (ctx) =>
  ctx.db
    .deleteFrom("idempotencyKeys")
    .where("resultId", "<", idAt(ctx.now() - KEYS_KEPT_MS))
    .execute();

export const startForgettingKeys = (ctx) => repeat(ctx, "@daily", () => forgetOldKeys(ctx));
