import { randomInt } from "node:crypto";
import { EVENTS } from "../../core/events.js";
import { getToday } from "../accounts/operator.js";
import { openThread } from "../chat/threads.js";
import { insertIfNew } from "../platform/compiled.js";
import { newId } from "../platform/database.js";
import { sha256 } from "../platform/idempotency.js";
import { transact } from "../platform/transact.js";
import { cardJsonOf, priceColumns } from "./records.js";

// References are read out on the phone, so there are no look-alikes, and no vowels to spell words.
const REFERENCE_SIGNS = "23456789CDFGHJKMNPQRTVWXZ";
const REFERENCE_LENGTH = 6;

const randomSign = () => REFERENCE_SIGNS[randomInt(REFERENCE_SIGNS.length)];

const newReference = () => `B-${Array.from({ length: REFERENCE_LENGTH }, randomSign).join("")}`;

async function freezePlan(ctx, content) {
  const id = sha256(content);
  await insertIfNew(ctx, "frozenPlans", { id, content }, ["id"]);
  return id;
}

async function insertWithReference(ctx, row) {
  row.reference = newReference();
  row.card = cardJsonOf(row);
  const inserted = await insertIfNew(ctx, "bookings", row, ["reference"]);
  if (!inserted) await insertWithReference(ctx, row);
}

/**
 * Books a package or an accepted proposal, freezing its price and plan, and returns the id.
 * The caller has checked that the offer stands. Its `price` is what `priceBooking` gives, and its
 * `planJson` holds `dayPlan`, `inclusions` and `exclusions`.
 */
export function createBooking(ctx, { id = newId(), partnerId, leadName }, offer) {
  const { title } = offer;
  return transact(ctx, async (ctx) => {
    await insertWithReference(ctx, {
      id,
      partnerId,
      source: offer.source,
      sourceId: offer.sourceId,
      rfqId: offer.rfqId ?? null,
      threadId: await openThread(ctx, {
        partnerId,
        bookingId: id,
        title: `${title} · ${leadName}`,
      }),
      planId: await freezePlan(ctx, offer.planJson),
      title,
      scene: offer.scene,
      leadName,
      pax: offer.pax,
      startDate: offer.startDate,
      endDate: offer.endDate,
      travellerCount: 0,
      paidCents: 0,
      status: "pending_deposit",
      segment: "upcoming",
      overdue: 0,
      liveNote: null,
      bookedOn: await getToday(ctx),
      createdAt: ctx.now().toISOString(),
      ...priceColumns(offer.price),
    });
    ctx.announce(EVENTS.bookingUpdate, { bookingId: id, change: "created" }, { partnerId });
    return id;
  });
}
