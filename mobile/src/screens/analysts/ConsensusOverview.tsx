import { StyleSheet, View } from 'react-native';

import type { AnalystSummary } from '../../api/analysts';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatPercentChange, formatPrice, getChangeColor } from '../../format/number';
import { fonts, radius, useTheme } from '../../theme';
import { CONSENSUS_TEXT, RATINGS } from './analystText';
import { TargetScale } from './TargetScale';

/** The average target, the target scale and the rating counts, as far as the feed has them. */
export function ConsensusOverview({ summary }: { summary: AnalystSummary }) {
  return (
    <Column gap="md">
      <Targets summary={summary} />
      <Ratings summary={summary} />
    </Column>
  );
}

function Targets({ summary }: { summary: AnalystSummary }) {
  const { lastPrice, targetLow, targetMean, targetHigh, upsidePct } = summary;
  if (targetMean === null) return <MissingNote text="No price targets are published." />;
  return (
    <Column gap="sm">
      <Row accessible align="baseline" justify="space-between" wrap>
        <Row align="baseline" gap="sm">
          <Text variant="figureLarge">{formatPrice(targetMean)}</Text>
          <Text variant="figureSmall" color={getChangeColor(upsidePct)}>
            {formatPercentChange(upsidePct, 1)}
          </Text>
        </Row>
        <Text variant="caption" color="textTertiary">
          average target
        </Text>
      </Row>
      {lastPrice !== null && targetLow !== null && targetHigh !== null && (
        <TargetScale price={lastPrice} low={targetLow} mean={targetMean} high={targetHigh} />
      )}
    </Column>
  );
}

function Ratings({ summary }: { summary: AnalystSummary }) {
  const { colors } = useTheme();
  if (!summary.consensus) return <MissingNote text="No buy, hold or sell counts are published." />;
  const consensus = CONSENSUS_TEXT[summary.consensus];
  const ratings = RATINGS.map((rating) => ({ ...rating, count: summary[rating.key] ?? 0 }));
  const counts = ratings.map(({ count, label }) => `${count} ${label}`).join(', ');
  return (
    <Column accessible aria-label={`Consensus: ${consensus.label}. ${counts}.`} gap="sm">
      <Row justify="space-between">
        <Text variant="caption" color="textTertiary">
          Consensus
        </Text>
        <Tag {...consensus} />
      </Row>
      <Row style={styles.bar}>
        {ratings
          .filter(({ count }) => count > 0)
          .map(({ key, count, color }) => (
            <View
              key={key}
              style={[styles.segment, { flex: count, backgroundColor: colors[color] }]}
            />
          ))}
      </Row>
      <Row justify="space-between">
        {ratings.map(({ key, count, label, color }) => (
          <Text key={key} variant="caption" color="textSecondary">
            <Text
              variant="caption"
              color={key === 'hold' || count === 0 ? 'textSecondary' : color}
              style={styles.count}
            >
              {count}
            </Text>{' '}
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function MissingNote({ text }: { text: string }) {
  return (
    <Text variant="bodySmall" color="textTertiary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  segment: { height: 10, minWidth: 10, borderRadius: radius.pill },
  count: { fontFamily: fonts.bold },
});
