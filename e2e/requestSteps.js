import { formatDay } from "../core/days.js";

/** From the Requests tab: pastes a client's email for a trip two months away, and extracts it. */
export async function extractEmail(page, server) {
  const [from, to] = await Promise.all([60, 66].map(server.dayFromNow));
  const dates = [from, to].map((day) => formatDay(day, "D MMMM YYYY")).join(" to ");
  await page.openTab("Requests");
  await page.tapOn("New request");
  await page.enter(
    "Client's email",
    `Hello,\n\nPlease quote for 24 guests, ${dates}, Hanoi and Hoi An, 4-star.\n\nThanks, Ada`,
  );
  await page.tapOn("Extract");
  await page.see("Check the details below, then submit.");
}

export const seeStage = (page, name) =>
  page.find("listitem", new RegExp(`^${name}, current stage`)).waitFor();

/** Opens the newest request in the Requests tab. */
export async function openRequest(page, { title }) {
  await page.openTab("Requests");
  await page
    .find("button", new RegExp(`^${title}`))
    .first()
    .click();
}
