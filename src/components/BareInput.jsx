import { StyleSheet, TextInput } from "react-native";
import colors from "@assets/colors";
import { TOUCH_SIZE } from "@assets/metrics";
import type, { MAX_TEXT_SCALE } from "@assets/type";

/** A text input in the app's type, for a parent that draws the box and shows the focus. */
const BareInput = ({ style, ...rest }) => (
  <TextInput
    maxFontSizeMultiplier={MAX_TEXT_SCALE}
    placeholderTextColor={colors.slate}
    style={[styles.input, style]}
    {...rest}
  />
);

export default BareInput;

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    padding: 0,
    // No line height: iOS would push a single line off centre.
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
