import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  type AnalystActionType,
  type AnalystSummary,
  useAnalystActionsQuery,
  useAnalystSummaryQuery,
} from '../../api/analysts';
import { getPageItems } from '../../api/paging';
import { useInvalidate } from '../../api/refresh';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatPercent } from '../../format/number';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ActionRow } from './ActionRow';
import { ConsensusSkeleton, NoCoverage } from './AnalystStates';
import { hasTargetsOrRatings } from './analystText';
import { ConsensusOverview } from './ConsensusOverview';
import { HistorySections } from './HistorySections';

type Filter = AnalystActionType | 'all';

const FILTERS: Option<Filter>[] = [
  { value: 'all', label: 'All' },
  { value: 'upgrade', label: 'Upgrades' },
  { value: 'downgrade', label: 'Downgrades' },
  { value: 'initiate', label: 'New' },
];

const EMPTY_TITLES: Record<Filter, string> = {
  all: 'No actions by named firms',
  upgrade: 'No upgrades',
  downgrade: 'No downgrades',
  initiate: 'No new coverage',
  maintain: 'No repeated ratings',
};

export function AnalystsScreen({ route }: ScreenProps<'Analysts'>) {
  const { ticker } = route.params;
  const query = useAnalystSummaryQuery(ticker);
  const refreshAnalysts = useInvalidate('analysts');
  const summary = query.data;
  const isCovered = summary && (hasTargetsOrRatings(summary) || summary.latestActions.length > 0);
  return (
    <Screen testID="analysts-screen" header={<Header title={`${ticker} analysts`} />}>
      {isCovered ? (
        <Coverage summary={summary} onRefresh={refreshAnalysts} />
      ) : (
        <ScrollContent onRefresh={refreshAnalysts}>
          <QueryBoundary query={query} skeleton={<ConsensusSkeleton />}>
            {() => <NoCoverage ticker={ticker} />}
          </QueryBoundary>
        </ScrollContent>
      )}
    </Screen>
  );
}

interface CoverageProps {
  summary: AnalystSummary;
  onRefresh: () => Promise<unknown>;
}

function Coverage({ summary, onRefresh }: CoverageProps) {
  const [filter, setFilter] = useState<Filter>('all');
  const query = useAnalystActionsQuery(summary.ticker, filter === 'all' ? undefined : filter);
  const overallRecord = query.data?.pages[0]?.overallRecord;
  const notes = [
    overallRecord &&
      `A firm’s record is how many of its past targets, on all stocks, were reached within 12 months. Across all firms it is ${formatPercent(overallRecord.reachedPct, { digits: 0 })}.`,
    getPageItems(query.data).some((action) => action.isAdjusted) &&
      '* Adjusted for a split or spin-off.',
  ].filter(Boolean);

  const header = (
    <>
      <Section title="12-month targets" asOf={summary.asOf} isStale={summary.isStale}>
        <Card>
          <ConsensusOverview summary={summary} />
        </Card>
      </Section>
      <HistorySections ticker={summary.ticker} />
      <Section title="Firm by firm">
        {notes.length > 0 && (
          <Text variant="caption" color="textTertiary">
            {notes.join(' ')}
          </Text>
        )}
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.filters}
          contentContainerStyle={styles.filtersContent}
        >
          <SegmentedControl options={FILTERS} value={filter} onChange={setFilter} />
        </ScrollView>
      </Section>
    </>
  );
  const showAll = { label: 'Show all', onPress: () => setFilter('all') };
  return (
    <PagedList
      testID="analyst-actions"
      query={query}
      header={header}
      getKey={(action) => `${action.date} ${action.firm}`}
      renderItem={(action) => <ActionRow action={action} isDetailed />}
      onRefresh={onRefresh}
      empty={
        <EmptyState
          icon={ListFilter}
          title={EMPTY_TITLES[filter]}
          action={filter === 'all' ? undefined : showAll}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  filters: { marginHorizontal: -spacing.lg },
  filtersContent: { paddingHorizontal: spacing.lg },
});
