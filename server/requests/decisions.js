// How a partner closes a request: by accepting its proposal, or by cancelling it.
import { formatDay } from "../../core/days.js";
import { getToday } from "../accounts/operator.js";
import { createBooking } from "../bookings/creation.js";
import { getBooking } from "../bookings/records.js";
import { conflict } from "../platform/errors.js";
import { createOnce, transact } from "../platform/transact.js";
import { getRequest } from "./detail.js";
import { findRequest, moveRequest } from "./moves.js";
import { getApprovedProposal, priceProposal } from "./proposals.js";
import { requireNewest } from "./versions.js";

async function requireStillOpen(ctx, { startDate, expired, validUntil }) {
  if (startDate <= (await getToday(ctx))) {
    throw conflict("start_passed", "The start date has come. Ask for changes, with new dates.");
  }
  if (expired) {
    const message = `This price held until ${formatDay(validUntil)}. Ask for changes to renew it.`;
    throw conflict("expired", message);
  }
}

export async function acceptProposal(ctx, viewer, id, { version, leadName }, key) {
  await findRequest(ctx, viewer, id);
  const creation = { key, action: "accept", input: [id, version, leadName] };
  const bookingId = await createOnce(ctx, viewer, creation, async (ctx, bookingId) => {
    const request = await moveRequest(ctx, id, "accept", { actor: viewer, set: { bookingId } });
    requireNewest(request, version);
    const proposal = await getApprovedProposal(ctx, viewer, id, version);
    await requireStillOpen(ctx, proposal);
    const { days: dayPlan, inclusions, exclusions } = proposal;
    const order = {
      id: bookingId,
      partnerId: request.partnerId,
      leadName: leadName || viewer.name,
    };
    await createBooking(ctx, order, {
      source: "proposal",
      sourceId: proposal.id,
      rfqId: id,
      title: request.title,
      scene: proposal.scene,
      pax: proposal.pax,
      startDate: proposal.startDate,
      endDate: proposal.endDate,
      price: priceProposal(proposal),
      planJson: JSON.stringify({ dayPlan, inclusions, exclusions }),
    });
  });
  return getBooking(ctx, viewer, bookingId);
}

export function cancelRequest(ctx, viewer, id) {
  return transact(ctx, async (ctx) => {
    await findRequest(ctx, viewer, id);
    await moveRequest(ctx, id, "cancel", { actor: viewer });
    return getRequest(ctx, viewer, id);
  });
}
