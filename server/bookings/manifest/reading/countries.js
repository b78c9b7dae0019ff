import { createRequire } from "node:module";
import iso from "i18n-iso-countries/index.js";
import { foldText } from "../../../../core/text.js";

// The names are read when the first one is needed, which keeps them out of the server's start.
const load = createRequire(import.meta.url);

const LANGUAGES = "en de fr es it pt nl vi nb sv da fi pl cs tr ru id zh ja ko th".split(" ");
const ADJECTIVE_LANGUAGES = "en de fr es it nl no".split(" ");

// Everyday names, sporting codes and the passport's own "D", which the standard lists lack.
const ALSO_KNOWN_AS = {
  GB: "UK, Great Britain, Britain, England, English, Scotland, Scottish, Wales, Welsh, Northern Ireland, Großbritannien, Angleterre, Anglais, Inglaterra, Inglés, Inghilterra, Inglese, Britse, Anh",
  US: "America, US American, Etats-Unis, EEUU, Mỹ, Hoa Kỳ",
  DE: "D, GER, BRD, Alemã",
  NL: "Holland, NED, Nederlands",
  CH: "SUI, Schweizer, Zwitserse",
  KR: "Korea, Korean",
  NZ: "Neuseeländisch",
  BE: "Belgische",
  BR: "Brasileiro",
  PT: "POR, Português",
  DK: "DEN",
  SE: "Svensk",
  ZA: "RSA",
  PH: "Filipino",
  VN: "Viet Nam",
  AU: "Úc",
};

const lettersOf = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{M}]/gu, "");

const plainLettersOf = (text) => foldText(lettersOf(text));

/** "Française", "italienne" and "española" share a stem with the masculine that the lists hold. */
const stemOf = (text) => plainLettersOf(text).replace(/(?<=n)ne$|[aeo]$/, "");

const pairsOf = (namesByCode) =>
  Object.entries(namesByCode).flatMap(([code, names]) =>
    [names].flat().map((name) => [name, code]),
  );

/** An earlier list wins over a later one. A name that one list gives to two countries is null. */
function indexBy(keyOf, lists) {
  const index = new Map();
  for (const pairs of lists.toReversed()) {
    const codes = new Map();
    for (const [name, code] of pairs) {
      const key = keyOf(name);
      codes.set(key, codes.has(key) && codes.get(key) !== code ? null : code);
    }
    codes.forEach((code, key) => index.set(key, code));
  }
  return (text) => index.get(keyOf(text));
}

const countriesIn = (language) => load(`i18n-iso-countries/langs/${language}.json`).countries;

/** The ISO lists lean to formal names, and the platform's to those in daily use. */
function namesIn(language) {
  const formal = countriesIn(language);
  const daily = new Intl.DisplayNames(language, { type: "region" });
  return [pairsOf(formal), Object.keys(formal).map((code) => [daily.of(code), code])];
}

function buildLookups() {
  const everyday = Object.entries(ALSO_KNOWN_AS).flatMap(([code, names]) =>
    names.split(", ").map((name) => [name, code]),
  );
  const adjectives = ADJECTIVE_LANGUAGES.map((language) =>
    pairsOf(load(`i18n-nationality/langs/${language}.json`).nationalities),
  );
  const names = [everyday, ...LANGUAGES.flatMap(namesIn), ...adjectives];
  const longEveryday = everyday.filter(([name]) => name.length > 4);
  // Accents come first: "Mỹ" is the United States, and "MY" is Malaysia.
  return [
    indexBy(lettersOf, names),
    indexBy(plainLettersOf, names),
    indexBy(stemOf, [longEveryday, ...adjectives]),
  ];
}

let lookups;

/** The ISO 3166 alpha-2 code for a code, a country's name or a nationality. Else undefined. */
export function readCountry(text) {
  const name = text.replace(/\s+(citizen|national|passport)$/i, "");
  const letters = lettersOf(name).toUpperCase();
  if (/^[A-Z]{2,3}$/.test(letters) && iso.isValid(letters)) return iso.toAlpha2(letters);
  if (!letters) return undefined;
  lookups ??= buildLookups();
  return lookups.map((find) => find(name)).find((code) => code !== undefined) ?? undefined;
}

export const countryName = (code) => [countriesIn("en")[code]].flat()[0];
