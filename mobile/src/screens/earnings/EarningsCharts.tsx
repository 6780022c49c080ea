import { Circle, Line, Rect } from 'react-native-svg';

import type { EarningsQuarter } from '../../api/earnings';
import { type ChartColumn, ColumnChart } from '../../components/charts/ColumnChart';
import { Text } from '../../components/Text';
import { formatCompactMoney, formatMoney, formatPercentChange } from '../../format/number';
import { useTheme } from '../../theme';
import {
  formatChange,
  formatFigure,
  type Metric,
  METRIC_NAMES,
  OUTCOME_TEXT,
  selectFigures,
} from './metrics';

const DOT_RADIUS = 6;

interface ResultsChartProps {
  /** Oldest first. */
  quarters: readonly EarningsQuarter[];
  metric: Metric;
  height?: number;
}

/** A ring for each estimate and a dot for each result. */
export function ResultsChart({ quarters, metric, height }: ResultsChartProps) {
  const { colors } = useTheme();
  const columns = quarters.map((quarter): ChartColumn => {
    const { estimate, actual, outcome } = selectFigures(quarter, metric);
    const color = colors[outcome ? OUTCOME_TEXT[outcome].color : 'primary'];
    return {
      date: quarter.period,
      values: [estimate, actual],
      readings: [
        estimate === null ? 'No estimate' : `Expected ${formatFigure(estimate, metric)}`,
        actual === null ? 'Not reported' : `Actual ${formatFigure(actual, metric)}`,
      ],
      renderMarks: (getY) => (
        <>
          {estimate !== null && actual !== null && (
            <Line y1={getY(estimate)} y2={getY(actual)} stroke={color} strokeOpacity={0.4} />
          )}
          {estimate !== null && (
            <Circle
              cy={getY(estimate)}
              r={DOT_RADIUS}
              fill={colors.surface}
              stroke={colors.textTertiary}
              strokeWidth={1.5}
            />
          )}
          {actual !== null && <Circle cy={getY(actual)} r={DOT_RADIUS} fill={color} />}
        </>
      ),
    };
  });
  if (columns.every((column) => column.values.every((value) => value === null))) {
    return <ChartNote text="We have no figures for these quarters." />;
  }
  return (
    <ColumnChart
      title={METRIC_NAMES[metric]}
      columns={columns}
      formatTick={(value) => (metric === 'eps' ? formatMoney(value) : formatCompactMoney(value, 2))}
      height={height}
    />
  );
}

export interface QuarterChange {
  period: string;
  changePct: number | null;
  /** Replaces the percentage in the readout. */
  description?: string;
}

/** A bar above or below zero for each quarter, oldest first. At least one must have a change. */
export function ChangeChart({ title, changes }: { title: string; changes: QuarterChange[] }) {
  const { colors } = useTheme();
  const columns = changes.map(({ period, changePct, description }): ChartColumn => ({
    date: period,
    values: [0, changePct],
    readings: [description ?? formatChange(changePct)],
    renderMarks: (getY, barWidth) =>
      changePct === null ? (
        <Circle cy={getY(0)} r={2} fill={colors.textTertiary} />
      ) : (
        <Rect
          x={-barWidth / 2}
          y={getY(Math.max(0, changePct))}
          width={barWidth}
          height={Math.max(1.5, Math.abs(getY(changePct) - getY(0)))}
          rx={3}
          fill={changePct < 0 ? colors.negative : colors.positive}
        />
      ),
  }));
  return (
    <ColumnChart
      title={title}
      columns={columns}
      formatTick={(value) => formatPercentChange(value, Number.isInteger(value) ? 0 : 1)}
    />
  );
}

export function ChartNote({ text }: { text: string }) {
  return (
    <Text variant="bodySmall" color="textSecondary">
      {text}
    </Text>
  );
}
