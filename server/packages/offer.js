import { tourEnd } from "../../core/days.js";
import { centsToAmount } from "../../core/money.js";
import { offerProblems } from "../../core/packages.js";
import { pricePackage } from "../../core/prices.js";
import { invalid } from "../platform/errors.js";
import { discountFor, findPackageRow } from "./reading.js";

/** All that a booking of the package would freeze, or a refusal by field. */
export async function quoteOffer(ctx, viewer, { packageId, pax, startDate }) {
  const { title, scene, days, active, priceCents, content } = await findPackageRow(ctx, packageId);
  const { closedDates } = JSON.parse(content);
  const problems = offerProblems({ active, closedDates }, startDate);
  const [message] = Object.values(problems);
  if (message) throw invalid(message, problems);
  const pricePerPax = centsToAmount(priceCents);
  return {
    source: "package",
    sourceId: packageId,
    title,
    scene,
    pax,
    startDate,
    endDate: tourEnd(startDate, days),
    pricePerPax,
    price: pricePackage({ pricePerPax, pax, discountPct: await discountFor(ctx, viewer) }),
    planJson: content,
  };
}
