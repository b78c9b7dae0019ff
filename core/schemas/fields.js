// Field rules shared by the app's forms and the server's routes. `what` reads as "the lead name".
import { z } from "zod";
import { MAX_MARKUP_PCT, MAX_PAX, MIN_PAX } from "../limits.js";
import { exact, isAboveZero, toAmount } from "../money.js";

const sentence = (text) => `${text[0].toUpperCase()}${text.slice(1)}.`;

export const optionalText = (what, max) =>
  z
    .string(`Enter ${what}.`)
    .trim()
    // Half an emoji, as a cut-off paste leaves, would be stored as something else.
    .overwrite((text) => text.replace(/[\ud800-\udfff]/gu, "\ufffd"))
    .max(max, sentence(`${what} can have at most ${max.toLocaleString("en-US")} characters`))
    // PostgreSQL cannot store NUL.
    .refine((text) => !text.includes("\0"), sentence(`${what} has an unreadable character`));

export const requiredText = (what, max = 120) => optionalText(what, max).min(1, `Enter ${what}.`);

/** Any short word is accepted, so that an id which is not ours is a 404 and not a 400. */
export const idField = z.string("An id is needed.").regex(/^[\w-]{1,64}$/, "This is not an id.");

export const emailField = z
  .string("Enter an email address.")
  .trim()
  .toLowerCase()
  .max(254, "This email address is too long.")
  .pipe(z.email("Enter an email address such as name@agency.com."));

export const dayField = (what) =>
  z.iso
    .date({
      error: ({ input }) =>
        input ? `Write ${what} as a real day, such as 2027-03-14.` : `Choose ${what}.`,
      abort: true,
    })
    .refine((day) => day >= "1900" && day < "2100", sentence(`${what} is out of range`));

export const futureDayField = (what, today) =>
  dayField(what).refine((day) => day > today, sentence(`${what} must be later than today`));

export const paxField = z
  .number("Enter the number of travellers.")
  .int("Travellers must be a whole number.")
  .min(MIN_PAX, `A group needs at least ${MIN_PAX} travellers.`)
  .max(MAX_PAX, `A group can have at most ${MAX_PAX} travellers.`);

export const HOTEL_TIERS = [3, 4, 5];

export const hotelTierField = z.literal(HOTEL_TIERS, "Choose 3, 4 or 5 stars.");

const AMOUNT_HINT = "Enter an amount such as 1250.00, with no thousands separator.";

/** A decimal comma is what many phone keypads offer; two decimals at most keeps it unambiguous. */
export const amountField = z
  .string(AMOUNT_HINT)
  .trim()
  .regex(/^\d{1,9}([.,]\d{1,2})?$/, AMOUNT_HINT)
  .transform((text) => toAmount(text.replace(",", ".")));

export const positiveAmountField = amountField.refine(
  isAboveZero,
  "The amount must be above zero.",
);

export const markupField = z
  .number("Enter the markup as a number, such as 15.")
  .min(0, "The markup cannot be negative.")
  .max(MAX_MARKUP_PCT, `The markup can be at most ${MAX_MARKUP_PCT}%.`)
  .refine((pct) => exact(pct).decimalPlaces() <= 2, "Use at most two decimals.");
