import { tourEnd } from "../../core/days.js";
import { dateDays, offerProblems } from "../../core/packages.js";
import { pricePackage } from "../../core/prices.js";
import { invalid } from "../platform/errors.js";
import { getPackage } from "./reading.js";

/** The package with all that a booking of it would freeze, or a refusal by field. */
export async function quoteOffer(ctx, viewer, { packageId, pax, startDate }) {
  const offered = await getPackage(ctx, viewer, packageId);
  const problems = offerProblems(offered, startDate);
  const [message] = Object.values(problems);
  if (message) throw invalid(message, problems);
  return {
    ...offered,
    price: pricePackage({ ...offered, pax }),
    endDate: tourEnd(startDate, offered.days),
    dayPlan: dateDays(offered.dayPlan, startDate),
  };
}
