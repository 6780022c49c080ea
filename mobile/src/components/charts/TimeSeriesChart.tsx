import { Fragment, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { formatDate } from '../../format/date';
import { useElementWidth } from '../../hooks/useElementWidth';
import { createStyles, fonts, radius, spacing, useTheme } from '../../theme';
import { Row } from '../Stack';
import { Dot } from '../StatTile';
import { Text } from '../Text';
import { createPressGesture } from './pressGesture';
import { describeSeries } from './series';
import {
  type ChartSeries,
  getReadings,
  layOutTimeSeries,
  type ValueAxis,
} from './timeSeriesLayout';

export type { ChartSeries };

interface Props extends ValueAxis {
  /** At least one series must have a point. */
  series: readonly ChartSeries[];
  formatValue: (value: number) => string;
  /** Formats the value axis. Defaults to `formatValue`. */
  formatTick?: (value: number) => string;
  height?: number;
  hasLegend?: boolean;
  /** Replaces the generated spoken summary. */
  summary?: string;
}

const VALUE_AXIS_WIDTH = 44;
const DATE_AXIS_HEIGHT = 20;
const DATE_LABEL_HALF_WIDTH = 20;

/** Lines over time with both axes. A press shows the date and each series' value. */
export function TimeSeriesChart({
  series,
  formatValue,
  formatTick = formatValue,
  height = 172,
  hasLegend = false,
  summary,
  domain,
  ticks,
  isLogarithmic,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, handleLayout] = useElementWidth();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const plotWidth = Math.max(0, width - VALUE_AXIS_WIDTH);
  const plotHeight = height - DATE_AXIS_HEIGHT;
  const layout = useMemo(
    () => layOutTimeSeries(series, plotWidth, plotHeight, { domain, ticks, isLogarithmic }),
    [series, plotWidth, plotHeight, domain, ticks, isLogarithmic],
  );

  const pressGesture = createPressGesture((x) =>
    setSelectedDate(x === null ? null : layout.findNearestDate(x)),
  );

  const selectedX = selectedDate === null ? 0 : layout.getX(selectedDate);
  const readings = selectedDate === null ? [] : getReadings(series, selectedDate);
  const axisFont = { fontSize: 11, fill: colors.textTertiary };

  return (
    <View
      accessible
      role="img"
      aria-label={
        summary ??
        series.map(({ label, points }) => describeSeries(label, points, formatValue)).join(' ')
      }
      style={styles.chart}
    >
      <GestureDetector gesture={pressGesture} touchAction="pan-y">
        <View collapsable={false} onLayout={handleLayout} style={{ height }}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {layout.valueTicks.map((tick) => (
                <Fragment key={tick}>
                  <Line
                    x1={0}
                    x2={plotWidth}
                    y1={layout.getY(tick)}
                    y2={layout.getY(tick)}
                    stroke={colors.border}
                  />
                  <SvgText
                    {...axisFont}
                    fontFamily={fonts.mono}
                    x={width}
                    y={layout.getY(tick) + 4}
                    textAnchor="end"
                  >
                    {formatTick(tick)}
                  </SvgText>
                </Fragment>
              ))}
              {layout.dateTicks.map(({ x, label }) => (
                <SvgText
                  key={label}
                  {...axisFont}
                  fontFamily={fonts.regular}
                  x={Math.max(DATE_LABEL_HALF_WIDTH, x)}
                  y={height - 3}
                  textAnchor="middle"
                >
                  {label}
                </SvgText>
              ))}
              {series.map(({ label, color, isDashed }, index) => (
                <Path
                  key={label}
                  d={layout.paths[index]}
                  stroke={colors[color]}
                  strokeWidth={1.75}
                  strokeLinejoin="round"
                  strokeDasharray={isDashed ? [4, 4] : undefined}
                  fill="none"
                />
              ))}
              {selectedDate !== null && (
                <Line
                  x1={selectedX}
                  x2={selectedX}
                  y1={0}
                  y2={plotHeight}
                  stroke={colors.borderStrong}
                />
              )}
              {readings.map(({ label, color, value }) => (
                <Circle
                  key={label}
                  cx={selectedX}
                  cy={layout.getY(value)}
                  r={4.5}
                  fill={colors[color]}
                  stroke={colors.surface}
                  strokeWidth={2}
                />
              ))}
            </Svg>
          )}
        </View>
      </GestureDetector>
      {selectedDate !== null && (
        <View
          testID="chart-readout"
          style={[
            styles.readout,
            selectedX > plotWidth / 2
              ? { right: width - selectedX + spacing.sm }
              : { left: selectedX + spacing.sm },
          ]}
        >
          <Text variant="footnote" color="textSecondary">
            {formatDate(selectedDate, 'long')}
          </Text>
          {readings.map(({ label, color, value }) => (
            <Row key={label} gap="sm">
              <Dot color={color} />
              <Text variant="figureSmallStrong">{formatValue(value)}</Text>
            </Row>
          ))}
        </View>
      )}
      {hasLegend && <ChartLegend entries={series} />}
    </View>
  );
}

export function ChartLegend({
  entries,
}: {
  entries: readonly Pick<ChartSeries, 'label' | 'color'>[];
}) {
  return (
    <Row wrap style={{ columnGap: spacing.lg, rowGap: spacing.xs }}>
      {entries.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <Dot color={color} />
          <Text variant="footnote" color="textTertiary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: spacing.sm },
  readout: {
    position: 'absolute',
    top: 0,
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
}));
