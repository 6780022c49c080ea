import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { applyOpacity, type ColorName, radius, spacing, useTheme } from '../../theme';

interface Props {
  icon: IconComponent;
  color: ColorName;
  title: string;
  message: string;
}

/** The large icon and headline at the top of a receipt or an order's status. */
export function OutcomeHeader({ icon, color, title, message }: Props) {
  const { colors } = useTheme();
  useAnnouncement(`${title}. ${message}`);
  return (
    <Column align="center" gap="xs" style={styles.container}>
      <View style={[styles.circle, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
        <Icon icon={icon} color={color} size={30} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  circle: { padding: spacing.lg, marginBottom: spacing.sm, borderRadius: radius.pill },
});
