import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RankingFilters } from '../../api/rankings';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useSearchText } from '../../hooks/useSearchText';
import { spacing } from '../../theme';
import { Rankings } from './Rankings';
import { SearchResults } from './SearchResults';

export function SearchScreen() {
  const { text, setText, searchText } = useSearchText();
  const [filters, setFilters] = useState<RankingFilters>({ order: 'top' });
  return (
    <Screen header={<TabHeader title="Search" />}>
      <View style={styles.field}>
        <SearchField value={text} onChangeText={setText} placeholder="Company or ticker" />
      </View>
      {searchText !== '' ? (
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
