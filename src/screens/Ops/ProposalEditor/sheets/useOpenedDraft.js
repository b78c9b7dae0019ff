import { useState } from "react";

/**
 * The draft as it was when a sheet opened, so that saving over someone's later edit is refused.
 * Once `onError` has seen that refusal, the user has been told, and the live draft counts.
 */
export default function useOpenedDraft(proposal) {
  const [opened, setOpened] = useState(proposal);
  const onError = ({ code }) => {
    if (code === "stale_version") setOpened(null);
  };
  return { opened: opened ?? proposal, onError };
}
