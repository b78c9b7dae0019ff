import { StyleSheet, View } from "react-native";
import AppText from "./AppText";
import Glyph from "./Glyph";

/** A small fact on a card, such as its places or dates. */
const IconLine = ({ icon, text, tone = "slate", numberOfLines, style }) => (
  <View style={[styles.line, style]}>
    <Glyph icon={icon} size={15} tone={tone} style={styles.icon} />
    <AppText tone={tone} numberOfLines={numberOfLines} style={styles.text}>
      {text}
    </AppText>
  </View>
);

export default IconLine;

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6 },
  icon: { paddingTop: 2.5 },
  text: { flexShrink: 1 },
});
