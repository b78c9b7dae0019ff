import { Keyboard, Platform, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "react-i18next";
import X from "lucide-react-native/icons/x";
import colors from "@assets/colors";
import { column, GUTTER, radii } from "@assets/metrics";
import useFocusInView from "@hooks/useFocusInView";
import AppText from "./AppText";
import RoundButton from "./RoundButton";
import ToastHost from "./ToastHost";

// `onModalHide` comes while iOS is still presenting the sheet, when it would refuse the next one.
const HIDDEN_EVENT = Platform.OS === "ios" ? "onDismiss" : "onModalHide";

/**
 * A bottom sheet whose content scrolls between `pinned` and `footer`. iOS presents one modal at a
 * time, so open a sibling sheet from `onHidden`; a sheet nested in this one's content is fine.
 */
const Sheet = ({ visible, title, onClose, onHidden, pinned, footer, tall, gap = 14, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const focusInView = useFocusInView();

  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      {...{ [HIDDEN_EVENT]: onHidden }}
      backdropOpacity={0.5}
      animationInTiming={220}
      animationOutTiming={180}
      backdropTransitionOutTiming={180}
      useNativeDriver={Platform.OS !== "web"}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.lift, { marginTop: insets.top + 32 }]}
      >
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.title}>
              {title}
            </AppText>
            <RoundButton icon={X} label={t("common.close")} onPress={onClose} />
          </View>
          {pinned ? <View style={styles.block}>{pinned}</View> : null}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.block, { gap }]}
            {...focusInView}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.block}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      {/* The page's own toasts would sit behind the modal. */}
      {visible && <ToastHost />}
    </Modal>
  );
};

export default Sheet;

const styles = StyleSheet.create({
  modal: { margin: 0 },
  lift: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.paper,
  },
  tall: { flexGrow: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 6,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  block: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
