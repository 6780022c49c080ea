import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { searchItems } from '../format/text';
import { spacing } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Card';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import type { Option } from './SegmentedControl';

export interface SheetOption<Value extends string> extends Option<Value> {
  description?: string;
}

interface Props<Value extends string> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  options: readonly SheetOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Adds a search field and makes the sheet full height. */
  searchPlaceholder?: string;
}

/** A single choice from a list. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string>({
  title,
  isOpen,
  onClose,
  options,
  value,
  onSelect,
  searchPlaceholder,
}: Props<Value>) {
  const [searchText, setSearchText] = useState('');

  function closeSheet() {
    setSearchText('');
    onClose();
  }

  function renderOption(option: SheetOption<Value>) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={option.value}
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        titleColor={isSelected ? 'primary' : undefined}
        trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
        onPress={() => {
          closeSheet();
          onSelect(option.value);
        }}
      />
    );
  }

  if (searchPlaceholder === undefined) {
    return (
      <BottomSheet title={title} isOpen={isOpen} onClose={closeSheet}>
        <View role="radiogroup">{options.map(renderOption)}</View>
      </BottomSheet>
    );
  }

  const matches = isOpen
    ? searchItems(options, searchText, (option) => [option.value, option.label])
    : options;
  return (
    <BottomSheet title={title} isOpen={isOpen} onClose={closeSheet} isFullHeight>
      <View style={styles.padded}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={searchPlaceholder}
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon={SearchX} title="Nothing matches." />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
