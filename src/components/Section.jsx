import { StyleSheet, View } from "react-native";
import AppText from "./AppText";
import Glyph from "./Glyph";
import PillButton from "./PillButton";

/** A bold title over its content. `link` is `{ title, onPress, label }`, shown at the right. */
const Section = ({ title, icon, link, gap = 10, children }) => (
  <View style={[styles.section, { gap }]}>
    <View style={styles.header}>
      {icon && <Glyph icon={icon} />}
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {link && <PillButton kind="link" style={styles.link} {...link} />}
    </View>
    {children}
  </View>
);

export default Section;

const styles = StyleSheet.create({
  section: { marginTop: 6 },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
  link: { marginVertical: -10 },
});
