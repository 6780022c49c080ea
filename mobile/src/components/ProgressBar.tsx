import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTimedValue } from '../hooks/useTimedValue';
import { type ColorName, radius, useTheme } from '../theme';

interface Props {
  /** Clamped to [0, 1]. */
  fraction: number;
  color?: ColorName;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the value must also appear as text. In a Row, pass `style={{ flex: 1 }}`. */
export function ProgressBar({ fraction, color = 'primary', height = 8, style }: Props) {
  const { colors } = useTheme();
  const percent = useTimedValue(Math.min(1, Math.max(0, fraction)) * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  const shape = { height, borderRadius: radius.pill };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colors.surfaceStrong }, style]}>
      <Animated.View style={[shape, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}
