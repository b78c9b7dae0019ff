import {
  amountToCents,
  centsToAmount,
  exact,
  isAboveZero,
  multiplyAmount,
  percentOf,
  subtractAmount,
  toAmount,
} from "./money.js";

export const DEPOSIT_PCT = 30;

export const netOf = (gross, discountPct) => percentOf(gross, 100 - discountPct);

/** What a booking freezes. The net is rounded and the discount is what remains, so they add up. */
export function priceBooking(grossPrice, discountPct) {
  const netPrice = netOf(grossPrice, discountPct);
  return {
    grossPrice: toAmount(grossPrice),
    discountPct,
    discount: subtractAmount(grossPrice, netPrice),
    netPrice,
    depositDue: percentOf(netPrice, DEPOSIT_PCT),
  };
}

export const pricePackage = ({ pricePerPax, pax, discountPct }) =>
  priceBooking(multiplyAmount(pricePerPax, pax), discountPct);

export function depositLeft({ depositDue, depositPaid }) {
  const left = subtractAmount(depositDue, depositPaid);
  return isAboveZero(left) ? left : "0.00";
}

export const sellingPrice = (net, markupPct) => percentOf(net, exact(markupPct).plus(100));

/** Marks up each amount so that the results add up to the marked-up total, by largest remainder. */
export function spreadMarkup(amounts, markupPct) {
  const factor = exact(markupPct).plus(100).div(100);
  const shares = amounts.map((amount) => factor.times(amountToCents(amount)));
  const cents = shares.map((share) => share.floor().toNumber());
  const remainders = shares.map((share) => share.minus(share.floor()));
  const spare = remainders.reduce((sum, part) => sum.plus(part), exact(0)).round();
  remainders
    .map((remainder, index) => ({ remainder, index }))
    .sort((a, b) => b.remainder.comparedTo(a.remainder) || a.index - b.index)
    .slice(0, spare.toNumber())
    .forEach(({ index }) => (cents[index] += 1));
  return cents.map(centsToAmount);
}
