import { EVENTS } from "../../core/events.js";
import { spendAllowance } from "../platform/allowances.js";
import { newId } from "../platform/database.js";
import { conflict, notFound } from "../platform/errors.js";
import { readPage } from "../platform/paging.js";
import { transact } from "../platform/transact.js";
import { addPartner } from "./partners.js";
import { emailInvitation } from "./users.js";

const FROM_ONE_NETWORK = { max: 30, minutes: 60, what: "requests came from this network" };

/** Asking again while one waits adds nothing, and the answer does not reveal the first. */
export async function requestAccess(ctx, details, address) {
  if (!ctx.config.demo) await spendAllowance(ctx, `access:${address}`, FROM_ONE_NETWORK);
  const asked = { ...details, id: newId(), status: "new", createdAt: ctx.now().toISOString() };
  await transact(ctx, async (ctx) => {
    await ctx.db
      .insertInto("accessRequests")
      .values(asked)
      .onConflict((clash) => clash.doNothing())
      .execute();
    ctx.announce(EVENTS.accountUpdate, {}, { allOps: true });
  });
  return asked;
}

export function listAccessRequests(ctx, { status = "new", ...page }) {
  const requests = ctx.db.selectFrom("accessRequests").selectAll().where("status", "=", status);
  return readPage(requests, page, { keys: ["id"], direction: "desc" });
}

async function decide(ctx, id, status) {
  const decided = await ctx.db
    .updateTable("accessRequests")
    .set({ status })
    .where("id", "=", id)
    .where("status", "=", "new")
    .returningAll()
    .executeTakeFirst();
  if (decided) {
    ctx.announce(EVENTS.accountUpdate, {}, { allOps: true });
    return decided;
  }
  const known = ctx.db.selectFrom("accessRequests").select("status").where("id", "=", id);
  const earlier = await known.executeTakeFirst();
  if (!earlier) throw notFound("access request");
  throw conflict("already_decided", `This request was already ${earlier.status}.`);
}

export const rejectAccess = (ctx, id) => transact(ctx, (ctx) => decide(ctx, id, "rejected"));

/** The agency becomes the approver's partner, and the contact its admin. */
export async function approveAccess(ctx, viewer, id, { tier }) {
  const { approved, admin } = await transact(ctx, async (ctx) => {
    const approved = await decide(ctx, id, "approved");
    const admin = await addPartner(ctx, {
      companyName: approved.company,
      country: approved.country,
      tier,
      managerId: viewer.id,
      admin: { name: approved.contactName, email: approved.email },
    });
    return { approved, admin };
  });
  const emailed = await emailInvitation(ctx, viewer, admin);
  return { ...approved, partnerId: admin.partnerId, emailed };
}
