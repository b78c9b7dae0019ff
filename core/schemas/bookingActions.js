import { z } from "zod";
import { optionalText, paxField, positiveAmountField } from "./fields.js";

export const DOCUMENT_KINDS = ["voucher", "invoice"];

/** An empty box in a form means that no amount was given. */
const optionalAmount = z.preprocess(
  (value) => (value === "" ? undefined : value),
  positiveAmountField.optional(),
);

export const depositSchema = z.object({
  amount: positiveAmountField,
  note: optionalText("the note", 200).optional(),
});

export const documentSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS, "Choose voucher or invoice."),
  title: optionalText("the title", 80).optional(),
  amount: optionalAmount,
});

/** In the app, the picked file is one of the form's values. */
export const documentFormSchema = documentSchema.extend({
  file: z.custom(Boolean, "Choose a file."),
});

/** An empty note takes the last one down. */
export const liveSchema = z
  .object({
    status: z.enum(["live", "completed"], "Choose live or completed.").optional(),
    liveNote: optionalText("the note", 1000).optional(),
  })
  .refine(({ status, liveNote }) => status || liveNote !== undefined, "Send a status or a note.");

/** `netPrice` is the new total of a custom program. A package keeps its price per traveller. */
export const paxChangeSchema = z.object({ pax: paxField, netPrice: optionalAmount });
