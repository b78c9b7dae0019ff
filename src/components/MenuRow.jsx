import { StyleSheet, View } from "react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import AppText from "./AppText";
import Glyph from "./Glyph";
import Tap from "./Tap";

/** A grey row, tappable when given `onPress`. */
const MenuRow = ({
  title,
  detail,
  icon,
  leading,
  trailing,
  tone = "ink",
  chevron = true,
  style,
  ...rest
}) => {
  const Box = rest.onPress ? Tap : View;

  return (
    <Box style={[styles.row, style]} {...rest}>
      {icon && <Glyph icon={icon} tone={tone} />}
      {leading}
      <View style={styles.words}>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="meta" tone="slate" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {rest.onPress && chevron && <Glyph icon={ChevronRight} size={18} tone="slate" />}
    </Box>
  );
};

export default MenuRow;

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.row,
    backgroundColor: colors.stone,
  },
  words: { flex: 1, gap: 1 },
});
