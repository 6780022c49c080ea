import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  /** A string is drawn as a centered title. */
  title?: ReactNode;
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
}

/** The bar of a pushed or modal screen. */
export function Header({ title, leading = 'back', onLeadingPress, actions }: HeaderProps) {
  const navigation = useNavigation();
  const isBack = leading === 'back';
  return (
    <Row gap="sm" style={styles.bar}>
      <Row style={styles.side}>
        <IconButton
          icon={isBack ? ChevronLeft : X}
          label={isBack ? 'Back' : 'Close'}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      </Row>
      <View style={styles.center}>
        {typeof title === 'string' ? (
          <Text role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <Row justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

/** The bar of a tab: a large title with actions at the right. */
export function TabHeader({ title, actions }: { title: string; actions?: ReactNode }) {
  return (
    <Row justify="space-between" gap="sm" wrap style={[styles.bar, styles.tabBar]}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.shrink}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

/** A large title at the top of a pushed screen's content. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? <Text color="textTertiary">{subtitle}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget + spacing.sm, paddingHorizontal: spacing.md },
  tabBar: { alignContent: 'center', paddingHorizontal: spacing.lg },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  center: { flexShrink: 1, maxWidth: '58%', alignItems: 'center' },
  shrink: { flexShrink: 1 },
});
