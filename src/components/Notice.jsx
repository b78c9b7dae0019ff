import { StyleSheet, View } from "react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import statusTones from "@assets/statusTones";
import AppText from "./AppText";
import Glyph from "./Glyph";

const ICONS = { info: Info, quiet: Info, good: CircleCheck, warn: TriangleAlert, bad: CircleAlert };

/** A message that stays on the page. `kind` is info, good, warn, bad or quiet. */
const Notice = ({ kind = "info", icon = ICONS[kind], title, text, children }) => {
  const { fill, mark } = statusTones[kind];

  return (
    <View
      role={kind === "bad" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Glyph icon={icon} tone={mark} />
      <View style={styles.words}>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        {text ? <AppText>{text}</AppText> : null}
        {children}
      </View>
    </View>
  );
};

export default Notice;

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: 12, borderRadius: radii.field },
  words: { flex: 1, gap: 2 },
});
