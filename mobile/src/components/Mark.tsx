import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** One quarter circle per factor, clockwise from the top right. assets/mark.svg has the same paths. */
const QUARTERS = [
  { path: 'M54 46V0a46 46 0 0 1 46 46z', opacity: 1 },
  { path: 'M54 54h32a32 32 0 0 1-32 32z', opacity: 0.45 },
  { path: 'M46 54v36a36 36 0 0 1-36-36z', opacity: 0.62 },
  { path: 'M46 46H5A41 41 0 0 1 46 5z', opacity: 0.8 },
];

export function Mark({ size = 24 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="2.5 -5 100 100">
      {QUARTERS.map(({ path, opacity }) => (
        <Path key={path} d={path} fill={colors.primary} fillOpacity={opacity} />
      ))}
    </Svg>
  );
}

export function Wordmark() {
  return (
    <Row gap="sm">
      <Mark />
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1}>
        Fourscore
      </Text>
    </Row>
  );
}

/** A soft primary-colored light that fills its parent, behind a hero graphic. */
export function Glow() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.2} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
