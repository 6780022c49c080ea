import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, spacing, type TextVariant, useTheme } from '../theme';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
  valueVariant?: TextVariant;
  /** The color of the chart series that this figure describes. */
  dotColor?: ColorName;
}

export function Dot({ color, size = 7 }: { color: ColorName; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: colors[color],
      }}
    />
  );
}

/** A small label above a figure. */
export function Stat({ label, value, valueColor, valueVariant = 'figureStrong', dotColor }: Props) {
  return (
    <Column accessible aria-label={`${label}: ${value}`} gap="xs" style={styles.shrink}>
      <Row gap="xs">
        {dotColor && <Dot color={dotColor} />}
        <Text variant="footnote" color="textTertiary" style={styles.shrink}>
          {label}
        </Text>
      </Row>
      <Text variant={valueVariant} color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Column>
  );
}

/** A Stat in its own card. Tiles in a Row share its width equally. */
export function StatTile({ valueVariant = 'figureMedium', ...props }: Props) {
  return (
    <Card style={styles.tile}>
      <Stat valueVariant={valueVariant} {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.md - 2,
  },
});
