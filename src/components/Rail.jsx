import { ScrollView, StyleSheet } from "react-native";
import useFit from "@hooks/useFit";

/** A row that scrolls sideways, out to the page's edges. */
const Rail = ({ gap = 10, children, ...rest }) => {
  const { gutter } = useFit();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.rail, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ gap, paddingHorizontal: gutter, paddingBottom: 6 }}
      {...rest}
    >
      {children}
    </ScrollView>
  );
};

export default Rail;

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0 },
});
