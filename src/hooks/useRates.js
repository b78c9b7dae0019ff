import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { explainFailedDownload } from "@api/http";
import { NEVER_STORED } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import {
  addRate,
  editRate,
  exportPath,
  getRate,
  importRates,
  listRates,
  listRateTables,
  loadSamples,
  previewRateImport,
  removeRate,
} from "@api/services/rates";
import { TABLE_FORMATS } from "@core/tableFormats";
import { saveFile, shareSavedFile } from "@device/savedFiles";
import useAction from "./useAction";
import usePagedList from "./usePagedList";

function useRateChange(send, doneKey, onSuccess) {
  const { t } = useTranslation();
  return useAction(send, { refresh: [KEYS.catalogue, KEYS.places], done: t(doneKey), onSuccess });
}

export const useRateTables = () =>
  useQuery({ queryKey: [KEYS.catalogue, "tables"], queryFn: listRateTables });

export const useRateRows = (table, search) =>
  usePagedList({
    queryKey: [KEYS.catalogue, "rows", table, { search }],
    fetchPage: (page) => listRates({ table, search, ...page }),
    placeholderData: keepPreviousData,
  });

export const useRateRow = (id) =>
  useQuery({
    queryKey: [KEYS.catalogue, "row", id],
    queryFn: () => getRate(id),
    enabled: Boolean(id),
  });

/** Adds a row when there is no `stored` one. */
export const useSaveRate = (table, stored) =>
  useRateChange(
    (values, once) =>
      stored
        ? editRate(stored.id, { version: stored.version, values })
        : addRate({ table, values }, once),
    "rates.saved",
  );

export const useRemoveRate = (onRemoved) => useRateChange(removeRate, "rates.removed", onRemoved);

export const useLoadSamples = () => useRateChange(loadSamples, "rates.samplesLoaded");

/** Under the catalogue's root, so that a colleague's change renews the preview. */
export const useRatePreview = ({ file, ...options }) =>
  useQuery({
    queryKey: [KEYS.catalogue, "preview", file?.id, options],
    queryFn: () => previewRateImport({ file, ...options }),
    enabled: Boolean(file),
    ...NEVER_STORED,
  });

export const useImportRates = () => useRateChange(importRates, "rates.imported");

/** Without a table, exports them all. */
export const useExportRates = () =>
  useAction(async ({ table, format }) => {
    const file = {
      id: "rates",
      name: `${table ?? "rates"}.${format}`,
      mimeType: TABLE_FORMATS[format],
      path: exportPath(table, format),
    };
    await saveFile(file).catch(explainFailedDownload);
    await shareSavedFile(file);
  });
