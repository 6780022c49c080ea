import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '../theme';
import { Button } from './Button';
import { type IconComponent, IconTile } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import type { Action } from './TextLink';

interface Props {
  icon: IconComponent;
  iconColor?: ColorName;
  title: string;
  message?: string;
  action?: Action;
}

/** Has no frame: wrap it in a Card when it stands for one section of a page. */
export function EmptyState({ icon, iconColor, title, message, action }: Props) {
  return (
    <Column align="center" gap="md" style={styles.container}>
      <IconTile icon={icon} color={iconColor} size={48} />
      <Column gap="xs">
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="bodySmall" color="textTertiary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button variant="tonal" size="compact" style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
  action: { paddingHorizontal: spacing.xl },
});
