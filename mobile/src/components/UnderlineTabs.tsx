import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { createStyles, sizes, spacing } from '../theme';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const SCROLL_MARGIN = 96;
const MAX_STRETCHED_TAB_COUNT = 4;

/** Full-bleed tabs. They scroll sideways when they overflow, keeping the selected one visible. */
export function UnderlineTabs<Value extends string>({ options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const scrollView = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());

  useEffect(() => {
    const offset = tabOffsets.current.get(value);
    if (offset !== undefined)
      scrollView.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [value]);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={(event) => tabOffsets.current.set(option.value, event.nativeEvent.layout.x)}
              style={[
                styles.tab,
                isNarrow && styles.narrowTab,
                options.length <= MAX_STRETCHED_TAB_COUNT && styles.stretched,
                isSelected && styles.selected,
              ]}
            >
              <Text variant="label" color={isSelected ? 'textPrimary' : 'textTertiary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  tabs: { flexGrow: 1, justifyContent: 'space-between', paddingHorizontal: spacing.sm },
  tab: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  // Leaves part of the next tab visible, which shows that the bar scrolls.
  narrowTab: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    paddingHorizontal: spacing.xs + 1,
  },
  stretched: { flexGrow: 1, alignItems: 'center' },
  selected: { borderColor: colors.primary },
}));
