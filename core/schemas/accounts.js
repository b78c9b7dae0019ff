import { z } from "zod";
import { TIER_NAMES } from "../tiers.js";
import { emailField, idField, markupField, optionalText, requiredText } from "./fields.js";

const codeField = z
  .string("Enter the 6-digit code.")
  .trim()
  .regex(/^\d{6}$/, "Enter the 6-digit code.");

export const signInSchema = z.object({ email: emailField, code: codeField.optional() });

export const accessRequestSchema = z.object({
  company: requiredText("the company's name"),
  country: requiredText("the country", 80),
  contactName: requiredText("the contact's name"),
  email: emailField,
});

const tierField = z.enum(TIER_NAMES, "Choose a tier.");

export const accessApprovalSchema = z.object({ tier: tierField.default("none") });

export const personSchema = z.object({ name: requiredText("the name"), email: emailField });

const roleField = z.enum(["member", "admin"], "Choose member or admin.");

export const invitationSchema = personSchema.extend({ role: roleField.default("member") });

export const userChangeSchema = z.object({ active: z.boolean(), role: roleField }).partial();

export const partnerSchema = z.object({
  companyName: requiredText("the company's name"),
  country: requiredText("the country", 80),
  tier: tierField,
  managerId: idField.optional(),
});

/** A new agency comes with its first admin, so that someone can sign in. */
export const newPartnerSchema = partnerSchema.extend({ admin: personSchema });

export const brandSchema = z.object({ defaultMarkupPct: markupField });

export const DEFAULT_ALERTS = { requests: true, bookings: true, chat: true, email: true };

export const alertsSchema = z
  .object(Object.fromEntries(Object.keys(DEFAULT_ALERTS).map((kind) => [kind, z.boolean()])))
  .partial();

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

const VALID_DAYS_HINT = "A quote can be valid for 1 to 90 days.";

export const operatorSchema = z.object({
  name: requiredText("the company's name"),
  timeZone: requiredText("the time zone", 60).refine(
    isTimeZone,
    "Enter a time zone such as Asia/Bangkok.",
  ),
  email: z.union([z.literal(""), emailField], "Enter an email address, or leave this empty."),
  phone: optionalText("the phone number", 40),
  website: optionalText("the website", 120),
  /** Trading names and abbreviations, which are also kept out of white-label copies. */
  otherNames: z.array(requiredText("the name")).max(20, "Give at most 20 other names."),
  terms: optionalText("the terms", 10_000),
  quoteValidDays: z.int(VALID_DAYS_HINT).min(1, VALID_DAYS_HINT).max(90, VALID_DAYS_HINT),
});
