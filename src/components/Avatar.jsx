import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import AppText from "./AppText";

function initialsOf(name) {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.slice(1).pop()].join("").toUpperCase();
}

const Avatar = ({ name, size = 40, fill = "sky" }) => (
  <View
    aria-hidden
    style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }]}
  >
    <AppText variant={size > 48 ? "section" : "strong"} allowFontScaling={false}>
      {initialsOf(name)}
    </AppText>
  </View>
);

export default Avatar;

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: 999 },
});
