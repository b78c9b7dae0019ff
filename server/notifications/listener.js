import { repeat } from "../platform/schedule.js";
import { startMailing } from "./mailing.js";
import { NOTICES } from "./notices.js";
import { forgetOldNotifications, notify } from "./store.js";

export function startNotifications(ctx) {
  for (const [event, noticeFor] of Object.entries(NOTICES)) {
    ctx.bus.beforeCommit(event, async (ctx, payload, { partnerId }) => {
      const notice = await noticeFor(ctx, payload);
      if (notice) await notify(ctx, partnerId, notice);
    });
  }
  const stoppers = [startMailing(ctx), repeat(ctx, "@daily", () => forgetOldNotifications(ctx))];
  return () => stoppers.forEach((stop) => stop());
}
