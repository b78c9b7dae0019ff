import { z } from "zod";
import { REQUEST_STAGES } from "../../core/requestStages.js";

const text = z.string();
const number = z.number();

export const tripAnswer = z.object({
  pax: number,
  startDate: text,
  endDate: text,
  destinations: z.array(text),
  hotelTier: number,
});

export const requestCardAnswer = z.object({
  id: text,
  reference: text,
  partnerId: text,
  partnerName: text,
  partnerTier: text,
  title: text,
  scene: text,
  ...tripAnswer.shape,
  stage: z.enum(REQUEST_STAGES),
  flagged: z.boolean(),
  createdAt: text,
  slaDueAt: text,
  dueAt: text.describe("`slaDueAt`, or the due time of the changes that were asked for"),
  version: number.nullable().describe("The newest approved version"),
  totalNet: text.nullable(),
  pricePerGuest: text.nullable(),
  validUntil: text.nullable(),
  bookingId: text.nullable(),
});

export const queueCardAnswer = requestCardAnswer.extend({
  draft: z
    .object({ totalNet: text, pricePerGuest: text, problems: number, warnings: number })
    .nullable(),
});

const historyEntry = z.object({
  id: text,
  action: text,
  actorName: text.nullable(),
  note: text.nullable(),
  createdAt: text,
});

export const requestAnswer = requestCardAnswer.extend({
  notes: text,
  rawEmail: text,
  freePlaces: number,
  singles: number,
  wishes: z.looseObject({}),
  threadId: text,
  managerName: text,
  holder: z.enum(["ai", "manager", "partner"]).nullable(),
  reachedAt: z.partialRecord(z.enum(REQUEST_STAGES), text),
  declineReason: text.nullable(),
  history: z.array(historyEntry),
  failure: text.optional().describe("For ops: why the request is flagged"),
});
