import { useMemo } from 'react';

import type { AnalystHistory } from '../../api/analysts';
import {
  ChartLegend,
  type ChartSeries,
  TimeSeriesChart,
} from '../../components/charts/TimeSeriesChart';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/date';
import { formatCompactMoney, formatPrice } from '../../format/number';

type Point = AnalystHistory['points'][number];

export const TARGET_CHART_HEIGHT = 188;

const PRICE = { label: 'Price', color: 'textPrimary' } as const;
const TARGET = { label: 'Average target', color: 'primary' } as const;

function buildSeries(points: readonly Point[]): ChartSeries[] {
  const targets = points.flatMap(({ date, targetMean, isEstimated }) =>
    targetMean === null ? [] : [{ date, value: targetMean, isEstimated }],
  );
  const series: ChartSeries[] = [
    { ...PRICE, points: points.map(({ date, close }) => ({ date, value: close })) },
    {
      ...TARGET,
      label: 'Estimated average target',
      isDashed: true,
      points: targets.filter((target) => target.isEstimated),
    },
    { ...TARGET, points: targets.filter((target) => !target.isEstimated) },
  ];
  return series.filter((entry) => entry.points.length > 0);
}

export function TargetHistoryChart({ points }: { points: readonly Point[] }) {
  const series = useMemo(() => buildSeries(points), [points]);
  const lastEstimate = points.findLast((point) => point.isEstimated);
  if (points.length < 2) {
    return (
      <Text variant="bodySmall" color="textTertiary">
        The chart starts once there are two days of prices.
      </Text>
    );
  }
  return (
    <Column gap="sm">
      <TimeSeriesChart
        series={series}
        formatValue={formatPrice}
        formatTick={(value) => formatCompactMoney(value, 2)}
        height={TARGET_CHART_HEIGHT}
      />
      <ChartLegend entries={series.length > 1 ? [PRICE, TARGET] : [PRICE]} />
      {lastEstimate && (
        <Text variant="footnote" color="textTertiary">
          The dashed part, up to {formatDate(lastEstimate.date, 'long')}, is our average of each
          firm’s latest target.
        </Text>
      )}
    </Column>
  );
}
