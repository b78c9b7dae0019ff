import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import FieldShell from "./FieldShell";
import NumberField from "./NumberField";
import RoundButton from "./RoundButton";

/** The buttons stop at `min` and `max`. Typing does not, so the schema can explain the limit. */
const CountField = ({
  label,
  hint,
  error,
  value,
  onChange,
  min = 0,
  max = 999,
  style,
  ...rest
}) => {
  const { t } = useTranslation();
  const stepBy = (change) =>
    onChange(Math.min(max, Math.max(min, Math.round(value || 0) + change)));

  return (
    <FieldShell label={label} hint={hint} error={error} style={style}>
      <View style={styles.row}>
        <NumberField
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChange={onChange}
          style={styles.count}
          {...rest}
        />
        <RoundButton
          icon={Minus}
          size={40}
          fill="sky"
          label={t("common.decrease", { label })}
          disabled={!(value > min)}
          onPress={() => stepBy(-1)}
        />
        <RoundButton
          icon={Plus}
          size={40}
          fill="sky"
          label={t("common.increase", { label })}
          disabled={value >= max}
          onPress={() => stepBy(1)}
        />
      </View>
    </FieldShell>
  );
};

export default CountField;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  count: { flex: 1, marginRight: 4 },
});
