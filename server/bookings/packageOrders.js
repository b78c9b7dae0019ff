import { formatAmount } from "../../core/money.js";
import { bookingSchema } from "../../core/schemas/booking.js";
import { getToday } from "../accounts/operator.js";
import { quoteOffer } from "../packages/offer.js";
import { conflict, parseOrRefuse } from "../platform/errors.js";
import { createOnce } from "../platform/transact.js";
import { createBooking } from "./creation.js";
import { getBooking } from "./records.js";

// Building a schema costs more than the rest of a booking, so the day's one is kept.
let rules = {};

function rulesFor(today) {
  if (rules.today !== today) rules = { today, schema: bookingSchema({ today }) };
  return rules.schema;
}

function requireSamePrice({ price, pricePerPax }, expectedNet = price.netPrice) {
  if (expectedNet === price.netPrice) return;
  const change = `from ${formatAmount(expectedNet)} to ${formatAmount(price.netPrice)}`;
  throw conflict("price_changed", `The price has changed ${change}. Nothing was booked.`, {
    quote: { ...price, pricePerPax },
  });
}

export async function bookPackage(ctx, viewer, order, key) {
  const creation = { key, action: "booking", input: order };
  const id = await createOnce(ctx, viewer, creation, async (ctx, id) => {
    parseOrRefuse(rulesFor(await getToday(ctx)), order);
    const offer = await quoteOffer(ctx, viewer, order);
    requireSamePrice(offer, order.expectedNet);
    await createBooking(ctx, { id, partnerId: viewer.partnerId, leadName: order.leadName }, offer);
  });
  return getBooking(ctx, viewer, id);
}
