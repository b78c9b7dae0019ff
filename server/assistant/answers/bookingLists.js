// Questions across all of a partner's bookings.
import { isBookingOpen } from "../../../core/bookingStatuses.js";
import { compareAmounts, isAboveZero, sumAmounts } from "../../../core/money.js";
import { depositLeft } from "../../../core/prices.js";
import { aboutBooking, balanceOf, STATUS_WORDS } from "./booking.js";
import { describeTraveller, manifestCount, travellersNamed } from "./manifest.js";
import { termsOn } from "./terms.js";
import { bullets, datesOf, linkTo, listOf, plural, usd } from "./wording.js";

const MOST_OPENED = 20;

const isUpcoming = ({ status }) => status === "pending_deposit" || status === "confirmed";
const isOpen = ({ status }) => isBookingOpen(status);
const owesDeposit = (booking) => isAboveZero(depositLeft(booking));

/** The first of these tags that a question has narrows the list. */
const FILTERS = [
  ["unconfirmed", "waiting for a deposit", ({ status }) => status === "pending_deposit"],
  ["cancelled", "cancelled", ({ status }) => status === "cancelled"],
  ["confirmed", "confirmed", ({ status }) => status === "confirmed"],
  ["past", "completed", ({ status }) => status === "completed"],
  ["upcoming", "coming up", isUpcoming],
  ["next", "coming up", isUpcoming],
  ["live", "on tour now", ({ status }) => status === "live"],
];

/** These single out one booking. */
const ORDERS = [
  ["next", (a, b) => a.startDate.localeCompare(b.startDate)],
  ["dearest", (a, b) => compareAmounts(b.netPrice, a.netPrice)],
  ["biggest", (a, b) => b.pax - a.pax],
  ["latest", (a, b) => b.id.localeCompare(a.id)],
];

/** Whether a tour touches the month and the year that are named, if any is. */
export const runsIn =
  ({ month, year }) =>
  (record) =>
    [record.startDate, record.endDate].some(
      (day) => (!month || Number(day.slice(5, 7)) === month) && (!year || day.startsWith(year)),
    );

const listing = (heading, bookings, describe, pane) => ({
  lines: [heading, ...bullets(bookings, (one) => `${one.leadName}: ${describe(one)}`)],
  links: bookings.map((booking) => linkTo(booking, pane)),
});

const totalOf = (bookings, amountOf) => usd(sumAmounts(bookings.map(amountOf)));

/** A sum is given only when every booking in it is listed. */
function withTotal(answer, bookings, sentence) {
  const isWhole = answer.lines.filter(Boolean).length === bookings.length + 1;
  return bookings.length > 1 && isWhole
    ? { ...answer, lines: [...answer.lines, sentence] }
    : answer;
}

function aboutMoney(bookings, { has }) {
  const open = bookings.filter(({ status }) => status !== "cancelled");
  if (has("deposit")) {
    const due = open.filter(owesDeposit);
    if (due.length === 0) return { lines: ["No deposit is outstanding."] };
    const describe = (one) => `${usd(depositLeft(one))} still due of ${usd(one.depositDue)}`;
    const answer = listing(`${plural(due.length, "deposit")} to pay:`, due, describe);
    return withTotal(answer, due, `That is ${totalOf(due, depositLeft)} in all.`);
  }
  const owing = open.filter((one) => balanceOf(one) !== "0.00");
  const settled = open.filter((one) => !owing.includes(one)).map(({ leadName }) => leadName);
  const describe = (one) =>
    `${usd(balanceOf(one))} left to pay` +
    (owesDeposit(one) ? `, of which ${usd(depositLeft(one))} is deposit` : "");
  if (owing.length === 0) return { lines: ["Nothing is outstanding on your bookings."] };
  const listed = listing(`${plural(owing.length, "booking")} with money to pay:`, owing, describe);
  const answer = withTotal(listed, owing, `That is ${totalOf(owing, balanceOf)} in all.`);
  const paidUp =
    has("paid") && settled.length > 0 && `Paid in full: ${listOf(settled.slice(0, 5))}.`;
  return { ...answer, lines: [...answer.lines, paidUp] };
}

