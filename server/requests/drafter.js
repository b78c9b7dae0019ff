// Planning is heavy, so it runs in threads.
import { availableParallelism } from "node:os";
import { loadCatalogue } from "../catalogue/index.js";
import { Refusal } from "../platform/errors.js";
import { threadPool } from "../platform/threads.js";

export const DRAFTING_THREADS = availableParallelism() > 2 ? 2 : 1;
export const DRAFTING_TIMEOUT_MS = 20_000;

const TASKS_FILE = new URL("./draftingTasks.js", import.meta.url).href;

const threads = threadPool({
  file: TASKS_FILE,
  size: DRAFTING_THREADS,
  timeoutMs: DRAFTING_TIMEOUT_MS,
  tooSlow: () => new Error(`Drafting took more than ${DRAFTING_TIMEOUT_MS / 1000} seconds.`),
});

/** Starts a thread, if none runs, while the user is still reading or typing what it will need. */
export function warmDrafter({ bus, log }) {
  bus.inBackground(async () => {
    if (await threads.isStarted({ log })) return;
    await threads.run({ task: "start", catalogueJson: "{}" }, { log });
  });
}

export const draftInThread = threads.run;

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
