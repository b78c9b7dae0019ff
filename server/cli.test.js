import assert from "node:assert/strict";
import { once } from "node:events";
import { copyFileSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { test } from "node:test";
import { sqliteFile } from "./platform/database.js";
import { runCli, scratchFolder, startChildServer } from "./testing/childServer.js";
import { createClient } from "./testing/client.js";
import { startTestServer } from "./testing/testServer.js";

async function assertOneLine(running, pattern) {
  const { code, stderr } = await running;
  assert.equal(code, 1);
  assert.match(stderr, /^error: .*\n$/);
  assert.match(stderr, pattern);
}

test("help names every command and setting", async () => {
  const { stdout } = await runCli(["--help"]);
  for (const word of ["demo", "serve", "add-ops", "sign-in-code", "backup", "DATABASE_URL"]) {
    assert.ok(stdout.includes(word), word);
  }
});

test("a bad setting or a taken port gets one line", async (t) => {
  const DATA_DIR = scratchFolder();
  const PORT = new URL((await startTestServer(t, { empty: true })).url).port;
  await assertOneLine(runCli(["serve"], { DATA_DIR, PORT: "http" }), /PORT must be/);
  await assertOneLine(runCli(["serve"], { DATA_DIR, SMTP_URL: "mail" }), /SMTP_URL must be/);
  await assertOneLine(runCli(["serve"], { DATA_DIR, PORT }), /Port \d+ is taken/);
  await assertOneLine(runCli(["demo"], { DATA_DIR, HOST: "0.0.0.0" }), /HOST must be 127/);
});

test("a database that cannot be opened gets one line that names its setting", async (t) => {
  const DATA_DIR = scratchFolder();
  const file = sqliteFile(DATA_DIR);
  writeFileSync(file, "Not a database");
  await assertOneLine(runCli(["serve"], { DATA_DIR }), /DATA_DIR.*damaged/);
  for (const DATA_DIR of [file, join(file, "below")]) {
    await assertOneLine(runCli(["serve"], { DATA_DIR }), /DATA_DIR.*must be a folder/);
  }

  const hangingUp = createServer((socket) => socket.destroy()).listen(0, "127.0.0.1");
  t.after(() => hangingUp.close());
  await once(hangingUp, "listening");
  const DATABASE_URL = `postgres://mai@127.0.0.1:${hangingUp.address().port}/tours`;
  await assertOneLine(runCli(["serve"], { DATABASE_URL }), /DATABASE_URL.*cannot be opened/);
});

test("the demo and a real operator refuse each other's database", async (t) => {
  const [demo, real] = [{ DATA_DIR: scratchFolder() }, { DATA_DIR: scratchFolder() }];
  await (await startTestServer(t, { empty: true, env: { ...demo, DATABASE_URL: "" } })).stop();
  await runCli(["add-ops", "mai@operator.example", "Mai"], real);
  await assertOneLine(runCli(["serve"], demo), /demo's database/);
  await assertOneLine(runCli(["demo"], real), /real operator's database/);
});

test("a backup taken while serving restores accounts, sessions and records", async (t) => {
  const env = { DATA_DIR: scratchFolder() };
  const file = join(scratchFolder(), "backup.sqlite");
  await assertOneLine(runCli(["backup", file], env), /no database/);
  const server = await startChildServer(t, { args: ["serve"], env });
  await runCli(["add-ops", "Mai@Operator.example", "Mai", "Lê"], env);
  const ops = await server.signIn("mai@operator.example");
  await ops.patch("/operator", { name: "Before the backup" });
  assert.equal((await runCli(["backup", file], env)).code, 0);
  await ops.patch("/operator", { name: "After the backup" });
  await assertOneLine(runCli(["backup", file], env), /already exists/);

  const DATA_DIR = scratchFolder();
  copyFileSync(file, sqliteFile(DATA_DIR));
  const restored = await startChildServer(t, { args: ["serve"], env: { DATA_DIR } });
  const { user, operator } = await createClient(restored.url, ops.token).get("/me");
  assert.deepEqual([user.name, operator.name], ["Mai Lê", "Before the backup"]);
});

test("a code for an unknown address names the folder that was searched", async () => {
  const DATA_DIR = scratchFolder();
  const asking = runCli(["sign-in-code", "mai@operator.example"], { DATA_DIR });
  await assertOneLine(asking, new RegExp(`no active account in ${DATA_DIR}`));
});
