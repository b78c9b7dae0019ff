// Which amounts an answer may state. Worked out here in whole cents, apart from the assistant.
import { foldText } from "../../core/text.js";

const DEPOSIT_PCT = 30;
const CANCELLATION_PCTS = [10, 25, 50];

const centsOf = (amount) => Math.round(Number(amount.replace(/[$,]/g, "")) * 100);
const share = (cents, pct) => Math.floor((cents * pct + 50) / 100);

export const amountsIn = (text) => (text.match(/\$\d[\d,]*(\.\d+)?/g) ?? []).map(centsOf);

const storedAmounts = (record) =>
  [...JSON.stringify(record).matchAll(/"(\d+\.\d\d)"/g)].map(([, amount]) => centsOf(amount));

const isBooking = (record) => "netPrice" in record;
const depositLeft = (booking) =>
  Math.max(0, centsOf(booking.depositDue) - centsOf(booking.depositPaid));

function recordAmounts(record) {
  if (!isBooking(record)) return storedAmounts(record);
  const net = centsOf(record.netPrice);
  return [
    ...storedAmounts(record),
    depositLeft(record),
    net - centsOf(record.depositDue),
    Math.round(net / record.pax),
    ...CANCELLATION_PCTS.map((pct) => share(net, pct)),
  ];
}

function packageAmounts({ pricePerPax, discountPct }, groupSizes) {
  return [1, ...groupSizes].flatMap((pax) => {
    const gross = centsOf(pricePerPax) * pax;
    const net = share(gross, 100 - discountPct);
    return [gross, net, gross - net, share(net, DEPOSIT_PCT)];
  });
}

/** Amounts that are a fact of nothing the answer names, for a group size that it names. */
export function untrueAmounts({ records, packages, standing }, { body, links }) {
  const text = foldText(body);
  const isNamed = ({ id, title, leadName }) =>
    links.some((link) => link.id === id) || text.includes(foldText(leadName ?? title));
  const named = Object.values(records).filter(isNamed);
  const bookings = named.filter(isBooking);
  const total = (amountOf) => bookings.reduce((sum, booking) => sum + amountOf(booking), 0);
  const groupSizes = [...text.matchAll(/(\d+) pax/g)].map(([, pax]) => Number(pax));
  const allowed = new Set([
    ...named.flatMap(recordAmounts),
    ...packages.filter(isNamed).flatMap((offered) => packageAmounts(offered, groupSizes)),
    ...storedAmounts(standing.yearToDate),
    total(depositLeft),
    total(({ balance }) => centsOf(balance)),
    total(({ depositPaid }) => centsOf(depositPaid)),
  ]);
  return amountsIn(body).filter((cents) => !allowed.has(cents));
}
