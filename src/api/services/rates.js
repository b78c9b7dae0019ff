import http from "../http";
import PATHS from "../paths";
import upload from "../upload";

const at = (tail) => `${PATHS.rates}/${tail}`;

export const listRateTables = () => http.get(at("tables"));

export const listRates = (params) => http.get(PATHS.rates, { params });

export const getRate = (id) => http.get(at(id));

export const addRate = (row, once) => http.post(PATHS.rates, row, once);

export const editRate = (id, row) => http.put(at(id), row);

export const removeRate = (id) => http.delete(at(id));

export const loadSamples = (destination) => http.post(at("samples"), { destination });

export const previewRateImport = (form) => upload(at("import/preview"), form);

export const importRates = (form) => upload(at("import"), form);

export const exportPath = (table, format) =>
  at(`export?format=${format}${table ? `&table=${table}` : ""}`);
