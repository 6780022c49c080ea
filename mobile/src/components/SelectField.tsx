import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { OptionSheet, type SheetOption } from './OptionSheet';
import { Text } from './Text';
import { Field, useFieldStyles } from './TextField';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  hint?: string;
  error?: string | null;
  searchPlaceholder?: string;
}

/** A form field that opens an OptionSheet. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  hint,
  error,
  searchPlaceholder,
}: Props<Value>) {
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${selectedLabel ?? 'not chosen'}`}
        onPress={openSheet}
        style={fieldStyles.frame}
      >
        <Text
          variant="bodyLarge"
          color={selectedLabel ? 'textPrimary' : 'textTertiary'}
          numberOfLines={1}
          style={styles.value}
        >
          {selectedLabel ?? 'Choose'}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textTertiary" />
      </Touchable>
      <OptionSheet
        title={label}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onSelect={onChange}
        searchPlaceholder={searchPlaceholder}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
