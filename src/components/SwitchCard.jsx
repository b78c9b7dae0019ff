import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import Card from "./Card";
import RowWords from "./RowWords";

/** The whole card is the switch, which makes a larger target than the platform's control. */
const SwitchCard = ({ label, hint, value, onChange, disabled, style }) => (
  <Card
    flat
    role="switch"
    label={label}
    accessibilityHint={hint}
    aria-checked={Boolean(value)}
    disabled={disabled}
    onPress={() => onChange(!value)}
    style={[styles.card, style]}
  >
    <RowWords title={label} detail={hint} variant="strong" />
    <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
      <View style={[styles.knob, value && styles.knobOn]} />
    </View>
  </Card>
);

export default SwitchCard;

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12 },
  track: {
    width: 48,
    height: 28,
    justifyContent: "center",
    padding: 3,
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.slate,
    backgroundColor: colors.stone,
  },
  trackOn: { alignItems: "flex-end", borderColor: colors.ink, backgroundColor: colors.ink },
  knob: { width: 18, height: 18, borderRadius: 10, backgroundColor: colors.slate },
  knobOn: { width: 20, height: 20, backgroundColor: colors.paper },
  disabled: { opacity: 0.4 },
});
