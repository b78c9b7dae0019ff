import { z } from "zod";

const text = z.string();
const texts = z.array(text);

export const packageCardAnswer = z.object({
  id: text,
  title: text,
  kind: text,
  cities: texts,
  days: z.number(),
  hotelTier: z.number(),
  pricePerPax: text,
  currency: text,
  discountPct: z.number(),
  netPerPax: text,
  active: z.boolean(),
  scene: text,
  coverUrl: text.nullable(),
});

export const packageDayAnswer = z.object({
  day: z.number(),
  city: text,
  overnight: text.nullable(),
  places: texts,
  heading: text,
  items: texts,
  hotel: text.nullable(),
  meals: texts,
});

export const packageAnswer = packageCardAnswer.extend({
  version: z.number(),
  summary: text,
  route: z.array(z.object({ place: text, nights: z.number(), day: z.number() })),
  dayPlan: z.array(packageDayAnswer),
  inclusions: texts,
  exclusions: texts,
  closedDates: z.array(z.object({ from: text, to: text })),
});

export const packageCitiesAnswer = z.object({
  items: z.array(z.object({ name: text, packages: z.number() })),
});
