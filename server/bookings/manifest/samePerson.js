import { foldText } from "../../../core/text.js";

/** The same for "SMITH, Zoë" and "Zoe Smith". */
export const nameKey = (fullName) =>
  (foldText(fullName).match(/[\p{L}\p{N}]+/gu) ?? [fullName]).sort().join(" ");

const differ = (left, right) => Boolean(left && right) && left !== right;

/**
 * Namesakes are told apart by their dates of birth. Passport numbers decide only when a date is
 * missing, because one person's number changes with a new passport.
 */
export function areNamesakesOnePerson(left, right) {
  if (left.dob && right.dob) return left.dob === right.dob;
  return !differ(left.passportNo, right.passportNo);
}

export const isSamePerson = (left, right) =>
  areNamesakesOnePerson(left, right) && nameKey(left.fullName) === nameKey(right.fullName);
