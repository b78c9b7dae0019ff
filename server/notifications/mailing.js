import { getOperator } from "../accounts/operator.js";
import { getUser } from "../accounts/users.js";
import { EVERY_MINUTE, repeat } from "../platform/schedule.js";
import { MAIL_DUE } from "./store.js";

const RETRY_MS = 5 * 60_000;
const GIVE_UP_MS = 24 * 3_600_000;
// Mail servers turn away a sender that opens many connections.
const MAILS_AT_ONCE = 3;

const isDue = (ctx) => (eb) => eb("mailDueAt", "<=", ctx.now().toISOString());

// Moving the due time claims the mail for this process, and is also the retry if sending fails.
const claimDueMail = (ctx) =>
  ctx.db
    .updateTable("notifications")
    .set({ mailDueAt: new Date(+ctx.now() + RETRY_MS).toISOString() })
    .where("id", "in", (eb) =>
      eb
        .selectFrom("notifications")
        .select("id")
        .where(isDue(ctx))
        .orderBy("mailDueAt")
        .limit(MAILS_AT_ONCE),
    )
    .where(isDue(ctx))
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

/** Says whether any was due. A failure is logged by the mailer, and is due again later. */
export async function sendDueMail(ctx) {
  const sending = (await claimDueMail(ctx)).map(async (notification) => {
    await deliver(ctx, notification);
    await ctx.db
      .updateTable("notifications")
      .set({ mailDueAt: null })
      .where("id", "=", notification.id)
      .execute();
  });
  return (await Promise.allSettled(sending)).length > 0;
}

/** Sends whatever falls due, a few at a time. Returns the function that stops it. */
export function startMailing(ctx) {
  let stopped = !ctx.sendMail;
  let lastRun = Promise.resolve();
  async function sendAll() {
    let more = true;
    while (more && !stopped) more = await sendDueMail(ctx);
  }
  const sendInTurn = () => (lastRun = lastRun.then(sendAll, sendAll));
  ctx.bus.on(MAIL_DUE, sendInTurn);
  const stopSweeping = repeat(ctx, EVERY_MINUTE, sendInTurn);
  return () => {
    stopped = true;
    stopSweeping();
  };
}
