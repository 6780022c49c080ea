import { type Role, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, fonts, radius, sizes, spacing } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** "plain" has no background until selected, and a monospace label. */
  variant?: 'raised' | 'plain';
  role?: Role;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Chip({
  label,
  isSelected = false,
  isDisabled,
  icon,
  trailingIcon,
  variant = 'raised',
  role = 'button',
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-selected={isSelected}
      disabled={isDisabled}
      style={[styles.target, style]}
      {...props}
    >
      <View
        style={[styles.pill, variant === 'raised' && styles.raised, isSelected && styles.selected]}
      >
        {icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          style={[styles.label, variant === 'plain' && styles.monospace]}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    minHeight: 34,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  raised: { backgroundColor: colors.surfaceRaised },
  selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
  label: { flexShrink: 1 },
  monospace: { fontFamily: fonts.monoBold },
}));
