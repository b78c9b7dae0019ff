// Stage 2d: turn figures and number words into numbers, and set money, times and codes apart.
import { amend } from "../records.js";
import { ageAt } from "./ages.js";
import { hasTag, is, SPANS, UNITS } from "./nearby.js";
import { reread } from "./tagSets.js";

/** "twenty-four", "quatre-vingt-dix", "two dozen", "a hundred and ten". */
function numberInWords(tokens, first) {
  let [hundreds, rest, last] = [0, 0, -1];
  for (let index = first; index < first + 9 && tokens[index]; index += 1) {
    const { numeral, multiplier } = tokens[index].tags;
    const room = rest === 0 ? 100 : rest % 10 > 0 ? 0 : rest >= 60 ? 20 : 10;
    if (multiplier >= 100) [hundreds, rest] = [(rest || 1) * multiplier, 0];
    else if (multiplier && rest < 10 && (rest > 0 || multiplier > 10))
      rest = (rest || 1) * multiplier;
    else if (numeral >= 100 && last < 0) hundreds = numeral;
    else if (numeral < room) rest += numeral;
    else if (last < 0 && is(tokens[index], "one") && is(tokens[index + 1], "multiplier")) continue;
    else if (last === index - 1 && last >= 0 && is(tokens[index], "numeralJoin")) continue;
    else break;
    // In "twenty four-star rooms" and "thirty and two guides" the second number is its own.
    const apart = last >= 0 && numeral && is(tokens[index + 1], "star");
    if (apart || (last >= 0 && tokens[last + 1].key === "and" && !hundreds)) {
      return { value: hundreds + rest - numeral, last };
    }
    last = index;
  }
  return last < 0 ? null : { value: hundreds + rest, last };
}

function figure(token, [earlier, previous], [next, later]) {
  const value = Number(token.raw.replace(/\D/g, ""));
  // A currency between two figures belongs to only one of them: "900 USD 24 pax", "24 $900".
  const opensPrice = later?.glued && /^\d/.test(later.raw);
  if (
    (is(previous, "currency") && !is(earlier, "money")) ||
    (is(next, "currency") && !opensPrice)
  ) {
    const scale = next?.key === "k" ? 1000 : 1;
    return { money: (token.shape === "pair" ? Number(token.raw) : value) * scale };
  }
  if (token.shape === "amount") return { money: value };
  if (
    is(next, "clock") &&
    (next.glued ||
      token.shape === "pair" ||
      next.key !== "am" ||
      (value <= 12 && later?.shape !== "digits"))
  ) {
    return { time: true };
  }
  if (token.shape === "pair") return { pair: true };
  const isCode = token.glued && previous?.shape === "word" && isCodePrefix(previous);
  if (
    isCode ||
    is(previous, "reference") ||
    token.raw.length > (token.raw[0] === "0" ? 2 : 4) ||
    isInCode(token, previous, next, later)
  )
    return { code: true };
  if (token.raw.length === 4)
    return value > 1900 && value < 2100 ? { year: value } : { code: true };
  return { number: value };
}

const isLongFigure = (token) =>
  token?.shape === "digits" && token.raw.length > 2 && !/^20\d\d$/.test(token.raw);

/** A part of a phone number, or the figure of a flight such as "VN 54". */
function isInCode(token, previous, next, later) {
  if (is(next, ...UNITS, ...SPANS, "month", "plus", "likelyPeople")) return false;
  if (is(previous, "numbered") || (is(previous, "unknown") && /^[A-Z]{2}$/.test(previous.raw)))
    return true;
  const follows = is(previous, "code") && previous.shape === "digits" && !is(next, "dash", "to");
  const isCountryCode = previous?.key === "+" && token.glued && !previous.glued;
  const leads =
    (next?.shape === "digits" && (isCountryCode || /^0|^\d{3}/.test(token.raw))) ||
    (isLongFigure(token) && is(next, "dash") && later?.raw.length > 3 && isLongFigure(later));
  return follows || (leads && !/^20\d\d$/.test(token.raw));
}

const isCodePrefix = (word) =>
  !is(
    word,
    "month",
    "times",
    "people",
    "groupOf",
    "dayNumber",
    "leader",
    "room",
    "weekday",
    "to",
    ...SPANS,
  );

const isNumberWord = hasTag("numeral", "multiplier", "one");

function readFigures(tokens) {
  const read = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if ((token.shape === "word" || token.shape === "mark") && !isNumberWord(token)) {
      read.push(token);
      continue;
    }
    const previous = read.at(-1);
    const words = isNumberWord(token) && numberInWords(tokens, index);
    if (words && !(is(token, "month") && is(previous, "number", "ordinal"))) {
      const alone = words.last === index ? token.meaning.given : {};
      read.push(reread(token, amend(alone, { number: words.value }), tokens[words.last]));
      // Formal writers say it twice: "five (5) star".
      const [open, again, close] = tokens.slice(words.last + 1, words.last + 4);
      const isEchoed = open?.key === "(" && close?.key === ")" && Number(again.raw) === words.value;
      index = words.last + (isEchoed ? 3 : 0);
    } else if (["digits", "pair", "amount"].includes(token.shape)) {
      const tags = figure(token, [read.at(-2), previous], tokens.slice(index + 1, index + 3));
      read.push(reread(token, tags));
    } else if (token.shape === "numericDate" || token.shape === "time") {
      read.push(reread(token, { [token.shape]: true }));
    } else read.push(token);
  }
  return read;
}

