// Drives the built browser view in Chromium, against the real server on a fresh database.
import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";
import axe from "axe-core";
import { chromium } from "playwright-core";
import { startTestServer } from "../server/testing/testServer.js";

const PHONE = { width: 390, height: 844 };
const WAIT_MS = 20_000;
const OUTPUT = fileURLToPath(new URL("output", import.meta.url));

// Chromium itself logs each refused or unanswered call; the app shows those to the user.
const NETWORK_LOG =
  /^Failed to load resource: (.* status of 4\d\d|net::ERR_)|^WebSocket connection/;

function findChromium() {
  const onPath = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH.");
  return found;
}

const named = (name) => ({ name, exact: typeof name === "string" });

/** What a user can see and do. Screens under the current one stay in the page, and are skipped. */
function addUserActions(page) {
  const onScreen = page.locator(":visible:not([aria-hidden=true], [aria-hidden=true] *)");
  const find = (role, name) => page.getByRole(role, named(name));
  const text = (words) => page.getByText(words, named(words)).and(onScreen).first();
  const field = (label) => find("textbox", label).or(find("searchbox", label));

  return Object.assign(page, {
    find,
    text,
    field,
    // The last match, because an open sheet comes after the page beneath it.
    button: (name) => find("button", name).last(),
    tapOn: (name, role = "button") => find(role, name).last().click(),
    openTab: (name) =>
      find("tab", new RegExp(`^${name}(,|$)`))
        .last()
        .click(),
    enter: (label, value) => field(label).last().fill(String(value)),
    see: (words) => text(words).waitFor(),
    seeNo: (words) => text(words).waitFor({ state: "detached" }),
  });
}

/**
 * Starts a server and a browser that stop with the test `t`, which fails if any page logged an
 * error. Options are those of `startTestServer`; a `time` also sets the pages' clocks.
 */
export async function startApp(t, { time = null, ...options } = {}) {
  const server = await startTestServer(null, { preview: true, time, ...options });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const faults = [];
  t?.after(stop);

  async function stop() {
    await browser.close();
    await server.stop();
    assert.deepEqual(faults, [], "The browser's console must stay clean");
  }

  /** A signed-out phone. `prepare(page)` runs before the app loads. */
  async function open({ prepare, ...contextOptions } = {}) {
    const context = await browser.newContext({ viewport: PHONE, ...contextOptions });
    const page = addUserActions(await context.newPage());
    page.setDefaultTimeout(WAIT_MS);
    page.on("pageerror", (error) => faults.push(error.stack));
    page.on("console", (line) => {
      if (line.type() === "error" && !NETWORK_LOG.test(line.text())) faults.push(line.text());
    });
    if (time) await page.clock.setSystemTime(time);
    await prepare?.(page);
    await page.goto(server.url);
    return page;
  }

  /** A phone signed in as "gold", "ops" and so on, or with an email address. */
  async function signIn(account, phoneOptions) {
    const page = await open(phoneOptions);
    await page.enter("Email", server.users[account]?.email ?? account);
    await page.tapOn("Sign in");
    await page.find("tab", "Me").waitFor();
    return page;
  }

  return { server, open, signIn, stop };
}

const settle = (page) => page.waitForTimeout(400);

/** Saves e2e/output/NAME.png, once sheets have stopped moving. */
export async function screenshot(page, name, folder = OUTPUT) {
  await settle(page);
  await page.screenshot({ path: join(folder, `${name}.png`) });
}

/** What axe finds serious or critical. */
export async function findAccessFaults(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ["violations"] }));
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export async function assertAccessible(page) {
  await settle(page);
  assert.deepEqual(await findAccessFaults(page), []);
}
