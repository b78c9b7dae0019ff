import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import useAction from "@hooks/useAction";
import { announceFailure } from "@utils/announce";
import http from "./http";
import { queryClient } from "./queryCache";
import { endSession, startSession } from "./session";

jest.mock("@utils/announce");

const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

afterEach(() => endSession());

test("an answer that arrives after sign-out never reaches the next user", async () => {
  let answer;
  const adapter = (config) =>
    new Promise((resolve) => (answer = () => resolve({ config, status: 200, data: "Logo" })));
  const onSuccess = jest.fn();
  const send = () => http.post("/brand/logo", {}, { adapter });
  await startSession("first");
  const { result } = renderHook(() => useAction(send, { onSuccess }), { wrapper });
  act(() => result.current.run());
  await waitFor(() => expect(result.current.busy && answer).toBeTruthy());

  await endSession();
  await startSession("second");
  answer();
  await waitFor(() => expect(result.current.busy).toBe(false));
  expect(onSuccess).not.toHaveBeenCalled();
  expect(announceFailure).not.toHaveBeenCalled();
});
