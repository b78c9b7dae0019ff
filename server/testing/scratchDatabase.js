import { randomBytes } from "node:crypto";

/** A new database on the PostgreSQL server in TEST_POSTGRES_URL; undefined when that is unset. */
export async function scratchPostgresUrl() {
  if (!process.env.TEST_POSTGRES_URL) return undefined;
  const { default: pg } = await import("pg");
  const url = new URL(process.env.TEST_POSTGRES_URL);
  const admin = new pg.Client(url.href);
  await admin.connect();
  url.pathname = `test_${randomBytes(8).toString("hex")}`;
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}
