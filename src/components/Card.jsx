import { StyleSheet, View } from "react-native";
import colors from "@assets/colors";
import { cardShadow, radii } from "@assets/metrics";
import Tap from "./Tap";

/** Raised, or only outlined when `flat`. Tappable when given `onPress`. */
const Card = ({ flat = false, style, ...rest }) => {
  const Box = rest.onPress ? Tap : View;
  return <Box style={[styles.card, !flat && cardShadow, style]} {...rest} />;
};

export default Card;

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
});
