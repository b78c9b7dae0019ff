import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import statusTones from "@assets/statusTones";
import AppText from "./AppText";
import Glyph from "./Glyph";

/** `kind` is info, good, warn, bad or quiet. */
const StatusChip = ({ title, kind = "info", icon, style }) => {
  const { fill, text, mark } = statusTones[kind];

  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }, style]}>
      {icon ? (
        <Glyph icon={icon} size={13} tone={mark} />
      ) : (
        <View style={[styles.dot, { backgroundColor: colors[mark] }]} />
      )}
      <AppText variant="tag" tone={text} style={styles.title}>
        {title}
      </AppText>
    </View>
  );
};

export default StatusChip;

const styles = StyleSheet.create({
  chip: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  title: { flexShrink: 1 },
});
