import { screen, waitFor } from "@testing-library/react-native";
import ROUTES from "@navigation/routeNames";
import { enter, renderApp, startServer, tapOn } from "../../../testing/renderApp";

let server;
let ops;
beforeAll(async () => {
  server = await startServer();
  ops = await server.as("ops");
});

test("an access request appears by itself, and can be rejected", async () => {
  await renderApp(ops, ROUTES.AccessRequests);
  await screen.findByText("Nobody is waiting");
  const details = {
    company: "Spam Ltd",
    country: "UK",
    contactName: "Al",
    email: "al@spam.example",
  };
  await server.anonymous.post("/access-requests", details);

  await tapOn("Reject Spam Ltd");
  await tapOn("Reject request");
  await screen.findByText("Nobody is waiting");
  expect((await ops.get("/access-requests?status=rejected")).items).toMatchObject([details]);
});

test("the company's other names are typed one on each line", async () => {
  await renderApp(ops, ROUTES.CompanyForm);
  await enter("Other names", " Blue Heron \r\n\nBHJ, Ltd\n");
  await tapOn("Save");
  await waitFor(async () =>
    expect((await ops.get("/me")).operator.otherNames).toEqual(["Blue Heron", "BHJ, Ltd"]),
  );
});

test("going back from a changed form asks first", async () => {
  await renderApp(ops, ROUTES.CompanyForm);
  await enter("Phone", "123");
  await tapOn("Back");
  await tapOn("Keep editing");
  expect(screen.getByDisplayValue("123")).toBeOnTheScreen();

  await tapOn("Back");
  await tapOn("Discard");
  await waitFor(() => expect(screen.queryByDisplayValue("123")).toBeNull());
  expect((await ops.get("/me")).operator.phone).not.toBe("123");
});

test("a new partner whose admin already has an account is refused at that field", async () => {
  await renderApp(ops, ROUTES.PartnerForm);
  await enter("Company", "Twice Tours");
  await enter("Country", "Ireland");
  await enter("Name", "Imogen");
  await enter("Email", "gold@partner.example");
  await tapOn("Add and invite");
  expect(await screen.findByText("This email address already has an account.")).toBeVisible();
  expect(screen.getByDisplayValue("Twice Tours")).toBeOnTheScreen();
  expect((await ops.get("/partners?search=twice")).items).toEqual([]);
});

test("deactivating a manager says that their partners move, and moves them", async () => {
  await renderApp(ops, ROUTES.StaffList);
  await tapOn(/Quang Phạm/);
  await screen.findByText(/their partners move to you/);
  await tapOn("Deactivate");
  await screen.findByText("Deactivated");
  expect((await ops.get("/partners?search=maple")).items).toHaveLength(1);
});
