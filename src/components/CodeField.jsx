import { useState } from "react";
import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import AppText from "./AppText";
import BareInput from "./BareInput";
import FieldShell from "./FieldShell";

export const CODE_LENGTH = 6;

/** Boxes drawn under one unseen input, so that pasting and autofill work. */
const CodeField = ({ label, error, value, onChange, ref }) => {
  const [focused, setFocused] = useState(false);
  const current = focused ? Math.min(value.length, CODE_LENGTH - 1) : -1;

  return (
    <FieldShell label={label} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, place) => (
            <View
              key={place}
              style={[styles.box, error && styles.faulty, place === current && styles.current]}
            >
              <AppText variant="price">{value[place]}</AppText>
            </View>
          ))}
        </View>
        <BareInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, "").slice(0, CODE_LENGTH))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          // On Android, `caretHidden` would also turn off Paste while the field is empty.
          selectionColor={colors.clear}
          style={styles.unseen}
        />
      </View>
    </FieldShell>
  );
};

export default CodeField;

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: 8 },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.slate,
  },
  faulty: { borderColor: colors.bad },
  current: { borderWidth: 2, borderColor: colors.ink, backgroundColor: colors.mist },
  unseen: { position: "absolute", width: "100%", height: "100%", color: colors.clear },
});
