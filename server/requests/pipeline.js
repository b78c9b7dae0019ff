import { repeat } from "../platform/schedule.js";
import { DRAFTING_THREADS } from "./drafter.js";
import { endAllLeases, leaseNext, WORK_WAITING } from "./leases.js";
import { workThrough } from "./stages.js";

// Finds what another process left behind. New work does not wait for this.
const EVERY_TEN_SECONDS = "*/10 * * * * *";

/** Works through waiting requests, one to a thread. Returns the function that stops it. */
export async function startPipeline(ctx) {
  let freeLanes = DRAFTING_THREADS;
  let wakings = 0;
  let stopped = false;

  async function runLane() {
    freeLanes -= 1;
    try {
      while (!stopped) {
        const wakingsSeen = wakings;
        const request = await leaseNext(ctx);
        if (request) {
          // After a restart many may be waiting, so that another lane looks too.
          wake();
          await workThrough(ctx, request);
        } else if (wakings === wakingsSeen) return;
      }
    } finally {
      freeLanes += 1;
    }
  }

  function wake() {
    wakings += 1;
    if (freeLanes > 0) ctx.bus.inBackground(runLane);
  }

  await endAllLeases(ctx);
  ctx.bus.on(WORK_WAITING, wake);
  const stopSweeping = repeat(ctx, EVERY_TEN_SECONDS, wake);
  return () => {
    stopped = true;
    stopSweeping();
  };
}
