// Amounts are two-decimal strings in the API and the rules, and whole cents in columns.
import Decimal from "decimal.js";

export const CURRENCY = "USD";

const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

/** For arithmetic that the helpers below do not cover; finish with `toAmount`. */
export const exact = (value) => new Exact(value);

export const toAmount = (value) => exact(value).toDecimalPlaces(2).toFixed(2);

export const sumAmounts = (amounts) =>
  toAmount(amounts.reduce((total, amount) => total.plus(amount), exact(0)));

export const subtractAmount = (amount, less) => toAmount(exact(amount).minus(less));

export const multiplyAmount = (amount, factor) => toAmount(exact(amount).times(factor));

export const divideAmount = (amount, parts) => toAmount(exact(amount).div(parts));

export const percentOf = (amount, pct) => toAmount(exact(amount).times(pct).div(100));

/** -1, 0 or 1. */
export const compareAmounts = (left, right) => exact(left).comparedTo(right);

export const isAboveZero = (amount) => compareAmounts(amount, 0) > 0;

export const amountToCents = (amount) => exact(amount).times(100).round().toNumber();

export function centsToAmount(cents) {
  const digits = String(Math.abs(cents)).padStart(3, "0");
  return `${cents < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "9000" becomes "$9,000.00". */
export function formatAmount(amount) {
  const fixed = toAmount(amount);
  const grouped = fixed.replace("-", "").replace(/\B(?=(\d{3})+\.)/g, ",");
  return `${fixed.startsWith("-") ? "−" : ""}$${grouped}`;
}
