import { resolve } from "node:path";
import { z } from "zod";

const address = (protocol, example) =>
  z.url({ protocol, error: `must be an address such as ${example}` }).optional();

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const LOG_LEVELS = ["silent", "error", "warn", "info"];

const settings = z.object({
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: address(/^postgres(ql)?$/, "postgres://user:password@host/database"),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
  MAIL_FROM: z.email("must be an email address").optional(),
  LLM_URL: address(/^https?$/, "http://127.0.0.1:8080/v1"),
  LLM_MODEL: z.string().default("default"),
  TRUST_PROXY: z.string().default("loopback"),
  RATE_LIMIT: wholeNumber(1, 100_000_000).default(1200),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

const LOOPBACK_HOSTS = ["127.0.0.1", "localhost", "::1"];

/** An empty variable counts as unset. */
export function readConfig(environment, { demo = false, preview = false } = {}) {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}.`);
  if (demo && !LOOPBACK_HOSTS.includes(data.HOST)) {
    throw new Error("HOST must be 127.0.0.1 for the demo, because it signs in by email alone.");
  }
  return {
    demo,
    preview,
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR ?? (demo ? "demo-data" : "data")),
    databaseUrl: data.DATABASE_URL,
    // The demo's people are fictional, so it mails nobody.
    smtpUrl: demo ? undefined : data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    llmUrl: data.LLM_URL,
    llmModel: data.LLM_MODEL,
    trustProxy: data.TRUST_PROXY,
    rateLimit: data.RATE_LIMIT,
    logLevel: data.LOG_LEVEL,
  };
}
