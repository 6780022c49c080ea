import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { formatDate } from '../../format/date';
import { useElementWidth } from '../../hooks/useElementWidth';
import { createStyles, fonts, radius, spacing, useTheme } from '../../theme';
import { Text } from '../Text';
import { createPressGesture } from './pressGesture';

export interface ChartColumn {
  /** An ISO date, labelled by its month. */
  date: string;
  /** The values that the axis must include. */
  values: readonly (number | null)[];
  /** The lines shown under a press, and read by screen readers. */
  readings: readonly string[];
  /** Draws SVG marks around x = 0. */
  renderMarks: (getY: (value: number) => number, barWidth: number) => ReactNode;
}

interface Props {
  title: string;
  /** Oldest first, with at least one value among them. */
  columns: readonly ChartColumn[];
  formatTick: (value: number) => string;
  height?: number;
}

const DATE_AXIS_HEIGHT = 22;
const DATE_LABEL_WIDTH = 44;
const TICK_CHARACTER_WIDTH = 6.6;
const PLOT_PADDING = 10;
const MAX_TICK_COUNT = 5;
const MAX_BAR_WIDTH = 26;

function createValueScale(columns: readonly ChartColumn[], plotHeight: number) {
  const values = columns.flatMap((column) => column.values).filter((value) => value !== null);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  // Equal values still need a range, and ticks less than a cent apart would print alike.
  const padding = max - min < 0.04 ? Math.max(0.02, Math.abs(max) / 10) : 0;
  return scaleLinear([min - padding, max + padding], [plotHeight - PLOT_PADDING, PLOT_PADDING]);
}

/** Keeps every second tick, zero among them, when there are more than MAX_TICK_COUNT. */
function thinTicks(ticks: number[]): number[] {
  const [first = 0, second = 0] = ticks;
  if (ticks.length <= MAX_TICK_COUNT) return ticks;
  return ticks.filter((tick) => Math.round(tick / (second - first)) % 2 === 0);
}

/** One column per month or quarter on a value axis. A press shows the column's readings. */
export function ColumnChart({ title, columns, formatTick, height = 136 }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, handleLayout] = useElementWidth();
  const [selectedIndex, setSelectedIndex] = useState(-1);

  const plotHeight = height - DATE_AXIS_HEIGHT;
  const getY = createValueScale(columns, plotHeight);
  const ticks = thinTicks(getY.ticks(5));
  const tickLength = Math.max(...ticks.map((tick) => formatTick(tick).length));
  const axisWidth = tickLength * TICK_CHARACTER_WIDTH + spacing.sm;
  const columnWidth = Math.max(1, width - axisWidth) / columns.length;
  const getX = (index: number) => axisWidth + (index + 0.5) * columnWidth;
  // The last label moves left by this much to stay inside the chart.
  const labelOverhang = Math.max(0, (DATE_LABEL_WIDTH - columnWidth) / 2);
  const labelStep = Math.ceil((DATE_LABEL_WIDTH + labelOverhang) / columnWidth);

  const pressGesture = createPressGesture((x) => {
    if (x === null) return setSelectedIndex(-1);
    const index = Math.floor((x - axisWidth) / columnWidth);
    setSelectedIndex(Math.min(columns.length - 1, Math.max(0, index)));
  }).withTestId(title);

  const selected = columns[selectedIndex];
  const selectedLeft = getX(selectedIndex) - columnWidth / 2;
  const axisFont = { fontSize: 11, fill: colors.textTertiary };
  const summary = columns.map(
    ({ date, readings }) => `${formatDate(date, 'month')}: ${readings.join(', ')}.`,
  );

  return (
    <GestureDetector gesture={pressGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={`${title}. ${summary.join(' ')}`}
        collapsable={false}
        onLayout={handleLayout}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {selected && (
              <Rect
                x={selectedLeft}
                width={columnWidth}
                height={plotHeight}
                rx={radius.sm}
                fill={colors.surfaceRaised}
              />
            )}
            {ticks.map((tick) => (
              <Fragment key={tick}>
                <Line
                  x1={axisWidth}
                  x2={width}
                  y1={getY(tick)}
                  y2={getY(tick)}
                  stroke={tick === 0 ? colors.borderStrong : colors.border}
                />
                <SvgText
                  {...axisFont}
                  fontFamily={fonts.mono}
                  x={axisWidth - spacing.sm}
                  y={getY(tick) + 4}
                  textAnchor="end"
                >
                  {formatTick(tick)}
                </SvgText>
              </Fragment>
            ))}
            {columns.map((column, index) => (
              <Fragment key={column.date}>
                <G transform={`translate(${getX(index)} 0)`}>
                  {column.renderMarks(getY, Math.min(MAX_BAR_WIDTH, columnWidth * 0.62))}
                </G>
                {(columns.length - 1 - index) % labelStep === 0 && (
                  <SvgText
                    {...axisFont}
                    fontFamily={fonts.regular}
                    x={Math.min(getX(index), width - DATE_LABEL_WIDTH / 2 + 1)}
                    y={height - 4}
                    textAnchor="middle"
                  >
                    {formatDate(column.date, 'shortMonth')}
                  </SvgText>
                )}
              </Fragment>
            ))}
          </Svg>
        )}
        {selected && (
          <View
            testID="chart-readout"
            style={[styles.readout, getX(selectedIndex) > width / 2 ? styles.left : styles.right]}
          >
            <Text variant="footnote" color="textSecondary">
              {formatDate(selected.date, 'month')}
            </Text>
            {selected.readings.map((reading) => (
              <Text key={reading} variant="figureSmall">
                {reading}
              </Text>
            ))}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  readout: {
    position: 'absolute',
    top: 0,
    gap: 2,
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceStrong,
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
}));
