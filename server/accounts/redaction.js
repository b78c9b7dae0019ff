// Finds the operator's names, addresses and phone numbers in free text, however they are spelt.
import { foldText } from "../../core/text.js";

const LETTER = "[\\p{L}\\p{N}]";
const WORDS = /[\p{L}\p{N}]+/gu;
const BETWEEN_WORDS = "[^\\p{L}\\p{N}]{0,3}(?:and[^\\p{L}\\p{N}]{0,3})?";
const BETWEEN_DIGITS = "[\\s().\\p{Pd}]{0,3}";
// A bracket belongs to a number only if it closes inside it, as in "(024) 5550 0100".
const OPENING = "(?:\\((?=\\+?\\d{1,5}\\)))?";
const COMPANY_FORMS = /(?: (?:co|company|corp|gmbh|inc|jsc|limited|llc|ltd|pte|pty|sarl))+$/;
// A run without spaces, short of the punctuation that ends a sentence.
const RUNS = /[\p{L}\p{N}](?:[\p{L}\p{N}.@:/_+?=&#%~-]*[\p{L}\p{N}/])?/gu;
const LOOKS_LIKE_ADDRESS = /@|[\p{L}\p{N}]\.\p{L}{2}/u;

// The end of a number is the same in its local and international forms.
const SURE_DIGITS = 8;
const FEWEST_DIGITS = 6;

const foldCharacter = (character) => foldText(character.normalize("NFKD")).replace(/\p{Cf}/u, "");

/** The folded text, and for each position in it the position in the original. */
function foldWithPositions(text) {
  const positions = [];
  let folded = "";
  for (const { 0: character, index } of text.matchAll(/./gsu)) {
    folded += character < "\x80" ? character.toLowerCase() : foldCharacter(character);
    while (positions.length < folded.length) positions.push(index);
  }
  return { folded, positions: [...positions, text.length] };
}

const fold = (text) => foldWithPositions(text).folded;

/** Each name as its words, and also without a closing "Co., Ltd". */
const spellingsOf = (names) =>
  names
    .map((name) => (fold(name).match(WORDS) ?? []).join(" "))
    .flatMap((name) => [name, name.replace(COMPANY_FORMS, "")])
    .filter(Boolean)
    .map((name) => name.replaceAll(" and ", " ").split(" "));

const namePattern = (words) =>
  new RegExp(`(?<!${LETTER})${words.join(BETWEEN_WORDS)}s?(?!${LETTER})`, "gu");

function phonePattern(digits) {
  const lead = [...digits.slice(0, -SURE_DIGITS)].map(
    (digit) => `(?:${OPENING}0?${digit}${BETWEEN_DIGITS})?`,
  );
  const countryCode = `(?:${OPENING}(?:\\+|00)\\d{1,3}${BETWEEN_DIGITS})?(?:${OPENING}0${BETWEEN_DIGITS})?`;
  const tail = [...digits.slice(-SURE_DIGITS)].join(BETWEEN_DIGITS);
  return new RegExp(`${countryCode}${lead.join("")}${tail}(?!\\d)`, "gu");
}

const hostOf = (address) => fold(address).replace(/^(?:.*@|\w+:\/\/)?(?:www\.)?|[/?#].*$/g, "");

/** Of spans that overlap, the earliest and longest gives the replacement and grows to cover all. */
function mergeSpans(spans) {
  const merged = [];
  for (const span of spans.toSorted((a, b) => a.from - b.from || b.to - a.to)) {
    const last = merged.at(-1);
    if (last && span.from < last.to) last.to = Math.max(last.to, span.to);
    else merged.push(span);
  }
  return merged;
}

/**
 * `redact(text)` puts the agency in the operator's place: its `email` for an email address, and its
 * `name` for anything else. `replaced()` lists what has been replaced so far, and `find(text)`
 * what would be.
 */
export function makeRedactor({ name, otherNames, email, phone, website }, agency) {
  const spellings = spellingsOf([name, ...otherNames]);
  const phones = phone
    .split(/[/,;]|\p{L}+/u)
    .map((number) => number.replace(/\D/g, ""))
    .filter((digits) => digits.length >= FEWEST_DIGITS);
  const patterns = [...spellings.map(namePattern), ...phones.map(phonePattern)];
  const hosts = [email, website].map(hostOf).filter(Boolean);
  const isTheirAddress = (run) =>
    LOOKS_LIKE_ADDRESS.test(run) &&
    (hosts.some((host) => run.includes(host)) ||
      patterns.some((pattern) => run.search(pattern) >= 0));
  const tally = new Map();

  function spansIn(text) {
    const { folded, positions } = foldWithPositions(text);
    const addresses = [...folded.matchAll(RUNS)].filter(([run]) => isTheirAddress(run));
    const others = patterns.flatMap((pattern) => [...folded.matchAll(pattern)]);
    return [...addresses, ...others].map(({ 0: match, index }) => ({
      from: positions[index],
      to: positions[index + match.length],
      replacement: match.includes("@") ? agency.email : agency.name,
    }));
  }

  function redact(text) {
    let [result, kept] = ["", 0];
    for (const { from, to, replacement } of mergeSpans(spansIn(text))) {
      const found = text.slice(from, to);
      tally.set(found, { found, replacement, times: (tally.get(found)?.times ?? 0) + 1 });
      result += text.slice(kept, from) + replacement;
      kept = to;
    }
    return result + text.slice(kept);
  }

  const find = (text) => mergeSpans(spansIn(text)).map(({ from, to }) => text.slice(from, to));

  return { redact, find, replaced: () => [...tally.values()] };
}
