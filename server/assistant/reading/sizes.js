// The sizes of group that a question states.
import { MIN_PAX } from "../../../core/limits.js";
import { MONTH, PEOPLE, UNITS } from "../vocabulary/index.js";

/** A larger number with nothing to say that it counts people is more likely a price. */
const LARGEST_BARE = 300;

const LEADS_TO_SIZE =
  /\b(?:for|of|x|with|about|pax|are|were|say|and|or|so|they|it|that|now|actually|only|group|party|us|to) $/;
const LEADS_ELSEWHERE = new RegExp(
  `\\b(?:usd|day|aged?|under|below|budget(?: of| is)?|${MONTH}) $`,
);
const WITHDRAWN = /\b(?:not|instead of|rather than|from) $/;
const COUNTS_PEOPLE = new RegExp(`^ (?:${PEOPLE}|couples) `);
const STARTS_RANGE = new RegExp(`^ (?:(?:to |or |and )?\\d+ )+(?:${PEOPLE}) `);
const COUNTS_OTHERS = new RegExp(`^ (?:(?:to |or )?\\d+ )?(?:of )?(?:${UNITS}) `);
const PARTS = new RegExp(
  `(\\d+) (?:(?!(?:${UNITS}) )([a-z]+) )?(plus|and) (\\d+) (?!(?:${UNITS}) )(?=(\\S*))`,
  "g",
);
const KIND_OF_PERSON = /^(?!guests|persons|travell?ers|passengers)(?:\w+s|staff|children)$/;

const MORE = / (?:add|another|plus) (\d+) | (\d+) (?:\w+ )?(?:more|extra|joined|joining) /;
const FEWER = / (?:minus|less|take off) (\d+) | (\d+) (?:\w+ ){0,2}(?:fewer|less|dropped|pulled) /;

/** "32 students and 4 teachers" are one group, and "20 pax and 25" are two sizes. */
const withPartsSummed = (text) =>
  text.replace(PARTS, (whole, first, label = "", joining, second, nextLabel) => {
    const areKinds =
      KIND_OF_PERSON.test(label) && KIND_OF_PERSON.test(nextLabel) && label !== nextLabel;
    const isOneGroup =
      joining === "plus" ||
      areKinds ||
      (label && second < MIN_PAX && KIND_OF_PERSON.test(nextLabel));
    return isOneGroup ? `${Number(first) + Number(second)} pax ` : whole;
  });

/** `text` is the question's words, with a space at each end. */
export function readSizes(text) {
  const summed = withPartsSummed(text);
  const numbers = [...summed.matchAll(/\b\d{1,3}\b/g)].flatMap(({ 0: digits, index }) => {
    const [before, after] = [summed.slice(0, index), summed.slice(index + digits.length)];
    const isCount =
      COUNTS_PEOPLE.test(after) || (STARTS_RANGE.test(after) && !LEADS_ELSEWHERE.test(before));
    if (WITHDRAWN.test(before)) return [];
    const isInDate = /\d $/.test(before) || /^ \d/.test(after);
    if (!isCount && (isInDate || COUNTS_OTHERS.test(after) || LEADS_ELSEWHERE.test(before)))
      return [];
    const size = Number(digits) * (after.startsWith(" couples") ? 2 : 1);
    return { size, isPlain: isCount || LEADS_TO_SIZE.test(before) };
  });
  const likeliest = [
    ({ size, isPlain }) => isPlain && size >= MIN_PAX,
    ({ size }) => size >= MIN_PAX && size <= LARGEST_BARE,
    ({ isPlain }) => isPlain,
  ].find((test) => numbers.some(test));
  const sizes = likeliest ? [...new Set(numbers.filter(likeliest).map(({ size }) => size))] : [];
  const changeBy = (pattern) => Number(text.match(pattern)?.slice(1).find(Boolean) ?? 0);
  const change = changeBy(MORE) - changeBy(FEWER);
  const givesNoTotal = sizes.every((size) => size === Math.abs(change));
  const isOfPeople = numbers.some(({ size }) => size === Math.abs(change));
  return { sizes, pax: sizes.at(-1), sizeChange: givesNoTotal && isOfPeople ? change : 0 };
}
