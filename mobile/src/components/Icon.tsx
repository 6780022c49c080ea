import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { type ColorName, createStyles, radius, sizes, useTheme } from '../theme';

/** Import icons one by one (`lucide-react-native/icons/house`): the index adds 2.7 MB of bytecode. */
export type IconComponent = LucideIcon;

interface Props {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'textSecondary', isFilled = false }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        strokeWidth={1.75}
      />
    </View>
  );
}

/** An icon on a tinted rounded square. */
export function IconTile({ icon, size = sizes.logo, color = 'primary' }: Omit<Props, 'isFilled'>) {
  const styles = useStyles();
  return (
    <View
      style={[styles.tile, color !== 'primary' && styles.neutral, { width: size, height: size }]}
    >
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
  neutral: { backgroundColor: colors.surfaceRaised },
}));
