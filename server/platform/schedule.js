import { Cron } from "croner";

/** Runs `job` now and then by the cron pattern. Returns the function that stops it. */
export function repeat(ctx, pattern, job) {
  const run = () => ctx.bus.inBackground(job);
  const timer = new Cron(pattern, { unref: true }, run);
  run();
  return () => timer.stop();
}

export const EVERY_MINUTE = "* * * * *";
