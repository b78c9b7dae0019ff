import { useState } from "react";
import { probeServer } from "@api/reachability";
import useOnline from "./useOnline";

/** Props for a refresh control, which spins only for a pull and not for background fetches. */
export default function usePullToRefresh(refetch) {
  const online = useOnline();
  const [pulled, setPulled] = useState(false);

  const onRefresh = async () => {
    if (!online) return probeServer();
    setPulled(true);
    await refetch();
    setPulled(false);
  };

  return { refreshing: pulled && online, onRefresh };
}
