import { pointRadial } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { MISSING_VALUE } from '../format/number';
import { describeScore, getScoreBand, SCORE_BANDS } from '../format/score';
import { useTimedValue } from '../hooks/useTimedValue';
import { type ColorName, useTheme } from '../theme';
import { Text } from './Text';

interface Props {
  score: number | null | undefined;
  /** The gauge's width. */
  size?: number;
  /** The color behind the gauge, which outlines its marker. */
  backgroundColor?: ColorName;
}

// Geometry in a 100 × 100 view box centered on the origin. Angles are degrees clockwise from 12 o'clock.
const VIEW_BOX = '-50 -50 100 100';
const ARC_RADIUS = 43;
const SWEEP_DEGREES = 232;
const SEGMENT_INSET_DEGREES = 7;
const HEIGHT_RATIO = 0.78;

function getAngle(score: number): number {
  return (score / 100 - 0.5) * SWEEP_DEGREES;
}

function buildSegmentPath(index: number): string {
  const getPoint = (degrees: number) =>
    pointRadial((degrees * Math.PI) / 180, ARC_RADIUS).join(' ');
  const start = getPoint(getAngle(index * 20) + SEGMENT_INSET_DEGREES);
  const end = getPoint(getAngle((index + 1) * 20) - SEGMENT_INSET_DEGREES);
  return `M ${start} A ${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end}`;
}

export function ScoreGauge({ score, size = 132, backgroundColor = 'surface' }: Props) {
  const { colors } = useTheme();
  const hasScore = typeof score === 'number';
  const sweep = useTimedValue(getAngle(score ?? 0) + SWEEP_DEGREES / 2);
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${sweep.get() - SWEEP_DEGREES / 2}deg` }],
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(score)}
      style={[styles.gauge, { width: size, height: size * HEIGHT_RATIO }]}
    >
      <View style={styles.layer}>
        <Svg
          width={size}
          height={size * HEIGHT_RATIO}
          viewBox={`-50 -50 100 ${100 * HEIGHT_RATIO}`}
        >
          {SCORE_BANDS.map((band, index) => (
            <Path
              key={band.label}
              d={buildSegmentPath(index)}
              stroke={colors[band.color]}
              strokeOpacity={hasScore && getScoreBand(score) === band ? 1 : 0.3}
              strokeWidth={7}
              strokeLinecap="round"
              fill="none"
            />
          ))}
        </Svg>
      </View>
      {hasScore && (
        <Animated.View style={[styles.layer, markerStyle]}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            <Circle
              cy={-ARC_RADIUS}
              r={5.5}
              fill={colors.textPrimary}
              stroke={colors[backgroundColor]}
              strokeWidth={2.5}
            />
          </Svg>
        </Animated.View>
      )}
      <Text
        variant="hero"
        allowFontScaling={false}
        style={{ fontSize: size * 0.29, lineHeight: size * 0.33 }}
      >
        {score ?? MISSING_VALUE}
      </Text>
      <Text
        variant="footnote"
        color="textTertiary"
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, size * 0.08), lineHeight: size * 0.12 }}
      >
        out of 100
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'flex-end' },
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
