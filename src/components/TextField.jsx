import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "./AppText";
import BareInput from "./BareInput";
import FieldShell, { fieldBox } from "./FieldShell";
import Glyph from "./Glyph";

const KINDS = {
  email: {
    inputMode: "email",
    autoCapitalize: "none",
    autoComplete: "email",
    autoCorrect: false,
  },
  name: { autoCapitalize: "words", autoCorrect: false },
  decimal: { inputMode: "decimal" },
};

/** `lines` above 1 makes a text area. Other props reach the TextInput. */
const TextField = ({
  label,
  hint,
  error,
  value,
  onChange,
  onBlur,
  kind,
  icon,
  unit,
  lines = 1,
  style,
  ...rest
}) => {
  const [focused, setFocused] = useState(false);

  const leave = () => {
    setFocused(false);
    onBlur?.();
  };

  return (
    <FieldShell label={label} hint={hint} error={error} style={style}>
      <View style={fieldBox({ focused, error })}>
        {icon && <Glyph icon={icon} tone="slate" />}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint || undefined}
          value={value ?? ""}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={leave}
          multiline={lines > 1}
          style={lines > 1 && [styles.area, { minHeight: lines * 22 + 24 }]}
          {...KINDS[kind]}
          {...rest}
        />
        {unit ? <AppText tone="slate">{unit}</AppText> : null}
      </View>
    </FieldShell>
  );
};

export default TextField;

const styles = StyleSheet.create({
  area: { maxHeight: 320, paddingVertical: 12, textAlignVertical: "top" },
});
