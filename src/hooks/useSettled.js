import { useEffect, useState } from "react";

const PAUSE_MS = 200;

/** The value once typing has paused, for a search or a quote that asks the server. */
export default function useSettled(value) {
  const [settled, setSettled] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return settled;
}
