import { passportField } from "../../../../core/schemas/traveller.js";
import { anyOf, wordsOf } from "./phrases.js";

const SCIENTIFIC = /^\d([.,]\d+)?e[+]\d+$|^\d[.,]\d+e\d+$/i;
const GROUPED_DIGITS = /^\d{1,3}([,.'’]\d{3})+$/;

const STILL_TO_COME =
  anyOf(`appl*, renew*, awaiting, waiting, pending, in process, in progress, tba,
  tbc, beantragt, en cours, en trámite, đang làm`);

// Without their spaces and hyphens, "due 12 March" and "2031-02-01" would pass for numbers.
const WORDS = /(^|[ -])[a-z]{4,}[ -]|[ -][a-z]{3,}($|[ -])|^[a-z]{3}[ -]?\d{1,4}$/i;
const TWO_NUMBERS = /\S{7} \S{7}/;
const DATE =
  /^(\d{4}-\d\d-\d\d|\d\d?-\d\d?-\d{2,4}|\d\d?(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\d+)$/i;

/** Gives the `number`, which is null if there is none yet, or a `fault`. */
export function readPassport(text) {
  if (SCIENTIFIC.test(text)) return { fault: "passport_scientific" };
  if (!/\d{5}/.test(text) && STILL_TO_COME.test(wordsOf(text))) return { number: null };
  const digits = GROUPED_DIGITS.test(text) ? text.replace(/\D/g, "") : text.replace(/[.,]0+$/, "");
  const { success, data } = passportField.safeParse(digits);
  return success && ![WORDS, TWO_NUMBERS, DATE].some((shape) => shape.test(text))
    ? { number: data }
    : { fault: "bad_passport" };
}
