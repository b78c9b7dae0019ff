import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { runCli, scratchFolder, startChildServer } from "../../server/testing/childServer.js";
import { sampleBrief, settledRequest } from "../../server/testing/requestSteps.js";

const root = fileURLToPath(new URL("../..", import.meta.url));
const folder = scratchFolder();
const cli = join(folder, "node_modules/.bin/tour-partner");

test("the packed package installs in an empty folder", () => {
  const npm = (cwd, ...args) => execFileSync("npm", [...args, "--loglevel=error"], { cwd });
  const tarball = String(npm(root, "pack", "--pack-destination", folder))
    .trim()
    .split("\n")
    .at(-1);
  writeFileSync(join(folder, "package.json"), "{}");
  npm(folder, "install", `./${tarball}`);
  assert.match(String(execFileSync(cli, ["--version"])), /^\d+\.\d+\.\d+/);
});

test("its demo serves the app in a browser and the API reference", async (t) => {
  const demo = await startChildServer(t, { cli, env: { DATA_DIR: scratchFolder() } });
  const gold = await demo.signIn("gold@partner.example");
  const [, script] = String(await gold.get("/")).match(/<script[^>]* src="([^"]+)"/);
  assert.match(String(await gold.get(script)), /Request access/);
  assert.ok((await gold.get("/docs/json")).paths["/rfqs/{id}/accept"]);
  assert.ok((await gold.get("/home")).packages.length > 0);
});

test("the operator's guide leads from an empty server to an accepted proposal", async (t) => {
  const env = { DATA_DIR: scratchFolder() };
  const server = await startChildServer(t, { cli, args: ["serve", "--preview"], env });
  for (const command of ["add-ops mai@operator.example Mai", "rates load vietnam"]) {
    const { code, stderr } = await runCli(command.split(" "), env, cli);
    assert.equal(code, 0, stderr);
  }
  const ops = await server.signIn("mai@operator.example");
  await ops.patch("/operator", { name: "Mai's Tours", timeZone: "Asia/Ho_Chi_Minh" });
  const admin = { name: "Ada", email: "ada@agency.example" };
  await ops.post("/partners", {
    companyName: "Ada Travel",
    country: "Ireland",
    tier: "gold",
    admin,
  });

  const partner = await server.signIn(admin.email);
  const { id } = await partner.post("/rfqs", await sampleBrief(server));
  assert.equal((await settledRequest(partner, id)).stage, "review");
  const { findings, totalNet } = await ops.get(`/rfqs/${id}/proposal`);
  assert.ok(findings.some(({ message }) => /sample/i.test(message)));
  await ops.post(`/rfqs/${id}/approve`, { version: 1 });
  const booking = await partner.post(`/rfqs/${id}/accept`, { version: 1 });
  assert.deepEqual([booking.netPrice, booking.discountPct], [totalNet, 0]);
});
