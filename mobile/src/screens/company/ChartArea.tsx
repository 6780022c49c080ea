import { StyleSheet } from 'react-native';

import type { usePriceHistoryQuery } from '../../api/companies';
import { PriceChart } from '../../components/charts/PriceChart';
import type { ChartPoint } from '../../components/charts/series';
import { Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { type Action, TextLink } from '../../components/TextLink';
import { radius, spacing } from '../../theme';

interface Props {
  ticker: string;
  query: ReturnType<typeof usePriceHistoryQuery>;
  points: readonly ChartPoint[];
  onSelect: (point: ChartPoint | null) => void;
}

const CHART_HEIGHT = 132;

/** The price chart, or the reason for its absence in the same space. */
export function ChartArea({ ticker, query, points, onSelect }: Props) {
  // Placeholder data is the previous range, which must not pass for the selected one offline.
  const hasData = query.data !== undefined && !query.isPlaceholderData;
  if (!hasData && query.isPaused)
    return <ChartMessage message="This range will load when you reconnect." />;
  if (!hasData && query.isError && !query.isFetching) {
    const retry = { label: 'Retry', onPress: () => void query.refetch() };
    return <ChartMessage message="Couldn't load the chart" action={retry} />;
  }
  if (query.data === undefined) return <ChartSkeleton />;
  if (points.length < 2) return <ChartMessage message="Not enough trading history for a chart" />;
  return (
    <PriceChart
      label={`${ticker} price`}
      points={points}
      height={CHART_HEIGHT}
      onSelect={onSelect}
    />
  );
}

export function ChartSkeleton() {
  return (
    <Column justify="center" style={styles.area}>
      <Skeleton height={CHART_HEIGHT - spacing.lg} borderRadius={radius.md} />
    </Column>
  );
}

function ChartMessage({ message, action }: { message: string; action?: Action }) {
  return (
    <Column align="center" justify="center" gap="md" style={styles.area}>
      <Text variant="bodySmall" color="textTertiary" align="center">
        {message}
      </Text>
      {action && <TextLink {...action} aria-label="Retry loading the chart" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: CHART_HEIGHT, paddingHorizontal: spacing.lg },
});
