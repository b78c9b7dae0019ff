import { screen, waitFor } from "@testing-library/react-native";
import { copyText } from "@device/clipboard";
import { askAlertPermission, readAlertPermission } from "@device/localAlerts";
import ROUTES from "@navigation/routeNames";
import { enter, renderApp, startServer, tapOn } from "../../../testing/renderApp";

let server;
beforeAll(async () => (server = await startServer()));

async function openForm(params) {
  const partner = await server.as("none");
  await renderApp(partner, ROUTES.RequestForm, params);
  return partner;
}

async function extract(email) {
  await enter("Client's email", email);
  await tapOn("Extract");
}

const travellers = () => screen.getByLabelText("Travellers");

test("Extract keeps what the user typed and offers the email's value instead", async () => {
  await openForm();
  await enter("Travellers", "50");
  await extract("24 guests to Hue, 4 star");
  await screen.findByText("The email says: “24 guests”");
  expect(travellers()).toHaveDisplayValue("50");

  await tapOn("Use the email's travellers");
  expect(travellers()).toHaveDisplayValue("24");

  await extract("31 guests to Sapa");
  await screen.findByText("“31 guests”");
  expect(screen.queryByRole("button", { name: "Remove Hue" })).toBeNull();
});

test("an email with no trip leaves an editable form, a note and questions to copy", async () => {
  await openForm({ text: "Thanks, have a good weekend!" });
  await screen.findByText("No trip details were found");
  await enter("Travellers", "12");
  await tapOn("Copy questions");
  expect(copyText).toHaveBeenCalledWith(
    expect.stringMatching(/^1\. On which date would the group arrive/),
  );
});

test("a prefilled request is sent with its notes' wishes, and only then are alerts asked for", async () => {
  readAlertPermission.mockResolvedValue("undecided");
  const daysAhead = (days) => new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);
  const brief = { pax: 20, startDate: daysAhead(90), endDate: daysAhead(93), hotelTier: 4 };
  const partner = await openForm({ prefill: { ...brief, destinations: ["Hue"], title: "Again" } });
  await enter("Notes", "A gala dinner, please");
  expect(askAlertPermission).not.toHaveBeenCalled();

  await tapOn("Submit request");
  await waitFor(() => expect(askAlertPermission).toHaveBeenCalledTimes(1));
  const [{ id }] = (await partner.get("/rfqs")).items;
  const expected = { ...brief, title: "Again", wishes: { events: [{ kind: "gala" }] } };
  // The pipeline reads the notes a moment after the request is stored.
  await waitFor(async () => expect(await partner.get(`/rfqs/${id}`)).toMatchObject(expected), {
    timeout: 20_000,
  });
});
