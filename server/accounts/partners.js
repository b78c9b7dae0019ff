import { EVENTS } from "../../core/events.js";
import { foldText } from "../../core/text.js";
import { TIERS } from "../../core/tiers.js";
import { openThread } from "../chat/threads.js";
import { compiled } from "../platform/compiled.js";
import { newId } from "../platform/database.js";
import { invalidField } from "../platform/errors.js";
import { readPage } from "../platform/paging.js";
import { findInScope, inScope, isOps } from "../platform/scope.js";
import { hasWords } from "../platform/search.js";
import { createOnce, transact } from "../platform/transact.js";
import { addUser, emailInvitation, lockUser } from "./users.js";

const STARTING_MARKUP_PCT = 15;

const presentPartner = (row) =>
  Object.assign(row, TIERS[row.tier], {
    logoUrl: row.logoFileId && `/partners/${row.id}/logo?v=${row.logoFileId}`,
  });

const partnerById = compiled((db, { id }) =>
  db.selectFrom("partners").selectAll().where("id", "=", id),
);

/** With its tier's `rank`, `discountPct` and `slaHours`. Checks no scope. */
export async function getPartner(ctx, id) {
  const [row] = await partnerById(ctx, { id });
  return presentPartner(row);
}

export const findPartner = async (ctx, viewer, id) =>
  presentPartner(await findInScope(ctx, viewer, { table: "partners", id, what: "partner" }));

export function listPartners(ctx, viewer, { search, ...page }) {
  const partners = ctx.db
    .selectFrom("partners")
    .selectAll()
    .where(inScope(viewer, "partners.id"))
    .where(hasWords("searchName", search));
  return readPage(partners, page, { keys: ["searchName", "id"], present: presentPartner });
}

// Locked, so that they cannot be deactivated without this partner being handed on.
async function requireManager(ctx, id) {
  const user = await lockUser(ctx, id);
  if (user?.active && isOps(user)) return;
  throw invalidField("managerId", "Choose an active member of staff.");
}

/** Adds the agency with its first admin and its Ask AI thread, and returns that admin. */
export function addPartner(ctx, { id = newId(), admin, ...details }) {
  return transact(ctx, async (ctx) => {
    await requireManager(ctx, details.managerId);
    await ctx.db
      .insertInto("partners")
      .values({
        ...details,
        id,
        defaultMarkupPct: STARTING_MARKUP_PCT,
        searchName: foldText(details.companyName),
        createdAt: ctx.now().toISOString(),
      })
      .execute();
    await openThread(ctx, { partnerId: id, title: "Ask AI" });
    return addUser(ctx, { ...admin, role: "admin", partnerId: id }, "admin.email");
  });
}

export async function invitePartner(ctx, viewer, details, key) {
  let admin;
  const creation = { key, action: "partner", input: details };
  const id = await createOnce(ctx, viewer, creation, async (ctx, id) => {
    admin = await addPartner(ctx, { ...details, id, managerId: details.managerId ?? viewer.id });
  });
  const emailed = Boolean(admin) && (await emailInvitation(ctx, viewer, admin));
  return { ...(await getPartner(ctx, id)), emailed };
}

export function changePartner(ctx, viewer, id, changes) {
  return transact(ctx, async (ctx) => {
    const before = await findPartner(ctx, viewer, id);
    if (changes.managerId) await requireManager(ctx, changes.managerId);
    const searchName = changes.companyName && foldText(changes.companyName);
    await ctx.db
      .updateTable("partners")
      .set({ ...changes, searchName, id })
      .where("id", "=", id)
      .execute();
    ctx.announce(EVENTS.accountUpdate, {}, { partnerId: id });
    if (changes.managerId) ctx.announce(EVENTS.accountUpdate, {}, { userId: before.managerId });
    return getPartner(ctx, id);
  });
}
