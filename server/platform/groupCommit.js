// SQLite has one writer, and each commit waits for the disk. Work that arrives together shares a
// commit, with a savepoint each, and nobody is answered before that commit is on disk.
import { CompiledQuery } from "kysely";

const MAX_GROUP = 32;

const [SAVE, UNDO, RELEASE] = ["savepoint work", "rollback to work", "release work"].map((sql) =>
  CompiledQuery.raw(sql),
);

async function attempt(db, work) {
  await db.executeQuery(SAVE);
  const [outcome] = await Promise.allSettled([work(db)]);
  if (outcome.status === "rejected") {
    // A full disk can undo the whole transaction, and then the group fails with that cause.
    await db.executeQuery(UNDO).catch(() => Promise.reject(outcome.reason));
  }
  await db.executeQuery(RELEASE);
  return outcome;
}

async function commitGroup(db, group) {
  const outcomes = await db.transaction().execute(async (db) => {
    const outcomes = [];
    for (const { work } of group) outcomes.push(await attempt(db, work));
    return outcomes;
  });
  outcomes.forEach(({ status, value, reason }, index) =>
    status === "fulfilled" ? group[index].resolve(value) : group[index].reject(reason),
  );
}

/** Gives `atomically(work)`, which behaves as `db.transaction().execute(work)` does. */
export function groupCommits(db) {
  const waiting = [];

  function commitWaiting(countBefore = 0) {
    // While work keeps arriving, one more turn of the event loop costs less than another commit.
    if (waiting.length > countBefore && waiting.length < MAX_GROUP) {
      setImmediate(commitWaiting, waiting.length);
      return;
    }
    const group = waiting.splice(0, MAX_GROUP);
    if (waiting.length > 0) setImmediate(commitWaiting);
    commitGroup(db, group).catch((error) => group.forEach(({ reject }) => reject(error)));
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitWaiting);
    });
}
