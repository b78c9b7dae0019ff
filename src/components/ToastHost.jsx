import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import colors from "@assets/colors";
import { MAX_CONTENT_WIDTH, radii } from "@assets/metrics";
import AppText from "./AppText";

const toastIn = (fill) => (toast) =>
  toast.isVisible && (
    <View accessible role="alert" style={[styles.toast, { backgroundColor: colors[fill] }]}>
      <AppText variant="label" tone="paper">
        {toast.text1}
      </AppText>
    </View>
  );

const config = { success: toastIn("good"), error: toastIn("bad"), info: toastIn("note") };

const ToastHost = () => <Toast config={config} topOffset={useSafeAreaInsets().top + 8} />;

export default ToastHost;

const styles = StyleSheet.create({
  toast: {
    width: "92%",
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: 16,
    paddingVertical: 13,
    borderRadius: radii.row,
    // A toast covers the title bar, whose buttons must still work.
    pointerEvents: "none",
  },
});
