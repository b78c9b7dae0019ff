import { findAskThreadId } from "../chat/threads.js";
import { getOperator } from "./operator.js";
import { getPartner } from "./partners.js";
import { getUser } from "./users.js";

/** All that the app needs to know about whoever is signed in. */
export async function getProfile(ctx, { id, partnerId }) {
  const partner = partnerId && (await getPartner(ctx, partnerId));
  return {
    user: await getUser(ctx, id),
    partner,
    manager: partner && (await getUser(ctx, partner.managerId)),
    askThreadId: partner && (await findAskThreadId(ctx, partnerId)),
    operator: await getOperator(ctx),
    demo: ctx.config.demo,
  };
}

/** Only the demo names its accounts, for its sign-in screen. */
export async function getWelcome(ctx) {
  const { demo } = ctx.config;
  const accounts = ctx.db
    .selectFrom("users")
    .leftJoin("partners", "partners.id", "users.partnerId")
    .select(["email", "name", "role", "companyName", "tier"])
    .where("active", "=", 1)
    .orderBy("users.id")
    .limit(20);
  return {
    operatorName: (await getOperator(ctx)).name,
    demo,
    accounts: demo ? await accounts.execute() : [],
  };
}
