import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';

import { useUnreadAlertCount } from '../../api/alerts';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { createStyles, fonts, radius, spacing } from '../../theme';

const MAX_BADGE_COUNT = 9;

export function AlertsButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Alerts, ${unreadCount} unread` : 'Alerts'}
      onPress={() => navigation.navigate('Alerts')}
      badge={
        unreadCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="footnote"
              color="background"
              allowFontScaling={false}
              style={styles.count}
            >
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )
      }
    />
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  count: { fontFamily: fonts.bold },
}));
