#!/usr/bin/env node
import { Command } from "commander";
import { personSchema } from "../core/schemas/accounts.js";
import { emailField } from "../core/schemas/fields.js";
import { getWelcome } from "./accounts/profile.js";
import { issueCode } from "./accounts/signIn.js";
import { addUser } from "./accounts/users.js";
import { version } from "./app.js";
import { addCatalogueCommands } from "./catalogue/commands.js";
import { readConfig } from "./config.js";
import { launch, prepareDatabase } from "./launch.js";
import { closeContext, openContext } from "./platform/context.js";
import { parseOrRefuse } from "./platform/errors.js";
import { backUp } from "./upkeep/backup.js";
import { moveToPostgres } from "./upkeep/moveToPostgres.js";

const SETTINGS_HELP = `
Settings, from the environment:
  PORT          port to listen on (4000)
  HOST          address to listen on (127.0.0.1)
  DATA_DIR      where the SQLite database lives (./data, or ./demo-data for the demo)
  DATABASE_URL  PostgreSQL, in place of SQLite
  SMTP_URL      your mail server, for sign-in codes and invitations
  MAIL_FROM     sender address (the company's email address)
  LLM_URL       an OpenAI-compatible model that you host (none); LLM_MODEL names it
  TRUST_PROXY   addresses or ranges of your reverse proxies, with commas (loopback)
  RATE_LIMIT    requests a minute for each user (1200)
  LOG_LEVEL     silent, error, warn or info (info)`;

const print = (line) => process.stdout.write(`${line}\n`);

const FOLDER_FAULTS = [
  [/^(EEXIST|ENOTDIR)$/, "It must be a folder, but a file is in the way."],
  [/^(EACCES|EPERM|EROFS|SQLITE_CANTOPEN|SQLITE_READONLY)/, "This user cannot write there."],
  [/^SQLITE_(NOTADB|CORRUPT)/, "Its database is damaged. Restore a backup."],
];

function explainOpenFailure({ code = "", message }, { databaseUrl, dataDir }) {
  if (databaseUrl) return `Cannot use DATABASE_URL. ${message}`;
  const [, cause = message] = FOLDER_FAULTS.find(([codes]) => codes.test(code)) ?? [];
  return `Cannot use ${dataDir} as DATA_DIR. ${cause}`;
}

async function open(options, seed) {
  const config = readConfig(process.env, options);
  const ctx = await openContext(config).catch((error) => {
    throw new Error(explainOpenFailure(error, config));
  });
  await prepareDatabase(ctx, seed);
  return ctx;
}

/** Runs one piece of work on the real database, which may be serving at the same time. */
async function withContext(work) {
  const ctx = await open();
  try {
    await work(ctx);
  } finally {
    await closeContext(ctx);
  }
}

async function serve(ctx) {
  const { url, stop } = await launch(ctx);
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, stop);
  return url;
}

const program = new Command("tour-partner")
  .description("The server through which travel agencies book an operator's group tours.")
  .version(version)
  .addHelpText("after", SETTINGS_HELP);

program
  .command("demo")
  .description("serve the API and the app in a browser, on fictional sample data")
  .action(async () => {
    const ctx = await open({ demo: true, preview: true }, async (ctx) => {
      print("Setting up the sample operator.");
      const { seedDemo } = await import("./demo/index.js");
      await seedDemo(ctx);
    });
    const { accounts } = await getWelcome(ctx);
    print(`\nTour Partner demo: ${await serve(ctx)}\n\nSign in as:`);
    for (const { email, role, companyName, tier } of accounts) {
      const who = companyName ? `${role} of ${companyName} (tier: ${tier})` : "account manager";
      print(`  ${email.padEnd(28)}${who}`);
    }
  });

program
  .command("serve")
  .description("serve the API for a real operator, starting empty")
  .option("--preview", "also serve the app in a browser")
  .action(async ({ preview }) => {
    const ctx = await open({ preview });
    print(`Tour Partner is serving at ${await serve(ctx)}`);
    if (!ctx.sendMail) print("SMTP_URL is not set, so give out codes with `sign-in-code`.");
  });

program
  .command("add-ops <email> <name...>")
  .description("create an account manager")
  .action((email, name) =>
    withContext(async (ctx) => {
      const person = parseOrRefuse(personSchema, { email, name: name.join(" ") });
      await addUser(ctx, { ...person, role: "ops" });
      print(`${person.name} can now sign in as ${person.email}`);
    }),
  );

program
  .command("sign-in-code <email>")
  .description("print a one-time sign-in code")
  .action((email) =>
    withContext(async (ctx) => {
      const code = await issueCode(ctx, parseOrRefuse(emailField, email)).catch((error) => {
        if (error.code !== "not_invited") throw error;
        // The usual cause is a DATA_DIR other than the server's.
        const place = ctx.config.databaseUrl ? "the database at DATABASE_URL" : ctx.config.dataDir;
        throw new Error(`${email} has no active account in ${place}.`);
      });
      print(`One-time code, valid for 10 minutes: ${code}`);
    }),
  );

program
  .command("backup <file>")
  .description("copy the SQLite database to a new file, also while it is serving")
  .action(async (file) => {
    await backUp(readConfig(process.env), file);
    print(`Backed up to ${file}`);
  });

program
  .command("move-to-postgres")
  .description("copy everything from DATA_DIR into the empty database at DATABASE_URL")
  .action(async () => {
    const rows = await moveToPostgres(readConfig(process.env));
    print(`Copied ${rows} rows. Start the server with the same DATABASE_URL.`);
  });

addCatalogueCommands(program, { withContext, print });

await program.parseAsync().catch((error) => program.error(`error: ${error.message || error.code}`));
