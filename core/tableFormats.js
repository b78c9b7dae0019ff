/** The content type of each format that tables are exported in. */
export const TABLE_FORMATS = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

/** The ways to read a date such as 03/04/2027 in an imported table. */
export const DATE_ORDERS = ["dayFirst", "monthFirst"];
