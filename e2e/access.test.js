import assert from "node:assert/strict";
import { test } from "node:test";
import { issueCode } from "../server/accounts/signIn.js";
import { assertAccessible, startApp } from "./harness.js";

const storedText = (page) => page.evaluate(() => JSON.stringify([sessionStorage, localStorage]));

const waitUntilStored = (page, words) =>
  page.waitForFunction((text) => JSON.stringify(sessionStorage).includes(text), words);

test("acceptance check 1: invitation only", async (t) => {
  const app = await startApp(t);
  const page = await app.open();
  await page.enter("Email", "ana@solmar.example");
  await page.tapOn("Sign in");
  await page.see("This email has not been invited");
  assert.equal(await page.find("tab", "Home").count(), 0);
  await assertAccessible(page);

  await page.tapOn("Request access", "link");
  await page.enter("Company", "Solmar Viajes");
  await page.enter("Country", "Spain");
  await page.enter("Contact name", "Ana Muñoz");
  await assertAccessible(page);
  await page.tapOn("Send request");
  await page.see("Request sent");

  const ops = await app.signIn("ops");
  await ops.openTab("Set-up");
  await ops.tapOn(/^Access requests/);
  await ops.tapOn("Approve Solmar Viajes");
  await ops.tapOn("Silver", "radio");
  await assertAccessible(ops);
  await ops.tapOn("Approve and invite");
  await ops.see(/ana@solmar.example can now sign in/);

  await page.tapOn("Back to sign-in");
  await page.tapOn("Sign in");
  await page.see("No requests yet");
  await page.see("Silver");
  await assertAccessible(page);
});

test("outside the demo, signing in needs a code", async (t) => {
  const app = await startApp(t, { demo: false });
  const page = await app.open();
  await page.enter("Email", "gold@partner.example");
  await page.tapOn("Sign in");
  await page.see(/^Ask your account manager for a 6-digit code/);
  const code = await issueCode(app.server.ctx, "gold@partner.example");

  await page.enter("Sign-in code", code === "000000" ? "111111" : "000000");
  await page.see("That is not the right code.");
  await assertAccessible(page);
  await page.enter("Sign-in code", ` ${code.slice(0, 3)} ${code.slice(3)}`);
  await page.see("Larkfield Group Travel");
});

test("two tabs of one browser are two people, and signing out wipes only one", async (t) => {
  const app = await startApp(t);
  const gold = await app.signIn("gold");
  const other = await gold.context().newPage();
  await other.goto(app.server.url);
  await other.getByRole("button", { name: /Élodie Marchand/ }).click();
  await waitUntilStored(other, "Voyages Clairval");
  await waitUntilStored(gold, "Larkfield");
  await gold.reload();
  await gold.see("Larkfield Group Travel");

  await gold.openTab("Me");
  await gold.tapOn("Sign out");
  await gold.see("Sign out?");
  await gold.tapOn("Sign out");
  await gold.field("Email").waitFor();
  await waitUntilStored(gold, "operatorName");
  assert.doesNotMatch(await storedText(gold), /session-token|askThreadId|unreadThreads/);
  await other.reload();
  await other.getByText("Voyages Clairval").waitFor();
});

test("a deactivated colleague is signed out at once", async (t) => {
  const app = await startApp(t);
  const member = await app.signIn("member");
  const admin = await app.signIn("gold");
  await admin.openTab("Me");
  await admin.tapOn(/^Colleagues/);
  await admin.tapOn(/Tom Ashby/);
  await assertAccessible(admin);
  await admin.tapOn("Deactivate");
  await admin.see("Deactivated");

  await member.see(/^You have been signed out/);
  await member.enter("Email", "member@partner.example");
  await member.tapOn("Sign in");
  await member.see("This email has not been invited");
});

test("with the server out of reach, the app opens on what it saved and then catches up", async (t) => {
  const app = await startApp(t);
  const page = await app.signIn("gold");
  await waitUntilStored(page, "unreadThreads");
  let reachable = false;
  await page.route(/\/(health|me|home|threads|notifications)\b/, (route) =>
    reachable ? route.continue() : route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (link) =>
    reachable ? link.connectToServer() : link.close(),
  );
  await page.reload();
  await page.see("Offline");
  await page.see("Larkfield Group Travel");
  await page.button("Browse packages").waitFor();

  const ops = await app.server.as("ops");
  await ops.patch(`/partners/${app.server.users.gold.partnerId}`, { tier: "platinum" });
  reachable = true;
  await page.seeNo("Offline");
  await page.see("Platinum");
});
