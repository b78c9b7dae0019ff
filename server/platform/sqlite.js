import { mkdirSync } from "node:fs";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";

const MAX_CACHED_STATEMENTS = 500;
const CHANGES_TABLE = /^(alter|drop) table/i;

// The driver is far slower at making an object of each row than JavaScript is.
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    return row;
  };
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

// Kysely prepares every query afresh, which costs more than running most of ours.
function cacheStatements(database) {
  const statements = new Map();
  const prepare = database.prepare.bind(database);
  database.prepare = (sql) => {
    // A migration changes what `select *` gives.
    if (statements.size > MAX_CACHED_STATEMENTS || CHANGES_TABLE.test(sql)) statements.clear();
    if (!statements.has(sql)) statements.set(sql, withQuickRows(prepare(sql)));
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
  // 16 MB of log, in which the busiest pages repeat, so that a checkpoint has fewer to copy.
  database.pragma("wal_autocheckpoint = 4000");
  database.pragma("foreign_keys = ON");
  database.pragma("temp_store = MEMORY");
  cacheStatements(database);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriteFirstDriver({ database }),
    createAdapter: () => new RollbackSafeAdapter(),
  });
}
