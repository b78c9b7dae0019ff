// Sets of tags as bits. Every stage asks of every token which tags it has, so this must be quick.

const WORDS = 12;
const numbers = new Map();

function numberOf(tag) {
  let number = numbers.get(tag);
  if (number === undefined) {
    number = numbers.size;
    if (number >= WORDS * 30) throw new Error("The vocabulary has more tags than a set can hold.");
    numbers.set(tag, number);
  }
  return number;
}

export const emptySet = () => [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];

/** A token's meaning: `tags` maps each tag to its value, and `bits` is the set of those tags. */
export function meaningOf(tags) {
  const bits = emptySet();
  for (const tag in tags) {
    const number = numberOf(tag);
    bits[number % WORDS] |= 1 << (number / WORDS);
  }
  return { tags, bits };
}

export function addAll(bits, more) {
  for (let word = 0; word < WORDS; word += 1) bits[word] |= more[word];
}

export function hasAny(bits, tags) {
  for (let index = 0; index < tags.length; index += 1) {
    const number = numbers.get(tags[index]);
    if (number !== undefined && bits[number % WORDS] & (1 << (number / WORDS))) return true;
  }
  return false;
}

/** Gives a token another meaning, and stretches it to the end of `last`. */
export function reread(token, tags, last = token) {
  token.tags = tags;
  token.bits = meaningOf(tags).bits;
  token.end = last.end;
  return token;
}
