import { EVENTS } from "../../core/events.js";
import { EVERY_MINUTE, repeat } from "../platform/schedule.js";
import { isForAssistant, noteQuestion, replyTo, replyToOpenQuestions } from "./replies.js";

export function startAssistant(ctx) {
  ctx.bus.beforeCommit(
    EVENTS.messageNew,
    (ctx, message) => isForAssistant(message) && noteQuestion(ctx, message),
  );
  ctx.bus.on(EVENTS.messageNew, (message) => isForAssistant(message) && replyTo(ctx, message));
  return repeat(ctx, EVERY_MINUTE, () => replyToOpenQuestions(ctx));
}
