// "Online" means that our own server answers, whatever the phone thinks of the internet.
import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { serverUrl } from "@config/environment";
import PATHS from "./paths";

const PROBE_TIMEOUT_MS = 5000;
const RETRY_MS = 3000;

let latestProbe = 0;

export async function probeServer() {
  const probe = ++latestProbe;
  const reached = await axios.get(serverUrl + PATHS.health, { timeout: PROBE_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
  // A slow failure must not undo a success that started after it.
  if (reached || probe === latestProbe) onlineManager.setOnline(reached);
}

/** Probes when the network changes, and again and again while offline. Returns a stop function. */
export function watchReachability() {
  // NetInfo's own probe would call Google, and the browser's online flag is not about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => undefined);
  const stopListening = NetInfo.addEventListener(probeServer);
  const timer = setInterval(() => onlineManager.isOnline() || probeServer(), RETRY_MS);

  return () => {
    stopListening();
    clearInterval(timer);
  };
}
