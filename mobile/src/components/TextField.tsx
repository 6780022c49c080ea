import { type ReactNode, type Ref, useState } from 'react';
import { TextInput as NativeTextInput, type TextInputProps, View } from 'react-native';

import {
  createStyles,
  radius,
  sizes,
  spacing,
  type TextVariant,
  typography,
  useTheme,
} from '../theme';
import { ErrorText } from './ErrorText';
import { Column } from './Stack';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** An input with the theme's font, colors and keyboard, and no frame. */
export function TextInput({ variant = 'bodyLarge', style, ...props }: InputProps) {
  const { colors, scheme } = useTheme();
  const styles = useFieldStyles();
  // lineHeight is omitted: it shifts single-line text off center on iOS.
  const { fontFamily, fontSize } = typography[variant];
  return (
    <NativeTextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.primary}
      maxFontSizeMultiplier={1.6}
      style={[styles.input, { fontFamily, fontSize }, style]}
      {...props}
    />
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
  children: ReactNode;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface FramedInputProps extends InputProps {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function FramedInput({
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: FramedInputProps) {
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {leading}
      <TextInput
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.framedInput, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function TextField({
  label,
  hint,
  error,
  ...props
}: Omit<FieldProps, 'children'> & FramedInputProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <FramedInput aria-label={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  input: { color: colors.textPrimary, outlineWidth: 0, outlineStyle: 'solid' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radius.md + 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
  framedInput: { flex: 1, minWidth: 0, paddingVertical: spacing.md, paddingHorizontal: 0 },
}));
