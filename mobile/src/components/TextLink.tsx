import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  color?: ColorName;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** A text button whose 44-point target overlaps its neighbors, so it takes one line of layout. */
export function TextLink({ label, color = 'primary', isDisabled, ...props }: Props) {
  return (
    <Touchable disabled={isDisabled} style={styles.target} {...props}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -14,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
