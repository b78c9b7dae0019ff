import { Text } from "react-native";
import colors from "@assets/colors";
import type, { MAX_TEXT_SCALE } from "@assets/type";

/** `variant` is a key of the type scale and `tone` a colour token. */
const AppText = ({ variant = "body", tone = "ink", style, ...rest }) => (
  <Text
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
    style={[type[variant], { color: colors[tone] }, style]}
    {...rest}
  />
);

export default AppText;
