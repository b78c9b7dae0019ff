import { screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@api/queryCache";
import { askAlertPermission } from "@device/localAlerts";
import { wipeSavedFiles } from "@device/savedFiles";
import { sessionStore } from "@device/sessionStore";
import { readToken } from "@device/tokenVault";
import ROUTES from "@navigation/routeNames";
import { enter, renderApp, startServer, stopServer, tapOn } from "../../../testing/renderApp";

let server;
beforeAll(async () => (server = await startServer()));

test("a member sees the tier and figures, but not the admin's rows", async () => {
  await renderApp(await server.as("member"), ROUTES.Me);
  expect(await screen.findByText("6% off every package")).toBeVisible();
  expect(await screen.findByText("$0.00")).toBeVisible();
  expect(screen.queryByText("Colleagues")).toBeNull();
  expect(screen.queryByText("Logo and markup")).toBeNull();
});

test("an admin invites a colleague, and a taken address is explained beside its field", async () => {
  await renderApp(await server.as("gold"), ROUTES.Colleagues);
  await tapOn("Invite a colleague");
  await enter("Name", "Zoë O'Neill");
  await enter("Email", "member@partner.example");
  await tapOn("Send invitation");
  expect(await screen.findByText("This email address already has an account.")).toBeVisible();

  await enter("Email", "zoe@partner.example");
  await tapOn("Send invitation");
  expect(await screen.findByText("zoe@partner.example")).toBeOnTheScreen();
  const session = await server.anonymous.post("/auth/login", { email: "zoe@partner.example" });
  expect(session.role).toBe("member");
});

test("a notification choice is saved, and a partner is not prompted from settings", async () => {
  const silver = await server.as("silver");
  await renderApp(silver, ROUTES.AlertChoices);
  await screen.findByText("Your phone will ask for permission after your first request.");
  await tapOn("Messages", "switch");
  await waitFor(async () => expect((await silver.get("/me")).user.alerts.chat).toBe(false));
  expect(screen.getByRole("switch", { name: "Messages" })).not.toBeChecked();
  expect(askAlertPermission).not.toHaveBeenCalled();
});

test("ops turn notifications on themselves", async () => {
  await renderApp(await server.as("ops"), ROUTES.AlertChoices);
  await tapOn("Turn on notifications");
  expect(askAlertPermission).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Notifications are off on this phone")).toBeNull();
});

test("a session that the server ends wipes the token, cache, drafts and files", async () => {
  const gold = await server.as("gold");
  await renderApp(gold, ROUTES.Me);
  await sessionStore.setItem("draft:test", '"Half a message"');
  wipeSavedFiles.mockClear();
  await gold.post("/auth/logout", {});

  await screen.findByText(/^You have been signed out/);
  expect(await readToken()).toBeNull();
  expect(await sessionStore.getItem("draft:test")).toBeNull();
  expect(wipeSavedFiles).toHaveBeenCalled();
  const cached = queryClient.getQueriesData({}).filter(([, data]) => data !== undefined);
  expect(cached.filter(([[root]]) => root !== "welcome")).toEqual([]);
});

test("signing out ends the session on the server", async () => {
  const gold = await server.as("gold");
  await renderApp(gold, ROUTES.Me);
  await tapOn("Sign out");
  await tapOn("Sign out");
  await screen.findByLabelText("Email");
  expect((await gold.send("GET", "/me")).status).toBe(401);
  expect(screen.queryByText(/^You have been signed out/)).toBeNull();
});

test("going offline keeps the user in, and they can still sign out", async () => {
  await renderApp(await server.as("gold"), ROUTES.Me);
  await screen.findByText("$0.00");
  await stopServer();
  expect(await screen.findByText("Offline")).toBeVisible();
  expect(screen.getByText("$0.00")).toBeVisible();

  await tapOn("Sign out");
  await tapOn("Sign out");
  expect(await screen.findByRole("button", { name: "Sign in" })).toBeDisabled();
  expect(await readToken()).toBeNull();
});
