import { View } from "react-native";
import colors from "@assets/colors";

/** A decorative icon. Import icons singly: the package's index adds megabytes to the app. */
const Glyph = ({ icon: Icon, size = 20, tone = "ink", style, ...rest }) => (
  <View aria-hidden style={style}>
    <Icon size={size} color={colors[tone]} {...rest} />
  </View>
);

export default Glyph;
