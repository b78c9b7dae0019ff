import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import colors from "@assets/colors";
import AppText from "./AppText";
import Glyph from "./Glyph";
import Tap from "./Tap";

const FoldPanel = ({ title, detail, trailing, startOpen = false, children }) => {
  const [open, setOpen] = useState(startOpen);

  return (
    <View style={styles.panel}>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <View style={styles.words}>
          <AppText variant="heading">{title}</AppText>
          {detail ? (
            <AppText variant="meta" tone="slate">
              {detail}
            </AppText>
          ) : null}
        </View>
        {trailing}
        <Glyph icon={open ? ChevronUp : ChevronDown} />
      </Tap>
      {open && <View style={styles.body}>{children}</View>}
    </View>
  );
};

export default FoldPanel;

const styles = StyleSheet.create({
  panel: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  header: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 12 },
  words: { flex: 1 },
  body: { gap: 10, paddingBottom: 14 },
});
