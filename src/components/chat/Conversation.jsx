import { useMemo, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { column } from "@assets/metrics";
import useComposer from "@hooks/useComposer";
import useFit from "@hooks/useFit";
import { useMessages } from "@hooks/useThreads";
import PageColumn from "../frames/PageColumn";
import PillButton from "../PillButton";
import QueryView from "../QueryView";
import ComposeBar from "./ComposeBar";
import SpeechBubble from "./SpeechBubble";

const idOf = (message) => message.id;
const renderMessage = ({ item }) => <SpeechBubble message={item} />;

// New messages come into view, unless the user has scrolled back to read.
const followEnd = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 };

/**
 * A thread's history over its composer, filling a frame that does not scroll. `renderEmpty(send)`
 * is shown before the first message, and `rfqId` links what is sent to that request.
 */
const Conversation = ({ threadId, rfqId, assisted = false, renderEmpty }) => {
  const { t } = useTranslation();
  const { gutter } = useFit();
  const list = useRef(null);
  const query = useMessages(threadId);
  const composer = useComposer(threadId, { rfqId, onSent: () => list.current?.scrollToEnd() });
  const oldestFirst = useMemo(() => [...query.items].reverse(), [query.items]);
  const hasHistory = oldestFirst.length > 0 && query.error?.status !== 404;

  const loadEarlier = () => {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
      {hasHistory ? (
        <View style={styles.history}>
          {query.isFetchNextPageError && (
            <PillButton
              kind="link"
              title={t("chat.loadEarlier")}
              needsServer
              onPress={loadEarlier}
            />
          )}
          <FlashList
            ref={list}
            tabIndex={0}
            data={oldestFirst}
            keyExtractor={idOf}
            renderItem={renderMessage}
            maintainVisibleContentPosition={followEnd}
            onStartReached={loadEarlier}
            onStartReachedThreshold={1}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: gutter }}
          />
        </View>
      ) : (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          <PageColumn>
            <QueryView query={query}>{() => renderEmpty(composer.sendText)}</QueryView>
          </PageColumn>
        </ScrollView>
      )}
      <ComposeBar composer={composer} assisted={assisted} />
    </KeyboardAvoidingView>
  );
};

export default Conversation;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  history: { ...column, flex: 1 },
});
