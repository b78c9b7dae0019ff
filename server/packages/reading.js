import { centsToAmount, CURRENCY } from "../../core/money.js";
import { staysOf } from "../../core/packages.js";
import { netOf } from "../../core/prices.js";
import { getPartner } from "../accounts/partners.js";
import { compiled } from "../platform/compiled.js";
import { notFound } from "../platform/errors.js";
import { isOps } from "../platform/scope.js";

/** Ops have no tier, so they see list prices. */
export const discountFor = async (ctx, viewer) =>
  isOps(viewer) ? 0 : (await getPartner(ctx, viewer.partnerId)).discountPct;

export function presentCard(row, discountPct) {
  const pricePerPax = centsToAmount(row.priceCents);
  return Object.assign(row, {
    active: Boolean(row.active),
    cities: JSON.parse(row.cities),
    pricePerPax,
    currency: CURRENCY,
    discountPct,
    netPerPax: netOf(pricePerPax, discountPct),
    coverUrl: row.coverFileId && `/packages/${row.id}/cover?v=${row.coverFileId}`,
  });
}

const packageById = compiled((db, { id }) =>
  db.selectFrom("packages").selectAll().where("id", "=", id),
);

export async function findPackageRow(ctx, id) {
  const [row] = await packageById(ctx, { id });
  if (!row) throw notFound("package");
  return row;
}

/** Every partner sees every package. A retired one stays readable, so that they can be told why. */
export async function getPackage(ctx, viewer, id) {
  const { content, ...row } = await findPackageRow(ctx, id);
  const details = JSON.parse(content);
  const card = presentCard(row, await discountFor(ctx, viewer));
  return { ...card, ...details, route: staysOf(details.dayPlan) };
}
