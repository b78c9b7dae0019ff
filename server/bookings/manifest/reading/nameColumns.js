import { preferring } from "../../../../core/lists.js";
import { bestFitting, holdsMostly, requireAgreement, unclearColumns } from "./choosing.js";
import { FIT } from "./headings.js";
import { looksLikeName } from "./names.js";
import { wordsOf } from "./phrases.js";

const WHOLES = ["fullName", "name"];
const PARTS = ["given", "middle", "surname"];
export const NAME_ROLES = [...WHOLES, ...PARTS];

/** "Pax" may head a count, and "Guest" a yes or no. */
export const mayHoldNames = (column) =>
  NAME_ROLES.includes(column.role) &&
  (column.texts.some(looksLikeName) || (column.fit > FIT.loose && !column.texts.some(Boolean)));

export function holdWholeName(columns) {
  const has = (role) => columns.some((column) => column.role === role);
  return has("fullName") || has("name") || (has("given") && has("surname"));
}

// A passport has the name in Latin letters, whatever other script the list also gives it in.
const isLatin = (column) => holdsMostly(column, (text) => /\p{Script=Latin}/u.test(text));

function columnsFor(roles, columns) {
  const found = columns.filter(({ role }) => roles.includes(role));
  const best = bestFitting(preferring(found, isLatin));
  if (!holdWholeName(best) && best.some(({ role, isPiece }) => isPiece || role === "middle"))
    return best;
  const rivals = preferring(best, ({ role }) => role === "fullName");
  requireAgreement(rivals, "name", (text) => wordsOf(text).split(" ").sort().join());
  return rivals.slice(0, 1);
}

/** Whether `whole` already has the words of `part` in every row, and more. */
const includesPart = (whole, part) =>
  part.texts.every((text, row) => {
    if (!text || !whole.texts[row]) return true;
    const [words, own] = [whole.texts[row], text].map((cell) => wordsOf(cell).split(" "));
    return words.length > own.length && own.every((word) => words.includes(word));
  });

/** A bare "Name" is whichever part of the name has no column of its own. */
function aroundBareName(name, { given, middle, surname }) {
  const [part] = [...given, ...surname, ...middle];
  if (!part || includesPart(name, part)) return [name];
  if (part.role === "middle" || (name.fit === FIT.loose) !== (part.fit === FIT.loose)) {
    throw unclearColumns(
      `It is not clear whether the columns "${name.heading}" and "${part.heading}" make up one name. Head them "First name" and "Surname", or delete the one that is not the traveller's.`,
    );
  }
  return given.length > 0 ? [...given, ...middle, name] : [name, ...middle, ...surname];
}

/** A heading merged over two columns stands in the first only, and does not say which part is which. */
function requireHeadedNeighbour({ index, heading }, columns) {
  const next = columns.find((column) => column.index === index + 1);
  if (!next || next.heading || next.texts.filter(looksLikeName).length * 2 <= next.texts.length)
    return;
  throw unclearColumns(
    `The column after "${heading}" has no heading, and may hold part of the name. Head each column, such as "First name" and "Surname".`,
  );
}

export const holdsSingleWords = (column) =>
  column.texts.some(Boolean) &&
  !holdsMostly(column, (text) => !/^[\p{Script=Latin}'-]+$/u.test(text));

/** "Nombre" or "Nom" alone may head whole names. Over single words, the other part was not found. */
function requireBothParts(column) {
  if (!PARTS.includes(column.role) || !holdsSingleWords(column)) return;
  throw unclearColumns(
    `The column "${column.heading}" holds only part of each name. Head the two parts "First name" and "Surname".`,
  );
}

function bestName(columns) {
  const [given, middle, surname] = PARTS.map((role) => columnsFor([role], columns));
  const parts = [...given, ...middle, ...surname];
  const isSplit = holdWholeName(parts);
  const beatsParts = (column) =>
    isLatin(column) && (column.fit > parts[0].fit || !isLatin(parts[0]));
  const [whole] = columnsFor(WHOLES, isSplit ? columns.filter(beatsParts) : columns);
  if (!whole) return parts;
  if (isSplit || whole.role === "fullName") return [whole];
  return aroundBareName(whole, { given, middle, surname });
}

/**
 * The ways to read one traveller's name, each a list of columns from given names to surname.
 * "Name as in passport" comes first, and the everyday name serves the rows that lack it.
 */
export function nameColumns(columns) {
  const named = columns.filter(mayHoldNames);
  const best = bestName(named);
  if (best[0]?.role === "surname")
    best.unshift(...columns.filter(({ role }) => role === "initials"));
  if (best.length === 1) {
    requireHeadedNeighbour(best[0], columns);
    requireBothParts(best[0]);
  }
  const everyday = named.filter((column) => column.fit === FIT.exact && !best.includes(column));
  const ways = holdWholeName(everyday) ? [best, bestName(everyday)] : [best];
  return ways.map((way) => way.map(({ index }) => index));
}
