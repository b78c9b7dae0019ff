const IDLE_MS = 120_000;
// A small nursery: left to itself, V8 grows each thread's to 48 MB.
const HEAP_LIMITS = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12 };

/**
 * Threads that run the default export of `file`. They start on demand and end when idle.
 * A job that outlasts `timeoutMs`, waiting included, ends its thread and fails with `tooSlow()`.
 */
export function threadPool({ file, size, timeoutMs, tooSlow }) {
  let pool;

  async function open(log) {
    const { Piscina } = await import("piscina");
    const threads = new Piscina({
      filename: file,
      minThreads: 0,
      maxThreads: size,
      idleTimeout: IDLE_MS,
      recordTiming: false,
      resourceLimits: HEAP_LIMITS,
    });
    return threads.on("error", (err) => log.error({ err }, "A thread failed"));
  }

  return {
    isStarted: async ({ log }) => (await (pool ??= open(log))).threads.length > 0,
    async run(job, { log }) {
      const patience = new AbortController();
      const timer = setTimeout(() => patience.abort(), timeoutMs);
      try {
        return await (await (pool ??= open(log))).run(job, { signal: patience.signal });
      } catch (error) {
        throw patience.signal.aborted ? tooSlow() : error;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
