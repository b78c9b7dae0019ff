import { z } from "zod";
import { extractionSchema } from "../../core/schemas/request.js";
import { warmDrafter } from "../requests/drafter.js";
import { extractRequest } from "./extraction.js";

const count = z.number().nullable();
const day = z.string().nullable();
const words = z.array(z.string());

const extractionAnswer = z.object({
  pax: count,
  startDate: day,
  endDate: day,
  destinations: words,
  hotelTier: count,
  notes: z.string(),
  title: z.string(),
  freePlaces: z.number().optional(),
  singles: z.number().optional(),
  wishes: z.record(z.string(), z.unknown()).describe("As POST /rfqs takes them"),
  evidence: z.record(z.string(), words).describe("The words behind each field"),
  guesses: z.record(z.string(), z.string()).describe("What was assumed, by field"),
  unknownPlaces: words.describe("Asked for, but not in the catalogue"),
  doubtfulPlaces: words.describe("Named, but perhaps ruled out; left for the agent to add"),
  questions: z.array(z.object({ field: z.string(), text: z.string() })),
});

export const extractionRoutes = [
  {
    route: "POST /rfqs/extract",
    access: "any",
    summary: "Read a client's email into a request's fields; nothing is stored",
    body: extractionSchema,
    answer: extractionAnswer,
    handle(ctx, { body }) {
      warmDrafter(ctx);
      return extractRequest(ctx, body.text);
    },
  },
];
