/** Carries news from the feature that made a change to those that react to it. */
export function createBus(log) {
  const listeners = new Map();
  const recorders = new Map();
  const running = new Set();
  const add = (table) => (event, handler) =>
    table.set(event, [...(table.get(event) ?? []), handler]);

  /** Runs work that nobody waits for. Failures are logged, and shutdown lets it finish. */
  function inBackground(work) {
    const task = (async () => work())()
      .catch((err) => log.error({ err }, "Background work failed"))
      .finally(() => running.delete(task));
    running.add(task);
  }

  return {
    inBackground,
    /** `listener(payload, audience)` runs after the commit, in the process that made it. */
    on: add(listeners),
    /** `recorder(ctx, payload, audience)` runs inside the transaction, so a crash cannot skip it. */
    beforeCommit: add(recorders),
    async record(ctx, { event, payload, audience }) {
      for (const recorder of recorders.get(event) ?? []) await recorder(ctx, payload, audience);
    },
    publish({ event, payload, audience }) {
      for (const listener of listeners.get(event) ?? []) {
        inBackground(() => listener(payload, audience));
      }
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
