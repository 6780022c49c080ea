import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AnalystHistory, useAnalystHistoryQuery } from '../../api/analysts';
import { Card, Divider } from '../../components/Card';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Stat } from '../../components/StatTile';
import { type ColorName, radius, spacing } from '../../theme';
import { RatingMixChart } from './RatingMixChart';
import { TARGET_CHART_HEIGHT, TargetHistoryChart } from './TargetHistoryChart';

const RANGES = (['6M', '1Y', '5Y'] as const).map((value) => ({ value, label: value }));

/** The target against the price, the ratings by month and the recent activity. */
export function HistorySections({ ticker }: { ticker: string }) {
  const [range, setRange] = useState<AnalystHistory['range']>('1Y');
  const query = useAnalystHistoryQuery(ticker, range);
  const history = query.data;
  // Offline, the previous range's chart must not stand in for the selected one.
  const chartQuery =
    query.isPlaceholderData && query.isPaused ? { ...query, data: undefined } : query;
  return (
    <>
      <Section title="Target against price">
        <Card gap="sm" style={styles.chartCard}>
          <QueryBoundary<AnalystHistory>
            query={chartQuery}
            skeleton={<Skeleton height={TARGET_CHART_HEIGHT} borderRadius={radius.md} />}
          >
            {({ points }) => (
              <View style={query.isPlaceholderData && styles.pending}>
                <TargetHistoryChart points={points} />
              </View>
            )}
          </QueryBoundary>
          <SegmentedControl
            options={RANGES}
            value={range}
            onChange={setRange}
            variant="plain"
            isStretched
          />
        </Card>
      </Section>
      {history && history.ratingMonths.length > 0 && (
        <Section title="Ratings by month">
          <Card>
            <RatingMixChart months={history.ratingMonths} />
          </Card>
        </Section>
      )}
      {history && <ActivitySection activity={history.activity} />}
    </>
  );
}

function ActivitySection({ activity }: Pick<AnalystHistory, 'activity'>) {
  return (
    <Section title={`Last ${activity.dayCount} days`}>
      <Card gap="md">
        <Row gap="md">
          <Count label="Upgrades" count={activity.upgradeCount} color="positive" />
          <Count label="Downgrades" count={activity.downgradeCount} color="negative" />
        </Row>
        <Divider />
        <Row gap="md">
          <Count label="Targets raised" count={activity.raisedTargetCount} color="positive" />
          <Count label="Targets cut" count={activity.loweredTargetCount} color="negative" />
        </Row>
      </Card>
    </Section>
  );
}

function Count({ label, count, color }: { label: string; count: number; color: ColorName }) {
  return (
    <Column fill>
      <Stat
        label={label}
        value={String(count)}
        valueVariant="figureMedium"
        valueColor={count > 0 ? color : 'textTertiary'}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingBottom: spacing.sm },
  pending: { opacity: 0.4 },
});
