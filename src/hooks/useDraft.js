import { useCallback, useEffect, useState } from "react";
import { reportError } from "@device/crashReports";
import { sessionStore } from "@device/sessionStore";

/**
 * `[value, setValue, loaded]`, kept on the phone until sign-out. The value is anything that JSON
 * can hold, and setting it to "" or null removes the draft.
 */
export default function useDraft(name, blank = "") {
  const key = `draft:${name}`;
  const [draft, setDraft] = useState({ key: null, value: null });

  useEffect(() => {
    let wanted = true;
    // What was typed while the stored draft was loading wins over it.
    const adopt = (value) => wanted && setDraft((now) => (now.key === key ? now : { key, value }));
    sessionStore
      .getItem(key)
      .then(JSON.parse)
      .then(adopt, () => adopt(null));
    return () => {
      wanted = false;
    };
  }, [key]);

  const setValue = useCallback(
    (value) => {
      setDraft({ key, value });
      const write = value
        ? sessionStore.setItem(key, JSON.stringify(value))
        : sessionStore.removeItem(key);
      write.catch(reportError);
    },
    [key],
  );

  const loaded = draft.key === key;
  return [loaded ? (draft.value ?? blank) : blank, setValue, loaded];
}
