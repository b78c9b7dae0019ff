import { EVENTS } from "../../core/events.js";

/** Gives a function that asks the assistant something as this client, and returns its reply. */
export async function askerFor(client) {
  const { askThreadId: threadId } = await client.get("/me");
  const socket = await client.connect();
  return async (body) => {
    const sent = await socket.emitWithAck(EVENTS.messageSend, { threadId, body });
    return socket.waitFor(EVENTS.messageNew, ({ seq }) => seq === sent.seq + 1);
  };
}
