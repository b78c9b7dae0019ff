import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import usePullToRefresh from "@hooks/usePullToRefresh";
import TitleBar from "../TitleBar";
import Page from "./Page";
import PageColumn from "./PageColumn";

/**
 * `pinned` stays under the title and `footer` at the bottom. Turn `scroll` off for a list or a
 * conversation, which then fills the page and brings its own gutters. A new `scrollKey` starts
 * again from the top.
 */
const PageFrame = ({
  pinned,
  footer,
  scroll = true,
  scrollKey,
  onRefresh,
  children,
  ...titleBar
}) => {
  const pull = usePullToRefresh(onRefresh);

  return (
    <Page>
      <TitleBar {...titleBar} />
      {pinned ? <PageColumn style={styles.pinned}>{pinned}</PageColumn> : null}
      {scroll ? (
        <ScrollView
          key={scrollKey}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...pull} />}
        >
          <PageColumn>{children}</PageColumn>
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer}
    </Page>
  );
};

export default PageFrame;

const styles = StyleSheet.create({
  pinned: { gap: 10, paddingTop: 0, paddingBottom: 10 },
  fill: { flex: 1 },
});
