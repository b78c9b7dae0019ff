// A proposal and a package in one shape, at net prices, for the copies to choose from.
import { divideAmount } from "../../core/money.js";
import { pricePackage } from "../../core/prices.js";
import { linesOf } from "../../core/text.js";
import { getOperator } from "../accounts/operator.js";
import { loadCatalogue } from "../catalogue/index.js";
import { getPackage } from "../packages/reading.js";
import { invalidField } from "../platform/errors.js";
import { getApprovedProposal, priceProposal } from "../requests/proposals.js";

export async function proposalOffer(ctx, viewer, rfqId, { version }) {
  const proposal = await getApprovedProposal(ctx, viewer, rfqId, version);
  const { payingPax, pricePerGuest, twinSharePrice, singleSupplement } = proposal.costing;
  return {
    ...proposal,
    payingPax,
    pricePerGuest,
    twinSharePrice,
    singleSupplement,
    price: priceProposal(proposal),
    terms: linesOf(proposal.terms),
  };
}

/** A package is sold whole and undated, so it has no lines, costing or dates. */
export async function packageOffer(ctx, viewer, packageId, { pax }) {
  const item = await getPackage(ctx, viewer, packageId);
  if (!item.active) throw invalidField("packageId", "This package has been retired.");
  const { places } = await loadCatalogue(ctx);
  const sceneOf = (place) => places.find(({ name }) => name === place)?.scene ?? item.scene;
  const price = pricePackage({ ...item, pax });
  return {
    title: item.title,
    intro: item.summary,
    scene: item.scene,
    hotelTier: item.hotelTier,
    route: item.route.map((stay) => ({ ...stay, scene: sceneOf(stay.place) })),
    days: item.dayPlan,
    inclusions: item.inclusions,
    exclusions: item.exclusions,
    notes: [],
    lines: [],
    pax,
    payingPax: pax,
    freePlaces: 0,
    price,
    pricePerGuest: divideAmount(price.netPrice, pax),
    terms: linesOf((await getOperator(ctx)).terms),
  };
}
