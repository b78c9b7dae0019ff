import { sampleBooking } from "../server/testing/bookingSteps.js";
import { startApp } from "./harness.js";

export async function startWithTour(t, overrides) {
  const app = await startApp(t);
  const [gold, ops] = [await app.server.as("gold"), await app.server.as("ops")];
  const { id, threadId } = await sampleBooking(app.server, gold, overrides);
  return { app, gold, ops, threadId, path: `/bookings/${id}` };
}

export async function openTour(page, pane) {
  await page.openTab("Bookings");
  await page.tapOn(/Ada Brightwell/);
  await page.tapOn(pane, "tab");
  return page;
}
