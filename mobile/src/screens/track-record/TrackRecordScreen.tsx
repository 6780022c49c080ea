import ChartLine from 'lucide-react-native/icons/chart-line';
import Info from 'lucide-react-native/icons/info';
import { useMemo } from 'react';

import { useInvalidate } from '../../api/refresh';
import { type BandStatistics, useBandStatisticsQuery } from '../../api/scores';
import { Card } from '../../components/Card';
import { TimeSeriesChart } from '../../components/charts/TimeSeriesChart';
import { EmptyState } from '../../components/EmptyState';
import { Header, PageTitle } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonCard } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { formatCompactMoney, formatMoney } from '../../format/number';
import { useCollapsedTitle } from '../../hooks/useCollapsedTitle';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { ScreenProps } from '../../navigation/routes';
import { radius } from '../../theme';
import { BandReturns } from './BandReturns';
import { RiskTable, YearTable } from './RecordTables';
import {
  describeOutcome,
  formatPeriod,
  formatReturn,
  listHeadlinePortfolios,
} from './trackRecordText';

export function TrackRecordScreen({ navigation }: ScreenProps<'TrackRecord'>) {
  const { headerTitle, onScroll } = useCollapsedTitle('Track record');
  const query = useBandStatisticsQuery();
  const refreshStatistics = useInvalidate('stats');
  const openMethodology = () => navigation.navigate('Methodology', { topic: 'record' });
  const notFound = (
    <EmptyState
      icon={ChartLine}
      title="No track record yet"
      message="It appears once there is enough market history to test the scores on."
      action={{ label: 'How we test', onPress: openMethodology }}
    />
  );
  return (
    <ScrollScreen
      testID="track-record-screen"
      header={
        <Header
          title={headerTitle}
          actions={<IconButton icon={Info} label="Methodology" onPress={openMethodology} />}
        />
      }
      onRefresh={refreshStatistics}
      onScroll={onScroll}
    >
      <PageTitle
        title="Track record"
        subtitle={query.data && `Return per year, ${formatPeriod(query.data)}`}
      />
      <QueryBoundary query={query} skeleton={<TrackRecordSkeleton />} notFound={notFound}>
        {(statistics) => (
          <>
            {statistics.isSimulated && (
              <Notice tone="warning" message="Simulated data. These are not real returns." />
            )}
            <Headline statistics={statistics} />
            <GrowthChart statistics={statistics} />
            <BandReturns statistics={statistics} />
            <YearTable statistics={statistics} />
            <RiskTable statistics={statistics} />
            <MethodNote onOpenMethodology={openMethodology} />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
}

function Headline({ statistics }: { statistics: BandStatistics }) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Column gap="md">
      <Row gap="sm">
        {listHeadlinePortfolios(statistics, { isAbbreviated: isNarrow }).map(
          ({ label, color, record }) => (
            <StatTile
              key={label}
              label={label}
              dotColor={color}
              value={formatReturn(record.annualizedPct)}
              valueVariant={isNarrow ? 'figureStrong' : undefined}
            />
          ),
        )}
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        {describeOutcome(statistics)} Past performance is no guarantee of future results.
      </Text>
    </Column>
  );
}

function GrowthChart({ statistics }: { statistics: BandStatistics }) {
  const series = useMemo(
    () =>
      listHeadlinePortfolios(statistics).map(({ label, color, record }) => ({
        label,
        color,
        points: statistics.dates.map((date, index) => ({ date, value: record.growth[index] ?? 0 })),
      })),
    [statistics],
  );
  return (
    <Section
      title="Growth of $10,000, with dividends"
      asOf={statistics.asOf}
      isStale={statistics.isStale}
    >
      <Card>
        <TimeSeriesChart
          series={series}
          formatValue={(value) => formatMoney(value, { digits: 0 })}
          formatTick={formatCompactMoney}
          hasLegend
        />
      </Card>
    </Section>
  );
}

function MethodNote({ onOpenMethodology }: { onOpenMethodology: () => void }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={Info} size={16} color="textTertiary" />
      <Column fill gap="md" align="flex-start">
        <Text variant="caption" color="textTertiary">
          This is a backtest, not real trading: rebalanced monthly, with dividends, before costs and
          taxes. It ranks only the companies that were in the index at the time, while today&apos;s
          scores rank every company we cover.
        </Text>
        <TextLink label="How we test" onPress={onOpenMethodology} />
      </Column>
    </Row>
  );
}

function TrackRecordSkeleton() {
  return (
    <>
      <Row gap="sm">
        {[0, 1, 2].map((index) => (
          <Column key={index} fill>
            <Skeleton height={70} borderRadius={radius.lg} />
          </Column>
        ))}
      </Row>
      <SkeletonCard height={140} />
      <SkeletonCard height={120} />
    </>
  );
}
