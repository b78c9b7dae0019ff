import { z } from "zod";
import { tourLength } from "../days.js";
import { MAX_BRIEF_CHARS, MAX_DESTINATIONS, MAX_PAX, MAX_TOUR_DAYS } from "../limits.js";
import { dayField, hotelTierField, optionalText, paxField } from "./fields.js";
import { placeField, wishesSchema } from "./wishes.js";

const headCount = (what) =>
  z
    .int(`${what} must be a whole number.`)
    .min(0, `${what} cannot be negative.`)
    .max(MAX_PAX, `${what} cannot outnumber the travellers.`);

/** The brief: all that the planner is told. */
export const briefFields = z.object({
  pax: paxField,
  startDate: dayField("the start date"),
  endDate: dayField("the end date"),
  destinations: z
    .array(placeField, "Choose at least one destination.")
    .min(1, "Choose at least one destination.")
    .max(MAX_DESTINATIONS, `Choose at most ${MAX_DESTINATIONS} destinations.`),
  hotelTier: hotelTierField,
  freePlaces: headCount("Free places").optional(),
  singles: headCount("Single rooms").optional(),
  wishes: wishesSchema.optional(),
});

export const requestFields = briefFields.extend({
  title: optionalText("the request's name", 120).optional(),
  notes: optionalText("the notes", 10_000).optional(),
  rawEmail: optionalText("the email", MAX_BRIEF_CHARS).optional(),
});

/** Adds the rules that span fields or depend on the destination's day. */
export const withBriefRules = (fields, today) =>
  fields.superRefine(({ pax, startDate, endDate, freePlaces = 0, singles = 0 }, check) => {
    const refuse = (field, message) => check.addIssue({ code: "custom", path: [field], message });
    if (startDate <= today) refuse("startDate", "The start date must be later than today.");
    if (endDate < startDate) refuse("endDate", "The end date cannot be before the start date.");
    if (tourLength(startDate, endDate) > MAX_TOUR_DAYS) {
      refuse("endDate", `A tour can last at most ${MAX_TOUR_DAYS} days.`);
    }
    if (freePlaces >= pax) refuse("freePlaces", "At least one traveller must pay.");
    if (singles > pax) refuse("singles", "Single rooms cannot outnumber the travellers.");
  });

export const extractionSchema = z.object({ text: optionalText("the email", MAX_BRIEF_CHARS) });
