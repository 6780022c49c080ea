import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useInvalidate } from '../../api/refresh';
import { type Factor, useFactorsQuery } from '../../api/scores';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { FactorLock } from './FactorLock';
import { FactorMetrics } from './FactorMetrics';
import { FactorOverview } from './FactorOverview';
import { FACTOR_TEXT, FACTORS } from './factorText';
import { ScoreSkeleton } from './ScoreSkeleton';

type Tab = Factor | 'overview';

const TABS: { value: Tab; label: string }[] = [
  { value: 'overview', label: 'Overview' },
  ...FACTORS.map((factor) => ({ value: factor, label: FACTOR_TEXT[factor].label })),
];

export function FactorsScreen({ route, navigation }: ScreenProps<'Factors'>) {
  const { ticker, factor } = route.params;
  const [tab, setTab] = useState<Tab>(factor ?? 'overview');
  const query = useFactorsQuery(ticker);
  const refreshScores = useInvalidate('scores');
  const header = (
    <>
      <Header title={`${ticker} score`} />
      {query.data && <UnderlineTabs options={TABS} value={tab} onChange={setTab} />}
    </>
  );
  const locked = (
    <Card gap="lg">
      <Text color="textSecondary">
        Every measure behind the score, compared with similar companies: the main strengths and
        weaknesses, and what moved in the last 30 days.
      </Text>
      <FactorLock label="See what drives the score" />
    </Card>
  );
  const notFound = (
    <EmptyState
      icon={Gauge}
      title={`${ticker} has no score`}
      message="There are no factors to show without one."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
  return (
    <Screen testID="factors-screen" header={header}>
      <ScrollContent key={tab} onRefresh={refreshScores} contentStyle={styles.content}>
        <QueryBoundary
          query={query}
          skeleton={<ScoreSkeleton />}
          locked={locked}
          notFound={notFound}
        >
          {(breakdown) => {
            const detail = breakdown.factors.find((entry) => entry.factor === tab);
            return detail ? (
              <FactorMetrics breakdown={breakdown} detail={detail} />
            ) : (
              <FactorOverview breakdown={breakdown} onSelectFactor={setTab} />
            );
          }}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
