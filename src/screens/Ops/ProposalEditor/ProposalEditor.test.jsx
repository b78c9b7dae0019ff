import { screen, waitFor } from "@testing-library/react-native";
import { addDays, dayInZone } from "@core/days";
import { formatAmount, sumAmounts } from "@core/money";
import ROUTES from "@navigation/routeNames";
import { enter, renderApp, startServer, tapOn } from "../../../testing/renderApp";

let gold;
let ops;
beforeAll(async () => {
  const server = await startServer();
  [gold, ops] = [await server.as("gold"), await server.as("ops")];
});

async function openDraft() {
  const startDate = addDays(dayInZone(new Date(), "UTC"), 60);
  const tour = { startDate, endDate: addDays(startDate, 2), destinations: ["Hanoi"] };
  const { id } = await gold.post("/rfqs", { ...tour, pax: 20, hotelTier: 4 });
  await renderApp(ops, ROUTES.ProposalEditor, { rfqId: id });
  await screen.findByText("The plan");
  return ops.get(`/rfqs/${id}/proposal`);
}

test("an added line changes the total at once, and is what the partner gets", async () => {
  const { rfqId, totalNet } = await openDraft();
  await tapOn("Price", "tab");
  await tapOn("Add a line");
  await enter("Name", "Conical hats");
  await enter("Partner's price, each", "5");
  await tapOn("Save");
  const total = sumAmounts([totalNet, "100.00"]);
  expect(await screen.findByText(`per guest · ${formatAmount(total)} total`)).toBeVisible();

  await tapOn("Approve");
  await waitFor(async () => expect((await gold.get(`/rfqs/${rfqId}`)).totalNet).toBe(total));
});

test("a request that the partner cancels can no longer be approved or edited", async () => {
  const { rfqId } = await openDraft();
  await gold.post(`/rfqs/${rfqId}/cancel`, {});
  expect(await screen.findByText("Cancelled by Larkfield Group Travel")).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Approve/ })).toBeNull();
  await tapOn("Price", "tab");
  expect(screen.queryByRole("button", { name: "Add a line" })).toBeNull();
});
