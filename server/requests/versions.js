// A proposal's rows. Callers hold the request's lock when they write, and check scope.
import { findOperatorMentions } from "./operatorMentions.js";
import { newId } from "../platform/database.js";
import { conflict } from "../platform/errors.js";

const withDraft = (row) => row && { ...row, draft: JSON.parse(row.draft) };

/** The given version, or the newest; undefined when there is none. */
export async function loadVersion(ctx, rfqId, version) {
  const row = await ctx.db
    .selectFrom("proposals")
    .selectAll()
    .where("rfqId", "=", rfqId)
    .$if(version !== undefined, (all) => all.where("version", "=", version))
    .orderBy("version", "desc")
    .limit(1)
    .executeTakeFirst();
  return withDraft(row);
}

const staleVersion = (message) => conflict("stale_version", message);

export function requireNewest(request, version) {
  if (request.version === version) return;
  throw staleVersion(`The current proposal is version ${request.version}. Open that one first.`);
}

/** The draft under review, if it is exactly the one that the sender saw. */
export async function loadSeenDraft(ctx, rfqId, { version, editCount }) {
  const newest = await loadVersion(ctx, rfqId);
  if (newest.version === version && newest.editCount === editCount) return newest;
  throw staleVersion(
    `This draft has changed since you opened it: it is now version ${newest.version}, edit ${newest.editCount}. Check it and try again.`,
  );
}

export const updateVersion = (ctx, id, columns) =>
  ctx.db.updateTable("proposals").set(columns).where("id", "=", id).execute();

/** The checker's findings, and those that depend on the company's details as they are now. */
export const findingsOf = async (ctx, draft) => [
  ...draft.findings,
  ...(await findOperatorMentions(ctx, draft)),
];

async function summarise(ctx, rfqId, draft) {
  const { totalNet, costing } = draft;
  const findings = await findingsOf(ctx, draft);
  const problems = findings.filter(({ severity }) => severity === "hard").length;
  const { pricePerGuest } = costing;
  const summary = { totalNet, pricePerGuest, problems, warnings: findings.length - problems };
  return ctx.db
    .updateTable("rfqs")
    .set({ draftSummary: JSON.stringify(summary) })
    .where("id", "=", rfqId)
    .execute();
}

/** `asked` is the partner's message that led to this version. */
export async function addVersion(ctx, rfqId, { version, draft, asked }) {
  await ctx.db
    .insertInto("proposals")
    .values({ id: newId(), rfqId, version, asked, draft: JSON.stringify(draft) })
    .execute();
  await summarise(ctx, rfqId, draft);
}

export async function saveDraft(ctx, { id, rfqId, editCount }, draft) {
  await updateVersion(ctx, id, { draft: JSON.stringify(draft), editCount: editCount + 1 });
  await summarise(ctx, rfqId, draft);
}
