import { z } from "zod";
import { BOOKING_STATUSES } from "../../core/bookingStatuses.js";
import { packageDayAnswer } from "../packages/answers.js";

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

export const documentAnswer = z.object({
  id: text,
  bookingId: text,
  kind: text,
  title: text,
  amount: text.nullable(),
  issuedAt: text,
  fileUrl: text,
  name: text,
  mimeType: text,
  size: z.number(),
});

const depositAnswer = z.object({
  id: text,
  amount: text,
  note: text.nullable(),
  reversesId: text.nullable(),
  reversed: z.boolean(),
  actorName: text,
  createdAt: text,
});

const logEntryAnswer = z.object({
  id: text,
  action: text,
  actorName: text.nullable(),
  detail: z.record(text, z.union([text, z.number()])),
  createdAt: text,
});

export const bookingDetailAnswer = bookingAnswer.extend({
  managerName: text,
  dayPlan: z.array(packageDayAnswer.extend({ date: text })),
  inclusions: z.array(text),
  exclusions: z.array(text),
  deposits: z.array(depositAnswer),
  documents: z.array(documentAnswer),
  history: z.array(logEntryAnswer),
});
