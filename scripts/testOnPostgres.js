// Starts a throwaway PostgreSQL on loopback, and runs the server's tests and the cluster's on it.
import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const [version] = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
const programs = version ? join(DEBIAN_VERSIONS, version, "bin") : "";

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync("id", [flag, "postgres"]));
const account = process.getuid?.() === 0 ? { uid: idOf("-u"), gid: idOf("-g") } : {};

const folder = mkdtempSync(join(tmpdir(), "tour-partner-postgres-"));
if (account.uid) chownSync(folder, account.uid, account.gid);
const run = (program, ...args) =>
  execFileSync(join(programs, program), ["-D", folder, ...args], { ...account, cwd: folder });

const probe = createServer().listen(0, "127.0.0.1");
await once(probe, "listening");
const { port } = probe.address();
await once(probe.close(), "close");

run("initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync");
const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c fsync=off -c max_connections=300`;
run("pg_ctl", "--options", options, "--log", join(folder, "log"), "start");
try {
  const env = {
    ...process.env,
    TEST_POSTGRES_URL: `postgres://postgres@127.0.0.1:${port}/postgres`,
  };
  const tests = ["scripts/runNodeTests.js", "server", "trials/postgres"];
  process.exitCode = spawnSync(process.execPath, tests, { env, stdio: "inherit" }).status ?? 1;
} finally {
  run("pg_ctl", "--mode=immediate", "stop");
  rmSync(folder, { recursive: true });
}