async function withEach(bookings, load) {
  const opened = bookings.slice(0, MOST_OPENED);
  return Promise.all(opened.map(async (one) => ({ ...one, loaded: await load(one) })));
}

async function aboutManifests(bookings, knowledge) {
  const describe = (one) => {
    const without = one.loaded.filter(({ hasPassport }) => !hasPassport).map((t) => t.fullName);
    const gaps = without.length > 3 ? plural(without.length, "traveller") : listOf(without);
    return manifestCount(one) + (gaps ? `; no passport number for ${gaps}` : "");
  };
  const opened = await withEach(bookings, knowledge.travellers);
  return listing("Your manifests:", opened, describe, "manifest");
}

async function aboutDocuments(bookings, knowledge) {
  const describe = ({ loaded: { documents } }) =>
    ["invoice", "voucher"]
      .map((kind) =>
        documents.some((one) => one.kind === kind) ? `${kind} ready` : `no ${kind} yet`,
      )
      .join(", ");
  const opened = await withEach(bookings, knowledge.bookingDetail);
  return listing("Your documents:", opened, describe, "documents");
}

/** Looks for a traveller's name on the manifests of the bookings named, or of all that are open. */
export async function findTraveller(question, knowledge) {
  const named = question.records.filter(({ type }) => type === "booking");
  const searched = named.length > 0 ? named : knowledge.bookings.filter(isOpen);
  const opened = await withEach(searched, knowledge.travellers);
  const found = opened.flatMap((booking) =>
    travellersNamed(booking.loaded, question).map((traveller) => ({ booking, traveller })),
  );
  if (found.length === 0) return null;
  return {
    lines: bullets(found, (one) => `${one.booking.leadName}: ${describeTraveller(one.traveller)}`),
    links: found.map(({ booking }) => linkTo(booking, "manifest")),
  };
}

async function surveyBookings(question, knowledge) {
  const { has, month, year } = question;
  const then = month ? " in that month" : year ? ` in ${year}` : "";
  const all = knowledge.bookings.toSorted((a, b) => a.startDate.localeCompare(b.startDate));
  if (all.length === 0) return { lines: ["You have no bookings yet."] };
  const isOver = year < Number(knowledge.today.slice(0, 4));
  const [, state = "open", test = isOpen] =
    FILTERS.find(([tag]) => has(tag) || (isOver && tag === "past")) ?? [];
  const chosen = all.filter(test).filter(runsIn(question));
  const [, order] = ORDERS.find(([tag]) => has(tag)) ?? [];
  if (order && !month && chosen.length > 0 && !has("everything")) {
    return aboutBooking(chosen.toSorted(order)[0], question, knowledge);
  }
  if (has("deposit", "owing", "paid") && !has("manifest", "passport", "documents")) {
    const answer = aboutMoney(then ? chosen : all, question);
    return {
      ...answer,
      lines: [...answer.lines, ...(has("when") ? termsOn("owing", knowledge) : [])],
    };
  }
  if (chosen.length === 0) {
    return { lines: [`None of your bookings is ${state}${then}.`] };
  }
  if (has("manifest", "passport", "rooms")) return aboutManifests(chosen, knowledge);
  if (has("documents")) return aboutDocuments(chosen, knowledge);
  if (chosen.length === 1) return aboutBooking(chosen[0], question, knowledge);
  const describe = (one) =>
    `${one.title}, ${datesOf(one)}, ${one.pax} pax, ${STATUS_WORDS[one.status]}` +
    (has("price") ? `, ${usd(one.netPrice)} net` : "");
  const pax = chosen.reduce((sum, one) => sum + one.pax, 0);
  const count = `${chosen.length} of your ${all.length} bookings are ${state}${then}`;
  return listing(`${count}, with ${pax} pax in all:`, chosen, describe);
}

export async function aboutBookings(question, knowledge) {
  const answer = await surveyBookings(question, knowledge);
  const caveat =
    knowledge.isPartial && "You have more than I read at once, so I left out the furthest.";
  return { ...answer, lines: [...answer.lines, caveat] };
}
