import { z } from "zod";
import { TIER_NAMES } from "../../core/tiers.js";

const text = z.string();
const role = z.enum(["member", "admin", "ops"]);
const tier = z.enum(TIER_NAMES);

/** Whether the invitation went out by email. */
export const emailed = { emailed: z.boolean() };

export const signInAnswer = z
  .object({ token: text, role, delivery: z.enum(["email", "manager"]) })
  .partial();

export const welcomeAnswer = z.object({
  operatorName: text,
  demo: z.boolean(),
  accounts: z.array(
    z.object({
      email: text,
      name: text,
      role,
      companyName: text.nullable(),
      tier: tier.nullable(),
    }),
  ),
});

export const alertsAnswer = z.record(text, z.boolean());

export const userAnswer = z.object({
  id: text,
  partnerId: text.nullable(),
  email: text,
  name: text,
  role,
  active: z.boolean(),
});

export const partnerAnswer = z.object({
  id: text,
  companyName: text,
  country: text,
  tier,
  discountPct: z.number(),
  slaHours: z.number(),
  logoUrl: text.nullable(),
  defaultMarkupPct: z.number(),
  managerId: text,
});

export const operatorAnswer = z.object({
  name: text,
  timeZone: text,
  email: text,
  phone: text,
  website: text,
  otherNames: z.array(text),
  terms: text,
  quoteValidDays: z.number(),
});

export const brandAnswer = z.object({
  companyName: text,
  defaultMarkupPct: z.number(),
  logo: text.nullable(),
});

export const profileAnswer = z.object({
  user: userAnswer.extend({ alerts: alertsAnswer }),
  partner: partnerAnswer.nullable(),
  manager: userAnswer.pick({ id: true, name: true, email: true }).nullable(),
  askThreadId: text.nullable(),
  operator: operatorAnswer,
  demo: z.boolean(),
});

export const accessStatus = z.enum(["new", "approved", "rejected", "merged"]);

export const accessRequestAnswer = z.object({
  id: text,
  company: text,
  country: text,
  contactName: text,
  email: text,
  status: accessStatus,
  createdAt: text,
});
