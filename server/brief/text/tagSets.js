// Sets of tags as bits. Every stage asks of every token which tags it has, so this must be quick.

const MOST_TAGS = 16 * 30;
const numbers = new Map();

export function numberOf(tag) {
  let number = numbers.get(tag);
  if (number === undefined) {
    number = numbers.size;
    if (number >= MOST_TAGS) throw new Error("The vocabulary has more tags than a set can hold.");
    numbers.set(tag, number);
  }
  return number;
}

export const emptySet = () => [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];

export function addAll(bits, tagNumbers) {
  for (const number of tagNumbers) bits[number & 15] |= 1 << (number >> 4);
}

export const has = (bits, number) => (bits[number & 15] & (1 << (number >> 4))) !== 0;

export function hasAny(bits, tagNumbers) {
  for (let index = 0; index < tagNumbers.length; index += 1) {
    if (has(bits, tagNumbers[index])) return true;
  }
  return false;
}

/** The tags that carry a value. Every token has room for them all, which keeps looking quick. */
export const VALUED = `number low numeral multiplier ordinal rank money year month weekday feast
  relativeDay week daysLong place room setOf self scaled grade programType event diet pace
  interest guideLanguage mobility`.split(/\s+/);
const NO_VALUES = Object.fromEntries(VALUED.map((tag) => [tag, undefined]));

/** A meaning is `given` as `{ tag: value }`. `bits` is the set of its tags. */
export function meaningOf(given) {
  const tags = { ...NO_VALUES };
  const tagNumbers = [];
  for (const tag of Object.keys(given)) {
    if (tag in tags) tags[tag] = given[tag];
    tagNumbers.push(numberOf(tag));
  }
  const bits = emptySet();
  addAll(bits, tagNumbers);
  return { given, tags, tagNumbers, bits };
}

/** Gives a token a meaning, and stretches it to the end of `last`. */
export function setMeaning(token, meaning, last) {
  token.meaning = meaning;
  token.tags = meaning.tags;
  token.bits = meaning.bits;
  token.end = last.end;
  return token;
}

export const reread = (token, tags, last = token) => setMeaning(token, meaningOf(tags), last);
