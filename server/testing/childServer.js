import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { addDays, dayInZone } from "../../core/days.js";
import { createClient } from "./client.js";

const CLI = fileURLToPath(new URL("../cli.js", import.meta.url));

const children = new Set();
const folders = [];

process.on("exit", () => {
  for (const child of children) child.kill("SIGKILL");
  for (const folder of folders) rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
});

/** Removed when this process ends. */
export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), "tour-partner-")));
  return folders.at(-1);
}

// Only these are passed on, so a developer's own DATABASE_URL or SMTP_URL is never used.
const environmentWith = (settings) => ({ PATH: process.env.PATH, PORT: "0", ...settings });

/** Runs a command to its end, and gives `{ code, stdout, stderr }`. */
export const runCli = (args, env, cli = CLI) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [cli, ...args],
      { env: environmentWith(env) },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/** Starts `demo` or `serve` as its own process, and resolves once it listens. */
export async function startChildServer(t, { args = ["demo"], env, cli = CLI }) {
  const child = spawn(process.execPath, [cli, ...args], { env: environmentWith(env) });
  children.add(child);
  const exited = once(child, "exit").finally(() => children.delete(child));
  let output = "";
  const url = await new Promise((resolve, reject) => {
    child.stderr.on("data", (text) => (output += text));
    child.stdout.on("data", (text) => {
      output += text;
      const address = output.match(/(http:\/\/\S+)\n/);
      if (address) resolve(address[1]);
    });
    exited.then(() => reject(new Error(`The server ended early: ${output}`)));
  });

  /** Resolves with the exit code. */
  const stop = async (signal = "SIGTERM") => {
    child.kill(signal);
    return (await exited)[0];
  };
  t?.after(() => stop("SIGKILL"));

  /** By email alone in the demo, and otherwise with a code from the command line. */
  async function signIn(email) {
    const printed = args[0] === "serve" && (await runCli(["sign-in-code", email], env, cli));
    const code = printed ? printed.stdout.trim().split(" ").at(-1) : undefined;
    const { token } = await createClient(url).post("/auth/login", { email, code });
    const client = createClient(url, token);
    return { ...client, user: (await client.get("/me")).user };
  }
  // Whatever the destination's zone, tomorrow in UTC is no earlier than its today.
  const dayFromNow = (days) => addDays(dayInZone(new Date(), "UTC"), days + 1);
  return { url, dayFromNow, pid: child.pid, output: () => output, stop, signIn };
}
