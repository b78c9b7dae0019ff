import { useSyncExternalStore } from "react";
import { readSession, watchSession } from "@api/session";

/** `{ restored, token, forcedOut }` */
const useSession = () => useSyncExternalStore(watchSession, readSession);

export default useSession;
