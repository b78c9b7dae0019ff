import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import colors from "@assets/colors";
import OfflineBanner from "../OfflineBanner";
import PageColumn from "./PageColumn";

/** A page outside the navigator, for before the app has loaded or after it has failed. */
const BareFrame = ({ children }) => (
  <SafeAreaView style={styles.page}>
    <OfflineBanner />
    <PageColumn style={styles.content}>{children}</PageColumn>
  </SafeAreaView>
);

export default BareFrame;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.paper },
  content: { paddingTop: 60 },
});
