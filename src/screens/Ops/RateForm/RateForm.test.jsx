import { screen } from "@testing-library/react-native";
import ROUTES from "@navigation/routeNames";
import { enter, renderApp, startServer, tapOn } from "../../../testing/renderApp";

test("a row that a colleague has changed is not overwritten", async () => {
  const server = await startServer();
  const [ops, colleague] = [await server.as("ops"), await server.as("ops2")];
  const [{ id, version, values }] = (await ops.get("/rates?table=hotels&limit=1")).items;
  await renderApp(ops, ROUTES.RateForm, { table: "hotels", rowId: id });
  await enter("Name", "My name for it");
  await colleague.put(`/rates/${id}`, { version, values: { ...values, rate: "77.00" } });

  await tapOn("Save");
  await screen.findByText(/Someone has changed this row/);
  expect((await ops.get(`/rates/${id}`)).values).toEqual({ ...values, rate: "77.00" });
  await tapOn("Load their version");
  expect(await screen.findByDisplayValue("77.00")).toBeOnTheScreen();
});
