// The parsers are loaded on first use, which keeps them out of the server's start.
import { text as readAll } from "node:stream/consumers";
import { MAX_UPLOAD_BYTES } from "../../../core/limits.js";
import { invalid, tooLarge } from "../errors.js";
import { MB, readWorkbook, SAVE_AGAIN, SMALL, unpackWorkbook } from "./workbook.js";

const MAX_LINES = 100_000;
const MAX_COLUMNS = 200;
const DELIMITERS = [",", ";", "\t", "|"];

function toCell(value) {
  if (value === null || typeof value === "number") return value;
  if (value instanceof Date) {
    const moment = new Date(Math.round(value / 1000) * 1000).toJSON() ?? "#DATE";
    // A cell that holds only a time of day is dated on the spreadsheet's day zero.
    return moment < "1900" ? moment.slice(11, 16) : moment.slice(0, 10);
  }
  const text = String(value)
    .normalize("NFC")
    .replace(/[\u200b\u2060\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim();
  // Spreadsheets keep text from being recalculated with ="007" or a leading apostrophe.
  return text.replace(/^="(.*)"$/, "$1").replace(/^'(?=[=+\-@\d])/, "") || null;
}

const toRows = (grid) =>
  grid
    .map((cells, index) => ({
      number: index + 1,
      cells: cells.slice(0, MAX_COLUMNS).map(toCell),
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== null));

/** Scores the rows that share one width, favouring many rows over wide ones. */
function largestBlock(grid) {
  const rowsAsWide = (width) => grid.filter(({ length }) => length === width).length;
  return Math.max(0, ...grid.map(({ length }) => (length - 1) * rowsAsWide(length) ** 2));
}

async function readDelimited(bytes) {
  const [{ default: Decoder }, { default: Papa }] = await Promise.all([
    import("autodetect-decoder-stream"),
    import("papaparse"),
  ]);
  const decoding = { defaultEncoding: "windows-1252", minConfidence: 0.9, consumeSize: 1e6 };
  const decoded = (await readAll(new Decoder(decoding).end(bytes))).replace(/\r\n?/g, "\n");
  const control = decoded.search(/[^\P{Cc}\s]/u);
  if (control >= 0) {
    const line = decoded.slice(0, control).split("\n").length;
    throw invalid(`Line ${line} holds a control character, which is not text. ${SAVE_AGAIN}`);
  }

  // Excel's "sep=;" line is not a row.
  const [sepLine = "", declared] = decoded.match(/^"?sep=(.)"?.*\n/i) ?? [];
  const text = decoded.slice(sepLine.length);
  // Titles above the header mislead Papa's own guess of the delimiter.
  const fit = (delimiter) => largestBlock(Papa.parse(text, { delimiter, preview: 30 }).data);
  const delimiter = declared ?? DELIMITERS.toSorted((a, b) => fit(b) - fit(a))[0];

  const { data, errors } = Papa.parse(text, { delimiter, preview: MAX_LINES + 1 });
  if (data.length > MAX_LINES) {
    throw tooLarge(`This file has more than ${MAX_LINES.toLocaleString("en-US")} lines.`);
  }
  const broken = errors.find(({ type }) => type === "Quotes");
  if (broken) {
    throw invalid(`Row ${broken.row + 1} has a quotation mark (") that is not closed properly.`);
  }
  return [{ name: null, rows: toRows(data) }];
}

/**
 * Every sheet of a file, as `{ name, rows: [{ number, cells }] }` without the empty rows. A cell
 * is null, tidied text or, in a workbook, a number; date cells arrive as YYYY-MM-DD text.
 */
export async function readSheets(bytes) {
  if (bytes.length === 0) throw invalid("This file is empty.");
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw tooLarge(`A file can be at most ${MAX_UPLOAD_BYTES / MB} MB.`);
  }
  const { fileTypeFromBuffer } = await import("file-type");
  const { ext } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (["xlsx", "xlsm", "zip"].includes(ext)) {
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: toRows(data) }));
  }
  if (ext === "cfb") {
    throw invalid(`This is an old .xls or a password-protected workbook. ${SAVE_AGAIN}`);
  }
  if (["pdf", "docx", "ods", "png", "jpg", "heic"].includes(ext)) {
    throw invalid(`A .${ext} file cannot be read as a table. ${SAVE_AGAIN}`);
  }
  return readDelimited(bytes);
}

/** A workbook is a zip file, so its own size says little. */
export async function isSmallFile(bytes) {
  if (bytes.length > SMALL.bytes) return false;
  if (bytes.toString("latin1", 0, 2) !== "PK") return true;
  return unpackWorkbook(bytes, SMALL).then(
    () => true,
    () => false,
  );
}
