import { randomBytes } from "node:crypto";
import { compiled } from "../platform/compiled.js";
import { signedOut } from "../platform/errors.js";
import { sha256 } from "../platform/idempotency.js";
import { transact } from "../platform/transact.js";

const DAY_MS = 86_400_000;
const IDLE_MS = 30 * DAY_MS;
const LIFETIME_MS = 90 * DAY_MS;
const SESSIONS_AT_ONCE = 500;

/** `{ userId }` or `{ sessionId }`: open sockets must close. */
export const ACCESS_ENDED = "access-ended";

const expiryMs = (now, createdAt) => Math.min(+now + IDLE_MS, Date.parse(createdAt) + LIFETIME_MS);

export async function openSession(ctx, userId) {
  const token = randomBytes(32).toString("base64url");
  const createdAt = ctx.now().toISOString();
  const expiresAt = new Date(expiryMs(ctx.now(), createdAt)).toISOString();
  await ctx.db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("expiresAt", "<=", createdAt)
    .execute();
  await ctx.db
    .insertInto("sessions")
    .values({ tokenHash: sha256(token), userId, createdAt, expiresAt })
    .execute();
  return token;
}

// At most one write a day for each session, and a full disk must not stop people reading.
async function extendSession(ctx, { sessionId, signedInAt, expiresAt }) {
  const extended = expiryMs(ctx.now(), signedInAt);
  if (extended - Date.parse(expiresAt) < DAY_MS) return;
  await ctx.db
    .updateTable("sessions")
    .set({ expiresAt: new Date(extended).toISOString() })
    .where("tokenHash", "=", sessionId)
    .execute()
    .catch((err) => ctx.log.warn({ err }, "A session was not extended"));
}

const viewerByToken = compiled((db, { tokenHash }) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["id", "role", "name", "email", "partnerId", "expiresAt"])
    .select(["tokenHash as sessionId", "sessions.createdAt as signedInAt"])
    .where("tokenHash", "=", tokenHash)
    .where("active", "=", 1),
);

/** `{ id, role, name, email, partnerId, sessionId, signedInAt, expiresAt }`, or null. */
export async function findViewer(ctx, token) {
  if (typeof token !== "string") return null;
  const [viewer] = await viewerByToken(ctx, { tokenHash: sha256(token) });
  if (!viewer || Date.parse(viewer.expiresAt) <= ctx.now()) return null;
  await extendSession(ctx, viewer);
  return viewer;
}

export async function authenticate(ctx, token) {
  const viewer = await findViewer(ctx, token);
  if (!viewer) throw signedOut();
  return viewer;
}

/** Those of the sessions that have been ended or have run out. It extends none. */
export async function findEndedSessions(ctx, sessionIds) {
  const ended = new Set(sessionIds);
  for (let from = 0; from < sessionIds.length; from += SESSIONS_AT_ONCE) {
    const open = await ctx.db
      .selectFrom("sessions")
      .select("tokenHash")
      .where("tokenHash", "in", sessionIds.slice(from, from + SESSIONS_AT_ONCE))
      .where("expiresAt", ">", ctx.now().toISOString())
      .execute();
    for (const { tokenHash } of open) ended.delete(tokenHash);
  }
  return ended;
}

export const signOut = (ctx, { sessionId }) =>
  transact(ctx, async (ctx) => {
    await ctx.db.deleteFrom("sessions").where("tokenHash", "=", sessionId).execute();
    ctx.announce(ACCESS_ENDED, { sessionId });
  });

export async function endAccess(ctx, userId) {
  await ctx.db.deleteFrom("sessions").where("userId", "=", userId).execute();
  await ctx.db.deleteFrom("signInCodes").where("userId", "=", userId).execute();
  ctx.announce(ACCESS_ENDED, { userId });
}
