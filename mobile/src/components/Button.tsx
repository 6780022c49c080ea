import { Button as GluestackButton, ButtonSpinner } from '@gluestack-ui/themed';
import { useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, fonts, radius, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface ButtonColors {
  text: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { text: 'background', background: 'textPrimary' },
  secondary: { text: 'textPrimary', border: 'borderStrong' },
  tonal: { text: 'primary', background: 'primaryContainer' },
  danger: { text: 'background', background: 'negative' },
  ghost: { text: 'textSecondary' },
} satisfies Record<string, ButtonColors>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  'aria-label': accessibleName = label,
}: Props) {
  const { colors } = useTheme();
  const [isPressed, setIsPressed] = useState(false);
  const { text, background, border }: ButtonColors = VARIANTS[variant];
  const isCompact = size === 'compact';
  return (
    <GluestackButton
      aria-label={accessibleName}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={StyleSheet.flatten([
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isPressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ])}
    >
      {isLoading ? (
        <ButtonSpinner color={colors[text]} />
      ) : (
        <>
          {icon && <Icon icon={icon} size={18} color={text} />}
          <Text
            variant={isCompact ? 'bodyStrong' : 'subheading'}
            color={text}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </GluestackButton>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md + 2,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, fontFamily: fonts.bold },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
