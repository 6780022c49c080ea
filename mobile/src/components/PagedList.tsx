import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { RefreshControl, View } from 'react-native';

import { getPageItems, type PagedQuery } from '../api/paging';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { createStyles, radius, spacing } from '../theme';
import { Button } from './Button';
import { Card, Divider } from './Card';
import { QueryFallback } from './QueryBoundary';
import { useBottomInset } from './Screen';
import { Skeleton, SkeletonRows } from './Skeleton';

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  'onScroll' | 'maintainVisibleContentPosition' | 'getItemType' | 'testID'
> {
  query: PagedQuery<Item>;
  /** Replaces the query's items, for a list that filters them or inserts headings. */
  items?: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  getKey: (item: Item) => string;
  /** "card" joins the rows into one ListCard; "spaced" leaves a gap between separate cards. */
  layout?: 'card' | 'spaced' | 'plain';
  header?: ReactNode;
  /** Drawn inside a Card. */
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A padded list of a usePagedQuery result, with every query state, paging and pull to refresh. */
export function PagedList<Item>({
  query,
  items = getPageItems(query.data),
  renderItem,
  getKey,
  layout = 'card',
  header,
  empty,
  skeleton = <SkeletonRows count={8} />,
  onRefresh = () => query.refetch(),
  listRef,
  ...listProps
}: Props<Item>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = listRef ?? ownRef;
  useScrollToTop(list);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderRow({ item, index }: { item: Item; index: number }) {
    if (layout !== 'card') {
      return <View style={layout === 'spaced' && styles.spacedRow}>{renderItem(item, index)}</View>;
    }
    return (
      <View
        style={[
          styles.cardRow,
          index === 0 && styles.firstCardRow,
          index === items.length - 1 && styles.lastCardRow,
        ]}
      >
        {index > 0 && <Divider />}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl {...refreshProps} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: bottomInset,
      }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <View>
          {query.data ? <Card>{empty}</Card> : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <Skeleton height={48} borderRadius={radius.lg} />}
          {query.isFetchNextPageError && !query.isFetching && (
            <Button label="Load more" variant="tonal" size="compact" onPress={loadNextPage} />
          )}
        </View>
      }
      {...listProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.sm },
  spacedRow: { paddingBottom: spacing.md },
  cardRow: {
    paddingHorizontal: spacing.lg - 2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstCardRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  lastCardRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
}));
