// Runs every *.test.js under the folders given. Node 20's test runner takes no globs.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";

const words = process.argv.slice(2);
const flags = words.filter((word) => word.startsWith("--"));
const files = words
  .filter((word) => !word.startsWith("--"))
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
  .filter((file) => file.endsWith(".test.js"));
if (files.length === 0) throw new Error(`No tests found in: ${words.join(" ")}`);

const command = ["--test", "--test-reporter=spec", ...flags, ...files];
process.exit(spawnSync(process.execPath, command, { stdio: "inherit" }).status ?? 1);
