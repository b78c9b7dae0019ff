import { StyleSheet, View } from "react-native";
import Inbox from "lucide-react-native/icons/inbox";
import AppText from "./AppText";
import IconDisc from "./IconDisc";

/** Says why there is nothing here. `children` are the buttons for what to do next. */
const EmptyNote = ({ icon = Inbox, title, text, children }) => (
  <View style={styles.note}>
    <IconDisc icon={icon} size={72} fill="mist" />
    <AppText role="heading" variant="title" style={[styles.centred, styles.title]}>
      {title}
    </AppText>
    {text ? (
      <AppText tone="slate" style={styles.centred}>
        {text}
      </AppText>
    ) : null}
    {children ? <View style={styles.actions}>{children}</View> : null}
  </View>
);

export default EmptyNote;

const styles = StyleSheet.create({
  note: { alignItems: "center", gap: 6, paddingHorizontal: 20, paddingVertical: 32 },
  centred: { maxWidth: 320, textAlign: "center" },
  title: { marginTop: 10 },
  actions: { width: "100%", maxWidth: 280, gap: 10, marginTop: 14 },
});
