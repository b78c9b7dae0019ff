// The one reader and writer of CSV, TSV and xlsx files.
export { readDayColumn } from "./dayColumn.js";
export { findTable, readTable } from "./headers.js";
export { readNumberColumn } from "./numberColumn.js";
export { readSheets } from "./sheets.js";
export { TABLE_FORMATS, writeTableFile } from "./writing.js";
