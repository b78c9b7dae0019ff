import { anyOf, isPlaceholder, wordsOf } from "./phrases.js";

const listOf = (words) => words.split(/\s+/);

const TITLES = {
  man: listOf("mr herr monsieur m. sr sig. dhr sir ông"),
  boy: listOf("mstr master"),
  woman: listOf("mrs ms miss mdm frau mme mlle madame sra srta sig.ra mevr bà"),
  anyone: listOf("mx dr prof rev dott chd inf"),
};

// "Sr" after a name means senior, and several of the others are also surnames.
const CLOSING_TITLE = /^(mr|mrs|ms|miss|mstr|dr|chd|inf)\.?$/i;

// Elsewhere these mean "not available".
const NAME_LIKE_A_BLANK = /^([NK][Aa]|Nil|Null)$/;
const LIST_NUMBER = /^\d{1,3}[.)] ?(?=\p{L})/u;
const REMARK = /\([^()]*\)|\[[^[\]]*\]|^\*+(?=.*\*$)|\*+$/g;
// "s/o" and "a/l" ("son of") are part of many Singaporean and Malaysian names.
const SLASH = /(?<!\s[sdaw]|<)\//i;

const STAND_IN = new RegExp(
  anyOf(`tba, tbc, tbd, name, yes, no, y, n, x, true, false, ja, nein, oui, guest*, pax, adult*, adt,
  chd, child, children, infant, infants, spouse, wife, husband, partner, friend, staff, crew, student*,
  teacher*, tour, leader*, guide, guides, driver, drivers, spare, own, room, rooms, single*, twin,
  twins, double, doubles`).source,
  "gu",
);

const JOINED =
  /\s(&|\+|and|und|et|và)\s|\s\+ ?\d|\sx ?\d$|; |\bmr\.? ?[&+/] ?mrs\b|\b(family|familie|famille)\b/i;

/** Who is called by this title: "man", "boy", "woman" or "anyone". Undefined for any other word. */
export function bearerOf(title = "") {
  const spellings = [title.toLowerCase(), title.toLowerCase().replace(/\.$/, "")];
  return Object.keys(TITLES).find((bearer) => spellings.some((it) => TITLES[bearer].includes(it)));
}

/** The `name` without remarks and titles, and its first `title`. Outside French, "M." is an initial. */
export function splitTitle(text, { isFrench = false } = {}) {
  const words = text
    .replace(REMARK, " ")
    .replace(/^(mrs?|ms|dr)\.(?=\S)/i, "$& ")
    .split(/\s+/)
    .filter(Boolean);
  const titles = [];
  while (words.length > 1 && bearerOf(words[0]) && (isFrench || words[0] !== "M."))
    titles.push(words.shift());
  while (words.length > 1 && CLOSING_TITLE.test(words.at(-1))) titles.push(words.pop());
  return { name: words.join(" "), title: titles[0] };
}

/** False for numbers, "Yes", "Adult", "Guest 2", "Tour leader TBC" and the like. */
export const looksLikeName = (text) => /\p{L}/u.test(wordsOf(text).replace(STAND_IN, ""));

/** "Mr & Mrs Cole", "Ada Marsh +1" and "Ada Marsh / Ben Cole", but not "DE LA CRUZ/ANA MARIA". */
export function namesSeveral(text) {
  const bare = text.replace(REMARK, " ").trim();
  const sides = bare.split(SLASH);
  if (
    JOINED.test(bare) ||
    /\((\+ ?\d|x ?[2-9]|[2-9] ?(pax|pers|people|adults))/i.test(text) ||
    sides.length > 2
  )
    return true;
  const [left, right] = (sides.length > 1 ? sides : bare.split(",")).map((side) =>
    listOf(side.trim()),
  );
  if (!right || left.length < 2 || right.length < 2) return false;
  const isAirlineStyle = CLOSING_TITLE.test(right.at(-1)) || !/\p{Ll}| \//u.test(bare);
  return left.at(-1) === right.at(-1) || (sides.length > 1 && !isAirlineStyle);
}

const UNBRACKETED_REMARK =
  /\b(wife|husband|partner|guest|friend|child|son|daughter) of\b|\s[-–]\s|\b(tb[acd]|yrs|years)\b|\b(mrs?|ms)\.?$/i;

/** "Wife of Ben Cole", "Ben Cole - vegetarian" and "Cy Stone 8 yrs". */
export const holdsRemark = (name) => UNBRACKETED_REMARK.test(name);

/** A couple's surname is often merged over two rows, or dittoed. A dash says that there is none. */
export const lacksPart = (cells) =>
  cells.length > 1 &&
  [cells[0], cells.at(-1)].some((text) => /^(|["“”„〃]|''|ditt?o|idem|same)$/i.test(text));

/** Given names, then the surname, from a row's name cells. Airlines write SURNAME/GIVEN MR. */
export function readName(cells, options) {
  const parts = cells
    .filter((text) => NAME_LIKE_A_BLANK.test(text) || !isPlaceholder(text))
    .map((text) => text.normalize("NFKC").replace(LIST_NUMBER, "").replace(REMARK, " "))
    .flatMap((text) => text.split(SLASH).reverse())
    .map((text) => splitTitle(text, options));
  return {
    name: parts
      .map(({ name }) => name)
      .filter(Boolean)
      .join(" "),
    title: parts.find(({ title }) => title)?.title,
  };
}

/** Makes a test of whether a mention such as "Tom" or "Mr T Lind" fits any of these names. */
export function mentionsOneOf(names) {
  const listed = names.map((name) => wordsOf(name).split(" "));
  return (mention) => {
    const words = wordsOf(readName([mention]).name).split(" ");
    return listed.some((name) => words.every((word) => name.some((it) => it.startsWith(word))));
  };
}
