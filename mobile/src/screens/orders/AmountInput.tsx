import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextField';
import { useElementWidth } from '../../hooks/useElementWidth';
import { useTheme } from '../../theme';

interface Props {
  label: string;
  caption: string;
  value: string;
  onChangeText: (text: string) => void;
  isInvalid: boolean;
  autoFocus?: boolean;
}

const MAX_FONT_SIZE = 44;
const MAX_TEXT_LENGTH = 18;
/** The advance of a JetBrains Mono glyph, in em. */
const GLYPH_WIDTH = 0.6;

/** A large centered figure, which shrinks so that every typed digit stays visible. */
export function AmountInput({ label, caption, value, isInvalid, ...props }: Props) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [width, onLayout] = useElementWidth();
  const fittingFontSize = width ? width / ((value.length + 1) * GLYPH_WIDTH) : MAX_FONT_SIZE;
  return (
    <Column fill onLayout={onLayout}>
      <TextInput
        aria-label={label}
        variant="figureHero"
        inputMode="decimal"
        placeholder="0"
        value={value}
        maxLength={MAX_TEXT_LENGTH}
        allowFontScaling={false}
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontSize: Math.min(MAX_FONT_SIZE, fittingFontSize) },
          isInvalid && { color: colors.negative },
        ]}
        {...props}
      />
      <Text align="center" color={isInvalid ? 'negative' : isFocused ? 'primary' : 'textTertiary'}>
        {caption}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { width: '100%', height: 58, padding: 0, textAlign: 'center' },
});
