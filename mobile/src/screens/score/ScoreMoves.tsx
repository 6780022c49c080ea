import { StyleSheet } from 'react-native';

import type { FactorBreakdown } from '../../api/scores';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatNumber, getChangeColor } from '../../format/number';
import { FACTOR_TEXT } from './factorText';
import { METRIC_TEXT } from './metricText';

interface Move {
  label: string;
  from: number;
  to: number;
}

/** Lists the factors by their effect on the score, then the metrics whose rank moved most. */
export function ScoreMoves({ breakdown: { factors, movers } }: { breakdown: FactorBreakdown }) {
  const factorMoves = factors
    .flatMap(({ factor, score, previousScore, weight }) =>
      previousScore === null
        ? []
        : [
            {
              label: FACTOR_TEXT[factor].label,
              from: previousScore,
              to: score,
              effect: Math.abs(score - previousScore) * weight,
            },
          ],
    )
    .sort((first, second) => second.effect - first.effect);
  const metricMoves = movers.flatMap(({ key, percentile, previousPercentile }) =>
    percentile === null || previousPercentile === null
      ? []
      : [{ label: METRIC_TEXT[key].label, from: previousPercentile, to: percentile }],
  );
  return (
    <Section title="What moved in 30 days">
      <Card gap="md">
        <Text variant="caption" color="textTertiary">
          {factorMoves.length > 0
            ? 'Factors, largest effect on the score first'
            : 'This company had no score 30 days ago.'}
        </Text>
        {factorMoves.map((move) => (
          <MoveRow key={move.label} move={move} />
        ))}
        {metricMoves.length > 0 && (
          <>
            <Divider />
            <Text variant="caption" color="textTertiary">
              Measures whose rank changed most, out of 100
            </Text>
            {metricMoves.map((move) => (
              <MoveRow key={move.label} move={move} />
            ))}
          </>
        )}
      </Card>
      <Text variant="caption" color="textTertiary">
        The score is a rank, so it also moves when other companies or the weights change.
      </Text>
    </Section>
  );
}

function MoveRow({ move: { label, from, to } }: { move: Move }) {
  return (
    <Row accessible aria-label={`${label}: from ${from} to ${to}`} gap="sm">
      <Text variant="bodyStrong" style={styles.label}>
        {label}
      </Text>
      <Text variant="figureSmall" color="textSecondary">
        {from} → {to}
      </Text>
      <Text
        variant="figureStrong"
        color={getChangeColor(to - from)}
        align="right"
        style={styles.change}
      >
        {formatNumber(to - from, { signed: true })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, change: { minWidth: 36 } });
