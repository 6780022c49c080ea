import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MISSING_VALUE } from '../format/number';
import { describeScore, getScoreBand } from '../format/score';
import { sizes, useTheme } from '../theme';
import { Text } from './Text';

interface Props {
  score: number | null | undefined;
  size?: number;
}

const STROKE_WIDTH = 3;

export function ScoreRing({ score, size = sizes.scoreRing }: Props) {
  const { colors } = useTheme();
  const center = size / 2;
  const ringRadius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = { cx: center, cy: center, r: ringRadius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const hasScore = typeof score === 'number';
  return (
    <View
      role="img"
      aria-label={describeScore(score)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.surfaceStrong} />
          {hasScore && (
            <Circle
              {...circle}
              stroke={colors[getScoreBand(score).color]}
              strokeLinecap="round"
              strokeDasharray={[(circumference * score) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="figureSmallStrong"
        color={hasScore ? 'textPrimary' : 'textTertiary'}
        allowFontScaling={false}
        style={{ fontSize: Math.max(11, Math.round(size * 0.34)), lineHeight: size / 2 }}
      >
        {score ?? MISSING_VALUE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG stroke starts at 3 o'clock; the ring starts at 12.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
