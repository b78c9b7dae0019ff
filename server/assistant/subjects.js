// Which of the partner's records a question is about, when it gives no name or more than one fits.
import { isBookingOpen } from "../../core/bookingStatuses.js";
import { runsIn } from "./answers/bookingLists.js";

/** Only a booking has these. */
const BOOKING_TOPICS = ["owing", "paid", "manifest", "passport", "documents"];
const PROPOSAL_TOPICS = ["request", "validity", "supplement"];

const isOpen = ({ type, status, stage }) =>
  type === "booking" ? isBookingOpen(status) : stage !== "cancelled" && stage !== "accepted";

const preferring = (items, test) => (items.some(test) ? items.filter(test) : items);

function narrow({ records, has, month, pax }, { bookings, requests }) {
  const wantsRequest = has(...PROPOSAL_TOPICS) && !has(...BOOKING_TOPICS);
  // An accepted request and its booking are one tour.
  const twinOf = (record) =>
    wantsRequest
      ? requests.find(({ bookingId }) => bookingId === record.id)
      : bookings.find(({ id }) => id === record.bookingId);
  const tours = [...new Set(records.map((record) => twinOf(record) ?? record))];
  return preferring(preferring(tours, runsIn(month)), (record) => record.pax === pax);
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
  if (!(saysRequest || saysBooking) || has("package", "weather")) return [];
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
      (!month || runsIn(month)(record)) &&
      (!saysLive || record.status === "live") &&
      (!pax || record.pax === pax),
  );
  const booked = preferring(fitting, ({ sourceId }) => offers.some(({ id }) => id === sourceId));
  const titled = preferring(booked, ({ title }) => places.every((place) => title.includes(place)));
  return preferring(titled, isOpen);
}

export function recordsMeant(question, knowledge) {
  if (question.records.length > 0) return narrow(question, knowledge);
  return describedRecords(question, knowledge);
}
