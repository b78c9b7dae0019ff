import { foldText } from "../../../core/text.js";
import { bearerOf, splitTitle } from "./reading/names.js";

const differ = (left, right) => Boolean(left && right) && left !== right;
const agree = (left, right) => Boolean(left) && left === right;

// Passports spell "Müller" as MUELLER and "Bjørn" as BJOERN.
const roughly = (word) =>
  word
    .replace(/ß/g, "ss")
    .replace(/ø|oe/g, "o")
    .replace(/æ|a[ae]/g, "a")
    .replace(/ue/g, "u");

/** What tells a traveller from others. `title` is one that a file had beside the name. */
export function identityOf({ fullName, dob, passportNo }, title) {
  const split = splitTitle(fullName);
  const words = split.name
    .normalize("NFC")
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [fullName];
  const plainWords = words.map(foldText);
  const bearer = bearerOf(split.title ?? title);
  return {
    dob,
    passportNo,
    bearer: bearer === "anyone" ? undefined : bearer,
    title: (split.title ?? title)?.toLowerCase().replace(".", ""),
    keepsTitle: Boolean(split.title),
    words,
    written: words.join(" "),
    key: plainWords.toSorted().join(" "),
    accented: words.filter((word, index) => word !== plainWords[index].normalize("NFC")).sort(),
    roughWords: plainWords.map(roughly),
  };
}

// Vietnamese puts the same tone on either vowel: "Thúy" is "Thuý", and is not "Thùy".
const marksOf = (word) => [...word.normalize("NFD")].sort().join("");

/** Whether one word has different accents in each name. A word with none may just have lost them. */
function accentsDiffer(left, right) {
  const unmatched = (one, other) =>
    one.accented.filter((word) => !other.accented.some((it) => marksOf(it) === marksOf(word)));
  const rivals = unmatched(right, left).map(foldText);
  return unmatched(left, right).some((word) => rivals.includes(foldText(word)));
}

export const isInitial = (word) => /^[a-z]$/.test(word);

/** "Ada Marsh", "A Marsh" and "Mrs Marsh" are all within "Ada Jane Marsh". */
const isWithin = (shorter, longer) =>
  (shorter.words.length > 1 || Boolean(shorter.bearer)) &&
  shorter.roughWords.every((word) =>
    longer.roughWords.some((other) => other === word || (other[0] === word && isInitial(word))),
  );

const mayBeRenamed = (left, right) =>
  !differ(left.passportNo, right.passportNo) &&
  !differ(left.dob, right.dob) &&
  (isWithin(left, right) || isWithin(right, left));

/** The same words in any order, with the same accents or, on one side, none. */
const isRespelling = (left, right) =>
  left.key === right.key &&
  !differ(...[left, right].map(({ accented }) => accented.map(marksOf).sort().join()));

export const LIKENESS = { none: 0, possible: 1, sameName: 2, sameBirth: 3, samePassport: 4 };

/**
 * How strongly two identities point to one person. Only a user can settle a `possible`: another
 * passport number may be a renewal or a twin's, and "Wei Li" may or may not be "Li Wei".
 */
export function likenessOf(left, right) {
  if (left.key !== right.key && !mayBeRenamed(left, right)) return LIKENESS.none;
  if (differ(left.bearer, right.bearer) || accentsDiffer(left, right)) return LIKENESS.none;
  if (agree(left.passportNo, right.passportNo)) return LIKENESS.samePassport;
  if (differ(left.dob, right.dob)) return LIKENESS.none;
  if (differ(left.passportNo, right.passportNo)) return LIKENESS.possible;
  if (agree(left.dob, right.dob) && isRespelling(left, right)) return LIKENESS.sameBirth;
  const titlesFit = left.title === right.title || !(left.keepsTitle || right.keepsTitle);
  return left.written === right.written && titlesFit ? LIKENESS.sameName : LIKENESS.possible;
}

/** For the form, where someone who types in another passport number or title means another person. */
export function isSamePerson(...travellers) {
  const [left, right] = travellers.map((traveller) => identityOf(traveller));
  return (
    isRespelling(left, right) &&
    !differ(left.passportNo, right.passportNo) &&
    !differ(left.title, right.title) &&
    likenessOf(left, right) > LIKENESS.none
  );
}
