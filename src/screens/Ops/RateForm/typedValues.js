// A form holds numbers and open lists as the text that was typed.
import { z } from "zod";
import { emptyValue, rowSchema, splitList } from "@core/schemas/catalogueRows";
import { CATALOGUE_TABLES } from "@core/schemas/catalogueTables";

const isOpenList = ({ type, choices }) => type === "list" && !choices;
const isNumber = ({ type }) => type === "whole" || type === "number";

const mapColumns = (table, convert) =>
  Object.fromEntries(CATALOGUE_TABLES[table].columns.map((it) => [it.key, convert(it)]));

export const toTyped = (table, values = {}) =>
  mapColumns(table, (column) => {
    const value = values[column.key] ?? emptyValue(column);
    if (isOpenList(column)) return value.join("; ");
    return isNumber(column) ? String(value ?? "") : value;
  });

function toValue(typed, column) {
  if (typeof typed !== "string") return typed;
  const text = typed.trim();
  if (isOpenList(column)) return splitList(text);
  // Three digits after a mark could be thousands, so that stays text for the schema to refuse.
  if (isNumber(column) && /^-?\d+([.,]\d{1,2})?$/.test(text)) return Number(text.replace(",", "."));
  return text || null;
}

export const typedRowSchema = (table) =>
  z.preprocess((typed) => mapColumns(table, (it) => toValue(typed[it.key], it)), rowSchema(table));
