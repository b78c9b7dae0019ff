import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import {
  formatAmount,
  multiplyAmount,
  percentOf,
  subtractAmount,
  sumAmounts,
} from "../core/money.js";
import { TEST_TIME } from "../server/testing/testServer.js";
import { startApp } from "./harness.js";
import { extractEmail, seeStage } from "./requestSteps.js";

const PACKAGE = "Hanoi and Ha Long Bay";
const NEW_RATE = "99.50";

const startingWith = (words) => new RegExp(`^${words.replace(/[^\w ]/g, ".")}`);

async function sendRequest(partner, server) {
  await extractEmail(partner, server);
  await partner.enter("Travellers", 26);
  await partner.tapOn("Submit request");
  await seeStage(partner, "Human review");
  await partner.see("Tomorrow 10:00");
}

/** Changes the first line's rate and approves. Gives the total that this should come to. */
async function reviewDraft(ops, { lines: [line], totalNet }) {
  const total = sumAmounts([
    subtractAmount(totalNet, line.total),
    multiplyAmount(NEW_RATE, line.qty),
  ]);
  await ops.tapOn(/Larkfield Group Travel/);
  await ops.tapOn(/^Price/, "tab");
  await ops.find("button", startingWith(line.label)).first().click();
  await ops.enter("Partner's price, each", NEW_RATE);
  await ops.tapOn("Save");
  await ops.see(formatAmount(total));
  await ops.tapOn(/^Approve/);
  return total;
}

async function readAndAccept(partner, { days, lines }, total) {
  await seeStage(partner, "Ready");
  await partner.see(formatAmount(total));
  await partner.see(days[1].heading);
  await partner.tapOn("Pricing", "tab");
  await partner.see(formatAmount(multiplyAmount(NEW_RATE, lines[0].qty)));
  await partner.tapOn("Costing", "tab");
  await partner.see("13 twins");

  await partner.tapOn("Accept");
  await partner.see(formatAmount(percentOf(total, 30)));
  await partner.tapOn("Accept and book");
  await partner.find("tab", /^Manifest/).waitFor();
  await partner.tapOn("Back");
  await partner.button("Open booking").waitFor();
  await partner.tapOn("Back");
}

async function bookPackage(partner) {
  await partner.openTab("Home");
  await partner.tapOn("See all packages");
  await partner.see("Packages");
  await partner.tapOn(startingWith(PACKAGE));
  await partner.enter("Travellers", 20);
  await partner.see("Gold discount 6%");
  await partner.tapOn("Book");
  await partner.tapOn(/^Start date/);
  await partner.tapOn("20 January 2027");
  await partner.enter("Lead name", "Ada Whitlock");
  await partner.tapOn("Review and book");
  await partner.tapOn("Book for $9,400.00");
  await partner.find("tab", /^Manifest/).waitFor();
}

test("the main job: from a client's email to a booking, then a package, kept over a restart", async (t) => {
  const options = {
    time: TEST_TIME,
    env: { DATA_DIR: await mkdtemp(join(tmpdir(), "main-job-")) },
  };
  let app = await startApp(null, options);
  t.after(() => app.stop().finally(() => rm(options.env.DATA_DIR, { recursive: true })));
  const partner = await app.signIn("gold", { timezoneId: "Asia/Ho_Chi_Minh" });
  const ops = await app.signIn("ops");
  const desk = await app.server.as("ops");

  await ops.see("Nothing to review");
  await sendRequest(partner, app.server);
  const [request] = (await desk.get("/ops/queue")).items;
  assert.deepEqual([request.pax, request.destinations], [26, ["Hanoi", "Hoi An"]]);
  const draft = await desk.get(`/rfqs/${request.id}/proposal`);
  const total = await reviewDraft(ops, draft);
  await readAndAccept(partner, draft, total);
  await bookPackage(partner);

  const { items } = await desk.get("/bookings");
  assert.deepEqual(
    items.map(({ source, discountPct, netPrice, depositDue }) => [
      source,
      discountPct,
      netPrice,
      depositDue,
    ]),
    [
      ["package", 6, "9400.00", "2820.00"],
      ["proposal", 0, total, percentOf(total, 30)],
    ],
  );

  await app.stop();
  app = await startApp(null, options);
  const later = await app.signIn("gold@partner.example");
  await later.openTab("Requests");
  await later.see("Accepted");
  await later.see(formatAmount(total));
  await later.openTab("Bookings");
  await later.see(PACKAGE);
  await later.see(request.title);
});
