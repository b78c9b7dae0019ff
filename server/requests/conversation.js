import { postMessage } from "../chat/messages.js";
import { findAskThreadId } from "../chat/threads.js";

/** Talk about a request goes to the partner's Ask AI thread, linked to it and meant for a person. */
export async function postAboutRequest(ctx, { id, partnerId, title }, sender, body) {
  return postMessage(ctx, {
    threadId: await findAskThreadId(ctx, partnerId),
    sender,
    body,
    toManager: true,
    links: [{ kind: "request", id, label: title }],
  });
}
