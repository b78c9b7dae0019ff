import { randomInt } from "node:crypto";
import { EVENTS } from "../../core/events.js";
import { getToday } from "../accounts/operator.js";
import { openThread } from "../chat/threads.js";
import { insertIfNew } from "../platform/compiled.js";
import { newId } from "../platform/database.js";
import { sha256, transact } from "../platform/transact.js";
import { priceColumns } from "./records.js";

// References are read out on the phone, so there are no look-alikes, and no vowels to spell words.
const REFERENCE_SIGNS = "23456789CDFGHJKMNPQRTVWXZ";
const REFERENCE_LENGTH = 6;

const randomSign = () => REFERENCE_SIGNS[randomInt(REFERENCE_SIGNS.length)];

const newReference = () => `B-${Array.from({ length: REFERENCE_LENGTH }, randomSign).join("")}`;

async function freezePlan(ctx, { dayPlan, inclusions = [], exclusions = [] }) {
  // Without its dates, a package's plan is the same for every departure.
  const undated = dayPlan.map(({ date, ...day }) => day);
  const content = JSON.stringify({ dayPlan: undated, inclusions, exclusions });
  const id = sha256(content);
  await insertIfNew(ctx, "frozenPlans", { id, content }, ["id"]);
  return id;
}

async function insertWithReference(ctx, row) {
  const referenced = { ...row, reference: newReference() };
  const inserted = await insertIfNew(ctx, "bookings", referenced, ["reference"]);
  if (!inserted) await insertWithReference(ctx, row);
}

/**
 * Books a package or an accepted proposal, freezing its price and plan, and returns the id.
 * The caller has checked that the offer stands. `price` is what `priceBooking` gives.
 */
export function createBooking(ctx, offer) {
  const { id = newId(), partnerId, title, leadName } = offer;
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
      planId: await freezePlan(ctx, offer),
      title,
      scene: offer.scene,
      leadName,
      pax: offer.pax,
      startDate: offer.startDate,
      endDate: offer.endDate,
      ...priceColumns(offer.price),
      status: "pending_deposit",
      segment: "upcoming",
      bookedOn: await getToday(ctx),
      createdAt: ctx.now().toISOString(),
    });
    ctx.announce(EVENTS.bookingUpdate, { bookingId: id, change: "created" }, { partnerId });
    return id;
  });
}
