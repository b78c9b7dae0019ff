import assert from "node:assert/strict";
import { test } from "node:test";
import { addUser } from "../server/accounts/users.js";
import { assertAccessible, startApp } from "./harness.js";

test("an operator starts from empty, names the company and invites a partner", async (t) => {
  const app = await startApp(t, { empty: true });
  await addUser(app.server.ctx, { email: "mai@karst.example", name: "Mai Vũ", role: "ops" });
  const ops = await app.signIn("mai@karst.example");
  await ops.openTab("Set-up");
  await ops.see("0 of 4 steps done");
  await assertAccessible(ops);

  await ops.tapOn(/^Name your company/);
  await ops.enter("Company name", "Karst & Coast");
  await ops.enter("Destination's time zone", "Hanoi");
  await ops.tapOn("Save");
  await ops.see("Enter a time zone such as Asia/Bangkok.");
  await assertAccessible(ops);
  await ops.enter("Destination's time zone", "Asia/Ho_Chi_Minh");
  await ops.tapOn("Save");
  await ops.see("1 of 4 steps done");

  await ops.tapOn(/^Invite a partner/);
  await ops.enter("Company", "Alpenblick Reisen");
  await ops.enter("Country", "Austria");
  await ops.tapOn("Gold", "radio");
  await ops.enter("Name", "Jörg Huber");
  await ops.enter("Email", "jorg@alpenblick.example");
  await assertAccessible(ops);
  await ops.tapOn("Add and invite");
  await ops.see("2 of 4 steps done");

  const partner = await app.signIn("jorg@alpenblick.example");
  await partner.openTab("Me");
  await partner.see("6% off every package");
  await partner.see("Mai Vũ");
  await assertAccessible(partner);
});

test("a new tier and manager reach the partner's open app, and the old manager loses sight of it", async (t) => {
  const app = await startApp(t);
  const partner = await app.signIn("silver");
  await partner.openTab("Me");
  await partner.see("3% off every package");

  const ops = await app.signIn("ops");
  await ops.openTab("Set-up");
  await ops.tapOn(/^Partners/);
  await ops.enter("Search partners", "clairval");
  await ops.seeNo("Nordvik Reiser");
  await assertAccessible(ops);
  await ops.tapOn(/^Voyages Clairval/);
  await ops.tapOn("Platinum", "radio");
  await ops.tapOn(/^Account manager:/);
  await assertAccessible(ops);
  await ops.tapOn(/^Quang Phạm/, "radio");
  await ops.tapOn("Save");
  await ops.see("No partner found");

  await partner.see("10% off every package");
  await partner.see("Quang Phạm");
});

test("Home comes from one request", async (t) => {
  const app = await startApp(t, { history: true });
  const paths = [];
  const prepare = (page) => page.on("request", (sent) => paths.push(new URL(sent.url()).pathname));
  const page = await app.signIn("gold", { prepare });
  await page.see("Packages");
  await assertAccessible(page);
  assert.ok(paths.includes("/home"));
  assert.deepEqual(
    paths.filter((path) => /^\/(rfqs|bookings|packages)/.test(path)),
    [],
  );
});
