import { Switch as GluestackSwitch } from '@gluestack-ui/themed';

import { playHaptic } from '../services/haptics';
import { useTheme } from '../theme';

interface Props {
  /** The screen reader's name for the switch. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled = false }: Props) {
  const { colors } = useTheme();
  const thumbColors = { thumbColor: colors.white, activeThumbColor: colors.white };
  return (
    <GluestackSwitch
      aria-label={label}
      value={value}
      isDisabled={isDisabled}
      onValueChange={(nextValue: boolean) => {
        playHaptic('toggle');
        onChange(nextValue);
      }}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
      ios_backgroundColor={colors.borderStrong}
      {...thumbColors}
    />
  );
}
