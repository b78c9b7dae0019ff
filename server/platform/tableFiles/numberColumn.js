import { CURRENCY, exact } from "../../../core/money.js";

const OWN_CURRENCY = new RegExp(`${CURRENCY}|US ?\\$|\\$ ?US|^\\$|\\$$|(?<=^-)\\$`, "gi");
const OTHER_CURRENCY = /\p{Sc}|đ|\b(EUR|GBP|VND|AUD|CAD|CHF|SGD|THB|JPY|CNY|KRW|INR)\b/iu;

const SPELLINGS = {
  point: /^-?([1-9]\d{0,2}([, '’]\d{3})+(\.\d+)?|\d*(\.\d+)?(E[+-]\d{1,2})?)$/,
  comma: /^-?([1-9]\d{0,2}([. '’]\d{3})+(,\d+)?|\d*(,\d+)?(E[+-]\d{1,2})?)$/,
};

const withoutSigns = (cell) =>
  cell
    .normalize("NFKC")
    .replace(OWN_CURRENCY, "")
    .replace(/%$|[.,]-$/, "")
    .replace(/^[−–]/, "-")
    .replace(/^\+/, "")
    .trim();

export const namesOtherCurrency = (text) =>
  OTHER_CURRENCY.test(withoutSigns(text.replace(/[([]\$[)\]]/, "")));

/** What a cell means with a decimal point, and with a decimal comma. */
function readBothWays(cell) {
  if (cell === null) return {};
  if (typeof cell === "number") {
    // Spreadsheets keep 15 digits; the rest is noise from their arithmetic.
    const value = exact(cell).toSignificantDigits(15).toFixed();
    return { point: value, comma: value };
  }
  const text = withoutSigns(cell);
  const read = (spelling, others) =>
    /^[^E]*\d/.test(text) && spelling.test(text)
      ? exact(text.replace(others, "").replace(",", ".")).toFixed()
      : undefined;
  return { point: read(SPELLINGS.point, /[^\dE.-]/g), comma: read(SPELLINGS.comma, /[^\dE,-]/g) };
}

/**
 * Reads a column of numbers or amounts as `{ value }` (decimal text, or null when empty) or
 * `{ error }`. "1,250" is read as thousands only if the column's other cells show decimal points.
 */
export function readNumberColumn(cells) {
  const readings = cells.map(readBothWays);
  const showsPoint = readings.some(({ point, comma }) => point && !comma);
  const showsComma = readings.some(({ point, comma }) => comma && !point);

  return readings.map(({ point, comma }, index) => {
    const cell = cells[index];
    if (cell === null) return { value: null };
    if (!point && !comma) {
      return namesOtherCurrency(cell)
        ? { error: `"${cell}" is not in ${CURRENCY}. Convert it first.` }
        : { error: `"${cell}" is not a number.` };
    }
    if (!point || !comma || point === comma) return { value: point ?? comma };
    const shown = showsPoint !== showsComma && (showsPoint ? point : comma);
    if (shown === withoutSigns(cell).replace(/[.,]/, "")) return { value: shown };
    return {
      error: `"${cell}" could mean ${point} or ${comma}. Write it without a thousands mark, and with two decimals at most.`,
    };
  });
}
