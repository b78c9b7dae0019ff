import { StyleSheet, View } from "react-native";
import Chip from "./Chip";
import FieldShell from "./FieldShell";

/** A few `options` of `{ value, label }`, all in view. With `multiple`, the value is an array. */
const ChoiceField = ({ label, hint, error, value, onChange, options, multiple = false, style }) => {
  const chosen = multiple ? (value ?? []) : [value];

  const choose = (choice) => {
    if (!multiple) return onChange(choice);
    onChange(chosen.includes(choice) ? chosen.filter((it) => it !== choice) : [...chosen, choice]);
  };

  return (
    <FieldShell label={label} hint={hint} error={error} style={style}>
      <View role={multiple ? "group" : "radiogroup"} aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={multiple ? "checkbox" : "radio"}
            title={option.label}
            icon={option.icon}
            selected={chosen.includes(option.value)}
            onPress={() => choose(option.value)}
          />
        ))}
      </View>
    </FieldShell>
  );
};

export default ChoiceField;

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
