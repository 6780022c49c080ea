import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Factor, FactorBreakdown, MetricDetail } from '../../api/scores';
import { Card, Divider, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { FactorBar } from './FactorBar';
import { describeRank, explainWeights } from './factorText';
import { MetricRow } from './MetricRow';
import { ScoreChange } from './ScoreChange';
import { ScoreMoves } from './ScoreMoves';
import { ScoreSummary } from './ScoreSummary';

interface Props {
  breakdown: FactorBreakdown;
  onSelectFactor: (factor: Factor) => void;
}

export function FactorOverview({ breakdown, onSelectFactor }: Props) {
  const navigation = useNavigation();
  const { name, total, scoreChange, factors, strengths, weaknesses, asOf, isStale } = breakdown;
  return (
    <>
      <Section title={name} asOf={asOf} isStale={isStale}>
        <Card>
          <ScoreSummary score={total} message={`${describeRank(total, 'the companies we score')}.`}>
            <ScoreChange change={scoreChange} />
          </ScoreSummary>
        </Card>
      </Section>
      <Section
        title="Today's weights"
        action={{ label: 'How it works', onPress: () => navigation.navigate('Methodology') }}
      >
        <Card gap="lg">
          <Text variant="bodySmall" color="textSecondary">
            {explainWeights(breakdown)}
          </Text>
          <Divider />
          <View style={styles.bars}>
            {factors.map(({ factor, score, weight }) => (
              <FactorBar
                key={factor}
                factor={factor}
                score={score}
                weight={weight}
                onPress={() => onSelectFactor(factor)}
              />
            ))}
          </View>
        </Card>
      </Section>
      <Highlights
        title="Main strengths"
        emptyText="No measure is well above average."
        metrics={strengths}
        breakdown={breakdown}
      />
      <Highlights
        title="Main weaknesses"
        emptyText="No measure is well below average."
        metrics={weaknesses}
        breakdown={breakdown}
      />
      <ScoreMoves breakdown={breakdown} />
      <ListCard>
        <ListRow
          title="Track record"
          subtitle="How each score band has done"
          onPress={() => navigation.navigate('TrackRecord')}
        />
      </ListCard>
    </>
  );
}

interface HighlightsProps {
  title: string;
  emptyText: string;
  metrics: MetricDetail[];
  breakdown: FactorBreakdown;
}

function Highlights({ title, emptyText, metrics, breakdown }: HighlightsProps) {
  const findComparison = ({ key }: MetricDetail) =>
    breakdown.factors.find((factor) => factor.metrics.some((metric) => metric.key === key))
      ?.comparedWith ?? 'sector';
  return (
    <Section title={title}>
      {metrics.length > 0 ? (
        <ListCard>
          {metrics.map((metric) => (
            <MetricRow key={metric.key} metric={metric} comparedWith={findComparison(metric)} />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Text variant="bodySmall" color="textTertiary">
            {emptyText}
          </Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ bars: { marginVertical: -spacing.md } });
