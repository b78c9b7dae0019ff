import pg from "pg";

const { INT8, NUMERIC } = pg.types.builtins;

export function postgresPool(connectionString, log) {
  // Counts and sums come back as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, max: 12, connectionTimeoutMillis: 10_000 });
  // Without both listeners, a dropped connection ends the process.
  const report = (err) => log.warn({ err }, "A database connection was lost");
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", report));
  return pool;
}
