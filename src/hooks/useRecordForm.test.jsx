import { screen, waitFor } from "@testing-library/react-native";
import http from "@api/http";
import ROUTES from "@navigation/routeNames";
import { enter, renderApp, startServer, tapOn } from "../testing/renderApp";

let server;
let ops;
let colleague;
beforeAll(async () => {
  server = await startServer();
  [ops, colleague] = [await server.as("ops"), await server.as("ops2")];
});

const company = async () => (await ops.get("/me")).operator;
const formClosed = () =>
  waitFor(() => expect(screen.queryByRole("button", { name: "Save" })).not.toBeOnTheScreen());

/** Saves and gives what was sent, which is all that can be overwritten when news is late. */
async function save() {
  const patch = jest.spyOn(http, "patch");
  await tapOn("Save");
  await formClosed();
  const [[, sent]] = patch.mock.calls;
  patch.mockRestore();
  return sent;
}

test("saving the company's phone keeps the terms that a colleague saved meanwhile", async () => {
  await renderApp(ops, ROUTES.CompanyForm);
  await enter("Phone", "+84 1");
  await colleague.patch("/operator", { terms: "Their terms" });
  await screen.findByDisplayValue("Their terms");
  expect(await save()).toEqual({ phone: "+84 1" });
  expect(await company()).toMatchObject({ phone: "+84 1", terms: "Their terms" });
});

test("a field that both have changed is replaced only after a warning", async () => {
  await renderApp(ops, ROUTES.CompanyForm);
  await enter("Terms", "My terms");
  await colleague.patch("/operator", { terms: "Their newer terms", phone: "+84 2" });
  await screen.findByDisplayValue("+84 2");
  await enter("Phone", "+84 3");
  await tapOn("Save");
  expect(await screen.findAllByText(/A colleague has changed this too/)).toHaveLength(1);
  expect((await company()).terms).toBe("Their newer terms");

  await save();
  expect(await company()).toMatchObject({ phone: "+84 3", terms: "My terms" });
});

test("saving a partner's country keeps a tier that was changed meanwhile", async () => {
  const { partnerId } = server.users.silver;
  await renderApp(ops, ROUTES.PartnerForm, { partnerId });
  await enter("Country", "Chile");
  await ops.patch(`/partners/${partnerId}`, { tier: "gold" });
  expect(await save()).toEqual({ country: "Chile" });
  expect(await ops.get(`/partners/${partnerId}`)).toMatchObject({ country: "Chile", tier: "gold" });
});
