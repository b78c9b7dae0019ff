import { useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import TitleBar from "../TitleBar";
import LeaveGuard from "./LeaveGuard";
import Page from "./Page";
import PageColumn from "./PageColumn";

/** Keeps the focused field and the `footer` above the keyboard. Given `form`, it guards Back. */
const FormFrame = ({ form, footer, children, ...titleBar }) => {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Page>
      <TitleBar {...titleBar} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 40}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
      >
        <PageColumn>{children}</PageColumn>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
      {form && <LeaveGuard form={form} />}
    </Page>
  );
};

export default FormFrame;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
