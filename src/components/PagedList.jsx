import { StyleSheet, View } from "react-native";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { column } from "@assets/metrics";
import useFit from "@hooks/useFit";
import usePullToRefresh from "@hooks/usePullToRefresh";
import PillButton from "./PillButton";
import QueryView from "./QueryView";
import Skeleton from "./Skeleton";

const idOf = (item) => item.id;

// A record that arrives at the top must come into view, not push the list's start out of it.
const followTop = { disabled: true };

/** Shows a `usePagedList` query in all its states. Put it in a frame that does not scroll. */
const PagedList = ({
  query,
  items = query.items,
  renderItem,
  header,
  empty,
  gap = 12,
  ...rest
}) => {
  const { t } = useTranslation();
  const { gutter } = useFit();
  const pull = usePullToRefresh(query.refetch);
  const inset = { paddingHorizontal: gap / 2, paddingBottom: gap };

  const loadMore = () => {
    if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <View style={styles.list}>
      <FlashList
        data={items}
        keyExtractor={idOf}
        renderItem={(row) => <View style={inset}>{renderItem(row)}</View>}
        ListHeaderComponent={header ? <View style={[inset, { gap }]}>{header}</View> : null}
        ListEmptyComponent={
          <View style={inset}>
            <QueryView query={query}>{() => empty}</QueryView>
          </View>
        }
        ListFooterComponent={
          <View style={inset}>
            {query.isFetchingNextPage && <Skeleton rows={1} height={60} />}
            {query.isFetchNextPageError && !query.isFetchingNextPage && (
              <PillButton
                kind="quiet"
                title={t("common.loadMore")}
                needsServer
                onPress={loadMore}
              />
            )}
          </View>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={followTop}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: gutter - gap / 2, paddingTop: 4 }}
        {...pull}
        {...rest}
      />
    </View>
  );
};

export default PagedList;

const styles = StyleSheet.create({
  list: { ...column, flex: 1 },
});
