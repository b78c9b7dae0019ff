import { randomInt } from "node:crypto";
import { refundAllowance, spendAllowance } from "../platform/allowances.js";
import { forbidden, Refusal } from "../platform/errors.js";
import { sha256 } from "../platform/idempotency.js";
import { transact } from "../platform/transact.js";
import { getOperator } from "./operator.js";
import { openSession } from "./sessions.js";

const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const CODES_AT_ONCE = { max: 5, minutes: 15, what: "codes were sent to this address" };
const CODES_A_DAY = { max: 20, minutes: 24 * 60, what: "codes were sent to this address" };
// Holds back uninvited addresses only, so one person's guesses never shut out their office.
const REFUSALS = { max: 300, minutes: 15, what: "sign-ins were refused from this network" };

const newCode = () => String(randomInt(1_000_000)).padStart(6, "0");
const hashCode = (user, code) => sha256(`${user.id}:${code}`);
const notInvited = () => forbidden("This email address has not been invited.", "not_invited");

function badCode(message) {
  return new Refusal(403, "bad_code", message, { fields: { code: message } });
}

const findActiveUser = (ctx, email) =>
  ctx.db
    .selectFrom("users")
    .select(["id", "email", "role"])
    .where("email", "=", email)
    .where("active", "=", 1)
    .executeTakeFirst();

function storeCode(ctx, user, code) {
  const stored = {
    codeHash: hashCode(user, code),
    triesLeft: CODE_TRIES,
    expiresAt: new Date(+ctx.now() + CODE_MINUTES * 60_000).toISOString(),
  };
  return ctx.db
    .insertInto("signInCodes")
    .values({ userId: user.id, ...stored })
    .onConflict((clash) => clash.column("userId").doUpdateSet(stored))
    .execute();
}

/** For the command line, where the operator has no mail server or it is down. */
export async function issueCode(ctx, email) {
  const user = await findActiveUser(ctx, email);
  if (!user) throw notInvited();
  const code = newCode();
  await storeCode(ctx, user, code);
  return code;
}

async function emailCode(ctx, user) {
  const [recent, daily] = [`codes:${user.id}`, `daily-codes:${user.id}`];
  await spendAllowance(ctx, recent, CODES_AT_ONCE);
  await spendAllowance(ctx, daily, CODES_A_DAY);
  const code = newCode();
  const mail = {
    operator: await getOperator(ctx),
    to: user.email,
    subject: "Your Tour Partner sign-in code",
    text: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.\n`,
  };
  await ctx.sendMail(mail).catch(async (error) => {
    // Or trying again while the mail server is down would shut the user out for the day.
    for (const key of [recent, daily]) await refundAllowance(ctx, key);
    throw error;
  });
  // Stored last, so a mail failure leaves a code from the command line usable.
  await storeCode(ctx, user, code);
}

async function redeemCode(ctx, user, code) {
  const stored = await ctx.db
    .updateTable("signInCodes")
    .set((eb) => ({ triesLeft: eb("triesLeft", "-", 1) }))
    .where("userId", "=", user.id)
    .where("triesLeft", ">", 0)
    .where("expiresAt", ">", ctx.now().toISOString())
    .returning("codeHash")
    .executeTakeFirst();
  const spent = () => badCode("This code is no longer valid. Ask for a new one.");
  if (!stored) throw spent();
  if (stored.codeHash !== hashCode(user, code)) throw badCode("That is not the right code.");
  return transact(ctx, async (ctx) => {
    const { numDeletedRows } = await ctx.db
      .deleteFrom("signInCodes")
      .where("userId", "=", user.id)
      .where("codeHash", "=", stored.codeHash)
      .executeTakeFirst();
    if (!numDeletedRows) throw spent();
    return openSession(ctx, user.id);
  });
}

/** `{ token, role }`, or `{ delivery }` when a code is needed first. */
export async function signIn(ctx, { email, code }, address) {
  const user = await findActiveUser(ctx, email);
  if (ctx.config.demo) {
    if (!user) throw notInvited();
    return { token: await openSession(ctx, user.id), role: user.role };
  }
  if (!user) {
    await spendAllowance(ctx, `refusals:${address}`, REFUSALS);
    throw notInvited();
  }
  if (code) return { token: await redeemCode(ctx, user, code), role: user.role };
  if (!ctx.sendMail) return { delivery: "manager" };
  await emailCode(ctx, user);
  return { delivery: "email" };
}
