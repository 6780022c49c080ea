import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

const LARGE_FONT_SIZE = 20;

export function Text({ variant = 'body', color = 'textPrimary', align, style, ...props }: Props) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.3 : 2}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
