// A question is noted in the transaction that stores it, and struck off in the one that stores its
// reply. So it is answered exactly once, whichever process dies or gets there first.
import { getUser } from "../accounts/users.js";
import { postMessage } from "../chat/messages.js";
import { transact } from "../platform/transact.js";

const REMEMBERED_MS = 30 * 60_000;
const REMEMBERED_MESSAGES = 4;

const BROKEN = {
  body: "I could not work that out, so I have passed it to your manager, who will answer here.",
  toManager: true,
};

export const isForAssistant = ({ senderType, toManager }) => senderType === "partner" && !toManager;

export const noteQuestion = (ctx, { id }) =>
  ctx.db.insertInto("openQuestions").values({ messageId: id }).execute();

async function recentTexts(ctx, { threadId, senderId, seq, createdAt }) {
  const recent = await ctx.db
    .selectFrom("messages")
    .select("body")
    .where("threadId", "=", threadId)
    .where("seq", "<=", seq)
    .where("seq", ">", seq - 2 * REMEMBERED_MESSAGES)
    .where("senderId", "=", senderId)
    .where("createdAt", ">", new Date(Date.parse(createdAt) - REMEMBERED_MS).toISOString())
    .orderBy("seq")
    .execute();
  return recent.map(({ body }) => body);
}

export async function replyTo(ctx, question) {
  const { id, threadId, senderId } = question;
  const [viewer, texts] = [await getUser(ctx, senderId), await recentTexts(ctx, question)];
  // Loaded on first use, so that the server starts sooner.
  const { answerQuestion } = await import("./answering.js");
  const reply = await answerQuestion(ctx, viewer, texts).catch((err) => {
    ctx.log.error({ err }, "The assistant failed");
    return BROKEN;
  });
  await transact(ctx, async (ctx) => {
    const striking = ctx.db.deleteFrom("openQuestions").where("messageId", "=", id);
    const { numDeletedRows } = await striking.executeTakeFirst();
    if (numDeletedRows)
      await postMessage(ctx, { ...reply, threadId, sender: null, replyTo: senderId });
  });
}

export async function replyToOpenQuestions(ctx) {
  const open = await ctx.db
    .selectFrom("openQuestions")
    .innerJoin("messages", "messages.id", "openQuestions.messageId")
    .select(["id", "threadId", "senderId", "seq", "createdAt"])
    .orderBy("id")
    .execute();
  for (const question of open) await replyTo(ctx, question);
}
