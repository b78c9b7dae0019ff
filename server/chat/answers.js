import { z } from "zod";

const text = z.string();

const spoken = {
  senderType: z.enum(["partner", "ai", "manager"]),
  senderName: text.nullable(),
  body: text,
  createdAt: text,
};

export const messageAnswer = z.object({
  id: text,
  threadId: text,
  partnerId: text,
  bookingId: text.nullable(),
  seq: z.number(),
  senderId: text.nullable(),
  ...spoken,
  toManager: z.boolean(),
  links: z.array(z.looseObject({ kind: text, label: text })),
  clientId: text.nullable(),
  readAt: text.nullable(),
});

export const threadAnswer = z.object({
  id: text,
  partnerId: text,
  partnerName: text,
  bookingId: text.nullable(),
  title: text,
  unread: z.number(),
  lastMessage: z.object(spoken).nullable(),
});
