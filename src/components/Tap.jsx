import { Pressable, StyleSheet } from "react-native";
import { TOUCH_SIZE } from "@assets/metrics";

/** The base of everything tappable. Without a `label`, the text inside names it. */
const Tap = ({ role = "button", label, style, ...rest }) => (
  <Pressable
    role={role}
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...rest}
  />
);

export default Tap;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.6 },
});
