import { EVENTS } from "../../core/events.js";
import { insertRow } from "../platform/compiled.js";
import { newId } from "../platform/database.js";
import { notFound } from "../platform/errors.js";
import { readPage, readSortedPage } from "../platform/paging.js";
import { findInScope, inScope, isOps, partnerIdsOf } from "../platform/scope.js";
import { transact } from "../platform/transact.js";

const PREVIEW_CHARS = 140;

// A manager's unread marks are kept under the partner's id, so they follow a reassignment.
const readerIdsOf = (viewer) => (eb) =>
  isOps(viewer)
    ? partnerIdsOf(viewer)(eb)
    : eb.selectFrom("users").select("users.id").where("users.id", "=", viewer.id);

/** Without `bookingId`, it is the partner's Ask AI thread. Returns the id. */
export async function openThread(ctx, { partnerId, bookingId = null, title }) {
  const id = newId();
  await insertRow(ctx, "threads", { id, partnerId, bookingId, title, pinned: bookingId ? 0 : 1 });
  return id;
}

export async function findAskThreadId(ctx, partnerId) {
  const { id } = await ctx.db
    .selectFrom("threads")
    .select("id")
    .where("partnerId", "=", partnerId)
    .where("pinned", "=", 1)
    .executeTakeFirstOrThrow();
  return id;
}

export const findThread = (ctx, viewer, id) =>
  findInScope(ctx, viewer, { table: "threads", id, what: "thread" });

const visibleThreads = (ctx, viewer) =>
  ctx.db
    .selectFrom("threads")
    .leftJoin("partners", "partners.id", "threads.partnerId")
    .leftJoin("messages", (join) =>
      join.onRef("messages.threadId", "=", "threads.id").onRef("seq", "=", "lastSeq"),
    )
    .leftJoin("unreads", (join) =>
      join
        .onRef("unreads.threadId", "=", "threads.id")
        .on((eb) => eb("readerId", "=", isOps(viewer) ? eb.ref("threads.partnerId") : viewer.id)),
    )
    .select(["threads.id", "partnerId", "bookingId", "title", "pinned", "lastMessageAt"])
    .select(["companyName as partnerName", "senderType", "senderName", "count as unread"])
    .select((eb) => eb.fn("substr", ["body", eb.lit(1), eb.lit(PREVIEW_CHARS)]).as("body"))
    .where(inScope(viewer));

const presentThread = ({ senderType, senderName, body, lastMessageAt, ...thread }) => ({
  ...thread,
  unread: thread.unread ?? 0,
  lastMessage: senderType && { senderType, senderName, body, createdAt: lastMessageAt },
});

/** The latest conversation first, but a partner's Ask AI thread leads. */
export function listThreads(ctx, viewer, { unread, ...page }) {
  const keys = [...(isOps(viewer) ? [] : ["pinned"]), "lastMessageAt", "threads.id"];
  const order = { keys, direction: "desc", present: presentThread };
  if (!unread) return readPage(visibleThreads(ctx, viewer), page, order);
  const waiting = ctx.db
    .selectFrom("unreads")
    .innerJoin("threads", "threads.id", "unreads.threadId")
    .select(keys)
    .where("readerId", "in", readerIdsOf(viewer));
  const selectRows = (ids) => visibleThreads(ctx, viewer).where("threads.id", "in", ids);
  return readSortedPage(waiting, selectRows, page, order);
}

export async function getThread(ctx, viewer, id) {
  const row = await visibleThreads(ctx, viewer).where("threads.id", "=", id).executeTakeFirst();
  if (!row) throw notFound("thread");
  return presentThread(row);
}

/** Clears this reader's count, and stamps `readAt` on what the other side sent. */
export async function clearUnread(ctx, viewer, { threadId, partnerId }) {
  const cleared = await ctx.db
    .deleteFrom("unreads")
    .where("readerId", "=", isOps(viewer) ? partnerId : viewer.id)
    .where("threadId", "=", threadId)
    .returning("firstSeq")
    .executeTakeFirst();
  if (!cleared) return;
  await ctx.db
    .updateTable("messages")
    .set({ readAt: ctx.now().toISOString() })
    .where("threadId", "=", threadId)
    .where("seq", ">=", cleared.firstSeq)
    .where("senderType", isOps(viewer) ? "=" : "!=", "partner")
    .where("readAt", "is", null)
    .execute();
  ctx.announce(EVENTS.threadRead, { threadId }, { userId: viewer.id });
}

export const markThreadRead = (ctx, viewer, id) =>
  transact(ctx, async (ctx) => {
    const { partnerId } = await findThread(ctx, viewer, id);
    // Posting takes this lock first too. Without it, reading and replying can deadlock.
    await ctx.db
      .updateTable("threads")
      .set((eb) => ({ lastSeq: eb.ref("lastSeq") }))
      .where("id", "=", id)
      .execute();
    await clearUnread(ctx, viewer, { threadId: id, partnerId });
    return getThread(ctx, viewer, id);
  });
