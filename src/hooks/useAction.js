import { useRef } from "react";
import { useMutation } from "@tanstack/react-query";
import { wasDropped } from "@api/http";
import { refreshRoots } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import { announce, announceFailure } from "@utils/announce";
import { uniqueKey } from "@utils/uniqueKey";

/**
 * A write. `send(input, once)` must pass `once` to axios as its config: it holds an idempotency key
 * that lasts until a success, so trying again after a lost answer cannot do the thing twice.
 * `refresh` lists the key roots that it changes, and `done` is a toast's text.
 */
export default function useAction(send, { refresh = [], done, onSuccess } = {}) {
  const key = useRef(null);
  const running = useRef(false);
  const refreshChanged = () => refresh.length > 0 && refreshRoots([...refresh, KEYS.overview]);

  const mutation = useMutation({
    mutationFn: (input) =>
      send(input, { headers: { "Idempotency-Key": (key.current ??= uniqueKey()) } }),
    onSuccess: (answer, input) => {
      key.current = null;
      onSuccess?.(answer, input);
      refreshChanged();
      if (done) announce(done);
    },
    onError: (error) => {
      // The user has now been told that the first try was saved, so another is deliberate.
      if (error.code === "key_reused") key.current = null;
      // A conflict means that the screen is out of date.
      if (error.status === 409) refreshChanged();
    },
    onSettled: () => {
      running.current = false;
    },
  });

  /** Ignores a second tap. A failure is toasted unless `onError` returns true, having shown it. */
  const run = (input, after = {}) => {
    if (running.current) return;
    running.current = true;
    mutation.mutateAsync(input).then(after.onSuccess, (error) => {
      if (!wasDropped(error) && after.onError?.(error) !== true) announceFailure(error);
    });
  };

  return { run, busy: mutation.isPending, error: mutation.error, input: mutation.variables };
}
