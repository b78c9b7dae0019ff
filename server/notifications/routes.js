import { z } from "zod";
import { idField } from "../../core/schemas/fields.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import { listUnseen, markSeen } from "./store.js";

const text = z.string();

const notificationAnswer = z.object({
  id: text,
  kind: text,
  title: text,
  body: text,
  link: z.object({ kind: z.enum(["request", "proposal", "booking", "thread"]), id: text }),
  createdAt: text,
});

export const notificationRoutes = [
  {
    route: "GET /notifications",
    access: "any",
    summary: "Notifications that this user has not been shown, newest first",
    query: pageQuery,
    answer: pageOf(notificationAnswer),
    handle: (ctx, { viewer, query }) => listUnseen(ctx, viewer, query),
  },
  {
    route: "POST /notifications/seen",
    access: "any",
    summary: "Mark a notification and all older ones as shown",
    body: z.object({ upToId: idField }),
    handle: (ctx, { viewer, body }) => markSeen(ctx, viewer, body.upToId),
  },
];
