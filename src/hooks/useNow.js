import { useEffect, useState } from "react";

const TICK_MS = 30_000;

/** The time in milliseconds, fresh enough for a countdown in minutes unless told otherwise. */
export default function useNow(tickMs = TICK_MS) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);

  return now;
}
