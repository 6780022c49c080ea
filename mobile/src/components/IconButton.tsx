import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, createStyles, radius, sizes } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconComponent;
  /** The screen reader's name for the button. */
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'plain';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
  /** Drawn over the top right corner. */
  badge?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = 'textPrimary',
  isFilled,
  isDisabled,
  badge,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.target}>
      <View style={[styles.circle, variant === 'raised' && styles.raised]}>
        <Icon icon={icon} color={color} isFilled={isFilled} />
      </View>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  raised: { backgroundColor: colors.surfaceRaised },
  badge: { position: 'absolute', top: 2, right: 2 },
}));
