import { StyleSheet } from 'react-native';

import { useMarketStatusQuery } from '../../api/market';
import { useBottomInset } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

export function SourceNote() {
  const source = useMarketStatusQuery().data?.source;
  const bottomInset = useBottomInset();
  return (
    <Text
      variant="footnote"
      color="textTertiary"
      align="center"
      style={[styles.note, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}
    >
      {source ? `Source: ${source}. ` : ''}Prices are in US dollars, and charts are adjusted for
      splits and spin-offs. Nothing here is investment advice.
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.xl } });
