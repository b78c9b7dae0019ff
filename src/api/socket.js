import { io } from "socket.io-client";
import { serverUrl } from "@config/environment";
import { ApiError, unreachable } from "./http";
import { probeServer } from "./reachability";

const ACK_TIMEOUT_MS = 15_000;
const REJOIN_MS = 2000;

const listeners = new Set();
let socket = null;

/** Calls `handler` for each such event, across reconnections. Returns a stop function. */
export function onSocketEvent(event, handler) {
  const listener = (name, payload) => name === event && handler(payload);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves to the acknowledgement. Nothing is buffered, so a failed send is never replayed. */
export async function askSocket(event, payload) {
  if (!socket?.connected) throw unreachable();
  const answer = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(event, payload)
    .catch(() => Promise.reject(unreachable()));
  if (answer.error) throw new ApiError(400, answer.error);
  return answer;
}

/** `onTurnedAway` runs when the server drops or refuses the socket, as it does on deactivation. */
export function openSocket({ token, onConnect, onTurnedAway }) {
  const opened = io(serverUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
  let rejoinTimer;

  const recover = (reason) => {
    if (reason === "io client disconnect") return;
    // The client retries a lost link by itself, with backoff, but not one that the server ended.
    if (opened.active) return probeServer();
    onTurnedAway();
    clearTimeout(rejoinTimer);
    rejoinTimer = setTimeout(() => opened.connect(), REJOIN_MS);
  };

  opened.on("connect", onConnect);
  opened.on("disconnect", recover);
  opened.on("connect_error", recover);
  opened.onAny((name, payload) => listeners.forEach((listener) => listener(name, payload)));
  socket = opened;

  return {
    /** Skips what is left of the backoff. */
    wake: () => opened.connected || opened.disconnect().connect(),
    close: () => {
      clearTimeout(rejoinTimer);
      opened.disconnect();
    },
  };
}
