import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { column } from "@assets/metrics";
import useFit from "@hooks/useFit";
import RowWords from "./RowWords";

/** A frame's footer. With a `figure`, the price stands at the left and the button at the right. */
const StickyBar = ({ figure, caption, children }) => {
  const { gutter } = useFit();

  return (
    <View style={styles.bar}>
      <View style={[styles.content, figure && styles.split, { paddingHorizontal: gutter }]}>
        {figure ? <RowWords title={figure} detail={caption} variant="price" /> : null}
        {children}
      </View>
    </View>
  );
};

export default StickyBar;

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.paper },
  content: { ...column, gap: 10, paddingVertical: 10 },
  split: { flexDirection: "row", alignItems: "center" },
});
