import { StyleSheet } from "react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import FileText from "lucide-react-native/icons/file-text";
import MapIcon from "lucide-react-native/icons/map";
import colors from "@assets/colors";
import { radii } from "@assets/metrics";
import useViewer from "@hooks/useViewer";
import { openLink } from "@navigation/openLink";
import AppText from "../AppText";
import Glyph from "../Glyph";
import Tap from "../Tap";

const ICONS = {
  request: ClipboardList,
  proposal: FileText,
  booking: CalendarCheck,
  package: MapIcon,
  requestForm: ClipboardPaste,
};

/** The record that a message is about. */
const RecordLink = ({ link }) => {
  const viewer = useViewer();

  return (
    <Tap role="link" style={styles.link} onPress={() => openLink(link, viewer)}>
      <Glyph icon={ICONS[link.kind]} size={18} />
      <AppText variant="label" numberOfLines={2} style={styles.label}>
        {link.label}
      </AppText>
      <Glyph icon={ChevronRight} size={16} tone="slate" />
    </Tap>
  );
};

export default RecordLink;

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radii.field,
    backgroundColor: colors.paper,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
