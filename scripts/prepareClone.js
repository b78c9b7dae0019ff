// Lets `npm start` and `npm test` be the first command after a clone. Imports only Node itself.
import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const readJson = (...path) => JSON.parse(readFileSync(join(root, ...path), "utf8"));

function npm(command) {
  const { status } = spawnSync(`npm ${command}`, { cwd: root, stdio: "inherit", shell: true });
  if (status !== 0) process.exit(status ?? 1);
}

function isInstalled() {
  const { dependencies, devDependencies } = readJson("package.json");
  return Object.entries({ ...dependencies, ...devDependencies }).every(
    ([name, version]) =>
      existsSync(join(root, "node_modules", name, "package.json")) &&
      readJson("node_modules", name, "package.json").version === version,
  );
}

function isBrowserViewCurrent() {
  const built = statSync(join(root, "web/dist/index.html"), { throwIfNoEntry: false });
  const sources = ["src", "core"].flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true }).map((file) => join(folder, file)),
  );
  return (
    built &&
    [...sources, "App.js", "package.json"].every(
      (file) => statSync(join(root, file)).mtimeMs <= built.mtimeMs,
    )
  );
}

if (!isInstalled()) {
  console.log("Installing libraries. On Node 20 this compiles SQLite and takes a few minutes.");
  npm("ci --include=dev");
}
if (process.argv.includes("--browser-view") && !isBrowserViewCurrent()) {
  console.log("Building the browser view.");
  npm("run --silent build:web");
}
