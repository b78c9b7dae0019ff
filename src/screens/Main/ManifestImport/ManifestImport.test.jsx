import { screen, waitFor } from "@testing-library/react-native";
import { addDays } from "@core/days";
import { pickFile } from "@device/filePicker";
import ROUTES from "@navigation/routeNames";
import { renderApp, startServer, tapOn } from "../../../testing/renderApp";

jest.mock("@device/filePicker");

test("namesakes who share a row are both imported once the user says that they are two", async () => {
  const gold = await (await startServer()).as("gold");
  const [{ id: packageId }] = (await gold.get("/packages")).items;
  const startDate = addDays(new Date().toISOString().slice(0, 10), 60);
  const { id } = await gold.post("/bookings", { packageId, pax: 20, startDate, leadName: "Le" });
  const part = new Blob(["Room,Guest 1,Guest 2,Nationality\nTwin,Le Van An,Le Van An,VN"]);
  pickFile.mockResolvedValue({ name: "list.csv", size: part.size, part, discard: async () => {} });

  await renderApp(gold, ROUTES.ManifestImport, { bookingId: id });
  await tapOn(/file/i);
  await tapOn("Someone else", "radio");
  await screen.findByText("2 to add");
  expect(screen.getAllByText("Le Van An")).toHaveLength(2);
  await tapOn("Import");
  await waitFor(async () => expect((await gold.get(`/bookings/${id}`)).travellerCount).toBe(2));
});
