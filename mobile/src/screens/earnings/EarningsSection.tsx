import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type CompanyEarnings, type EarningsQuarter, useEarningsQuery } from '../../api/earnings';
import { Card, Divider } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ChartNote, ResultsChart } from './EarningsCharts';
import { EarningsSkeleton, hasReports, NoEarnings } from './EarningsStates';
import { listChartQuarters, type Metric, METRIC_OPTIONS, selectFigures } from './metrics';
import { describeEstimates, describeNextReport } from './reportText';
import { ResultsTable } from './ResultsTable';

const CHART_QUARTER_COUNT = 5;
const TABLE_QUARTER_COUNT = 3;

export function EarningsSection({ ticker }: { ticker: string }) {
  const query = useEarningsQuery(ticker);
  return (
    <Section title="Earnings" asOf={query.data?.asOf} isStale={query.data?.isStale}>
      <QueryBoundary query={query} skeleton={<EarningsSkeleton />}>
        {(earnings) =>
          hasReports(earnings) ? (
            <EarningsCard earnings={earnings} />
          ) : (
            <NoEarnings ticker={ticker} />
          )
        }
      </QueryBoundary>
    </Section>
  );
}

function describeBeats(quarters: readonly EarningsQuarter[], metric: Metric): string {
  const outcomes = quarters.flatMap((quarter) => selectFigures(quarter, metric).outcome ?? []);
  const beatCount = outcomes.filter((outcome) => outcome === 'beat').length;
  return outcomes.length > 0 ? `Beat ${beatCount} of ${outcomes.length}` : 'No estimates';
}

function EarningsCard({ earnings }: { earnings: CompanyEarnings }) {
  const navigation = useNavigation();
  const [metric, setMetric] = useState<Metric>('eps');
  const { ticker, nextReport, daysUntilNextReport, history } = earnings;
  const chartQuarters = listChartQuarters(earnings, CHART_QUARTER_COUNT);
  const notice = nextReport ? (
    <Notice
      icon={Calendar}
      title={describeNextReport(nextReport, daysUntilNextReport ?? 0)}
      message={describeEstimates(nextReport)}
    />
  ) : (
    <Notice icon={Calendar} title="No next report is scheduled" />
  );
  if (history.length === 0) {
    return (
      <Card gap="md">
        {notice}
        <ChartNote text="Results appear here after its first report." />
      </Card>
    );
  }
  return (
    <Card gap="sm" style={styles.card}>
      {notice}
      <Row justify="space-between" wrap>
        <SegmentedControl options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
        <Text variant="caption" color="textSecondary">
          {describeBeats(chartQuarters, metric)}
        </Text>
      </Row>
      <ResultsChart quarters={chartQuarters} metric={metric} />
      <View>
        <ResultsTable quarters={history.slice(0, TABLE_QUARTER_COUNT)} metric={metric} />
        <Divider />
        <ListRow
          title="Every quarter, growth and price moves"
          onPress={() => navigation.navigate('Earnings', { ticker })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: 0 } });
