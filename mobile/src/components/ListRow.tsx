import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, spacing } from '../theme';
import { Icon, type IconComponent, IconTile } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked' | 'testID'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconComponent;
  leading?: ReactNode;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isDisabled,
  ...props
}: Props) {
  const chevron = onPress && <Icon icon={ChevronRight} size={16} color="textTertiary" />;
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={titleColor} /> : leading}
      <Column fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="textTertiary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} disabled={isDisabled} style={styles.row} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...props}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '45%' },
});
