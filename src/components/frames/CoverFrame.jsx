import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import colors from "@assets/colors";
import useFit from "@hooks/useFit";
import useOnline from "@hooks/useOnline";
import AppText from "../AppText";
import { BackButton } from "../TitleBar";
import Page from "./Page";
import PageColumn from "./PageColumn";

/** A page under a picture. `cover` fills the hero, which runs beneath the status bar. */
const CoverFrame = ({ cover, title, subtitle, action, footer, children }) => {
  const { fit, gutter } = useFit();
  const online = useOnline();
  const { top } = useSafeAreaInsets();

  return (
    <Page underStatusBar={online}>
      <View style={styles.fill}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <View style={[styles.hero, { minHeight: fit(280) }]}>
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
        </ScrollView>
        <View
          style={[styles.buttons, { top: (online ? top : 0) + 8, marginHorizontal: gutter - 6 }]}
        >
          <BackButton />
          {action}
        </View>
      </View>
      {footer}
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
  buttons: {
    position: "absolute",
    left: 0,
    right: 0,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
});
