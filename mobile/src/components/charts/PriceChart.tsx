import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type GraphPoint, LineGraph } from 'react-native-graph';
import { useReducedMotion } from 'react-native-reanimated';

import { formatPrice } from '../../format/number';
import { playHaptic } from '../../services/haptics';
import { applyOpacity, type ColorName, spacing, useTheme } from '../../theme';
import { buildGraphSamples, type GraphSample } from './graphSamples';
import { PRESS_DELAY_MS } from './pressGesture';
import { type ChartPoint, describeSeries } from './series';

interface Props {
  /** Names the series in the spoken summary, such as "AAPL price". */
  label: string;
  /** Must be referentially stable: a new array restarts the morph animation. */
  points: readonly ChartPoint[];
  /** Called with the point under a press, and with null on release. The caller displays it. */
  onSelect: (point: ChartPoint | null) => void;
  height?: number;
  /** Defaults to positive or negative, by the change from the first point to the last. */
  color?: ColorName;
  formatValue?: (value: number) => string;
}

const handleGestureStart = () => playHaptic('selection');

/** A line with a gradient and no axes, for the full width of the screen. */
export const PriceChart = memo(function PriceChart({
  label,
  points,
  onSelect,
  height = 132,
  color,
  formatValue = formatPrice,
}: Props) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const samples = useMemo(() => buildGraphSamples(points, width), [points, width]);
  const isRising = (points.at(-1)?.value ?? 0) >= (points[0]?.value ?? 0);
  const lineColor = colors[color ?? (isRising ? 'positive' : 'negative')];
  const gradientColors = useMemo(
    () => [applyOpacity(lineColor, 0.24), applyOpacity(lineColor, 0)],
    [lineColor],
  );

  const handleGestureEnd = useCallback(() => onSelect(null), [onSelect]);
  const handlePointSelected = useCallback(
    (graphPoint: GraphPoint) => onSelect((graphPoint as GraphSample).nearestPoint ?? null),
    [onSelect],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={describeSeries(label, points, formatValue)}
      style={{ height }}
    >
      <LineGraph
        // Remounting skips the morph from the previous points.
        key={isMotionReduced ? points[0]?.date : undefined}
        animated
        points={samples}
        color={lineColor}
        gradientFillColors={gradientColors}
        lineThickness={2}
        verticalPadding={spacing.sm}
        horizontalPadding={0}
        enablePanGesture
        panGestureDelay={PRESS_DELAY_MS}
        onGestureStart={handleGestureStart}
        onGestureEnd={handleGestureEnd}
        onPointSelected={handlePointSelected}
        style={styles.graph}
      />
    </View>
  );
});

const styles = StyleSheet.create({ graph: { flex: 1 } });
