import { StyleSheet } from 'react-native';

import type { FactorDetail, MetricDetail } from '../../api/scores';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getScoreBand } from '../../format/score';
import { spacing } from '../../theme';
import { describeRank } from './factorText';
import { formatMetric, METRIC_TEXT } from './metricText';

interface Props {
  metric: MetricDetail;
  comparedWith: FactorDetail['comparedWith'];
}

const GROUP_TEXT = {
  sector: { name: 'its sector', median: 'Sector median' },
  market: { name: 'the market', median: 'Market median' },
};

export function MetricRow({ metric: { key, value, median, percentile }, comparedWith }: Props) {
  const { label, description } = METRIC_TEXT[key];
  const group = GROUP_TEXT[comparedWith];
  const rankText =
    percentile === null ? 'Not available, so left out' : describeRank(percentile, group.name);
  return (
    <Column accessible gap="sm" style={styles.row}>
      <Row gap="md" align="flex-start">
        <Column fill>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="textTertiary">
            {description}
          </Text>
        </Column>
        <Text variant="figureStrong">{formatMetric(key, value)}</Text>
      </Row>
      {percentile !== null && (
        <ProgressBar
          fraction={percentile / 100}
          color={getScoreBand(percentile).color}
          height={6}
        />
      )}
      <Row justify="space-between" wrap style={styles.captions}>
        <Text variant="footnote" color="textSecondary">
          {rankText}
        </Text>
        <Text variant="footnote" color="textTertiary">
          {group.median}{' '}
          <Text variant="figureTiny" color="textSecondary">
            {formatMetric(key, median)}
          </Text>
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  captions: { columnGap: spacing.sm },
});
