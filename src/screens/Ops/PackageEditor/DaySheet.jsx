import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import ChoiceField from "@components/ChoiceField";
import PillButton from "@components/PillButton";
import SelectField from "@components/SelectField";
import Sheet from "@components/Sheet";
import TextField from "@components/TextField";
import { DAY_MEALS } from "@core/schemas/package";
import usePlaces from "@hooks/usePlaces";
import LinesField from "./LinesField";

/** Chosen from the catalogue, or typed while the operator has no places in it. */
const PlaceField = (field) => {
  const { places } = usePlaces();
  if (places.length === 0) return <TextField kind="name" {...field} />;

  const options = places.map(({ name, aliases }) => ({
    value: name,
    label: name,
    keywords: aliases,
  }));
  return <SelectField options={options} placeholder={field.value || undefined} {...field} />;
};

/** Changes go straight into the package's form, so closing the sheet loses nothing. */
const DaySheet = ({ day, isLast, faults, onChange, onMove, onRemove, ...sheet }) => {
  const { t } = useTranslation();
  const bind = (name) => ({
    label: t(`packages.dayField.${name}`),
    value: day[name],
    error: faults[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const tool = { kind: "quiet", compact: true, style: styles.tool };

  return (
    <Sheet
      title={t("packages.day", { day: day.day })}
      footer={<PillButton title={t("common.done")} onPress={sheet.onClose} />}
      tall
      {...sheet}
    >
      <PlaceField {...bind("city")} />
      <TextField {...bind("heading")} />
      <LinesField {...bind("items")} />
      <ChoiceField
        multiple
        options={DAY_MEALS.map((value) => ({ value, label: t(`packages.meal.${value}`) }))}
        {...bind("meals")}
      />
      {!isLast && <PlaceField {...bind("overnight")} />}
      {!isLast && <TextField {...bind("hotel")} />}
      <View style={styles.tools}>
        {day.day > 1 && (
          <PillButton {...tool} title={t("packages.moveEarlier")} onPress={() => onMove(-1)} />
        )}
        {!isLast && (
          <PillButton {...tool} title={t("packages.moveLater")} onPress={() => onMove(1)} />
        )}
        <PillButton {...tool} kind="danger" title={t("packages.removeDay")} onPress={onRemove} />
      </View>
    </Sheet>
  );
};

export default DaySheet;

const styles = StyleSheet.create({
  tools: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tool: { flexGrow: 1 },
});
