import { EVERY_MINUTE, repeat } from "../platform/schedule.js";
import { sendDueMail } from "./mailing.js";
import { NOTICES } from "./notices.js";
import { forgetOldNotifications, MAIL_DUE, notify } from "./store.js";

export function startNotifications(ctx) {
  for (const [event, noticeFor] of Object.entries(NOTICES)) {
    ctx.bus.beforeCommit(event, async (ctx, payload, { partnerId }) => {
      const notice = await noticeFor(ctx, payload);
      if (notice) await notify(ctx, partnerId, notice);
    });
  }
  ctx.bus.on(MAIL_DUE, () => sendDueMail(ctx));
  const stoppers = [
    repeat(ctx, EVERY_MINUTE, () => sendDueMail(ctx)),
    repeat(ctx, "@daily", () => forgetOldNotifications(ctx)),
  ];
  return () => stoppers.forEach((stop) => stop());
}
