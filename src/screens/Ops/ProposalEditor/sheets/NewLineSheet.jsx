import { useTranslation } from "react-i18next";
import ChoiceField from "@components/ChoiceField";
import FormField from "@components/FormField";
import NumberField from "@components/NumberField";
import SelectField from "@components/SelectField";
import { LINE_BASES, LINE_KINDS, newLineFields } from "@core/schemas/draftEdits";
import useSchemaForm from "@hooks/useSchemaForm";
import EditSheet from "./EditSheet";
import PriceFields, { allowingNoCost } from "./PriceFields";

const schema = allowingNoCost(newLineFields);
const BLANK_LINE = { label: "", kind: "other", basis: "person", times: 1, unit: "", cost: "" };

const NewLineSheet = ({ sheet, proposal }) => {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, BLANK_LINE);

  return (
    <EditSheet
      {...{ sheet, proposal, form }}
      title={t("desk.addLine")}
      toEdit={(line) => ({ type: "addLine", ...line })}
    >
      <FormField form={form} name="label" label={t("desk.line.label")} />
      <FormField
        form={form}
        name="kind"
        as={SelectField}
        label={t("desk.line.kind")}
        options={LINE_KINDS.map((value) => ({ value, label: t(`proposal.kind.${value}`) }))}
      />
      <FormField
        form={form}
        name="basis"
        as={ChoiceField}
        label={t("desk.line.basis")}
        options={LINE_BASES.map((value) => ({ value, label: t(`desk.basis.${value}`) }))}
      />
      <FormField
        form={form}
        name="times"
        as={NumberField}
        label={t("desk.line.times")}
        hint={t("desk.line.timesHint")}
      />
      <PriceFields form={form} />
    </EditSheet>
  );
};

export default NewLineSheet;
