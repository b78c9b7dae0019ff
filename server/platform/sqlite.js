import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";

const MAX_CACHED_STATEMENTS = 500;

// Kysely prepares every query afresh, which costs more than running most of ours.
function cacheStatements(database) {
  const statements = new Map();
  const prepare = database.prepare.bind(database);
  database.prepare = (sql) => {
    if (!statements.has(sql)) {
      if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
      statements.set(sql, prepare(sql));
    }
    return statements.get(sql);
  };
}

class WriteFirstDriver extends SqliteDriver {
  // A deferred transaction fails at once if a command-line process writes in the meantime.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

class RollbackSafeAdapter extends SqliteAdapter {
  // SQLite can undo a failed migration, but Kysely only lets it when told so.
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file) {
  if (file !== ":memory:") mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Database(file);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  cacheStatements(database);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriteFirstDriver({ database }),
    createAdapter: () => new RollbackSafeAdapter(),
  });
}
