import { formatDay } from "../../../core/days.js";
import { isOverdue, isWaiting, PIPELINE_STAGES } from "../../../core/requestStages.js";
import { describeProgram, SERVICES, wantsOtherSize } from "./program.js";
import { bullets, datesOf, linkTo, listOf, plural, usd } from "./wording.js";

function dueTime({ dueAt }, { operator: { timeZone } }) {
  const parts = { timeZone, dateStyle: "medium", timeStyle: "short" };
  const city = timeZone.split("/").pop().replaceAll("_", " ");
  return `${new Date(dueAt).toLocaleString("en-GB", parts)} (${city} time)`;
}

function describeStage(request, knowledge) {
  const { stage, flagged, validUntil } = request;
  if (stage === "ready") {
    const isExpired = validUntil < knowledge.today;
    return `ready, ${isExpired ? "but its price expired on" : "and valid until"} ${formatDay(validUntil)}`;
  }
  if (!isWaiting(stage)) return stage === "accepted" ? "accepted, and now a booking" : stage;
  const where =
    stage === "review" ? `in review with ${knowledge.manager.name}` : `at the ${stage} stage`;
  const due = isOverdue(request, knowledge.now) ? "was due by" : "due by";
  return `${flagged ? "taking longer than usual" : where}, ${due} ${dueTime(request, knowledge)}`;
}

function describePrices(proposal, { has, sizes, stars }) {
  const { version, totalNet, depositDue, validUntil, costing } = proposal;
  const { rooms, coaches, byKind } = costing;
  const sized = costing.groupSizes.filter(({ pax }) => sizes.includes(pax));
  const tiered = costing.hotelTiers.find(({ hotelTier }) => hotelTier === stars);
  const alternative = (name, price) =>
    `${name} it would be about ${usd(price.totalNet)}, or ${usd(price.pricePerGuest)} per guest.`;
  return [
    `Version ${version} comes to ${usd(totalNet)} net, or ${usd(costing.pricePerGuest)} per guest, ` +
      `with a deposit of ${usd(depositDue)}.`,
    has("validity") &&
      proposal.expired === false &&
      `The price holds until ${formatDay(validUntil)}.`,
    has("supplement", "rooms") &&
      `It has ${plural(rooms.twins, "twin room")} and ${plural(rooms.singles, "single")}. A guest pays ` +
        `${usd(costing.twinSharePrice)} sharing, and the single supplement is ${usd(costing.singleSupplement)}.`,
    (has("breakdown") || (has("price") && !stars && has("hotel", ...SERVICES))) &&
      `By kind: ${listOf(byKind.map(({ kind, total }) => `${kind} ${usd(total)}`))}. ` +
        `Without flights it is ${usd(costing.landTotal)}.`,
    has("coach") && coaches.count > 0 && `It uses ${coaches.count} × ${coaches.seats}-seat coach.`,
    has("discount", "tier") &&
      "Tier discounts are for packages only, so a custom program has none (0%).",
    ...sized.map((size) => alternative(`For ${size.pax} pax`, size)),
    tiered && alternative(`With ${stars}-star hotels, for ${costing.pax} pax,`, tiered),
  ];
}

export async function aboutRequest(request, question, knowledge) {
  const { title, reference, pax, destinations, hotelTier, version, stage } = request;
  const proposal = version && stage !== "cancelled" && (await knowledge.proposal(request));
  const sizes = proposal ? [pax, ...proposal.costing.groupSizes.map((size) => size.pax)] : [];
  const needsRepricing = proposal && wantsOtherSize(question, sizes);
  return {
    lines: [
      `${title} (${reference}) is ${describeStage(request, knowledge)}.`,
      `It is for ${pax} pax, ${datesOf(request)}, in ${listOf(destinations)}, with ${hotelTier}-star hotels.`,
      question.has("origin") && `You sent it on ${formatDay(request.createdAt)}.`,
      proposal &&
        question.has("origin") &&
        `${proposal.approvedByName} approved it on ${formatDay(proposal.approvedAt)}.`,
      ...(proposal
        ? [...describePrices(proposal, question), ...describeProgram(proposal, question)]
        : []),
      !proposal &&
        isWaiting(stage) &&
        "There is no price or itinerary to share until it is approved.",
      needsRepricing && `I have no price for ${question.pax} pax.`,
    ],
    links: [linkTo(request)],
    handOver: needsRepricing,
  };
}

const FILTERS = [
  ["cancelled", "cancelled", ({ stage }) => stage === "cancelled"],
  ["accepted", "accepted", ({ stage }) => stage === "accepted"],
  ["validity", "ready", ({ stage }) => stage === "ready"],
  ["ready", "ready", ({ stage }) => stage === "ready"],
];

export function aboutRequests(question, knowledge) {
  const inProgress = ({ stage }) => PIPELINE_STAGES.includes(stage);
  const filter = FILTERS.find(([tag]) => question.has(tag));
  const matching = filter ? knowledge.requests.filter(filter[2]) : [];
  const [chosen, state] =
    matching.length > 0
      ? [matching, filter[1]]
      : [knowledge.requests.filter(inProgress), "in progress"];
  const none = filter && matching.length === 0 && `None of your requests is ${filter[1]}.`;
  if (chosen.length === 0) return { lines: [none || "You have no requests in progress."] };
  if (!none && (chosen.length === 1 || question.has("latest"))) {
    return aboutRequest(chosen[0], question, knowledge);
  }
  const describe = (request) => `${request.title}: ${describeStage(request, knowledge)}`;
  return {
    lines: [
      none,
      `You have ${plural(chosen.length, "request")} ${state}:`,
      ...bullets(chosen, describe),
    ],
    links: chosen.map((request) => linkTo(request)),
  };
}
