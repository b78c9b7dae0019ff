import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import AppText from "./AppText";

/** One figure over its label. Tiles in a wrapping row share its width. */
const FigureTile = ({ label, value }) => (
  <View accessible style={styles.tile}>
    <AppText variant="section">{value}</AppText>
    <AppText variant="meta" tone="slate">
      {label}
    </AppText>
  </View>
);

export default FigureTile;

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 12, borderRadius: radii.field, backgroundColor: colors.stone },
});
