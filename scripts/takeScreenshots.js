// Retakes the README's pictures from the demo.
import { mkdirSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { screenshot, startApp } from "../e2e/harness.js";
import { TEST_TIME } from "../server/testing/testServer.js";

const FOLDER = fileURLToPath(new URL("../docs/screenshots", import.meta.url));
const PHONE = { deviceScaleFactor: 2, timezoneId: "Asia/Ho_Chi_Minh" };

const EMAIL = `Dear Imogen,
There will be 32 of us plus a tour leader, from 12 to 21 March. We would love Hanoi, Halong Bay, Hoi An and Saigon, in 4-star hotels. Three are vegetarians.`;

mkdirSync(FOLDER, { recursive: true });
const app = await startApp(null, { history: true, time: TEST_TIME });
try {
  const agent = await app.signIn("gold", PHONE);
  await agent.see("Requests in progress");
  await screenshot(agent, "home", FOLDER);

  await agent.tapOn(/^Browse packages/);
  await agent.button(/^Sapa/).waitFor();
  await screenshot(agent, "packages", FOLDER);
  await agent.tapOn("Back");

  await agent.tapOn(/^New request/);
  await agent.enter(/email/, EMAIL);
  await agent.tapOn("Extract");
  await agent.see(/32 of us plus/);
  await screenshot(agent, "request", FOLDER);

  const client = await app.signIn("gold", PHONE);
  await client.openTab("Requests");
  await client.tapOn(/Thornbury alumni/);
  await client.button("Accept").waitFor();
  await screenshot(client, "proposal", FOLDER);

  const manager = await app.signIn("ops", PHONE);
  await manager.tapOn(/Kestrel Top Sellers/);
  await manager.button(/^Approve/).waitFor();
  await screenshot(manager, "review", FOLDER);
} finally {
  await app.stop();
}
