import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { type AnalystSummary, useAnalystSummaryQuery } from '../../api/analysts';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { formatCount } from '../../format/number';
import { spacing } from '../../theme';
import { ActionRow } from './ActionRow';
import { ConsensusSkeleton, NoCoverage } from './AnalystStates';
import { countRatings, hasTargetsOrRatings } from './analystText';
import { ConsensusOverview } from './ConsensusOverview';

export function AnalystsSection({ ticker }: { ticker: string }) {
  const query = useAnalystSummaryQuery(ticker);
  const ratingCount = query.data ? countRatings(query.data) : 0;
  return (
    <Section
      title={ratingCount > 0 ? `Analysts · ${formatCount(ratingCount, 'rating')}` : 'Analysts'}
      asOf={query.data?.asOf}
      isStale={query.data?.isStale}
    >
      <QueryBoundary query={query} skeleton={<ConsensusSkeleton />}>
        {(summary) => <AnalystsCard summary={summary} />}
      </QueryBoundary>
    </Section>
  );
}

function AnalystsCard({ summary }: { summary: AnalystSummary }) {
  const navigation = useNavigation();
  const { ticker, latestActions } = summary;
  const hasConsensus = hasTargetsOrRatings(summary);
  if (!hasConsensus && latestActions.length === 0) return <NoCoverage ticker={ticker} />;
  return (
    <ListCard style={styles.card}>
      {hasConsensus && (
        <View style={styles.overview}>
          <ConsensusOverview summary={summary} />
        </View>
      )}
      {latestActions.map((action) => (
        <ActionRow key={`${action.date} ${action.firm}`} action={action} />
      ))}
      <ListRow
        title="Target history and every firm"
        onPress={() => navigation.navigate('Analysts', { ticker })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  overview: { paddingTop: spacing.lg, paddingBottom: spacing.md },
});
