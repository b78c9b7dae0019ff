import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "@core/days";
import { formatAmount } from "@core/money";
import { sellingPrice } from "@core/prices";
import { exportPdf } from "@device/pdfExport";
import ROUTES from "@navigation/routeNames";
import { editedRequest } from "../../../../server/testing/editedRequest";
import {
  flaggedRequest,
  readyRequest,
  requestInReview,
} from "../../../../server/testing/requestSteps";
import { enter, renderApp, startServer, stopServer, tapOn } from "../../../testing/renderApp";

// The steps above import it for in-process servers, and Jest cannot load it.
jest.mock("../../../../server/requests/drafter.js", () => ({}));

let server, gold, ops;

beforeAll(async () => {
  const started = await startServer();
  server = {
    ...started,
    dayFromNow: (days) => addDays(new Date().toISOString().slice(0, 10), days),
  };
});

beforeEach(async () => {
  [gold, ops] = [await server.as("gold"), await server.as("ops")];
});

async function openProposal() {
  const request = await readyRequest(server, gold);
  await renderApp(gold, ROUTES.ProposalView, { rfqId: request.id });
  return request;
}

test("taking another hotel tier asks for it, and the next version says what changed", async () => {
  const { id } = await openProposal();
  await tapOn(/^Other sizes and hotels/);
  await tapOn(/^5-star hotels/);
  await screen.findByDisplayValue("Please quote this program with 5-star hotels.");
  await tapOn("Send");
  await screen.findByText("Revised proposal due");
  expect((await ops.get(`/rfqs/${id}/proposal`)).hotelTier).toBe(5);
  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();

  await ops.post(`/rfqs/${id}/approve`, { version: 2, overrideReason: "Checked by phone" });
  await screen.findByText("What changed since version 1");
  await tapOn("Version 1", "radio");
  expect(await screen.findByText(/Version 2 has replaced this/)).toBeVisible();
  expect(screen.queryByRole("button", { name: "Accept" })).toBeNull();
});

test("a message alone keeps the days that ops wrote", async () => {
  const written = { type: "editDay", day: 2, heading: "A day written by ops" };
  const wishes = { pace: "relaxed", diets: [{ kind: "vegetarian", count: 2 }] };
  const { id } = await editedRequest(server, gold, [written], { wishes });
  await renderApp(gold, ROUTES.ChangeRequest, { rfqId: id });
  await tapOn("Send");
  await screen.findByText("Enter a message.");
  await enter("What should change?", "Can dinner be earlier?");
  await tapOn("Send");
  await screen.findByText("Revised proposal due");

  const { days, changes } = await ops.get(`/rfqs/${id}/proposal`);
  expect(days[1].heading).toBe(written.heading);
  expect(changes).toMatchObject({ asked: "Can dinner be earlier?", summary: [], lines: [] });
});

test("the list is searched without accents, filtered, and changes live", async () => {
  const { id } = await requestInReview(server, gold, { title: "Chœur de Sète" });
  await readyRequest(server, gold, { title: "Rotary club" });
  await renderApp(gold, ROUTES.RequestList);
  await enter("Name, place or reference", "sete");
  await tapOn("Ready", "tab");
  await screen.findByText("No requests here");

  await ops.post(`/rfqs/${id}/approve`, { version: 1 });
  expect(await screen.findByRole("button", { name: /Chœur de Sète/ })).toBeVisible();
  expect(screen.queryByRole("button", { name: /Rotary club/ })).toBeNull();
});

test("accepting without a lead name books in the user's own", async () => {
  const { id } = await openProposal();
  await tapOn("Accept");
  await tapOn("Accept and book");
  const accepted = await waitFor(async () => {
    const request = await gold.get(`/rfqs/${id}`);
    expect(request.stage).toBe("accepted");
    return request;
  });
  expect((await gold.get(`/bookings/${accepted.bookingId}`)).leadName).toBe(gold.user.name);
});

test("the export follows the markup and the toggle, and a bad markup holds it back", async () => {
  const { totalNet } = await openProposal();
  const lastExport = () => exportPdf.mock.lastCall[0].html;
  await tapOn("Preview, set markup");

  await enter("Markup", "250");
  await screen.findByText("The markup can be at most 200%.");
  expect(screen.getByRole("button", { name: "Export PDF" })).toBeDisabled();

  await enter("Markup", "12,5");
  await tapOn("Export PDF");
  expect(lastExport()).toContain(formatAmount(sellingPrice(totalNet, 12.5)));
  expect(lastExport()).not.toMatch(/Blue Heron|Costing sheet/);

  await tapOn("White-label", "switch");
  await tapOn("Export PDF");
  expect(lastExport()).toContain(formatAmount(totalNet));
  expect(lastExport()).toMatch(/Blue Heron Journeys[^]*Costing sheet/);
});

test("the proposal exports either copy by itself, at the default markup", async () => {
  const { totalNet } = await openProposal();
  const seeExport = (words) =>
    waitFor(() => expect(exportPdf.mock.lastCall[0].html).toMatch(words));
  await tapOn("Export PDF");
  await seeExport(formatAmount(sellingPrice(totalNet, 15)));
  expect(exportPdf.mock.lastCall[0].html).not.toMatch(/Blue Heron|Costing sheet/);

  await tapOn("White-label", "switch");
  await tapOn("Export PDF");
  await seeExport(/Blue Heron Journeys[^]*Costing sheet/);
});

test("a copy whose text names an amount is shown before it can be exported", async () => {
  const { id } = await editedRequest(server, gold, [
    { type: "editProgram", intro: "The boat trip costs $40 more." },
  ]);
  await renderApp(gold, ROUTES.ProposalView, { rfqId: id });
  exportPdf.mockClear();
  await tapOn("Export PDF");
  await screen.findByText("Check these amounts, which are not marked up");
  expect(exportPdf).not.toHaveBeenCalled();
});

test("changed fields need no message", async () => {
  const { id } = await readyRequest(server, gold);
  await renderApp(gold, ROUTES.ChangeRequest, { rfqId: id });
  await enter("Travellers", "30");
  await tapOn("Send");
  await screen.findByText("Revised proposal due");
  const { pax, changes } = await ops.get(`/rfqs/${id}/proposal`);
  expect(pax).toBe(30);
  expect(changes.asked).toMatch(/30\spax/);
});

test("a request is cancelled only once that is confirmed", async () => {
  const { id } = await requestInReview(server, gold);
  await renderApp(gold, ROUTES.RequestView, { rfqId: id });
  await tapOn("Cancel request");
  expect((await gold.get(`/rfqs/${id}`)).stage).toBe("review");
  await tapOn("Yes, cancel it");
  expect(await screen.findByText("Cancelled")).toBeVisible();
  expect(screen.queryByText("Proposal due")).toBeNull();
});

test("a request that could not be drafted is taking longer than usual", async () => {
  const { id } = await flaggedRequest(server, gold);
  await renderApp(gold, ROUTES.RequestView, { rfqId: id });
  expect(await screen.findByText(/Linh Trần has been told/)).toBeVisible();
  expect(screen.getAllByText("Taking longer than usual")[0]).toBeVisible();
});

test("offline, the proposal stays readable and cannot be accepted", async () => {
  const { totalNet } = await openProposal();
  await screen.findByRole("button", { name: "Accept", disabled: false });
  await stopServer();
  await screen.findByRole("button", { name: "Accept", disabled: true });
  expect(screen.getByText(formatAmount(totalNet))).toBeVisible();
});
