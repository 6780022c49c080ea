import { playHaptic } from '../services/haptics';
import { Chip } from './Chip';
import { Row } from './Stack';
import { TAB_ROLE } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface Props<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Gives the segments equal shares of the full width. */
  isStretched?: boolean;
  variant?: 'raised' | 'plain';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isStretched = false,
  variant,
}: Props<Value>) {
  return (
    <Row role="tablist" gap="sm">
      {options.map((option) => (
        <Chip
          key={option.value}
          role={TAB_ROLE}
          label={option.label}
          variant={variant}
          isSelected={option.value === value}
          style={isStretched && { flex: 1 }}
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
        />
      ))}
    </Row>
  );
}
