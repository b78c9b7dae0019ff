import pino from "pino";
import { createBus } from "./bus.js";
import { openDatabase } from "./database.js";
import { createMailer } from "./mail.js";
import { loadMigrations, migrate } from "./migrate.js";

// Drivers attach the failing row to their errors, and a row can hold a passport number.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** What every service function receives first. `now` is the server's only clock. */
export async function openContext(config, { now = () => new Date(), logTo = process.stderr } = {}) {
  const log = pino({ level: config.logLevel, serializers: { err: describeError } }, logTo);
  const { db, pool, atomically } = await openDatabase(config, log);
  try {
    await migrate(db, await loadMigrations());
  } catch (error) {
    await db.destroy();
    throw error;
  }
  const sendMail = await createMailer(config, log);
  return { config, log, db, pool, atomically, now, sendMail, bus: createBus(log) };
}

export async function closeContext(ctx) {
  await ctx.bus.settled();
  await ctx.db.destroy();
}
