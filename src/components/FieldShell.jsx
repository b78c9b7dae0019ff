import { StyleSheet, View } from "react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import colors from "@assets/colors";
import { FIELD_HEIGHT, radii } from "@assets/metrics";
import AppText from "./AppText";
import Glyph from "./Glyph";

/** The filled box that every field is drawn in. */
export const fieldBox = ({ focused, error }) => [
  styles.box,
  error && styles.faulty,
  focused && styles.focused,
];

/** A field's visible label above it, and its error or hint below. */
const FieldShell = ({ label, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    {label ? <AppText variant="label">{label}</AppText> : null}
    {children}
    {error ? (
      <View style={styles.error}>
        <Glyph icon={CircleAlert} size={16} tone="bad" />
        <AppText role="alert" variant="tag" tone="bad" style={styles.errorText}>
          {error}
        </AppText>
      </View>
    ) : null}
    {hint && !error ? (
      <AppText variant="meta" tone="slate">
        {hint}
      </AppText>
    ) : null}
  </View>
);

export default FieldShell;

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.mist,
    backgroundColor: colors.mist,
  },
  faulty: { borderColor: colors.bad },
  focused: { borderColor: colors.ink },
  error: { flexDirection: "row", gap: 6 },
  errorText: { flex: 1 },
});
