import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CompanyEarnings } from '../../api/earnings';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Stat } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { formatCount, formatPercent, getChangeColor } from '../../format/number';
import { spacing } from '../../theme';
import { ChangeChart, ChartNote, ResultsChart } from './EarningsCharts';
import {
  describeGrowth,
  formatChange,
  listChartQuarters,
  type Metric,
  METRIC_NAMES,
  selectFigures,
} from './metrics';
import { ResultsTable } from './ResultsTable';

interface Props {
  earnings: CompanyEarnings;
  metric: Metric;
}

/** The same span as the server's beat record and average move. */
const RECENT_QUARTER_COUNT = 12;
const COLLAPSED_QUARTER_COUNT = 8;

export function ResultsSection({ earnings, metric }: Props) {
  const record = earnings[`${metric}Record`];
  return (
    <Section title="Expected against actual">
      <Card gap="md">
        {record ? (
          <Row justify="space-between" align="flex-start" gap="sm">
            <Stat label="Beat" value={`${record.beatCount} of ${record.quarterCount}`} />
            <Stat label="Current streak" value={formatCount(record.beatStreak, 'beat')} />
            <Stat
              label="Typical surprise"
              value={formatChange(record.medianSurprisePct)}
              valueColor={getChangeColor(record.medianSurprisePct)}
            />
          </Row>
        ) : (
          <ChartNote text="These quarters had no estimates to compare with." />
        )}
        <Divider />
        <ResultsChart
          quarters={listChartQuarters(earnings, RECENT_QUARTER_COUNT)}
          metric={metric}
          height={184}
        />
        <Text variant="footnote" color="textTertiary">
          Rings are estimates and dots are results: green for a beat, red for a miss, grey when in
          line, blue without an estimate.
        </Text>
      </Card>
    </Section>
  );
}

export function GrowthSection({ earnings, metric }: Props) {
  const changes = earnings.history.slice(0, RECENT_QUARTER_COUNT).map((quarter) => ({
    period: quarter.period,
    changePct: selectFigures(quarter, metric).growthPct,
    description: describeGrowth(quarter, metric),
  }));
  const latestPct = changes[0]?.changePct ?? null;
  const hasGrowth = changes.some(({ changePct }) => changePct !== null);
  return (
    <Section title="Year-over-year growth">
      <Card gap="sm">
        {latestPct !== null && (
          <ChartNote
            text={`${METRIC_NAMES[metric]} ${latestPct < 0 ? 'fell' : 'grew'} ${formatPercent(Math.abs(latestPct))} on the same quarter a year earlier.`}
          />
        )}
        {hasGrowth && (
          <ChangeChart title="Year-over-year growth" changes={[...changes].reverse()} />
        )}
        {changes.some(({ changePct }) => changePct === null) && (
          <Text variant={hasGrowth ? 'footnote' : 'bodySmall'} color="textTertiary">
            Growth has no percentage when the year-ago quarter was a loss or a figure is missing.
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function PriceMoveSection({ earnings }: Pick<Props, 'earnings'>) {
  if (earnings.averageMovePct === null) return null;
  const quarters = earnings.history.slice(0, RECENT_QUARTER_COUNT).reverse();
  const moves = quarters.flatMap((quarter) => quarter.priceMovePct ?? []);
  const riseCount = moves.filter((move) => move > 0).length;
  return (
    <Section title="Price move after each report">
      <Card gap="sm">
        <ChartNote
          text={`The stock moved ${formatPercent(earnings.averageMovePct)} on average in the next session, and rose after ${riseCount} of ${formatCount(moves.length, 'report')}.`}
        />
        <ChangeChart
          title="Price move after each report"
          changes={quarters.map(({ period, priceMovePct }) => ({
            period,
            changePct: priceMovePct,
          }))}
        />
        {quarters.some((quarter) => quarter.reportTime === null) && (
          <Text variant="footnote" color="textTertiary">
            Where a report’s time is unknown, the move covers its day and the next session.
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function QuartersSection({ earnings: { history }, metric }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const quarters = isExpanded ? history : history.slice(0, COLLAPSED_QUARTER_COUNT);
  return (
    <Section title="Every quarter">
      <Card style={styles.tableCard}>
        <ResultsTable quarters={quarters} metric={metric} isDetailed />
      </Card>
      {quarters.length < history.length && (
        <Button
          label={`Show all ${history.length} quarters`}
          variant="tonal"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text variant="footnote" color="textTertiary">
        Quarters are named by the month they end in. Earnings per share are adjusted for splits.
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({ tableCard: { paddingBottom: spacing.xs } });
