import { StyleSheet, View } from "react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import Glyph from "./Glyph";
import RowWords from "./RowWords";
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
      <RowWords title={title} detail={detail} variant="label" tone={tone} detailLines={3} />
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
});
