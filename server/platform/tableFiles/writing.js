const MAX_COLUMN_WIDTH = 50;

async function writeCsv([{ header, rows }]) {
  const { default: Papa } = await import("papaparse");
  // The byte order mark is what makes Excel read accents properly.
  return Buffer.from(
    `\ufeff${Papa.unparse([header, ...rows], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`,
  );
}

async function writeWorkbook(sheets) {
  const { default: writeExcelFile } = await import("write-excel-file/node");
  const toSheet = ({ name, header, rows }) => ({
    sheet: name,
    stickyRowsCount: 1,
    data: [header.map((value) => ({ value, fontWeight: "bold" })), ...rows],
    columns: header.map((title, at) => {
      const longest = rows.reduce((most, row) => Math.max(most, `${row[at]}`.length), title.length);
      return { width: Math.min(longest + 2, MAX_COLUMN_WIDTH) };
    }),
  });
  return writeExcelFile(sheets.map(toSheet)).toBuffer();
}

/**
 * `sheets` is `[{ name, header, rows }]`, with cells of text, numbers or null; a CSV takes one.
 * Text is never written as a formula.
 */
export const writeTableFile = (format, sheets) =>
  format === "xlsx" ? writeWorkbook(sheets) : writeCsv(sheets);
