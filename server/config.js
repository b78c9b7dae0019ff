import { isIP } from "node:net";
import { resolve } from "node:path";
import { z } from "zod";

// A bare # or / in a password ends it early, and the user is then taken for the host.
function isLoginEscaped(text) {
  const { username, password, pathname, hash } = new URL(text);
  try {
    decodeURIComponent(`${username}:${password}`);
    return !`${pathname}${hash}`.includes("@") && !/^[^@]*\?[^=]*@/.test(text);
  } catch {
    return false;
  }
}

function address(start, example) {
  const form = { error: `must be an address such as ${example}`, abort: true };
  return z
    .string()
    .regex(start, form)
    .refine((text) => URL.canParse(text), {
      ...form,
      error: `${form.error}, with any login percent-encoded`,
    })
    .refine(isLoginEscaped, "must have its user and password percent-encoded, as %25 for %");
}

const wholeNumber = (min, max) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const isHost = (text) => isIP(text) > 0 || (/^[\w.-]+$/.test(text) && /[a-z]/i.test(text));

const PROXY_GROUPS = ["loopback", "linklocal", "uniquelocal"];

// Stricter than Fastify, which would read a count of hops such as 1 as the address 0.0.0.1.
function isProxy(text) {
  const [, ip, prefix = 1] = text.match(/^([^/%]+)(?:\/(\d+))?$/) ?? [];
  const bits = { 4: 32, 6: 128 }[isIP(ip)];
  return PROXY_GROUPS.includes(text) || (prefix >= 1 && prefix <= bits);
}

const LOG_LEVELS = ["silent", "error", "warn", "info"];

const settings = z.object({
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: z
    .string()
    .refine(isHost, "must be an IP address or a host name, with no port")
    .default("127.0.0.1"),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: address(/^postgres(ql)?:\/\//, "postgres://user:password@host/database").optional(),
  SMTP_URL: address(/^smtps?:\/\/[^/?#]/, "smtps://user:password@mail.example.com").optional(),
  MAIL_FROM: z.email("must be an email address, with no name").optional(),
  LLM_URL: address(/^https?:\/\//, "http://127.0.0.1:8080/v1")
    // `fetch` refuses a login, and the model's path is added at the end.
    .regex(/^[^@?#]*$/, "must have no user, password or query")
    .optional(),
  LLM_MODEL: z.string().default("default"),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(",").every((entry) => isProxy(entry.trim())),
      "must list your proxies' addresses or ranges, such as loopback,10.0.0.0/8",
    )
    .default("loopback"),
  RATE_LIMIT: wholeNumber(1, 100_000_000).default(1200),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

const LOOPBACK_HOSTS = ["127.0.0.1", "localhost", "::1"];

/** A blank variable counts as unset. */
export function readConfig(environment, { demo = false, preview = false } = {}) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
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
