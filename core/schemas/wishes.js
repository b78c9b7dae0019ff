// What a client wants beyond pax, dates, places and stars. Every key is optional.
import { z } from "zod";
import { MAX_DESTINATIONS, MAX_PAX, MAX_TOUR_DAYS } from "../limits.js";
import { dayField, hotelTierField, positiveAmountField, requiredText } from "./fields.js";

export const PROGRAM_TYPES = ["tour", "incentive", "meeting"];
export const EVENT_KINDS = ["gala", "conference", "teamBuilding"];
export const DIETS = ["vegetarian", "vegan", "halal", "kosher", "glutenFree", "allergy"];
export const PACES = ["relaxed", "standard", "packed"];
export const INTERESTS = [
  "culture",
  "history",
  "food",
  "nature",
  "beach",
  "adventure",
  "cruise",
  "markets",
  "wellness",
  "golf",
  "photography",
  "family",
  "community",
  "nightlife",
];
export const GUIDE_LANGUAGES = ["en", "fr", "de", "es", "it", "ru", "zh", "ja", "ko", "vi"];

export const placeField = requiredText("a place", 80);

const eventWish = z.object({
  kind: z.enum(EVENT_KINDS),
  /** 0.5 is a half day. A gala has no length. */
  days: z.number().min(0.5).max(10).multipleOf(0.5).optional(),
  date: dayField("the event's date").optional(),
  place: placeField.optional(),
});

const dietWish = z.object({
  kind: z.enum(DIETS),
  count: z.int().min(1).max(MAX_PAX).optional(),
  note: requiredText("the diet's details", 200).optional(),
});

const stayWish = z.object({
  place: placeField,
  /** 0 asks for a day trip. */
  nights: z.int().min(0).max(MAX_TOUR_DAYS).optional(),
  hotelTier: hotelTierField.optional(),
});

export const wishesSchema = z
  .object({
    programType: z.enum(PROGRAM_TYPES),
    /** For each paying guest. */
    budgetPerPax: positiveAmountField,
    events: z.array(eventWish).max(10),
    diets: z.array(dietWish).max(12),
    limitedMobility: z.boolean(),
    pace: z.enum(PACES),
    interests: z.array(z.enum(INTERESTS)).max(INTERESTS.length),
    stays: z.array(stayWish).max(MAX_DESTINATIONS),
    arrivalPlace: placeField,
    departurePlace: placeField,
    avoidPlaces: z.array(placeField).max(MAX_DESTINATIONS),
    guideLanguage: z.enum(GUIDE_LANGUAGES),
    /** Wishes that were not understood, word for word, for ops. */
    other: z.array(requiredText("a wish", 500)).max(30),
  })
  .partial();
