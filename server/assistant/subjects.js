// Which of the partner's records a question is about, when it gives no name or more than one fits.
import { isBookingOpen } from "../../core/bookingStatuses.js";
import { preferring } from "../../core/lists.js";
import { DIETS } from "../../core/schemas/wishes.js";
import { runsIn } from "./answers/bookingLists.js";
import { mentions } from "./reading/words.js";
import { MONTH } from "./vocabulary/index.js";

/** Only a booking has these. */
const BOOKING_TOPICS = ["owing", "paid", "manifest", "passport", "documents"];
const PROPOSAL_TOPICS = ["request", "validity", "supplement"];

const isOpen = ({ type, status, stage }) =>
  type === "booking" ? isBookingOpen(status) : stage !== "cancelled" && stage !== "accepted";

function narrow(question, { bookings, requests }) {
  const { records, has, pax } = question;
  const wantsRequest = has(...PROPOSAL_TOPICS) && !has(...BOOKING_TOPICS);
  // An accepted request and its booking are one tour.
  const twinOf = (record) =>
    wantsRequest
      ? requests.find(({ bookingId }) => bookingId === record.id)
      : bookings.find(({ id }) => id === record.bookingId);
  const tours = [...new Set(records.map((record) => twinOf(record) ?? record))];
  return preferring(preferring(tours, runsIn(question)), (record) => record.pax === pax);
}

/** "Our Sapa group", "the February booking" or "the quote for 60 pax". */
function describedRecords(question, { bookings, requests, packages }) {
  const { has, words, places, offers, month, pax } = question;
  const saysRequest = has("request");
  const saysGroup = has("group") || (Boolean(month) && words.includes("people"));
  const saysBooking =
    has("booking", ...BOOKING_TOPICS) ||
    (!pax &&
      saysGroup &&
      (has("ours", "status", "dates", "live") || (month && !has("browsing", "weather"))));
  const saysLive = has("live") && saysGroup && !has("everything");
  if (!(saysRequest || saysBooking) || has("package", "weather", "restaurant", ...DIETS)) return [];
  // With a group size it is a price that is wanted, whatever else is said.
  if (pax && offers.length + places.length > 0 && !has("request", "ours")) return [];
  if (pax && has("price", "deposit") && offers.length > 0) return [];
  if (!month && !pax && !saysLive && places.length + offers.length === 0) return [];
  const placesOf = ({ id: recordId, destinations, sourceId }) =>
    destinations ??
    packages.find(({ id }) => id === sourceId)?.cities ??
    requests.find(({ bookingId }) => bookingId === recordId)?.destinations ??
    [];
  const fitting = (saysRequest ? requests : bookings).filter(
    (record) =>
      places.every((place) => placesOf(record).includes(place)) &&
      runsIn(question)(record) &&
      (!saysLive || record.status === "live") &&
      (!pax || record.pax === pax),
  );
  if (has("everything") && !has("price")) return preferring(fitting, isOpen);
  const booked = preferring(fitting, ({ sourceId }) => offers.some(({ id }) => id === sourceId));
  const titled = preferring(booked, ({ title }) => places.every((place) => title.includes(place)));
  return preferring(titled, isOpen);
}

/** "The October congress": a month, and then a word of the title. */
function datedRecords(question, knowledge) {
  const [, word] = question.words.join(" ").match(`\\b(?:the|our|my) ${MONTH} (\\w+)`) ?? [];
  const records = [...knowledge.bookings, ...knowledge.requests].filter(
    (record) => word && runsIn(question)(record) && mentions(record.title, word),
  );
  return narrow({ ...question, records }, knowledge);
}

export function recordsMeant(question, knowledge) {
  const { records, namesOffer, spellsOffer, pax, has } = question;
  // "A school of 30 on the Sapa package" is a new group, whatever school has booked before.
  const isNewGroup =
    (namesOffer || spellsOffer || has("tourOfPlace", "newcomer")) &&
    pax &&
    !has("deed", "correction", "alteration");
  if (isNewGroup && records.every((record) => record.pax !== pax)) return [];
  if (records.length > 0) return narrow(question, knowledge);
  const described = describedRecords(question, knowledge);
  return described.length > 0 ? described : datedRecords(question, knowledge);
}
