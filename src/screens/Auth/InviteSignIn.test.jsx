import { screen } from "@testing-library/react-native";
import { readToken } from "@device/tokenVault";
import { enter, renderApp, startServer, tapOn } from "../../testing/renderApp";

let server;
beforeAll(async () => (server = await startServer()));

const tabNames = () => screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel);

test("an uninvited email is refused, and can request access", async () => {
  await renderApp();
  await enter("Email", "Stranger@Agency.example ");
  await tapOn("Sign in");
  expect(await screen.findByText("This email has not been invited")).toBeVisible();
  expect(await readToken()).toBeNull();

  await tapOn("Request access", "link");
  await tapOn("Send request");
  expect(await screen.findByText("Enter the company's name.")).toBeVisible();
  await enter("Company", "Đông Dương Tours");
  await enter("Country", "Singapore");
  await enter("Contact name", "Wei Ling");
  await tapOn("Send request");
  await screen.findByText("Request sent");

  const { items } = await (await server.as("ops")).get("/access-requests");
  expect(items).toContainEqual(
    expect.objectContaining({ company: "Đông Dương Tours", email: "stranger@agency.example" }),
  );
});

test("a partner gets the partner's five tabs", async () => {
  await renderApp();
  await enter("Email", "none@partner.example");
  await tapOn("Sign in");
  await screen.findByRole("tab", { name: "Home", selected: true });
  expect(tabNames()).toEqual(["Home", "Requests", "Ask AI", "Bookings", "Me"]);
});

test("a demo account signs in with one tap, and ops land on the queue", async () => {
  await renderApp();
  await tapOn(/Linh Trần/);
  expect(await screen.findByRole("tab", { name: "Queue", selected: true })).toBeVisible();
  expect(screen.queryByRole("tab", { name: "Home" })).toBeNull();
});
