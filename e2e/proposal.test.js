import assert from "node:assert/strict";
import { test } from "node:test";
import { exact, formatAmount, subtractAmount, sumAmounts, toAmount } from "../core/money.js";
import { foldText } from "../core/text.js";
import { editedRequest, groupLine } from "../server/testing/editedRequest.js";
import { readyRequest } from "../server/testing/requestSteps.js";
import { TINY_PNG } from "../server/testing/sampleFiles.js";
import { assertAccessible, screenshot, startApp } from "./harness.js";
import { exportAndPrint } from "./printedPdf.js";
import { extractEmail, openRequest, seeStage } from "./requestSteps.js";

const OPERATOR = /blue\W*heron|operator\.example|5550/;

const times = (amount, factor) => toAmount(exact(amount).times(factor));
const squeeze = (text) => text.replace(/\s/g, "");

/** Stands in for the system's notifications: it grants permission when asked, and keeps a tray. */
const keepTray = (page) =>
  page.addInitScript(() => {
    window.tray = [];
    window.Notification = class {
      static permission = "default";
      static requestPermission = async () => (this.permission = "granted");
      constructor(title, { body }) {
        window.tray.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  });

async function openExport(app, request) {
  const page = await app.signIn("gold");
  await openRequest(page, request);
  await page.tapOn("Preview, set markup");
  return page;
}

test("acceptance check 4: SLA by tier", async (t) => {
  const app = await startApp(t, { time: "2027-06-09T09:00:00.000Z" });
  const page = await app.signIn("gold", { timezoneId: "Europe/London" });
  await extractEmail(page, app.server);
  await page.tapOn("Submit request");

  await page.find("listitem", "Intake, done, Today 10:00").waitFor();
  await page.see("Proposal due");
  await page.see("Tomorrow 10:00");
  await page.see(/^(24 h|23 h \d+ min) left$/);
  await assertAccessible(page);

  await page.tapOn("Back");
  await page.see("Due tomorrow 10:00");
  await assertAccessible(page);
});

test("acceptance check 5: pipeline", async (t) => {
  const app = await startApp(t);
  const partner = await app.signIn("gold", { prepare: keepTray });
  const ops = await app.signIn("ops");
  await extractEmail(partner, app.server);
  await partner.tapOn("Submit request");
  await seeStage(partner, "Human review");
  await partner.see("With Linh Trần, your account manager");
  await screenshot(partner, "request-in-review");

  await ops.tapOn(/Larkfield Group Travel/);
  await ops.tapOn(/^Approve/);
  await seeStage(partner, "Ready");
  await partner.button("Accept").waitFor();
  await partner.seeNo("Proposal due");
  await assertAccessible(partner);

  const [request] = (await (await app.server.as("gold")).get("/rfqs")).items;
  await partner.waitForFunction(() => window.tray.length > 0);
  assert.deepEqual(
    await partner.evaluate(() => window.tray.map(({ title, body }) => [title, body])),
    [["Your proposal is ready", request.title]],
  );
  await partner.evaluate(() => window.tray[0].onclick());
  await partner.button(/^The request and its history/).waitFor();
  await partner.button("Accept").waitFor();
  await assertAccessible(partner);

  await partner.tapOn(/^The request and its history/);
  await partner.tapOn(/^Conversation/);
  await partner.button(/^Send/).waitFor();
});

test("acceptance check 7: no discount on proposals", async (t) => {
  const app = await startApp(t);
  const silver = await app.server.as("silver");
  const request = await readyRequest(app.server, silver);
  const page = await app.signIn("silver");
  await openRequest(page, request);

  await page.tapOn("Accept");
  await page.see(formatAmount(times(request.totalNet, "0.3")));
  await page.enter("Lead name", "Béatrice Nguyễn");
  await assertAccessible(page);
  await page.tapOn("Accept and book");
  await page.find("tab", /^Manifest/).waitFor();
  await page.see(/Béatrice Nguyễn/);

  const { items } = await silver.get("/bookings");
  assert.equal(items.length, 1);
  const booking = await silver.get(`/bookings/${items[0].id}`);
  assert.deepEqual(
    [booking.source, booking.discountPct, booking.grossPrice, booking.netPrice],
    ["proposal", 0, request.totalNet, request.totalNet],
  );
});

test("acceptance check 12: white-label export", async (t) => {
  const app = await startApp(t);
  const gold = await app.server.as("gold");
  const request = await editedRequest(app.server, gold, [
    groupLine("BLUE héron Journeys welcome gift", "987.00", "731.19"),
    { type: "editProgram", title: "Blue Heron's R&D <VIP> tour of Đà Nẵng" },
  ]);
  const proposal = await gold.get(`/rfqs/${request.id}/proposal`);
  const total = times(proposal.totalNet, "1.15");
  const profit = formatAmount(subtractAmount(total, proposal.totalNet));

  const page = await openExport(app, request);
  await page.tapOn(/^Add your logo/);
  const chooser = page.waitForEvent("filechooser");
  await page.tapOn("Add your logo");
  await (await chooser).setFiles({ name: "logo.png", mimeType: "image/png", buffer: TINY_PNG });
  await page.button("Replace logo").waitFor();
  await page.enter("Default markup", 20);
  await assertAccessible(page);
  await page.tapOn("Save");
  await page.see(formatAmount(times(proposal.totalNet, "1.2")));

  await page.enter("Markup", 15);
  await page.see(profit);
  await page.see(/^“BLUE héron Journeys” now reads “Larkfield Group Travel”/);
  await assertAccessible(page);
  const pdf = await exportAndPrint(page, "white-label");
  const text = pdf.pages.join(" ");

  assert.doesNotMatch(foldText([text, pdf.metadata, pdf.fileName].join(" ")), OPERATOR);
  assert.doesNotMatch(text, /costing|net price|total net|markup|15 ?%|deposit/i);
  for (const hidden of [formatAmount(proposal.totalNet), "$987.00", "731.19", profit]) {
    assert.ok(!text.includes(hidden), hidden);
  }
  assert.ok(text.includes(`Total for the group ${formatAmount(total)}`));
  assert.match(text, /Larkfield Group Travel welcome gift 1 group \$1,135\.05/);
  const [breakdown] = /(?<=Price breakdown).*(?=Total for the group)/.exec(text);
  const printed = breakdown.match(/(?<=\$)[\d,.]+/g).map((amount) => amount.replaceAll(",", ""));
  assert.equal(sumAmounts(printed), times(total, 2), "The lines and the subtotals each add up");
  assert.match(pdf.pages[0], /R&D <VIP> tour of Đà Nẵng/);
  assert.match(pdf.metadata, /Title: +Larkfield Group Travel's R&D <VIP> tour of Đà Nẵng\n/);
  assert.match(pdf.metadata, /Page size:.*\(A4\)/);
  assert.equal(pdf.pictures, 1);
  assert.deepEqual(pdf.fetched, []);

  await page.tapOn("White-label", "switch");
  const own = (await exportAndPrint(page, "own-copy")).pages.join(" ");
  assert.match(own, /^Blue Heron Journeys.*Costing sheet.*30% deposit/);
  assert.ok(own.includes(`Total for the group ${formatAmount(proposal.totalNet)}`));
  assert.ok(!own.includes("731.19"));
});

test("each day of a 30-day program prints whole, on one page", async (t) => {
  const app = await startApp(t);
  const gold = await app.server.as("gold");
  const request = await readyRequest(app.server, gold, {
    endDate: await app.server.dayFromNow(89),
    destinations: ["Hanoi", "Sapa", "Ha Long Bay", "Hue", "Hoi An", "Da Lat", "Ho Chi Minh City"],
  });
  const { days } = await gold.get(`/rfqs/${request.id}/proposal`);
  const page = await app.signIn("gold");
  await openRequest(page, request);
  const { pages } = await exportAndPrint(page, "thirty-days");

  assert.equal(days.length, 30);
  for (const { day, heading, items, hotel } of days) {
    const sheet = pages.find((text) => new RegExp(`Day ${day} \\w{3} \\d`).test(text));
    for (const words of [heading, ...items, hotel ?? ""]) {
      assert.ok(squeeze(sheet).includes(squeeze(words)), `Day ${day}: ${words}`);
    }
  }
});

test("a package is shared with a client through the same export", async (t) => {
  const app = await startApp(t);
  const page = await app.signIn("platinum");
  await page.tapOn("See all packages");
  await page.see("Packages");
  await page.tapOn(/^Hanoi and Ha Long Bay/);
  await page.enter("Travellers", 20);
  await page.tapOn(/^Share with my client/);
  await page.tapOn("25%", "radio");
  await page.see("$2,250.00");
  const text = (await exportAndPrint(page, "package")).pages.join(" ");

  assert.match(text, /^Southern Arc Incentives.*Total for the group \$11,250\.00.* \$562\.50/);
  assert.doesNotMatch(foldText(text), OPERATOR);
  assert.doesNotMatch(text, /9,000|10,000|discount|about \$/i);
});
