import { StyleSheet } from "react-native";
import AppText from "./AppText";
import FieldShell, { fieldBox } from "./FieldShell";
import Glyph from "./Glyph";
import Tap from "./Tap";

/** Looks like a field and opens a picker. */
const OpenerField = ({ label, hint, error, text, placeholder, icon, style, ...rest }) => (
  <FieldShell label={label} hint={hint} error={error} style={style}>
    <Tap
      label={`${label}: ${text || placeholder}`}
      accessibilityHint={error || hint || undefined}
      style={fieldBox({ error })}
      {...rest}
    >
      <AppText variant="input" tone={text ? "ink" : "slate"} style={styles.text}>
        {text || placeholder}
      </AppText>
      <Glyph icon={icon} tone="slate" />
    </Tap>
  </FieldShell>
);

export default OpenerField;

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 8 },
});
