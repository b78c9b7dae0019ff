import { z } from "zod";
import { EVENTS } from "../../core/events.js";
import { idField } from "../../core/schemas/fields.js";
import { messageSchema } from "../../core/schemas/messages.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import { keyField } from "../platform/routing.js";
import { messageAnswer, threadAnswer } from "./answers.js";
import { listMessages, sendMessage } from "./messages.js";
import { getThread, listThreads, markThreadRead } from "./threads.js";

export const chatRoutes = [
  {
    route: "GET /threads",
    access: "any",
    summary: "Threads, latest first; a partner's Ask AI thread leads",
    query: pageQuery.extend({ unread: z.stringbool().optional() }),
    answer: pageOf(threadAnswer),
    handle: (ctx, { viewer, query }) => listThreads(ctx, viewer, query),
  },
  {
    route: "GET /threads/:id",
    access: "any",
    summary: "One thread",
    answer: threadAnswer,
    handle: (ctx, { viewer, params }) => getThread(ctx, viewer, params.id),
  },
  {
    route: "GET /threads/:id/messages",
    access: "any",
    summary: "A thread's messages, newest first",
    query: pageQuery,
    answer: pageOf(messageAnswer),
    handle: (ctx, { viewer, params, query }) => listMessages(ctx, viewer, params.id, query),
  },
  {
    route: "POST /threads/:id/read",
    access: "any",
    summary: "Mark a thread as read by this user",
    answer: threadAnswer,
    handle: (ctx, { viewer, params }) => markThreadRead(ctx, viewer, params.id),
  },
];

export const chatSocketEvents = [
  {
    event: EVENTS.messageSend,
    body: messageSchema.extend({
      threadId: idField,
      rfqId: idField.optional(),
      clientId: keyField.optional(),
    }),
    handle: (ctx, { viewer, body }) => sendMessage(ctx, viewer, body),
  },
];
