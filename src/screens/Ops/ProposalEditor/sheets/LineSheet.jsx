import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import FormField from "@components/FormField";
import NumberField from "@components/NumberField";
import PillButton from "@components/PillButton";
import { lineChangeFields } from "@core/schemas/draftEdits";
import { useDraftEdit } from "@hooks/useReviewDesk";
import useSchemaForm from "@hooks/useSchemaForm";
import EditSheet from "./EditSheet";
import PriceFields, { allowingNoCost } from "./PriceFields";

const schema = allowingNoCost(lineChangeFields);

const LineSheet = ({ sheet, proposal, line }) => {
  const { t } = useTranslation();
  const { id: lineId, label, qty, unit, cost } = line;
  const form = useSchemaForm(schema, { label, qty, unit: unit ?? "", cost: cost ?? "" });
  const change = useDraftEdit(proposal);

  // What is left alone keeps following the rate card.
  const toEdit = (values) => ({
    type: "editLine",
    lineId,
    ...Object.fromEntries(Object.entries(values).filter(([key, value]) => value !== line[key])),
  });

  const button = (type) => ({
    compact: true,
    needsServer: true,
    busy: change.busy && change.input.type === type,
    onPress: () => change.run({ type, lineId }, { onSuccess: sheet.onClose }),
  });
  const isFromRateCard = line.days.length > 0;

  return (
    <EditSheet {...{ sheet, proposal, form, toEdit }} title={t("desk.editLine")}>
      <FormField form={form} name="label" lines={2} label={t("desk.line.label")} />
      <FormField
        form={form}
        name="qty"
        as={NumberField}
        label={t("desk.line.qty")}
        hint={line.detail}
      />
      <PriceFields form={form} />
      <View style={styles.buttons}>
        <PillButton kind="danger" title={t("desk.removeLine")} {...button("removeLine")} />
        {line.byHand && isFromRateCard && (
          <PillButton kind="quiet" title={t("desk.resetLine")} {...button("resetLine")} />
        )}
      </View>
    </EditSheet>
  );
};

export default LineSheet;

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
