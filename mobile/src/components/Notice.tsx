import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { applyOpacity, radius, spacing, useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { type Action, TextLink } from './TextLink';

interface Props {
  title?: string;
  message?: string;
  tone?: 'primary' | 'positive' | 'warning' | 'negative';
  icon?: IconComponent;
  action?: Action;
}

/** A tinted inline banner. */
export function Notice({ title, message, tone = 'primary', icon, action }: Props) {
  const { colors } = useTheme();
  const isProblem = tone === 'negative' || tone === 'warning';
  useAnnouncement(tone === 'negative' ? [title, message].filter(Boolean).join(' ') : null);
  return (
    <Row
      role={tone === 'negative' ? 'alert' : undefined}
      gap="md"
      style={[styles.notice, { backgroundColor: applyOpacity(colors[tone], 0.12) }]}
    >
      <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} size={18} color={tone} />
      <Column fill>
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? (
          <Text variant="bodySmall" color={title ? 'textSecondary' : 'textPrimary'}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radius.md } });
