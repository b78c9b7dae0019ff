import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "@assets/colors";
import { cardShadow, column } from "@assets/metrics";
import useFit from "@hooks/useFit";
import useOnline from "@hooks/useOnline";
import AppText from "../AppText";
import { BackButton } from "../TitleBar";
import Page from "./Page";
import PageColumn from "./PageColumn";

const BAR_HEIGHT = 60;
// Room for the footer, and for the lines under a field that typing in it changes.
const ABOVE_KEYBOARD = 200;

/**
 * A page under a picture. `cover` fills the hero, which runs beneath the status bar. Once it has
 * scrolled away, a plain title bar keeps the text from passing under the buttons.
 */
const CoverFrame = ({ cover, title, subtitle, footer, children }) => {
  const { fit, gutter } = useFit();
  const online = useOnline();
  const { top, bottom } = useSafeAreaInsets();
  const [pastHero, setPastHero] = useState(false);
  const clearance = online ? top : 0;
  const heroHeight = fit(280);

  const follow = ({ nativeEvent }) =>
    setPastHero(nativeEvent.contentOffset.y > heroHeight - clearance - 2 * BAR_HEIGHT);

  return (
    <Page underStatusBar={online}>
      <View style={styles.fill}>
        <KeyboardAwareScrollView
          bottomOffset={ABOVE_KEYBOARD}
          tabIndex={0}
          onScroll={follow}
          keyboardShouldPersistTaps="handled"
        >
          <View style={[styles.hero, { minHeight: heroHeight }]}>
            <View style={StyleSheet.absoluteFill}>{cover}</View>
            {title ? (
              <View style={styles.strip}>
                <PageColumn style={styles.caption}>
                  <AppText role="heading" variant="title" tone="paper">
                    {title}
                  </AppText>
                  {subtitle ? <AppText tone="paper">{subtitle}</AppText> : null}
                </PageColumn>
              </View>
            ) : null}
          </View>
          <PageColumn style={styles.content}>{children}</PageColumn>
        </KeyboardAwareScrollView>
        <View style={[styles.bar, pastHero && styles.solid, { paddingTop: clearance }]}>
          <View style={[styles.veil, { height: clearance }]} />
          <View style={[styles.buttons, { paddingHorizontal: gutter - 6 }]}>
            <BackButton />
            {pastHero && (
              <AppText aria-hidden variant="header" numberOfLines={1} style={styles.fill}>
                {title}
              </AppText>
            )}
          </View>
        </View>
      </View>
      <KeyboardStickyView offset={{ opened: bottom }}>{footer}</KeyboardStickyView>
    </Page>
  );
};

export default CoverFrame;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hero: { justifyContent: "flex-end", overflow: "hidden", backgroundColor: colors.mist },
  strip: { backgroundColor: colors.scrim },
  caption: { gap: 2, paddingTop: 12, paddingBottom: 12 },
  content: { paddingTop: 16 },
  bar: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  // The status bar's dark clock and icons would vanish on a night scene or a photo.
  veil: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.paper,
    opacity: 0.7,
  },
  solid: { backgroundColor: colors.paper, pointerEvents: "auto", ...cardShadow },
  buttons: {
    ...column,
    minHeight: BAR_HEIGHT,
    alignItems: "center",
    gap: 6,
    flexDirection: "row",
    pointerEvents: "box-none",
  },
});
