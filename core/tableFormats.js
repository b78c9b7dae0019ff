/** The content type of each format that tables are exported in. */
export const TABLE_FORMATS = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};
