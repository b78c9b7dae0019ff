import { z } from "zod";
import { BOOKING_STATUSES } from "../../core/bookingStatuses.js";

const text = z.string();

export const bookingCardAnswer = z.object({
  id: text,
  reference: text,
  partnerId: text,
  partnerName: text.optional(),
  source: text,
  sourceId: text,
  title: text,
  scene: text,
  leadName: text,
  pax: z.number(),
  travellerCount: z.number(),
  startDate: text,
  endDate: text,
  grossPrice: text,
  discountPct: z.number(),
  netPrice: text,
  depositDue: text,
  depositPaid: text,
  status: z.enum(BOOKING_STATUSES),
  overdue: z.boolean(),
  liveNote: text.nullable(),
});

export const bookingAnswer = bookingCardAnswer.extend({
  threadId: text,
  rfqId: text.nullable(),
  discount: text,
  balance: text,
  pricePerPax: text.nullable(),
  liveNoteAt: text.nullable(),
  createdAt: text,
});
