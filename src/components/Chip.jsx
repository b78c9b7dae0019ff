import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import AppText from "./AppText";
import Glyph from "./Glyph";
import Tap from "./Tap";

/** Tappable when given `onPress`. Pass `role` "radio" or "checkbox" when it can be `selected`. */
const Chip = ({ title, icon, endIcon, selected = false, role = "button", onPress, ...rest }) => {
  const tone = selected ? "paper" : "ink";
  const face = (
    <View style={[styles.chip, selected && styles.selected]}>
      {icon && <Glyph icon={icon} size={16} tone={tone} />}
      <AppText variant="label" tone={tone} style={styles.title}>
        {title}
      </AppText>
      {endIcon && <Glyph icon={endIcon} size={16} tone={tone} />}
    </View>
  );
  if (!onPress) return face;

  return (
    <Tap
      role={role}
      label={title}
      aria-checked={role === "button" ? undefined : selected}
      onPress={onPress}
      style={styles.target}
      {...rest}
    >
      {face}
    </Tap>
  );
};

export default Chip;

const styles = StyleSheet.create({
  target: { maxWidth: "100%" },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.mist,
  },
  selected: { backgroundColor: colors.ink },
  title: { flexShrink: 1 },
});