/** "May" beside a figure, or with a capital, is no verb, and must not make its sentence a maybe. */
function isMonthAt(tokens, index) {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!is(token, "month") || is(next, "verb", "dropOut", "joined", "alsoComing", "self"))
    return false;
  return token.raw !== token.lower || is(previous, "number", "ordinalMark") || is(next, "number");
}

const mayJoin = hasTag("number", "pair", "numericDate", "monthWord", "month", "ageGroup", "aged");

/** Joins what belongs to a number: "3rd", "5." in German, "tháng 6", "35/40" before a unit. */
function attach(tokens, language) {
  const read = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (!mayJoin(token)) {
      read.push(token);
      continue;
    }
    const age = ageAt(tokens, index);
    if (age) {
      index = age.last;
      read.push(reread(token, age.tags, tokens[index]));
      continue;
    }
    if (is(token, "maybe") && isMonthAt(tokens, index)) reread(token, { month: token.tags.month });
    if (!is(token, "number", "pair", "numericDate", "monthWord")) {
      read.push(token);
      continue;
    }
    const [next, third] = tokens.slice(index + 1, index + 3);
    const { number } = token.tags;
    const dotted = next?.key === "." && next.glued && token.shape !== "word";
    const goesOn = is(third, "month", "to", "and") || /^\p{Ll}/u.test(third?.raw);
    const opensOwnDate = language === "en" && is(third, "month") && is(tokens[index + 3], "number");
    const germanDot = language === "de" && is(read.at(-1), "dayWord", "from", "to");
    if (is(token, "monthWord") && next?.tags.number <= 12) {
      read.push(reread(token, { month: next.tags.number }, next));
      index += 1;
    } else if (is(token, "monthWord") && is(next, "numericDate", "pair")) {
      read.push(reread(token, { code: true }, next));
      index += 1;
    } else if (is(next, "ordinalMark") && next.glued) {
      read.push(reread(token, { ordinal: number }, next));
      index += 1;
    } else if (
      number <= 31 &&
      dotted &&
      ((is(third, "month", "to") && !opensOwnDate) || germanDot)
    ) {
      read.push(reread(token, { ordinal: number }, goesOn ? next : token));
      index += goesOn ? 1 : 0;
    } else if (
      dotted &&
      token.raw.includes(".") &&
      (is(token, "pair") ? goesOn : is(third, "to"))
    ) {
      read.push(reread(token, token.meaning.given, next));
      index += 1;
    } else if (is(token, "pair") && isSlashRange(token, next)) {
      const [low, high] = token.raw.split("/").map(Number);
      read.push(reread(token, { number: high, low }));
    } else if (token.tags.numeral >= 20 && number + next?.tags.ordinal <= 31) {
      read.push(reread(token, { ordinal: number + next.tags.ordinal }, next));
      index += 1;
    } else read.push(token);
  }
  return read;
}

function isSlashRange({ raw }, next) {
  const [low, high] = raw.split("/").map(Number);
  return high > low && !/\b0/.test(raw) && is(next, "month", ...UNITS, ...SPANS);
}

const mayEndDate = hasTag("number", "ordinal", "month", "year", "pair", "numericDate");

/** The brackets in "22 April (Thu)" add nothing, and would part a range's two ends. */
function withoutWeekdayNotes(tokens) {
  if (!tokens.some(({ key }) => key === ")")) return tokens;
  const kept = [];
  for (const token of tokens) {
    const closesNote =
      token.key === ")" &&
      is(kept.at(-1), "weekday") &&
      is(kept.at(-2), "open") &&
      mayEndDate(kept.at(-3));
    if (closesNote) kept.length -= 2;
    else kept.push(token);
  }
  return kept;
}

export const readNumbers = (tokens, language) =>
  withoutWeekdayNotes(attach(readFigures(tokens), language));

/** The number that starts at a token, or a range such as "35-40": `{ low, high, last }`. */
export function amountAt(token, andJoins = is(token.previous, "between")) {
  const { number, low = number } = token.tags;
  const link = token.next;
  const linked = is(link, "to", "or", "slash") || (is(link, "and") && andJoins);
  const high =
    linked && link.key !== "|" && !link.next?.inDate ? link.next?.tags.number : undefined;
  const leavesTier =
    number <= 5 &&
    high > 5 &&
    is(token.previous, "tierLabel", "starSign") &&
    !link.glued &&
    !is(token.previous.previous, "number");
  return high > number && !leavesTier
    ? { low, high, last: link.next }
    : { low, high: number, last: token };
}
