import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import colors from "@assets/colors";
import OfflineBanner from "../OfflineBanner";

/** What every frame stands on: the white page inside the safe area, and the Offline banner. */
const Page = ({ underStatusBar = false, children }) => {
  const insets = useSafeAreaInsets();
  const { name } = useRoute();
  const isFocused = useIsFocused();
  const isTab = useNavigation().getState().type === "tab";
  const clearance = {
    paddingTop: underStatusBar ? 0 : insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    // A browser keeps the tabs behind this one in the page, where the keyboard could reach them.
    <View testID={name} inert={!isFocused} style={[styles.page, clearance]}>
      <OfflineBanner />
      {children}
    </View>
  );
};

export default Page;

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.paper },
});
