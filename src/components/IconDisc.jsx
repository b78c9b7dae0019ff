import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import Glyph from "./Glyph";

const IconDisc = ({ icon, size = 40, fill = "sky", tone = "ink" }) => (
  <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}>
    <Glyph icon={icon} size={Math.max(18, Math.round(size * 0.45))} tone={tone} />
  </View>
);

export default IconDisc;

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: 999 },
});
