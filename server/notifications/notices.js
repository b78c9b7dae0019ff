// Which news deserves a notification, and its wording. A notice quotes no traveller's details.
import { EVENTS } from "../../core/events.js";
import { compiled } from "../platform/compiled.js";

/** `to` is the side that is told, `kind` the setting that silences it, `mail` also emails it. */
const REQUEST_NOTICES = {
  review: { to: "manager", title: "A proposal is waiting for review" },
  flagged: { to: "manager", title: "A request needs attention" },
  ready: { to: "partner", title: "Your proposal is ready", opens: "proposal", mail: true },
};

const BOOKING_NOTICES = {
  created: { to: "manager", title: "New booking" },
  cancelled: { to: "manager", title: "A booking was cancelled" },
  cancelledByOps: { to: "partner", title: "Your booking was cancelled" },
  confirmed: { to: "partner", title: "Your booking is confirmed", mail: true },
  document: { to: "partner", title: "A new document is ready" },
  liveNote: { to: "partner", title: "News from the tour" },
};

const titleOf = compiled((db, { id }, table) =>
  db.selectFrom(table).select("title").where("id", "=", id),
);

async function aboutRecord(ctx, notice, { table, id, kind, opens }) {
  if (!notice) return null;
  const [{ title }] = await titleOf(ctx, { id }, table);
  return { ...notice, kind, body: title, link: { kind: notice.opens ?? opens, id } };
}

function aboutRequest(ctx, { rfqId, stage, change }) {
  const record = { table: "rfqs", id: rfqId, kind: "requests", opens: "request" };
  return aboutRecord(ctx, REQUEST_NOTICES[change ?? stage], record);
}

function aboutBooking(ctx, { bookingId, change }) {
  const record = { table: "bookings", id: bookingId, kind: "bookings", opens: "booking" };
  return aboutRecord(ctx, BOOKING_NOTICES[change], record);
}

// The text stays out, because people paste passport numbers into chat.
async function aboutMessage(ctx, { threadId, senderType, senderName, toManager }) {
  if (senderType !== "manager" && !toManager) return null;
  const notice = {
    to: toManager ? "manager" : "partner",
    title: senderName ? `New message from ${senderName}` : "The assistant passed on a question",
  };
  return aboutRecord(ctx, notice, {
    table: "threads",
    id: threadId,
    kind: "chat",
    opens: "thread",
  });
}

/** For each event, `(ctx, payload)` gives its notice or null. */
export const NOTICES = {
  [EVENTS.rfqStage]: aboutRequest,
  [EVENTS.rfqUpdate]: aboutRequest,
  [EVENTS.bookingUpdate]: aboutBooking,
  [EVENTS.messageNew]: aboutMessage,
};
