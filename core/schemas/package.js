import { z } from "zod";
import { MAX_TOUR_DAYS } from "../limits.js";
import { compareAmounts } from "../money.js";
import { SCENES } from "./catalogueTables.js";
import {
  dayField,
  hotelTierField,
  optionalText,
  positiveAmountField,
  requiredText,
} from "./fields.js";

export const PACKAGE_KINDS = ["tour", "incentive", "meeting"];
export const PACKAGE_SORTS = ["listed", "cheapest", "dearest", "shortest", "longest"];
export const DAY_MEALS = ["breakfast", "lunch", "dinner"];
export const MAX_COVER_MB = 2;
export const MAX_PACKAGE_TITLE = 120;

const MAX_PRICE_PER_PAX = 100_000;
const MAX_LINES = 30;
const MAX_CLOSED_PERIODS = 200;

/** Typed one to a line, so blank lines are dropped. */
const lines = (what) =>
  z
    .array(optionalText("each line", 500), `Enter ${what}.`)
    .overwrite((typed) => typed.filter(Boolean))
    .max(MAX_LINES, `Use at most ${MAX_LINES} lines.`);

const emptyAsNull = (field) => field.nullish().transform((text) => text || null);

const packageDaySchema = z.object({
  city: requiredText("the day's place", 80),
  heading: requiredText("the day's heading"),
  items: lines("what happens").min(1, "Say what happens on this day."),
  meals: z
    .array(z.enum(DAY_MEALS))
    .default([])
    .transform((meals) => DAY_MEALS.filter((meal) => meals.includes(meal))),
  overnight: emptyAsNull(optionalText("the overnight place", 80)),
  hotel: emptyAsNull(optionalText("the hotel", 160)),
});

const dayPlan = z
  .array(packageDaySchema, "Add at least one day.")
  .min(1, "Add at least one day.")
  .max(MAX_TOUR_DAYS, `A package can last at most ${MAX_TOUR_DAYS} days.`)
  .superRefine((days, check) => {
    const index = days.slice(0, -1).findIndex((day) => !day.overnight);
    if (index < 0) return;
    const message = `Say where the group sleeps after day ${index + 1}.`;
    check.addIssue({ code: "custom", path: [index, "overnight"], message });
  });

/** Both ends count. A group cannot start on these days; it may still be travelling through them. */
const closedPeriodSchema = z
  .object({ from: dayField("the first closed day"), to: dayField("the last closed day") })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    message: "The last closed day cannot be before the first.",
  });

export const packageSchema = z.object({
  title: requiredText("the title", MAX_PACKAGE_TITLE),
  kind: z.enum(PACKAGE_KINDS, "Choose tour, incentive or meeting."),
  summary: requiredText("the summary", 1000),
  hotelTier: hotelTierField,
  pricePerPax: positiveAmountField.refine(
    (price) => compareAmounts(price, MAX_PRICE_PER_PAX) <= 0,
    `The price can be at most ${MAX_PRICE_PER_PAX} a traveller.`,
  ),
  scene: z.enum(SCENES, "Choose a cover."),
  dayPlan,
  inclusions: lines("what is included").default([]),
  exclusions: lines("what is not included").default([]),
  closedDates: z
    .array(closedPeriodSchema)
    .max(MAX_CLOSED_PERIODS, `Use at most ${MAX_CLOSED_PERIODS} closed periods.`)
    .default([]),
});

export const packageEditSchema = packageSchema.extend({
  version: z.int32("Name the version that you edited."),
});
