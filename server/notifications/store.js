import { EVENTS } from "../../core/events.js";
import { alertsOf } from "../accounts/users.js";
import { compiled, insertRow } from "../platform/compiled.js";
import { newId } from "../platform/database.js";
import { readPage } from "../platform/paging.js";

const KEPT_MS = 30 * 86_400_000;

/** A notification is waiting to be emailed. */
export const MAIL_DUE = "mail-due";

const presentNotification = ({ id, kind, title, body, link, createdAt }) => ({
  id,
  kind,
  title,
  body,
  link: JSON.parse(link),
  createdAt,
});

const recipientsOf = compiled((db, { partnerId }, to) => {
  const users = db.selectFrom("users").select(["id", "alerts"]).where("active", "=", 1);
  if (to === "partner") return users.where("partnerId", "=", partnerId);
  return users.where(
    "id",
    "=",
    db.selectFrom("partners").select("managerId").where("id", "=", partnerId),
  );
});

/** Stores the notice for each person on that side who wants its kind. */
export async function notify(ctx, partnerId, { to, kind, title, body, link, mail }) {
  const createdAt = ctx.now().toISOString();
  for (const user of await recipientsOf(ctx, { partnerId }, to)) {
    const wants = alertsOf(user);
    const mailDueAt = mail && wants.email && ctx.sendMail ? createdAt : null;
    if (!wants[kind] && !mailDueAt) continue;
    const row = { id: newId(), kind, title, body, link: JSON.stringify(link), createdAt };
    const delivery = { userId: user.id, seen: wants[kind] ? 0 : 1, mailDueAt };
    await insertRow(ctx, "notifications", { ...row, ...delivery });
    if (mailDueAt) ctx.announce(MAIL_DUE);
    if (wants[kind]) {
      ctx.announce(EVENTS.notificationNew, presentNotification(row), { userId: user.id });
    }
  }
}

const unseenOf = (viewer) => (eb) => eb.and({ userId: viewer.id, seen: 0 });

export function listUnseen(ctx, viewer, page) {
  const unseen = ctx.db.selectFrom("notifications").selectAll().where(unseenOf(viewer));
  return readPage(unseen, page, { keys: ["id"], direction: "desc", present: presentNotification });
}

export const markSeen = (ctx, viewer, upToId) =>
  ctx.db
    .updateTable("notifications")
    .set({ seen: 1 })
    .where(unseenOf(viewer))
    .where("id", "<=", upToId)
    .execute();

export const forgetOldNotifications = (ctx) =>
  ctx.db
    .deleteFrom("notifications")
    .where("createdAt", "<", new Date(ctx.now() - KEPT_MS).toISOString())
    .execute();
