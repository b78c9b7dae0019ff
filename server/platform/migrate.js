import { readdir } from "node:fs/promises";
import { DEFAULT_MIGRATION_TABLE, Migrator } from "kysely";

const folder = new URL("./migrations/", import.meta.url);

export async function loadMigrations() {
  const files = (await readdir(folder)).sort();
  const entries = files.map(async (file) => [file.slice(0, -3), await import(folder + file)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** Applies all that is pending in one transaction, or nothing. */
export async function migrate(db, migrations) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const history = db.selectFrom(DEFAULT_MIGRATION_TABLE).select("name");
  const applied = await history.execute().catch(() => {
    throw new Error(`The database cannot be opened: ${error.message || error.code}`);
  });
  if (applied.some(({ name }) => !(name in migrations))) {
    throw new Error("This database was written by a newer release. Upgrade tour-partner.");
  }
  throw new Error(`The database could not be upgraded, and is unchanged: ${error.message}`);
}
