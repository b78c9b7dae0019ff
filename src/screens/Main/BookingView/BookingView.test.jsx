import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "@core/days";
import ROUTES from "@navigation/routeNames";
import { enter, renderApp, startServer, tapOn } from "../../../testing/renderApp";

const ADA = { fullName: "Ada Marsh", passportNo: "ZX1234567", nationality: "GB", roomType: "twin" };

let gold, ops, bookingId, path;

beforeAll(async () => {
  const server = await startServer();
  [gold, ops] = [await server.as("gold"), await server.as("ops")];
});

beforeEach(async () => {
  const { items } = await gold.get("/packages");
  const packageId = items.find(({ pricePerPax }) => pricePerPax === "500.00").id;
  const startDate = addDays(new Date().toISOString().slice(0, 10), 30);
  bookingId = (await gold.post("/bookings", { packageId, pax: 10, startDate, leadName: "Marsh" }))
    .id;
  path = `/bookings/${bookingId}`;
});

test("a partner is asked before cancelling, and is offered none of ops' actions", async () => {
  await renderApp(gold, ROUTES.BookingView, { bookingId });
  await screen.findByText("$0.00 of $1,410.00");
  expect(screen.queryByRole("button", { name: /Record|Change pax/ })).toBeNull();
  await tapOn("Cancel booking");
  expect((await gold.get(path)).status).toBe("pending_deposit");
  await tapOn("Yes, cancel it");
  expect(await screen.findByText("Cancelled")).toBeVisible();
});

test("ops see a new group size priced before they save it", async () => {
  await renderApp(ops, ROUTES.BookingView, { bookingId });
  await tapOn("Change pax");
  await enter("Travellers", "12");
  await screen.findByText("$5,640.00");
  expect((await ops.get(path)).pax).toBe(10);
  await tapOn("Save");
  expect(await screen.findByText("$0.00 of $1,692.00")).toBeVisible();
});

test("reversing the deposit takes the booking back to pending", async () => {
  await ops.post(`${path}/deposits`, { amount: "1410.00" });
  await renderApp(ops, ROUTES.BookingView, { bookingId });
  await tapOn("Reverse $1,410.00");
  await tapOn("Reverse payment");
  expect(await screen.findByText("Pending deposit")).toBeVisible();
  expect(screen.getByText("−$1,410.00")).toBeVisible();
});

test("an edit that crosses a colleague's keeps both, and the hidden passport number", async () => {
  const { id } = await gold.post(`${path}/manifest`, ADA);
  const own = `${path}/manifest/${id}`;
  await renderApp(gold, ROUTES.TravellerForm, { bookingId, travellerId: id });
  await enter("Full name", "Ada Marsh-Lee");
  await ops.patch(own, { version: 1, roomType: "single" });
  await tapOn("Save");
  await screen.findByText(/Someone else has changed this traveller/);
  await waitFor(() => expect(screen.getAllByText("Single")).toHaveLength(2));
  await tapOn("Save");

  await waitFor(async () =>
    expect((await gold.get(`${path}/manifest`)).items).toMatchObject([
      { fullName: "Ada Marsh-Lee", roomType: "single" },
    ]),
  );
  expect((await gold.post(`${own}/passport`, {})).passportNo).toBe(ADA.passportNo);
});

test("removing a traveller returns to the manifest", async () => {
  const { id } = await gold.post(`${path}/manifest`, ADA);
  await renderApp(gold, ROUTES.TravellerForm, { bookingId, travellerId: id });
  await tapOn("Remove from manifest");
  await tapOn("Remove");
  expect(await screen.findByText("0 of 10 travellers")).toBeVisible();
});
