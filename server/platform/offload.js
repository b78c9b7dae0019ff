// A large file or email takes seconds to read, which on the main thread would stop every request.
import { Refusal, unavailable } from "./errors.js";
import { threadPool } from "./threads.js";

const TIMEOUT_MS = 12_000;

const threads = threadPool({
  file: import.meta.url,
  size: 1,
  timeoutMs: TIMEOUT_MS,
  tooSlow: () =>
    unavailable("too_slow", "This took too long to read. Send a smaller part, or try again."),
});

/** What the thread runs. An error loses its class between threads, so a refusal travels as data. */
export default async function runInThread({ file, name, inputs }) {
  try {
    return { result: await (await import(file))[name](...inputs) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}

/**
 * `read` is exported under its own name by `file`, and takes and gives plain data. The result is
 * `(ctx, ...inputs)`, which runs it in a thread unless `isSmall(...inputs)`: starting a thread
 * takes longer than reading an everyday input.
 */
export const offloaded =
  (file, read, isSmall) =>
  async (ctx, ...inputs) => {
    if (await isSmall(...inputs)) return read(...inputs);
    const { result, refusal } = await threads.run({ file, name: read.name, inputs }, ctx);
    if (refusal) throw new Refusal(...refusal);
    return result;
  };
