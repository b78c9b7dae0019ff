import { invalid, Refusal, tooLarge } from "../errors.js";

export const MB = 1024 * 1024;
export const SAVE_AGAIN = "Save it as .xlsx or CSV and try again.";

/** What is read in a few tens of milliseconds. */
export const SMALL = { bytes: 200 * 1024, cells: 20_000 };

const LARGEST = { bytes: 40 * MB, cells: 2_000_000 };
const ERROR_TYPE = ' t="e"';
const CELL_ADDRESS = /\sr\s{0,9}=\s{0,9}["']([A-Z]{0,9})(\d+)/g;

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

function unzipParts(bytes, unzipSync, most) {
  let unzippedBytes = 0;
  const filter = ({ name, originalSize }) => {
    unzippedBytes += originalSize;
    if (unzippedBytes <= most.bytes) return /\.(xml|rels)$/.test(name);
    throw tooLarge(`This workbook holds more than ${most.bytes / MB} MB once unpacked.`);
  };
  return unzipSync(bytes, { filter });
}

/** The parser fills in a whole rectangle, so one stray cell far away could use all the memory. */
function checkExtent(parts, most) {
  let cells = 0;
  for (const part of parts) {
    let [rows, columns] = [0, 1];
    for (const [, letters, row] of Buffer.from(part).toString().matchAll(CELL_ADDRESS)) {
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
    cells += rows * columns;
    if (cells > most.cells) {
      throw tooLarge(
        `A sheet reaches row ${rows} and column ${columns}. Copy the table alone into a new workbook.`,
      );
    }
  }
}

/** The parts that hold a workbook's cells, by name. Refuses one that is larger than `most`. */
export async function unpackWorkbook(bytes, most) {
  const { unzipSync } = await import("fflate");
  const parts = unzipParts(bytes, unzipSync, most);
  checkExtent(Object.values(parts), most);
  return parts;
}

/** The parser reads a failed formula as an empty cell. Marked as text, "#REF!" arrives as in a CSV. */
async function withErrorsAsText(parts) {
  const marked = Object.entries(parts)
    .map(([name, part]) => [name, Buffer.from(part)])
    .filter(([name, part]) => name.includes("worksheets/") && part.includes(ERROR_TYPE))
    .map(([name, part]) => [name, Buffer.from(part.toString().replaceAll(ERROR_TYPE, ' t="str"'))]);
  if (marked.length === 0) return null;
  const { zipSync } = await import("fflate");
  return zipSync({ ...parts, ...Object.fromEntries(marked) }, { level: 0 });
}

/** `[{ sheet, data }]`, where `data` is the sheet's rows of cells. */
export async function readWorkbook(bytes) {
  const { default: readExcelFile } = await import("read-excel-file/universal");
  try {
    const marked = await withErrorsAsText(await unpackWorkbook(bytes, LARGEST));
    return await readExcelFile(new Uint8Array(marked ?? bytes).buffer);
  } catch (error) {
    throw error instanceof Refusal ? error : invalid(`This workbook is damaged. ${SAVE_AGAIN}`);
  }
}
