import { useEffect, useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import ConfirmButton from "@components/ConfirmButton";
import FormFrame from "@components/frames/FormFrame";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import Section from "@components/Section";
import SubmitBar from "@components/SubmitBar";
import { rowTitle } from "@core/schemas/catalogueRows";
import { CATALOGUE_TABLES } from "@core/schemas/catalogueTables";
import { useRemoveRate, useSaveRate } from "@hooks/useRates";
import useSchemaForm from "@hooks/useSchemaForm";
import ROUTES from "@navigation/routeNames";
import { tableLabel } from "@utils/rateText";
import ColumnField from "./ColumnField";
import { toTyped, typedRowSchema } from "./typedValues";

const RATE_KEYS = ["basis", "validFrom", "validTo", "sample"];

/** Rates change most often, so they come straight after what names the row. */
function groupColumns(table) {
  const { columns, key } = CATALOGUE_TABLES[table];
  const rate = columns.filter((it) => it.type === "amount" || RATE_KEYS.includes(it.key));
  const rest = columns.filter((it) => !rate.includes(it));
  const naming = rest.filter((it) => key.includes(it.key));
  return { naming, rate, details: rest.filter((it) => !naming.includes(it)) };
}

/** Edits the `stored` row, or a new one that starts from the values in `copy`. */
const RowEditor = ({ table, stored, copy }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [seen, setSeen] = useState(stored);
  const form = useSchemaForm(typedRowSchema(table), toTyped(table, stored?.values ?? copy));
  const save = useSaveRate(table, seen);
  // Once the row is gone, Back has no changes to ask about.
  const remove = useRemoveRate(() => form.reset());
  const { isDirty, dirtyFields } = form.formState;
  const isBehind = stored?.version > seen?.version && !form.isSaved() && !save.busy;
  const { naming, rate, details } = groupColumns(table);

  useEffect(() => {
    if (seen) form.reset(toTyped(table, seen.values));
  }, [form, table, seen]);

  // A colleague's change is taken in only while nothing typed here would be lost.
  if (isBehind && !isDirty) setSeen(stored);

  // A rate that is typed over a sample is the operator's own.
  useEffect(() => {
    if (dirtyFields.rate) form.setValue("sample", false);
  }, [form, dirtyFields.rate]);

  const fields = (columns) =>
    columns.map((column) => <ColumnField key={column.key} form={form} column={column} />);

  const copyRow = () => navigation.push(ROUTES.RateForm, { table, copy: stored.values });

  return (
    <FormFrame
      title={stored ? t("rates.edit") : t("rates.add")}
      subtitle={tableLabel(table)}
      form={form}
      footer={
        <SubmitBar
          title={t("common.save")}
          disabled={Boolean(stored) && !isDirty}
          busy={save.busy}
          onPress={form.submit(save, { onSuccess: () => navigation.goBack() })}
        />
      }
    >
      {isBehind && (
        <Notice kind="warn" title={t("rates.behind")} text={t("rates.behindText")}>
          <PillButton kind="link" title={t("rates.takeTheirs")} onPress={() => setSeen(stored)} />
        </Notice>
      )}
      {copy && <Notice text={t("rates.copyText")} />}
      {fields(naming)}
      {rate.length > 0 && <Section title={t("rates.rate")}>{fields(rate)}</Section>}
      <Section title={t("rates.details")}>{fields(details)}</Section>
      {stored && (
        <>
          <PillButton kind="second" title={t("rates.copy")} onPress={copyRow} />
          <ConfirmButton
            button={{ kind: "danger", title: t("rates.remove") }}
            title={t("rates.removeTitle", { name: rowTitle(table, stored.values) })}
            text={t("rates.removeText")}
            confirmTitle={t("rates.removeNow")}
            danger
            action={remove}
            input={stored.id}
            onDone={() => navigation.goBack()}
          />
        </>
      )}
    </FormFrame>
  );
};

export default RowEditor;
