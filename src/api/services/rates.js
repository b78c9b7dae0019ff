import http from "../http";
import PATHS from "../paths";

const UPLOAD_TIMEOUT_MS = 60_000;

const at = (tail) => `${PATHS.rates}/${tail}`;

export const listRateTables = () => http.get(at("tables"));

export const listRates = (params) => http.get(PATHS.rates, { params });

export const getRate = (id) => http.get(at(id));

export const addRate = (row, once) => http.post(PATHS.rates, row, once);

export const editRate = (id, row) => http.put(at(id), row);

export const removeRate = (id) => http.delete(at(id));

export const loadSamples = (destination) => http.post(at("samples"), { destination });

function sendFile(tail, { file, ...options }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(options)) if (value) form.append(name, value);
  form.append("file", file.part);
  return http.post(at(tail), form, { timeout: UPLOAD_TIMEOUT_MS });
}

export const previewRateImport = (upload) => sendFile("import/preview", upload);

export const importRates = (upload) => sendFile("import", upload);

export const exportPath = (table, format) =>
  at(`export?format=${format}${table ? `&table=${table}` : ""}`);
