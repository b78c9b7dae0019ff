import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_TIME } from "../server/testing/testServer.js";
import { assertAccessible, screenshot, startApp } from "./harness.js";

const TITLE = "Hanoi and Ha Long Bay";
const tile = (title) => new RegExp(`^${title}`);

/** A partner looking at the 500.00 package, and a way for ops to change it meanwhile. */
async function openPackage(t, account) {
  const { server, signIn } = await startApp(t, { time: TEST_TIME });
  const [ops, partner] = [await server.as("ops"), await server.as(account)];
  const path = `/packages/${(await ops.get("/packages")).items[0].id}`;
  const page = await signIn(account);
  await page.tapOn("See all packages");
  await page.see("Packages");
  await page.tapOn(tile(TITLE));
  await page.see("The journey");
  return {
    page,
    edit: async (changes) => ops.put(path, { ...(await ops.get(path)), ...changes }),
    retire: () => ops.post(`${path}/retire`, {}),
    bookings: async () => (await partner.get("/bookings")).items,
  };
}

async function fillOrder(page) {
  await page.tapOn(/^Start date/);
  await page.tapOn("20 January 2027");
  await page.enter("Lead name", "Nguyễn Thị Mai");
}

test("acceptance check 6: tier discount", async (t) => {
  const { page, bookings } = await openPackage(t, "platinum");
  const figures = ["$10,000.00", "Platinum discount 10%", "−$1,000.00", "$9,000.00", "$2,700.00"];
  await page.enter("Travellers", 20);
  for (const figure of [...figures, "$517.50", "$1,350.00"]) await page.see(figure);
  await assertAccessible(page);
  await screenshot(page, "package");

  await page.tapOn("Book");
  await fillOrder(page);
  for (const words of [...figures, "Ends Sun 24 Jan 2027", "Fri 22 Jan · Ha Long Bay"]) {
    await page.see(words);
  }
  await assertAccessible(page);
  await page.tapOn("Review and book");
  await page.button("Book for $9,000.00").dblclick();

  await page.find("tab", /^Manifest/).waitFor();
  for (const figure of ["$10,000.00", /10%/, "$9,000.00", /\$2,700\.00/]) await page.see(figure);
  const [booking, ...others] = await bookings();
  assert.deepEqual(others, []);
  assert.deepEqual(
    [booking.grossPrice, booking.discountPct, booking.netPrice, booking.depositDue, booking.status],
    ["10000.00", 10, "9000.00", "2700.00", "pending_deposit"],
  );
});

test("each bad input has its own message, and nothing typed is lost", async (t) => {
  const { page, edit, retire, bookings } = await openPackage(t, "gold");
  await page.tapOn("Book");
  await page.tapOn("Review and book");
  await page.see("Choose the start date.");
  await page.see("Enter the lead name.");
  await fillOrder(page);
  for (const [pax, message] of [
    [9, "A group needs at least 10 travellers."],
    [201, "A group can have at most 200 travellers."],
    [20.5, "Travellers must be a whole number."],
  ]) {
    await page.enter("Travellers", pax);
    await page.see(message);
  }
  await page.enter("Travellers", 12);

  await edit({ closedDates: [{ from: "2027-01-19", to: "2027-01-21" }] });
  await page.see("This package is closed 19–21 Jan 2027. Choose another start date.");
  await page.tapOn(/^Start date/);
  for (const day of [5, 6, 19, 21])
    assert.ok(await page.button(`${day} January 2027`).isDisabled());
  await page.tapOn("7 January 2027");
  await page.seeNo(/This package is closed/);

  await retire();
  await page.see(/This package has been retired/);
  assert.ok(await page.button("Review and book").isDisabled());
  assert.equal(await page.field("Lead name").inputValue(), "Nguyễn Thị Mai");
  assert.deepEqual(await bookings(), []);
});

test("a changed price is shown before anything is booked", async (t) => {
  const { page, edit, bookings } = await openPackage(t, "gold");
  await page.tapOn("Book");
  await fillOrder(page);
  await page.tapOn("Review and book");
  await page.button("Book for $9,400.00").waitFor();

  await edit({ pricePerPax: "550.00" });
  await page.tapOn("Book for $9,400.00");
  await page.see("The price has changed from $9,400.00 to $10,340.00. Nothing was booked.");
  assert.deepEqual(await bookings(), []);

  await page.tapOn("Book for $10,340.00");
  await page.find("tab", /^Manifest/).waitFor();
  assert.equal((await bookings())[0].netPrice, "10340.00");
});

test("trying again after a lost answer books once", async (t) => {
  const { page, bookings } = await openPackage(t, "gold");
  await page.tapOn("Book");
  await fillOrder(page);
  await page.tapOn("Review and book");
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route("**/bookings", loseAnswer, { times: 1 });
  await page.tapOn(/^Book for/);
  await page.see(/could not be reached/);
  await page.tapOn(/^Book for/);
  await page.find("tab", /^Manifest/).waitFor();
  assert.equal((await bookings()).length, 1);
});

test("changing pax sends no request, and prices offline a package never opened", async (t) => {
  const { page } = await openPackage(t, "silver");
  await page.waitForLoadState("networkidle");
  const sent = [];
  page.on("request", (request) => sent.push(request.url()));
  await page.tapOn("Increase Travellers");
  await page.see("$10,185.00");
  await page.enter("Travellers", 200);
  await page.see("$97,000.00");
  assert.deepEqual(sent, []);

  await page.tapOn("Back");
  await page.context().setOffline(true);
  await page.see("Offline");
  await page.tapOn(tile("Sapa rice terraces"));
  await page.enter("Travellers", 10);
  await page.see("$5,577.50");
  assert.ok(await page.button("Book").isDisabled());
});

test("the catalogue is searched, filtered and sorted", async (t) => {
  const { page } = await openPackage(t, "gold");
  await page.tapOn("Back");
  await assertAccessible(page);
  await screenshot(page, "packages");
  await page.enter("Search places and packages", "Hội An");
  await page.seeNo(TITLE);
  await page.tapOn(/^Duration/);
  await page.tapOn("Up to 4 days", "radio");
  await page.seeNo("Hoi An lanterns and imperial Hue");
  await page.tapOn(/^Sort/);
  await page.tapOn("Lowest price", "radio");
  await page
    .find("button", /net \/ pax/)
    .first()
    .filter({ hasText: "$770.80" })
    .waitFor();

  await page.tapOn(/^City/);
  await page.tapOn(/^Sapa/, "radio");
  await page.see("No package matches");
  await page.tapOn("Clear search and filters");
  await page.see(TITLE);
});

test("a package is shared at the selling price, or fills a new request", async (t) => {
  const { page } = await openPackage(t, "gold");
  await page.enter("Travellers", 33);
  await page.tapOn(/^Share with my client/);
  await page.button(/Export PDF/).waitFor();
  await page.see(/\$17,836\.50/);
  await page.tapOn("Back");

  await page.tapOn(/^Customise this package/);
  await page.see("New request");
  assert.equal(await page.field("Travellers").inputValue(), "33");
  await page.button(/Ha Long Bay/).waitFor();
  assert.ok(await page.find("radio", /^4/).isChecked());

  await page.tapOn(/^Start date/);
  await page.tapOn("Next month");
  await page.tapOn(/^10 \w+ \d{4}$/);
  await page.see(/^10–14 \w+ \d{4} · 5 days/);
});
