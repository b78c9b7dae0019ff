import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

/** A label with its value, or with `children`, at the right. */
const FactRow = ({ label, value, children }) => (
  <View style={styles.row}>
    <AppText tone="slate" style={styles.label}>
      {label}
    </AppText>
    {children ?? (
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    )}
  </View>
);

export default FactRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 16,
    paddingVertical: 2,
  },
  label: { maxWidth: "55%" },
  value: { flex: 1, minWidth: 0, textAlign: "right" },
});
