import { addDays } from "../../core/days.js";
import { getToday } from "../accounts/operator.js";
import { openSession } from "../accounts/sessions.js";
import { readConfig } from "../config.js";
import { seedDemo } from "../demo/index.js";
import { launch, prepareDatabase } from "../launch.js";
import { openContext } from "../platform/context.js";
import { createClient } from "./client.js";
import { scratchPostgresUrl } from "./scratchDatabase.js";

/** 10:00 on a Wednesday at the sample destination. */
export const TEST_TIME = "2027-01-06T03:00:00.000Z";

/**
 * The real server on a fresh in-memory database, with the sample accounts, rates and packages.
 * `time: null` uses the real clock. With a test context `t`, it stops when that test ends.
 */
export async function startTestServer(t, options = {}) {
  const { history = false, empty = false, demo = true, preview = false, env = {} } = options;
  let time = options.time === undefined ? TEST_TIME : options.time;
  const logged = [];
  const settings = { PORT: "0", DATABASE_URL: await scratchPostgresUrl(), ...env };
  const config = { ...readConfig(settings, { demo, preview }), inMemory: !env.DATA_DIR };
  const ctx = await openContext(config, {
    now: () => (time ? new Date(time) : new Date()),
    logTo: {
      write(line) {
        logged.push(line);
        if (!options.quiet) process.stderr.write(line);
      },
    },
  });
  let users = {};
  await prepareDatabase(ctx, async (ctx) => {
    if (!empty) users = await seedDemo(ctx, { history });
  });
  const { url, app, socket, stop } = await launch(ctx);

  let stopped;
  const server = {
    url,
    app,
    sweepSockets: socket.sweep,
    ctx,
    users,
    logged,
    anonymous: createClient(url),
    /** A signed-in client for "gold", "ops" and so on. Its `user` is that account. */
    as: async (account) => ({
      ...createClient(url, await openSession(ctx, users[account].id)),
      user: users[account],
    }),
    setTime: (instant) => (time = instant),
    dayFromNow: async (days) => addDays(await getToday(ctx), days),
    stop: () => (stopped ??= stop()),
  };
  t?.after(server.stop);
  return server;
}
