import { EVENTS } from "../../core/events.js";
import { DEFAULT_ALERTS } from "../../core/schemas/accounts.js";
import { spendAllowance } from "../platform/allowances.js";
import { newId } from "../platform/database.js";
import { conflict, forbidden, invalid, notFound, signedOut } from "../platform/errors.js";
import { readPage } from "../platform/paging.js";
import { findInScope, isOps } from "../platform/scope.js";
import { createOnce, transact } from "../platform/transact.js";
import { getOperator } from "./operator.js";
import { endAccess } from "./sessions.js";

// Each one is an email from the operator's own server, to any address that an admin types.
const INVITATIONS = { max: 100, minutes: 24 * 60, what: "invitations were sent by your agency" };

export const alertsOf = (user) => ({ ...DEFAULT_ALERTS, ...JSON.parse(user.alerts) });

const presentUser = (row) => ({ ...row, active: row.active === 1, alerts: alertsOf(row) });

const announceUsers = (ctx, partnerId) =>
  ctx.announce(EVENTS.accountUpdate, {}, partnerId ? { partnerId } : { allOps: true });

export async function getUser(ctx, id) {
  const row = await ctx.db.selectFrom("users").selectAll().where("id", "=", id).executeTakeFirst();
  if (!row) throw notFound("user");
  return presentUser(row);
}

/** The user, held until the transaction ends, so that changes to them take turns. */
export async function lockUser(ctx, id) {
  const row = await ctx.db
    .updateTable("users")
    .set((eb) => ({ active: eb.ref("active") }))
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirst();
  return row && presentUser(row);
}

/** An address that is taken stays with its account: an invitation never moves or revives one. */
export function addUser(ctx, { id = newId(), partnerId = null, ...person }, emailPath = "email") {
  return transact(ctx, async (ctx) => {
    const added = await ctx.db
      .insertInto("users")
      .values({ ...person, id, partnerId, createdAt: ctx.now().toISOString() })
      .onConflict((clash) => clash.column("email").doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!added) {
      const message = "This email address already has an account.";
      throw conflict("email_taken", message, { fields: { [emailPath]: message } });
    }
    announceUsers(ctx, partnerId);
    return presentUser(added);
  });
}

/** Says whether the mail went. The account works either way, and the mailer logs a failure. */
export async function emailInvitation(ctx, inviter, { name, email }) {
  if (!ctx.sendMail) return false;
  const operator = await getOperator(ctx);
  const app = operator.name ? `${operator.name}'s Tour Partner app` : "the Tour Partner app";
  const text = `Hello ${name},\n\n${inviter.name} has invited you to ${app}. Open the app and sign in with ${email}. There is no password: we email you a code.\n`;
  return ctx.sendMail({ operator, to: email, subject: `You are invited to ${app}`, text }).then(
    () => true,
    () => false,
  );
}

const requirePartner = (ctx, viewer, id) =>
  findInScope(ctx, viewer, { table: "partners", id, what: "partner" });

/** Without `partnerId`, the person joins the operator's staff. */
export async function inviteUser(ctx, viewer, person, key) {
  if (person.partnerId) await requirePartner(ctx, viewer, person.partnerId);
  if (!isOps(viewer) && !ctx.config.demo) {
    await spendAllowance(ctx, `invitations:${viewer.partnerId}`, INVITATIONS);
  }
  let isNew = false;
  const id = await createOnce(ctx, viewer, { key, action: "invite", input: person }, (ctx, id) => {
    isNew = true;
    return addUser(ctx, { ...person, id });
  });
  const user = await getUser(ctx, id);
  return { ...user, emailed: isNew && (await emailInvitation(ctx, viewer, user)) };
}

/** Without `partnerId`, lists the operator's staff. */
export async function listUsers(ctx, viewer, { partnerId = null, ...page }) {
  if (partnerId) await requirePartner(ctx, viewer, partnerId);
  const users = ctx.db
    .selectFrom("users")
    .selectAll()
    .where("partnerId", partnerId ? "=" : "is", partnerId);
  return readPage(users, page, { keys: ["id"], present: presentUser });
}

// Only its manager sees a partner, so a leaver's partners would otherwise be lost to everyone.
async function takeOverPartners(ctx, viewer, leaverId) {
  const moved = await ctx.db
    .updateTable("partners")
    .set({ managerId: viewer.id })
    .where("managerId", "=", leaverId)
    .returning("id")
    .execute();
  for (const { id } of moved) announceUsers(ctx, id);
}

// Two people who shut each other out at the same moment would otherwise leave nobody in charge.
async function lockBoth(ctx, viewer, otherId) {
  for (const id of [viewer.id, otherId].sort()) await lockUser(ctx, id);
  const { active, role } = await getUser(ctx, viewer.id);
  if (!active) throw signedOut();
  if (role !== viewer.role) throw forbidden("Your own role has just been changed.");
}

export function changeUser(ctx, viewer, id, { active, role }) {
  return transact(ctx, async (ctx) => {
    await lockBoth(ctx, viewer, id);
    const user = await getUser(ctx, id);
    if (user.partnerId) await findInScope(ctx, viewer, { table: "users", id, what: "user" });
    else if (!isOps(viewer)) throw notFound("user");
    if (id === viewer.id) throw invalid("You cannot change your own access.");
    if (role && isOps(user)) throw invalid("Staff cannot be given a partner's role.");

    await ctx.db
      .updateTable("users")
      .set({ active: Number(active ?? user.active), role })
      .where("id", "=", id)
      .execute();
    if (active === false) {
      await endAccess(ctx, id);
      await takeOverPartners(ctx, viewer, id);
    }
    announceUsers(ctx, user.partnerId);
    return getUser(ctx, id);
  });
}

export function chooseAlerts(ctx, viewer, choices) {
  return transact(ctx, async (ctx) => {
    const alerts = { ...(await lockUser(ctx, viewer.id)).alerts, ...choices };
    await ctx.db
      .updateTable("users")
      .set({ alerts: JSON.stringify(alerts) })
      .where("id", "=", viewer.id)
      .execute();
    ctx.announce(EVENTS.accountUpdate, {}, { userId: viewer.id });
    return alerts;
  });
}
