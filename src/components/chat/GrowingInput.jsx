import { StyleSheet, View } from "react-native";
import type from "@assets/type";
import AppText from "../AppText";
import BareInput from "../BareInput";

const MAX_LINES = 5;
const MEASURED_CHARS = 600;

/** As tall as its text, up to a few lines. A hidden copy sets the height: a browser's input cannot. */
const GrowingInput = ({ value, ...rest }) => (
  <View>
    <AppText aria-hidden numberOfLines={MAX_LINES} tone="clear" style={styles.text}>
      {`${value.slice(0, MEASURED_CHARS).replace(/\S/g, "n")}\u00a0`}
    </AppText>
    <BareInput multiline value={value} style={[StyleSheet.absoluteFill, styles.text]} {...rest} />
  </View>
);

export default GrowingInput;

const styles = StyleSheet.create({
  text: { ...type.input, lineHeight: 22, paddingVertical: 11, textAlignVertical: "top" },
});
