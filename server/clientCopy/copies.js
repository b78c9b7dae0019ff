import { divideAmount } from "../../core/money.js";
import { sellingPrice, spreadMarkup } from "../../core/prices.js";
import { getOperator } from "../accounts/operator.js";
import { getPartner } from "../accounts/partners.js";
import { clientCopy } from "./answers.js";
import { makeRedactor } from "../accounts/redaction.js";

// Keys whose values are codes, days or amounts. Every other text is treated as typed by ops.
const UNTYPED =
  /^(scene|kind|meals|date|\w+Date|validUntil|total|pricePerGuest|twinSharePrice|singleSupplement)$/;

const MENTIONS_MONEY =
  /[$€£]\s?\d|\d\s?(?:[$€£₫]|(?:usd|vnd|eur|dollars?)\b)|\b(?:usd|vnd|eur)\s?\d/i;

function mapTexts(value, change) {
  if (typeof value === "string") return change(value);
  if (Array.isArray(value)) return value.map((entry) => mapTexts(entry, change));
  if (value === null || typeof value !== "object") return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [
      key,
      UNTYPED.test(key) ? entry : mapTexts(entry, change),
    ]),
  );
}

function sellingPrices(offer, markupPct) {
  const sell = (net) => net && sellingPrice(net, markupPct);
  const totals = spreadMarkup(
    offer.lines.map((line) => line.total),
    markupPct,
  );
  const total = sell(offer.price.netPrice);
  const pricePerGuest = divideAmount(total, offer.payingPax);
  const allShare = offer.twinSharePrice === offer.pricePerGuest;
  return {
    lines: offer.lines.map((line, index) => ({ ...line, total: totals[index] })),
    total,
    pricePerGuest,
    twinSharePrice: allShare ? pricePerGuest : sell(offer.twinSharePrice),
    singleSupplement: sell(offer.singleSupplement),
  };
}

/** The white-label copy, with what the agent should check before forwarding it. */
export async function makeClientCopy(ctx, viewer, offer, markupPct) {
  const { companyName, defaultMarkupPct } = await getPartner(ctx, viewer.partnerId);
  const { redact, replaced } = makeRedactor(await getOperator(ctx), {
    name: companyName,
    email: viewer.email,
  });
  const allowed = clientCopy
    .omit({ issuer: true })
    .parse({ ...offer, ...sellingPrices(offer, markupPct ?? defaultMarkupPct) });

  // An amount inside a sentence cannot be marked up, and may be a net one.
  const mentionsMoney = new Set();
  const copy = mapTexts(allowed, (typed) => {
    const text = redact(typed);
    if (MENTIONS_MONEY.test(text)) mentionsMoney.add(text);
    return text;
  });

  return {
    copy: { ...copy, issuer: { name: companyName, contacts: [viewer.name, viewer.email] } },
    replaced: replaced(),
    mentionsMoney: [...mentionsMoney],
  };
}

/** The agency's own copy: from the operator, at net prices. */
export async function makeOwnCopy(ctx, viewer, offer) {
  const { name, email, phone, website } = await getOperator(ctx);
  const { companyName } = await getPartner(ctx, viewer.partnerId);
  return {
    ...offer,
    total: offer.price.netPrice,
    issuer: { name, contacts: [email, phone, website].filter(Boolean) },
    preparedFor: companyName,
  };
}
