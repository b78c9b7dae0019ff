import { useState } from "react";
import { StyleSheet, View } from "react-native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import colors from "@assets/colors";
import Glyph from "./Glyph";
import RowWords from "./RowWords";
import Tap from "./Tap";

const FoldPanel = ({ title, detail, trailing, startOpen = false, children }) => {
  const [open, setOpen] = useState(startOpen);

  return (
    <View style={styles.panel}>
      <Tap aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <RowWords title={title} detail={detail} variant="heading" />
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
  body: { gap: 10, paddingBottom: 14 },
});
