import assert from "node:assert/strict";
import { test } from "node:test";
import { TEST_TIME } from "../server/testing/testServer.js";
import { findAccessFaults, screenshot, startApp } from "./harness.js";
import { SCREEN_PATHS } from "./screenPaths.js";
import { findTextFaults } from "./textFaults.js";

const SIZES = [
  { width: 320, height: 640 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

for (const [account, screens] of Object.entries(SCREEN_PATHS)) {
  test(`every screen of ${account} fits three widths, words its values and passes axe`, async (t) => {
    const app = await startApp(t, { history: true, time: TEST_TIME });
    const page = await app.signIn(account);
    const faults = [];
    for (const [name, path] of Object.entries(screens)) {
      await page.reload();
      for (const step of path.slice(0, -1)) await step(page);
      await page.see(path.at(-1));
      const note = (found) => faults.push(...found.map((fault) => `${name}: ${fault}`));
      for (const size of SIZES) {
        await page.setViewportSize(size);
        await screenshot(page, `${size.width}/${account}-${name}`);
        note(await page.evaluate(findTextFaults));
      }
      note(await findAccessFaults(page));
    }
    assert.deepEqual(faults, []);
  });
}
