import { useSyncExternalStore } from "react";
import { onlineManager } from "@tanstack/react-query";

const isOnline = () => onlineManager.isOnline();

/** Whether our server can be reached. */
const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

export default useOnline;
