import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { RankingFilters } from '../../api/rankings';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../theme';
import { Rankings } from './Rankings';
import { SearchResults } from './SearchResults';

const DEBOUNCE_MS = 300;

export function SearchScreen() {
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), DEBOUNCE_MS);
  const [filters, setFilters] = useState<RankingFilters>({ order: 'top' });
  const isSearching = text.trim() !== '' && searchText !== '';
  return (
    <Screen header={<TabHeader title="Search" />}>
      <View style={styles.field}>
        <SearchField value={text} onChangeText={setText} placeholder="Company or ticker" />
      </View>
      {isSearching ? (
        <SearchResults text={searchText} />
      ) : (
        <Rankings filters={filters} onChangeFilters={setFilters} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
