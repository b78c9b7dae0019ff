// The rules for one catalogue row, built from the table descriptions. Form, route and import use them.
import { z } from "zod";
import { foldText } from "../text.js";
import { CATALOGUE_TABLES, TABLE_NAMES } from "./catalogueTables.js";
import { amountField, dayField, requiredText } from "./fields.js";

const MAX_LIST_ITEMS = 100;
const maxLength = (key) =>
  ["text", "phrase", "note", "notice", "weatherNote"].includes(key) ? 500 : 120;

export const tableField = z.enum(TABLE_NAMES, `Choose a table: ${TABLE_NAMES.join(", ")}.`);

/** A list is typed in one cell or field, so its items cannot hold these marks. */
export const splitList = (text) =>
  text
    .split(/[,;|]/)
    .map((item) => item.trim())
    .filter(Boolean);

const choiceField = (choices) => z.literal(choices, `Choose from ${choices.join(", ")}.`);

function numberField({ type, min = -1e6, max = 1e6 }) {
  const hint = `Enter a ${type === "whole" ? "whole " : ""}number from ${min} to ${max}.`;
  const field = z.number(hint).min(min, hint).max(max, hint);
  return type === "whole" ? field.int(hint) : field;
}

const MONTH_DAY_HINT = "Enter the month and day, such as 10-31.";
const TIME_HINT = "Enter a time such as 08:30.";
const isMonthDay = (text) => z.iso.date().safeParse(`2000-${text}`).success;
const textField = ({ key, label }) => requiredText(`the ${label.toLowerCase()}`, maxLength(key));
const listItem = requiredText("an item", 120).refine(
  (item) => splitList(item).length === 1,
  "An item cannot hold a comma or semicolon.",
);

const FIELDS = {
  text: textField,
  place: () => requiredText("a place", 120),
  whole: numberField,
  number: numberField,
  amount: () => amountField,
  day: () => dayField("a date"),
  monthDay: () => z.string(MONTH_DAY_HINT).refine(isMonthDay, MONTH_DAY_HINT),
  time: () => z.string(TIME_HINT).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_HINT),
  choice: ({ choices }) => choiceField(choices),
  yesNo: () => z.boolean("Enter yes or no."),
  list: ({ choices, required }) =>
    z
      .array(choices ? choiceField(choices) : listItem, "Enter a list.")
      .min(required ? 1 : 0, "Choose at least one.")
      .max(MAX_LIST_ITEMS, `A list can have at most ${MAX_LIST_ITEMS} items.`),
};

export const emptyValue = ({ type }) => ({ yesNo: false, list: [] })[type] ?? null;

function columnField(column) {
  const field = FIELDS[column.type](column);
  if (column.required) return field;
  return field.nullish().transform((value) => value ?? emptyValue(column));
}

const ENDS = { validFrom: "validTo", from: "to", shutFrom: "shutTo", opens: "closes" };
const PAIRS = { closedFrom: "closedTo", shutFrom: "shutTo" };

function checkAcrossColumns(row, columns, refuse) {
  for (const { key, type, label } of columns) {
    const end = ENDS[key];
    if (["day", "time"].includes(type) && row[key] && row[end] && row[end] < row[key]) {
      refuse(end, `This cannot be before "${label}".`);
    }
    if (type === "place" && end && foldText(row[key]) === foldText(row[end])) {
      refuse(end, "A link joins two different places.");
    }
    if (key in PAIRS && !row[key] !== !row[PAIRS[key]]) {
      refuse(row[key] ? PAIRS[key] : key, "Give both the first and the last day, or neither.");
    }
  }
}

const schemas = {};

export function rowSchema(table) {
  const { columns } = CATALOGUE_TABLES[table];
  schemas[table] ??= z
    .object(Object.fromEntries(columns.map((column) => [column.key, columnField(column)])))
    .superRefine((row, check) =>
      checkAcrossColumns(row, columns, (key, message) =>
        check.addIssue({ code: "custom", path: [key], message }),
      ),
    );
  return schemas[table];
}

/** What identifies a row, whatever its case and accents. A link is the same in both directions. */
export function rowKey(table, row) {
  const parts = CATALOGUE_TABLES[table].key.map((key) => foldText(String(row[key] ?? "")));
  return (table === "links" ? [...parts.slice(0, 2).sort(), ...parts.slice(2)] : parts).join("|");
}

/** A row's name in a list or a message. */
export function rowTitle(table, row) {
  if (table === "links") return `${row.from} – ${row.to}`;
  if (table === "coaches") return `${row.seats} seats, ${row.service}`;
  if (table === "guides") return [row.service, row.language].filter(Boolean).join(", ");
  return row.name;
}

export const placeColumns = (table) =>
  CATALOGUE_TABLES[table].columns.filter(({ type }) => type === "place");
