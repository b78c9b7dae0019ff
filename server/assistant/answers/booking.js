import { isBookingOpen } from "../../../core/bookingStatuses.js";
import { formatDay, nightsBetween, tourLength } from "../../../core/days.js";
import { compareAmounts, divideAmount, isAboveZero, subtractAmount } from "../../../core/money.js";
import { depositLeft } from "../../../core/prices.js";
import { DOCUMENT_KINDS } from "../../../core/schemas/bookingActions.js";
import { describeManifest, describeTraveller, travellersNamed } from "./manifest.js";
import { dayAskedFor, describeDay, describeProgram, wantsOtherSize } from "./program.js";
import { termsOn } from "./terms.js";
import { datesOf, linkTo, listOf, plural, usd } from "./wording.js";

export const STATUS_WORDS = {
  pending_deposit: "pending deposit, so not confirmed yet",
  confirmed: "confirmed",
  live: "live, on tour now",
  completed: "completed",
  cancelled: "cancelled",
};

export const balanceOf = ({ netPrice, depositPaid }) => subtractAmount(netPrice, depositPaid);

function describePrice({ source, grossPrice, discountPct, discount, netPrice, pax }) {
  const net = `${usd(netPrice)} net, or ${usd(divideAmount(netPrice, pax))} a head`;
  return source === "package"
    ? `The price is ${net}: ${usd(grossPrice)} gross less ${discountPct}% (${usd(discount)}).`
    : `The price is ${net}. Tier discounts are for packages only, so this custom program has none (0%).`;
}

function describePayments(booking) {
  const { status, depositDue, depositPaid, netPrice, balance } = booking;
  if (status === "cancelled") return `${usd(depositPaid)} was paid on it.`;
  if (compareAmounts(balance, 0) === 0) {
    return `It is paid in full: ${usd(netPrice)}, with the deposit of ${usd(depositDue)}. Nothing is outstanding (${usd(balance)}).`;
  }
  const left = depositLeft(booking);
  const deposit = isAboveZero(left)
    ? `The deposit is ${usd(depositDue)}. ${isAboveZero(depositPaid) ? `${usd(depositPaid)} is paid` : `Nothing is paid yet (${usd(0)})`}, so ${usd(left)} more confirms the booking.`
    : `The deposit of ${usd(depositDue)} is paid, with ${usd(depositPaid)} received in all.`;
  return `${deposit} ${usd(balance)} of the ${usd(netPrice)} total is left to pay.`;
}

const describeReceipt = ({ amount, createdAt }) =>
  `• ${usd(amount)} recorded on ${formatDay(createdAt)}`;

function describeDocuments({ documents }) {
  const ofKind = (kind) => documents.filter((document) => document.kind === kind);
  return DOCUMENT_KINDS.map((kind) => {
    const issued = ofKind(kind).map(({ issuedAt }) => formatDay(issuedAt));
    return issued.length > 0
      ? `The ${kind} is ready to download under Documents, issued ${listOf(issued)}.`
      : `No ${kind} has been issued yet.`;
  });
}

function describeTiming({ status, startDate, endDate }, today) {
  const length = `It lasts ${plural(tourLength(startDate, endDate), "day")} (${plural(nightsBetween(startDate, endDate), "night")})`;
  const ahead = isBookingOpen(status) && nightsBetween(today, startDate);
  return ahead > 0 ? `${length} and starts in ${plural(ahead, "day")}.` : `${length}.`;
}

function describeLive(booking, question, today) {
  const asksDay = dayAskedFor(booking.dayPlan, question);
  const day = booking.dayPlan.find(({ date }) => date === today);
  return [
    booking.liveNote && `Latest from the tour: ${booking.liveNote}`,
    ...(day && !asksDay ? describeDay(day) : []),
  ];
}

const MANIFEST = ["manifest", "passport", "rooms"];
const MONEY = ["deposit", "owing", "paid"];

function paneFor({ has }, { status }) {
  if (has(...MANIFEST)) return "manifest";
  if (has("documents")) return "documents";
  return status === "live" && has("live") ? "ops" : undefined;
}

export async function aboutBooking(card, question, knowledge) {
  const { has } = question;
  const { today } = knowledge;
  const booking = await knowledge.bookingDetail(card);
  const { leadName, reference, title, pax, status, startDate, dayPlan, documents } = booking;
  const travellers = await knowledge.travellers(card);
  const named = travellersNamed(travellers, question);
  const terms = (topic) => (isBookingOpen(status) ? termsOn(topic, knowledge, startDate) : []);
  const program = describeProgram({ ...booking, days: dayPlan }, question).filter(Boolean);
  const asksManifest = has(...MANIFEST) || (has("missing") && !has(...MONEY, "documents"));
  const asksMoney = has(...MONEY) && (!has(...MANIFEST) || has("deposit", "paid"));
  const isGeneral = program.length === 0 && !has(...MANIFEST, "documents", "cancelling");
  const when = (asked, lines) => (asked ? lines : []);
  const needsRepricing = wantsOtherSize(question, [pax]);
  const lacksPaper = DOCUMENT_KINDS.some(
    (kind) =>
      question.words.some((w) => w.startsWith(kind)) && !documents.some((d) => d.kind === kind),
  );

  return {
    lines: [
      `${leadName} (${reference}) is ${STATUS_WORDS[status]}: ${title}, ${datesOf(booking)}, ${pax} pax.`,
      has("origin") && `It was booked on ${formatDay(booking.createdAt)}.`,
      has("length", "cancelling") && describeTiming(booking, today),
      (has("discount", "tier", "cancelling") ||
        (has("price") && (!asksMoney || question.words.includes("gross")))) &&
        describePrice(booking),
      (asksMoney || (isGeneral && (has("price") || status === "pending_deposit"))) &&
        describePayments(booking),
      ...when(asksMoney && has("when", "dates") && balanceOf(booking) !== "0.00", terms("owing")),
      ...when(has("paid") && has("when"), booking.deposits.map(describeReceipt)),
      ...when(has("cancelling"), terms("cancelling")),
      ...when(has("availability"), terms("availability")),
      ...named.map(describeTraveller),
      ...when(asksManifest && named.length === 0, describeManifest(booking, travellers, question)),
      ...when(asksManifest && has("when", "dates"), terms("manifest")),
      ...when(has("documents"), describeDocuments(booking)),
      ...when(
        status === "live" &&
          !asksMoney &&
          (has("live", "status", "coach", "latest", "opening") || question.topics.length === 0),
        describeLive(booking, question, today),
      ),
      ...program,
      needsRepricing && `I have no price for it with ${question.pax} pax.`,
    ],
    links: [linkTo(card, paneFor(question, booking))],
    handOver: needsRepricing || (has("sending") && lacksPaper),
  };
}
