import { StyleSheet, useWindowDimensions, View } from "react-native";
import colors from "@assets/colors";
import { column } from "@assets/metrics";
import useFit from "@hooks/useFit";
import RowWords from "./RowWords";

// With larger text than this, the button would squeeze the price out of the row.
const SIDE_BY_SIDE_UP_TO = 1.3;

/** A frame's footer. With a `figure`, the price stands at the left and the button at the right. */
const StickyBar = ({ figure, caption, children }) => {
  const { gutter } = useFit();
  const { fontScale } = useWindowDimensions();
  const isSplit = figure && fontScale <= SIDE_BY_SIDE_UP_TO;

  return (
    <View style={styles.bar}>
      <View style={[styles.content, isSplit && styles.split, { paddingHorizontal: gutter }]}>
        {figure ? (
          <View style={[styles.figure, isSplit && styles.beside]}>
            <RowWords title={figure} detail={caption} variant="price" />
          </View>
        ) : null}
        {children}
      </View>
    </View>
  );
};

export default StickyBar;

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.paper },
  content: { ...column, gap: 10, paddingVertical: 10 },
  figure: { flexDirection: "row" },
  beside: { flex: 1 },
  split: { flexDirection: "row", alignItems: "center" },
});
