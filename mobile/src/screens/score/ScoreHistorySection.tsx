import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import {
  type BandStatistics,
  useBandStatisticsQuery,
  useScoreHistoryQuery,
} from '../../api/scores';
import { Card, Divider } from '../../components/Card';
import { TimeSeriesChart } from '../../components/charts/TimeSeriesChart';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { SkeletonCard } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatNumber } from '../../format/number';
import { getScoreBand } from '../../format/score';
import { spacing } from '../../theme';
import { formatBandRange, formatPeriod, formatReturn } from '../track-record/trackRecordText';

const SCORE_DOMAIN: [number, number] = [0, 100];
const SCORE_TICKS = [0, 50, 100];
const CHART_HEIGHT = 124;

export function ScoreHistorySection({ ticker, total }: { ticker: string; total: number }) {
  const navigation = useNavigation();
  const history = useScoreHistoryQuery(ticker);
  const statistics = useBandStatisticsQuery().data;
  return (
    <Section title="Score history">
      <QueryBoundary query={history} skeleton={<SkeletonCard height={CHART_HEIGHT} />}>
        {({ items }) => (
          <Card style={styles.card}>
            <HistoryChart items={items} total={total} />
            <Divider />
            <ListRow
              {...describeBandReturn(statistics, total)}
              onPress={() => navigation.navigate('TrackRecord')}
            />
          </Card>
        )}
      </QueryBoundary>
    </Section>
  );
}

function HistoryChart({ items, total }: { items: Schemas['ScorePoint'][]; total: number }) {
  const series = useMemo(
    () => [
      {
        label: 'Score',
        color: getScoreBand(total).color,
        points: items.map((item) => ({ date: item.date, value: item.total })),
      },
    ],
    [items, total],
  );
  return (
    <View style={styles.chart}>
      {items.length > 1 ? (
        <TimeSeriesChart
          series={series}
          formatValue={formatNumber}
          domain={SCORE_DOMAIN}
          ticks={SCORE_TICKS}
          height={CHART_HEIGHT}
        />
      ) : (
        <Text variant="bodySmall" color="textTertiary">
          This is its first score. The chart starts after the next market close.
        </Text>
      )}
    </View>
  );
}

function describeBandReturn(statistics: BandStatistics | undefined, total: number) {
  const band = statistics?.bands.find(
    ({ minScore, maxScore }) => minScore <= total && total <= maxScore,
  );
  if (!statistics || !band)
    return { title: 'Track record', subtitle: 'How each score band has done' };
  const source = statistics.isSimulated ? 'Backtest on simulated data' : 'Backtest';
  return {
    title: `Scores of ${formatBandRange(band)} returned ${formatReturn(band.annualizedPct)} a year`,
    subtitle: `The market returned ${formatReturn(statistics.benchmark.annualizedPct)}. ${source}, ${formatPeriod(statistics)}. Past performance is no guarantee.`,
  };
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  chart: { paddingBottom: spacing.md },
});
