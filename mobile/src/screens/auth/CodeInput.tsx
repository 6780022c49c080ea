import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextField';
import { createStyles, radius } from '../../theme';

export const CODE_LENGTH = 6;

interface Props {
  value: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** Six boxes under one transparent input, so that paste and one-time-code autofill work. */
export function CodeInput({ value, onChange, isInvalid }: Props) {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === value.length && !isInvalid && styles.current,
            ]}
          >
            <Text variant="figureLarge">{value[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Six-digit code"
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md + 2,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
  },
  current: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
