import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import AppText from "./AppText";

/** A count of things waiting; nothing at zero. */
const CountDot = ({ count, style }) =>
  count > 0 && (
    <View style={[styles.dot, style]}>
      <AppText variant="tag" tone="paper" maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </AppText>
    </View>
  );

export default CountDot;

const styles = StyleSheet.create({
  dot: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: 12,
    backgroundColor: colors.ink,
  },
});
