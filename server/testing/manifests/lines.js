import { readManifest } from "../../bookings/manifest/reading/index.js";

/** A sheet from lines whose cells are parted by |. */
export const sheetOf = (name, ...lines) => ({
  name,
  rows: lines.map((line, index) => ({ number: index + 1, cells: line.split("|") })),
});

export function readWorkbookOf(...sheets) {
  const list = readManifest(sheets, { today: "2027-01-06" });
  return { ...list, travellers: list.entries.map(({ traveller }) => traveller) };
}

export const readLines = (...lines) => readWorkbookOf(sheetOf(null, ...lines));
