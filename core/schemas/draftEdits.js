// What ops can do to a draft proposal. The review screen and the server use the same rules.
import { z } from "zod";
import { MAX_TOUR_DAYS } from "../limits.js";
import { amountField, optionalText, requiredText } from "./fields.js";
import { briefFields } from "./request.js";
import { placeField } from "./wishes.js";

/** In the order that a pricing table shows them. */
export const LINE_KINDS = [
  "hotel",
  "cruise",
  "transport",
  "guide",
  "meal",
  "activity",
  "event",
  "other",
  "flight",
];
export const LINE_BASES = ["person", "room", "vehicle", "guide", "group"];

const count = (what, max) =>
  z
    .int(`${what} must be a whole number.`)
    .min(1, `${what} must be at least 1.`)
    .max(max, `${what} can be at most ${max.toLocaleString("en-US")}.`);

const lineId = requiredText("the line", 400);
const label = requiredText("the line's name", 200);
const day = count("The day", MAX_TOUR_DAYS);
const position = z.int().min(0).max(100);
const supplier = requiredText("a name from the catalogue", 200);
const cost = amountField.nullable().optional();

/** Its quantity is the group's count of the basis, `times` over. */
export const newLineFields = z.object({
  label,
  kind: z.enum(LINE_KINDS, "Choose the kind of line."),
  basis: z.enum(LINE_BASES, "Choose what the price is for."),
  times: count("The number of times", 1000),
  unit: amountField,
  cost,
});

export const lineChangeFields = z.object({
  label: label.optional(),
  qty: count("The quantity", 100_000).optional(),
  unit: amountField.optional(),
  cost,
});

export const dayTextFields = z.object({
  heading: requiredText("the day's heading", 160).optional(),
  items: z
    .array(requiredText("what happens", 1000))
    .min(1, "Say what happens on this day.")
    .max(30, "A day can have at most 30 paragraphs.")
    .optional(),
  /** Only in a draft built by hand; otherwise the route decides. */
  city: placeField.optional(),
  hotel: optionalText("the hotel", 200).optional(),
});

export const programTextFields = z.object({
  title: requiredText("the title", 160).optional(),
  intro: optionalText("the introduction", 2000).optional(),
});

const edit = (type, fields) => z.object({ type: z.literal(type), ...fields });

export const draftEditSchema = z.discriminatedUnion("type", [
  edit("addLine", newLineFields.shape),
  edit("editLine", { lineId, ...lineChangeFields.shape }),
  edit("removeLine", { lineId }),
  edit("resetLine", { lineId }),
  edit("swapHotel", { day, name: supplier }),
  edit("swapActivity", { day, slot: position, name: supplier.nullable() }),
  edit("moveNight", { fromStay: position, toStay: position }),
  edit("editDay", { day, ...dayTextFields.shape }),
  edit("editProgram", programTextFields.shape),
  edit("replan", { brief: briefFields }),
]);
