import { StyleSheet, View } from "react-native";
import { column } from "@assets/metrics";
import useFit from "@hooks/useFit";

/** A page's content between the gutters, with even gaps. */
const PageColumn = ({ style, children }) => (
  <View style={[styles.content, { paddingHorizontal: useFit().gutter }, style]}>{children}</View>
);

export default PageColumn;

const styles = StyleSheet.create({
  content: { ...column, gap: 16, paddingTop: 4, paddingBottom: 24 },
});
