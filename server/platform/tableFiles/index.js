// The one reader and writer of CSV, TSV and xlsx files.
export { TABLE_FORMATS } from "../../../core/tableFormats.js";
export { readDayColumn } from "./dayColumn.js";
export { findTable } from "./headers.js";
export { namesOtherCurrency, readNumberColumn } from "./numberColumn.js";
export { isSmallFile, readSheets } from "./sheets.js";
export { writeTableFile } from "./writing.js";
