import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing, type TextVariant } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
  valueVariant?: TextVariant;
}

export function KeyValueRow({ label, value, valueColor, valueVariant = 'figure' }: Props) {
  return (
    <Row
      accessible
      aria-label={`${label}: ${value}`}
      justify="space-between"
      gap="md"
      style={styles.row}
    >
      <Text color="textSecondary" style={styles.shrink}>
        {label}
      </Text>
      <Text variant={valueVariant} color={valueColor} align="right" style={styles.shrink}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  shrink: { flexShrink: 1 },
});
