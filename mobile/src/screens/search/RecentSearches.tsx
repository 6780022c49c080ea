import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccountState } from '../../api/accountState';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { spacing } from '../../theme';

const MAX_RECENT_COUNT = 8;

/** The tickers opened from search results, newest first. */
export function useRecentSearches() {
  const [tickers, setTickers] = useAccountState<string[]>('recent-searches', []);
  return {
    tickers,
    addTicker: (ticker: string) =>
      setTickers([...new Set([ticker, ...tickers])].slice(0, MAX_RECENT_COUNT)),
    clearTickers: () => setTickers([]),
  };
}

export function RecentSearches() {
  const navigation = useNavigation();
  const { tickers, clearTickers } = useRecentSearches();
  if (tickers.length === 0) return null;
  return (
    <Row gap="sm">
      <Text role="heading" variant="overline" color="textTertiary">
        Recent
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tickers}
      >
        {tickers.map((ticker) => (
          <Chip
            key={ticker}
            label={ticker}
            variant="plain"
            aria-label={`Recent search: ${ticker}`}
            onPress={() => navigation.navigate('Company', { ticker })}
          />
        ))}
      </ScrollView>
      <TextLink label="Clear" aria-label="Clear recent searches" onPress={clearTickers} />
    </Row>
  );
}

const styles = StyleSheet.create({ tickers: { paddingRight: spacing.sm } });
