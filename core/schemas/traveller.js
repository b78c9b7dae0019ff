import { z } from "zod";
import { DATE_ORDERS } from "../tableFormats.js";
import { dayField, optionalText, requiredText } from "./fields.js";

export const ROOM_TYPES = ["single", "twin", "double"];
export const NAMESAKE_ANSWERS = ["same", "different"];

const PASSPORT_HINT = "A passport number has 5 to 15 letters and digits, and no other signs.";

// German numbers may lack a digit, and leave out the vowels so that they never spell a word.
const NOT_A_WORD = /\d|^[CFGHJK][CFGHJ-NPRTV-Z]{8}$/;

// The pattern also keeps a masked number from being saved back.
export const passportField = optionalText("the passport number", 40)
  .transform((text) => text.replace(/[\s-]/g, "").toUpperCase() || null)
  .refine((number) => number === null || /^[A-Z\d]{5,15}$/.test(number), {
    error: PASSPORT_HINT,
    abort: true,
  })
  .refine(
    (number) => number === null || NOT_A_WORD.test(number),
    "A passport number has digits in it. Leave this empty until you have the number.",
  )
  .nullable();

export const fullNameField = requiredText("the name as in the passport")
  // A name pasted from an email may come with a line break or a tab.
  .overwrite((name) => name.replace(/\s+/g, " "))
  .refine((name) => !/\p{Cc}/u.test(name), "The name has an unreadable character.");

const roomTypeField = z.enum(ROOM_TYPES, "Choose single, twin or double.");

const nationalityField = requiredText("the nationality", 80);

export const travellerFields = z.object({
  fullName: fullNameField,
  passportNo: passportField.optional(),
  nationality: nationalityField,
  dob: z.iso
    .date("Enter the date of birth as a real day, such as 1985-03-14.")
    .pipe(dayField("the date of birth"))
    .nullish(),
  roomType: roomTypeField,
});

/** What is left out stays as it is. */
export const travellerEditSchema = travellerFields
  .partial()
  .extend({ version: z.int32("Name the version that you edited.") });

export const birthProblem = (dob, today) =>
  dob > today ? "The date of birth cannot be in the future." : undefined;

/** Answers to the questions that a file raised. Room and nationality fill empty cells only. */
export const importAnswersSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS, "Choose dayFirst or monthFirst.").optional(),
  namesakes: z.enum(NAMESAKE_ANSWERS, "Choose same or different.").optional(),
  roomType: roomTypeField.optional(),
  nationality: nationalityField.optional(),
});
