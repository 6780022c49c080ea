import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ComponentProps, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { getPageItems } from '../api/paging';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { PagedList } from './PagedList';
import { useBottomInset } from './Screen';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Item> = Omit<
  ComponentProps<typeof PagedList<Item>>,
  'items' | 'listRef' | 'onRefresh'
> & {
  /** The pill's label, such as "3 new stories". */
  describeNewItems: (count: number) => string;
  /** A new item for which this is true is shown at once, such as the user's own post. */
  isRevealedImmediately?: (item: Item) => boolean;
};

/** A PagedList that keeps its position as items arrive: they wait behind a pill until it is tapped. */
export function LivePagedList<Item>({
  describeNewItems,
  isRevealedImmediately,
  ...props
}: Props<Item>) {
  const { query, getKey } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const [knownKeys, setKnownKeys] = useState<ReadonlySet<string>>(new Set());
  const [revealCount, setRevealCount] = useState(0);

  const items = getPageItems(query.data);
  const lastKnownIndex = items.findLastIndex((item) => knownKeys.has(getKey(item)));
  // An unknown item after the last known one belongs to a later page.
  const isNew = (item: Item, index: number) =>
    index < lastKnownIndex && !knownKeys.has(getKey(item));
  const newItems = items.filter(isNew);

  function revealNewItems() {
    setKnownKeys(new Set(items.map(getKey)));
    setRevealCount(revealCount + 1);
  }

  async function refreshList() {
    await query.refetch();
    setKnownKeys(new Set());
  }

  // Waiting for the fetch lets the first response replace a cached list without a pill.
  if (lastKnownIndex === -1 && items.length > 0 && !query.isFetching) {
    setKnownKeys(new Set(items.map(getKey)));
  } else if (isRevealedImmediately && newItems.some(isRevealedImmediately)) {
    revealNewItems();
  }

  useEffect(() => {
    if (revealCount > 0) listRef.current?.scrollToOffset({ offset: 0, animated: true });
  }, [revealCount]);

  return (
    <>
      <PagedList
        {...props}
        listRef={listRef}
        items={items.filter((item, index) => !isNew(item, index))}
        onRefresh={refreshList}
      />
      {newItems.length > 0 && (
        <NewItemsPill label={describeNewItems(newItems.length)} onPress={revealNewItems} />
      )}
    </>
  );
}

function NewItemsPill({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  useAnnouncement(useIsFocused() ? label : null);
  return (
    <View pointerEvents="box-none" style={[styles.overlay, { bottom: bottomInset + spacing.sm }]}>
      <Touchable onPress={onPress} style={styles.target}>
        <Row gap="xs" style={styles.pill}>
          <Icon icon={ArrowUp} size={16} color="background" />
          <Text variant="label" color="background">
            {label}
          </Text>
        </Row>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)',
  },
}));
