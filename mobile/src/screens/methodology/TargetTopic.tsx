import Crosshair from 'lucide-react-native/icons/crosshair';

import { useTargetStatisticsQuery } from '../../api/targets';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { formatNumber } from '../../format/number';
import { CoverageCard, ErrorCard, RankingCard } from './AccuracyCards';
import { Lead, StepsCard } from './Explanation';
import { SimulatedDataNotice } from './SimulatedDataNotice';

const STEPS = [
  {
    title: 'Read the last 200 trading days',
    text: 'Over 100 measures of the stock’s trend, swings and trading volume.',
  },
  {
    title: 'Estimate the next 50',
    text: 'A neural network gives the average change to expect. When the evidence is weak, it stays close to what stocks usually do.',
  },
  {
    title: 'Draw the range',
    text: 'Past misses set its width, so a stock that swings more gets a wider range.',
  },
];

export function TargetTopic() {
  const query = useTargetStatisticsQuery();
  const notMeasured = (
    <Card>
      <EmptyState
        icon={Crosshair}
        title="Not measured yet"
        message="Results appear here once the first smart targets are ready."
      />
    </Card>
  );
  return (
    <>
      <Card>
        <Lead
          title="An estimate, not a promise"
          text="The average price change to expect over the next 50 trading days, and the range around it."
        />
      </Card>
      <Section title="Measured accuracy" asOf={query.data?.asOf} isStale={query.data?.isStale}>
        <QueryBoundary query={query} notFound={notMeasured}>
          {(statistics) => (
            <>
              <SimulatedDataNotice />
              <CoverageCard statistics={statistics} />
              <ErrorCard statistics={statistics} />
              <RankingCard statistics={statistics} />
              <Text variant="caption" color="textTertiary">
                From {formatNumber(statistics.forecastCount)} test forecasts for index members,{' '}
                {formatDate(statistics.periodStart, 'month')} to{' '}
                {formatDate(statistics.periodEnd, 'month')}, each made without knowing what came
                next. They overlap, so they count as {statistics.independentWindowCount} separate
                periods.
              </Text>
            </>
          )}
        </QueryBoundary>
      </Section>
      <Section title="How it is made">
        <StepsCard steps={STEPS} />
      </Section>
    </>
  );
}
