import { z } from "zod";
import { MAX_MESSAGE_CHARS } from "../limits.js";
import { requiredText } from "./fields.js";

export const messageBodyField = requiredText("a message", MAX_MESSAGE_CHARS);

export const messageSchema = z.object({
  body: messageBodyField,
  /** "Ask manager" in the Ask AI thread; writing "@manager" does the same. */
  toManager: z.boolean().optional(),
});

export const MANAGER_MENTION = "@manager";

export const mentionsManager = (body) => /(^|[^\w.])@manager\b/i.test(body);
