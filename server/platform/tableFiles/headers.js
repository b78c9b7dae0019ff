import { foldText } from "../../../core/text.js";

const HEADER_SEARCH_ROWS = 30;

const squash = (title) => foldText(String(title)).replace(/[^\p{L}\p{N}]/gu, "");

/** The key that a title stands for, with or without a remark such as "(USD)". */
function createTitleMatcher(headers) {
  const keys = new Map(
    Object.entries(headers).flatMap(([key, titles]) => titles.map((title) => [squash(title), key])),
  );
  return (title) =>
    title === null
      ? undefined
      : (keys.get(squash(title)) ?? keys.get(squash(String(title).split(/[([]/)[0])));
}

/**
 * The table under the row that has the most known titles, or null when no row has two.
 * `headers` maps each key to the titles that people give that column.
 */
export function findTable(sheet, headers) {
  const keyOf = createTitleMatcher(headers);
  const countKeys = ({ cells }) => new Set(cells.map(keyOf).filter(Boolean)).size;
  const counts = sheet.rows.slice(0, HEADER_SEARCH_ROWS).map(countKeys);
  const most = Math.max(0, ...counts);
  const headerIndex = counts.indexOf(most);
  const header = sheet.rows[headerIndex];
  // One known title is enough only for a list that has a single column.
  if (most === 0 || (most === 1 && header.cells.filter(Boolean).length > 1)) return null;

  const positions = {};
  const titles = {};
  const ignored = [];
  const repeated = [];
  header.cells.forEach((title, position) => {
    const key = keyOf(title);
    if (key in positions) repeated.push(title);
    else if (key) [positions[key], titles[key]] = [position, title];
    else if (title !== null) ignored.push(String(title));
  });

  const repeatsHeader = ({ cells }) => cells.every((cell, at) => cell === header.cells[at]);
  const rows = sheet.rows
    .slice(headerIndex + 1)
    .filter((row) => !repeatsHeader(row))
    .map(({ number, cells }) => ({
      number,
      cells: Object.fromEntries(
        Object.entries(positions).map(([key, position]) => [key, cells[position] ?? null]),
      ),
      overflows: cells.slice(header.cells.length).some((cell) => cell !== null),
    }))
    .filter(({ cells }) => Object.values(cells).some((cell) => cell !== null));
  return { sheet: sheet.name, titles, ignored, repeated, rows };
}
