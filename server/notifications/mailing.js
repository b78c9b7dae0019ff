import { getOperator } from "../accounts/operator.js";
import { getUser } from "../accounts/users.js";

const RETRY_MS = 5 * 60_000;
const GIVE_UP_MS = 24 * 3_600_000;

// Moving the due time claims the mail for this process, and is also the retry if sending fails.
const claimDueMail = (ctx) =>
  ctx.db
    .updateTable("notifications")
    .set({ mailDueAt: new Date(+ctx.now() + RETRY_MS).toISOString() })
    .where("mailDueAt", "<=", ctx.now().toISOString())
    .returning(["id", "userId", "title", "body", "createdAt"])
    .execute();

async function deliver(ctx, { userId, title, body, createdAt }) {
  const user = await getUser(ctx, userId);
  if (!user.active || ctx.now() - Date.parse(createdAt) > GIVE_UP_MS) return;
  await ctx.sendMail({
    operator: await getOperator(ctx),
    to: user.email,
    subject: `${title}: ${body}`,
    text: `Hello ${user.name},\n\n${title}: ${body}\n\nOpen Tour Partner to see it.\n`,
  });
}

/** A failure is logged by the mailer, and tried again on a later run. */
export async function sendDueMail(ctx) {
  if (!ctx.sendMail) return;
  const sending = (await claimDueMail(ctx)).map(async (notification) => {
    await deliver(ctx, notification);
    await ctx.db
      .updateTable("notifications")
      .set({ mailDueAt: null })
      .where("id", "=", notification.id)
      .execute();
  });
  await Promise.allSettled(sending);
}
