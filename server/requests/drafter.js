// Planning is heavy, so it runs in threads that start on demand and end when idle.
import { availableParallelism } from "node:os";
import { loadCatalogue } from "../catalogue/index.js";
import { Refusal } from "../platform/errors.js";

export const DRAFTING_THREADS = availableParallelism() > 2 ? 2 : 1;
export const DRAFTING_TIMEOUT_MS = 20_000;

const IDLE_MS = 120_000;
const MAX_HEAP_MB = 512;
const TASKS_FILE = new URL("./draftingTasks.js", import.meta.url).href;

let pool;

async function openPool(log) {
  const { Piscina } = await import("piscina");
  const threads = new Piscina({
    filename: TASKS_FILE,
    minThreads: 0,
    maxThreads: DRAFTING_THREADS,
    idleTimeout: IDLE_MS,
    recordTiming: false,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  return threads.on("error", (err) => log.error({ err }, "A drafting thread failed"));
}

/** Running out of time ends the thread, so a search that never stops cannot hold it. */
export async function draftInThread(job, { log }) {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), DRAFTING_TIMEOUT_MS);
  try {
    const threads = await (pool ??= openPool(log));
    return await threads.run(job, { signal: patience.signal });
  } catch (error) {
    if (!patience.signal.aborted) throw error;
    throw new Error(`Drafting took more than ${DRAFTING_TIMEOUT_MS / 1000} seconds.`);
  } finally {
    clearTimeout(timer);
  }
}

/** Starts a thread, if none runs, while the user is still reading or typing what it will need. */
export function warmDrafter({ bus, log }) {
  bus.inBackground(async () => {
    const { threads } = await (pool ??= openPool(log));
    if (threads.length === 0) await draftInThread({ task: "start", catalogueJson: "{}" }, { log });
  });
}

export const draftInline = async (job) => (await import(TASKS_FILE)).default(job);

const catalogueTexts = new WeakMap();

export const isDraftRefusal = (error) => error.code === "draft_refused";

/** Runs one of the drafting tasks on today's catalogue. `ctx.drafter` can replace the threads. */
export async function runDrafting(ctx, task, input) {
  const catalogue = await loadCatalogue(ctx);
  if (!catalogueTexts.has(catalogue)) catalogueTexts.set(catalogue, JSON.stringify(catalogue));
  const job = { task, input, catalogueJson: catalogueTexts.get(catalogue) };
  const { result, refusal } = await (ctx.drafter ?? draftInThread)(job, ctx);
  if (refusal) throw new Refusal(400, "draft_refused", refusal);
  return result;
}
