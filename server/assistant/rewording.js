import { z } from "zod";
import { askModel } from "../platform/languageModel.js";

const INSTRUCTIONS = `Reword this answer from a tour operator to a travel agent so that it reads
naturally. Keep every name, figure, date and reference exactly as written and in the same order,
and keep every "no" and "not". Add nothing.`;

const MOST_GROWTH = 1.5;

// Figures, and the words whose loss or arrival would change what a figure means.
const FIGURE = new RegExp(
  [
    /[$€£]?\d+(?:[.,:]\d+)*%?/,
    /\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)/,
    /\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|half|free)\b/,
    /\b(?:(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million)\b/,
    /\b(?:[Nn]o|[Nn]ot|[Nn]othing|[Nn]one|[Nn]ever)\b|n't\b|https?:|www\./,
  ]
    .map(({ source }) => source)
    .join("|"),
  "g",
);

const figuresOf = (text) => (text.match(FIGURE) ?? []).join(" ").toLowerCase();

/**
 * The model's wording, if there is a model and it kept the figures; otherwise the text as it was.
 * It never sees the question, so nothing that a user types can instruct it or leak to it.
 */
export async function reword(ctx, facts) {
  const schema = z.object({ answer: z.string().trim().min(1) });
  const { answer } =
    (await askModel(ctx, { instructions: INSTRUCTIONS, input: facts, schema })) ?? {};
  const isFaithful =
    answer?.length <= facts.length * MOST_GROWTH && figuresOf(answer) === figuresOf(facts);
  return isFaithful ? answer : facts;
}
