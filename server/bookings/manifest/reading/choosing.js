// Choosing between columns whose headings mean the same. A column is what `readHeading` gives, with
// its `index`, its `heading` and the `texts` under it, where a placeholder is empty.
import { invalidField } from "../../../platform/errors.js";

export const unclearColumns = (message) => invalidField("file", message);

export const bestFitting = (columns) =>
  columns.filter(({ fit }) => columns.every((other) => other.fit <= fit));

/** Whether at least half of the column's filled cells pass. An empty column does not. */
export function holdsMostly({ texts }, test) {
  const filled = texts.filter(Boolean);
  return filled.length > 0 && filled.filter((text) => test(text)).length * 2 >= filled.length;
}

/** Refuses the file if two of the columns give one row different values. */
export function requireAgreement([first, ...others], what, read) {
  const differsFromFirst = (text, row) => {
    const [one, other] = [text, first.texts[row]].map((cell) => cell && read(cell));
    return one && other && one !== other;
  };
  const rival = others.find(({ texts }) => texts.some(differsFromFirst));
  if (!rival) return;
  throw unclearColumns(
    `The columns "${first.heading}" and "${rival.heading}" could both hold the traveller's ${what}. Delete one or, for two people in a row, number them like "Name 1" and "Name 2".`,
  );
}
