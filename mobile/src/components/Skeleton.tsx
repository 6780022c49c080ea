import { useEffect } from 'react';
import { type DimensionValue, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, sizes, useTheme } from '../theme';
import { Card, ListCard } from './Card';
import { Column, Row } from './Stack';

interface Props {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

const PULSE_MS = 800;

export function Skeleton({ width = '100%', height = 14, borderRadius = radius.sm, style }: Props) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      testID="skeleton"
      style={[
        { width, height, borderRadius, backgroundColor: colors.surfaceStrong },
        style,
        pulseStyle,
      ]}
    />
  );
}

/** The shape of a ListCard of company rows. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  return (
    <ListCard accessible aria-label="Loading" aria-busy>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={sizes.logo} height={sizes.logo} borderRadius={radius.md} />
          <Column fill gap="sm">
            <Skeleton width="35%" height={12} />
            <Skeleton width="65%" height={10} />
          </Column>
          <Skeleton width={64} />
        </Row>
      ))}
    </ListCard>
  );
}

/** The shape of a card with a figure, a chart of `height` and a caption. */
export function SkeletonCard({ height = 96 }: { height?: number }) {
  return (
    <Card accessible aria-label="Loading" aria-busy gap="md">
      <Skeleton width="45%" height={22} />
      <Skeleton height={height} borderRadius={radius.md} />
      <Skeleton width="70%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({ row: { height: sizes.row } });
