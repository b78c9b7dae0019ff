import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import ChoiceField from "@components/ChoiceField";
import FileField from "@components/FileField";
import FormFrame from "@components/frames/FormFrame";
import QueryView from "@components/QueryView";
import SelectField from "@components/SelectField";
import SubmitBar from "@components/SubmitBar";
import SwitchCard from "@components/SwitchCard";
import { TABLE_NAMES } from "@core/schemas/catalogueTables";
import { DATE_ORDERS } from "@core/tableFormats";
import { pickFile } from "@device/filePicker";
import usePickedFileCleanup from "@hooks/usePickedFileCleanup";
import { useImportRates, useRatePreview } from "@hooks/useRates";
import { tableLabel } from "@utils/rateText";
import { uniqueKey } from "@utils/uniqueKey";
import ImportReport from "./ImportReport";

const RateImport = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [upload, setUpload] = useState({ table: route.params?.table ?? null, mode: "merge" });
  const preview = useRatePreview(upload);
  const importing = useImportRates();
  const { file, table, mode, dateOrder } = upload;
  const report = preview.data;
  const isReady = report?.errorCount === 0 && report.changeCount > 0;
  const asksOrder = dateOrder || report?.errors.some(({ code }) => code === "date_order");
  const change = (choices) => setUpload({ ...upload, ...choices });

  usePickedFileCleanup(file);

  const commit = () =>
    importing.run(
      { ...upload, revision: report.revision },
      { onSuccess: () => navigation.goBack() },
    );

  return (
    <FormFrame
      title={t("rates.importFile")}
      footer={
        <SubmitBar
          title={
            isReady ? t("rates.importCount", { count: report.changeCount }) : t("rates.import")
          }
          disabled={!isReady}
          busy={importing.busy}
          onPress={commit}
        />
      }
    >
      {!file && <AppText tone="slate">{t("rates.importText")}</AppText>}
      <FileField
        label={t("rates.file")}
        value={file}
        pick={() => pickFile("table")}
        onChange={(picked) =>
          change({ file: { ...picked, id: uniqueKey() }, dateOrder: undefined })
        }
      />
      <SelectField
        label={t("rates.table")}
        value={table}
        onChange={(chosen) => change({ table: chosen })}
        options={[
          { value: null, label: t("rates.anyTable") },
          ...TABLE_NAMES.map((value) => ({ value, label: tableLabel(value) })),
        ]}
      />
      <SwitchCard
        label={t("rates.replace")}
        hint={t("rates.replaceHint")}
        value={mode === "replace"}
        onChange={(replace) => change({ mode: replace ? "replace" : "merge" })}
      />
      {asksOrder && (
        <ChoiceField
          label={t("rates.dateOrder")}
          value={dateOrder}
          onChange={(order) => change({ dateOrder: order })}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`rates.order.${value}`) }))}
        />
      )}
      {file && <QueryView query={preview}>{(data) => <ImportReport report={data} />}</QueryView>}
    </FormFrame>
  );
};

export default RateImport;
