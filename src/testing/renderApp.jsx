import { fork } from "node:child_process";
import { once } from "node:events";
import { onlineManager } from "@tanstack/react-query";
import { act, cleanup, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { probeServer } from "@api/reachability";
import { endSession, startSession } from "@api/session";
import { navigationRef } from "@navigation/navigationRef";
import ROUTES from "@navigation/routeNames";
import App from "../../App";
import { createClient } from "../../server/testing/client";

let child;

/**
 * Starts the real server on a fresh database, and points the app at it until the test file ends.
 * Options are those of `startTestServer`. `as("gold")` gives an API client for arranging a test.
 */
export async function startServer(options = {}) {
  child?.kill();
  child = fork(require.resolve("./serverProcess.mjs"), [JSON.stringify(options)]);
  const [{ url, users }] = await once(child, "message");
  jest.requireMock("../config/environment").serverUrl = url;
  const anonymous = createClient(url);

  const as = async (account) => {
    const { token } = await anonymous.post("/auth/login", { email: users[account].email });
    return { ...createClient(url, token), user: users[account] };
  };
  return { url, users, anonymous, as };
}

/** The whole app, signed in as the `client` if there is one, and showing `route` if given. */
export async function renderApp(client, route, params) {
  if (client) await startSession(client.token);
  render(<App />);
  await (client ? screen.findByRole("tab", { name: "Me" }) : screen.findByLabelText("Email"));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (!route) return;
  const isPushed = navigationRef.getRootState().routeNames.includes(route);
  const target = isPushed ? [route, params] : [ROUTES.Tabs, { screen: route, params }];
  await act(async () => navigationRef.navigate(...target));
}

/** Presses the last match, because an open sheet comes after the page beneath it. */
export async function tapOn(name, role = "button") {
  const matches = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(matches.at(-1)));
}

export async function enter(label, value) {
  const inputs = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(inputs.at(-1), String(value)));
}

/** Stops the server for good, so that the app finds itself offline. */
export async function stopServer() {
  child.kill("SIGKILL");
  await once(child, "exit");
  await act(probeServer);
}

afterEach(async () => {
  cleanup();
  await endSession();
  onlineManager.setOnline(true);
});

afterAll(() => child?.kill());
