import { screen } from "@testing-library/react-native";
import ROUTES from "@navigation/routeNames";
import { enter, renderApp, startServer, stopServer, tapOn } from "../../../testing/renderApp";

let server;
beforeEach(async () => (server = await startServer()));

async function openAs(account) {
  const partner = await server.as(account);
  const { items } = await partner.get("/packages");
  await renderApp(partner, ROUTES.PackageView, { packageId: items[0].id });
  await screen.findByText("A night on Ha Long Bay");
}

// No waiting: each figure must be there in the render that follows the change.
const expectFigures = (...figures) =>
  figures.forEach((figure) => expect(screen.getAllByText(figure)[0]).toBeVisible());

test("pax reprices everything at once, with the server out of reach", async () => {
  await openAs("gold");
  await stopServer();

  await enter("Travellers", 24);
  await tapOn("Increase Travellers");
  expectFigures("$12,500.00", "−$750.00", "$11,750.00", "$3,525.00");
  expectFigures("$540.50", "$1,762.50", "$13,512.50 for the whole group");
  expect(screen.getByRole("button", { name: "Book" })).toBeDisabled();
});

test("a group outside the limits gets a message and no total", async () => {
  await openAs("none");
  expectFigures("Tier discount 0%", "$10,000.00");

  await enter("Travellers", 9);
  expect(screen.getByText("A group needs at least 10 travellers.")).toBeVisible();
  expect(screen.queryByText("Net price")).toBeNull();
});
