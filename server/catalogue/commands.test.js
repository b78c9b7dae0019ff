import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { readConfig } from "../config.js";
import { closeContext, openContext } from "../platform/context.js";
import { loadCatalogue } from "./index.js";

const CLI = fileURLToPath(new URL("../cli.js", import.meta.url));

test("the command line loads, exports and imports, and a running server sees it", async (t) => {
  const folder = await mkdtemp(join(tmpdir(), "rates-"));
  const env = { DATA_DIR: folder };
  const run = (...words) =>
    promisify(execFile)(process.execPath, [CLI, "rates", ...words], { env });
  const file = join(folder, "guides.csv");

  await run("load", "vietnam");
  const ctx = await openContext(readConfig(env));
  t.after(() => closeContext(ctx).then(() => rm(folder, { recursive: true })));
  const coordinatorRate = async () =>
    (await loadCatalogue(ctx)).guides.find(({ service }) => service === "coordinator").rate;

  await run("export", file, "--table", "guides");
  await assert.rejects(run("export", file, "--table", "guides"), /already exists/);
  await writeFile(file, (await readFile(file, "utf8")).replace(/(?<=coordinator,,)[\d.]+/, "777"));
  assert.match((await run("import", file)).stdout, /1 changed.*\n.*preview/);
  assert.notEqual(await coordinatorRate(), "777.00");
  await run("import", file, "--save");
  assert.equal(await coordinatorRate(), "777.00");
});
