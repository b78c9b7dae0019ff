import { EVENTS } from "../../core/events.js";
import { spendAllowance } from "../platform/allowances.js";
import { conflict, notFound } from "../platform/errors.js";
import { sha256 } from "../platform/idempotency.js";
import { readPage } from "../platform/paging.js";
import { createOnce, transact } from "../platform/transact.js";
import { addPartner } from "./partners.js";
import { emailInvitation } from "./users.js";

const FROM_ONE_NETWORK = { max: 30, minutes: 60, what: "requests came from this network" };

const findRequest = (ctx, id) =>
  ctx.db.selectFrom("accessRequests").selectAll().where("id", "=", id).executeTakeFirst();

/** One request waits for each email address. Any further one is kept as `merged`. */
async function storeRequest(ctx, asked) {
  const insertAs = (status) =>
    ctx.db
      .insertInto("accessRequests")
      .values({ ...asked, status, createdAt: ctx.now().toISOString() })
      .onConflict((clash) => clash.doNothing())
      .returning("id")
      .executeTakeFirst();
  if (!(await insertAs("new"))) await insertAs("merged");
  ctx.announce(EVENTS.accountUpdate, {}, { allOps: true });
}

/** The answer always says `new`, so that it does not reveal who has already asked. */
export async function requestAccess(ctx, details, { address, key }) {
  // With no account to own the key, the details do: two strangers' keys then never meet.
  const asker = { id: `asker:${sha256(JSON.stringify(details))}` };
  const id = await createOnce(ctx, asker, { key, action: "access" }, async (ctx, id) => {
    if (!ctx.config.demo) await spendAllowance(ctx, `access:${address}`, FROM_ONE_NETWORK);
    await storeRequest(ctx, { ...details, id });
  });
  return { ...(await findRequest(ctx, id)), status: "new" };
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
  const earlier = await findRequest(ctx, id);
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
