import { useEffect } from "react";
import { AppState } from "react-native";
import { onlineManager } from "@tanstack/react-query";
import { EVENTS } from "@core/events";
import EVENT_ROOTS from "@api/eventRoots";
import { adoptMessage } from "@api/messageCache";
import { refreshRoots } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import { probeServer } from "@api/reachability";
import { onSocketEvent, openSocket } from "@api/socket";

// The pipeline's stages arrive in a burst; one fetch covers them all.
const GATHER_MS = 30;

/** Events are only hints, so everything is fetched again whenever some may have been missed. */
export default function useLiveUpdates(token) {
  useEffect(() => {
    const stale = new Set();
    let timer = null;

    const flush = () => {
      refreshRoots([...stale]);
      stale.clear();
      timer = null;
    };
    const markStale = (roots) => {
      roots.forEach((root) => stale.add(root));
      timer ??= setTimeout(flush, GATHER_MS);
    };
    const catchUp = () => markStale(Object.values(KEYS));

    const socket = openSocket({
      token,
      onConnect: () => {
        onlineManager.setOnline(true);
        catchUp();
      },
      // If the session is over, this fetch is refused and signs the user out.
      onTurnedAway: () => markStale([KEYS.viewer]),
    });
    const foreground = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      probeServer();
      socket.wake();
      catchUp();
    });
    const stops = [
      onlineManager.subscribe((online) => online && socket.wake()),
      onSocketEvent(EVENTS.messageNew, adoptMessage),
      ...Object.entries(EVENT_ROOTS).map(([event, roots]) =>
        onSocketEvent(event, () => markStale(roots)),
      ),
    ];

    return () => {
      stops.forEach((stop) => stop());
      foreground.remove();
      socket.close();
      clearTimeout(timer);
    };
  }, [token]);
}
