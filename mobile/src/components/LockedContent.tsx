import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** The call to action, such as "See why it scores 86". */
  label: string;
  /** The shape of the paid content, without its values. Must not contain a pressable. */
  children?: ReactNode;
}

/** Paid content's placeholder. A tap anywhere on it opens the Paywall. */
export function LockedContent({ label, children }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${label}. Locked, requires Fourscore Plus`}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.container}
    >
      {children}
      <View style={styles.callToAction}>
        <Icon icon={Lock} size={16} color="primary" />
        <Text variant="bodyStrong" color="primary" align="center" style={styles.shrink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One named, locked value inside LockedContent. Tiles in a Row share its width equally. */
export function LockedTile({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="label" style={styles.shrink}>
        {label}
      </Text>
      <Icon icon={Lock} size={14} color="textTertiary" />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { gap: spacing.sm },
  callToAction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceRaised,
  },
  shrink: { flexShrink: 1 },
}));
