import { EVENTS } from "../../core/events.js";
import { mentionsManager } from "../../core/schemas/messages.js";
import { insertRow } from "../platform/compiled.js";
import { newId } from "../platform/database.js";
import { notFound } from "../platform/errors.js";
import { readPage } from "../platform/paging.js";
import { findInScope, isOps } from "../platform/scope.js";
import { createOnce, transact } from "../platform/transact.js";
import { clearUnread, findThread } from "./threads.js";

const presentMessage = (row, { partnerId, bookingId }) => ({
  ...row,
  partnerId,
  bookingId,
  toManager: row.toManager === 1,
  links: JSON.parse(row.links),
});

// The assistant's chatter is news only to the user who asked, and to the manager on a hand-over.
async function readersOf(ctx, message, replyTo) {
  const manager = message.toManager ? [message.partnerId] : [];
  if (message.senderType === "ai") return replyTo ? [replyTo, ...manager] : manager;
  if (message.senderType === "partner" && !message.toManager) return [];
  const colleagues = await ctx.db
    .selectFrom("users")
    .select("id")
    .where("partnerId", "=", message.partnerId)
    .where("active", "=", 1)
    .where("id", "!=", message.senderId)
    .execute();
  return [...colleagues.map(({ id }) => id), ...manager];
}

async function countAsUnread(ctx, { threadId, seq }, readerIds) {
  if (readerIds.length === 0) return;
  await ctx.db
    .insertInto("unreads")
    .values(readerIds.map((readerId) => ({ readerId, threadId, count: 1, firstSeq: seq })))
    .onConflict((clash) =>
      clash
        .columns(["readerId", "threadId"])
        .doUpdateSet((eb) => ({ count: eb("unreads.count", "+", 1) })),
    )
    .execute();
}

/**
 * Stores and announces a message, checking no scope. `sender` is a viewer, or null for the
 * assistant, whose `replyTo` is the id of the user who asked. A link is `{ kind, id, label }`.
 */
export function postMessage(ctx, draft) {
  const { id = newId(), threadId, sender, body, links = [], clientId = null, replyTo } = draft;
  return transact(ctx, async (ctx) => {
    const createdAt = ctx.now().toISOString();
    // Updating the thread first takes its lock, so sequence numbers have no gaps or repeats.
    const thread = await ctx.db
      .updateTable("threads")
      .set((eb) => ({ lastSeq: eb("lastSeq", "+", 1), lastMessageAt: createdAt }))
      .where("id", "=", threadId)
      .returning(["partnerId", "bookingId", "lastSeq"])
      .executeTakeFirstOrThrow();
    const senderType = sender ? (isOps(sender) ? "manager" : "partner") : "ai";
    const wantsHuman = senderType === "partner" && (thread.bookingId || mentionsManager(body));
    const row = {
      id,
      threadId,
      seq: thread.lastSeq,
      senderType,
      senderId: sender?.id ?? null,
      senderName: sender?.name ?? null,
      body,
      toManager: senderType !== "manager" && (draft.toManager || wantsHuman) ? 1 : 0,
      links: JSON.stringify(links),
      clientId,
      createdAt,
      readAt: null,
    };
    await insertRow(ctx, "messages", row);

    const message = presentMessage(row, thread);
    if (sender) await clearUnread(ctx, sender, message);
    await countAsUnread(ctx, message, await readersOf(ctx, message, replyTo));
    ctx.announce(EVENTS.messageNew, message, { partnerId: thread.partnerId });
    return message;
  });
}

async function linkToRequest(ctx, viewer, thread, id) {
  const { partnerId, title } = await findInScope(ctx, viewer, {
    table: "rfqs",
    id,
    what: "request",
  });
  // A manager sees several partners' requests, and must not show one to another.
  if (partnerId !== thread.partnerId) throw notFound("request");
  return { kind: "request", id, label: title };
}

export async function sendMessage(ctx, viewer, { threadId, rfqId, body, toManager, clientId }) {
  const thread = await findThread(ctx, viewer, threadId);
  const links = rfqId ? [await linkToRequest(ctx, viewer, thread, rfqId)] : [];
  const creation = { key: clientId, action: "message", input: { threadId, body } };
  const id = await createOnce(ctx, viewer, creation, (ctx, id) =>
    postMessage(ctx, { id, threadId, sender: viewer, body, toManager, links, clientId }),
  );
  const stored = ctx.db.selectFrom("messages").selectAll().where("id", "=", id);
  return presentMessage(await stored.executeTakeFirstOrThrow(), thread);
}

export async function listMessages(ctx, viewer, threadId, page) {
  const thread = await findThread(ctx, viewer, threadId);
  const messages = ctx.db.selectFrom("messages").selectAll().where("threadId", "=", threadId);
  const present = (row) => presentMessage(row, thread);
  return readPage(messages, page, { keys: ["seq"], direction: "desc", present });
}
