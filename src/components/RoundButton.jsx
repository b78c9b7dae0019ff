import { StyleSheet } from "react-native";
import IconDisc from "./IconDisc";
import Tap from "./Tap";

/** An icon alone, so `label` is required. */
const RoundButton = ({ icon, size = 32, fill = "stone", tone = "ink", disabled, ...rest }) => (
  <Tap disabled={disabled} style={[styles.button, disabled && styles.disabled]} {...rest}>
    <IconDisc icon={icon} size={size} fill={fill} tone={tone} />
  </Tap>
);

export default RoundButton;

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  disabled: { opacity: 0.4 },
});
