import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type CompanyEarnings, useEarningsQuery } from '../../api/earnings';
import { useInvalidate } from '../../api/refresh';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { ChartNote } from './EarningsCharts';
import { EarningsSkeleton, hasReports, NoEarnings } from './EarningsStates';
import {
  GrowthSection,
  PriceMoveSection,
  QuartersSection,
  ResultsSection,
} from './HistorySections';
import { type Metric, METRIC_OPTIONS } from './metrics';
import { NextReportCard } from './NextReportCard';

export function EarningsScreen({ route, navigation }: ScreenProps<'Earnings'>) {
  const { ticker } = route.params;
  const [metric, setMetric] = useState<Metric>('eps');
  const query = useEarningsQuery(ticker);
  const refreshEarnings = useInvalidate('earnings');
  const header = (
    <>
      <Header
        title={`${ticker} earnings`}
        actions={
          <IconButton
            icon={CalendarDays}
            label="Earnings calendar"
            onPress={() => navigation.navigate('EarningsCalendar')}
          />
        }
      />
      {query.data?.history[0] && (
        <UnderlineTabs options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      )}
    </>
  );
  return (
    <ScrollScreen
      testID="earnings-screen"
      header={header}
      onRefresh={refreshEarnings}
      contentStyle={styles.content}
    >
      <QueryBoundary query={query} skeleton={<EarningsSkeleton />}>
        {(earnings) =>
          hasReports(earnings) ? (
            <EarningsDetail earnings={earnings} metric={metric} />
          ) : (
            <NoEarnings ticker={ticker} />
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
}

function EarningsDetail({ earnings, metric }: { earnings: CompanyEarnings; metric: Metric }) {
  const { nextReport, daysUntilNextReport, history, asOf, isStale } = earnings;
  return (
    <>
      <Section title="Next report" asOf={asOf} isStale={isStale}>
        {nextReport ? (
          <NextReportCard report={nextReport} dayCount={daysUntilNextReport ?? 0} />
        ) : (
          <Card>
            <ChartNote text="No next report is scheduled." />
          </Card>
        )}
      </Section>
      {history.length === 0 ? (
        <ChartNote text="Results appear here after its first report." />
      ) : (
        <>
          <ResultsSection earnings={earnings} metric={metric} />
          <GrowthSection earnings={earnings} metric={metric} />
          <PriceMoveSection earnings={earnings} />
          <QuartersSection earnings={earnings} metric={metric} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
