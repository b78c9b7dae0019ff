import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { unreachable } from "@api/http";
import { queryClient } from "@api/queryCache";
import useAction from "./useAction";

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

const keysSent = (send) => send.mock.calls.map(([, once]) => once.headers["Idempotency-Key"]);

const finish = (action) =>
  act(
    () =>
      new Promise((resolve) =>
        action.run({}, { onSuccess: resolve, onError: () => (resolve(), true) }),
      ),
  );

test("a failed write is not replayed, keeps its key when tried again, and a success renews it", async () => {
  const send = jest.fn().mockRejectedValueOnce(unreachable()).mockResolvedValue({});
  const { result } = renderHook(() => useAction(send), { wrapper });
  await finish(result.current);
  expect(send).toHaveBeenCalledTimes(1);
  await finish(result.current);
  await finish(result.current);

  const [failed, retried, next] = keysSent(send);
  expect(retried).toBe(failed);
  expect(next).not.toBe(failed);
});

test("a double tap sends once", async () => {
  const send = jest.fn().mockResolvedValue({});
  const onSuccess = jest.fn();
  const { result } = renderHook(() => useAction(send, { onSuccess }), { wrapper });
  act(() => {
    result.current.run({});
    result.current.run({});
  });
  await waitFor(() => expect(onSuccess).toHaveBeenCalled());
  expect(send).toHaveBeenCalledTimes(1);
});
