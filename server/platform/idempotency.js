import { createHash } from "node:crypto";
import { insertIfNew } from "./compiled.js";
import { idAt } from "./database.js";
import { conflict } from "./errors.js";
import { repeat } from "./schedule.js";

const KEYS_KEPT_MS = 30 * 86_400_000;

export const sha256 = (value) => createHash("sha256").update(value).digest("base64url");

/** The id that the key stands for: `resultId` if the key is new, and otherwise its first one. */
export async function claimKey(ctx, viewer, { key, action, input }, resultId) {
  const fingerprint = sha256(JSON.stringify([action, input]));
  const claim = { userId: viewer.id, key, fingerprint, resultId };
  const isFirst = await insertIfNew(ctx, "idempotencyKeys", claim, ["userId", "key"]);
  return isFirst ? resultId : firstResult(ctx, viewer, key, fingerprint);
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
